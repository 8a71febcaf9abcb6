export type Point = { lat: number; lng: number };
export type Bounds = { south: number; west: number; north: number; east: number };

export const EARTH_RADIUS_METERS = 6_371_000;

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Haversine distance. */
export function getDistanceMeters(from: Point, to: Point): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** The bounding box of the circle around `centre`. */
export function getBoundsAround(centre: Point, radiusMeters: number): Bounds {
  const latDelta = radiusMeters / toRadians(EARTH_RADIUS_METERS);
  const lngDelta = latDelta / Math.cos(toRadians(centre.lat));
  return {
    south: centre.lat - latDelta,
    west: centre.lng - lngDelta,
    north: centre.lat + latDelta,
    east: centre.lng + lngDelta,
  };
}

export function isInsideBounds({ lat, lng }: Point, bounds: Bounds): boolean {
  return lat >= bounds.south && lat <= bounds.north && lng >= bounds.west && lng <= bounds.east;
}
