import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';

export const PROVIDER_GOOGLE = 'google';
export const fitToCoordinates = jest.fn();

/** Keeps the props that would reach the native map, under the test ids below. */
export default function MapView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ fitToCoordinates }));
  const reportReady = useEffectEvent(() => {
    props.onLayout({ nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 700 } } });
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
