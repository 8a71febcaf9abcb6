import fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';

import { getDistanceMeters } from '../../src/lib/geo.ts';
import {
  createAddress,
  createNode,
  createStreet,
  getNames,
  getPoint,
  usePlacesFixture,
} from './extract-fixture.ts';

const { importShapes, requestSearch, search } = usePlacesFixture();

const AREAS =
  'Pankow Tegel Wilmersdorf Zehlendorf Hermsdorf Blankenfelde Buchholz Heinersdorf Rudow Spandau Mahlsdorf'.split(
    ' ',
  );
const HOUSE_NUMBERS = ['18-19', '32/34', '41;43', '12', '12a', '14 B', '50-54', '52', '60a'];

function createBerlinerStrasse(area: string, index: number) {
  const northMeters = 2000 * (index + 1);
  return [
    createStreet('Berliner Straße', getPoint(northMeters), getPoint(northMeters, 300)),
    createStreet('Berliner Straße', getPoint(northMeters, 300), getPoint(northMeters, 600)),
    createAddress('Berliner Straße', '7', getPoint(northMeters), {
      'addr:suburb': area,
      'addr:postcode': String(13_100 + index),
    }),
  ];
}

function createShortStreet(name: string) {
  return createStreet(name, getPoint(0), getPoint(100));
}

beforeAll(() =>
  importShapes(
    ...AREAS.flatMap(createBerlinerStrasse),
    ...[
      'Schönhauser Allee',
      'Oranienstraße',
      'Oranienburger Straße',
      'Karl-Marx-Straße',
      'Torstraße',
      'Straße des 17. Juni',
      'Straße 70',
    ].map(createShortStreet),
    ...HOUSE_NUMBERS.map((number, index) =>
      createAddress('Oranienstraße', number, getPoint(index * 10)),
    ),
    createAddress('Oranienstraße', '12', getPoint(35)),
    createAddress('Straße des 17. Juni', '135'),
    createAddress('Straße 70', '3'),
    createNode({ place: 'suburb', name: 'Mitte' }, getPoint(-200)),
    createNode({ amenity: 'cafe', name: 'Café 1900' }),
    createAddress('Torstraße', '5', getPoint(50), { amenity: 'cafe', name: 'Café Morgenrot' }),
    createNode({ amenity: 'restaurant', name: 'Zur Torstraße' }),
    createNode({ highway: 'bus_stop', name: 'Wendeschleife' }),
  ),
);

describe('names', () => {
  it.each([
    ['Schoenhauser Allee', 'Schönhauser Allee'],
    ['schonhauser allee', 'Schönhauser Allee'],
    ['Oranienstr.', 'Oranienstraße'],
    ['Oranien Strasse', 'Oranienstraße'],
    ['Oranienstra', 'Oranienstraße'],
    ['Oranienb', 'Oranienburger Straße'],
    ['Oranienstraße Berlin', 'Oranienstraße'],
    ['karlmarxstr', 'Karl-Marx-Straße'],
    ['Marx', 'Karl-Marx-Straße'],
    ['Straße des 17. Juni', 'Straße des 17. Juni'],
    ['Straße 70', 'Straße 70'],
    ['cafe 1900', 'Café 1900'],
  ])('"%s" finds only %s', async (query, name) => {
    expect(getNames(await search(query))).toEqual([name]);
  });

  it('describes a place with its category, street and area', async () => {
    expect(await search('Morgenrot')).toMatchObject([
      { kind: 'place', name: 'Café Morgenrot', category: 'cafe', area: 'Torstraße 5, Mitte' },
    ]);
  });

  it('lists a match at the first word before one at a later word', async () => {
    expect(getNames(await search('Torstraße'))).toEqual(['Torstraße', 'Zur Torstraße']);
  });

  it.each(['Wendeschleife', 'Nirgendwoweg 3', '%_', 'o'])(
    'finds nothing for "%s"',
    async (query) => {
      expect(await search(query)).toEqual([]);
    },
  );
});

