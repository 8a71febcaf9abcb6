import { format } from 'date-fns-tz/format';

import { TIME_ZONE } from './city';

/** Epoch milliseconds, or ISO 8601 with an offset. */
export type Instant = number | string;
/** A date in Berlin, as YYYY-MM-DD. Days compare and sort as strings. */
export type CalendarDay = string;
/** A time of day in Berlin, as HH:mm. */
export type ClockTime = string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function toEpochMs(instant: Instant): number {
  return typeof instant === 'number' ? instant : Date.parse(instant);
}

const offsetsByHour = new Map<number, number>();

// Only the offset comes from date-fns-tz: its conversions pass through the phone's own zone,
// and are an hour off during that zone's clock change. Intl is slow on Hermes, hence the cache.
function getOffsetMs(epochMs: number): number {
  const hour = Math.floor(epochMs / HOUR_MS);
  const offsetMs =
    offsetsByHour.get(hour) ?? Number(format(epochMs, 'x', { timeZone: TIME_ZONE })) * HOUR_MS;
  offsetsByHour.set(hour, offsetMs);
  return offsetMs;
}

function toWallClock(instant: Instant): string {
  const epochMs = toEpochMs(instant);
  return new Date(epochMs + getOffsetMs(epochMs)).toISOString();
}

export function getBerlinDay(instant: Instant): CalendarDay {
  return toWallClock(instant).slice(0, 10);
}

export function formatClock(instant: Instant): ClockTime {
  return toWallClock(instant).slice(11, 16);
}

/** A skipped time moves forward by the gap; a repeated time is its first occurrence. */
export function fromBerlinTime(day: CalendarDay, time: ClockTime): number {
  const wallClockMs = Date.parse(`${day}T${time}:00Z`);
  const withEarlierOffset = wallClockMs - getOffsetMs(wallClockMs - DAY_MS);
  const withLaterOffset = wallClockMs - getOffsetMs(wallClockMs + DAY_MS);
  const hasWallClock = (epochMs: number): boolean => epochMs + getOffsetMs(epochMs) === wallClockMs;
  return !hasWallClock(withEarlierOffset) && hasWallClock(withLaterOffset)
    ? withLaterOffset
    : withEarlierOffset;
}

export function addDays(day: CalendarDay, dayCount: number): CalendarDay {
  return new Date(Date.parse(day) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function getDaysBetween(from: CalendarDay, to: CalendarDay): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** 1 for Monday to 7 for Sunday. */
export function getWeekday(day: CalendarDay): number {
  return new Date(day).getUTCDay() || 7;
}

export function getMinutesBetween(from: Instant, to: Instant): number {
  return Math.round((toEpochMs(to) - toEpochMs(from)) / MINUTE_MS);
}

export function isPhoneOnBerlinTime(now: number): boolean {
  return -new Date(now).getTimezoneOffset() * MINUTE_MS === getOffsetMs(now);
}
