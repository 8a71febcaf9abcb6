import { LRUCache } from 'lru-cache';
import OpeningHours, { type nominatim_object } from 'opening_hours';

import { CITY_CENTRE } from '../city.ts';
import { toBerlinTime } from './berlin-time.ts';
import {
  cutRangesAtMidnight,
  restoreClosingTime,
  splitAdditionalRules,
} from './overnight-hours.ts';
import { setProcessTimeZone } from './process-time-zone.ts';

// opening_hours evaluates rules in the time zone of the process.
setProcessTimeZone();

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

const SHORT_TIME_WARNINGS = ['ambiguous_single_digit_hour', 'without_minutes'];
const RANGE_ENDING_BEFORE_NOON = /(0[1-9]|1[0-2]):\d\d-(0[1-9]|1[01]):\d\d/;

// Holds one evaluated day per value, because a parsed value occupies tens of kilobytes.
const dayScheduleCache = new LRUCache<string, Schedule>({ max: 50_000 });

// Thousands of items can share a few values, and parsing is slow.
const twelveHourCache = new LRUCache<string, boolean>({
  max: 10_000,
  memoMethod: (value) => {
    const hours = new OpeningHours(value, LOCATION);
    return (
      hours.getStructuredWarnings().some(({ type }) => SHORT_TIME_WARNINGS.includes(type)) &&
      RANGE_ENDING_BEFORE_NOON.test(hours.prettifyValue())
    );
  },
});

/** A night that was restored past midnight can reach the next day's interval. */
function mergeIntervals(intervals: EvaluatedInterval[]): EvaluatedInterval[] {
  const mergedIntervals: EvaluatedInterval[] = [];
  for (const interval of intervals) {
    const previous = mergedIntervals.at(-1);
    if (previous?.isUnknown !== interval.isUnknown || previous.end < interval.start) {
      mergedIntervals.push({ ...interval });
    } else if (previous.end < interval.end) {
      previous.end = interval.end;
    }
  }
  return mergedIntervals;
}

/**
 * Evaluates the whole days from `firstDate` to `lastDate`, because the library throws
 * on a range that starts in the repeated hour of the autumn clock change.
 */
function evaluateSchedule(value: string, firstDate: Date, lastDate: Date): Schedule {
  const firstDay = toBerlinTime(firstDate).startOf('day');
  const start = firstDay.toJSDate();
  const end = toBerlinTime(lastDate).startOf('day').plus({ days: 1 }).toJSDate();
  try {
    // The previous day's night can reach into the first day.
    const previousDay = firstDay.minus({ days: 1 }).toJSDate();
    const intervals = splitAdditionalRules(value)
      .flatMap((rules) =>
        new OpeningHours(cutRangesAtMidnight(rules), LOCATION).getOpenIntervals(previousDay, end),
      )
      .sort(([firstStart], [secondStart]) => +firstStart - +secondStart)
      .map(([from, to, isUnknown, comment]) => ({
        start: from,
        end: restoreClosingTime(to, comment),
        isUnknown,
      }));
    return { start, end, intervals: mergeIntervals(intervals) };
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

/** Whether a valid `value` has a range such as "9-5", which would be read as 09:00-05:00. */
export function hasTwelveHourTimes(value: string): boolean {
  return twelveHourCache.memo(value);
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
