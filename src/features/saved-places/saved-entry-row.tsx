import type { ReactNode } from 'react';

import { ContentRow } from '@/features/content/content-row';
import { hasEnded } from '@/features/content/schedule';
import { useLocation } from '@/features/location/use-location';
import { useLanguage, useStrings } from '@/i18n/i18n';
import { useNow } from '@/lib/clock';
import { formatDistance, joinParts } from '@/lib/format';
import { getDistanceMeters } from '@/lib/geo';
import { IconTile } from '@/ui/icon-tile';
import { Box, Row, Text } from '@/ui/primitives';
import { Touchable } from '@/ui/touchable';
import { useIsLargeText } from '@/ui/use-is-large-text';

import type { SavedEntry } from './saved-entries';
import { savedPlacesStrings } from './saved-places.i18n';

/** The size of a ContentRow's thumbnail, since both kinds of row share a list. */
const TILE_SIZE = 84;

type Props = { entry: SavedEntry; trailing: ReactNode; onPress: () => void };

export function SavedEntryRow({ entry, trailing, onPress }: Props): ReactNode {
  const t = useStrings(savedPlacesStrings);
  const language = useLanguage();
  const now = useNow();
  const isLargeText = useIsLargeText();
  const { position } = useLocation();
  const distanceMeters = position && entry.position && getDistanceMeters(position, entry.position);

  if (entry.item) {
    return (
      <ContentRow
        item={entry.item}
        distanceMeters={distanceMeters}
        scheduleLine={
          entry.isListed || hasEnded(entry.item, now)
            ? undefined
            : { status: t('notListed'), statusColor: 'warning' }
        }
        trailing={trailing}
        onPress={onPress}
      />
    );
  }

  const { address } = entry.place;
  const distance = distanceMeters !== undefined && formatDistance(distanceMeters, language);
  return (
    <Row paddingLeft="l" paddingRight="xs">
      <Touchable
        label={joinParts([entry.name, entry.categoryLabel, address, distance], ', ')}
        flex={1}
        flexDirection="row"
        alignItems="center"
        gap="m"
        paddingVertical="s"
        onPress={onPress}
      >
        {!isLargeText && <IconTile {...entry.pinStyle} size={TILE_SIZE} />}
        <Box flex={1} gap="xxs">
          <Text variant="kicker">{entry.categoryLabel}</Text>
          <Text variant="bodyStrong" lineHeight={20}>
            {entry.name}
          </Text>
          {address ? <Text variant="caption">{address}</Text> : null}
          {distance ? <Text variant="caption">{distance}</Text> : null}
        </Box>
      </Touchable>
      {trailing}
    </Row>
  );
}
