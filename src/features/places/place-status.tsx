import type { ReactNode } from 'react';

import { ScheduleText } from '@/features/content/schedule-line';
import { useLanguage, useStrings } from '@/i18n/i18n';
import { formatDistance, formatDuration, joinParts } from '@/lib/format';
import { getWalkingMinutes } from '@/lib/geo';

import { placesStrings } from './places.i18n';

const STATUS_COLORS = { open: 'success', closed: 'danger', hoursUnknown: 'textMuted' } as const;

export function getStatusKey(openNow: boolean | undefined): keyof typeof STATUS_COLORS {
  if (openNow === undefined) return 'hoursUnknown';
  return openNow ? 'open' : 'closed';
}

/** "4 min walk · 310 m". */
export function useWalkText(): (distanceMeters: number) => string {
  const t = useStrings(placesStrings);
  const language = useLanguage();
  return (distanceMeters) => {
    const duration = formatDuration(getWalkingMinutes(distanceMeters), language);
    return joinParts([t('walk', { duration }), formatDistance(distanceMeters, language)]);
  };
}

type Props = { openNow: boolean | undefined; detail?: string };

export function PlaceStatus({ openNow, detail }: Props): ReactNode {
  const t = useStrings(placesStrings);
  const key = getStatusKey(openNow);
  return (
    <ScheduleText
      line={{ status: t(key), statusColor: STATUS_COLORS[key], text: detail && `· ${detail}` }}
    />
  );
}
