import type { Product } from '../../src/city.ts';
import { getDistanceMeters, type Point } from '../../src/lib/geo.ts';
import type { VbbStation } from '../../src/modules/stops/vbb-stations.ts';
import { hasLiftOutage } from './messages.ts';
import {
  getCalls,
  isRailRoute,
  railStations,
  type Call,
  type Route,
  type RouteStop,
} from './network.ts';
import { getChangeMinutes, getWalkMinutes } from './walking.ts';

export type Ride = { route: Route; from: RouteStop; to: RouteStop };

export type ConnectionQuery = {
  origin: Point;
  destination: Point;
  products: Product[];
  isStepFree: boolean;
};

/** Rides without times. `cost` is the travel time in minutes plus the penalties for walks and changes. */
type Connection = { station: VbbStation; rides: Ride[]; cost: number };

const MAX_RIDE_COUNT = 4;
const WALK_COST_FACTOR = 2;
const CHANGE_PENALTY_MINUTES = 7;
/** Below the cost of a change, so that no alternative changes trains along the same track. */
const ALTERNATIVE_MARGIN_MINUTES = 6;
const ALTERNATIVES_PER_STATION = 6;
const MAX_ACCESS_METERS = 5000;
const ACCESS_MARGIN_METERS = 300;
const MAX_CHANGE_METERS = 450;

function findStationsWithin(stations: VbbStation[], point: Point, meters: number): VbbStation[] {
  return stations.filter((station) => getDistanceMeters(station, point) <= meters);
}

const changeStations = new Map(
  railStations.map((station) => [
    station,
    findStationsWithin(railStations, station, MAX_CHANGE_METERS),
  ]),
);

function isUsable(call: Call, { products, isStepFree }: ConnectionQuery): boolean {
  const { route } = call;
  return (
    isRailRoute(route) && products.includes(route.product) && !(isStepFree && hasLiftOutage(call))
  );
}

function getUsableCalls(station: VbbStation, query: ConnectionQuery): Call[] {
  return getCalls(station.stopId).filter((call) => isUsable(call, query));
}

/** The station at `point`, else the nearest one and those hardly farther. */
function findAccessStations(point: Point, query: ConnectionQuery): VbbStation[] {
  const stations = findStationsWithin(railStations, point, MAX_ACCESS_METERS).filter(
    (station) => getUsableCalls(station, query).length > 0,
  );
  const nearestMeters = Math.min(...stations.map((station) => getDistanceMeters(station, point)));
  return findStationsWithin(stations, point, nearestMeters && nearestMeters + ACCESS_MARGIN_METERS);
}

function selectCheapest(connections: Connection[]): Connection[] {
  const minCost = Math.min(...connections.map(({ cost }) => cost));
  return connections
    .filter(({ cost }) => cost <= minCost + ALTERNATIVE_MARGIN_MINUTES)
    .sort((first, second) => first.cost - second.cost)
    .slice(0, ALTERNATIVES_PER_STATION);
}

/** Every connection that adds one ride from the connection's station. */
function addRide({ station, rides, cost }: Connection, query: ConnectionQuery): Connection[] {
  return getUsableCalls(station, query).flatMap(({ route, stop: from }) =>
    route.stops
      .slice(from.index + 1)
      .filter((stop) => isUsable({ route, stop }, query))
      .map((to) => ({
        station: to.station,
        rides: [...rides, { route, from, to }],
        cost: cost + to.offset - from.offset,
      })),
  );
}

function addChange({ station, rides, cost }: Connection, isStepFree: boolean): Connection[] {
  return (changeStations.get(station) ?? []).map((nextStation) => ({
    station: nextStation,
    rides,
    cost: cost + getChangeMinutes(station, nextStation, isStepFree) + CHANGE_PENALTY_MINUTES,
  }));
}

/** The best sequence of U-Bahn and S-Bahn rides, and those that are nearly as good. */
export function findConnections(query: ConnectionQuery): Ride[][] {
  const { origin, destination, isStepFree } = query;
  const connectionsByStation = new Map<VbbStation, Connection[]>();
  let frontier: Connection[] = findAccessStations(origin, query).map((station) => ({
    station,
    rides: [],
    cost: getWalkMinutes(origin, station) * WALK_COST_FACTOR,
  }));

  for (let rideCount = 1; rideCount <= MAX_RIDE_COUNT; rideCount += 1) {
    for (const connection of frontier.flatMap((previous) => addRide(previous, query))) {
      const known = connectionsByStation.get(connection.station) ?? [];
      if (connection.cost > (known[0]?.cost ?? Infinity) + ALTERNATIVE_MARGIN_MINUTES) continue;
      connectionsByStation.set(connection.station, selectCheapest([...known, connection]));
    }
    frontier = [...connectionsByStation.values()]
      .flat()
      .filter(({ rides }) => rides.length === rideCount)
      .flatMap((connection) => addChange(connection, isStepFree));
  }

  const completeConnections = findAccessStations(destination, query)
    .flatMap((station) => connectionsByStation.get(station) ?? [])
    .map((connection) => ({
      ...connection,
      cost: connection.cost + getWalkMinutes(connection.station, destination) * WALK_COST_FACTOR,
    }));
  return selectCheapest(completeConnections).map(({ rides }) => rides);
}
