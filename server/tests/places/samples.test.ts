import { afterEach, beforeAll, describe, expect, it, vi } from 'vitest';

import { seedPlaces } from '../../dev/places/seed-places.ts';
import { CITY_CENTRE } from '../../src/city.ts';
import { PLACE_CATEGORIES } from '../../src/modules/places/places-schemas.ts';
import { createNode, getNames, usePlacesFixture } from './extract-fixture.ts';

const KOTTBUSSER_TOR = { lat: 52.499, lng: 13.418 };

describe('sample places', () => {
  const { database, findNearby, search } = usePlacesFixture();
  beforeAll(() => seedPlaces(database));
  afterEach(() => vi.useRealTimers());

  it.each(PLACE_CATEGORIES)('include a %s near the centre and Kottbusser Tor', async (category) => {
    expect(await findNearby(category, CITY_CENTRE)).not.toHaveLength(0);
    expect(await findNearby(category, KOTTBUSSER_TOR)).not.toHaveLength(0);
  });

  it('include a pharmacy near the centre that is open on Sunday', async () => {
    vi.useFakeTimers({ toFake: ['Date'], now: new Date('2027-01-10T15:00+01:00') });

    expect(await findNearby('pharmacy', { openNow: 'true' })).toHaveLength(1);
  });

  it('include addresses that are marked as samples', async () => {
    expect(await search('Oranienstr. 25')).toMatchObject([
      { name: 'Oranienstraße 25', area: 'Kreuzberg (Sample)' },
    ]);
  });
});

describe('seeding', () => {
  const { database, findNearby, importShapes } = usePlacesFixture();

  it('keeps imported places', async () => {
    await importShapes(createNode({ amenity: 'cafe', name: 'Imported' }));

    await seedPlaces(database);

    expect(getNames(await findNearby('cafe'))).toEqual(['Imported']);
  });
});
