import { gunzipSync } from 'node:zlib';

import fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';

import { stops } from '../../src/db/schema/stops.ts';
import { getDistanceMeters } from '../../src/lib/geo.ts';
import { importStops } from '../../src/modules/stops/import-stops.ts';
import { loadNearestStationFinder } from '../../src/modules/stops/nearby-stops.ts';
import { railNetworkSchema } from '../../src/modules/stops/stops-schemas.ts';
import { createTestApp } from '../support/test-app.ts';
import { useTestDatabase } from '../support/test-database.ts';

const { database } = useTestDatabase();
const { app, getJson } = createTestApp(database);

beforeAll(() => importStops(database));

function getNames(stopList) {
  return stopList.map((stop) => stop.name);
}

async function searchStops(query: string) {
  return (await getJson(`/transport/stops?query=${encodeURIComponent(query)}`)).body.stops;
}

async function findNearbyStops(lat: number, lng: number) {
  return (await getJson(`/transport/stops/nearby?lat=${lat}&lng=${lng}`)).body.stops;
}

it('replaces the previous stops on a repeated import', async () => {
  const row = { stopId: '1', name: 'Closed', searchName: 'closed', lat: 0, lng: 0, weight: 1 };
  await database.insert(stops).values({ ...row, lines: [] });

  const stopCount = await importStops(database);

  expect(await database.$count(stops)).toBe(stopCount);
});

describe('search', () => {
  it.each([
    ['Yorckstraße', 'Yorckstr.'],
    ['yorckstrasse', 'Yorckstr.'],
    ['Yorckstr', 'Yorckstr.'],
    ['Yorckstras', 'Yorckstr.'],
    ['schonhauser', 'Schönhauser Allee'],
    ['schoenhauser', 'Schönhauser Allee'],
    ['Alex', 'Alexanderplatz'],
    ['Alexander Platz', 'Alexanderplatz'],
    ['kott tor', 'Kottbusser Tor'],
    ['S Ostkreuz', 'Ostkreuz'],
    ['S+U Alexanderplatz Bhf (Berlin)', 'Alexanderplatz'],
    ['U-Bahnhof Hermannplatz', 'Hermannplatz'],
    ['Hbf', 'Hauptbahnhof'],
    ['Berlin Hbf', 'Hauptbahnhof'],
    ['Berlin Hauptbahnhof', 'Hauptbahnhof'],
    ['Potsdam Hbf', 'Potsdam Hauptbahnhof'],
    ['Zoo', 'Zoologischer Garten'],
    ['Bahnhof Zoo', 'Zoologischer Garten'],
    ['Görlitzer Bahnhof', 'Görlitzer Bahnhof'],
    ['Flughafen', 'Flughafen BER'],
    ['Airport', 'Flughafen BER'],
    ['Alexanderplaz', 'Alexanderplatz'],
    ['Alexnaderplatz', 'Alexanderplatz'],
    ['Tgeel', 'Tegel'],
    ['Wansee', 'Wannsee'],
  ])('lists for "%s" the stop "%s" first', async (query, expectedName) => {
    expect((await searchStops(query))[0].name).toBe(expectedName);
  });

  it('finds a station when any two adjacent letters are transposed', async () => {
    const names = fc.constantFrom('Gesundbrunnen', 'Hermannplatz', 'Spandau', 'Ostkreuz');
    const property = fc.asyncProperty(names, fc.nat(), async (name, seed) => {
      const index = seed % (name.length - 1);
      const query = name.slice(0, index) + name[index + 1] + name[index] + name.slice(index + 2);

      expect(getNames(await searchStops(query))).toContain(name);
    });

    await fc.assert(property, { seed: 1, numRuns: 40 });
  });

  it('lists a station with several ids once', async () => {
    const names = getNames(await searchStops('Rathaus Steglitz'));

    expect(names.filter((name) => name === 'Rathaus Steglitz')).toHaveLength(1);
  });

  it('lists the rail lines of a station first', async () => {
    const [{ lines }] = await searchStops('Alexanderplatz');

    expect(getNames(lines.slice(0, 7))).toEqual(['S3', 'S5', 'S7', 'S9', 'U2', 'U5', 'U8']);
  });

  it("includes the products of an interchange's tram and bus stops", async () => {
    const [{ products }] = await searchStops('Alexanderplatz');

    expect(products).toEqual(['suburban', 'subway', 'tram', 'bus', 'regional']);
  });

  it.each(['%', '  ', 'qqqqqqqq'])('finds nothing for "%s"', async (query) => {
    expect(await searchStops(query)).toEqual([]);
  });

  it.each(['', '%00', 'a'.repeat(101)])('refuses the invalid query %#', async (query) => {
    const { status, body } = await getJson(`/transport/stops?query=${query}`);

    expect([status, body.error.code]).toEqual([400, 'INVALID_PARAMETER']);
  });
});

describe('nearby', () => {
  it('lists an interchange once', async () => {
    const names = getNames(await findNearbyStops(52.5219, 13.4132));

    expect(names.filter((name) => name.startsWith('Alexanderplatz'))).toEqual(['Alexanderplatz']);
  });

  it('lists ten stops, nearest first', async () => {
    const distances = (await findNearbyStops(52.52, 13.405)).map((stop) => stop.distanceMeters);

    expect(distances).toHaveLength(10);
    expect(distances).toEqual(distances.toSorted((first, second) => first - second));
  });

  it('lists no stop beyond 1 km', async () => {
    const distances = (await findNearbyStops(52.4885, 13.255)).map((stop) => stop.distanceMeters);

    expect(distances.length).toBeGreaterThan(0);
    expect(Math.max(...distances)).toBeLessThanOrEqual(1000);
  });

  it('lists nothing at the pole', async () => {
    expect(await findNearbyStops(90, 180)).toEqual([]);
  });

  it.each(['lat=&lng=13', 'lat=NaN&lng=13', 'lat=91&lng=13'])('refuses %s', async (query) => {
    const { status, body } = await getJson(`/transport/stops/nearby?${query}`);

    expect([status, body.error.code]).toEqual([400, 'INVALID_PARAMETER']);
  });

  it('prefers rail stations to nearer bus stops for a venue', async () => {
    const findNearestStations = await loadNearestStationFinder(database);

    const stations = findNearestStations({ lat: 52.5209, lng: 13.2957 });

    expect(stations.map(({ products }) => products[0])).toEqual(['bus', 'suburban', 'subway']);
  });
});

describe('rail network', () => {
  it('is sent compressed and matches its schema', async () => {
    const response = await app.request('/transport/network', {
      headers: { 'Accept-Encoding': 'gzip' },
    });

    const json = gunzipSync(await response.arrayBuffer()).toString();
    expect(railNetworkSchema.parse(JSON.parse(json)).lines).toHaveLength(25);
  });

  it('answers 304 for a current ETag', async () => {
    const { headers } = await app.request('/transport/network');

    const { status } = await app.request('/transport/network', {
      headers: { 'If-None-Match': String(headers.get('ETag')) },
    });

    expect(status).toBe(304);
  });

  it('draws every line within 200 m of its stations', async () => {
    const { lines, stations } = (await getJson('/transport/network')).body;

    const distances = lines.flatMap(({ stopIds, polyline }) =>
      stopIds.map((stopId) => {
        const station = stations.find((candidate) => candidate.stopId === stopId);
        return Math.min(...polyline.map(([lat, lng]) => getDistanceMeters(station, { lat, lng })));
      }),
    );

    expect(Math.max(...distances)).toBeLessThan(200);
  });
});
