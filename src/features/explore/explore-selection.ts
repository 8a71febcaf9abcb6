import type { ContentSummary } from '@/features/content/content-summary';
import { getPosterUrl, rotateItems } from '@/features/content/poster-variety';
import { getOpeningState } from '@/features/content/schedule';
import { sortByDistance } from '@/features/listings/listing-sections';
import { getBerlinDay, getDaysBetween, HOUR_MS } from '@/lib/berlin-time';
import { uniqueBy } from '@/lib/collections';
import type { Point } from '@/lib/geo';

const SELECTION_SIZE = 3;

function selectWithDistinctPosters(items: ContentSummary[]): ContentSummary[] {
  return uniqueBy(items, (item) => getPosterUrl(item) ?? item.id).slice(0, SELECTION_SIZE);
}

/** Stable for a Berlin day, and different on the next. */
function rotateDaily(items: ContentSummary[], now: number): ContentSummary[] {
  return rotateItems(items, getDaysBetween('1970-01-01', getBerlinDay(now)));
}

export function selectDailyStories(stories: ContentSummary[], now: number): ContentSummary[] {
  return selectWithDistinctPosters(rotateDaily(stories, now));
}

/** Venues that stay open for at least another hour; the nearest ones if `position` is known. */
export function selectOpenVenues(
  venues: ContentSummary[],
  now: number,
  position: Point | undefined,
): ContentSummary[] {
  const openVenues = venues.filter((venue) => {
    const state = getOpeningState(venue, now);
    return state.kind === 'open' && (state.closesAt ?? Infinity) - now >= HOUR_MS;
  });
  const rows = rotateDaily(openVenues, now).map((item) => ({ item }));
  return selectWithDistinctPosters(
    (position ? sortByDistance(rows, position) : rows).map((row) => row.item),
  );
}
