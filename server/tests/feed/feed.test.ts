import { gunzipSync } from 'node:zlib';

import { expect, it, vi } from 'vitest';

import { feedPageSchema } from '../../src/modules/feed/feed-schemas.ts';
import {
  createItem,
  createMarkdown,
  createNewsItems,
  useTestFeed,
} from '../support/test-content.ts';

const { app, runCli, getJson, publish, getPage, getItem } = useTestFeed();

it('answers an empty feed with a cursor that the next request can use', async () => {
  const { cursor } = await getPage();
  await publish(createItem('news/first'));

  expect((await getPage({ since: cursor })).items).toHaveLength(1);
});

it('keeps its feedId while items are published', async () => {
  await publish(createItem('news/first'));
  const { feedId } = await getPage();

  await publish({ ...createItem('news/first'), ...createItem('news/second') });

  expect((await getPage()).feedId).toBe(feedId);
});

it('has another feedId after a reset, also in an empty delta', async () => {
  await publish(createItem('news/first'));
  const { feedId, cursor } = await getPage();

  await runCli('reset-feed', []);

  expect((await getPage({ since: cursor })).feedId).not.toBe(feedId);
});

it('sends pages that match the API schema', async () => {
  await publish({
    ...createItem('venue/museum', { openingHours: 'Tu-Su 10:00-18:00' }),
    ...createItem('itinerary/tour', { stops: '[{ placeId: museum, stayMinutes: 30 }]' }),
  });

  const page = await getPage();

  expect(feedPageSchema.parse(page)).toEqual(page);
});

it('sends the requested language', async () => {
  await publish({ ...createItem('news/both'), 'news/both/de.md': createMarkdown('Titel') });

  expect(await getItem('both', 'de')).toMatchObject({ lang: 'de', title: 'Titel' });
});

it('sends the other language when the requested one is missing', async () => {
  await publish(createItem('news/english-only'));

  expect(await getItem('english-only', 'de')).toMatchObject({ lang: 'en' });
});

it('keeps the cursor when nothing has changed', async () => {
  await publish(createItem('news/first'));
  const { feedId, cursor } = await getPage();

  const page = await getPage({ since: cursor });

  expect(page).toEqual({
    items: [],
    itineraries: [],
    removedIds: [],
    feedId,
    cursor,
    hasMore: false,
  });
});

it('splits 501 changes into pages of 500 and 1', async () => {
  await publish(createNewsItems(501));

  const firstPage = await getPage();
  const secondPage = await getPage({ since: firstPage.cursor });

  expect([firstPage.items.length, firstPage.hasMore]).toEqual([500, true]);
  expect([secondPage.items.length, secondPage.hasMore]).toEqual([1, false]);
});

it('sends the id of a removed item', async () => {
  await publish(createNewsItems(2));
  const { cursor } = await getPage();
  await publish(createNewsItems(1));

  expect((await getPage({ since: cursor })).removedIds).toEqual(['item-1']);
});

it('spares a new client the older tombstones', async () => {
  await publish(createNewsItems(3));
  await publish(createItem('news/item-0'));
  await publish(createItem('news/item-0', { category: 'politics' }));

  expect((await getPage()).removedIds).toEqual([]);
});

it('delivers a change that is made after the system clock was set back', async () => {
  await publish(createNewsItems(1));
  const { cursor } = await getPage();
  vi.setSystemTime('2027-01-10T11:00:00Z');
  await publish(createNewsItems(2));

  expect((await getPage({ since: cursor })).items).toMatchObject([{ id: 'item-1' }]);
});

it('compresses a page for a client that accepts gzip', async () => {
  await publish(createNewsItems(20));

  const response = await app.request('/feed', { headers: { 'Accept-Encoding': 'gzip' } });

  expect(JSON.parse(gunzipSync(await response.arrayBuffer()).toString()).items).toHaveLength(20);
});

it.each(['since=', 'since=yesterday', 'since=%00', 'since=0000-01-01T00:00:00Z', 'lang=fr'])(
  'rejects %s',
  async (query) => {
    const { status, body } = await getJson(`/feed?${query}`);

    expect([status, body.error.code]).toEqual([400, 'INVALID_PARAMETER']);
  },
);
