import { DateTime } from 'luxon';

import { BERLIN_ZONE } from './berlin-zone.ts';

type ParsedDate = { dateTime: DateTime; hasTime: boolean };

const ISO_DATE_TIME = /^\d{4}-\d\d-\d\d([T ]\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d(:?\d\d)?)?)?$/;
const DATE_AND_TIME = /^(.+?)(?:,? (\d{1,2}:\d\d(?::\d\d)?)(?: Uhr)?)?$/;

/** Forms with a slash or a two-digit year are absent because they are ambiguous. */
const DATE_FORMATS = [
  { format: 'd.M.yyyy', locale: 'de' },
  { format: 'd. M. yyyy', locale: 'de' },
  { format: 'd. MMMM yyyy', locale: 'de' },
  { format: 'd MMMM yyyy', locale: 'en' },
  { format: 'd MMM yyyy', locale: 'en' },
  { format: 'MMMM d, yyyy', locale: 'en' },
  { format: 'MMM d, yyyy', locale: 'en' },
  { format: 'yyyy-M-d', locale: 'en' },
  { format: 'yyyy/M/d', locale: 'en' },
];

export function toBerlinTime(date: Date): DateTime {
  return DateTime.fromJSDate(date, { zone: BERLIN_ZONE });
}

function convertToIso(text: string): string | undefined {
  if (ISO_DATE_TIME.test(text)) return text.replace(' ', 'T');

  const [, dateText = '', time] = DATE_AND_TIME.exec(text) ?? [];
  for (const { format, locale } of DATE_FORMATS) {
    const date = DateTime.fromFormat(dateText, format, { locale, zone: 'utc' }).toISODate();
    if (date) return time ? `${date}T${time.replace(/^\d:/, '0$&')}` : date;
  }
  return undefined;
}

/** Reads a date with an optional time. Without an offset it is Berlin time. */
export function parseBerlinDate(text: string): ParsedDate | undefined {
  const isoText = convertToIso(text.trim().replace(/\s+/g, ' '));
  if (!isoText) return undefined;

  const dateTime = DateTime.fromISO(isoText, { zone: BERLIN_ZONE });
  if (!dateTime.isValid || dateTime.year < 1970 || dateTime.year > 2199) return undefined;

  // 02:00 to 02:59 occurs twice in October, and Luxon's choice depends on the current season.
  const mayBeRepeated = /T02:[\d:.]+$/.test(isoText);
  const candidates = mayBeRepeated ? dateTime.getPossibleOffsets() : [];
  return { dateTime: DateTime.min(dateTime, ...candidates), hasTime: isoText.includes('T') };
}

/** 23:59:59, so that the instant still prints as the date of that day. */
export function getEndOfDay(dateTime: DateTime): Date {
  return dateTime.endOf('day').startOf('second').toJSDate();
}
