import { eq, sql } from 'drizzle-orm';

import type { Database, Transaction } from '../../db/client.ts';
import { places, searchTerms, streets } from '../../db/schema/places.ts';
import { parseAddressQuery, removeCity, type AddressQuery } from './address-query.ts';
import { findAddresses } from './find-addresses.ts';
import { readPlaceSnapshot } from './place-snapshot.ts';
import type { PlaceMatch } from './places-schemas.ts';
import { getPrefixKey, getTypoKeys } from './search-keys.ts';

const RESULT_LIMIT = 20;
const MIN_KEY_LENGTH = 2;
const HIGHEST_CHARACTER = '\u{10FFFF}';

type Street = typeof streets.$inferSelect;
type Place = typeof places.$inferSelect;
type Candidate = { match: PlaceMatch; postcodes: string[] };
type NamedRow = { street: Street | null; place: Place | null };

/** The best-ranked streets and places with a search term that starts with one of `keys`. */
async function findByPrefix(
  snapshot: Transaction,
  keys: string[],
  scope: 'streets' | 'all',
): Promise<NamedRow[]> {
  const prefixes = keys.filter((key) => key.length >= MIN_KEY_LENGTH);
  if (prefixes.length === 0) return [];

  const matches = sql`(
    SELECT street_id, place_id, min(rank) AS rank
    FROM unnest(${sql.param(prefixes)}::text[]) AS prefix, LATERAL (
      SELECT * FROM ${searchTerms}
      WHERE term ~>=~ prefix AND term ~<~ (prefix || ${HIGHEST_CHARACTER})
        AND ${scope === 'streets' ? sql`street_id IS NOT NULL` : sql`true`}
      ORDER BY rank LIMIT ${RESULT_LIMIT}
    ) AS terms
    GROUP BY street_id, place_id ORDER BY rank LIMIT ${RESULT_LIMIT}
  ) AS matches`;
  return snapshot
    .select({ street: streets, place: places })
    .from(matches)
    .leftJoin(streets, eq(streets.streetId, sql`matches.street_id`))
    .leftJoin(places, eq(places.placeId, sql`matches.place_id`))
    .orderBy(sql`matches.rank`);
}

function toStreetCandidate({ name, lat, lng, area, postcodes }: Street): Candidate {
  return { match: { kind: 'street', name, lat, lng, area: area ?? undefined }, postcodes };
}

/** The street distinguishes the branches of a chain within one area. */
function toPlaceCandidate({ name, lat, lng, category, ...place }: Place): Candidate {
  const area = [place.details.address?.split(',')[0], place.area].filter(Boolean).join(', ');
  const match: PlaceMatch = { kind: 'place', name, lat, lng, area: area || undefined, category };
  return { match, postcodes: [] };
}

async function findNameCandidates(snapshot: Transaction, keys: string[]): Promise<Candidate[]> {
  const rows = await findByPrefix(snapshot, keys, 'all');
  return rows.flatMap(({ street, place }) => {
    if (street) return toStreetCandidate(street);
    return place ? toPlaceCandidate(place) : [];
  });
}

/** Addresses first, then the matching streets that lack `houseNumber`. */
async function findAddressCandidates(
  snapshot: Transaction,
  keys: string[],
  houseNumber: string,
): Promise<Candidate[]> {
  const rows = await findByPrefix(snapshot, keys, 'streets');
  const matchingStreets = rows.flatMap(({ street }) => street ?? []);
  if (matchingStreets.length === 0) return [];

  const streetIds = matchingStreets.map(({ streetId }) => streetId);
  const foundAddresses = await findAddresses(snapshot, streetIds, houseNumber);
  const addressCandidates: Candidate[] = [];
  const streetCandidates: Candidate[] = [];
  for (const street of matchingStreets) {
    const streetAddresses = foundAddresses.filter(({ streetId }) => streetId === street.streetId);
    if (streetAddresses.length === 0) streetCandidates.push(toStreetCandidate(street));
    for (const { lat, lng, area, postcode, ...address } of streetAddresses) {
      const name = `${street.name} ${address.houseNumber}`;
      const match: PlaceMatch = { kind: 'address', name, lat, lng, area: area ?? undefined };
      addressCandidates.push({ match, postcodes: postcode ? [postcode] : street.postcodes });
    }
  }
  return [...addressCandidates, ...streetCandidates];
}

/** Reads the query both as a name and as an address: "Bar 25" may be either. */
async function findCandidates(
  snapshot: Transaction,
  { name, address }: AddressQuery,
  rewriteName: (name: string) => string,
): Promise<Candidate[]> {
  const getKeys = (text: string): string[] => [getPrefixKey(rewriteName(text))];
  const nameCandidates = await findNameCandidates(snapshot, getKeys(name));
  if (!address) return nameCandidates;

  const { street, houseNumber } = address;
  const addressCandidates = await findAddressCandidates(snapshot, getKeys(street), houseNumber);
  if (nameCandidates.length === 0) return addressCandidates;
  return [...nameCandidates, ...addressCandidates.filter(({ match }) => match.kind === 'address')];
}

/** A typo costs a thousand lookups per reading, so the second reading is only a fallback. */
async function findCorrectedCandidates(
  snapshot: Transaction,
  { name, address }: AddressQuery,
): Promise<Candidate[]> {
  const addressCandidates = address
    ? await findAddressCandidates(snapshot, getTypoKeys(address.street), address.houseNumber)
    : [];
  if (addressCandidates.length > 0) return addressCandidates;
  return findNameCandidates(snapshot, getTypoKeys(removeCity(name)));
}

/** Tries the name with its area, then alone, then without "Berlin", then with a typo corrected. */
async function findBestCandidates(
  snapshot: Transaction,
  query: AddressQuery,
): Promise<Candidate[]> {
  const rewrites = [(name: string): string => name];
  if (query.area) rewrites.unshift((name) => `${name} ${query.area}`);
  if (removeCity(query.name) !== query.name) rewrites.push(removeCity);

  for (const rewriteName of rewrites) {
    const candidates = await findCandidates(snapshot, query, rewriteName);
    if (candidates.length > 0) return candidates;
  }
  return findCorrectedCandidates(snapshot, query);
}

export async function searchPlaces(database: Database, text: string): Promise<PlaceMatch[]> {
  const query = parseAddressQuery(text);
  const candidates = await readPlaceSnapshot(database, (snapshot) =>
    findBestCandidates(snapshot, query),
  );
  const inPostcode = candidates.filter(({ postcodes }) =>
    postcodes.some((postcode) => postcode === query.postcode),
  );
  return (inPostcode.length > 0 ? inPostcode : candidates)
    .slice(0, RESULT_LIMIT)
    .map(({ match }) => match);
}
