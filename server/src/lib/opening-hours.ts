import { LRUCache } from 'lru-cache';
import OpeningHours, { type nominatim_object } from 'opening_hours';

import { CITY_CENTRE, TIME_ZONE } from '../city.ts';
import { toBerlinTime } from './berlin-time.ts';

// opening_hours has no time zone option: it evaluates rules in the time zone of the process.
process.env.TZ = TIME_ZONE;

type Interval = { start: Date; end: Date };
/** `isUnknown` marks an open end ("18:00+") or a condition ("by appointment"). */
type EvaluatedInterval = Interval & { isUnknown: boolean };
/** `intervals` is undefined for an invalid value. */
type Schedule = Interval & { intervals?: EvaluatedInterval[] };

// The library ignores coordinates that are not strings, although its types declare numbers.
const LOCATION = {
  lat: String(CITY_CENTRE.lat),
  lon: String(CITY_CENTRE.lng),
  address: { country_code: 'de', state: 'Berlin' },
} as unknown as nominatim_object;

// Holds one evaluated day per value, because a parsed value occupies tens of kilobytes.
const dayScheduleCache = new LRUCache<string, Schedule>({ max: 50_000 });

/**
 * Evaluates the whole days from `firstDate` to `lastDate`, because the library throws
 * on a range that starts in the repeated hour of the autumn clock change.
 */
function evaluateSchedule(value: string, firstDate: Date, lastDate: Date): Schedule {
  const start = toBerlinTime(firstDate).startOf('day').toJSDate();
  const end = toBerlinTime(lastDate).startOf('day').plus({ days: 1 }).toJSDate();
  try {
    const intervals = new OpeningHours(value, LOCATION)
      .getOpenIntervals(start, end)
      .map(([from, to, isUnknown]) => ({ start: from, end: to, isUnknown }));
    return { start, end, intervals };
  } catch {
    return { start, end };
  }
}

function containsDate({ start, end }: Interval, date: Date): boolean {
  return start <= date && date < end;
}

function getDaySchedule(value: string, date: Date): Schedule {
  const cachedSchedule = dayScheduleCache.get(value);
  if (cachedSchedule && containsDate(cachedSchedule, date)) return cachedSchedule;

  const schedule = evaluateSchedule(value, date, date);
  dayScheduleCache.set(value, schedule);
  return schedule;
}

/** Whether `value` is in OpenStreetMap's opening_hours syntax. */
export function isValidOpeningHours(value: string): boolean {
  return getDaySchedule(value, new Date()).intervals !== undefined;
}

/** Undefined if `value` is invalid, or open-ended or conditional at `date`. */
export function isOpenAt(value: string, date: Date): boolean | undefined {
  const { intervals } = getDaySchedule(value, date);
  if (!intervals) return undefined;

  const interval = intervals.find((candidate) => containsDate(candidate, date));
  return interval?.isUnknown ? undefined : interval !== undefined;
}

/**
 * The open intervals, clipped to `start` and `end`.
 * Undefined if `value` is invalid, or open-ended or conditional anywhere in that range.
 */
export function getOpeningIntervals(value: string, start: Date, end: Date): Interval[] | undefined {
  const intervals = evaluateSchedule(value, start, end).intervals?.filter(
    (interval) => interval.start < end && interval.end > start,
  );
  if (!intervals || intervals.some(({ isUnknown }) => isUnknown)) return undefined;

  return intervals.map((interval) => ({
    start: interval.start > start ? interval.start : start,
    end: interval.end < end ? interval.end : end,
  }));
}
