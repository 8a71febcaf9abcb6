import { DateTime } from 'luxon';

import { TIME_ZONE } from '../../src/city.ts';
import { MINUTE_MS } from '../../src/lib/durations.ts';

// The simulator counts time in minutes since the epoch, which clock changes do not affect.

export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

export function getCurrentMinute(): number {
  return Math.floor(Date.now() / MINUTE_MS);
}

/** VBB sends Berlin wall-clock times without an offset. */
export function formatWallClock(minute: number): { date: string; time: string } {
  const iso = String(DateTime.fromMillis(minute * MINUTE_MS, { zone: TIME_ZONE }).toISO());
  return { date: iso.slice(0, 10), time: iso.slice(11, 19) };
}

/** A time in the repeated hour of October is the occurrence nearer to now. NaN if invalid. */
export function parseWallClock(date: string, time: string): number {
  const dateTime = DateTime.fromISO(`${date}T${time}`, { zone: TIME_ZONE });
  if (!dateTime.isValid) return NaN;
  const [nearestMs = NaN] = dateTime
    .getPossibleOffsets()
    .map((candidate) => candidate.toMillis())
    .sort((first, second) => Math.abs(first - Date.now()) - Math.abs(second - Date.now()));
  return Math.floor(nearestMs / MINUTE_MS);
}
