import type { ReactNode } from 'react';

import { useLanguage, useStrings } from '@/i18n/i18n';
import { formatDistance, formatDuration, joinParts } from '@/lib/format';
import { getWalkingMinutes } from '@/lib/geo';
import { IconText } from '@/ui/icon-text';

import { stationStrings } from './stations.i18n';

/** For a spoken label: "4 min walk". */
export function useWalkingLabel(distanceMeters: number | undefined): string | undefined {
  const t = useStrings(stationStrings);
  const language = useLanguage();
  if (distanceMeters === undefined) return undefined;
  return t('walk', { duration: formatDuration(getWalkingMinutes(distanceMeters), language) });
}

export function WalkingDistance({ distanceMeters }: { distanceMeters: number }): ReactNode {
  const language = useLanguage();
  const duration = formatDuration(getWalkingMinutes(distanceMeters), language);
  return (
    <IconText icon="walk" text={joinParts([duration, formatDistance(distanceMeters, language)])} />
  );
}
