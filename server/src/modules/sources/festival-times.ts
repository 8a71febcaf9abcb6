import type { DateTime } from 'luxon';

import { getEndOfDay } from '../../lib/berlin-time.ts';
import { getOpeningIntervals } from '../../lib/opening-hours.ts';

type FestivalTimes = { startsAt: Date; endsAt: Date; openingHours?: string };

const OSM_WEEKDAYS: Record<string, string> = { Di: 'Tu', Mi: 'We', Do: 'Th', So: 'Su' };
const WEEKDAY = '(?:Mo|Di|Mi|Do|Fr|Sa|So)';
const HOURS_LINE = new RegExp(`^(${WEEKDAY}(?:[-,]${WEEKDAY})* )?\\d\\d:\\d\\d-\\d\\d:\\d\\d$`);
const START_TIME = /^(?:ab )?([01]\d|2[0-3]):([0-5]\d)$/;

function normalizeLine(line: string): string {
  return line
    .replace(/\s+/g, ' ')
    .replace(/ ?Uhr\b/g, '')
    .replace(/ ?[-–] ?| bis /g, '-')
    .replace(/, /g, ',')
    .replace(
      /\b(\d\d?)[:.](\d\d)\b/g,
      (_time, hour: string, minute: string) => `${hour.padStart(2, '0')}:${minute}`,
    )
    .trim();
}

/** Converts lines such as "Sa, So 10:00-22:00" to OpenStreetMap syntax, if all have that form. */
function convertToOpeningHours(lines: string[]): string | undefined {
  if (lines.length === 0 || !lines.every((line) => HOURS_LINE.test(line))) return undefined;
  return lines.join(', ').replace(/[A-Z][a-z]/g, (weekday) => OSM_WEEKDAYS[weekday] ?? weekday);
}

/** `hoursText` is free text. What cannot be read with certainty makes an all-day event. */
export function resolveFestivalTimes(
  firstDay: DateTime,
  lastDay: DateTime,
  hoursText: string,
): FestivalTimes {
  const wholeDays = { startsAt: firstDay.toJSDate(), endsAt: getEndOfDay(lastDay) };
  const lines = hoursText
    .split(/[\r\n]+/)
    .map(normalizeLine)
    .filter(Boolean);

  const [, hour, minute] = START_TIME.exec(lines.join('\n')) ?? [];
  if (hour && minute) {
    const start = firstDay.set({ hour: Number(hour), minute: Number(minute) });
    return { ...wholeDays, startsAt: start.toJSDate() };
  }

  const openingHours = convertToOpeningHours(lines);
  if (!openingHours) return wholeDays;

  // The margins make an overnight interval belong to the day on which it starts.
  const intervals = getOpeningIntervals(
    openingHours,
    firstDay.minus({ seconds: 1 }).toJSDate(),
    getEndOfDay(lastDay.plus({ days: 1 })),
  )?.filter(({ start }) => start >= wholeDays.startsAt && start <= wholeDays.endsAt);
  const startsAt = intervals?.at(0)?.start;
  const endsAt = intervals?.at(-1)?.end;
  if (!startsAt || !endsAt) return wholeDays;
  return { startsAt, endsAt, openingHours: lastDay > firstDay ? openingHours : undefined };
}
