import { HOUR_MS, toEpochMs } from '@/lib/berlin-time';

import type { ContentSummary } from './content-summary';

const DEFAULT_EVENT_DURATION_MS = 3 * HOUR_MS;

export type Schedule = Pick<
  ContentSummary,
  'startsAt' | 'endsAt' | 'openingIntervals' | 'openingIntervalsRange'
>;

export type OpeningState =
  | { kind: 'unknown' | 'alwaysOpen' }
  | { kind: 'open'; closesAt?: number }
  | { kind: 'closed'; opensAt?: number };

/** Infinity for an item without dates, such as a venue or a weekly market. */
export function getEndTime({ startsAt, endsAt }: Schedule): number {
  if (endsAt) return toEpochMs(endsAt);
  return startsAt ? toEpochMs(startsAt) + DEFAULT_EVENT_DURATION_MS : Infinity;
}

export function hasEnded(schedule: Schedule, now: number): boolean {
  return getEndTime(schedule) <= now;
}

/** Outside the range of the published intervals, the state is unknown. */
export function getOpeningState(schedule: Schedule, instant: number): OpeningState {
  const { openingIntervals: intervals, openingIntervalsRange: range } = schedule;
  if (!intervals || !range) return { kind: 'unknown' };
  const [rangeStart, rangeEnd] = [toEpochMs(range.start), toEpochMs(range.end)];
  if (instant < rangeStart || instant >= rangeEnd) return { kind: 'unknown' };

  const nextInterval = intervals.find((interval) => toEpochMs(interval.end) > instant);
  if (!nextInterval) return { kind: 'closed' };
  const [start, end] = [toEpochMs(nextInterval.start), toEpochMs(nextInterval.end)];
  if (start > instant) return { kind: 'closed', opensAt: start };
  if (end < rangeEnd) return { kind: 'open', closesAt: end };
  return { kind: start <= rangeStart ? 'alwaysOpen' : 'open' };
}
