import { LRUCache } from 'lru-cache';

import { BERLIN_ZONE } from '../../../lib/berlin-zone.ts';
import { DAY_MS, MINUTE_MS } from '../../../lib/durations.ts';

// A "wall time" is a Berlin date and time without an offset, stored as if it were UTC.
// An "instant" is a real point in time. Both are in milliseconds since 1970.

/** All boards show the same few minutes, and toISOString is slow. */
const isoTextsByInstant = new LRUCache<number, string>({
  max: 1_000,
  memoMethod: (instant) => new Date(instant).toISOString(),
});

function getOffsetMs(instant: number): number {
  return BERLIN_ZONE.offset(instant) * MINUTE_MS;
}

export function getWallTime(instant: number): number {
  return instant + getOffsetMs(instant);
}

export function parseWallTime(date: string, time: string): number {
  return Date.parse(`${date}T${time}Z`);
}

/** Without a `date`, takes the day on which `time` is closest to `nearbyWallTime`. */
export function parseWallTimeNear(
  date: string | undefined,
  time: string,
  nearbyWallTime: number,
): number {
  if (date) return parseWallTime(date, time);
  const timeOfDay = parseWallTime('1970-01-01', time);
  return timeOfDay + Math.round((nearbyWallTime - timeOfDay) / DAY_MS) * DAY_MS;
}

/**
 * The two instants differ only in the hour that is repeated in autumn.
 * A time in the hour that is skipped in spring moves forward: 02:30 becomes 03:30.
 */
export function getInstants(wallTime: number): { earlier: number; later: number } {
  const withPreviousOffset = wallTime - getOffsetMs(wallTime - DAY_MS);
  const withNextOffset = wallTime - getOffsetMs(wallTime + DAY_MS);
  const [earlier = withPreviousOffset, later = earlier] = [
    withPreviousOffset,
    withNextOffset,
  ].filter((instant) => getWallTime(instant) === wallTime);
  return { earlier, later };
}

export function getInstantNotBefore(wallTime: number, minimum: number): number {
  const { earlier, later } = getInstants(wallTime);
  return earlier >= minimum ? earlier : later;
}

export function getInstantNotAfter(wallTime: number, maximum: number): number {
  const { earlier, later } = getInstants(wallTime);
  return later <= maximum ? later : earlier;
}

export function formatInstant(instant: number): string {
  return isoTextsByInstant.memo(instant);
}

/** VBB's `date` and `time` parameters. */
export function formatWallTime(instant: number): { date: string; time: string } {
  const wallTime = formatInstant(getWallTime(instant));
  return { date: wallTime.slice(0, 10), time: wallTime.slice(11, 16) };
}
