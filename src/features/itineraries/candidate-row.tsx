import type { ReactNode } from 'react';

import { useLanguage, useStrings } from '@/i18n/i18n';
import { formatDistance, joinParts } from '@/lib/format';
import { getDistanceMeters } from '@/lib/geo';
import { Icon } from '@/ui/icon';
import { IconTile } from '@/ui/icon-tile';
import { Box, Text } from '@/ui/primitives';
import { Touchable } from '@/ui/touchable';
import { useIsLargeText } from '@/ui/use-is-large-text';

import { itineraryStrings } from './itineraries.i18n';
import { hasStopAt, type UserStop } from './itinerary';
import type { StopCandidate } from './stop-candidates';
import { StopThumbnail } from './stop-thumbnail';

const THUMBNAIL_SIZE = 48;

type Props = {
  candidate: StopCandidate;
  /** The itinerary's stops. The distance is measured from the last one. */
  stops: UserStop[];
  onPress: () => void;
};

export function CandidateRow({ candidate, stops, onPress }: Props): ReactNode {
  const { stop, description, pinStyle, item } = candidate;
  const isLargeText = useIsLargeText();
  const t = useStrings(itineraryStrings);
  const language = useLanguage();
  const lastStop = stops.at(-1);
  const isIncluded = hasStopAt(stops, stop);
  const distance = lastStop && formatDistance(getDistanceMeters(lastStop, stop), language);
  const caption = joinParts([description, isIncluded ? t('alreadyIncluded') : distance]);

  return (
    <Touchable
      label={joinParts([t('addNamedStop', { name: stop.name }), caption], ', ')}
      flexDirection="row"
      alignItems="center"
      gap="m"
      paddingHorizontal="l"
      paddingVertical="s"
      onPress={onPress}
    >
      {item ? (
        <StopThumbnail image={item.images[0]} category={item.category} size={THUMBNAIL_SIZE} />
      ) : (
        !isLargeText && <IconTile {...pinStyle} size={THUMBNAIL_SIZE} />
      )}
      <Box flex={1}>
        <Text variant="bodyStrong">{stop.name}</Text>
        {caption ? <Text variant="caption">{caption}</Text> : null}
      </Box>
      <Icon
        name={isIncluded ? 'check-circle' : 'plus-circle-outline'}
        size={24}
        color={isIncluded ? 'success' : 'accent'}
      />
    </Touchable>
  );
}
