import type { ReactNode } from 'react';

import { getFilterRange } from '@/features/events/date-filter';
import { formatDateRange } from '@/features/events/occurrence-text';
import { useLanguage, useStrings } from '@/i18n/i18n';
import { useNow } from '@/lib/clock';
import { Banner } from '@/ui/banner';

import { weekendStrings } from './weekend.i18n';

export function NextWeekendBanner({ onPress }: { onPress: () => void }): ReactNode {
  const t = useStrings(weekendStrings);
  const language = useLanguage();
  const range = getFilterRange({ kind: 'nextWeekend' }, useNow());
  return (
    <Banner
      tone="accent"
      icon="calendar-arrow-right"
      title={t('almostOver')}
      message={t('planAhead', { dates: formatDateRange(range, language) })}
      action={{ label: t('showNext'), onPress }}
      marginHorizontal="l"
      marginTop="xs"
    />
  );
}
