import type { Point } from '../../src/lib/geo.ts';
import { formatWallClock } from './clock.ts';
import type { Ride } from './connection-search.ts';
import {
  formatOccupancy,
  formatPassList,
  formatPlatform,
  formatPolyline,
  formatProduct,
  formatStopEvent,
  getPlatformPosition,
} from './format-vehicle.ts';
import type { Endpoint, Journey, JourneyQuery } from './journey-search.ts';
import { formatRideMessages } from './messages.ts';
import type { RouteStop } from './network.ts';
import { getRunStatus } from './realtime.ts';
import { readLanguage } from './request.ts';
import { formatRunReference, getPlannedMinute, type Run } from './timetable.ts';
import { getWalkMeters } from './walking.ts';

const MIN_CHANGE_METERS = 60;
const FARES = {
  city: { zones: 'A-B', price: 400 },
  surroundings: { zones: 'A-B-C', price: 500 },
};

type WalkEnd = { position: Point; location: object };

function toWalkEnd(endpoint: Endpoint): WalkEnd {
  const { lat, lng } = endpoint;
  const identity =
    'stopId' in endpoint
      ? { type: 'ST', name: endpoint.vbbName, extId: endpoint.stopId }
      : { type: 'ADR', name: `${lat.toFixed(6)}, ${lng.toFixed(6)}` };
  return { position: endpoint, location: { ...identity, lat, lon: lng } };
}

function toPlatformWalkEnd(stop: RouteStop): WalkEnd {
  const location = { type: 'ST', ...formatPlatform(stop) };
  return { position: getPlatformPosition(stop), location };
}

function formatWalk(from: WalkEnd, to: WalkEnd, startMinute: number, minutes: number): object[] {
  if (minutes === 0) return [];
  const walk = {
    type: 'WALK',
    name: 'Fußweg',
    duration: `PT${minutes}M`,
    dist: Math.max(MIN_CHANGE_METERS, getWalkMeters(from.position, to.position)),
    Origin: { ...from.location, ...formatWallClock(startMinute) },
    Destination: { ...to.location, ...formatWallClock(startMinute + minutes) },
  };
  return [walk];
}

function getRideStops({ route, from, to }: Ride): RouteStop[] {
  return route.stops.slice(from.index, to.index + 1);
}

function formatRide(ride: Ride & Run, parameters: URLSearchParams): object {
  const { route, from, to } = ride;
  const stops = getRideStops(ride);
  const [Origin, Destination] = [from, to].map((stop) => ({
    type: 'ST',
    routeIdx: stop.index,
    ...formatPlatform(stop),
    ...formatStopEvent(ride, stop),
  }));
  return {
    type: 'JNY',
    name: route.name,
    direction: route.direction,
    duration: `PT${to.offset - from.offset}M`,
    cancelled: getRunStatus(ride).isCancelled,
    Origin,
    Destination,
    JourneyDetailRef: { ref: formatRunReference(ride) },
    Product: [formatProduct(route)],
    Occupancy: formatOccupancy(ride),
    Stops: parameters.get('passlist') === '1' ? formatPassList(ride, stops) : undefined,
    PolylineGroup: formatPolyline(stops, parameters),
    Messages: formatRideMessages(route, stops, [from, to], readLanguage(parameters)),
  };
}

function formatLegs(journey: Journey, query: JourneyQuery, parameters: URLSearchParams): object[] {
  let walkStart = toWalkEnd(query.origin);
  let minute = journey.departureMinute;
  const legs: object[] = [];
  for (const ride of journey.rides) {
    legs.push(...formatWalk(walkStart, toPlatformWalkEnd(ride.from), minute, ride.walkMinutes));
    legs.push(formatRide(ride, parameters));
    walkStart = toPlatformWalkEnd(ride.to);
    minute = getPlannedMinute(ride, ride.to);
  }
  const lastWalkMinutes = journey.arrivalMinute - minute;
  return [...legs, ...formatWalk(walkStart, toWalkEnd(query.destination), minute, lastWalkMinutes)];
}

function formatFare(rides: Ride[]): object {
  const isInBerlin = rides.flatMap(getRideStops).every((stop) => stop.station.isInBerlin);
  const { zones, price } = isInBerlin ? FARES.city : FARES.surroundings;
  const ticket = {
    name: `Berlin Tarifgebiet ${zones}: Einzelfahrausweis`,
    desc: `Via: Berlin ${zones.replaceAll('-', '')}`,
    fareItem: [{ name: 'Regeltarif', price, cur: 'EUR' }],
  };
  return { fareSetItem: [ticket] };
}

export function formatJourney(
  journey: Journey,
  query: JourneyQuery,
  parameters: URLSearchParams,
): object {
  const { departureMinute, arrivalMinute, rides } = journey;
  return {
    duration: `PT${arrivalMinute - departureMinute}M`,
    transferCount: rides.length > 1 ? rides.length - 1 : undefined,
    LegList: { Leg: formatLegs(journey, query, parameters) },
    TariffResult: rides.length > 0 ? formatFare(rides) : undefined,
  };
}
