import { useState, type ReactNode } from 'react';

import { useLanguage, useStrings } from '@/i18n/i18n';
import { getBerlinDay } from '@/lib/berlin-time';
import { useNow } from '@/lib/clock';
import { formatDay } from '@/lib/format';
import { Chip } from '@/ui/chip';

import { getDaysInRange, getWeekendRange, type DateFilter } from './date-filter';
import { DateSheet } from './date-sheet';
import { eventsStrings } from './events.i18n';

type Props = { filter: DateFilter | undefined; onChange: (filter: DateFilter) => void };

/** The date choices, for a ChipRow. Saturday and Sunday have a chip while they lie ahead. */
export function DateChips({ filter, onChange }: Props): ReactNode {
  const t = useStrings(eventsStrings);
  const language = useLanguage();
  const today = getBerlinDay(useNow());
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const [, ...weekendDays] = getDaysInRange(getWeekendRange(today));
  const comingDays = weekendDays.filter((day) => day > today);
  const selectedDay = filter?.kind === 'day' ? filter.day : undefined;
  const pickedDay = selectedDay && !comingDays.includes(selectedDay) ? selectedDay : undefined;

  const renderChip = (kind: Exclude<DateFilter['kind'], 'day'>): ReactNode => (
    <Chip
      kind="radio"
      label={t(kind)}
      isSelected={filter?.kind === kind}
      onPress={() => onChange({ kind })}
    />
  );

  return (
    <>
      {renderChip('thisWeekend')}
      {renderChip('today')}
      {comingDays.map((day) => (
        <Chip
          key={day}
          kind="radio"
          label={formatDay(day, 'shortWeekday', language)}
          isSelected={day === selectedDay}
          onPress={() => onChange({ kind: 'day', day })}
        />
      ))}
      {(comingDays.length === 0 || filter?.kind === 'nextWeekend') && renderChip('nextWeekend')}
      <Chip
        kind="menu"
        label={pickedDay ? formatDay(pickedDay, 'shortDate', language) : t('pickDate')}
        isSelected={pickedDay !== undefined}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <DateSheet
          selectedDay={selectedDay}
          onSelect={(day) => {
            onChange({ kind: 'day', day });
            setIsSheetOpen(false);
          }}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
