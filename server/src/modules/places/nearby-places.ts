import { setImmediate } from 'node:timers/promises';

import { and, between, eq, lte, sql, type SQL } from 'drizzle-orm';

import type { Database } from '../../db/client.ts';
import { places } from '../../db/schema/places.ts';
import { EARTH_RADIUS_METERS, getBoundsAround, type Point } from '../../lib/geo.ts';
import { isOpenAt } from '../../lib/opening-hours.ts';
import type { NearbyPlace, PlaceCategory } from './places-schemas.ts';

const RESULT_LIMIT = 100;
const INNER_RADIUS_FRACTION = 1 / 3;
const EVALUATIONS_PER_TICK = 20;

type NearbyQuery = Point & { radius: number; category: PlaceCategory; openNow?: boolean };

/** Haversine distance in metres. */
function selectDistance({ lat, lng }: Point): SQL<number> {
  return sql`2 * ${EARTH_RADIUS_METERS}::float8 * asin(sqrt(
    sin(radians(${places.lat} - ${lat}) / 2) ^ 2
    + cos(radians(${lat})) * cos(radians(${places.lat})) * sin(radians(${places.lng} - ${lng}) / 2) ^ 2
  ))`;
}

async function findWithinRadius(
  database: Database,
  query: NearbyQuery,
  now: Date,
): Promise<NearbyPlace[]> {
  const bounds = getBoundsAround(query, query.radius);
  const distance = selectDistance(query).as('distance');
  const { placeId, name, category, lat, lng, details } = places;
  const selection = database
    .select({ placeId, name, category, lat, lng, details, distance })
    .from(places)
    .where(
      and(
        eq(category, query.category),
        between(lat, bounds.south, bounds.north),
        between(lng, bounds.west, bounds.east),
        lte(distance.sql, query.radius),
        query.openNow ? sql`${details} ? 'openingHours'` : undefined,
      ),
    )
    .orderBy(distance, placeId);
  const rows = await (query.openNow ? selection : selection.limit(RESULT_LIMIT));

  const nearbyPlaces: NearbyPlace[] = [];
  for (const [index, { details, distance, ...place }] of rows.entries()) {
    const openNow = details.openingHours ? isOpenAt(details.openingHours, now) : undefined;
    if (openNow || !query.openNow) {
      nearbyPlaces.push({ ...place, ...details, distanceMeters: Math.round(distance), openNow });
    }
    if (nearbyPlaces.length === RESULT_LIMIT) break;
    // An uncached value takes a millisecond to parse, so other requests run in between.
    if ((index + 1) % EVALUATIONS_PER_TICK === 0) await setImmediate();
  }
  return nearbyPlaces;
}

/** In a dense area a part of the radius fills the limit, at a fraction of the cost. */
export async function findNearbyPlaces(
  database: Database,
  query: NearbyQuery,
  now: Date,
): Promise<NearbyPlace[]> {
  const innerQuery = { ...query, radius: query.radius * INNER_RADIUS_FRACTION };
  const innerPlaces = await findWithinRadius(database, innerQuery, now);
  return innerPlaces.length === RESULT_LIMIT ? innerPlaces : findWithinRadius(database, query, now);
}
