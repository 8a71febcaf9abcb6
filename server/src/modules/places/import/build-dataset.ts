import type { Point } from '../../../lib/geo.ts';
import { getCentre } from '../point-sets.ts';
import { buildSearchTerms, type SearchTermRow } from './build-search-terms.ts';
import {
  buildStreets,
  type AddressRow,
  type StreetPoint,
  type StreetRow,
} from './build-streets.ts';
import { mergePlaces, type PlaceRow } from './merge-places.ts';
import { createNeighbourSearch } from './neighbour-search.ts';
import type { Feature } from './read-features.ts';
import { getAddress, getArea, getPlaces, getStreetName } from './tags.ts';

/** An element without an area of its own takes that of the nearest one within this distance. */
const AREA_DISTANCE_METERS = 3000;

export type Dataset = {
  places: PlaceRow[];
  streets: StreetRow[];
  addresses: AddressRow[];
  searchTerms: SearchTermRow[];
  /** The number of ways and squares that the streets consist of. */
  streetSectionCount: number;
};

/** Turns OpenStreetMap features into table rows. */
export async function buildDataset(
  features: AsyncIterable<Feature> | Iterable<Feature>,
): Promise<Dataset> {
  const placeRows: PlaceRow[] = [];
  const streetPoints: StreetPoint[] = [];
  const areaPoints: (Point & { area: string | undefined })[] = [];
  let streetSectionCount = 0;

  for await (const { id, tags, points } of features) {
    const { lat, lng } = getCentre(points);
    const area = getArea(tags);
    const address = getAddress(tags);
    const addressPoint = address && { lat, lng, area, ...address };
    if (addressPoint) streetPoints.push(addressPoint);
    if (area) areaPoints.push(addressPoint ?? { lat, lng, area });

    const street = getStreetName(tags);
    if (street) {
      streetSectionCount += 1;
      // A relation's points are the corners of bounding boxes, which lie off the street.
      const streetNodes = id.startsWith('relation/') ? [{ lat, lng }] : points;
      for (const node of streetNodes) streetPoints.push({ lat: node.lat, lng: node.lng, street });
    }

    for (const place of getPlaces(tags)) {
      placeRows.push({ placeId: `${id}/${place.category}`, lat, lng, area, ...place });
    }
  }

  const findAreaPoints = createNeighbourSearch(areaPoints);
  const findArea = (point: Point): string | undefined =>
    findAreaPoints(point, AREA_DISTANCE_METERS, 1)[0]?.area;
  const places = mergePlaces(placeRows).map((row) => ({ ...row, area: row.area ?? findArea(row) }));
  const { streets, addresses } = buildStreets(streetPoints, findArea);
  const searchTerms = buildSearchTerms(streets, places);
  return { places, streets, addresses, searchTerms, streetSectionCount };
}
