import { useState, type ReactNode } from 'react';

import { useUserMarkers } from '@/features/location/use-user-markers';
import { useStrings } from '@/i18n/i18n';
import { CITY_CENTRE } from '@/lib/city';
import { getBoundsOf } from '@/lib/geo';
import type { MapMarker } from '@/services/map-view';
import { Icon } from '@/ui/icon';
import { ClusteredMap } from '@/ui/map/clustered-map';
import { PreviewCard } from '@/ui/map/preview-card';
import { Box } from '@/ui/primitives';
import { useBottomInset } from '@/ui/use-bottom-inset';

import type { SavedEntry } from './saved-entries';
import { SavedEntryRow } from './saved-entry-row';
import { savedPlacesStrings } from './saved-places.i18n';

const MIN_RADIUS_METERS = 900;
const PREVIEW_CARD_HEIGHT = 130;

type Props = { entries: SavedEntry[]; onOpen: (entry: SavedEntry) => void };

export function SavedPlacesMap({ entries, onOpen }: Props): ReactNode {
  const t = useStrings(savedPlacesStrings);
  const bottomInset = useBottomInset();
  const userMarkers = useUserMarkers();
  const [selectedId, setSelectedId] = useState<string>();
  const selectedEntry = entries.find((entry) => entry.id === selectedId);

  const pins = entries.flatMap(({ id, name, position, pinStyle }): MapMarker[] => {
    if (!position) return [];
    const appearance = { kind: 'pin' as const, ...pinStyle, isSelected: id === selectedId };
    return [{ id, position, appearance, label: name, onPress: () => setSelectedId(id) }];
  });
  const points = pins.length > 0 ? pins.map((pin) => pin.position) : [CITY_CENTRE];

  return (
    <Box flex={1}>
      <ClusteredMap
        label={t('map')}
        bounds={getBoundsOf(points, MIN_RADIUS_METERS)}
        padding={{ bottom: bottomInset + PREVIEW_CARD_HEIGHT }}
        pins={pins}
        markers={userMarkers}
        onPress={() => setSelectedId(undefined)}
      />
      {selectedEntry && (
        <Box position="absolute" left={12} right={12} bottom={bottomInset + 12}>
          <PreviewCard key={selectedEntry.id}>
            <SavedEntryRow
              entry={selectedEntry}
              trailing={<Icon name="chevron-right" color="textMuted" />}
              onPress={() => onOpen(selectedEntry)}
            />
          </PreviewCard>
        </Box>
      )}
    </Box>
  );
}
