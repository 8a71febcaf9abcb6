import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { createContentItem, createFeedPage } from 'testing/content-fixtures';
import { createStops, failWrites, storeItinerary } from 'testing/itinerary-fixtures';
import { advanceTime, renderApp } from 'testing/render-app';

import { getItineraries } from '@/features/itineraries/itinerary-store';

jest.mock('expo-constants', () => ({
  __esModule: true,
  default: { expoConfig: { version: '4.5.6' } },
}));

/** Longer than the throttle with which the query cache is written to AsyncStorage. */
const PERSIST_DELAY_MS = 3000;

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await advanceTime(10);
}

async function getTableNames(database) {
  const tables = await database.getAll("SELECT name FROM sqlite_master WHERE type = 'table'");
  return tables.map(({ name }) => name);
}

async function getNonEmptyTables(database) {
  const names = await getTableNames(database);
  const rows = await Promise.all(names.map((name) => database.getAll(`SELECT 1 FROM ${name}`)));
  return names.filter((_name, index) => rows[index].length > 0);
}

/** Gives every empty table a row, including the tables of future migrations. */
async function fillEmptyTables(database) {
  const filledNames = await getNonEmptyTables(database);
  const emptyNames = (await getTableNames(database)).filter((name) => !filledNames.includes(name));
  for (const name of emptyNames) {
    const columns = await database.getAll(`PRAGMA table_info(${name})`);
    await database.run(`INSERT INTO ${name} VALUES (${columns.map(() => '1').join(', ')})`);
  }
}

describe('Clear all my data', () => {
  async function renderWithData(options = {}) {
    const { connection, database } = await storeItinerary(createStops(2));
    const app = await renderApp('More', { connection, items: [{}], ...options });
    await screen.findByRole('button', { name: 'My itineraries, 1' });
    const queryClient = screen.UNSAFE_getByType(QueryClientProvider).props.client;
    await queryClient.fetchQuery({
      queryKey: ['persisted-sample'],
      queryFn: () => 'sample',
      meta: { isPersisted: true },
    });
    await advanceTime(PERSIST_DELAY_MS);
    return { ...app, database, queryClient };
  }

  async function clearAllData() {
    await pressButton('Clear all my data');
    await screen.findByText('Welcome to Berlin');
    await advanceTime(PERSIST_DELAY_MS);
  }

  async function getRemainingData({ database, queryClient }) {
    const queryKeys = queryClient
      .getQueryCache()
      .getAll()
      .map((query) => query.queryKey.join('/'));
    return [
      ...(await getNonEmptyTables(database)),
      ...(await AsyncStorage.getAllKeys()),
      // Onboarding asks the system for the permission again.
      ...queryKeys.filter((key) => key !== 'location/permission'),
    ];
  }

  beforeEach(() => {
    jest.spyOn(Image, 'clearDiskCache').mockResolvedValue(true).mockClear();
    jest.spyOn(Image, 'clearMemoryCache').mockResolvedValue(true).mockClear();
  });

  it('empties every table, AsyncStorage and the query cache', async () => {
    const app = await renderWithData();
    await fillEmptyTables(app.database);
    expect(await getRemainingData(app)).toEqual(
      expect.arrayContaining([...(await getTableNames(app.database)), 'settings', 'query-cache']),
    );

    await clearAllData();

    expect(await getRemainingData(app)).toEqual([]);
  });

  it('stores nothing from a sync that was running', async () => {
    const pendingResponses = [];
    const getPage = () => new Promise((resolve) => pendingResponses.push(resolve));
    const app = await renderWithData({ feed: { getPage } });
    expect(pendingResponses).toHaveLength(1);

    await clearAllData();
    pendingResponses[0](createFeedPage({ items: [createContentItem()] }));
    await advanceTime(PERSIST_DELAY_MS);

    expect(await getRemainingData(app)).toEqual([]);
  });

  it('empties the image caches', async () => {
    await renderWithData();

    await clearAllData();

    expect(Image.clearDiskCache).toHaveBeenCalled();
    expect(Image.clearMemoryCache).toHaveBeenCalled();
  });

  it('deletes nothing without confirmation', async () => {
    const { services, database } = await renderWithData();
    services.confirm.mockResolvedValue(false);

    await pressButton('Clear all my data');

    expect(await getItineraries(database)).toHaveLength(1);
  });

  it('shows an error and deletes nothing if one table cannot be emptied', async () => {
    const { connection, database } = await renderWithData();
    const expectedTables = await getNonEmptyTables(database);
    await failWrites(connection, 'DELETE', 'user_itineraries');

    await pressButton('Clear all my data');

    expect(await screen.findByText(/could not be deleted/)).toBeVisible();
    expect(await getNonEmptyTables(database)).toEqual(expectedTables);
  });
});

describe('location', () => {
  it.each([
    ['granted', /^Location, Allowed/],
    ['blocked', /^Location, Not allowed/],
  ])('opens the system settings if the permission is %s', async (permission, name) => {
    const { services } = await renderApp('More', {
      location: { getPermission: async () => permission },
    });

    await pressButton(name);

    expect(services.openSystemSettings).toHaveBeenCalled();
  });

  it('shows the new status after the system prompt', async () => {
    await renderApp('More', { location: { requestPermission: async () => 'granted' } });

    await pressButton(/^Location, Off/);

    expect(await screen.findByRole('button', { name: /^Location, Allowed/ })).toBeVisible();
  });
});

describe('About', () => {
  it('shows the version from the app configuration', async () => {
    await renderApp('About');

    expect(await screen.findByText(/Version 4\.5\.6/)).toBeVisible();
  });

  it('links the OpenStreetMap credit to its licence', async () => {
    const { services } = await renderApp('About');

    fireEvent.press(await screen.findByRole('link', { name: /OpenStreetMap contributors/ }));

    expect(services.openUrl).toHaveBeenCalledWith('https://www.openstreetmap.org/copyright');
  });
});
