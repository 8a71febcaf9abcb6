import type { ReactNode } from 'react';

import { LineBadges } from '@/features/lines/line-badge';
import { useLanguage, useStrings } from '@/i18n/i18n';
import { formatDistance, formatDuration, joinParts } from '@/lib/format';
import { Icon } from '@/ui/icon';
import { Box, Row, Text } from '@/ui/primitives';
import { Touchable } from '@/ui/touchable';

import { itineraryStrings } from './itineraries.i18n';
import type { ItineraryLeg } from './legs';

const MAX_BADGE_COUNT = 3;
/** Centres the icon below the thumbnail of a StopCard. */
const ICON_COLUMN_WIDTH = 74;

type Props = { leg: ItineraryLeg; destinationName: string; onPress: () => void };

export function LegRow({ leg, destinationName, onPress }: Props): ReactNode {
  const t = useStrings(itineraryStrings);
  const language = useLanguage();
  const duration = formatDuration(leg.minutes, language);
  const lines = leg.kind === 'transit' ? leg.lines : [];

  function describeLeg(): string {
    if (leg.kind === 'transit') return duration;
    if (leg.kind === 'estimate') return t('estimate', { duration });
    return joinParts([t('walk', { duration }), formatDistance(leg.distanceMeters, language)]);
  }

  const text = describeLeg();
  const lineNames = lines.map((line) => line.name);
  return (
    <Touchable
      label={joinParts([...lineNames, text, t('showJourney', { name: destinationName })], ', ')}
      flexDirection="row"
      alignItems="center"
      onPress={onPress}
    >
      <Box width={ICON_COLUMN_WIDTH} alignItems="center" alignSelf="stretch" gap="xxs">
        <Box flex={1} width={2} backgroundColor="border" />
        <Icon name={leg.kind === 'walk' ? 'walk' : 'train'} size={18} color="textMuted" />
        <Box flex={1} width={2} backgroundColor="border" />
      </Box>
      <Row flexShrink={1} flexWrap="wrap" columnGap="s" paddingVertical="xs" paddingLeft="xs">
        {lines.length > 0 && <LineBadges lines={lines} maxCount={MAX_BADGE_COUNT} />}
        <Text variant="caption">{text}</Text>
      </Row>
      <Icon name="chevron-right" size={16} color="textMuted" />
    </Touchable>
  );
}
