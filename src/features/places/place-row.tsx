import type { ReactNode } from 'react';

import type { NearbyPlace } from '@/api/types';
import { useLanguage, useStrings } from '@/i18n/i18n';
import { formatDistance, formatDuration, joinParts } from '@/lib/format';
import { getWalkingMinutes } from '@/lib/geo';
import { Icon } from '@/ui/icon';
import { PinRow } from '@/ui/map/pin-row';
import { Box, Row, Text } from '@/ui/primitives';

import { getPlacePinStyle, usePlaceName } from './place-labels';
import { getStatusKey, PlaceStatus, useWalkText } from './place-status';
import { placesStrings } from './places.i18n';

type Props = { place: NearbyPlace; onPress: () => void };

export function PlaceRow({ place, onPress }: Props): ReactNode {
  const { openNow, distanceMeters } = place;
  const t = useStrings(placesStrings);
  const language = useLanguage();
  const name = usePlaceName()(place);
  const walkText = useWalkText()(distanceMeters);
  return (
    <PinRow
      {...getPlacePinStyle(place.category)}
      title={name}
      label={joinParts([name, t(getStatusKey(openNow)), walkText], ', ')}
      trailing={
        <Box alignItems="flex-end">
          <Row>
            <Icon name="walk" size={16} color="textMuted" />
            <Text variant="controlStrong">
              {formatDuration(getWalkingMinutes(distanceMeters), language)}
            </Text>
          </Row>
          <Text variant="caption">{formatDistance(distanceMeters, language)}</Text>
        </Box>
      }
      onPress={onPress}
    >
      <PlaceStatus openNow={openNow} />
    </PinRow>
  );
}
