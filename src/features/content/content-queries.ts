import type { ContentType, CuratedItinerary } from '@/api/types';
import { useLocalQuery } from '@/database/local-queries';
import { useLanguage } from '@/i18n/i18n';

import { getContentDetail, getContentSummaries, getCuratedItineraries } from './content-store';
import type { ContentDetail, ContentSummary } from './content-summary';

export const CONTENT_KEY = 'content';

/** All cached items of a type in the current language, unsorted; undefined while reading. */
export function useContentSummaries(type: ContentType): ContentSummary[] | undefined {
  const lang = useLanguage();
  return useLocalQuery([CONTENT_KEY, lang, 'summaries', type], (database) =>
    getContentSummaries(database, lang, type),
  ).data;
}

/** Undefined while reading; null if the item is not in the feed. */
export function useContentDetail(id: string): ContentDetail | null | undefined {
  const lang = useLanguage();
  return useLocalQuery([CONTENT_KEY, lang, 'detail', id], (database) =>
    getContentDetail(database, lang, id),
  ).data;
}

export function useCuratedItineraries(): CuratedItinerary[] | undefined {
  const lang = useLanguage();
  return useLocalQuery([CONTENT_KEY, lang, 'itineraries'], (database) =>
    getCuratedItineraries(database, lang),
  ).data;
}

/** The venues that `item` links to, in its order. */
export function useLinkedPlaces(item: ContentSummary): ContentSummary[] {
  const venues = useContentSummaries('venue') ?? [];
  return (item.linkedPlaceIds ?? []).flatMap((id) => venues.filter((venue) => venue.id === id));
}
