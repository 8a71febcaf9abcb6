import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';

import { getFittedRegion } from '@/services/native/native-map-viewport';

const LAYOUT = { x: 0, y: 0, width: 390, height: 900 };

export const PROVIDER_GOOGLE = 'google';
export const fitToCoordinates = jest.fn();

/** Keeps the props that would reach the native map, under the test ids below. */
export default function MapView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({
    fitToCoordinates: (corners, options) => {
      fitToCoordinates(corners, options);
      const [{ latitude: south, longitude: west }, { latitude: north, longitude: east }] = corners;
      const padding = {
        ...options.edgePadding,
        top: props.mapPadding.top,
        bottom: props.mapPadding.bottom,
      };
      props.onRegionChangeComplete(getFittedRegion({ south, west, north, east }, LAYOUT, padding));
    },
  }));
  const reportReady = useEffectEvent(() => {
    props.onLayout({ nativeEvent: { layout: LAYOUT } });
    props.onMapReady();
  });
  useEffect(() => reportReady(), []);
  return <View testID="map" {...props} />;
}

export function Marker(props) {
  return <View testID="map-marker" {...props} />;
}

export function Polyline(props) {
  return <View testID="map-polyline" {...props} />;
}
