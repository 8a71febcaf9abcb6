import { toBerlinTime } from './berlin-time.ts';

// In OpenStreetMap syntax, a rule after ";" replaces its whole day, including the end of the night
// before: "Fr 22:00-05:00; Sa 22:00-05:00" closes on Friday at midnight. Authors mean that a night
// belongs to the day on which it starts. So the rules are evaluated only up to midnight, and the
// closing time is carried in the rule's comment.

const DAY_MINUTES = 24 * 60;
const FINAL_TIME_RANGE = /(\d\d?:\d\d) ?- ?(\d\d?:\d\d)(?= *(?:;|\|\||, *[A-Z]|$))/g;
const TIMED_CLOSURE = /\d:\d\d +(?:off|closed)\b/;
const CLOSING_TIME_COMMENT = /^next day (\d+):(\d+)$/;

function toMinutes(time: string): number {
  const [hours, minutes] = time.split(':');
  return Number(hours) * 60 + Number(minutes);
}

/** Rules after "," only add hours. Evaluated together, one would replace another's closing time. */
export function splitAdditionalRules(value: string): string[] {
  return /;|\|\||"|\b(off|closed)\b/i.test(value)
    ? [value]
    : value.split(/(?<=\d:\d\d), *(?=[A-Z])/);
}

/** Turns "Fr 22:00-05:00" into 'Fr 22:00-24:00 open "next day 05:00"'. */
export function cutRangesAtMidnight(value: string): string {
  // "Sa 00:00-02:00 off" can only shorten a night that the library sees whole.
  if (TIMED_CLOSURE.test(value)) return value;

  return value.replace(FINAL_TIME_RANGE, (range, start: string, end: string) => {
    const endsNextDay = toMinutes(end) <= toMinutes(start) || toMinutes(end) > DAY_MINUTES;
    const isOvernight =
      toMinutes(start) < DAY_MINUTES && endsNextDay && toMinutes(end) < 2 * DAY_MINUTES;
    return isOvernight ? `${start}-24:00 open "next day ${end}"` : range;
  });
}

/** The real end of an interval that `cutRangesAtMidnight` has cut, and `end` for any other. */
export function restoreClosingTime(end: Date, comment = ''): Date {
  const [, hour, minute] = CLOSING_TIME_COMMENT.exec(comment) ?? [];
  if (!hour) return end;

  const endTime = toBerlinTime(end);
  const isMidnight = endTime.hour === 0 && endTime.minute === 0;
  return isMidnight
    ? endTime.set({ hour: Number(hour) % 24, minute: Number(minute) }).toJSDate()
    : end;
}
