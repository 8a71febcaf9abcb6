import type { NearbyPlace } from '@/api/types';
import type { ScheduleLine } from '@/features/content/schedule-line';
import { useLanguage, useStrings } from '@/i18n/i18n';
import { formatDistance, formatDuration, joinParts } from '@/lib/format';
import { getWalkingMinutes } from '@/lib/geo';

import { placesStrings } from './places.i18n';

/** "Open · 4 min walk · 310 m". */
export function useDescribePlaceStatus(): (place: NearbyPlace) => ScheduleLine {
  const t = useStrings(placesStrings);
  const language = useLanguage();
  return ({ openNow, distanceMeters }) => {
    const duration = formatDuration(getWalkingMinutes(distanceMeters), language);
    const text = joinParts([t('walk', { duration }), formatDistance(distanceMeters, language)]);
    if (openNow === undefined) return { text: joinParts([t('hoursUnknown'), text]) };
    return {
      status: t(openNow ? 'open' : 'closed'),
      statusColor: openNow ? 'success' : 'danger',
      text: `· ${text}`,
    };
  };
}
