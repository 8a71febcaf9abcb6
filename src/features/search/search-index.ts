import type { CuratedItinerary, Language } from '@/api/types';
import type { ContentSummary } from '@/features/content/content-summary';
import { getEndTime } from '@/features/content/schedule';
import { DISTRICT_NAMES } from '@/lib/city';
import { joinParts } from '@/lib/format';
import { normalizeText } from '@/lib/normalize-text';

import type { SearchableItem } from './search-store';

export const SEARCH_FIELDS = ['title', 'summary', 'body'] as const;

export type SearchField = (typeof SEARCH_FIELDS)[number];

type SearchDocument = Record<SearchField, (string | undefined)[]>;

/** For each field, the indices of the documents that contain a word there. */
type Postings = Partial<Record<SearchField, number[]>>;

/** An inverted index. The documents are numbered through `items`, then `itineraries`. */
export type SearchIndex = {
  items: ContentSummary[];
  itineraries: CuratedItinerary[];
  /** When each document expires, in epoch milliseconds. */
  endTimes: number[];
  postingsByWord: Map<string, Postings>;
  /** The keys of `postingsByWord`. */
  vocabulary: string[];
};

type IndexSource = {
  items: SearchableItem[];
  itineraries: CuratedItinerary[];
  language: Language;
  /** Names a category, tag or theme in `language`. */
  getLabel: (value: string) => string;
};

export function splitWords(text: string): string[] {
  const normalizedText = normalizeText(text);
  return normalizedText ? normalizedText.split(' ') : [];
}

function createDocuments(source: IndexSource): SearchDocument[] {
  const labels = new Map<string, string>();
  function getCachedLabel(value: string): string {
    const label = labels.get(value) ?? source.getLabel(value);
    labels.set(value, label);
    return label;
  }

  const itemDocuments = source.items.map(({ item, body }) => ({
    title: [item.title],
    summary: [
      item.teaser,
      item.address,
      item.district && DISTRICT_NAMES[item.district],
      item.year?.toString(),
      item.subcategory && getCachedLabel(item.subcategory),
      ...[item.category, ...item.tags].map(getCachedLabel),
    ],
    body: [body],
  }));
  const itineraryDocuments = source.itineraries.map((itinerary) => ({
    title: [itinerary.title[source.language]],
    summary: [itinerary.teaser, getCachedLabel(itinerary.theme)],
    body: itinerary.stops.map((stop) => stop.name),
  }));
  return [...itemDocuments, ...itineraryDocuments];
}

function invertDocuments(documents: SearchDocument[]): Map<string, Postings> {
  const postingsByWord = new Map<string, Postings>();
  documents.forEach((document, documentIndex) => {
    for (const field of SEARCH_FIELDS) {
      for (const word of splitWords(joinParts(document[field], ' '))) {
        const postings = postingsByWord.get(word);
        if (postings) (postings[field] ??= []).push(documentIndex);
        else postingsByWord.set(word, { [field]: [documentIndex] });
      }
    }
  });
  return postingsByWord;
}

export function createSearchIndex(source: IndexSource): SearchIndex {
  const items = source.items.map(({ item }) => item);
  const postingsByWord = invertDocuments(createDocuments(source));
  return {
    items,
    itineraries: source.itineraries,
    endTimes: [...items.map(getEndTime), ...source.itineraries.map(() => Infinity)],
    postingsByWord,
    vocabulary: [...postingsByWord.keys()],
  };
}
