import type { CuratedItinerary, Language } from '@/api/types';
import type { ContentSummary } from '@/features/content/content-summary';
import { getEndTime } from '@/features/content/schedule';
import { DISTRICT_NAMES } from '@/lib/city';
import { joinParts } from '@/lib/format';
import { normalizeText } from '@/lib/normalize-text';

import type { SearchableItem } from './search-store';

/** Normalised text with a space on both sides of every word, so that " term" matches a prefix. */
type SearchFields = { title: string; summary: string; body: string };

export type SearchDocument<Value> = SearchFields & { value: Value; endTime: number };

export type SearchIndex = {
  items: SearchDocument<ContentSummary>[];
  itineraries: SearchDocument<CuratedItinerary>[];
  /** The distinct words of all documents, for spelling correction. */
  vocabulary: string[];
};

type IndexSource = {
  items: SearchableItem[];
  itineraries: CuratedItinerary[];
  language: Language;
  /** Names a category, tag or theme in `language`. */
  getLabel: (value: string) => string;
};

function toField(parts: (string | undefined)[]): string {
  return ` ${normalizeText(joinParts(parts, ' '))} `;
}

function collectVocabulary(documents: SearchFields[]): string[] {
  const text = documents.map(({ title, summary, body }) => title + summary + body).join('');
  return [...new Set(text.split(' '))];
}

export function createSearchIndex(source: IndexSource): SearchIndex {
  const labels = new Map<string, string>();
  function getCachedLabel(value: string): string {
    const label = labels.get(value) ?? source.getLabel(value);
    labels.set(value, label);
    return label;
  }

  const items = source.items.map(({ item, body }) => ({
    value: item,
    endTime: getEndTime(item),
    title: toField([item.title]),
    summary: toField([
      item.teaser,
      item.address,
      item.district && DISTRICT_NAMES[item.district],
      item.year?.toString(),
      item.subcategory && getCachedLabel(item.subcategory),
      ...[item.category, ...item.tags].map(getCachedLabel),
    ]),
    body: toField([body]),
  }));
  const itineraries = source.itineraries.map((itinerary) => ({
    value: itinerary,
    endTime: Infinity,
    title: toField([itinerary.title[source.language]]),
    summary: toField([itinerary.teaser, getCachedLabel(itinerary.theme)]),
    body: toField(itinerary.stops.map((stop) => stop.name)),
  }));
  return { items, itineraries, vocabulary: collectVocabulary([...items, ...itineraries]) };
}
