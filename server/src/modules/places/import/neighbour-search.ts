import Flatbush from 'flatbush';

import { CITY_CENTRE } from '../../../city.ts';
import { EARTH_RADIUS_METERS, type Point } from '../../../lib/geo.ts';

const METERS_PER_LAT_DEGREE = (EARTH_RADIUS_METERS * Math.PI) / 180;
const METERS_PER_LNG_DEGREE = METERS_PER_LAT_DEGREE * Math.cos((CITY_CENTRE.lat * Math.PI) / 180);

/** Returns up to `limit` items within `radiusMeters` of `centre`, nearest first. */
type NeighbourSearch<T> = (centre: Point, radiusMeters: number, limit?: number) => T[];

/** Plane coordinates in metres, within 3% of the true distances across the region. */
export function projectPoint({ lat, lng }: Point): [x: number, y: number] {
  return [lng * METERS_PER_LNG_DEGREE, lat * METERS_PER_LAT_DEGREE];
}

export function createNeighbourSearch<T extends Point>(items: T[]): NeighbourSearch<T> {
  if (items.length === 0) return () => [];

  const tree = new Flatbush(items.length);
  for (const item of items) tree.add(...projectPoint(item));
  tree.finish();
  return (centre, radiusMeters, limit) =>
    tree
      .neighbors(...projectPoint(centre), limit, radiusMeters)
      .flatMap((index) => items[index] ?? []);
}
