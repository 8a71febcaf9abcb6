import { and, between, isNull } from 'drizzle-orm';
import Flatbush from 'flatbush';

import type { Database } from '../../db/client.ts';
import { stops } from '../../db/schema/stops.ts';
import { getBoundsAround, getDistanceMeters, type Bounds, type Point } from '../../lib/geo.ts';
import { toStop } from './stop-row.ts';
import type { NearbyStop, Stop } from './stops-schemas.ts';

const NEARBY_RADIUS_METERS = 1000;
const NEARBY_STOP_COUNT = 10;
const STATION_RADIUS_METERS = 1500;
const STATION_COUNT = 3;
const RAIL_STATION_COUNT = 2;

type StopDistance = { stop: Stop; distanceMeters: number };

function compareByDistance(first: StopDistance, second: StopDistance): number {
  return first.distanceMeters - second.distanceMeters;
}

function selectWithinRadius(
  candidates: Stop[],
  centre: Point,
  radiusMeters: number,
): StopDistance[] {
  return candidates
    .map((stop) => ({ stop, distanceMeters: Math.round(getDistanceMeters(centre, stop)) }))
    .filter(({ distanceMeters }) => distanceMeters <= radiusMeters)
    .sort(compareByDistance);
}

function toNearbyStop({ stop, distanceMeters }: StopDistance): NearbyStop {
  return { ...stop, distanceMeters };
}

export async function findNearbyStops(database: Database, centre: Point): Promise<NearbyStop[]> {
  const { south, west, north, east } = getBoundsAround(centre, NEARBY_RADIUS_METERS);
  const rows = await database
    .select()
    .from(stops)
    .where(
      and(
        between(stops.lat, south, north),
        between(stops.lng, west, east),
        isNull(stops.parentStopId),
      ),
    );
  const nearbyStops = selectWithinRadius(rows.map(toStop), centre, NEARBY_RADIUS_METERS);
  return nearbyStops.slice(0, NEARBY_STOP_COUNT).map(toNearbyStop);
}

function isRailStation({ stop: { products } }: StopDistance): boolean {
  return products.includes('subway') || products.includes('suburban');
}

/** The search returns its results in the order of `indexedStops`. */
function createBoundsSearch(indexedStops: Stop[]): (bounds: Bounds) => Stop[] {
  if (indexedStops.length === 0) return () => [];

  const tree = new Flatbush(indexedStops.length);
  for (const { lat, lng } of indexedStops) tree.add(lng, lat);
  tree.finish();
  return ({ south, west, north, east }) =>
    tree
      .search(west, south, east, north)
      .sort((first, second) => first - second)
      .map((index) => indexedStops[index])
      .filter((stop) => stop !== undefined);
}

/**
 * Reads the stops once and returns a synchronous lookup for many points. It gives up to three
 * stops within 1.5 km, nearest first, among them the two nearest U-Bahn or S-Bahn stations.
 */
export async function loadNearestStationFinder(
  database: Database,
): Promise<(point: Point) => NearbyStop[]> {
  const rows = await database
    .select()
    .from(stops)
    .where(isNull(stops.parentStopId))
    .orderBy(stops.stopId);
  const servedStops = rows.map(toStop).filter((stop) => stop.lines.length > 0);
  const searchBounds = createBoundsSearch(servedStops);

  return (point) => {
    const candidates = searchBounds(getBoundsAround(point, STATION_RADIUS_METERS));
    const nearbyStops = selectWithinRadius(candidates, point, STATION_RADIUS_METERS);
    const railStations = nearbyStops.filter(isRailStation).slice(0, RAIL_STATION_COUNT);
    return [...new Set([...railStations, ...nearbyStops])]
      .slice(0, STATION_COUNT)
      .sort(compareByDistance)
      .map(toNearbyStop);
  };
}
