import type { ReactNode } from 'react';

import type { Departure } from '@/api/types';
import { useFormatDirection } from '@/features/lines/use-format-direction';
import { MinutesText } from '@/features/live-data/minutes-text';
import { useStrings } from '@/i18n/i18n';
import { useNow } from '@/lib/clock';
import { Text } from '@/ui/primitives';

import { getCountdownMinutes } from './departure-rules';
import { departureStrings } from './departures.i18n';

const LINE_BREAK_OPPORTUNITY = '\u200B';

type DirectionProps = { departure: Departure; variant?: 'bodyStrong' };

export function DirectionText({ departure, variant }: DirectionProps): ReactNode {
  const formatDirection = useFormatDirection();
  return (
    <Text
      variant={variant}
      color={departure.cancelled ? 'textMuted' : 'text'}
      textDecorationLine={departure.cancelled ? 'line-through' : 'none'}
    >
      {formatDirection(departure).replaceAll('/', `/${LINE_BREAK_OPPORTUNITY}`)}
    </Text>
  );
}

type CountdownProps = { departure: Departure; variant: 'heading' | 'bodyStrong' };

export function Countdown({ departure, variant }: CountdownProps): ReactNode {
  const t = useStrings(departureStrings);
  const minutes = getCountdownMinutes(departure, useNow());
  return minutes === 0 ? (
    <Text variant={variant}>{t('now')}</Text>
  ) : (
    <MinutesText minutes={minutes} variant={variant} />
  );
}
