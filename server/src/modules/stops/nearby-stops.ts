import { and, between, isNull } from 'drizzle-orm';

import type { Database } from '../../db/client.ts';
import { stops } from '../../db/schema/stops.ts';
import { getBoundsAround, getDistanceMeters, isInsideBounds, type Point } from '../../lib/geo.ts';
import { toStop } from './stop-row.ts';
import type { NearbyStop, Stop } from './stops-schemas.ts';

const NEARBY_RADIUS_METERS = 1000;
const NEARBY_STOP_COUNT = 10;
const STATION_RADIUS_METERS = 1500;
const STATION_COUNT = 3;
const RAIL_STATION_COUNT = 2;

function compareByDistance(first: NearbyStop, second: NearbyStop): number {
  return first.distanceMeters - second.distanceMeters;
}

function selectWithinRadius(candidates: Stop[], centre: Point, radiusMeters: number): NearbyStop[] {
  const bounds = getBoundsAround(centre, radiusMeters);
  return candidates
    .filter((stop) => isInsideBounds(stop, bounds))
    .map((stop) => ({ ...stop, distanceMeters: Math.round(getDistanceMeters(centre, stop)) }))
    .filter((stop) => stop.distanceMeters <= radiusMeters)
    .sort(compareByDistance);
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
  return nearbyStops.slice(0, NEARBY_STOP_COUNT);
}

function isRailStation({ products }: Stop): boolean {
  return products.includes('subway') || products.includes('suburban');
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

  return (point) => {
    const nearbyStops = selectWithinRadius(servedStops, point, STATION_RADIUS_METERS);
    const railStations = nearbyStops.filter(isRailStation).slice(0, RAIL_STATION_COUNT);
    return [...new Set([...railStations, ...nearbyStops])]
      .slice(0, STATION_COUNT)
      .sort(compareByDistance);
  };
}
