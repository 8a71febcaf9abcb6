import { beforeAll, expect, it } from 'vitest';

import { geocodeAddress } from '../../src/modules/places/geocode-address.ts';
import { createAddress, createStreet, getPoint, usePlacesFixture } from './extract-fixture.ts';

const { database, importShapes } = usePlacesFixture();

function createFullAddress(street: string, number: string, northMeters: number, postcode: string) {
  return createAddress(street, number, getPoint(northMeters), { 'addr:postcode': postcode });
}

beforeAll(() =>
  importShapes(
    createStreet('Suarezstraße', getPoint(0), getPoint(200), getPoint(400)),
    createFullAddress('Suarezstraße', '1', 0, '14057'),
    createStreet('Amtsgerichtsplatz', getPoint(100), getPoint(110), getPoint(120)),
    createFullAddress('Bernauer Straße', '63-64', 3000, '13355'),
    createFullAddress('Bernauer Straße', '63', 9000, '13507'),
    createStreet(
      'Sonnenallee',
      ...Array.from({ length: 15 }, (_, index) => getPoint(-300 * index)),
    ),
    createFullAddress('Sonnenallee', '300', -4000, '12057'),
  ),
);

it.each([
  ['Bernauer Str. 63-64, 13355 Berlin', 3000],
  ['Bernauer Straße 63–64, 13355 Berlin', 3000],
  ['Bernauer Straße 63\n13507 Berlin', 9000],
  ['Suarezstr. 1', 0],
  ['Suarezstraße, 14057 Berlin', 200],
  ['Amtsgerichtsplatz, 14057 Berlin', 110],
  ['Sonnenallee, 12057 Berlin', -4000],
])('locates %j', async (address, northMeters) => {
  const { lat, lng } = getPoint(northMeters);

  expect(await geocodeAddress(database, address)).toEqual({
    lat: expect.closeTo(lat, 5),
    lng: expect.closeTo(lng, 5),
  });
});

it.each([
  ['two streets of that name', 'Bernauer Straße 63, Berlin'],
  ['another postcode', 'Suarezstraße 1, 14467 Potsdam'],
  ['another town', 'Suarezstraße 1, Potsdam'],
  ['an unknown house number', 'Suarezstraße 99, 14057 Berlin'],
  ['a long street without a postcode', 'Sonnenallee'],
  ['a typo', 'Suaresstraße 1'],
  ['a prefix', 'Suarez'],
  ['an empty address', ''],
])('finds nothing for %s', async (_reason, address) => {
  expect(await geocodeAddress(database, address)).toBeUndefined();
});
