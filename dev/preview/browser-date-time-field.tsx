import type { ReactNode } from 'react';

import { formatClock, fromBerlinTime, getBerlinDay } from '@/lib/berlin-time';
import type { DateTimeFieldProps } from '@/services/services';
import { FONTS, useTheme } from '@/ui/theme';

export function BrowserDateTimeField({
  label,
  mode,
  value,
  minimum,
  onChange,
}: DateTimeFieldProps): ReactNode {
  const { colors } = useTheme();
  const fields = { date: getBerlinDay(value), time: formatClock(value) };

  function changeField(text: string): void {
    const date = mode === 'date' ? text : fields.date;
    const time = mode === 'time' ? text : fields.time;
    // The field reports every keystroke, including a year that is still incomplete.
    if (text && date.startsWith('20')) onChange(fromBerlinTime(date, time));
  }

  return (
    <input
      type={mode}
      aria-label={label}
      defaultValue={fields[mode]}
      min={mode === 'date' && minimum ? getBerlinDay(minimum) : undefined}
      onChange={(event) => changeField(event.target.value)}
      style={{
        height: 44,
        padding: '0 12px',
        border: 0,
        borderRadius: 10,
        font: `16px ${FONTS.semiBold}`,
        color: colors.accent,
        background: colors.surfaceMuted,
      }}
    />
  );
}
