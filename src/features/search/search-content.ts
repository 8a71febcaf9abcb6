import type { CuratedItinerary } from '@/api/types';
import type { ContentSummary } from '@/features/content/content-summary';

import { findCorrections } from './correct-spelling';
import { SEARCH_FIELDS, splitWords, type SearchField, type SearchIndex } from './search-index';

/** Longer terms also match inside a word, so that "markt" finds "Flohmarkt". */
const MIN_INFIX_LENGTH = 4;
const MAX_TERM_COUNT = 8;

const SCORES = {
  word: { title: 10, summary: 4, body: 1 },
  prefix: { title: 8, summary: 3, body: 1 },
  infix: { title: 5, summary: 2, body: 1 },
} satisfies Record<string, Record<SearchField, number>>;

export type SearchResults = {
  items: ContentSummary[];
  itineraries: CuratedItinerary[];
  /** A word of the query occurs nowhere, and was replaced by similar words. */
  isCorrected: boolean;
};

type WordMatch = { word: string; kind: keyof typeof SCORES };

function findWordMatches(term: string, vocabulary: string[]): WordMatch[] {
  return vocabulary
    .filter((word) =>
      term.length < MIN_INFIX_LENGTH ? word.startsWith(term) : word.includes(term),
    )
    .map((word) => {
      if (word === term) return { word, kind: 'word' };
      return { word, kind: word.startsWith(term) ? 'prefix' : 'infix' };
    });
}

/** Each document's best score among `matches`, by document index; 0 if it has none of them. */
function scoreDocuments(index: SearchIndex, matches: WordMatch[]): Uint8Array {
  const scores = new Uint8Array(index.endTimes.length);
  for (const { word, kind } of matches) {
    const postings = index.postingsByWord.get(word);
    SEARCH_FIELDS.forEach((field) => {
      const score = SCORES[kind][field];
      postings?.[field]?.forEach((documentIndex) => {
        if (score > (scores[documentIndex] ?? 0)) scores[documentIndex] = score;
      });
    });
  }
  return scores;
}

/** A document must match every term. */
function addScores(totals: Uint8Array, scores: Uint8Array): Uint8Array {
  return totals.map((total, documentIndex) => {
    const score = scores[documentIndex];
    return total && score ? total + score : 0;
  });
}

/** The values that have a score, best first. A bucket sort, so ties keep their order. */
function rankValues<Value>(values: Value[], scores: Uint8Array): Value[] {
  const valuesByScore: Value[][] = [];
  values.forEach((value, valueIndex) => {
    const score = scores[valueIndex];
    if (score) (valuesByScore[score] ??= []).push(value);
  });
  return valuesByScore.reverse().flat();
}

/** A query without letters or digits has no results. */
export function searchContent(index: SearchIndex, query: string, now: number): SearchResults {
  const terms = splitWords(query).slice(0, MAX_TERM_COUNT);
  if (terms.length === 0) return { items: [], itineraries: [], isCorrected: false };

  let isCorrected = false;
  const termScores = terms.map((term) => {
    const matches = findWordMatches(term, index.vocabulary);
    if (matches.length > 0) return scoreDocuments(index, matches);
    isCorrected = true;
    const corrections = findCorrections(term, index.vocabulary);
    return scoreDocuments(
      index,
      corrections.flatMap((correction) => findWordMatches(correction, index.vocabulary)),
    );
  });
  const scores = termScores
    .reduce(addScores)
    .map((score, documentIndex) =>
      score && (index.endTimes[documentIndex] ?? 0) > now ? score : 0,
    );

  return {
    items: rankValues(index.items, scores),
    itineraries: rankValues(index.itineraries, scores.subarray(index.items.length)),
    isCorrected,
  };
}
