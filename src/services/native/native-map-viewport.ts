import type { LayoutRectangle } from 'react-native';
import type { Region } from 'react-native-maps';

import { getBoundsCentre, getDistanceMeters, type Bounds } from '@/lib/geo';

import type { MapPadding, MapViewport } from '../map-view';

const TILE_SIZE_POINTS = 256;

export function toRegion(bounds: Bounds): Region {
  const centre = getBoundsCentre(bounds);
  return {
    latitude: centre.lat,
    longitude: centre.lng,
    latitudeDelta: bounds.north - bounds.south,
    longitudeDelta: bounds.east - bounds.west,
  };
}

export function toViewport(region: Region, widthPoints: number): MapViewport {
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

/** The region that a map of size `layout` reports once it is fitted to `bounds`. */
export function getFittedRegion(
  bounds: Bounds,
  layout: LayoutRectangle,
  padding: MapPadding,
): Region {
  const region = toRegion(bounds);
  const latitudeScale = Math.cos((region.latitude * Math.PI) / 180);
  const innerWidth = Math.max(1, layout.width - padding.left - padding.right);
  const innerHeight = Math.max(1, layout.height - padding.top - padding.bottom);
  const longitudePerPoint = Math.max(
    region.longitudeDelta / innerWidth,
    region.latitudeDelta / latitudeScale / innerHeight,
  );
  return {
    ...region,
    latitudeDelta: longitudePerPoint * latitudeScale * innerHeight,
    longitudeDelta: longitudePerPoint * layout.width,
  };
}

export function getMetersPerPoint({ bounds, zoom }: MapViewport): number {
  const { lat } = getBoundsCentre(bounds);
  const longitudePerPoint = 360 / (TILE_SIZE_POINTS * 2 ** zoom);
  return getDistanceMeters({ lat, lng: 0 }, { lat, lng: longitudePerPoint });
}
