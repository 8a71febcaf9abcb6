import {
  addDays,
  fromBerlinTime,
  getBerlinDay,
  getWeekday,
  type CalendarDay,
} from '@/lib/berlin-time';

const FRIDAY = 5;
const SUNDAY = 7;
const WEEKEND_START_TIME = '15:00';
const EVENING_START_TIME = '17:00';

/** Epoch milliseconds; `end` is exclusive. */
export type TimeRange = { start: number; end: number };

export type DateFilter =
  { kind: 'thisWeekend' | 'nextWeekend' | 'today' } | { kind: 'day'; day: CalendarDay };

export function getDayRange(day: CalendarDay): TimeRange {
  return { start: fromBerlinTime(day, '00:00'), end: fromBerlinTime(addDays(day, 1), '00:00') };
}

/** Friday 15:00 up to Monday 00:00 in the Berlin week that contains `day`. */
export function getWeekendRange(day: CalendarDay): TimeRange {
  const friday = addDays(day, FRIDAY - getWeekday(day));
  return {
    start: fromBerlinTime(friday, WEEKEND_START_TIME),
    end: fromBerlinTime(addDays(friday, 3), '00:00'),
  };
}

/** The whole period that a filter names, including the part before `now`. */
export function getFilterRange(filter: DateFilter, now: number): TimeRange {
  const today = getBerlinDay(now);
  switch (filter.kind) {
    case 'thisWeekend':
      return getWeekendRange(today);
    case 'nextWeekend':
      return getWeekendRange(addDays(today, 7));
    case 'today':
      return getDayRange(today);
    case 'day':
      return getDayRange(filter.day);
  }
}

/** The part of the filter's period that has not passed. */
export function getRemainingRange(filter: DateFilter, now: number): TimeRange {
  const { start, end } = getFilterRange(filter, now);
  return { start: Math.max(start, now), end };
}

export function getDaysInRange({ start, end }: TimeRange): CalendarDay[] {
  if (start >= end) return [];
  const days = [];
  const lastDay = getBerlinDay(end - 1);
  for (let day = getBerlinDay(start); day <= lastDay; day = addDays(day, 1)) days.push(day);
  return days;
}

export function getEveningStart(day: CalendarDay): number {
  return fromBerlinTime(day, EVENING_START_TIME);
}

export function isSundayEvening(now: number): boolean {
  const today = getBerlinDay(now);
  return getWeekday(today) === SUNDAY && now >= getEveningStart(today);
}
