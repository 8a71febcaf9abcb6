import type { ReactNode } from 'react';

import { useLanguage } from '@/i18n/i18n';
import { formatClock, fromBerlinTime, getBerlinDay } from '@/lib/berlin-time';
import { formatDay } from '@/lib/format';
import type { DateTimeFieldProps } from '@/services/services';
import { Box, Text } from '@/ui/primitives';

export function BrowserDateTimeField({
  label,
  mode,
  value,
  minimum,
  onChange,
}: DateTimeFieldProps): ReactNode {
  const language = useLanguage();
  const fields = { date: getBerlinDay(value), time: formatClock(value) };

  function changeField(text: string): void {
    const date = mode === 'date' ? text : fields.date;
    const time = mode === 'time' ? text : fields.time;
    // The field reports every keystroke, including a year that is still incomplete.
    if (text && date.startsWith('20')) onChange(fromBerlinTime(date, time));
  }

  // The browser's own field is invisible: it would show the formats of the system's locale.
  return (
    <Box
      justifyContent="center"
      minHeight={48}
      paddingHorizontal="l"
      borderRadius="control"
      backgroundColor="surfaceMuted"
    >
      <Text variant="bodyStrong" color="accent" aria-hidden>
        {mode === 'time' ? fields.time : formatDay(fields.date, 'shortDate', language)}
      </Text>
      <input
        type={mode}
        aria-label={label}
        defaultValue={fields[mode]}
        min={mode === 'date' && minimum ? getBerlinDay(minimum) : undefined}
        onClick={(event) => event.currentTarget.showPicker()}
        onChange={(event) => changeField(event.target.value)}
        style={{ position: 'absolute', inset: 0, width: '100%', padding: 0, border: 0, opacity: 0 }}
      />
    </Box>
  );
}
