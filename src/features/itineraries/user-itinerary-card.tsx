import type { ReactNode } from 'react';

import { useLanguage, useStrings } from '@/i18n/i18n';
import { formatDay, joinParts } from '@/lib/format';
import { Box, CARD_PROPS, Text } from '@/ui/primitives';
import { Touchable } from '@/ui/touchable';

import { itineraryStrings } from './itineraries.i18n';
import type { UserItinerary } from './itinerary';
import { StopThumbnail } from './stop-thumbnail';

const THUMBNAIL_SIZE = 72;

type Props = { itinerary: UserItinerary; onPress: () => void };

export function UserItineraryCard({ itinerary, onPress }: Props): ReactNode {
  const { name, date, startTime, stops } = itinerary;
  const t = useStrings(itineraryStrings);
  const language = useLanguage();
  const summary = joinParts([
    t('stopCount', { count: stops.length }),
    date
      ? `${formatDay(date, 'shortDate', language)}, ${startTime}`
      : t('startsAt', { time: startTime }),
  ]);
  return (
    <Touchable
      {...CARD_PROPS}
      label={`${name}, ${summary}`}
      flexDirection="row"
      alignItems="center"
      gap="m"
      padding="s"
      marginHorizontal="l"
      marginBottom="m"
      onPress={onPress}
    >
      <StopThumbnail image={stops.find((stop) => stop.image)?.image} size={THUMBNAIL_SIZE} />
      <Box flex={1} gap="xxs">
        <Text variant="listHeadline">{name}</Text>
        <Text variant="captionStrong" color="accent">
          {summary}
        </Text>
        {stops.length > 0 && (
          <Text variant="caption" numberOfLines={2}>
            {joinParts(stops.map((stop) => stop.name))}
          </Text>
        )}
      </Box>
    </Touchable>
  );
}
