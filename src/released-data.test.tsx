import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { VERSION_1 } from 'testing/released-data/version-1';
import { renderApp } from 'testing/render-app';
import { createConnection } from 'testing/sqlite';

import { openLocalDatabase } from '@/database/local-database';
import { MIGRATIONS } from '@/database/migrations';
import { loadSettings, useSettings } from '@/features/settings/settings-store';

const toSqlValue = (value) => (value && typeof value === 'object' ? JSON.stringify(value) : value);

async function renderOffline({ schemaVersion, rowsByTable }, screenName, params) {
  const connection = await createConnection();
  const database = await openLocalDatabase(connection, MIGRATIONS.slice(0, schemaVersion));
  for (const [table, rows] of Object.entries(rowsByTable)) {
    for (const row of rows) {
      await database.run(
        `INSERT INTO ${table} VALUES (${row.map(() => '?')})`,
        row.map(toSqlValue),
      );
    }
  }
  const feed = { getPage: () => Promise.reject(new Error('Test failure')) };
  await renderApp(screenName, { params, connection, feed, isOnline: false });
}

describe.each([VERSION_1])('data of schema version $schemaVersion', (data) => {
  it.each([
    ['a read article', 'News', /^Sample headline.*Read/],
    ['a saved copy', 'SavedPlaces', /^Sample Gate.*No longer listed/],
    ['a saved place from Nearby', 'SavedPlaces', /^Sample Pharmacy/],
    ['a favourite', 'Transport', /^Alexanderplatz/],
    ['Home', 'Shortcuts', /Samplestraße 12/],
    ['a recent search', 'JourneyPlanner', /Samplestraße 12/],
  ])('lists %s', async (_description, screenName, name) => {
    await renderOffline(data, screenName);

    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });

  it('opens a saved copy', async () => {
    await renderOffline(data, 'PlaceDetail', { id: 'sample-gate' });

    expect(await screen.findByText('A sample body.')).toBeOnTheScreen();
  });

  it('opens an itinerary', async () => {
    await renderOffline(data, 'ItineraryEditor', { id: 'itinerary-1' });

    expect(await screen.findByText('10:00 · stay 45 min')).toBeOnTheScreen();
  });

  it('opens a saved journey', async () => {
    await renderOffline(data, 'RecentJourneys');

    fireEvent.press(await screen.findByText(/Alexanderplatz.*Samplestraße 12/));

    expect(await screen.findByText('Platform 2')).toBeOnTheScreen();
  });

  it('keeps the settings', async () => {
    await AsyncStorage.setItem('settings', JSON.stringify(data.settings));

    await loadSettings();

    expect(useSettings.getState()).toMatchObject(data.settings.state);
  });
});
