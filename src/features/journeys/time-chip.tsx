import { useState, type ReactNode } from 'react';

import { commonStrings } from '@/i18n/common.i18n';
import { useLanguage, useStrings } from '@/i18n/i18n';
import {
  formatClock,
  fromBerlinTime,
  getBerlinDay,
  HOUR_MS,
  isPhoneOnBerlinTime,
} from '@/lib/berlin-time';
import { useNow } from '@/lib/clock';
import { formatDateTime } from '@/lib/format';
import { Button } from '@/ui/button';
import { Chip } from '@/ui/chip';
import { DateTimeRow } from '@/ui/date-time-row';
import { Box, Row, Text } from '@/ui/primitives';
import { SegmentedControl } from '@/ui/segmented-control';
import { Sheet } from '@/ui/sheet';

import { plannerStrings } from './planner.i18n';

const MODES = ['departAt', 'arriveBy'] as const;

export type JourneyTime = { mode: (typeof MODES)[number]; instant: number };

/** An undefined time means "leave now". */
type Props = { time: JourneyTime | undefined; onChange: (time: JourneyTime | undefined) => void };

/** In the hour that repeats in October, skips an occurrence that lies before `reference`. */
function resolveInstant(day: string, clockTime: string, reference: number): number {
  const instant = fromBerlinTime(day, clockTime);
  const isRepeated = formatClock(instant + HOUR_MS) === clockTime;
  return isRepeated && instant < reference ? instant + HOUR_MS : instant;
}

function TimeForm({ time, onChange }: Props): ReactNode {
  const t = useStrings(plannerStrings);
  const tCommon = useStrings(commonStrings);
  const now = useNow();
  const [mode, setMode] = useState(time?.mode ?? 'departAt');
  const [initialInstant] = useState(time?.instant ?? now);
  const [day, setDay] = useState(getBerlinDay(initialInstant));
  const [clockTime, setClockTime] = useState(formatClock(initialInstant));
  const instant = resolveInstant(day, clockTime, initialInstant);

  return (
    <Box paddingHorizontal="l" gap="xs">
      <SegmentedControl
        label={t('when')}
        segments={MODES.map((value) => ({ value, label: t(value) }))}
        value={mode}
        onChange={setMode}
      />
      <DateTimeRow
        label={t('date')}
        mode="date"
        value={instant}
        onChange={(value) => setDay(getBerlinDay(value))}
      />
      <DateTimeRow
        label={t('time')}
        mode="time"
        value={instant}
        onChange={(value) => setClockTime(formatClock(value))}
      />
      {!isPhoneOnBerlinTime(now) && <Text variant="caption">{tCommon('berlinTimeNote')}</Text>}
      <Row gap="s" marginTop="s">
        <Button variant="secondary" flex={1} label={t('now')} onPress={() => onChange(undefined)} />
        <Button flex={1} label={tCommon('done')} onPress={() => onChange({ mode, instant })} />
      </Row>
    </Box>
  );
}

export function TimeChip({ time, onChange }: Props): ReactNode {
  const t = useStrings(plannerStrings);
  const language = useLanguage();
  const now = useNow();
  const [isOpen, setIsOpen] = useState(false);
  const label = time ? `${t(time.mode)} ${formatDateTime(time.instant, now, language)}` : t('now');
  return (
    <>
      <Chip
        kind="menu"
        label={label}
        isSelected={time !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('when')} onClose={() => setIsOpen(false)}>
          <TimeForm
            time={time}
            onChange={(nextTime) => {
              onChange(nextTime);
              setIsOpen(false);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
