import type { ContentType, CuratedItinerary } from '@/api/types';
import type { ContentSummary } from '@/features/content/content-summary';
import { groupBy } from '@/lib/collections';

import type { SearchResults } from './search-content';

const PREVIEW_COUNT = 3;

export type GroupName = 'places' | 'events' | 'stories' | 'essentials' | 'news' | 'itineraries';

const GROUPS_BY_TYPE: Record<ContentType, GroupName> = {
  venue: 'places',
  event: 'events',
  weekend_pick: 'events',
  history_story: 'stories',
  essential: 'essentials',
  news: 'news',
};

type Result = ContentSummary | CuratedItinerary;

export type ResultGroup = { name: GroupName; results: Result[] };

export type ResultListEntry =
  | { kind: 'item'; id: string; item: ContentSummary }
  | { kind: 'itinerary'; id: string; itinerary: CuratedItinerary }
  | { kind: 'heading'; id: string; group: ResultGroup; isTruncated: boolean };

/** The group with the best match comes first, and itineraries last. */
export function groupResults({ items, itineraries }: SearchResults): ResultGroup[] {
  const itemGroups = [...groupBy(items, (item) => GROUPS_BY_TYPE[item.type])].map(
    ([name, results]): ResultGroup => ({ name, results }),
  );
  const itineraryGroup: ResultGroup = { name: 'itineraries', results: itineraries };
  return [...itemGroups, itineraryGroup].filter((group) => group.results.length > 0);
}

function createResultEntry(result: Result): ResultListEntry {
  return 'stops' in result
    ? { kind: 'itinerary', id: result.id, itinerary: result }
    : { kind: 'item', id: result.id, item: result };
}

/** A single group is listed in full; of several, each shows only its best results. */
export function createResultEntries(groups: ResultGroup[]): ResultListEntry[] {
  const limit = groups.length === 1 ? Infinity : PREVIEW_COUNT;
  return groups.flatMap((group): ResultListEntry[] => [
    {
      kind: 'heading',
      id: `group ${group.name}`,
      group,
      isTruncated: group.results.length > limit,
    },
    ...group.results.slice(0, limit).map(createResultEntry),
  ]);
}
