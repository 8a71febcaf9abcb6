import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll } from 'vitest';

import { CITY_CENTRE } from '../../src/city.ts';
import { getBoundsAround, type Point } from '../../src/lib/geo.ts';
import { importPlaces } from '../../src/modules/places/import/import-places.ts';
import type { OsmElement, Tags } from '../../src/modules/places/import/read-elements.ts';
import { writeOsmPbf } from '../support/osm-pbf.ts';
import { createTestApp } from '../support/test-app.ts';
import { useTestDatabase } from '../support/test-database.ts';

type Shape = { type: OsmElement['type']; tags: Tags; points: Point[] };

/** The point at these distances in metres from the city centre. */
export function getPoint(northMeters: number, eastMeters = 0): Point {
  return {
    lat: getBoundsAround(CITY_CENTRE, northMeters).north,
    lng: getBoundsAround(CITY_CENTRE, eastMeters).east,
  };
}

export function createNode(tags: Tags, point = getPoint(0)): Shape {
  return { type: 'node', tags, points: [point] };
}

/** A square with sides of 40 m: a closed way, or a relation whose outer ring has two ways. */
export function createBuilding(type: 'way' | 'relation', tags: Tags, northMeters = 0): Shape {
  const [south, north] = [northMeters - 20, northMeters + 20];
  const corners = [
    getPoint(south, -20),
    getPoint(south, 20),
    getPoint(north, 20),
    getPoint(north, -20),
  ];
  return { type, tags, points: corners };
}

export function createStreet(name: string, ...points: Point[]): Shape {
  return { type: 'way', tags: { highway: 'residential', name }, points };
}

export function createAddress(
  street: string,
  houseNumber: string,
  point = getPoint(0),
  tags: Tags = {},
): Shape {
  return createNode({ 'addr:street': street, 'addr:housenumber': houseNumber, ...tags }, point);
}

export function toElements(shapes: Shape[]): OsmElement[] {
  const nodes: OsmElement[] = [];
  const ways: OsmElement[] = [];
  const relations: OsmElement[] = [];
  const addNode = ({ lat, lng }: Point, tags?: Tags) =>
    nodes.push({ type: 'node', id: nodes.length + 1, lat, lon: lng, tags });
  const addWay = (refs: number[], tags?: Tags) =>
    ways.push({ type: 'way', id: ways.length + 1, refs, tags });

  for (const { type, tags, points } of shapes) {
    const refs = points.map((point) => addNode(point, type === 'node' ? tags : undefined));
    if (type === 'way') addWay(tags.highway ? refs : [...refs, refs[0]], tags);
    if (type === 'relation') {
      const wayIds = [addWay(refs.slice(0, 2)), addWay([...refs.slice(1), refs[0]])];
      const members = wayIds.map((ref) => ({ type: 'way', ref, role: 'outer' }));
      relations.push({ type, id: relations.length + 1, members, tags });
    }
  }
  return [...nodes, ...ways, ...relations];
}

/** An import requires a place and a street. These lie far from every other fixture. */
export const REQUIRED_SHAPES = [
  createNode({ amenity: 'toilets' }, getPoint(-15_000, 20_000)),
  createStreet('Randweg', getPoint(-15_000, 20_000), getPoint(-15_100, 20_000)),
];

/** A temporary database and directory, with functions that import into them and query them. */
export function usePlacesFixture() {
  const { database, databaseUrl } = useTestDatabase();
  const { app, getJson } = createTestApp(database);
  const directory = mkdtempSync(join(tmpdir(), 'spreeline-places-'));
  afterAll(() => rmSync(directory, { recursive: true }));

  const createPath = () => join(directory, `${randomUUID()}.osm.pbf`);
  const importFile = (path: string) => importPlaces(database, path, () => undefined);

  async function writeExtract(shapes: Shape[]): Promise<string> {
    const path = createPath();
    await writeOsmPbf(path, toElements([...shapes, ...REQUIRED_SHAPES]));
    return path;
  }

  async function importShapes(...shapes: Shape[]): Promise<void> {
    await importFile(await writeExtract(shapes));
  }

  function requestNearby(category: string, parameters: Record<string, string | number> = {}) {
    const query = { ...CITY_CENTRE, radius: 1000, category, ...parameters };
    return getJson(`/places?${new URLSearchParams(query as unknown as Record<string, string>)}`);
  }

  async function findNearby(category: string, parameters?: Record<string, string | number>) {
    return (await requestNearby(category, parameters)).body;
  }

  const requestSearch = (query: string) =>
    getJson(`/places/search?${new URLSearchParams({ query })}`);
  const search = async (query: string) => (await requestSearch(query)).body.places;

  return {
    app,
    database,
    databaseUrl,
    createPath,
    writeExtract,
    importFile,
    importShapes,
    requestNearby,
    findNearby,
    requestSearch,
    search,
  };
}

export function getNames(results: { name: string }[]): string[] {
  return results.map(({ name }) => name);
}
