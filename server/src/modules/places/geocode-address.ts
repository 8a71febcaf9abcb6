import { and, eq } from 'drizzle-orm';

import type { Database, Transaction } from '../../db/client.ts';
import { addresses, streets } from '../../db/schema/places.ts';
import type { Point } from '../../lib/geo.ts';
import { parseAddressQuery, type AddressQuery } from './address-query.ts';
import { findAddresses } from './find-addresses.ts';
import { readPlaceSnapshot } from './place-snapshot.ts';
import { getCentralPoint } from './point-sets.ts';
import { getSearchKey } from './search-keys.ts';

const MAX_ADDRESS_LENGTH = 200;
/** One point does not locate an event on a street that extends farther than this. */
const MAX_STREET_RADIUS_METERS = 1000;

type Street = typeof streets.$inferSelect;

/** The streets called `name` in the query's postcode or, without one, in its area. */
async function findStreets(
  snapshot: Transaction,
  name: string,
  { postcode, area }: AddressQuery,
): Promise<Street[]> {
  const rows = await snapshot
    .select()
    .from(streets)
    .where(eq(streets.searchKey, getSearchKey(name)));
  if (postcode) return rows.filter(({ postcodes }) => postcodes.includes(postcode));

  const areaKey = getSearchKey(area);
  return rows.filter((street) => !areaKey || getSearchKey(street.area ?? '') === areaKey);
}

async function locateStreet(
  snapshot: Transaction,
  { streetId, radiusMeters, lat, lng }: Street,
  postcode: string | undefined,
): Promise<Point | undefined> {
  if (radiusMeters <= MAX_STREET_RADIUS_METERS) return { lat, lng };
  if (!postcode) return undefined;

  const section = await snapshot
    .select({ lat: addresses.lat, lng: addresses.lng })
    .from(addresses)
    .where(and(eq(addresses.streetId, streetId), eq(addresses.postcode, postcode)));
  return section.length > 0 ? getCentralPoint(section) : undefined;
}

function getOnlyItem<T>(items: T[]): T | undefined {
  return items.length === 1 ? items[0] : undefined;
}

async function locateQuery(snapshot: Transaction, query: AddressQuery): Promise<Point | undefined> {
  const street = getOnlyItem(await findStreets(snapshot, query.name, query));
  if (street) return locateStreet(snapshot, street, query.postcode);
  if (!query.address) return undefined;

  const matchingStreets = await findStreets(snapshot, query.address.street, query);
  const streetId = getOnlyItem(matchingStreets)?.streetId;
  if (streetId === undefined) return undefined;

  const address = getOnlyItem(await findAddresses(snapshot, [streetId], query.address.houseNumber));
  return address && { lat: address.lat, lng: address.lng };
}

/**
 * The position of an address such as "Bernauer Str. 63-64, 13355 Berlin" or of a street.
 * Undefined unless exactly one matches; prefixes and typos never match.
 */
export async function geocodeAddress(
  database: Database,
  address: string,
): Promise<Point | undefined> {
  if (address.length > MAX_ADDRESS_LENGTH) return undefined;
  return readPlaceSnapshot(database, (snapshot) =>
    locateQuery(snapshot, parseAddressQuery(address)),
  );
}
