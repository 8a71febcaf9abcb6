import { getDistanceMeters, type Point } from '../../src/lib/geo.ts';

const DETOUR_FACTOR = 1.25;
const METERS_PER_MINUTE = 78;
const CHANGE_MINUTES = 2;
const STEP_FREE_CHANGE_MINUTES = 5;

export function getWalkMeters(from: Point, to: Point): number {
  return Math.round(getDistanceMeters(from, to) * DETOUR_FACTOR);
}

export function getWalkMinutes(from: Point, to: Point): number {
  return Math.ceil(getWalkMeters(from, to) / METERS_PER_MINUTE);
}

export function getChangeMinutes(from: Point, to: Point, isStepFree: boolean): number {
  return getWalkMinutes(from, to) + (isStepFree ? STEP_FREE_CHANGE_MINUTES : CHANGE_MINUTES);
}
