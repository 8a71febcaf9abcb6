import { format } from 'date-fns/format';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import { parseISO } from 'date-fns/parseISO';

import type { Language } from '@/api/types';

import { formatClock, getBerlinDay, type CalendarDay, type Instant } from './berlin-time';

const NO_BREAK_SPACE = '\u00A0';

const LOCALES = { en: enGB, de };

const DAY_PATTERNS = {
  weekday: { en: 'EEEE', de: 'EEEE' },
  shortWeekday: { en: 'EEE', de: 'EEEEEE' },
  dayOfMonth: { en: 'd', de: 'd.' },
  dayMonth: { en: 'd MMMM', de: 'd. MMMM' },
  shortDayMonth: { en: 'd MMM', de: 'd. MMM' },
  shortDate: { en: 'EEE d MMM', de: 'EEEEEE, d. MMM' },
  longDate: { en: 'EEEE, d MMMM', de: 'EEEE, d. MMMM' },
  dayMonthYear: { en: 'd MMMM yyyy', de: 'd. MMMM yyyy' },
};

export function formatDay(
  day: CalendarDay,
  style: keyof typeof DAY_PATTERNS,
  language: Language,
): string {
  return format(parseISO(day), DAY_PATTERNS[style][language], { locale: LOCALES[language] });
}

/** "17:42" today, "9 Jan, 17:42" on any other day. */
export function formatDateTime(instant: Instant, now: number, language: Language): string {
  const day = getBerlinDay(instant);
  return day === getBerlinDay(now)
    ? formatClock(instant)
    : `${formatDay(day, 'shortDayMonth', language)}, ${formatClock(instant)}`;
}

export function formatClockRange(start: Instant, end: Instant): string {
  return `${formatClock(start)} – ${formatClock(end)}`;
}

function formatDecimal(value: number, digitCount: number, language: Language): string {
  return value.toFixed(digitCount).replace('.', language === 'de' ? ',' : '.');
}

export function formatDistance(meters: number, language: Language): string {
  const roundedMeters = Math.round(meters / 10) * 10;
  return roundedMeters < 1000
    ? `${roundedMeters}${NO_BREAK_SPACE}m`
    : `${formatDecimal(meters / 1000, meters < 9950 ? 1 : 0, language)}${NO_BREAK_SPACE}km`;
}

export function formatDuration(totalMinutes: number, language: Language): string {
  const [hourUnit, minuteUnit] = language === 'de' ? ['Std.', 'Min.'] : ['h', 'min'];
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} ${minuteUnit}`;
  return minutes === 0 ? `${hours} ${hourUnit}` : `${hours} ${hourUnit} ${minutes} ${minuteUnit}`;
}

export function formatEuros(cents: number, language: Language): string {
  const amount = formatDecimal(cents / 100, 2, language);
  return language === 'de' ? `${amount} €` : `€${amount}`;
}

/** Joins the non-empty parts of a caption. */
export function joinParts(parts: (string | false | undefined)[], separator = ' · '): string {
  return parts.filter(Boolean).join(separator);
}
