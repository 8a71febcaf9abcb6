import type { Language } from '@/api/types';
import type { ContentSummary } from '@/features/content/content-summary';
import type { ScheduleLine } from '@/features/content/schedule-line';
import { useLanguage, useStrings, type Translate } from '@/i18n/i18n';
import { DAY_MS, formatClock, getBerlinDay, MINUTE_MS, type CalendarDay } from '@/lib/berlin-time';
import { useNow } from '@/lib/clock';
import { groupBy } from '@/lib/collections';
import { formatClockRange, formatDay, joinParts } from '@/lib/format';

import { getDayRange, type TimeRange } from './date-filter';
import { eventsStrings } from './events.i18n';
import { getOccurrences, type ItemSchedule, type Occurrence } from './occurrences';

export type TextContext = { now: number; language: Language; t: Translate<typeof eventsStrings> };

export function useTextContext(): TextContext {
  return { now: useNow(), language: useLanguage(), t: useStrings(eventsStrings) };
}

/** "Saturday, 16 January", "15 – 17 January" or "29 Jan – 1 Feb". */
export function formatDateRange({ start, end }: TimeRange, language: Language): string {
  const [firstDay, lastDay] = [getBerlinDay(start), getBerlinDay(end - 1)];
  if (firstDay === lastDay) return formatDay(firstDay, 'longDate', language);
  const isSameMonth = firstDay.slice(0, 7) === lastDay.slice(0, 7);
  return [
    formatDay(firstDay, isSameMonth ? 'dayOfMonth' : 'shortDayMonth', language),
    formatDay(lastDay, isSameMonth ? 'dayMonth' : 'shortDayMonth', language),
  ].join(' – ');
}

function formatSession({ start, end }: TimeRange, day: CalendarDay, { t }: TextContext): string {
  const dayRange = getDayRange(day);
  // The feed ends an all-day event at 23:59:59.
  const reachesMidnight = end >= dayRange.end - MINUTE_MS;
  if (start <= dayRange.start && reachesMidnight) return t('allDay');
  if (start < dayRange.start) return t('until', { time: formatClock(end) });
  if (end - start >= DAY_MS) return t('from', { time: formatClock(start) });
  return formatClockRange(start, end);
}

/** The hours of one day; empty for an item that has neither dates nor opening hours. */
export function formatHours(
  schedule: ItemSchedule,
  { day, sessions }: Occurrence,
  context: TextContext,
): string {
  if (!sessions) return schedule.openingHours ? context.t('hoursUnconfirmed') : '';
  // The default duration decides when such an event expires, but is not its published end.
  if (schedule.startsAt && !schedule.endsAt) return formatClock(schedule.startsAt);
  return sessions.map((session) => formatSession(session, day, context)).join(', ');
}

/** For a row below a day's heading: whether it is running, its hours and its price. */
export function describeOccurrence(
  item: ContentSummary,
  occurrence: Occurrence,
  context: TextContext,
): ScheduleLine {
  const { now, t } = context;
  const price = !item.tags.includes('free') && item.priceNote;
  const text = joinParts([formatHours(item, occurrence, context), price]);
  const isRunning =
    occurrence.day === getBerlinDay(now) &&
    occurrence.sessions?.some(({ start, end }) => start <= now && now < end);
  return isRunning ? { status: t('onNow'), statusColor: 'success', text: `· ${text}` } : { text };
}

/** One line for all days in `range` with equal hours, such as "Sat, Sun 10:00 – 18:00". */
export function summarizeHours(
  schedule: ItemSchedule,
  range: TimeRange,
  context: TextContext,
): ScheduleLine {
  const occurrences = getOccurrences(schedule, range);
  const groups = groupBy(occurrences, (occurrence) => formatHours(schedule, occurrence, context));
  const summaries = [...groups].map(([hours, group]) => {
    const weekdays = group.map(({ day }) => formatDay(day, 'shortWeekday', context.language));
    return group[0]?.sessions ? `${weekdays.join(', ')} ${hours}` : hours;
  });
  return { text: joinParts(summaries, '\n') };
}
