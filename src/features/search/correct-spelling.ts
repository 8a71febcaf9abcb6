import Fuse from 'fuse.js';

import { findWordsByInfix, findWordsByPrefix, type Vocabulary } from './vocabulary';

const MIN_TERM_LENGTH = 4;
const MAX_CORRECTION_COUNT = 3;
const MAX_LENGTH_DIFFERENCE = 2;
/** The share of a term's letters that may be wrong. Two swapped letters count as two. */
const MAX_ERROR_RATIO = 0.34;

/**
 * A typo leaves either the first half of `term` intact or its last letters, which spares fuse.js
 * most comparisons.
 */
function findCandidates(term: string, vocabulary: Vocabulary): string[] {
  const prefixLength = Math.min(Math.floor(term.length / 2), 4);
  // Where swapped letters are tolerated, a gap keeps them from touching both parts.
  const suffixIndex = prefixLength + (term.length * MAX_ERROR_RATIO >= 2 ? 1 : 0);
  const suffix = term.slice(suffixIndex);
  const candidates = new Set([
    ...findWordsByPrefix(vocabulary, term.slice(0, prefixLength)),
    ...findWordsByInfix(vocabulary, suffix).filter(
      (word) => Math.abs(word.indexOf(suffix, suffixIndex - 1) - suffixIndex) <= 1,
    ),
  ]);
  const minLength = Math.max(MIN_TERM_LENGTH, term.length - MAX_LENGTH_DIFFERENCE);
  return [...candidates].filter((word) => word.length >= minLength);
}

/** The words of `vocabulary` that are closest to `term`. Numbers are never corrected. */
export function findCorrections(term: string, vocabulary: Vocabulary): string[] {
  if (term.length < MIN_TERM_LENGTH || /\d/.test(term)) return [];
  const matches = new Fuse(findCandidates(term, vocabulary), {
    threshold: MAX_ERROR_RATIO,
    // A match that starts later in a word counts each skipped letter as an error.
    distance: term.length,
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
