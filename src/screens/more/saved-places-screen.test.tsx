import { fireEvent, screen } from '@testing-library/react-native';
import { createContentItem, createFeedPage } from 'testing/content-fixtures';
import { advanceTime, renderApp } from 'testing/render-app';
import { createConnection } from 'testing/sqlite';

import { openLocalDatabase } from '@/database/local-database';
import { MIGRATIONS } from '@/database/migrations';
import { insertSavedPlace } from '@/features/saved-places/saved-places-store';

const GATE = { kind: 'content', item: createContentItem({ id: 'gate', title: 'City Gate' }) };
const PHARMACY = {
  kind: 'place',
  place: { placeId: 'node/1', name: 'Park Pharmacy', category: 'pharmacy', lat: 52.5, lng: 13.4 },
};
const REMOVING_FEED = { getPage: async () => createFeedPage({ removedIds: ['gate'] }) };

async function renderSavedPlaces(snapshots, options = {}) {
  const connection = await createConnection();
  const database = await openLocalDatabase(connection, MIGRATIONS);
  for (const [index, snapshot] of snapshots.entries()) {
    const savedAt = '2027-01-10T09:00:00Z';
    await insertSavedPlace(database, { id: String(index), snapshot, isListed: true, savedAt });
  }
  await renderApp('SavedPlaces', { connection, ...options });
  await advanceTime(100);
}

async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(10);
}

it('explains how to fill the empty list', async () => {
  await renderSavedPlaces([]);

  expect(await screen.findByText(/Tap the bookmark/)).toBeVisible();
});

it("prefers the feed's current version to the saved copy", async () => {
  await renderSavedPlaces([GATE], { items: [{ id: 'gate', title: 'Restored Gate' }] });

  expect(await screen.findByText('Restored Gate')).toBeVisible();
});

it('marks a place that the feed has removed', async () => {
  await renderSavedPlaces([GATE], { feed: REMOVING_FEED });

  expect(await screen.findByRole('button', { name: /City Gate.*No longer listed/ })).toBeVisible();
});

it('does not mark a place only because the feed is unreachable', async () => {
  await renderSavedPlaces([GATE], { feed: { getPage: () => Promise.reject(new Error()) } });

  expect(await screen.findByText('City Gate')).toBeVisible();
  expect(screen.queryByText('No longer listed')).toBeNull();
});

it('opens the saved copy of a removed place', async () => {
  await renderSavedPlaces([GATE], { feed: REMOVING_FEED });

  await pressControl('button', /^City Gate/);

  expect(await screen.findByText('A sample body.')).toBeVisible();
});

it('marks a past event as ended', async () => {
  const item = createContentItem({ type: 'event', startsAt: '2027-01-09T19:00:00Z' });
  await renderSavedPlaces([{ kind: 'content', item }]);

  expect(await screen.findByText('Ended')).toBeVisible();
});

it('marks a past event as ended after the feed has removed it', async () => {
  const item = createContentItem({ id: 'gate', type: 'event', startsAt: '2027-01-09T19:00:00Z' });
  await renderSavedPlaces([{ kind: 'content', item }], { feed: REMOVING_FEED });

  expect(await screen.findByText('Ended')).toBeVisible();
});

it('keeps a correction that arrived before the removal', async () => {
  const items = [createContentItem({ id: 'gate', title: 'Restored Gate' })];
  const pages = [createFeedPage({ items, hasMore: true })];
  const getPage = async () => pages.shift() ?? REMOVING_FEED.getPage();

  await renderSavedPlaces([GATE], { feed: { getPage } });

  expect(
    await screen.findByRole('button', { name: /Restored Gate.*No longer listed/ }),
  ).toBeVisible();
});

it.each([
  ['marks a place that a rebuilt feed lacks', [], /City Gate.*No longer listed/],
  [
    'keeps a place listed that a rebuilt feed has',
    [GATE.item],
    /City Gate, Historic place, Mitte$/,
  ],
])('%s', async (_description, items, name) => {
  const pages = [createFeedPage({ items: [GATE.item], hasMore: true })];
  const getPage = async () => pages.shift() ?? createFeedPage({ items, feedId: 'rebuilt-feed' });

  await renderSavedPlaces([GATE], { feed: { getPage } });

  expect(await screen.findByRole('button', { name })).toBeVisible();
});

it('filters by category', async () => {
  await renderSavedPlaces([GATE, PHARMACY]);

  await pressControl('radio', 'Pharmacy');

  expect(screen.getByText('Park Pharmacy')).toBeVisible();
  expect(screen.queryByText('City Gate')).toBeNull();
});

it("drops the filter when its category's last place is removed", async () => {
  await renderSavedPlaces([GATE, PHARMACY]);
  await pressControl('radio', 'Pharmacy');

  await pressControl('checkbox', 'Save Park Pharmacy');

  expect(await screen.findByText('City Gate')).toBeVisible();
});

it('restores the copy of a removed place on Undo', async () => {
  await renderSavedPlaces([GATE], { feed: REMOVING_FEED });
  await pressControl('checkbox', 'Save City Gate');
  await screen.findByText('No saved places');

  await pressControl('button', 'Undo');

  expect(await screen.findByText('No longer listed')).toBeVisible();
});

it('opens the card of a place from Nearby', async () => {
  await renderSavedPlaces([PHARMACY]);

  await pressControl('button', /^Park Pharmacy/);

  expect(await screen.findByRole('button', { name: 'Directions' })).toBeVisible();
});
