import type { ReactNode } from 'react';

import { useLanguage, useStrings } from '@/i18n/i18n';
import { getBerlinDay } from '@/lib/berlin-time';
import { formatClockRange, formatDay, joinParts } from '@/lib/format';
import { IconButton } from '@/ui/button';
import { Box, Card, Text } from '@/ui/primitives';
import { Touchable } from '@/ui/touchable';

import type { JourneyPlan } from './endpoint';
import { formatChanges } from './journey-text';
import { journeyStrings } from './journeys.i18n';
import { LegBar } from './leg-bar';

type Props = { plan: JourneyPlan; onPress: () => void; onRemove: () => void };

export function RecentJourneyCard({
  plan: { from, to, journey },
  onPress,
  onRemove,
}: Props): ReactNode {
  const t = useStrings(journeyStrings);
  const language = useLanguage();
  const name = t('fromTo', { from: from.name, to: to.name });
  const caption = joinParts([
    formatDay(getBerlinDay(journey.departure), 'shortDate', language),
    formatClockRange(journey.departure, journey.arrival),
    formatChanges(journey, t),
  ]);
  return (
    <Card>
      <Touchable label={`${name}, ${caption}`} padding="m" gap="s" onPress={onPress}>
        <Box paddingRight="xxl" gap="xxs">
          <Text variant="bodyStrong">{`${from.name} → ${to.name}`}</Text>
          <Text variant="caption">{caption}</Text>
        </Box>
        <LegBar legs={journey.legs} />
      </Touchable>
      <IconButton
        label={t('removeJourney', { name })}
        icon="bookmark"
        color="accent"
        position="absolute"
        top={2}
        right={2}
        onPress={onRemove}
      />
    </Card>
  );
}
