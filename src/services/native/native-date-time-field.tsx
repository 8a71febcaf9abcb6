import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { useLanguage } from '@/i18n/i18n';
import { formatClock, getBerlinDay } from '@/lib/berlin-time';
import { TIME_ZONE } from '@/lib/city';
import { formatDay } from '@/lib/format';
import { Button } from '@/ui/button';
import { useTheme } from '@/ui/theme';

import type { DateTimeFieldProps } from '../services';

/** Both locales use the 24-hour clock. */
const IOS_LOCALES = { en: 'en-GB', de: 'de-DE' };

export function NativeDateTimeField(props: DateTimeFieldProps): ReactNode {
  const { label, mode, value, minimum, onChange } = props;
  const language = useLanguage();
  const theme = useTheme();
  const pickerProps = {
    mode,
    value: new Date(value),
    minimumDate: minimum === undefined ? undefined : new Date(minimum),
    timeZoneName: TIME_ZONE,
    onValueChange: (_event: unknown, date: Date) => onChange(date.getTime()),
  };

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...pickerProps}
        display="compact"
        accessibilityLabel={label}
        locale={IOS_LOCALES[language]}
        themeVariant={theme.scheme}
        accentColor={theme.colors.accent}
      />
    );
  }

  const text =
    mode === 'time' ? formatClock(value) : formatDay(getBerlinDay(value), 'shortDate', language);
  return (
    <Button
      variant="secondary"
      label={text}
      spokenLabel={`${label}, ${text}`}
      onPress={() =>
        DateTimePickerAndroid.open({ ...pickerProps, is24Hour: true, firstDayOfWeek: 1 })
      }
    />
  );
}
