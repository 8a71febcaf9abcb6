import type { PlaceDetails, places } from '../../../db/schema/places.ts';
import { getSearchKey } from '../search-keys.ts';
import { createNeighbourSearch } from './neighbour-search.ts';

/** A shop's node and its building lie closer than this; two branches of a chain do not. */
const DUPLICATE_DISTANCE_METERS = 20;

export type PlaceRow = typeof places.$inferInsert;

function mergeDetails(details: PlaceDetails, fallback: PlaceDetails): PlaceDetails {
  return {
    openingHours: details.openingHours ?? fallback.openingHours,
    address: details.address ?? fallback.address,
    phone: details.phone ?? fallback.phone,
    website: details.website ?? fallback.website,
    wheelchair: details.wheelchair ?? fallback.wheelchair,
  };
}

/** Keeps the first of each group of duplicates, with the details that only the others have. */
export function mergePlaces(rows: PlaceRow[]): PlaceRow[] {
  const findNeighbours = createNeighbourSearch(rows);
  const remainingRows = new Set(rows);
  const mergedRows: PlaceRow[] = [];

  for (const row of remainingRows) {
    const duplicates = findNeighbours(row, DUPLICATE_DISTANCE_METERS).filter(
      (other) =>
        remainingRows.has(other) &&
        other.category === row.category &&
        getSearchKey(other.name) === getSearchKey(row.name),
    );
    for (const duplicate of duplicates) remainingRows.delete(duplicate);
    const details = duplicates.map((other) => other.details).reduce(mergeDetails, row.details);
    mergedRows.push({ ...row, details });
  }
  return mergedRows;
}
