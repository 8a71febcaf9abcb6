import { useState, type ReactNode } from 'react';

import { useLocation } from '@/features/location/use-location';
import { useUserMarkers } from '@/features/location/use-user-markers';
import { useStrings } from '@/i18n/i18n';
import { CITY_CENTRE } from '@/lib/city';
import { getBoundsOf, getDistanceMeters, hasPosition, type Point } from '@/lib/geo';
import type { MapLine, MapMarker } from '@/services/map-view';
import { Icon } from '@/ui/icon';
import { ClusteredMap } from '@/ui/map/clustered-map';
import { MAP_BOTTOM_MARGIN, MapFooter } from '@/ui/map/map-footer';
import { PreviewCard } from '@/ui/map/preview-card';
import { Box } from '@/ui/primitives';
import { useBottomInset } from '@/ui/use-bottom-inset';

import { getContentPinStyle } from './content-pins';
import { ContentRow } from './content-row';
import type { ContentSummary } from './content-summary';
import { contentStrings } from './content.i18n';

const MIN_RADIUS_METERS = 900;

type Props = {
  /** Items without a position are left out. */
  items: ContentSummary[];
  /** The map opens on this item, with its preview card. */
  initialSelectedId?: string;
  /** What the map frames while no item is preselected; by default, all items. */
  overviewPoints?: Point[];
  lines?: MapLine[];
  onOpen: (item: ContentSummary) => void;
};

/** The items' pins, the user, and a preview card for the selected pin. Fills its parent. */
export function ContentMap(props: Props): ReactNode {
  const { items, initialSelectedId, overviewPoints, lines, onOpen } = props;
  const t = useStrings(contentStrings);
  const bottomPadding = useBottomInset() + MAP_BOTTOM_MARGIN;
  const userMarkers = useUserMarkers();
  const { position } = useLocation();
  const [selectedId, setSelectedId] = useState(initialSelectedId);

  const locatedItems = items.filter(hasPosition);
  const selectedItem = locatedItems.find((item) => item.id === selectedId);
  const initialItem = locatedItems.find((item) => item.id === initialSelectedId);
  const framedPoints = initialItem ? [initialItem] : (overviewPoints ?? locatedItems);

  function toMarker(item: ContentSummary & Point): MapMarker {
    return {
      id: item.id,
      position: { lat: item.lat, lng: item.lng },
      appearance: { kind: 'pin', ...getContentPinStyle(item) },
      label: item.title,
      onPress: () => setSelectedId(item.id),
    };
  }

  return (
    <Box flex={1}>
      <ClusteredMap
        label={t('map')}
        bounds={getBoundsOf(
          framedPoints.length > 0 ? framedPoints : [CITY_CENTRE],
          MIN_RADIUS_METERS,
        )}
        padding={{ bottom: bottomPadding }}
        lines={lines}
        pins={locatedItems.map(toMarker)}
        selectedPinId={selectedId}
        markers={userMarkers}
        onPress={() => setSelectedId(undefined)}
      />
      {selectedItem && (
        <MapFooter bottom={bottomPadding}>
          <PreviewCard key={selectedItem.id}>
            <ContentRow
              item={selectedItem}
              distanceMeters={position && getDistanceMeters(position, selectedItem)}
              trailing={<Icon name="chevron-right" color="textMuted" />}
              onPress={() => onOpen(selectedItem)}
            />
          </PreviewCard>
        </MapFooter>
      )}
    </Box>
  );
}
