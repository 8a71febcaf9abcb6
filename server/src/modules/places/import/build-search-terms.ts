import { CITY_CENTRE } from '../../../city.ts';
import type { searchTerms } from '../../../db/schema/places.ts';
import { getDistanceMeters } from '../../../lib/geo.ts';
import { getSearchKey, getWordKeys } from '../search-keys.ts';
import type { StreetRow } from './build-streets.ts';
import type { PlaceRow } from './merge-places.ts';

export type SearchTermRow = typeof searchTerms.$inferInsert;

/**
 * One term per word of each name, followed by the area, so that "Rewe Kreuzberg" is a prefix too.
 * Ranks order: a match at the first word, a short name (hence an exact match), a street before a
 * place, a short distance to the city centre.
 */
export function buildSearchTerms(streets: StreetRow[], places: PlaceRow[]): SearchTermRow[] {
  const terms = [...streets, ...places].flatMap((row) => {
    const reference = 'streetId' in row ? { streetId: row.streetId } : { placeId: row.placeId };
    const areaKey = getSearchKey(row.area ?? '');
    const distance = getDistanceMeters(CITY_CENTRE, row);
    return getWordKeys(row.name).map((key, wordIndex) => ({
      row: { term: key + areaKey, ...reference },
      isLaterWord: wordIndex > 0,
      length: key.length,
      isPlace: 'placeId' in row,
      distance,
    }));
  });
  return terms
    .sort(
      (a, b) =>
        Number(a.isLaterWord) - Number(b.isLaterWord) ||
        a.length - b.length ||
        Number(a.isPlace) - Number(b.isPlace) ||
        a.distance - b.distance,
    )
    .map(({ row }, rank) => ({ ...row, rank }));
}
