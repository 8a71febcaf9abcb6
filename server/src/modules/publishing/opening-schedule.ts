import { toBerlinTime } from '../../lib/berlin-time.ts';
import { getOpeningIntervals } from '../../lib/opening-hours.ts';
import type { ItemVersion } from '../feed/feed-schemas.ts';
import type { ItemFacts } from './content-types.ts';

type OpeningSchedule = Pick<ItemVersion, 'openingIntervals' | 'openingIntervalsRange'>;

const WEEK_COUNT = 5;

function formatInterval(startMs: number, endMs: number): { start: string; end: string } {
  return { start: new Date(startMs).toISOString(), end: new Date(endMs).toISOString() };
}

/**
 * Returns a function that gives an item's intervals for five weeks from the Monday of `now`,
 * within its startsAt and endsAt. Unknown or open-ended hours give neither field.
 */
export function createScheduleBuilder(now: Date): (facts: ItemFacts) => OpeningSchedule {
  const monday = toBerlinTime(now).startOf('week');
  const rangeStart = monday.toJSDate();
  const rangeEnd = monday.plus({ weeks: WEEK_COUNT }).toJSDate();
  const intervalsByHours = new Map<string, ReturnType<typeof getOpeningIntervals>>();

  return ({ openingHours, startsAt = rangeStart, endsAt = rangeEnd }) => {
    if (!openingHours) return {};
    if (!intervalsByHours.has(openingHours)) {
      intervalsByHours.set(openingHours, getOpeningIntervals(openingHours, rangeStart, rangeEnd));
    }
    const intervals = intervalsByHours.get(openingHours);
    if (!intervals) return {};

    return {
      openingIntervals: intervals
        .filter(({ start, end }) => start < endsAt && end > startsAt)
        .map(({ start, end }) =>
          formatInterval(Math.max(+start, +startsAt), Math.min(+end, +endsAt)),
        ),
      openingIntervalsRange: formatInterval(+rangeStart, +rangeEnd),
    };
  };
}
