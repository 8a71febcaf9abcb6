import Supercluster from 'supercluster';

import type { Point } from '@/lib/geo';
import type { MapMarker, MapViewport } from '@/services/map-view';

/** Every marker is a native view, so their number is limited. */
const MAX_VISIBLE_GROUPS = 140;
const CLUSTER_RADIUS_POINTS = 40;
const MAX_CLUSTER_ZOOM = 16;

export type PinIndex = Supercluster<{ pin: MapMarker }>;

export type PinGroup =
  | { kind: 'pin'; pin: MapMarker }
  | { kind: 'cluster'; id: number; position: Point; pinCount: number };

export function createPinIndex(pins: MapMarker[]): PinIndex {
  const index: PinIndex = new Supercluster({
    radius: CLUSTER_RADIUS_POINTS,
    extent: 256,
    maxZoom: MAX_CLUSTER_ZOOM,
  });
  return index.load(
    pins.map((pin) => ({
      type: 'Feature',
      properties: { pin },
      geometry: { type: 'Point', coordinates: [pin.position.lng, pin.position.lat] },
    })),
  );
}

/** The pins and clusters in view, clustered more coarsely if there would be too many. */
export function getVisibleGroups(index: PinIndex, { bounds, zoom }: MapViewport): PinGroup[] {
  const features = index.getClusters(
    [bounds.west, bounds.south, bounds.east, bounds.north],
    Math.round(zoom),
  );
  if (features.length > MAX_VISIBLE_GROUPS)
    return getVisibleGroups(index, { bounds, zoom: zoom - 1 });

  return features.map(({ properties, geometry }) => {
    if ('pin' in properties) return { kind: 'pin', pin: properties.pin };
    const [lng = 0, lat = 0] = geometry.coordinates;
    return {
      kind: 'cluster',
      id: properties.cluster_id,
      position: { lat, lng },
      pinCount: properties.point_count,
    };
  });
}

export function getClusterPositions(index: PinIndex, clusterId: number): Point[] {
  return index.getLeaves(clusterId, Infinity).map((leaf) => leaf.properties.pin.position);
}
