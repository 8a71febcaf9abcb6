import { getDistrictName, useTaxonomyLabel } from '@/features/content/content-labels';
import { getContentPinStyle, type PinStyle } from '@/features/content/content-pins';
import { useContentSummaries } from '@/features/content/content-queries';
import { getItemType, type ContentSummary } from '@/features/content/content-summary';
import { hasEnded } from '@/features/content/schedule';
import type { EndpointMatch } from '@/features/journeys/use-endpoint-search';
import { useSavedEntries, type SavedEntry } from '@/features/saved-places/saved-entries';
import { useContentSearch } from '@/features/search/use-content-search';
import { useStrings } from '@/i18n/i18n';
import { useNow } from '@/lib/clock';
import { joinParts } from '@/lib/format';
import { getDistanceMeters, hasPosition, type Point } from '@/lib/geo';

import { itineraryStrings } from './itineraries.i18n';
import { hasStopAt, type UserStop } from './itinerary';
import type { NewStop } from './use-create-stop';

const MAX_GUIDE_COUNT = 8;

/** Something that can become a stop. Without `item`, `pinStyle` replaces the thumbnail. */
export type StopCandidate = {
  stop: NewStop;
  description: string;
  pinStyle: PinStyle;
  item?: ContentSummary;
};

function useCreateItemCandidate(): (item: ContentSummary & Point) => StopCandidate {
  const getLabel = useTaxonomyLabel();
  return (item) => ({
    stop: { placeId: item.id, name: item.title, lat: item.lat, lng: item.lng },
    description: joinParts([getLabel(getItemType(item)), getDistrictName(item.district)]),
    pinStyle: getContentPinStyle(item),
    item,
  });
}

/** Saved places that have a position and have not ended; undefined while reading. */
export function useSavedCandidates(): StopCandidate[] | undefined {
  const createItemCandidate = useCreateItemCandidate();
  const now = useNow();

  function toCandidates(entry: SavedEntry): StopCandidate[] {
    const { name, position, item, place, categoryLabel, pinStyle } = entry;
    if (!position) return [];
    if (item) return hasEnded(item, now) ? [] : [createItemCandidate({ ...item, ...position })];
    const description = joinParts([categoryLabel, place.address]);
    return [{ stop: { name, ...position }, description, pinStyle }];
  }

  return useSavedEntries()?.flatMap(toCandidates);
}

/** The guide's venues nearest to `origin` that are not yet among `stops`. */
export function useSuggestedCandidates(origin: Point, stops: UserStop[]): StopCandidate[] {
  const createItemCandidate = useCreateItemCandidate();
  const venues = useContentSummaries('venue') ?? [];
  return venues
    .filter(hasPosition)
    .filter((venue) => !hasStopAt(stops, venue))
    .sort((first, second) => getDistanceMeters(origin, first) - getDistanceMeters(origin, second))
    .slice(0, MAX_GUIDE_COUNT)
    .map(createItemCandidate);
}

/** Matching venues and events; undefined while indexing. */
export function useGuideCandidates(query: string): StopCandidate[] | undefined {
  const createItemCandidate = useCreateItemCandidate();
  return useContentSearch(query)
    ?.items.filter(({ type }) => type === 'venue' || type === 'event' || type === 'weekend_pick')
    .filter(hasPosition)
    .slice(0, MAX_GUIDE_COUNT)
    .map(createItemCandidate);
}

export function useCreateEndpointCandidate(): (match: EndpointMatch) => StopCandidate {
  const t = useStrings(itineraryStrings);
  return (match) => ({
    stop: { name: match.name, lat: match.lat, lng: match.lng },
    description: match.kind === 'stop' ? t('station') : (match.area ?? ''),
    pinStyle: { icon: match.kind === 'stop' ? 'train' : 'map-marker', color: 'posterNavy' },
  });
}
