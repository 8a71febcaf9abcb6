import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { advanceTime, renderApp } from 'testing/render-app';
import { createConnection } from 'testing/sqlite';

import { ALEXANDERPLATZ } from '../dev/fakeTransport';

const neverResolve = () => new Promise(() => undefined);

it('renders the first screen from local data while the network hangs', async () => {
  const { connection } = await renderApp('Explore', {
    items: [
      {
        type: 'history_story',
        category: 'history',
        era: 'today',
        year: 2020,
        title: 'A cached story',
      },
    ],
  });
  await screen.findAllByText('A cached story');
  screen.unmount();

  await renderApp('Explore', {
    connection,
    settings: { lastFeedSync: 0 },
    feed: { getPage: neverResolve },
    transport: { findNearbyStops: neverResolve },
  });

  expect(await screen.findAllByText('A cached story')).not.toHaveLength(0);
});

it('persists the rail network, and neither departures nor positions', async () => {
  await renderApp('StationBoard', {
    params: { station: ALEXANDERPLATZ },
    position: { lat: 52.4995, lng: 13.4222 },
  });
  fireEvent.press(await screen.findByRole('button', { name: 'About line U8' }));
  await advanceTime(3000);

  const { clientState } = JSON.parse(await AsyncStorage.getItem('query-cache'));

  expect(clientState.queries.map((query) => query.queryKey)).toEqual([['rail-network']]);
});

it('offers Retry when the database cannot be opened', async () => {
  const connection = await createConnection();
  jest.spyOn(connection, 'execAsync').mockRejectedValueOnce(new Error('Test failure'));
  await renderApp('Explore', { connection });

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Transport')).toBeOnTheScreen();
});

it('contains a crash in one screen, and keeps the tabs', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);

  await renderApp('StationBoard', { params: { station: null } });

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  expect(screen.getByText('Transport')).toBeOnTheScreen();
});

it('closes a sheet, not its screen, on the Android back button', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderApp('JourneyPlanner');
  fireEvent.press(screen.getByRole('button', { name: 'Leave now' }));

  await act(async () => addListener.mock.lastCall[1]());

  expect(screen.queryByText('When?')).toBeNull();
  expect(screen.getByRole('button', { name: 'Leave now' })).toBeOnTheScreen();
});

it('hides the screen behind a sheet from screen readers', async () => {
  await renderApp('JourneyPlanner');

  fireEvent.press(screen.getByRole('button', { name: 'Leave now' }));

  expect(screen.queryByRole('button', { name: 'All transport' })).toBeNull();
});
