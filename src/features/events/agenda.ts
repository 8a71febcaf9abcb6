import type { ContentSummary } from '@/features/content/content-summary';
import { hasEnded } from '@/features/content/schedule';
import type { ListingRow, ListingSection } from '@/features/listings/listing-sections';
import { addDays, DAY_MS, getBerlinDay, getDaysBetween, type CalendarDay } from '@/lib/berlin-time';
import { groupBy } from '@/lib/collections';
import { formatDay } from '@/lib/format';

import { getDayRange, getEveningStart, type TimeRange } from './date-filter';
import { describeOccurrence, summarizeHours, type TextContext } from './occurrence-text';
import { getOccurrences, getSpan, type Occurrence } from './occurrences';

/** A longer event is listed once, not under each of its days. */
const MAX_DAILY_LISTING_MS = 4 * DAY_MS;

type AgendaEntry = { day: CalendarDay; start: number; row: ListingRow };

function isOngoing(item: ContentSummary): boolean {
  if (!item.startsAt) return item.category === 'exhibition';
  const { start, end } = getSpan(item);
  return end - start > (item.category === 'exhibition' ? DAY_MS : MAX_DAILY_LISTING_MS);
}

export function hasKnownDays(item: ContentSummary): boolean {
  return item.startsAt !== undefined || item.openingIntervals !== undefined;
}

function createEntry(
  item: ContentSummary,
  occurrence: Occurrence,
  context: TextContext,
): AgendaEntry {
  const { day, sessions } = occurrence;
  return {
    day,
    start: sessions?.[0]?.start ?? getDayRange(day).start,
    row: { item, scheduleLine: describeOccurrence(item, occurrence, context) },
  };
}

function getHeading(
  { day, start }: AgendaEntry,
  { now, language, t }: TextContext,
): Pick<ListingSection, 'title' | 'subtitle'> {
  const today = getBerlinDay(now);
  if (day === today) {
    const isTonight = Math.max(start, now) >= getEveningStart(today);
    return {
      title: t(isTonight ? 'tonight' : 'today'),
      subtitle: formatDay(day, 'longDate', language),
    };
  }
  const isDistant = getDaysBetween(today, day) > 180;
  return {
    title: formatDay(day, 'weekday', language),
    subtitle: formatDay(day, isDistant ? 'dayMonthYear' : 'dayMonth', language),
  };
}

function groupEntriesByDay(entries: AgendaEntry[], context: TextContext): ListingSection[] {
  const sortedEntries = [...entries].sort(
    (first, second) => getDaysBetween(second.day, first.day) || first.start - second.start,
  );
  const groups = groupBy(sortedEntries, (entry) => entry.day + getHeading(entry, context).title);
  return [...groups].map(([key, group]) => ({
    key,
    ...(group[0] && getHeading(group[0], context)),
    rows: group.map((entry) => entry.row),
  }));
}

/** The items that take place in `range`: by day and time, then the ongoing ones. */
export function buildAgenda(
  items: ContentSummary[],
  range: TimeRange,
  context: TextContext,
): ListingSection[] {
  const entries = items
    .filter((item) => hasKnownDays(item) && !isOngoing(item))
    .flatMap((item) =>
      getOccurrences(item, range).map((occurrence) => createEntry(item, occurrence, context)),
    );
  const ongoingRows = items
    .filter((item) => isOngoing(item) && getOccurrences(item, range).length > 0)
    .map((item) =>
      item.startsAt ? { item } : { item, scheduleLine: summarizeHours(item, range, context) },
    );
  return [
    ...groupEntriesByDay(entries, context),
    { key: 'ongoing', title: context.t('ongoing'), rows: ongoingRows },
  ];
}

function createNextEntry(item: ContentSummary, context: TextContext): AgendaEntry[] {
  const span = getSpan(item);
  const start = Math.max(span.start, context.now);
  if (isOngoing(item)) return [{ day: getBerlinDay(start), start, row: { item } }];
  const [occurrence] = getOccurrences(item, { start, end: span.end });
  return occurrence ? [createEntry(item, occurrence, context)] : [];
}

/** Each event that has not ended, once: the coming week, ongoing and regular ones, then the rest. */
export function buildUpcomingAgenda(
  items: ContentSummary[],
  context: TextContext,
): ListingSection[] {
  const { now, t } = context;
  const currentItems = items.filter((item) => !hasEnded(item, now));
  const isRunning = (item: ContentSummary): boolean =>
    isOngoing(item) && getSpan(item).start <= now;
  const runningItems = currentItems.filter(isRunning);
  const otherItems = currentItems.filter((item) => !isRunning(item));
  const regularItems = otherItems.filter((item) => !item.startsAt);
  const entries = otherItems
    .filter((item) => item.startsAt)
    .flatMap((item) => createNextEntry(item, context));

  const lastNearDay = addDays(getBerlinDay(now), 7);
  const nearEntries = entries.filter((entry) => entry.day <= lastNearDay);
  const laterEntries = entries.filter((entry) => entry.day > lastNearDay);
  return [
    ...groupEntriesByDay(nearEntries, context),
    { key: 'ongoing', title: t('ongoing'), rows: runningItems.map((item) => ({ item })) },
    { key: 'regular', title: t('regular'), rows: regularItems.map((item) => ({ item })) },
    ...groupEntriesByDay(laterEntries, context),
  ];
}
