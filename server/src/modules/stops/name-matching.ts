import { normalizeName } from '../../lib/normalize-name.ts';

export type SearchQuery = { words: string[]; compactText: string };

export type SearchableName = {
  words: string[];
  /** The name from each of its words on, without spaces: "kottbussertor", "tor". */
  suffixes: string[];
};

const SYNONYMS = new Map([
  ['hbf', 'hauptbahnhof'],
  ['airport', 'flughafen'],
]);

/** Words that people type around a station's name, and that most stored names lack. */
const OPTIONAL_WORDS = /^((s|u|su|[su]?bahn|[su]bahnhof|[su]bhf) )+|\b(berlin|bahnhof|bhf)\b/g;

/** "Yorckstras" is on its way to "Yorckstraße", which is stored as "yorck str". */
const INCOMPLETE_STREET_SUFFIX = /(?<=.)stras{0,3}e?$/;

const MIN_TYPO_QUERY_LENGTH = 4;

function splitWords(text: string): string[] {
  return text.split(' ').filter(Boolean);
}

export function parseQuery(text: string): SearchQuery {
  const normalizedText = normalizeName(text).replace(INCOMPLETE_STREET_SUFFIX, ' str');
  const requiredText = normalizedText.replace(OPTIONAL_WORDS, '').trim() || normalizedText;
  const words = splitWords(requiredText).map((word) => SYNONYMS.get(word) ?? word);
  return { words, compactText: words.join('') };
}

export function toSearchableName(normalizedName: string): SearchableName {
  const words = splitWords(normalizedName);
  return { words, suffixes: words.map((_, index) => words.slice(index).join('')) };
}

/** The factor by which a match multiplies the stop's weight; 0 without a match. */
export function rateMatch({ words, suffixes }: SearchableName, query: SearchQuery): number {
  if (suffixes[0] === query.compactText) return 10;
  if (suffixes[0]?.startsWith(query.compactText) || words.includes(query.compactText)) return 3;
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

/** Like rateMatch, for a query with one typo. */
export function rateTypoMatch({ suffixes }: SearchableName, { compactText }: SearchQuery): number {
  if (compactText.length < MIN_TYPO_QUERY_LENGTH) return 0;
  const index = suffixes.findIndex((suffix) => startsWithTypo(suffix, compactText));
  if (index !== 0) return index > 0 ? 1 : 0;
  const isWholeName = Number(suffixes[0]?.length) <= compactText.length + 1;
  return isWholeName ? 10 : 3;
}
