import Fuse from 'fuse.js';

const MIN_TERM_LENGTH = 4;
const MAX_CORRECTION_COUNT = 3;
const SUFFIX_LENGTH = 3;
const MAX_LENGTH_DIFFERENCE = 2;
/** The share of a term's letters that may be wrong. */
const MAX_ERROR_RATIO = 0.34;

/** One typo leaves the start or the end of a word intact, which spares fuse.js most comparisons. */
function findCandidates(term: string, vocabulary: string[]): string[] {
  const suffix = term.slice(-SUFFIX_LENGTH);
  const minLength = Math.max(MIN_TERM_LENGTH, term.length - MAX_LENGTH_DIFFERENCE);
  return vocabulary.filter(
    (word) => word.length >= minLength && (word[0] === term[0] || word.endsWith(suffix)),
  );
}

/** The words of `vocabulary` that are closest to `term`. Numbers are never corrected. */
export function findCorrections(term: string, vocabulary: string[]): string[] {
  if (term.length < MIN_TERM_LENGTH || /\d/.test(term)) return [];
  const matches = new Fuse(findCandidates(term, vocabulary), {
    threshold: MAX_ERROR_RATIO,
    ignoreFieldNorm: true,
    includeScore: true,
  }).search(term);
  const getLengthDifference = (word: string): number => Math.abs(word.length - term.length);
  return matches
    .filter((match) => match.score === matches[0]?.score)
    .map((match) => match.item)
    .sort((first, second) => getLengthDifference(first) - getLengthDifference(second))
    .slice(0, MAX_CORRECTION_COUNT);
}
