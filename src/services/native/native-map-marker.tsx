import { useEffect, useState, type ReactNode } from 'react';
import { Marker } from 'react-native-maps';

import { MarkerView } from '@/ui/map/marker-view';

import type { MapMarker } from '../map-view';

const SETTLE_MS = 500;

type Props = { marker: MapMarker; zIndex: number };

/** Google draws a snapshot of the view, so a changed appearance needs a new `key`. */
export function NativeMapMarker({ marker, zIndex }: Props): ReactNode {
  const [isSettled, setIsSettled] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsSettled(true), SETTLE_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      coordinate={{ latitude: marker.position.lat, longitude: marker.position.lng }}
      anchor={{ x: 0.5, y: 0.5 }}
      zIndex={zIndex}
      tracksViewChanges={!isSettled}
      accessibilityLabel={marker.label}
      onPress={marker.onPress}
      stopPropagation
    >
      <MarkerView appearance={marker.appearance} />
    </Marker>
  );
}
