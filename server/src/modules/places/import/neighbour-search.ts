import Flatbush from 'flatbush';

import type { Point } from '../../../lib/geo.ts';
import { projectPoint } from '../../../lib/projection.ts';

/** Returns up to `limit` items within `radiusMeters` of `centre`, nearest first. */
type NeighbourSearch<T> = (centre: Point, radiusMeters: number, limit?: number) => T[];

export function createNeighbourSearch<T extends Point>(items: T[]): NeighbourSearch<T> {
  if (items.length === 0) return () => [];

  const tree = new Flatbush(items.length);
  for (const item of items) {
    const { x, y } = projectPoint(item);
    tree.add(x, y);
  }
  tree.finish();
  return (centre, radiusMeters, limit) => {
    const { x, y } = projectPoint(centre);
    return tree.neighbors(x, y, limit, radiusMeters).flatMap((index) => items[index] ?? []);
  };
}
