import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import MapView, { PROVIDER_GOOGLE } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '@/ui/theme';

import { MAX_MAP_ZOOM, MIN_MAP_ZOOM, type MapViewport, type MapViewProps } from '../map-view';
import { createGoogleMapStyle } from './google-map-style';
import { NativeMapLine } from './native-map-line';
import { NativeMapMarker } from './native-map-marker';
import { getFittedRegion, getMetersPerPoint, toRegion, toViewport } from './native-map-viewport';

export function NativeMapView(props: MapViewProps): ReactNode {
  const { bounds, padding, cameraRevision, isInteractive } = props;
  const { south, west, north, east } = bounds;
  const { top, right, bottom, left } = padding;
  const theme = useTheme();
  const isMotionReduced = useReducedMotion();
  const mapRef = useRef<MapView>(null);
  const hasMovedCamera = useRef(false);
  const [isReady, setIsReady] = useState(false);
  const [width, setWidth] = useState(0);
  const [viewport, setViewport] = useState<MapViewport>();
  // Android throws if the camera is fitted before the map has a size.
  const canMoveCamera = isReady && width > 0;

  useEffect(() => {
    if (!canMoveCamera) return;
    const corners = [
      { latitude: south, longitude: west },
      { latitude: north, longitude: east },
    ];
    // In points on both platforms, and added to `mapPadding`, which holds `top` and `bottom`.
    mapRef.current?.fitToCoordinates(corners, {
      edgePadding: { top: 0, right, bottom: 0, left },
      animated: hasMovedCamera.current && !isMotionReduced,
    });
    hasMovedCamera.current = true;
  }, [
    canMoveCamera,
    isMotionReduced,
    cameraRevision,
    south,
    west,
    north,
    east,
    top,
    right,
    bottom,
    left,
  ]);

  function reportViewport(nextViewport: MapViewport): void {
    setViewport(nextViewport);
    props.onViewportChange?.(nextViewport);
  }

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.width === 0 || layout.height === 0) return;
    setWidth(layout.width);
    // The library reports a region only when the camera comes to rest after a move.
    if (!viewport)
      reportViewport(toViewport(getFittedRegion(bounds, layout, padding), layout.width));
  }

  return (
    // Android's map consumes touches even with its gestures off, and ignores `pointerEvents`.
    <View style={StyleSheet.absoluteFill} pointerEvents={isInteractive ? 'auto' : 'none'}>
      <MapView
        ref={mapRef}
        provider={PROVIDER_GOOGLE}
        style={StyleSheet.absoluteFill}
        accessibilityLabel={props.label}
        customMapStyle={createGoogleMapStyle(theme)}
        userInterfaceStyle={theme.scheme}
        initialRegion={toRegion(bounds)}
        // Keeps Google's logo above a sheet. The reported region excludes this padding.
        mapPadding={{ top, right: 0, bottom, left: 0 }}
        minZoomLevel={MIN_MAP_ZOOM}
        maxZoomLevel={MAX_MAP_ZOOM}
        scrollEnabled={isInteractive}
        zoomEnabled={isInteractive}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        showsBuildings={false}
        showsIndoors={false}
        onLayout={handleLayout}
        onMapReady={() => setIsReady(true)}
        onPress={(event) => event.nativeEvent.action !== 'marker-press' && props.onPress?.()}
        onRegionChangeComplete={(region) =>
          canMoveCamera && reportViewport(toViewport(region, width))
        }
      >
        {viewport &&
          props.lines.map((line, index) => (
            <NativeMapLine
              key={`${line.id} ${line.isDashed}`}
              line={line}
              zIndex={index}
              metersPerPoint={getMetersPerPoint(viewport)}
            />
          ))}
        {props.markers.map((marker) => (
          <NativeMapMarker
            key={`${marker.id} ${theme.scheme} ${JSON.stringify(marker.appearance)}`}
            marker={marker}
          />
        ))}
      </MapView>
    </View>
  );
}
