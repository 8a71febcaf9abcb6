import { addDays, fromBerlinTime, getWeekday } from '@/lib/berlin-time';

const DAY_COUNT = 35;
const WEEKDAY_CODES = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'];

const toIsoString = (day, time) => new Date(fromBerlinTime(day, time)).toISOString();

/** An item's hours as the server publishes them, for five weeks. Weekday 1 is Monday. */
export function createWeeklyHours(weekdays, opens, closes, firstMonday = '2027-01-11') {
  const days = Array.from({ length: DAY_COUNT }, (_, index) => addDays(firstMonday, index));
  return {
    openingHours: `${weekdays.map((weekday) => WEEKDAY_CODES[weekday - 1])} ${opens}-${closes}`,
    openingIntervals: days
      .filter((day) => weekdays.includes(getWeekday(day)))
      .map((day) => ({
        start: toIsoString(day, opens),
        end: toIsoString(closes > opens ? day : addDays(day, 1), closes),
      })),
    openingIntervalsRange: {
      start: toIsoString(firstMonday, '00:00'),
      end: toIsoString(addDays(firstMonday, DAY_COUNT), '00:00'),
    },
  };
}
