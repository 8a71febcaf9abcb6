import { useState, type ReactNode } from 'react';

import { useUserMarkers } from '@/features/location/use-user-markers';
import { useStrings } from '@/i18n/i18n';
import { CITY_CENTRE } from '@/lib/city';
import { getBoundsOf } from '@/lib/geo';
import type { MapMarker } from '@/services/map-view';
import { Icon } from '@/ui/icon';
import { ClusteredMap } from '@/ui/map/clustered-map';
import { MAP_BOTTOM_MARGIN, MapFooter } from '@/ui/map/map-footer';
import { PreviewCard } from '@/ui/map/preview-card';
import { Box } from '@/ui/primitives';
import { useBottomInset } from '@/ui/use-bottom-inset';

import type { SavedEntry } from './saved-entries';
import { SavedEntryRow } from './saved-entry-row';
import { savedPlacesStrings } from './saved-places.i18n';

const MIN_RADIUS_METERS = 900;

type Props = { entries: SavedEntry[]; onOpen: (entry: SavedEntry) => void };

export function SavedPlacesMap({ entries, onOpen }: Props): ReactNode {
  const t = useStrings(savedPlacesStrings);
  const bottomPadding = useBottomInset() + MAP_BOTTOM_MARGIN;
  const userMarkers = useUserMarkers();
  const [selectedId, setSelectedId] = useState<string>();
  const selectedEntry = entries.find((entry) => entry.id === selectedId);

  const pins = entries.flatMap(({ id, name, position, pinStyle }): MapMarker[] => {
    if (!position) return [];
    const appearance = { kind: 'pin' as const, ...pinStyle };
    return [{ id, position, appearance, label: name, onPress: () => setSelectedId(id) }];
  });
  const points = pins.length > 0 ? pins.map((pin) => pin.position) : [CITY_CENTRE];

  return (
    <Box flex={1}>
      <ClusteredMap
        label={t('map')}
        bounds={getBoundsOf(points, MIN_RADIUS_METERS)}
        padding={{ bottom: bottomPadding }}
        pins={pins}
        selectedPinId={selectedId}
        markers={userMarkers}
        onPress={() => setSelectedId(undefined)}
      />
      {selectedEntry && (
        <MapFooter bottom={bottomPadding}>
          <PreviewCard key={selectedEntry.id}>
            <SavedEntryRow
              entry={selectedEntry}
              trailing={<Icon name="chevron-right" color="textMuted" />}
              onPress={() => onOpen(selectedEntry)}
            />
          </PreviewCard>
        </MapFooter>
      )}
    </Box>
  );
}
