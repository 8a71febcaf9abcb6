import { describe, expect, it } from 'vitest';

import { getDistanceMeters } from '../../src/lib/geo.ts';
import { writeOsmPbf } from '../support/osm-pbf.ts';
import {
  createBuilding,
  createNode,
  getNames,
  getPoint,
  REQUIRED_SHAPES,
  toElements,
  usePlacesFixture,
} from './extract-fixture.ts';

const { createPath, findNearby, importFile, importShapes } = usePlacesFixture();

const SUPERMARKET = { shop: 'supermarket', name: 'Kiezmarkt' };

describe('categories', () => {
  it.each([
    ['restaurant', { amenity: 'restaurant' }],
    ['restaurant', { amenity: 'nightclub;restaurant' }],
    ['cafe', { amenity: 'cafe' }],
    ['supermarket', { shop: 'supermarket' }],
    ['pharmacy', { amenity: 'pharmacy' }],
    ['atm', { amenity: 'atm' }],
    ['atm', { amenity: 'bank', atm: 'yes' }],
    ['toilet', { amenity: 'toilets' }],
    ['petrol_station', { amenity: 'fuel' }],
  ])('imports a %s from %j', async (category, tags) => {
    await importShapes(createNode(tags));

    expect(await findNearby(category)).toMatchObject([{ category, name: '' }]);
  });

  it.each([
    ['atm', { amenity: 'bank' }],
    ['cafe', { amenity: 'cafe', access: 'private' }],
    ['cafe', { amenity: 'cafe', disused: 'yes' }],
    ['cafe', { 'disused:amenity': 'cafe' }],
    ['toilet', { amenity: 'toilets', access: 'customers' }],
    ['toilet', { amenity: 'toilets', 'toilets:access': 'private' }],
  ])('imports no %s from %j', async (category, tags) => {
    await importShapes(createNode(tags));

    expect(await findNearby(category)).toEqual([]);
  });

  it('gives a petrol station and its ATM different ids', async () => {
    await importShapes(createNode({ amenity: 'fuel', atm: 'yes' }));

    const [[atm], [station]] = [await findNearby('atm'), await findNearby('petrol_station')];

    expect(atm.placeId).not.toBe(station.placeId);
  });

  it("does not apply a bank's opening hours to its ATM", async () => {
    await importShapes(
      createNode({ amenity: 'bank', atm: 'yes', opening_hours: 'Mo 09:00-12:00' }),
    );

    expect((await findNearby('atm'))[0]).not.toHaveProperty('openNow');
  });
});

describe('geometry', () => {
  it.each(['way', 'relation'] as const)('imports a %s as one place at its centre', async (type) => {
    await importShapes(createBuilding(type, SUPERMARKET, 300));

    const places = await findNearby('supermarket');

    expect(places).toHaveLength(1);
    expect(getDistanceMeters(places[0], getPoint(300))).toBeLessThan(1);
  });

  it('imports a way that lacks the nodes beyond the edge of the extract', async () => {
    const path = createPath();
    const elements = toElements([createBuilding('way', SUPERMARKET), ...REQUIRED_SHAPES]);
    await writeOsmPbf(path, elements.slice(1));

    await importFile(path);

    expect(getNames(await findNearby('supermarket'))).toEqual(['Kiezmarkt']);
  });
});

describe('duplicates', () => {
  it('merges a node and a way 9 m apart into one place with the details of both', async () => {
    await importShapes(
      createNode({ ...SUPERMARKET, opening_hours: '24/7' }),
      createBuilding('way', { ...SUPERMARKET, name: 'KIEZMARKT', wheelchair: 'yes' }, 9),
    );

    expect(await findNearby('supermarket')).toMatchObject([
      { name: 'Kiezmarkt', openingHours: '24/7', wheelchair: 'yes' },
    ]);
  });

  it('keeps two branches 25 m apart', async () => {
    await importShapes(createNode(SUPERMARKET), createBuilding('way', SUPERMARKET, 25));

    expect(await findNearby('supermarket')).toHaveLength(2);
  });

  it('keeps two names at one position', async () => {
    await importShapes(createNode(SUPERMARKET), createNode({ ...SUPERMARKET, name: 'Biomarkt' }));

    expect(await findNearby('supermarket')).toHaveLength(2);
  });
});

describe('details', () => {
  async function importCafe(tags: Record<string, string>) {
    await importShapes(createNode({ amenity: 'cafe', ...tags }));
    return (await findNearby('cafe'))[0];
  }

  it('imports the address, phone, website and wheelchair access', async () => {
    const cafe = await importCafe({
      'addr:street': 'Rathausstraße',
      'addr:housenumber': '5',
      'addr:postcode': '10178',
      'addr:city': 'Berlin',
      'contact:phone': '+49 30 23125001;+49 30 23125002',
      'contact:website': 'http://example.org/cafe',
      wheelchair: 'limited',
    });

    expect(cafe).toMatchObject({
      address: 'Rathausstraße 5, 10178 Berlin',
      phone: '+49 30 23125001',
      website: 'http://example.org/cafe',
      wheelchair: 'limited',
    });
  });

  it('completes a website without a scheme', async () => {
    expect((await importCafe({ website: 'www.example.org' })).website).toBe(
      'https://www.example.org/',
    );
  });

  it.each(['javascript:alert(1)', 'mailto:cafe@example.org', 'ftp://example.org', 'none yet'])(
    'drops the website "%s"',
    async (website) => {
      expect(await importCafe({ website })).not.toHaveProperty('website');
    },
  );

  it('drops a phone value that is not a number', async () => {
    expect(await importCafe({ phone: '*21*030#' })).not.toHaveProperty('phone');
  });

  it('keeps a name as text on one line', async () => {
    expect((await importCafe({ name: `O'Brien\n"Café"\0` })).name).toBe(`O'Brien "Café"`);
  });
});
