import type { ReactNode } from 'react';

import type { Language } from '@/api/types';
import { useLanguage, useStrings, type Translate } from '@/i18n/i18n';
import { DAY_MS, formatClock, getBerlinDay, getDaysBetween, toEpochMs } from '@/lib/berlin-time';
import { useNow } from '@/lib/clock';
import { formatClockRange, formatDay, joinParts } from '@/lib/format';
import { Text } from '@/ui/primitives';
import type { ThemeColor } from '@/ui/theme';

import { contentStrings } from './content.i18n';
import { getEndTime, getOpeningState, hasEnded, type Schedule } from './schedule';

/** `status` is emphasised and coloured; `text` follows it. Both are absent if nothing is known. */
export type ScheduleLine = { status?: string; statusColor?: ThemeColor; text?: string };

type Context = { now: number; language: Language; t: Translate<typeof contentStrings> };

function formatUpcomingTime(instant: number, { now, language }: Context): string {
  const day = getBerlinDay(instant);
  const dayCount = getDaysBetween(getBerlinDay(now), day);
  if (dayCount === 0) return formatClock(instant);
  if (dayCount >= 7) return formatDay(day, 'shortDayMonth', language);
  return `${formatDay(day, 'shortWeekday', language)} ${formatClock(instant)}`;
}

function describeOpeningState(schedule: Schedule, context: Context): ScheduleLine {
  const { now, t } = context;
  const state = getOpeningState(schedule, now);
  if (state.kind === 'alwaysOpen') return { status: t('alwaysOpen'), statusColor: 'success' };
  if (state.kind === 'open') {
    const { closesAt } = state;
    const time =
      closesAt &&
      (closesAt - now < DAY_MS ? formatClock(closesAt) : formatUpcomingTime(closesAt, context));
    return {
      status: t('open'),
      statusColor: 'success',
      text: time ? t('openUntil', { time }) : undefined,
    };
  }
  if (state.kind === 'closed') {
    const time = state.opensAt && formatUpcomingTime(state.opensAt, context);
    return {
      status: t('closed'),
      statusColor: 'textMuted',
      text: time ? t('opensAt', { time }) : undefined,
    };
  }
  return {};
}

function describeDates(
  startsAt: string,
  schedule: Schedule,
  { now, language, t }: Context,
): string {
  const start = toEpochMs(startsAt);
  const end = getEndTime(schedule);
  const firstDay = getBerlinDay(start);
  // An event that ends at midnight does not take place on the following day.
  const lastDay = getBerlinDay(end - 1);

  if (firstDay === lastDay || end - start < DAY_MS) {
    const isAllDay = formatClock(start) === '00:00' && formatClock(end - 1) === '23:59';
    const time = schedule.endsAt ? formatClockRange(start, end) : formatClock(start);
    return joinParts([formatDay(firstDay, 'shortDate', language), !isAllDay && time], ', ');
  }
  if (start <= now) return t('until', { date: formatDay(lastDay, 'dayMonth', language) });
  return [firstDay, lastDay].map((day) => formatDay(day, 'shortDayMonth', language)).join(' – ');
}

/** Describes an item's dates or, if it has none, its opening state. */
export function useDescribeSchedule(): (schedule: Schedule) => ScheduleLine {
  const context = { now: useNow(), language: useLanguage(), t: useStrings(contentStrings) };
  return (schedule) => {
    if (hasEnded(schedule, context.now))
      return { status: context.t('ended'), statusColor: 'textMuted' };
    return schedule.startsAt
      ? { text: describeDates(schedule.startsAt, schedule, context) }
      : describeOpeningState(schedule, context);
  };
}

export function formatScheduleLine({ status, text }: ScheduleLine): string {
  return joinParts([status, text], ' ');
}

export function ScheduleText({ line }: { line: ScheduleLine }): ReactNode {
  if (!line.status && !line.text) return null;
  return (
    <Text variant="caption">
      {line.status ? (
        <Text variant="captionStrong" color={line.statusColor}>
          {line.status}
          {line.text ? ' ' : ''}
        </Text>
      ) : null}
      {line.text}
    </Text>
  );
}
