import { getDistanceMeters, type Bounds, type Point } from '../../lib/geo.ts';

export function getBounds(points: Point[]): Bounds {
  const bounds = { south: Infinity, west: Infinity, north: -Infinity, east: -Infinity };
  for (const { lat, lng } of points) {
    bounds.south = Math.min(bounds.south, lat);
    bounds.west = Math.min(bounds.west, lng);
    bounds.north = Math.max(bounds.north, lat);
    bounds.east = Math.max(bounds.east, lng);
  }
  return bounds;
}

/** The centre of the bounding box, at OpenStreetMap's precision of 7 decimals. */
export function getCentre(points: Point[]): Point {
  const { south, west, north, east } = getBounds(points);
  const getMean = (a: number, b: number): number => Math.round(((a + b) / 2) * 1e7) / 1e7;
  return { lat: getMean(south, north), lng: getMean(west, east) };
}

/** The point nearest to the centre, which, unlike the centre, lies on a curved street. */
export function getCentralPoint(points: Point[]): Point {
  const centre = getCentre(points);
  const { lat, lng } = points.reduce((nearest, point) =>
    getDistanceMeters(centre, point) < getDistanceMeters(centre, nearest) ? point : nearest,
  );
  return { lat, lng };
}
