import type { Point } from '../../src/lib/geo.ts';
import type { VbbStation } from '../../src/modules/stops/vbb-stations.ts';
import { findConnections, type ConnectionQuery, type Ride } from './connection-search.ts';
import { findNextRun, getPlannedMinute, listRuns, type Run } from './timetable.ts';
import { getChangeMinutes, getWalkMinutes } from './walking.ts';

export type Endpoint = Point | VbbStation;

export type JourneyQuery = ConnectionQuery & { origin: Endpoint; destination: Endpoint };

/** `walkMinutes` is the walk that leads to the ride. */
type ScheduledRide = Ride & Run & { walkMinutes: number };

/** A journey without rides is a walk. */
export type Journey = { departureMinute: number; arrivalMinute: number; rides: ScheduledRide[] };

export const SEARCH_MODES = ['departAt', 'departBefore', 'arriveBy'] as const;

export type SearchTime = { mode: (typeof SEARCH_MODES)[number]; minute: number };

const SEARCH_WINDOW_MINUTES = 360;
const CHANGE_PENALTY_MINUTES = 4;
const CHANGE_BUFFER_MINUTES = 1;
const WALK_ONLY_MINUTES = 6;
const MAX_WALK_ONLY_MINUTES = 45;

/** Takes the first run of each ride by planned times, so a delay can make a change tight. */
function scheduleRides(rides: Ride[], departureMinute: number, query: JourneyQuery): Journey {
  let position: Point = query.origin;
  let minute = departureMinute;
  const scheduledRides = rides.map((ride, index) => {
    const walkMinutes =
      index === 0
        ? getWalkMinutes(position, ride.from.station)
        : getChangeMinutes(position, ride.from.station, query.isStepFree);
    const readyMinute = minute + walkMinutes + (index === 0 ? 0 : CHANGE_BUFFER_MINUTES);
    const run = findNextRun({ route: ride.route, stop: ride.from }, readyMinute);
    minute = getPlannedMinute(run, ride.to);
    position = ride.to.station;
    return { ...ride, ...run, walkMinutes };
  });
  const arrivalMinute = minute + getWalkMinutes(position, query.destination);
  return { departureMinute, arrivalMinute, rides: scheduledRides };
}

function listJourneys(rides: Ride[], aroundMinute: number, query: JourneyQuery): Journey[] {
  const [firstRide] = rides;
  if (!firstRide) return [];
  const { route, from } = firstRide;
  const walkMinutes = getWalkMinutes(query.origin, from.station);
  return listRuns(
    { route, stop: from },
    aroundMinute - SEARCH_WINDOW_MINUTES,
    aroundMinute + SEARCH_WINDOW_MINUTES,
  ).map((run) => scheduleRides(rides, getPlannedMinute(run, from) - walkMinutes, query));
}

function getPenalizedArrival({ arrivalMinute, rides }: Journey): number {
  return arrivalMinute + rides.length * CHANGE_PENALTY_MINUTES;
}

/** Drops a journey if another leaves no earlier and arrives no later. Sorts by departure. */
function removeDominated(journeys: Journey[]): Journey[] {
  const latestFirst = journeys.toSorted(
    (first, second) =>
      second.departureMinute - first.departureMinute ||
      getPenalizedArrival(first) - getPenalizedArrival(second),
  );
  const remainingJourneys: Journey[] = [];
  for (const journey of latestFirst) {
    const [nextJourney] = remainingJourneys;
    if (!nextJourney || getPenalizedArrival(journey) < getPenalizedArrival(nextJourney)) {
      remainingJourneys.unshift(journey);
    }
  }
  return remainingJourneys;
}

export function searchJourneys(query: JourneyQuery, time: SearchTime, count: number): Journey[] {
  const { mode, minute } = time;
  const journeys = removeDominated(
    findConnections(query).flatMap((rides) => listJourneys(rides, minute, query)),
  );

  const walkMinutes = getWalkMinutes(query.origin, query.destination);
  const isWalkingBest =
    walkMinutes <= WALK_ONLY_MINUTES ||
    (walkMinutes <= MAX_WALK_ONLY_MINUTES &&
      journeys.every((journey) => journey.arrivalMinute - journey.departureMinute >= walkMinutes));
  if (isWalkingBest) {
    return [scheduleRides([], mode === 'departAt' ? minute : minute - walkMinutes, query)];
  }

  if (mode === 'departAt') {
    return journeys.filter((journey) => journey.departureMinute >= minute).slice(0, count);
  }
  return journeys
    .filter((journey) =>
      mode === 'arriveBy' ? journey.arrivalMinute <= minute : journey.departureMinute < minute,
    )
    .slice(-count);
}
