import Supercluster from 'supercluster';

import { groupBy } from '@/lib/collections';
import { getPointOnCircle, scaleBounds, type Point } from '@/lib/geo';
import type { MapMarker, MapViewport } from '@/services/map-view';

const CLUSTER_RADIUS_POINTS = 48;
const MAX_CLUSTER_ZOOM = 17;
const SPREAD_RADIUS_METERS = 10;
/** Also mounts the pins just outside the viewport, and those beneath floating controls. */
const OVERSCAN_FACTOR = 1.5;

export type PinIndex = Supercluster<{ pin: MapMarker }>;

export type PinGroup =
  | { kind: 'pin'; pin: MapMarker }
  | { kind: 'cluster'; id: number; position: Point; pinCount: number };

/** Moves pins that share a position onto a small circle, so that each can be pressed. */
export function spreadPins(pins: MapMarker[]): MapMarker[] {
  const groups = groupBy(pins, ({ position }) => `${position.lat},${position.lng}`);
  return [...groups.values()].flatMap((group) =>
    group.length === 1
      ? group
      : group.map((pin, index) => ({
          ...pin,
          position: getPointOnCircle(pin.position, SPREAD_RADIUS_METERS, index / group.length),
        })),
  );
}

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

/** The pins and clusters in view, clustered more coarsely if there are more than `maxCount`. */
export function getVisibleGroups(
  index: PinIndex,
  { bounds, zoom }: MapViewport,
  maxCount: number,
): PinGroup[] {
  const { west, south, east, north } = scaleBounds(bounds, OVERSCAN_FACTOR);
  const features = index.getClusters([west, south, east, north], Math.round(zoom));
  if (features.length > maxCount && zoom > 0) {
    return getVisibleGroups(index, { bounds, zoom: zoom - 1 }, maxCount);
  }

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
