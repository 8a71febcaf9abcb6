import { expect, it } from 'vitest';

import { buildDataset } from '../../src/modules/places/import/build-dataset.ts';
import { replaceDataset } from '../../src/modules/places/import/replace-dataset.ts';
import { useTestImport } from './test-sources.ts';

const { database, runImport } = useTestImport();

const FESTIVAL = {
  id: '7',
  bezirk: 'Neukölln',
  bezeichnung: 'Lindenfest',
  strasse: 'Richardplatz',
  plz: '12055',
  von: '05.06.2027',
  bis: '06.06.2027',
  zeit: '',
  veranstalter: 'Erika Mustermann',
  mail: 'erika@example.org',
  www: 'www.example.org',
  bemerkungen: '',
};

function importFestivals(...overrides: object[]) {
  const index = overrides.map((fields) => ({ ...FESTIVAL, ...fields }));
  return runImport([{ format: 'berlin_festivals', content: JSON.stringify({ index }) }]);
}

async function importFestival(fields = {}) {
  return (await importFestivals(fields)).items[0];
}

it('imports a festival with its address and a complete link', async () => {
  expect(await importFestival()).toMatchObject({
    type: 'event',
    category: 'festival',
    title: 'Lindenfest',
    address: 'Richardplatz, 12055 Berlin',
    sourceUrl: 'https://www.example.org',
  });
});

it("does not import the organiser's name or email address", async () => {
  expect(JSON.stringify(await importFestival())).not.toMatch(/erika/i);
});

it.each([
  ['Tempelhof-Schöneberg', 'tempelhof-schoeneberg'],
  ['Rudow', 'neukoelln'],
  ['Brandenburg', undefined],
])('reads the area %s as the district %s', async (bezirk, expectedDistrict) => {
  expect((await importFestival({ bezirk })).district).toBe(expectedDistrict);
});

it.each([
  ['', '06-04T22:00', '06-06T21:59', undefined],
  ['19:00', '06-05T17:00', '06-06T21:59', undefined],
  ['11:00-18:00', '06-05T09:00', '06-06T16:00', '11:00-18:00'],
  ['9.30 bis 18.00 Uhr', '06-05T07:30', '06-06T16:00', '09:30-18:00'],
  ['18:00-02:00', '06-05T16:00', '06-07T00:00', '18:00-02:00'],
  [
    'Sa 12:00-23:00\nSo 12:00-20:00',
    '06-05T10:00',
    '06-06T18:00',
    'Sa 12:00-23:00, Su 12:00-20:00',
  ],
  ['Mi-Sa ab 14:00\nSo ab 13:00', '06-04T22:00', '06-06T21:59', undefined],
])('reads the hours %j as %s to %s UTC', async (zeit, ...expectedTimes) => {
  const { startsAt, endsAt, openingHours } = await importFestival({ zeit });

  expect([startsAt.slice(5, 16), endsAt.slice(5, 16), openingHours]).toEqual(expectedTimes);
});

it('keeps hours that it cannot read as text', async () => {
  const { body } = await importFestival({ zeit: 'Mi-Sa ab 14:00\nSo ab 13:00' });

  expect(body).toBe('Zeiten: Mi-Sa ab 14:00; So ab 13:00');
});

it('imports each line of dates as its own event', async () => {
  const { items } = await importFestivals({
    von: '05.06.2027\n04.09.2027',
    bis: '06.06.2027\n05.09.2027',
  });

  expect(items.map(({ endsAt }) => endsAt.slice(0, 10))).toEqual(['2027-06-06', '2027-09-05']);
});

it('skips and reports a festival without a date', async () => {
  const { items, results } = await importFestivals({}, { id: '8', von: '', bis: '' });

  expect(items).toHaveLength(1);
  expect(results[0].warnings[0]).toContain('von: expected a date');
});

it.each([
  ['Bühne, Eintritt frei', true],
  ['Eintritt 5 €, bis 6 Jahre Eintritt frei', false],
])('reads the remark "%s" as free: %s', async (bemerkungen, expectedIsFree) => {
  expect((await importFestival({ bemerkungen })).tags.includes('free')).toBe(expectedIsFree);
});

it('removes a festival that is marked as cancelled', async () => {
  await importFestival();

  expect(await importFestival({ bezeichnung: 'Lindenfest (abgesagt)' })).toBeUndefined();
});

it('geocodes the address of a festival', async () => {
  const position = { lat: 52.474, lng: 13.445 };
  const tags = { 'addr:street': 'Lindenweg', 'addr:housenumber': '4', 'addr:postcode': '12055' };
  await replaceDataset(database, await buildDataset([{ id: 'node/1', points: [position], tags }]));

  expect(await importFestival({ strasse: 'Lindenweg 4' })).toMatchObject(position);
});
