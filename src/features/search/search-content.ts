import type { CuratedItinerary } from '@/api/types';
import type { ContentSummary } from '@/features/content/content-summary';
import { splitWords } from '@/lib/normalize-text';

import { findCorrections } from './correct-spelling';
import { SEARCH_FIELDS, type SearchField } from './inverted-index';
import type { SearchIndex } from './search-index';
import { findWordsByInfix, findWordsByPrefix } from './vocabulary';

/** Longer terms also match inside a word, so that "markt" finds "Flohmarkt". */
const MIN_INFIX_LENGTH = 4;
const MAX_TERM_COUNT = 8;

type FieldScores = Record<SearchField, number>;

const WORD_SCORES: FieldScores = { title: 10, summary: 4, body: 1 };
const PREFIX_SCORES: FieldScores = { title: 8, summary: 3, body: 1 };
const INFIX_SCORES: FieldScores = { title: 5, summary: 2, body: 1 };

export type SearchResults = {
  items: ContentSummary[];
  itineraries: CuratedItinerary[];
  /** A word of the query occurs nowhere, and was replaced by similar words. */
  isCorrected: boolean;
};

/** Scores by document index, and the indices of the documents that have one. */
type Matches = { scores: Uint8Array; documentIndices: number[] };

function getFieldScores(word: string, term: string): FieldScores {
  if (word === term) return WORD_SCORES;
  return word.startsWith(term) ? PREFIX_SCORES : INFIX_SCORES;
}

/** The documents that contain one of `terms`, each with its best score. */
function matchAnyTerm(index: SearchIndex, terms: string[]): Matches {
  const scores = new Uint8Array(index.items.length + index.itineraries.length);
  const documentIndices: number[] = [];

  function addPostings(postings: number[], score: number): void {
    postings.forEach((documentIndex) => {
      const previousScore = scores[documentIndex] ?? 0;
      if (previousScore === 0) documentIndices.push(documentIndex);
      if (previousScore < score) scores[documentIndex] = score;
    });
  }

  for (const term of terms) {
    const findWords = term.length < MIN_INFIX_LENGTH ? findWordsByPrefix : findWordsByInfix;
    for (const word of findWords(index.vocabulary, term)) {
      const postingsByField = index.postingsByWord.get(word);
      const fieldScores = getFieldScores(word, term);
      SEARCH_FIELDS.forEach((field) => {
        const postings = postingsByField?.[field];
        if (postings) addPostings(postings, fieldScores[field]);
      });
    }
  }
  return { scores, documentIndices };
}

/** The documents that are in both, with the sum of their scores. */
function intersectMatches(first: Matches, second: Matches): Matches {
  const scores = new Uint8Array(first.scores.length);
  const documentIndices = first.documentIndices.filter((index) => second.scores[index]);
  documentIndices.forEach((index) => {
    scores[index] = (first.scores[index] ?? 0) + (second.scores[index] ?? 0);
  });
  return { scores, documentIndices };
}

/** Best first, and in the order of the index within a score. A bucket sort. */
function rankDocuments({ scores, documentIndices }: Matches): number[] {
  const indicesByScore: number[][] = [];
  new Uint32Array(documentIndices).sort().forEach((documentIndex) => {
    (indicesByScore[scores[documentIndex] ?? 0] ??= []).push(documentIndex);
  });
  return indicesByScore.reverse().flat();
}

/** A document must match every word of `query`. Without letters or digits, nothing matches. */
export function searchContent(index: SearchIndex, query: string, now: number): SearchResults {
  const results: SearchResults = { items: [], itineraries: [], isCorrected: false };
  const terms = splitWords(query).slice(0, MAX_TERM_COUNT);
  if (terms.length === 0) return results;

  const termMatches = terms.map((term) => {
    const matches = matchAnyTerm(index, [term]);
    if (matches.documentIndices.length > 0) return matches;
    results.isCorrected = true;
    return matchAnyTerm(index, findCorrections(term, index.vocabulary));
  });
  rankDocuments(termMatches.reduce(intersectMatches)).forEach((documentIndex) => {
    const item = index.items[documentIndex];
    const itinerary = item ? undefined : index.itineraries[documentIndex - index.items.length];
    if (item && (index.endTimes[documentIndex] ?? 0) > now) results.items.push(item);
    if (itinerary) results.itineraries.push(itinerary);
  });
  return results;
}
