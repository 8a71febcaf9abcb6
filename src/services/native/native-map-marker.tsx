import { useEffect, useState, type ReactNode } from 'react';
import { Marker } from 'react-native-maps';

import { getMarkerZIndex, MarkerView } from '@/ui/map/marker-view';
import { Box } from '@/ui/primitives';

import type { MapMarker } from '../map-view';

const SETTLE_MS = 500;
/** The snapshot is also the press target. */
const MIN_SNAPSHOT_SIZE = 36;

/** Google draws a snapshot of the view, so a changed appearance needs a new `key`. */
export function NativeMapMarker({ marker }: { marker: MapMarker }): ReactNode {
  const [isSettled, setIsSettled] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsSettled(true), SETTLE_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      coordinate={{ latitude: marker.position.lat, longitude: marker.position.lng }}
      anchor={{ x: 0.5, y: 0.5 }}
      zIndex={getMarkerZIndex(marker.appearance)}
      tracksViewChanges={!isSettled}
      tappable={marker.onPress !== undefined}
      accessibilityLabel={marker.label}
      onPress={marker.onPress}
      stopPropagation
    >
      {/* Android sizes the snapshot by the first native child, so it must not be flattened. */}
      <Box
        collapsable={false}
        minWidth={MIN_SNAPSHOT_SIZE}
        minHeight={MIN_SNAPSHOT_SIZE}
        alignItems="center"
        justifyContent="center"
      >
        <MarkerView appearance={marker.appearance} />
      </Box>
    </Marker>
  );
}
