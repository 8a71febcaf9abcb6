import type { ReactNode } from 'react';

import { getContentPinStyle } from '@/features/content/content-pins';
import type { ContentSummary } from '@/features/content/content-summary';
import { useStrings } from '@/i18n/i18n';
import { getBoundsAround, hasPosition } from '@/lib/geo';
import { Icon } from '@/ui/icon';
import { CityMap } from '@/ui/map/city-map';
import { Box, Card, Row, Text } from '@/ui/primitives';

import { venuesStrings } from './venues.i18n';

const MAP_HEIGHT = 160;
const MAP_RADIUS_METERS = 350;

/** The mini map and the address; either may be missing. */
export function PlaceLocation({ item }: { item: ContentSummary }): ReactNode {
  const t = useStrings(venuesStrings);
  return (
    <Card borderColor="border">
      {hasPosition(item) && (
        <Box height={MAP_HEIGHT}>
          <CityMap
            label={t('mapOf', { name: item.title })}
            bounds={getBoundsAround(item, MAP_RADIUS_METERS)}
            isInteractive={false}
            markers={[
              {
                id: item.id,
                position: { lat: item.lat, lng: item.lng },
                appearance: { kind: 'pin', ...getContentPinStyle(item), isSelected: true },
                label: item.title,
              },
            ]}
          />
        </Box>
      )}
      {item.address ? (
        <Row gap="m" padding="m">
          <Icon name="map-marker-outline" size={20} color="textMuted" />
          <Text flex={1} selectable>
            {item.address}
          </Text>
        </Row>
      ) : null}
    </Card>
  );
}
