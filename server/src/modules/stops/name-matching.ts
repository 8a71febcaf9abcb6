import { listWordSuffixes, normalizePrefix } from '../../lib/normalize-name.ts';

type SearchQuery = {
  words: string[];
  /** A space and the first word. The `indexText` of each match without a typo contains it. */
  wordStart: string;
  compactText: string;
  /**
   * The text before and after the middle letter. One typo leaves one of them intact.
   * Empty if the query is too short for a search with typos.
   */
  halves: string[];
};

export type SearchableName = {
  words: string[];
  compactText: string;
  suffixes: string[];
  /** Each suffix after a space: " kottbussertor tor". */
  indexText: string;
};

const SYNONYMS = new Map([
  ['hbf', 'hauptbahnhof'],
  ['airport', 'flughafen'],
]);

/** Words that people type around a station's name, and that most stored names lack. */
const OPTIONAL_WORDS = /^((s|u|su|[su]?bahn|[su]bahnhof|[su]bhf) )+|\b(berlin|bahnhof|bhf)\b/g;

const MIN_TYPO_QUERY_LENGTH = 4;
const WHOLE_NAME_FACTOR = 10;
const PROMINENT_MATCH_FACTOR = 3;

function splitWords(text: string): string[] {
  return text.split(' ').filter(Boolean);
}

export function parseQuery(text: string): SearchQuery {
  const normalizedText = normalizePrefix(text);
  const requiredText = normalizedText.replace(OPTIONAL_WORDS, '').trim() || normalizedText;
  const words = splitWords(requiredText).map((word) => SYNONYMS.get(word) ?? word);
  const compactText = words.join('');
  const middleIndex = Math.floor(compactText.length / 2);
  const halves =
    compactText.length < MIN_TYPO_QUERY_LENGTH
      ? []
      : [compactText.slice(0, middleIndex), compactText.slice(middleIndex + 1)];
  return { words, wordStart: ` ${words[0] ?? ''}`, compactText, halves };
}

export function toSearchableName(normalizedName: string): SearchableName {
  const words = splitWords(normalizedName);
  const suffixes = listWordSuffixes(words);
  return { words, compactText: words.join(''), suffixes, indexText: ['', ...suffixes].join(' ') };
}

/** The factor by which a match multiplies the stop's weight; 0 without a match. */
export function rateMatch(name: SearchableName, query: SearchQuery): number {
  const { words, compactText, suffixes } = name;
  if (!query.words.every((queryWord) => compactText.includes(queryWord))) return 0;
  if (compactText === query.compactText) return WHOLE_NAME_FACTOR;
  if (compactText.startsWith(query.compactText) || words.includes(query.compactText))
    return PROMINENT_MATCH_FACTOR;
  const isMatch =
    suffixes.some((suffix) => suffix.startsWith(query.compactText)) ||
    query.words.every((queryWord) => words.some((word) => word.startsWith(queryWord)));
  return isMatch ? 1 : 0;
}

/** Allows one wrong, extra or missing letter in `prefix`, or two transposed letters. */
function startsWithTypo(text: string, prefix: string): boolean {
  let index = 0;
  while (index < prefix.length && text[index] === prefix[index]) index += 1;
  const isTransposed = text[index] === prefix[index + 1] && text[index + 1] === prefix[index];
  return (
    text.startsWith(prefix.slice(index + 1), index + 1) ||
    text.startsWith(prefix.slice(index + 1), index) ||
    text.startsWith(prefix.slice(index), index + 1) ||
    (isTransposed && text.startsWith(prefix.slice(index + 2), index + 2))
  );
}

/** Like rateMatch, for a query with one typo and a `name` that contains one of its `halves`. */
export function rateTypoMatch(name: SearchableName, { compactText }: SearchQuery): number {
  if (startsWithTypo(name.compactText, compactText)) {
    const isWholeName = name.compactText.length <= compactText.length + 1;
    return isWholeName ? WHOLE_NAME_FACTOR : PROMINENT_MATCH_FACTOR;
  }
  return name.suffixes.some((suffix) => startsWithTypo(suffix, compactText)) ? 1 : 0;
}
