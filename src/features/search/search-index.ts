import type { CuratedItinerary, Language } from '@/api/types';
import type { ContentSummary } from '@/features/content/content-summary';
import { getEndTime } from '@/features/content/schedule';
import { DISTRICT_NAMES } from '@/lib/city';
import { joinParts } from '@/lib/format';

import {
  createInvertedIndexBuilder,
  type InvertedIndex,
  type SearchDocument,
} from './inverted-index';

export type SearchableItem = { item: ContentSummary; body: string };

/** The documents are numbered through `items`, then `itineraries`. */
export type SearchIndex = InvertedIndex & {
  items: ContentSummary[];
  itineraries: CuratedItinerary[];
  /** When each item expires, in epoch milliseconds. */
  endTimes: number[];
};

/** Names a category, tag or theme in the language of the index. */
export type GetLabel = (value: string) => string;

type SearchIndexBuilder = {
  /** Of equal matches, the one added first ranks first. */
  addItems: (items: SearchableItem[]) => void;
  finishIndex: (itineraries: CuratedItinerary[]) => SearchIndex;
};

function cacheLabels(getLabel: GetLabel): GetLabel {
  const labels = new Map<string, string>();
  return (value) => {
    const label = labels.get(value) ?? getLabel(value);
    labels.set(value, label);
    return label;
  };
}

function createItemDocument({ item, body }: SearchableItem, getLabel: GetLabel): SearchDocument {
  const summaryParts = [
    item.teaser,
    item.address,
    item.district && DISTRICT_NAMES[item.district],
    item.year?.toString(),
    item.subcategory && getLabel(item.subcategory),
    ...[item.category, ...item.tags].map(getLabel),
  ];
  return { title: item.title, summary: joinParts(summaryParts, ' '), body };
}

function createItineraryDocument(
  itinerary: CuratedItinerary,
  language: Language,
  getLabel: GetLabel,
): SearchDocument {
  return {
    title: itinerary.title[language],
    summary: joinParts([itinerary.teaser, getLabel(itinerary.theme)], ' '),
    body: itinerary.stops.map((stop) => stop.name).join(' '),
  };
}

export function createSearchIndexBuilder(
  language: Language,
  getLabel: GetLabel,
): SearchIndexBuilder {
  const getCachedLabel = cacheLabels(getLabel);
  const { addDocument, getIndex } = createInvertedIndexBuilder();
  const items: ContentSummary[] = [];
  const endTimes: number[] = [];

  return {
    addItems(searchableItems) {
      for (const searchableItem of searchableItems) {
        items.push(searchableItem.item);
        endTimes.push(getEndTime(searchableItem.item));
        addDocument(createItemDocument(searchableItem, getCachedLabel));
      }
    },
    finishIndex(itineraries) {
      for (const itinerary of itineraries) {
        addDocument(createItineraryDocument(itinerary, language, getCachedLabel));
      }
      return { ...getIndex(), items, itineraries, endTimes };
    },
  };
}
