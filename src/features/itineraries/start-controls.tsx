import { useState, type ReactNode } from 'react';

import { commonStrings } from '@/i18n/common.i18n';
import { useLanguage, useStrings } from '@/i18n/i18n';
import { formatClock, getBerlinDay, getDaysBetween } from '@/lib/berlin-time';
import { useNow } from '@/lib/clock';
import { formatDay } from '@/lib/format';
import { Button } from '@/ui/button';
import { Chip, ChipRow } from '@/ui/chip';
import { DateTimeRow } from '@/ui/date-time-row';
import { OptionRow } from '@/ui/option-sheet';
import { Box, Text } from '@/ui/primitives';
import { Sheet } from '@/ui/sheet';

import { itineraryStrings } from './itineraries.i18n';
import type { ItineraryEdit } from './itinerary';

type Props = {
  /** Epoch milliseconds. */
  start: number;
  hasDate: boolean;
  onEdit: (edit: ItineraryEdit) => void;
};

function StartSheet({
  start,
  hasDate,
  onEdit,
  onClose,
}: Props & { onClose: () => void }): ReactNode {
  const t = useStrings(itineraryStrings);
  const tCommon = useStrings(commonStrings);
  return (
    <Sheet title={t('start')} onClose={onClose}>
      <Box paddingHorizontal="l">
        <DateTimeRow
          label={t('startTime')}
          mode="time"
          value={start}
          onChange={(value) => onEdit({ kind: 'setStartTime', startTime: formatClock(value) })}
        />
      </Box>
      <OptionRow
        label={t('hasDate')}
        role="checkbox"
        isSelected={hasDate}
        onPress={() => onEdit({ kind: 'setDate', date: hasDate ? undefined : getBerlinDay(start) })}
      />
      <Box paddingHorizontal="l" gap="l">
        {hasDate ? (
          <DateTimeRow
            label={t('date')}
            mode="date"
            value={start}
            onChange={(value) => onEdit({ kind: 'setDate', date: getBerlinDay(value) })}
          />
        ) : (
          <Text variant="caption">{t('dateHint')}</Text>
        )}
        <Button label={tCommon('done')} onPress={onClose} />
      </Box>
    </Sheet>
  );
}

/** The chips for the day and the start time, and the sheet that edits both. */
export function StartControls(props: Props): ReactNode {
  const t = useStrings(itineraryStrings);
  const tCommon = useStrings(commonStrings);
  const language = useLanguage();
  const now = useNow();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const day = getBerlinDay(props.start);
  const relativeDay = [tCommon('today'), tCommon('tomorrow')][
    getDaysBetween(getBerlinDay(now), day)
  ];

  return (
    <Box paddingVertical="xs">
      <ChipRow>
        <Chip
          kind="menu"
          icon="calendar-blank-outline"
          label={relativeDay ?? formatDay(day, 'shortDate', language)}
          isSelected={props.hasDate}
          onPress={() => setIsSheetOpen(true)}
        />
        <Chip
          kind="menu"
          icon="clock-outline"
          label={t('startsAt', { time: formatClock(props.start) })}
          isSelected={false}
          onPress={() => setIsSheetOpen(true)}
        />
      </ChipRow>
      {isSheetOpen && <StartSheet {...props} onClose={() => setIsSheetOpen(false)} />}
    </Box>
  );
}
