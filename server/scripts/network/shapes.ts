import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import simplify from 'simplify-js';

import { getDistanceMeters, type Point } from '../../src/lib/geo.ts';
import { projectPoint, unprojectPoint } from '../../src/lib/projection.ts';
import { getLengthMeters } from './polyline.ts';

const MAX_TERMINUS_DISTANCE_METERS = 300;
const DEVIATION_TOLERANCE_METERS = 30;

/** vbb-shapes stores each point as its difference from the previous one, in 1e-5 degrees. */
export function readShapes(packagesDirectory: string): Point[][] {
  const directory = join(packagesDirectory, 'vbb-shapes/data');
  return readdirSync(directory)
    .sort()
    .map((fileName) => {
      const deltas: [number, number][] = JSON.parse(
        readFileSync(join(directory, fileName), 'utf8'),
      );
      let [lat, lng] = [0, 0];
      return deltas.map(([latDelta, lngDelta]) => {
        lat += latDelta;
        lng += lngDelta;
        return { lat: lat / 1e5, lng: lng / 1e5 };
      });
    });
}

function isNear(first: Point | undefined, second: Point | undefined): boolean {
  return !!first && !!second && getDistanceMeters(first, second) < MAX_TERMINUS_DISTANCE_METERS;
}

/** The mean distance of `stops` from the shape is small only for the right route and direction. */
function measureDeviation(shape: Point[], stops: Point[]): number {
  let startIndex = 0;
  let totalMeters = 0;
  for (const stop of stops.slice(1, -1)) {
    const distances = shape.slice(startIndex).map((point) => getDistanceMeters(point, stop));
    const minimum = Math.min(...distances);
    startIndex += distances.indexOf(minimum);
    totalMeters += minimum;
  }
  return totalMeters / stops.length;
}

/**
 * Shapes are not linked to lines, so this finds the shortest one that passes `stops` in order.
 * The night bus above a U-Bahn line passes the same stops, on a longer route.
 */
export function findShape(shapes: Point[][], stops: Point[]): Point[] | undefined {
  const candidates = shapes
    .filter((shape) => isNear(shape[0], stops[0]) && isNear(shape.at(-1), stops.at(-1)))
    .map((shape) => ({ shape, deviation: measureDeviation(shape, stops) }));
  const minDeviation = Math.min(...candidates.map(({ deviation }) => deviation));
  return candidates
    .filter(({ deviation }) => deviation <= minDeviation + DEVIATION_TOLERANCE_METERS)
    .map(({ shape }) => shape)
    .sort((first, second) => getLengthMeters(first) - getLengthMeters(second))[0];
}

export function simplifyShape(shape: Point[], toleranceMeters: number): Point[] {
  return simplify(shape.map(projectPoint), toleranceMeters, true).map(unprojectPoint);
}
