import { useEffect, useRef, useState, type ReactNode } from 'react';
import { PixelRatio, Platform, StyleSheet, useWindowDimensions } from 'react-native';
import MapView, { Polyline, PROVIDER_GOOGLE, type Region } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import { getBoundsCentre, getDistanceMeters, type Bounds } from '@/lib/geo';
import { useTheme } from '@/ui/theme';

import type { MapViewport, MapViewProps } from '../map-view';
import { createGoogleMapStyle } from './google-map-style';
import { NativeMapMarker } from './native-map-marker';

const DASH_PATTERN_POINTS = [6, 6];
const TILE_SIZE_POINTS = 256;

function toRegion(bounds: Bounds): Region {
  const centre = getBoundsCentre(bounds);
  return {
    latitude: centre.lat,
    longitude: centre.lng,
    latitudeDelta: bounds.north - bounds.south,
    longitudeDelta: bounds.east - bounds.west,
  };
}

function toViewport(region: Region, widthPoints: number): MapViewport {
  return {
    bounds: {
      south: region.latitude - region.latitudeDelta / 2,
      west: region.longitude - region.longitudeDelta / 2,
      north: region.latitude + region.latitudeDelta / 2,
      east: region.longitude + region.longitudeDelta / 2,
    },
    zoom: Math.log2((360 * widthPoints) / (TILE_SIZE_POINTS * region.longitudeDelta)),
  };
}

/** Google Maps measures dashes in metres on iOS, and in physical pixels on Android. */
function getDashPattern(region: Region, widthPoints: number): number[] {
  const { latitude: lat, longitudeDelta } = region;
  const widthMeters = getDistanceMeters({ lat, lng: 0 }, { lat, lng: longitudeDelta });
  const unitsPerPoint = Platform.OS === 'ios' ? widthMeters / widthPoints : PixelRatio.get();
  return DASH_PATTERN_POINTS.map((length) => length * unitsPerPoint);
}

export function NativeMapView(props: MapViewProps): ReactNode {
  const { bounds, padding, cameraRevision, isInteractive } = props;
  const { south, west, north, east } = bounds;
  const { top, right, bottom, left } = padding;
  const theme = useTheme();
  const { width } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const mapRef = useRef<MapView>(null);
  const hasMovedCamera = useRef(false);
  const [isReady, setIsReady] = useState(false);
  const [region, setRegion] = useState(toRegion(bounds));

  useEffect(() => {
    if (!isReady) return;
    const corners = [
      { latitude: south, longitude: west },
      { latitude: north, longitude: east },
    ];
    mapRef.current?.fitToCoordinates(corners, {
      edgePadding: { top, right, bottom, left },
      animated: hasMovedCamera.current && !isMotionReduced,
    });
    hasMovedCamera.current = true;
  }, [
    isReady,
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

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      accessibilityLabel={props.label}
      customMapStyle={createGoogleMapStyle(theme)}
      initialRegion={toRegion(bounds)}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsIndoors={false}
      onMapReady={() => setIsReady(true)}
      onPress={(event) => event.nativeEvent.action !== 'marker-press' && props.onPress?.()}
      onRegionChangeComplete={(nextRegion) => {
        setRegion(nextRegion);
        props.onViewportChange?.(toViewport(nextRegion, width));
      }}
    >
      {props.lines.map((line, index) => (
        <Polyline
          key={line.id}
          coordinates={line.polyline.map(([latitude, longitude]) => ({ latitude, longitude }))}
          strokeColor={line.color}
          strokeWidth={line.width}
          lineDashPattern={line.isDashed ? getDashPattern(region, width) : undefined}
          lineCap={line.isDashed ? 'butt' : 'round'}
          lineJoin="round"
          zIndex={index}
        />
      ))}
      {props.markers.map((marker, index) => (
        <NativeMapMarker
          key={`${marker.id} ${theme.scheme} ${JSON.stringify(marker.appearance)}`}
          marker={marker}
          zIndex={index}
        />
      ))}
    </MapView>
  );
}
