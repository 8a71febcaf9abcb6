import type { Journey, JourneyPage } from '@/api/types';
import { toPlannedJourney } from '@/features/journeys/journey-rules';
import { getLegLine, type LineIdentity } from '@/features/lines/line';
import { getMinutesBetween, toEpochMs } from '@/lib/berlin-time';
import { getDistanceMeters, getWalkingMinutes, type Point } from '@/lib/geo';

const MIN_TRANSIT_DISTANCE_METERS = 1200;
const TRANSIT_METERS_PER_MINUTE = 250;

/** The way between two stops. An "estimate" is a transit leg without a timetable answer. */
export type ItineraryLeg =
  | { kind: 'walk' | 'estimate'; minutes: number; distanceMeters: number }
  | { kind: 'transit'; minutes: number; lines: LineIdentity[]; sourceName: string };

export function estimateLeg(from: Point, to: Point): ItineraryLeg {
  const distanceMeters = getDistanceMeters(from, to);
  if (distanceMeters < MIN_TRANSIT_DISTANCE_METERS) {
    return { kind: 'walk', minutes: getWalkingMinutes(distanceMeters), distanceMeters };
  }
  const minutes = Math.round(distanceMeters / TRANSIT_METERS_PER_MINUTE);
  return { kind: 'estimate', minutes, distanceMeters };
}

/** Uses planned times, because the leg is cached for longer than a delay stays valid. */
function toItineraryLeg(journey: Journey, departAt: number, sourceName: string): ItineraryLeg {
  const { legs, departure, arrival } = toPlannedJourney(journey);
  // A delayed journey can have a planned departure before `departAt`.
  const minutes = getMinutesBetween(Math.min(departAt, toEpochMs(departure)), arrival);
  if (legs.every((leg) => leg.walking)) {
    const distanceMeters = legs.reduce((total, leg) => total + (leg.distanceMeters ?? 0), 0);
    return { kind: 'walk', minutes, distanceMeters };
  }
  const lines = legs.flatMap((leg) => getLegLine(leg) ?? []);
  return { kind: 'transit', minutes, lines, sourceName };
}

/**
 * The earliest arrival that is not cancelled, or null if there is none. Its minutes count from
 * `departAt` (epoch milliseconds), so they include the wait.
 */
export function selectEarliestLeg(
  { journeys, sourceName }: JourneyPage,
  departAt: number,
): ItineraryLeg | null {
  const legs = journeys
    .filter((journey) => !journey.legs.some((leg) => leg.cancelled))
    .map((journey) => toItineraryLeg(journey, departAt, sourceName));
  return legs.sort((first, second) => first.minutes - second.minutes)[0] ?? null;
}
