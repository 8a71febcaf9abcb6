import { useState, type ReactNode } from 'react';

import { useUserMarkers } from '@/features/location/use-user-markers';
import { CITY_CENTRE } from '@/lib/city';
import { getBoundsOf, type Point } from '@/lib/geo';
import type { MapLine, MapMarker } from '@/services/map-view';
import { ClusteredMap } from '@/ui/map/clustered-map';
import { MAP_BOTTOM_MARGIN, MapFooter } from '@/ui/map/map-footer';
import { PreviewCard } from '@/ui/map/preview-card';
import { Box } from '@/ui/primitives';
import { useBottomInset } from '@/ui/use-bottom-inset';

import type { PinStyle } from './content-pins';

const MIN_RADIUS_METERS = 900;

type Pin = { id: string; name: string; position: Point; pinStyle: PinStyle };

export type PreviewMapOptions = {
  /** The map opens on this pin, with its preview card. */
  initialSelectedId?: string;
  /** What the map frames while no pin is preselected; by default, all pins. */
  overviewPoints?: Point[];
  lines?: MapLine[];
};

type Props<PinType> = PreviewMapOptions & {
  label: string;
  pins: PinType[];
  renderPreview: (pin: PinType) => ReactNode;
};

/** Pins, the user, and a preview card for the selected pin. Fills its parent. */
export function PreviewMap<PinType extends Pin>(props: Props<PinType>): ReactNode {
  const { label, pins, initialSelectedId, overviewPoints, lines, renderPreview } = props;
  const bottomPadding = useBottomInset() + MAP_BOTTOM_MARGIN;
  const userMarkers = useUserMarkers();
  const [selectedId, setSelectedId] = useState(initialSelectedId);

  const selectedPin = pins.find((pin) => pin.id === selectedId);
  const initialPin = pins.find((pin) => pin.id === initialSelectedId);
  const framedPoints = initialPin
    ? [initialPin.position]
    : (overviewPoints ?? pins.map((pin) => pin.position));

  function toMarker({ id, name, position, pinStyle }: Pin): MapMarker {
    const appearance = { kind: 'pin' as const, ...pinStyle };
    return { id, position, appearance, label: name, onPress: () => setSelectedId(id) };
  }

  return (
    <Box flex={1}>
      <ClusteredMap
        label={label}
        bounds={getBoundsOf(
          framedPoints.length > 0 ? framedPoints : [CITY_CENTRE],
          MIN_RADIUS_METERS,
        )}
        padding={{ bottom: bottomPadding }}
        lines={lines}
        pins={pins.map(toMarker)}
        selectedPinId={selectedId}
        markers={userMarkers}
        onPress={() => setSelectedId(undefined)}
      />
      {selectedPin && (
        <MapFooter bottom={bottomPadding}>
          <PreviewCard key={selectedPin.id}>{renderPreview(selectedPin)}</PreviewCard>
        </MapFooter>
      )}
    </Box>
  );
}
