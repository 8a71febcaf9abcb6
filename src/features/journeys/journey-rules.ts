import type { Journey, Leg } from '@/api/types';
import { MINUTE_MS, toEpochMs } from '@/lib/berlin-time';

import { getEndpointKey, type Endpoint, type JourneyPlan } from './endpoint';

/** A change is tight if delays leave less than this after the walk between the two vehicles. */
const TIGHT_CHANGE_MS = 2 * MINUTE_MS;

export type JourneyProblem = {
  kind: 'cancelled' | 'tight' | 'missed';
  /** The leg that is cancelled, or that is hard or impossible to catch. */
  leg: Leg;
  /** Where and when a search for alternatives starts. */
  from: Endpoint;
  departAt: number;
};

export function getRides(journey: Journey): Leg[] {
  return journey.legs.filter((leg) => !leg.walking);
}

export function getLegEnd(leg: Leg, end: 'origin' | 'destination'): Endpoint {
  const [lat = 0, lng = 0] = leg.polyline.at(end === 'origin' ? 0 : -1) ?? [];
  return { name: leg[end], stopId: leg[`${end}StopId`], lat, lng };
}

function getPlannedDurationMs(leg: Leg): number {
  return toEpochMs(leg.plannedArrival) - toEpochMs(leg.plannedDeparture);
}

function getChangeRisk(legs: Leg[], arriving: Leg, departing: Leg): 'tight' | 'missed' | undefined {
  const walks = legs.slice(legs.indexOf(arriving) + 1, legs.indexOf(departing));
  const walkMs = walks.reduce((sum, walk) => sum + getPlannedDurationMs(walk), 0);
  const spareMs = toEpochMs(departing.departure) - toEpochMs(arriving.arrival) - walkMs;
  const plannedSpareMs =
    toEpochMs(departing.plannedDeparture) - toEpochMs(arriving.plannedArrival) - walkMs;
  if (spareMs >= plannedSpareMs || spareMs >= TIGHT_CHANGE_MS) return undefined;
  return spareMs < 0 ? 'missed' : 'tight';
}

export function findProblems(journey: Journey): JourneyProblem[] {
  const rides = getRides(journey);
  return rides.flatMap((leg, index): JourneyProblem[] => {
    const previousRide = rides[index - 1];
    const risk =
      previousRide && !previousRide.cancelled
        ? getChangeRisk(journey.legs, previousRide, leg)
        : undefined;
    const kind = leg.cancelled ? 'cancelled' : risk;
    if (!kind) return [];
    const from = previousRide ? getLegEnd(previousRide, 'destination') : getLegEnd(leg, 'origin');
    return [
      { kind, leg, from, departAt: toEpochMs(previousRide?.arrival ?? leg.plannedDeparture) },
    ];
  });
}

/** True for a ride that is due to run and has no live time. */
export function isScheduledOnly(ride: Leg): boolean {
  return !ride.cancelled && ride.delaySeconds === undefined;
}

export function toPlannedLeg({ delaySeconds, arrivalDelaySeconds, stopovers, ...leg }: Leg): Leg {
  return {
    ...leg,
    departure: leg.plannedDeparture,
    arrival: leg.plannedArrival,
    stopovers: stopovers.map(({ when, delaySeconds, ...stopover }) => stopover),
  };
}

/** Drops live times and remarks. A known cancellation stays, since it is never hidden. */
export function toPlannedJourney(journey: Journey): Journey {
  const legs = journey.legs.map((leg) => ({ ...toPlannedLeg(leg), remarks: [] }));
  return {
    ...journey,
    legs,
    departure: legs[0]?.departure ?? journey.departure,
    arrival: legs.at(-1)?.arrival ?? journey.arrival,
  };
}

/** Identifies a journey across searches, whatever its delays, walks and refresh token. */
export function getJourneyKey(journey: Journey): string {
  return getRides(journey)
    .map((ride) =>
      [
        ride.lineName,
        ride.originStopId,
        ride.destinationStopId,
        toEpochMs(ride.plannedDeparture),
      ].join(' '),
    )
    .join(', ');
}

export function getPlanKey({ from, to, stepFree, journey }: JourneyPlan): string {
  const journeyKey = getJourneyKey(journey) || journey.departure;
  return [getEndpointKey(from), getEndpointKey(to), stepFree, journeyKey].join(' | ');
}
