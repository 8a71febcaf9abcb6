import type { Journey, JourneyPage } from '@/api/types';
import { getLegLine, type LineIdentity } from '@/features/lines/line';
import { getMinutesBetween } from '@/lib/berlin-time';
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
function toItineraryLeg({ legs, departure, arrival }: Journey, sourceName: string): ItineraryLeg {
  const minutes = getMinutesBetween(
    legs[0]?.plannedDeparture ?? departure,
    legs.at(-1)?.plannedArrival ?? arrival,
  );
  if (legs.every((leg) => leg.walking)) {
    const distanceMeters = legs.reduce((total, leg) => total + (leg.distanceMeters ?? 0), 0);
    return { kind: 'walk', minutes, distanceMeters };
  }
  const lines = legs.flatMap((leg) => getLegLine(leg) ?? []);
  return { kind: 'transit', minutes, lines, sourceName };
}

/** The shortest journey that is not cancelled, or null if there is none. */
export function selectFastestLeg({ journeys, sourceName }: JourneyPage): ItineraryLeg | null {
  const legs = journeys
    .filter((journey) => !journey.legs.some((leg) => leg.cancelled))
    .map((journey) => toItineraryLeg(journey, sourceName));
  return legs.sort((first, second) => first.minutes - second.minutes)[0] ?? null;
}
