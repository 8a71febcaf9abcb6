import { CITY_CENTRE } from '../city.ts';
import { EARTH_RADIUS_METERS, type Point } from './geo.ts';

type PlanePoint = { x: number; y: number };

const METERS_PER_LAT_DEGREE = (EARTH_RADIUS_METERS * Math.PI) / 180;
const METERS_PER_LNG_DEGREE = METERS_PER_LAT_DEGREE * Math.cos((CITY_CENTRE.lat * Math.PI) / 180);

/** Plane coordinates in metres, within 3% of the true distances across the region. */
export function projectPoint({ lat, lng }: Point): PlanePoint {
  return { x: lng * METERS_PER_LNG_DEGREE, y: lat * METERS_PER_LAT_DEGREE };
}

export function unprojectPoint({ x, y }: PlanePoint): Point {
  return { lat: y / METERS_PER_LAT_DEGREE, lng: x / METERS_PER_LNG_DEGREE };
}
