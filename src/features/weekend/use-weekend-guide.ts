import { useContentSummaries } from '@/features/content/content-queries';
import type { ContentSummary } from '@/features/content/content-summary';
import { rotateItems, separateEqualPosters } from '@/features/content/poster-variety';
import { buildAgenda } from '@/features/events/agenda';
import { getRemainingRange, type DateFilter, type TimeRange } from '@/features/events/date-filter';
import { summarizeHours, useTextContext } from '@/features/events/occurrence-text';
import { getOccurrences } from '@/features/events/occurrences';
import { applyFilters, type Filters } from '@/features/listings/filters';
import type { ListingRow, ListingSection } from '@/features/listings/listing-sections';
import { useStrings } from '@/i18n/i18n';
import { getBerlinDay, getDaysBetween } from '@/lib/berlin-time';

import { weekendStrings } from './weekend.i18n';

const WEEKEND_VENUE_CATEGORIES = ['flea_market', 'culture'];
const MAX_CAROUSEL_SIZE = 10;
/** Any Monday; the order of the picks changes on Mondays. */
const ROTATION_EPOCH = '2024-01-01';

/** Dated picks lead. The others take turns week by week. */
function orderPicks(picks: ContentSummary[], range: TimeRange): ContentSummary[] {
  const weekIndex = Math.floor(getDaysBetween(ROTATION_EPOCH, getBerlinDay(range.start)) / 7);
  const datedPicks = picks.filter((pick) => pick.startsAt);
  const undatedPicks = picks.filter((pick) => !pick.startsAt);
  return separateEqualPosters([...datedPicks, ...rotateItems(undatedPicks, weekIndex)]);
}

type WeekendGuide = {
  /** Everything that the guide draws on, unfiltered; undefined while reading. */
  candidates: ContentSummary[] | undefined;
  /** Picks, events by day, ongoing exhibitions, then museums, cinemas and theatres. */
  sections: ListingSection[];
};

export function useWeekendGuide(dateFilter: DateFilter, filters: Filters): WeekendGuide {
  const t = useStrings(weekendStrings);
  const context = useTextContext();
  const allPicks = useContentSummaries('weekend_pick');
  const allEvents = useContentSummaries('event');
  const allVenues = useContentSummaries('venue');
  if (!allPicks || !allEvents || !allVenues) return { candidates: undefined, sections: [] };

  const candidates = [
    ...allPicks,
    ...allEvents,
    ...allVenues.filter((venue) => WEEKEND_VENUE_CATEGORIES.includes(venue.category)),
  ];
  const range = getRemainingRange(dateFilter, context.now);
  const items = applyFilters(
    candidates.filter((item) => getOccurrences(item, range).length > 0),
    filters,
    context.now,
  );
  const picks = items.filter((item) => item.type === 'weekend_pick');
  const events = items.filter((item) => item.type === 'event' || item.category === 'flea_market');
  const cultureVenues = items.filter((item) => item.category === 'culture');
  const toRow = (item: ContentSummary): ListingRow => ({
    item,
    scheduleLine: summarizeHours(item, range, context),
  });
  const pickRows = orderPicks(picks, range).map(toRow);

  return {
    candidates,
    sections: [
      {
        key: 'picks',
        title: t('picks'),
        isCarousel: true,
        rows: pickRows.slice(0, MAX_CAROUSEL_SIZE),
      },
      ...buildAgenda(events, range, context),
      { key: 'culture', title: t('culture'), rows: cultureVenues.map(toRow) },
      { key: 'morePicks', title: t('morePicks'), rows: pickRows.slice(MAX_CAROUSEL_SIZE) },
    ],
  };
}
