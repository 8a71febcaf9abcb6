import type { addresses, streets } from '../../../db/schema/places.ts';
import { getDistanceMeters, type Point } from '../../../lib/geo.ts';
import { projectPoint } from '../../../lib/projection.ts';
import { getHouseNumberKeys } from '../house-numbers.ts';
import { getCentralPoint } from '../point-sets.ts';
import { getSearchKey } from '../search-keys.ts';
import { groupBy } from './group-by.ts';
import { createNeighbourSearch } from './neighbour-search.ts';
import type { AddressTags } from './tags.ts';

/** Points of one street name in the same or adjacent grid cells belong to one street. */
const CELL_SIZE_METERS = 400;
/** A building, its entrances and its shops repeat one address within this distance. */
const DUPLICATE_DISTANCE_METERS = 500;
const POSTCODE_DISTANCE_METERS = 500;
const POSTCODE_NEIGHBOUR_COUNT = 5;

type Address = Point & AddressTags & { area: string | undefined };
/** A node of a street's way, or an address on that street. */
export type StreetPoint = Address | (Point & { street: string });
export type StreetRow = typeof streets.$inferInsert;
export type AddressRow = typeof addresses.$inferInsert;
type FindArea = (point: Point) => string | undefined;

function isAddress(point: StreetPoint): point is Address {
  return 'houseNumber' in point;
}

function getMostFrequent(values: string[]): string | undefined {
  const groups = [...groupBy(values, (value) => value).values()];
  return groups.sort((a, b) => b.length - a.length)[0]?.[0];
}

function getCellKey(point: Point, columnOffset = 0, rowOffset = 0): string {
  const { x, y } = projectPoint(point);
  const column = Math.floor(x / CELL_SIZE_METERS) + columnOffset;
  const row = Math.floor(y / CELL_SIZE_METERS) + rowOffset;
  return `${column},${row}`;
}

/** The connected components of the grid cells that contain `points`, found by flood fill. */
function splitIntoComponents(points: StreetPoint[]): StreetPoint[][] {
  const unvisitedCells = groupBy(points, (point) => getCellKey(point));
  const components: StreetPoint[][] = [];

  for (const [firstKey, firstCell] of unvisitedCells) {
    unvisitedCells.delete(firstKey);
    const cells = [firstCell];
    for (const [point] of cells) {
      if (!point) continue;
      const offsets = [-1, 0, 1];
      for (const key of offsets.flatMap((x) => offsets.map((y) => getCellKey(point, x, y)))) {
        const cell = unvisitedCells.get(key);
        if (cell) cells.push(cell);
        unvisitedCells.delete(key);
      }
    }
    components.push(cells.flat());
  }
  return components;
}

/** Separates streets that share a name. Sections in one area are one street with a gap. */
function splitIntoStreets(
  points: StreetPoint[],
  findArea: FindArea,
): { area: string | undefined; points: StreetPoint[] }[] {
  const sections = splitIntoComponents(points).map((sectionPoints) => {
    const areas = sectionPoints.filter(isAddress).flatMap(({ area }) => area ?? []);
    const area = getMostFrequent(areas) ?? findArea(getCentralPoint(sectionPoints));
    return { area, points: sectionPoints };
  });
  return [...groupBy(sections, (section) => section.area ?? section).values()].map((group) => ({
    area: group[0]?.area,
    points: group.flatMap((section) => section.points),
  }));
}

/** One row per key and location: "12" wins over "12a" and "12-14", which have that key too. */
function buildAddressRows(streetId: number, items: Address[], findArea: FindArea): AddressRow[] {
  const candidates = items
    .map((address) => ({ address, keys: getHouseNumberKeys(address.houseNumber) }))
    .sort((a, b) => a.keys.length - b.keys.length);
  const rowsByKey = new Map<string, AddressRow[]>();

  for (const { address, keys } of candidates) {
    const { houseNumber, postcode, lat, lng } = address;
    for (const numberKey of keys) {
      const rows = rowsByKey.get(numberKey) ?? [];
      if (rows.some((row) => getDistanceMeters(row, address) < DUPLICATE_DISTANCE_METERS)) continue;
      const area = address.area ?? findArea(address);
      const row = { streetId, numberKey, houseNumber, postcode, area, lat, lng };
      rowsByKey.set(numberKey, [...rows, row]);
    }
  }
  return [...rowsByKey.values()].flat();
}

/** A square or a bridge has no addresses, so the postcodes around a street count as well. */
function createPostcodeSearch(
  allPoints: StreetPoint[],
): (points: StreetPoint[], centre: Point) => string[] {
  const findNeighbours = createNeighbourSearch(
    allPoints.filter(isAddress).filter(({ postcode }) => postcode),
  );
  return (points, centre) => {
    const neighbours = findNeighbours(centre, POSTCODE_DISTANCE_METERS, POSTCODE_NEIGHBOUR_COUNT);
    const sources = [...points.filter(isAddress), ...neighbours];
    return [...new Set(sources.flatMap(({ postcode }) => postcode ?? []))];
  };
}

export function buildStreets(
  allPoints: StreetPoint[],
  findArea: FindArea,
): { streets: StreetRow[]; addresses: AddressRow[] } {
  const findPostcodes = createPostcodeSearch(allPoints);
  const streetRows: StreetRow[] = [];
  const addressRows: AddressRow[][] = [];

  for (const [searchKey, namesakePoints] of groupBy(allPoints, ({ street }) =>
    getSearchKey(street),
  )) {
    for (const { area, points } of splitIntoStreets(namesakePoints, findArea)) {
      const streetId = streetRows.length;
      const wayPoints = points.filter((point) => !isAddress(point));
      const outline = wayPoints.length > 0 ? wayPoints : points;
      const centre = getCentralPoint(outline);
      const radius = points.reduce(
        (max, point) => Math.max(max, getDistanceMeters(centre, point)),
        0,
      );
      streetRows.push({
        streetId,
        name: getMostFrequent(outline.map(({ street }) => street)) ?? searchKey,
        searchKey,
        area,
        postcodes: findPostcodes(points, centre),
        radiusMeters: Math.round(radius),
        ...centre,
      });
      addressRows.push(buildAddressRows(streetId, points.filter(isAddress), findArea));
    }
  }
  return { streets: streetRows, addresses: addressRows.flat() };
}
