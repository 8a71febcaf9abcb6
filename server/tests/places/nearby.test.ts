import { afterEach, beforeAll, describe, expect, it, vi } from 'vitest';

import { createNode, getNames, getPoint, usePlacesFixture } from './extract-fixture.ts';

const { app, findNearby, importShapes, requestNearby } = usePlacesFixture();

function setTime(instant: string): void {
  vi.useFakeTimers({ toFake: ['Date'], now: new Date(instant) });
}

function createPharmacy(name: string, openingHours: string | undefined, northMeters: number) {
  return createNode(
    { amenity: 'pharmacy', name, opening_hours: openingHours },
    getPoint(northMeters),
  );
}

beforeAll(() =>
  importShapes(
    createNode({ amenity: 'cafe', name: 'North' }, getPoint(400)),
    createNode({ amenity: 'cafe', name: 'East' }, getPoint(0, 300)),
    createNode({ amenity: 'cafe', name: 'Corner' }, getPoint(-400, -400)),
    createPharmacy('Weekdays', 'Mo-Fr 09:00-17:00', 100),
    createPharmacy('Not on holidays', 'Mo-Sa 07:00-23:30; PH off', 200),
    createPharmacy('No hours', undefined, 300),
    createPharmacy('Invalid hours', 'ab 18 Uhr', 400),
    createPharmacy('Open end', '08:00+', 500),
    ...Array.from({ length: 120 }, (_, index) =>
      createNode(
        { amenity: 'restaurant', name: `R${index}`, opening_hours: index < 110 ? 'off' : '24/7' },
        getPoint(index * 5),
      ),
    ),
  ),
);
afterEach(() => vi.useRealTimers());

describe('GET /places', () => {
  it('lists the category by Haversine distance', async () => {
    expect(await findNearby('cafe')).toMatchObject([
      { name: 'East', distanceMeters: 300 },
      { name: 'North', distanceMeters: 400 },
      { name: 'Corner', distanceMeters: 566 },
    ]);
  });

  it('omits a place inside the bounding box but outside the radius', async () => {
    expect(getNames(await findNearby('cafe', { radius: 500 }))).toEqual(['East', 'North']);
  });

  it('returns the nearest 100 places', async () => {
    const names = getNames(await findNearby('restaurant'));

    expect([names.length, names.at(-1)]).toEqual([100, 'R99']);
  });

  it.each([
    { lat: 48.137, lng: 11.575 },
    { lat: 90, lng: -180 },
  ])('is empty at %j', async (point) => {
    expect(await findNearby('cafe', point)).toEqual([]);
  });

  it('compresses the response', async () => {
    const response = await app.request(
      '/places?lat=52.52&lng=13.405&radius=500&category=restaurant',
      {
        headers: { 'Accept-Encoding': 'gzip' },
      },
    );

    expect(response.headers.get('Content-Encoding')).toBe('gzip');
  });

  it.each([
    ['lat', ''],
    ['lat', 'NaN'],
    ['lng', '181'],
    ['radius', '0'],
    ['radius', '2001'],
    ['category', 'bar\0'],
    ['openNow', 'yes'],
  ])('answers 400 to %s=%j', async (name, value) => {
    const { status, body } = await requestNearby('cafe', { [name]: value });

    expect([status, body.error.code]).toEqual([400, 'INVALID_PARAMETER']);
    expect(body.error.message).toContain(name);
  });
});

describe('openNow', () => {
  async function getOpenNow(name: string): Promise<boolean | undefined> {
    const places = await findNearby('pharmacy');
    return places[getNames(places).indexOf(name)].openNow;
  }

  it('is true for "Mo-Fr 09:00-17:00" at 08:30 UTC in January', async () => {
    setTime('2027-01-11T08:30Z');

    expect(await getOpenNow('Weekdays')).toBe(true);
  });

  it('is false for "PH off" on 8 March', async () => {
    setTime('2027-03-08T11:00Z');

    expect(await getOpenNow('Not on holidays')).toBe(false);
  });

  it.each(['No hours', 'Invalid hours', 'Open end'])('is absent for "%s"', async (name) => {
    setTime('2027-01-11T11:00Z');

    expect(await getOpenNow(name)).toBeUndefined();
  });

  it('filters out closed places and those with unknown hours', async () => {
    setTime('2027-01-11T17:00Z');

    expect(getNames(await findNearby('pharmacy', { openNow: 'true' }))).toEqual([
      'Not on holidays',
    ]);
  });

  it('filters before the result limit', async () => {
    expect(await findNearby('restaurant', { openNow: 'true' })).toHaveLength(10);
  });
});
