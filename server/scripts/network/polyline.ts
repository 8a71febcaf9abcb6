import { getDistanceMeters, type Point } from '../../src/lib/geo.ts';

export type Polyline = [lat: number, lng: number][];

export function toPoints(polyline: Polyline): Point[] {
  return polyline.map(([lat, lng]) => ({ lat, lng }));
}

export function toPolyline(points: Point[]): Polyline {
  return points.map(({ lat, lng }) => [Number(lat.toFixed(5)), Number(lng.toFixed(5))]);
}

/** Cuts `points` into one segment per pair of consecutive `stops`. Both start and end together. */
export function splitAtStops(points: Point[], stops: Point[]): Point[][] {
  let startIndex = 0;
  return stops.slice(1).map((stop, segmentIndex) => {
    const remainingPoints = points.slice(startIndex);
    if (segmentIndex === stops.length - 2) return remainingPoints;

    const distances = remainingPoints.map((point) => getDistanceMeters(point, stop));
    const nearestIndex = distances.indexOf(Math.min(...distances));
    startIndex += nearestIndex;
    return remainingPoints.slice(0, nearestIndex + 1);
  });
}

export function joinSegments(segments: Point[][]): Point[] {
  return segments.flatMap((segment, index) => (index === 0 ? segment : segment.slice(1)));
}

export function getLengthMeters(points: Point[]): number {
  return points.reduce(
    (total, point, index) => total + getDistanceMeters(points[index - 1] ?? point, point),
    0,
  );
}
