import { describe, expect, it, vi } from 'vitest';

import { createSampleEntries } from '../../dev/sample-content/sample-entries.ts';
import { stops } from '../../src/db/schema/stops.ts';
import {
  createItem,
  createMarkdown,
  createNewsItems,
  useTestFeed,
} from '../support/test-content.ts';

const { database, publish, getPage, getItem } = useTestFeed();

it('reports what was added, changed and removed', async () => {
  await publish({
    ...createItem('news/kept'),
    ...createItem('news/edited'),
    ...createItem('news/old'),
  });

  const result = await publish({
    ...createItem('news/kept'),
    ...createItem('news/edited', { category: 'politics' }),
    ...createItem('news/new'),
  });

  expect(result).toMatchObject({ addedIds: ['new'], changedIds: ['edited'], removedIds: ['old'] });
});

it('does not send an unchanged item again', async () => {
  await publish(createNewsItems(2));
  const { cursor } = await getPage();

  await publish(createNewsItems(2));

  expect((await getPage({ since: cursor })).items).toEqual([]);
});

it('publishes nothing if one item is invalid', async () => {
  const files = { ...createItem('news/valid'), ...createItem('news/invalid', { category: 'x' }) };

  await expect(publish(files)).rejects.toThrow();

  expect((await getPage()).items).toEqual([]);
});

it('holds an item back until a run after its publishedAt', async () => {
  const files = createItem('news/embargoed', { publishedAt: '2027-01-10 14:00' });

  const earlyResult = await publish(files);
  vi.setSystemTime('2027-01-10T13:00:00Z');
  const lateResult = await publish(files);

  expect(earlyResult).toMatchObject({ addedIds: [], heldBackIds: ['embargoed'] });
  expect(lateResult.addedIds).toEqual(['embargoed']);
});

describe('removal', () => {
  it.each([
    [6, 1],
    [50, 40],
  ])('may reduce %i items to %i', async (countBefore, countAfter) => {
    await publish(createNewsItems(countBefore));

    await publish(createNewsItems(countAfter));

    expect((await getPage()).items).toHaveLength(countAfter);
  });

  it.each([
    [6, 0],
    [50, 39],
  ])('refuses to reduce %i items to %i', async (countBefore, countAfter) => {
    await publish(createNewsItems(countBefore));

    await expect(publish(createNewsItems(countAfter))).rejects.toThrow('--allow-mass-removal');

    expect((await getPage()).items).toHaveLength(countBefore);
  });

  it('leaves the items of other origins alone', async () => {
    await publish(createItem('news/imported'), { origin: 'source:Press' });

    await publish({}, { allowMassRemoval: true });

    expect(await getItem('imported')).toBeDefined();
  });

  it('refuses to overwrite an item of another origin', async () => {
    await publish(createItem('news/imported'), { origin: 'source:Press' });

    await expect(publish(createItem('news/imported'))).rejects.toThrow(
      'already use the ids imported',
    );
  });
});

describe('dates without a time', () => {
  it('ends an event at the end of its last day', async () => {
    await publish(createItem('event/fair', { startsAt: '2027-02-01', endsAt: '2027-02-03' }));

    expect((await getItem('fair')).endsAt).toBe('2027-02-03T22:59:59.000Z');
  });

  it('makes an event without an end last all day', async () => {
    await publish(createItem('event/fair', { startsAt: '2027-02-01' }));

    expect((await getItem('fair')).endsAt).toBe('2027-02-01T22:59:59.000Z');
  });
});

it('locates a story at its first linked place', async () => {
  await publish({
    ...createItem('venue/first', { district: 'pankow', lat: 52.55, lng: 13.41 }),
    ...createItem('venue/second'),
    ...createItem('history_story/story', { linkedPlaceIds: '[first, second]' }),
  });

  expect(await getItem('story')).toMatchObject({ district: 'pankow', lat: 52.55, lng: 13.41 });
});

it('adds the nearest stations to a venue', async () => {
  const lines = [{ name: 'U5', product: 'subway', color: '#7E5330' }];
  const station = { stopId: '1', name: 'Rathaus', searchName: 'rathaus', weight: 1, lines };
  await database.insert(stops).values({ ...station, lat: 52.521, lng: 13.405 });

  await publish(createItem('venue/museum'));

  expect((await getItem('museum')).nearestStations).toMatchObject([
    { name: 'Rathaus', distanceMeters: 111 },
  ]);
});

