import type { ReactNode } from 'react';

import { contentStrings } from '@/features/content/content.i18n';
import { useTextContext } from '@/features/events/occurrence-text';
import type { ItemSchedule } from '@/features/events/occurrences';
import { useStrings } from '@/i18n/i18n';
import { getBerlinDay } from '@/lib/berlin-time';
import { formatDay } from '@/lib/format';
import { formatOpeningHours } from '@/lib/opening-hours';
import { Box, Row, Text } from '@/ui/primitives';

import { getWeekHours, type HoursRow } from './week-hours';

/** The week's hours in words or, beyond the published intervals, the editor's own text. */
export function OpeningHoursTable({ schedule }: { schedule: ItemSchedule }): ReactNode {
  const tContent = useStrings(contentStrings);
  const context = useTextContext();
  const { now, language, t } = context;
  const today = getBerlinDay(now);
  const rows = getWeekHours(schedule, context);
  if (!rows)
    return <Text>{formatOpeningHours(schedule.openingHours ?? '', language).join('\n')}</Text>;

  function formatDays({ firstDay, lastDay }: HoursRow): string {
    if (firstDay === today) return t('today');
    if (firstDay === lastDay) return formatDay(firstDay, 'weekday', language);
    return [firstDay, lastDay].map((day) => formatDay(day, 'shortWeekday', language)).join(' – ');
  }

  return (
    <Box gap="xs" marginTop="xxs">
      {rows.map((row) => {
        const variant = row.firstDay === today ? 'bodyStrong' : undefined;
        return (
          <Row
            key={row.firstDay}
            accessible
            justifyContent="space-between"
            flexWrap="wrap"
            columnGap="m"
          >
            <Text variant={variant}>{formatDays(row)}</Text>
            <Text variant={variant} color={row.hours ? 'text' : 'textMuted'}>
              {row.hours || tContent('closed')}
            </Text>
          </Row>
        );
      })}
    </Box>
  );
}
