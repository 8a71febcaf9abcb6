import type { Interval } from '@/api/types';
import type { ContentSummary } from '@/features/content/content-summary';
import { getEndTime, type Schedule } from '@/features/content/schedule';
import { DAY_MS, getWeekday, toEpochMs, type CalendarDay } from '@/lib/berlin-time';

import { getDayRange, getDaysInRange, type TimeRange } from './date-filter';

export type ItemSchedule = Schedule & Pick<ContentSummary, 'openingHours'>;

/** A day on which an item takes place. `sessions` is absent if that day's hours are unknown. */
export type Occurrence = { day: CalendarDay; sessions?: TimeRange[] };

function toTimeRange({ start, end }: Interval): TimeRange {
  return { start: toEpochMs(start), end: toEpochMs(end) };
}

function intersectRanges(first: TimeRange, second: TimeRange): TimeRange {
  return { start: Math.max(first.start, second.start), end: Math.min(first.end, second.end) };
}

function hasOverlap(first: TimeRange, second: TimeRange): boolean {
  const { start, end } = intersectRanges(first, second);
  return start < end;
}

/** From `startsAt` to the item's end; unbounded for an item without dates. */
export function getSpan(schedule: Schedule): TimeRange {
  const start = schedule.startsAt ? toEpochMs(schedule.startsAt) : -Infinity;
  return { start, end: getEndTime(schedule) };
}

/** The opening intervals or, for a dated item without opening hours, its whole span. */
function getSessions(schedule: ItemSchedule): TimeRange[] {
  return schedule.openingIntervals?.map(toTimeRange) ?? [getSpan(schedule)];
}

/** A night that runs past midnight belongs to the day on which it starts. */
function belongsToDay(session: TimeRange, dayRange: TimeRange): boolean {
  const isOvernight = session.start < dayRange.start && session.end - session.start < DAY_MS;
  return hasOverlap(session, dayRange) && !isOvernight;
}

export function hasKnownHours(schedule: ItemSchedule, day: CalendarDay): boolean {
  const { openingIntervalsRange, openingHours, startsAt } = schedule;
  if (!openingIntervalsRange) return startsAt !== undefined && openingHours === undefined;
  return hasOverlap(toTimeRange(openingIntervalsRange), getDayRange(day));
}

/** Meaningful only for a day for which hasKnownHours is true. */
export function getSessionsOfDay(schedule: ItemSchedule, day: CalendarDay): TimeRange[] {
  const dayRange = getDayRange(day);
  return getSessions(schedule).filter((session) => belongsToDay(session, dayRange));
}

/**
 * False if the item is closed on this weekday in most of the published weeks. The majority keeps
 * a single public holiday from adding or removing a weekday.
 */
function isUsualWeekday(schedule: ItemSchedule, day: CalendarDay): boolean {
  if (!schedule.openingIntervalsRange) return true;
  const publishedRange = intersectRanges(
    toTimeRange(schedule.openingIntervalsRange),
    getSpan(schedule),
  );
  const sampleDays = getDaysInRange(publishedRange).filter(
    (other) => getWeekday(other) === getWeekday(day),
  );
  const openDays = sampleDays.filter((other) => getSessionsOfDay(schedule, other).length > 0);
  return openDays.length * 2 >= sampleDays.length;
}

/** The days within the bounded `range` on which the item takes place. Empty if it does not match. */
export function getOccurrences(schedule: ItemSchedule, range: TimeRange): Occurrence[] {
  const activeRange = intersectRanges(range, getSpan(schedule));
  return getDaysInRange(activeRange).flatMap((day, index): Occurrence[] => {
    if (!hasKnownHours(schedule, day)) return isUsualWeekday(schedule, day) ? [{ day }] : [];

    const dayRange = getDayRange(day);
    const sessions = getSessions(schedule)
      .filter((session) => hasOverlap(session, intersectRanges(activeRange, dayRange)))
      // On the first day, the previous night has no earlier day to belong to.
      .filter((session) => index === 0 || belongsToDay(session, dayRange));
    return sessions.length > 0 ? [{ day, sessions }] : [];
  });
}
