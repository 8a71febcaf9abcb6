import type { CuratedItinerary } from '@/api/types';
import type { ContentSummary } from '@/features/content/content-summary';
import { normalizeText } from '@/lib/normalize-text';

import { findCorrections } from './correct-spelling';
import type { SearchDocument, SearchIndex } from './search-index';

/** Longer terms also match inside a word, so that "markt" finds "Flohmarkt". */
const MIN_INFIX_LENGTH = 4;
const MAX_TERM_COUNT = 8;

const SCORES = {
  titleWord: 10,
  titlePrefix: 8,
  titleInfix: 5,
  summaryPrefix: 3,
  summaryInfix: 2,
  bodyPrefix: 1,
};

export type SearchResults = {
  items: ContentSummary[];
  itineraries: CuratedItinerary[];
  /** A word of the query occurs nowhere, and was replaced by similar words. */
  isCorrected: boolean;
};

type Scorer = (document: SearchDocument<unknown>) => number;

function createTermScorer(term: string): Scorer {
  const [prefix, word] = [` ${term}`, ` ${term} `];
  const matchesInfix = term.length >= MIN_INFIX_LENGTH;
  return ({ title, summary, body }) => {
    if (title.includes(prefix)) return title.includes(word) ? SCORES.titleWord : SCORES.titlePrefix;
    if (matchesInfix && title.includes(term)) return SCORES.titleInfix;
    if (summary.includes(prefix)) return SCORES.summaryPrefix;
    if (matchesInfix && summary.includes(term)) return SCORES.summaryInfix;
    return body.includes(prefix) ? SCORES.bodyPrefix : 0;
  };
}

function createCorrectionScorer(term: string, vocabulary: string[]): Scorer {
  const scorers = findCorrections(term, vocabulary).map(createTermScorer);
  return (document) => scorers.reduce((best, getScore) => Math.max(best, getScore(document)), 0);
}

/** The unexpired documents that every scorer matches, best first. Ties keep the index order. */
function rankDocuments<Value>(
  documents: SearchDocument<Value>[],
  scorers: Scorer[],
  now: number,
): Value[] {
  const valuesByScore: Value[][] = [];
  for (const document of documents) {
    const score = document.endTime > now ? getTotalScore(document, scorers) : 0;
    if (score > 0) (valuesByScore[score] ??= []).push(document.value);
  }
  return valuesByScore.reverse().flat();
}

function getTotalScore(document: SearchDocument<unknown>, scorers: Scorer[]): number {
  let totalScore = 0;
  for (const getScore of scorers) {
    const score = getScore(document);
    if (score === 0) return 0;
    totalScore += score;
  }
  return totalScore;
}

/** A query without letters or digits has no results. */
export function searchContent(index: SearchIndex, query: string, now: number): SearchResults {
  const terms = normalizeText(query).split(' ').filter(Boolean).slice(0, MAX_TERM_COUNT);
  const scorers: Scorer[] = [];
  let isCorrected = false;
  for (const term of terms) {
    const scorer = createTermScorer(term);
    const isKnown = index.items.some(scorer) || index.itineraries.some(scorer);
    scorers.push(isKnown ? scorer : createCorrectionScorer(term, index.vocabulary));
    isCorrected ||= !isKnown;
  }
  return {
    items: rankDocuments(index.items, scorers, now),
    itineraries: rankDocuments(index.itineraries, scorers, now),
    isCorrected,
  };
}
