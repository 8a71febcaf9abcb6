import type { Polyline } from '@/api/types';

export type Point = { lat: number; lng: number };
export type Bounds = { south: number; west: number; north: number; east: number };

const EARTH_RADIUS_METERS = 6_371_000;
const WALKING_METERS_PER_MINUTE = 80;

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

export function getWalkingMinutes(distanceMeters: number): number {
  return Math.max(1, Math.round(distanceMeters / WALKING_METERS_PER_MINUTE));
}

/** Four decimals (about 11 m): the precision with which coordinates leave the phone. */
export function roundPoint({ lat, lng }: Point): Point {
  return { lat: Number(lat.toFixed(4)), lng: Number(lng.toFixed(4)) };
}

export function hasPosition<T extends Partial<Point>>(value: T): value is T & Point {
  return value.lat !== undefined && value.lng !== undefined;
}

export function toPoints(polyline: Polyline): Point[] {
  return polyline.map(([lat, lng]) => ({ lat, lng }));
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

export function getBoundsCentre({ south, west, north, east }: Bounds): Point {
  return { lat: (south + north) / 2, lng: (west + east) / 2 };
}

export function isInBounds({ lat, lng }: Point, { south, west, north, east }: Bounds): boolean {
  return lat >= south && lat <= north && lng >= west && lng <= east;
}

/** Multiplies the width and the height by `factor`, around the same centre. */
export function scaleBounds(bounds: Bounds, factor: number): Bounds {
  const { lat, lng } = getBoundsCentre(bounds);
  const latDelta = (bounds.north - lat) * factor;
  const lngDelta = (bounds.east - lng) * factor;
  return {
    south: lat - latDelta,
    west: lng - lngDelta,
    north: lat + latDelta,
    east: lng + lngDelta,
  };
}

/** The point on the circle around `centre`, `turnFraction` of a turn clockwise from north. */
export function getPointOnCircle(centre: Point, radiusMeters: number, turnFraction: number): Point {
  const { north, east } = getBoundsAround(centre, radiusMeters);
  const angle = 2 * Math.PI * turnFraction;
  return {
    lat: centre.lat + (north - centre.lat) * Math.cos(angle),
    lng: centre.lng + (east - centre.lng) * Math.sin(angle),
  };
}

/** The bounding box of one or more points, widened to at least `minRadiusMeters`. */
export function getBoundsOf(points: Point[], minRadiusMeters = 200): Bounds {
  const lats = points.map((point) => point.lat);
  const lngs = points.map((point) => point.lng);
  const [south, north] = [Math.min(...lats), Math.max(...lats)];
  const [west, east] = [Math.min(...lngs), Math.max(...lngs)];
  const centre = getBoundsCentre({ south, west, north, east });
  const minimum = getBoundsAround(centre, minRadiusMeters);
  return {
    south: Math.min(south, minimum.south),
    west: Math.min(west, minimum.west),
    north: Math.max(north, minimum.north),
    east: Math.max(east, minimum.east),
  };
}
