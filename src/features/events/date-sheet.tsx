import { useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { useLanguage, useStrings } from '@/i18n/i18n';
import {
  addDays,
  fromBerlinTime,
  getBerlinDay,
  getWeekday,
  type CalendarDay,
} from '@/lib/berlin-time';
import { useNow } from '@/lib/clock';
import { formatDay } from '@/lib/format';
import { Button } from '@/ui/button';
import { DateTimeRow } from '@/ui/date-time-row';
import { Box, Row, Text } from '@/ui/primitives';
import { Sheet } from '@/ui/sheet';
import { MIN_TOUCH_SIZE } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

import { getDayRange } from './date-filter';
import { eventsStrings } from './events.i18n';

const DAY_COUNT = 14;
const COLUMN_COUNT = 7;
const SATURDAY = 6;

type DayCellProps = { day: CalendarDay; isSelected: boolean; onPress: () => void };

function DayCell({ day, isSelected, onPress }: DayCellProps): ReactNode {
  const language = useLanguage();
  const restingBackground = getWeekday(day) >= SATURDAY ? 'accentSurface' : 'surfaceMuted';
  return (
    <Touchable
      label={formatDay(day, 'longDate', language)}
      role="radio"
      aria-checked={isSelected}
      width={`${100 / COLUMN_COUNT}%`}
      padding="xxs"
      onPress={onPress}
    >
      <Box
        alignItems="center"
        paddingVertical="s"
        borderRadius="control"
        backgroundColor={isSelected ? 'accent' : restingBackground}
      >
        <Text
          variant="caption"
          color={isSelected ? 'onAccent' : 'textMuted'}
          maxFontSizeMultiplier={1.3}
        >
          {formatDay(day, 'shortWeekday', language)}
        </Text>
        <Text
          variant="headerTitle"
          color={isSelected ? 'onAccent' : 'text'}
          maxFontSizeMultiplier={1.5}
        >
          {Number(day.slice(-2))}
        </Text>
      </Box>
    </Touchable>
  );
}

type Props = {
  selectedDay: CalendarDay | undefined;
  onSelect: (day: CalendarDay) => void;
  onClose: () => void;
};

/** The next two weeks at one tap, and the platform's picker for any later date. */
export function DateSheet({ selectedDay, onSelect, onClose }: Props): ReactNode {
  const t = useStrings(eventsStrings);
  const language = useLanguage();
  const today = getBerlinDay(useNow());
  const [otherDay, setOtherDay] = useState(selectedDay ?? addDays(today, DAY_COUNT));
  const days = Array.from({ length: DAY_COUNT }, (_, index) => addDays(today, index));
  // On the narrowest phones the gutter gives way to the touch targets.
  const hasGutter = useWindowDimensions().width >= COLUMN_COUNT * MIN_TOUCH_SIZE + 24;

  return (
    <Sheet title={t('pickDate')} onClose={onClose}>
      <Row flexWrap="wrap" paddingHorizontal={hasGutter ? 'm' : 'xs'} paddingVertical="s">
        {days.map((day) => (
          <DayCell
            key={day}
            day={day}
            isSelected={day === selectedDay}
            onPress={() => onSelect(day)}
          />
        ))}
      </Row>
      <Box paddingHorizontal="l" gap="s">
        <DateTimeRow
          label={t('otherDate')}
          mode="date"
          value={fromBerlinTime(otherDay, '12:00')}
          minimum={getDayRange(today).start}
          onChange={(instant) => setOtherDay(getBerlinDay(instant))}
        />
        <Button
          label={t('showDate', { date: formatDay(otherDay, 'dayMonth', language) })}
          onPress={() => onSelect(otherDay)}
        />
      </Box>
    </Sheet>
  );
}