describe('itinerary', () => {
  // The legs are 801 m (10 minutes on foot) and 5,004 m (20 minutes by transit).
  const stopList = `
  - { placeId: museum, stayMinutes: 60 }
  - { name: Park, lat: 52.5272, lng: 13.405, stayMinutes: 15 }
  - { name: Lake, lat: 52.5722, lng: 13.405, stayMinutes: 5 }`;
  const files = {
    ...createItem('venue/museum'),
    'venue/museum/de.md': createMarkdown('Das Museum'),
    ...createItem('itinerary/tour', { stops: stopList }),
    'itinerary/tour/de.md': createMarkdown('Die Tour', '', 'stopNotes: [Erste, "", Dritte]'),
  };

  it('takes the name and position of a stop from its venue', async () => {
    await publish(files);

    const [stop] = (await getItem('tour', 'de')).stops;

    expect(stop).toMatchObject({ placeId: 'museum', name: 'Das Museum', lat: 52.52, lng: 13.405 });
  });

  it('keeps the notes aligned with the stops when one is empty', async () => {
    await publish(files);

    const notes = (await getItem('tour', 'de')).stops.map((stop) => stop.note);

    expect(notes).toEqual(['Erste', undefined, 'Dritte']);
  });

  it('rounds the sum of stays and travel to 15 minutes', async () => {
    await publish(files);

    expect((await getItem('tour')).durationMinutes).toBe(105);
  });

  it('lasts at least 15 minutes', async () => {
    await publish({
      'itinerary/short/item.yaml':
        'theme: history\nstops: [{ name: Gate, lat: 52.52, lng: 13.4, stayMinutes: 5 }]',
      'itinerary/short/en.md': createMarkdown('Short'),
    });

    expect((await getItem('short')).durationMinutes).toBe(15);
  });

  it('has its title in both languages', async () => {
    await publish(files);

    expect((await getItem('tour')).title).toEqual({ en: 'tour', de: 'Die Tour' });
  });
});

describe('opening intervals', () => {
  async function publishHours(openingHours: string) {
    await publish(createItem('venue/shop', { openingHours }));
    return getItem('shop');
  }

  it('covers five weeks from the current Monday in Berlin', async () => {
    const { openingIntervalsRange } = await publishHours('Su 10:00-18:00');

    expect(openingIntervalsRange).toEqual({
      start: '2027-01-03T23:00:00.000Z',
      end: '2027-02-07T23:00:00.000Z',
    });
  });

  it('follows the clock change', async () => {
    vi.setSystemTime('2027-03-20T12:00:00Z');

    const { openingIntervals } = await publishHours('Su 10:00-18:00');

    expect(openingIntervals.slice(0, 2).map(({ start }) => start)).toEqual([
      '2027-03-21T09:00:00.000Z',
      '2027-03-28T08:00:00.000Z',
    ]);
  });

  it("closes on Berlin's holiday on 8 March", async () => {
    vi.setSystemTime('2027-03-08T12:00:00Z');

    const { openingIntervals } = await publishHours('Mo-Sa 07:00-23:30; PH off');

    expect(openingIntervals[0].start).toBe('2027-03-09T06:00:00.000Z');
  });

  it('omits both fields for open-ended hours', async () => {
    const item = await publishHours('Fr 22:00+');

    expect([item.openingIntervals, item.openingIntervalsRange]).toEqual([undefined, undefined]);
  });

  it('has none outside the dates of an event', async () => {
    const dates = { startsAt: '2027-01-20', endsAt: '2027-01-21' };
    await publish(createItem('event/show', { ...dates, openingHours: '10:00-18:00' }));

    expect((await getItem('show')).openingIntervals).toHaveLength(2);
  });

  it('changes an item on Monday and on no other day', async () => {
    const files = createItem('venue/shop', { openingHours: 'Su 10:00-18:00' });
    await publish(files);

    vi.setSystemTime('2027-01-10T23:00:00Z');
    const mondayResult = await publish(files);
    vi.setSystemTime('2027-01-17T22:59:00Z');
    const sundayResult = await publish(files);

    expect([mondayResult.changedIds, sundayResult.changedIds]).toEqual([['shop'], []]);
  });
});

it('has an ended event among the development samples', () => {
  const sample = createSampleEntries().find(
    ({ translations }) => translations.en?.title === 'Sample: lantern walk by the canal',
  );

  expect(sample.facts.endsAt.getTime()).toBeLessThan(Date.now());
});
