import { listWordSuffixes, normalizeName, normalizePrefix } from '../../lib/normalize-name.ts';

const TYPO_ALPHABET = [...'abcdefghijklmnopqrstuvwxyzß'];
const MIN_TYPO_LENGTH = 5;
const MAX_TYPO_LENGTH = 40;

/** Without spaces, so that "Karl-Marx-Allee" and "Karlmarxallee" have one key. */
export function getSearchKey(name: string): string {
  return normalizeName(name).replaceAll(' ', '');
}

/** The key of a name that may be incomplete: "Oranienstra" is a prefix of "Oranienstraße". */
export function getPrefixKey(name: string): string {
  return normalizePrefix(name).replaceAll(' ', '');
}

/** The key from each word of `name` on, so that a prefix search matches at any word. */
export function getWordKeys(name: string): string[] {
  const words = normalizeName(name).split(' ');
  return listWordSuffixes(words).filter((key) => key !== '' && key !== 'str');
}

/**
 * The prefix keys of all spellings that differ from `name` by one inserted, deleted, replaced
 * or transposed letter. Digits are never corrected.
 */
export function getTypoKeys(name: string): string[] {
  const text = name.toLowerCase();
  if (getSearchKey(text).length < MIN_TYPO_LENGTH || text.length > MAX_TYPO_LENGTH) return [];

  const spellings = text.split('').flatMap((character, index) => {
    const head = text.slice(0, index);
    const tail = text.slice(index + 1);
    const insertions = TYPO_ALPHABET.map((letter) => head + letter + character + tail);
    if (/\d/.test(character)) return insertions;

    const replacements = TYPO_ALPHABET.map((letter) => head + letter + tail);
    const transposition = head + tail.slice(0, 1) + character + tail.slice(1);
    return [...insertions, ...replacements, transposition, head + tail];
  });
  const keys = new Set(spellings.map(getPrefixKey));
  return [...keys].filter((key) => key.length >= MIN_TYPO_LENGTH - 1);
}