describe('typos', () => {
  it.each([
    ['Oraneinstraße', 'Oranienstraße'],
    ['Oranienstrase 12', 'Oranienstraße 12'],
    ['Tprstr', 'Torstraße'],
    ['Morgennrot', 'Café Morgenrot'],
  ])('"%s" finds %s first', async (query, name) => {
    expect(getNames(await search(query))[0]).toBe(name);
  });

  it('tolerates any one replaced or missing character', async () => {
    const name = 'Karl-Marx-Straße';
    const edits = [fc.nat(name.length - 1), fc.constantFrom('', 'b', 'i', 'q')] as const;

    await fc.assert(
      fc.asyncProperty(...edits, async (index, letter) => {
        const query = name.slice(0, index) + letter + name.slice(index + 1);
        expect(getNames(await search(query))).toContain(name);
      }),
      { seed: 1, numRuns: 40 },
    );
  });
});

describe('house numbers', () => {
  it.each([
    ['18', '18-19'],
    ['19', '18-19'],
    ['18-19', '18-19'],
    ['32', '32/34'],
    ['34', '32/34'],
    ['32/34', '32/34'],
    ['41', '41;43'],
    ['43', '41;43'],
    ['41;43', '41;43'],
    ['12', '12'],
    ['12a', '12a'],
    ['12 A', '12a'],
    ['14b', '14 B'],
    ['53', '50-54'],
    ['52', '52'],
    ['60', '60a'],
  ])('"%s" finds only %s', async (query, houseNumber) => {
    expect(await search(`Oranienstraße ${query}`)).toMatchObject([
      { kind: 'address', name: `Oranienstraße ${houseNumber}` },
    ]);
  });

  it.each([
    ['Oranienstr.12', 'Oranienstraße 12'],
    ['12 Oranienstraße', 'Oranienstraße 12'],
    ['10999 Berlin, Oranienstraße 12', 'Oranienstraße 12'],
    ['Straße des 17. Juni 135', 'Straße des 17. Juni 135'],
    ['Straße 70 3', 'Straße 70 3'],
  ])('"%s" finds %s', async (query, name) => {
    expect(getNames(await search(query))).toEqual([name]);
  });

  it("returns the address's own position", async () => {
    const [address] = await search('Oranienstraße 60a');

    expect(getDistanceMeters(address, getPoint(80))).toBeLessThan(1);
  });

  it('offers the street for an unknown number', async () => {
    expect(await search('Oranienstraße 33')).toMatchObject([
      { kind: 'street', name: 'Oranienstraße' },
    ]);
  });
});

describe('streets that share a name', () => {
  async function searchAreas(query: string): Promise<string[]> {
    return (await search(query)).map(({ area }: { area: string }) => area);
  }

  it.each(['Berliner Straße', 'Berliner Straße 7'])('"%s" lists all 11 by area', async (query) => {
    expect(await searchAreas(query)).toEqual(AREAS);
  });

  it.each([
    'Berliner Straße Tegel',
    'Berliner Straße, Berlin-Tegel',
    'Berliner Str. 7 Tegel',
    'Berliner Str. 7, 13101 Berlin',
  ])('"%s" selects one', async (query) => {
    expect(await searchAreas(query)).toEqual(['Tegel']);
  });
});

describe('bad queries', () => {
  it.each(['', 'a\0b', 'a'.repeat(101)])('answers 400 to %j', async (query) => {
    const { status, body } = await requestSearch(query);

    expect([status, body.error.code]).toEqual([400, 'INVALID_PARAMETER']);
  });

  it('answers 200 to any printable text', async () => {
    const fragments = fc.oneof(
      fc.constantFrom('Oranienstr', ' ', ',', '1', '9999', '-', '"', '\\', '{', "'", '😀', 'ß'),
      fc.stringMatching(/^[ -~]$/),
    );

    await fc.assert(
      fc.asyncProperty(fc.array(fragments, { minLength: 1, maxLength: 10 }), async (parts) => {
        expect((await requestSearch(parts.join(''))).status).toBe(200);
      }),
      { seed: 1, numRuns: 100 },
    );
  });
});
