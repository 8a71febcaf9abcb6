import { getDayRange, getDaysInRange } from '@/features/events/date-filter';
import { formatHours, type TextContext } from '@/features/events/occurrence-text';
import {
  getSessionsOfDay,
  getSpan,
  hasKnownHours,
  type ItemSchedule,
} from '@/features/events/occurrences';
import { addDays, getBerlinDay, type CalendarDay } from '@/lib/berlin-time';

/** Consecutive days with equal hours. `hours` is empty if the place is closed. */
export type HoursRow = { firstDay: CalendarDay; lastDay: CalendarDay; hours: string };

/**
 * The hours of seven days from today, or from the item's start if that is later. Today has its
 * own row. Undefined unless the published intervals cover all of these days.
 */
export function getWeekHours(schedule: ItemSchedule, context: TextContext): HoursRow[] | undefined {
  const span = getSpan(schedule);
  const today = getBerlinDay(context.now);
  const start = Math.max(span.start, context.now);
  const weekEnd = getDayRange(addDays(getBerlinDay(start), 6)).end;
  const days = getDaysInRange({ start, end: Math.min(span.end, weekEnd) });
  if (days.length === 0 || !days.every((day) => hasKnownHours(schedule, day))) return undefined;

  const rows: HoursRow[] = [];
  for (const day of days) {
    const hours = formatHours(
      schedule,
      { day, sessions: getSessionsOfDay(schedule, day) },
      context,
    );
    const previousRow = rows.at(-1);
    if (previousRow?.hours === hours && previousRow.firstDay !== today) previousRow.lastDay = day;
    else rows.push({ firstDay: day, lastDay: day, hours });
  }
  return rows;
}
