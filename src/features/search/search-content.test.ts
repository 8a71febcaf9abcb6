import { createContentItem, createFeedPage } from 'testing/content-fixtures';
import { createDatabase } from 'testing/sqlite';

import { storeFeedPage } from '@/features/content/feed-store';

import { searchContent } from './search-content';
import { INDEX_BATCH_SIZE, loadSearchIndex } from './search-store';

const NOW = Date.parse('2027-01-15T16:42:00Z');
const LABELS = { flea_market: 'Flea market' };

async function search(query, itemOverrides, itineraries = []) {
  const database = await createDatabase();
  const items = itemOverrides.map((overrides) =>
    createContentItem({ id: overrides.title, ...overrides }),
  );
  await storeFeedPage(database, 'en', createFeedPage({ items, itineraries }));
  const index = await loadSearchIndex(database, 'en', (value) => LABELS[value] ?? '');
  return searchContent(index, query, NOW);
}

async function findTitles(query, itemOverrides) {
  return (await search(query, itemOverrides)).items.map((item) => item.title);
}

const places = [
  'Schloss Köpenick',
  'Bernauer Straße',
  'Brandenburg Gate',
  'Flohmarkt',
  'Museum Island',
  'Jazz Cellar',
].map((title) => ({ title }));

it.each([
  ['köpenick', 'Schloss Köpenick'],
  ['KOEPENICK', 'Schloss Köpenick'],
  ['kopen', 'Schloss Köpenick'],
  ['strasse', 'Bernauer Straße'],
  ['gate brandenburg', 'Brandenburg Gate'],
  ['markt', 'Flohmarkt'],
])('finds "%s" as written', async (query, expectedTitle) => {
  expect(await search(query, places)).toMatchObject({
    items: [{ title: expectedTitle }],
    isCorrected: false,
  });
});

it.each([
  ['brandenbrug', 'Brandenburg Gate'],
  ['prandenburg', 'Brandenburg Gate'],
  ['brandnburg gate', 'Brandenburg Gate'],
  ['köpenik', 'Schloss Köpenick'],
  ['musuem', 'Museum Island'],
  ['isalnd', 'Museum Island'],
  ['jaxz', 'Jazz Cellar'],
])('corrects the typo in "%s"', async (query, expectedTitle) => {
  expect(await search(query, places)).toMatchObject({
    items: [{ title: expectedTitle }],
    isCorrected: true,
  });
});

it.each(['', ' ?! ', 'xylophone', 'brandenburg flohmarkt'])(
  'finds nothing for "%s"',
  async (query) => {
    expect(await findTitles(query, places)).toEqual([]);
  },
);

it('does not correct a year', async () => {
  expect(await findTitles('1962', [{ title: 'The Wall', year: 1961 }])).toEqual([]);
});

it('ranks a whole word in the title above a prefix, a teaser and a body', async () => {
  const items = [
    { title: 'In the body', type: 'history_story', body: 'The wall fell.' },
    { title: 'In the teaser', teaser: 'By the wall.' },
    { title: 'Lost wallet' },
    { title: 'The Wall' },
  ];

  expect(await findTitles('wall', items)).toEqual([
    'The Wall',
    'Lost wallet',
    'In the teaser',
    'In the body',
  ]);
});

it('ranks equal matches newest first', async () => {
  const items = [
    { title: 'Bridge closed', publishedAt: '2027-01-02T09:00:00.000Z' },
    { title: 'Bridge opened', publishedAt: '2027-01-09T09:00:00.000Z' },
  ];

  expect(await findTitles('bridge', items)).toEqual(['Bridge opened', 'Bridge closed']);
});

it('keeps the newest-first order across batches', async () => {
  const items = Array.from({ length: INDEX_BATCH_SIZE + 2 }, (_, index) => ({
    title: `Bridge ${index}`,
    publishedAt: new Date(NOW - index * 60_000).toISOString(),
  }));

  expect(await findTitles('bridge', items)).toEqual(items.map((item) => item.title));
});

it('finds words that a hyphen or a line break separates', async () => {
  const items = [{ title: 'Story', type: 'history_story', body: 'Karl-Marx-Allee\nTor' }];

  expect(await findTitles('tor marx', items)).toEqual(['Story']);
});

it('finds a place by its category and district', async () => {
  const items = [
    { title: 'Maybachufer', category: 'flea_market', district: 'neukoelln' },
    { title: 'Mauerpark', category: 'flea_market', district: 'pankow' },
  ];

  expect(await findTitles('flea neukölln', items)).toEqual(['Maybachufer']);
});

it('leaves out an event that has ended', async () => {
  const items = [
    { title: 'Early concert', type: 'event', startsAt: '2027-01-15T13:00:00Z' },
    { title: 'Late concert', type: 'event', startsAt: '2027-01-15T14:00:00Z' },
  ];

  expect(await findTitles('concert', items)).toEqual(['Late concert']);
});

it('finds an itinerary by one of its stops', async () => {
  const itinerary = {
    id: 'day-out',
    title: { en: 'Day out' },
    theme: 'history',
    stops: [{ name: 'Reichstag' }],
  };

  expect((await search('reichstag', [], [itinerary])).itineraries).toEqual([itinerary]);
});
