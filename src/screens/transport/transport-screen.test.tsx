import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, renderApp } from 'testing/render-app';
import { createConnection } from 'testing/sqlite';

import { openLocalDatabase } from '@/database/local-database';
import { MIGRATIONS } from '@/database/migrations';
import { ServiceError } from '@/services/service-error';

import {
  ALEXANDERPLATZ,
  fakeTransport,
  HAUPTBAHNHOF,
  KOTTBUSSER_TOR,
} from '../../../dev/fakeTransport';

const IN_KREUZBERG = { lat: 52.4995, lng: 13.4222 };

const findButton = (name) => screen.findByRole('button', { name });

async function createConnectionWithFavourites(stations) {
  const connection = await createConnection();
  const database = await openLocalDatabase(connection, MIGRATIONS);
  for (const [position, { stopId, name, lat, lng }] of stations.entries()) {
    await database.run("INSERT INTO favourite_stations VALUES (?, ?, ?, ?, ?, '')", [
      stopId,
      name,
      lat,
      lng,
      position,
    ]);
  }
  return connection;
}

async function readFavouriteIds(connection) {
  await advanceTime(0);
  const rows = await connection.getAllAsync(
    'SELECT stop_id FROM favourite_stations ORDER BY position',
    [],
  );
  return rows.map((row) => row.stop_id);
}

describe('nearby stations', () => {
  it('shows the walking time and three departures', async () => {
    await renderApp('Transport', {
      position: IN_KREUZBERG,
      transport: { findNearbyStops: async () => [{ ...KOTTBUSSER_TOR, distanceMeters: 310 }] },
    });

    expect(await findButton('All departures at Kottbusser Tor, 4 min walk')).toBeOnTheScreen();
    expect(await screen.findAllByLabelText(/^\w+ to /)).toHaveLength(3);
  });

  it('requests departures only for the cards in view', async () => {
    const stops = Array.from({ length: 40 }, (_, index) => ({
      ...KOTTBUSSER_TOR,
      stopId: `${index}`,
      name: `Stop ${index}`,
      distanceMeters: 100,
    }));
    const { services } = await renderApp('Transport', {
      transport: { findNearbyStops: async () => stops },
    });
    await screen.findAllByLabelText(/^\w+ to /);

    const mountedCardCount = screen.getAllByRole('button', { name: /^All departures/ }).length;

    expect(services.transport.getBoard.mock.calls.length).toBeLessThan(mountedCardCount);
  });

  it('uses the city centre, and offers location, without the permission', async () => {
    const { services } = await renderApp('Transport');

    expect(await findButton('Enable location')).toBeOnTheScreen();
    expect(services.transport.findNearbyStops).toHaveBeenCalledWith(
      { lat: 52.52, lng: 13.405 },
      expect.anything(),
    );
  });

  it('opens the system settings after a permanent denial', async () => {
    const { services } = await renderApp('Transport', {
      location: { getPermission: async () => 'blocked' },
    });

    fireEvent.press(await findButton('Open settings'));

    expect(services.openSystemSettings).toHaveBeenCalled();
  });

  it('says so when the user is outside the city', async () => {
    await renderApp('Transport', { position: { lat: 53.55, lng: 9.99 } });

    expect(await screen.findByText('You are outside Berlin.')).toBeOnTheScreen();
  });

  it('falls back to the city centre when no position arrives', async () => {
    await renderApp('Transport', {
      position: IN_KREUZBERG,
      location: { getPosition: () => new Promise(() => undefined) },
    });

    await advanceTime(11_000);

    expect(await screen.findByText('Showing the city centre')).toBeOnTheScreen();
  });
});

describe('favourites', () => {
  it('stores a station that was found and starred', async () => {
    const { connection } = await renderApp('StationSearch');
    fireEvent.changeText(screen.getByLabelText('Search stations'), 'haupt');
    fireEvent.press(await findButton(/^Hauptbahnhof/));

    fireEvent.press(await screen.findByRole('checkbox', { name: 'Favourite' }));

    expect(await readFavouriteIds(connection)).toEqual([HAUPTBAHNHOF.stopId]);
  });

  it('moves a favourite with the screen-reader action', async () => {
    const connection = await createConnectionWithFavourites([ALEXANDERPLATZ, HAUPTBAHNHOF]);
    await renderApp('EditFavourites', { connection });

    fireEvent(await findButton('Reorder Hauptbahnhof'), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveUp' },
    });

    expect(await readFavouriteIds(connection)).toEqual([
      HAUPTBAHNHOF.stopId,
      ALEXANDERPLATZ.stopId,
    ]);
  });

  it('restores a removed favourite at its position on Undo', async () => {
    const connection = await createConnectionWithFavourites([ALEXANDERPLATZ, HAUPTBAHNHOF]);
    await renderApp('EditFavourites', { connection });
    fireEvent.press(await findButton('Remove Alexanderplatz'));

    fireEvent.press(await findButton('Undo'));

    expect(await readFavouriteIds(connection)).toEqual([
      ALEXANDERPLATZ.stopId,
      HAUPTBAHNHOF.stopId,
    ]);
  });

  it('finds a favourite whose stop id no longer exists by name and position', async () => {
    const connection = await createConnectionWithFavourites([
      { ...HAUPTBAHNHOF, stopId: '900000001' },
    ]);
    const getBoard = (stopId, context) =>
      stopId === '900000001'
        ? Promise.reject(new ServiceError('STOP_NOT_FOUND', 'Test failure'))
        : fakeTransport.getBoard(stopId, context);

    await renderApp('Transport', {
      connection,
      transport: { getBoard, findNearbyStops: async () => [] },
    });

    await screen.findByLabelText(/^S5 to Westkreuz/);
    expect(await readFavouriteIds(connection)).toEqual([HAUPTBAHNHOF.stopId]);
  });
});

describe('disruptions', () => {
  it('counts each notice once, and those on the lines nearby', async () => {
    await renderApp('Transport', { position: IN_KREUZBERG });

    expect(await findButton('3 disruptions, 1 on your lines')).toBeOnTheScreen();
  });

  it('lists a notice under each of its lines, with its validity', async () => {
    await renderApp('Disruptions');

    expect(await screen.findAllByText('Sample: signal repair at Ostkreuz')).toHaveLength(2);
    expect(screen.getAllByText('Until further notice')).toHaveLength(2);
  });

  it('keeps planned works apart from acute disruptions', async () => {
    await renderApp('Disruptions');

    fireEvent.press(await screen.findByRole('radio', { name: 'Planned works · 1' }));

    expect(await screen.findByText('Sample: track works')).toBeOnTheScreen();
    expect(screen.queryByText('Sample: signal repair at Ostkreuz')).toBeNull();
  });

  it("lists the lines of the user's favourites apart from the others", async () => {
    await renderApp('Disruptions', {
      connection: await createConnectionWithFavourites([ALEXANDERPLATZ]),
    });

    expect(await screen.findByText('Your lines')).toBeOnTheScreen();
    expect(screen.getByText('Other lines')).toBeOnTheScreen();
  });
});

it('opens the journeys to Home with one press', async () => {
  const { services } = await renderApp('Transport', { position: IN_KREUZBERG });
  fireEvent.press(await findButton('Set Home'));
  fireEvent.changeText(await screen.findByLabelText('Stop, address or place'), 'haupt');
  fireEvent.press(await findButton(/^Hauptbahnhof/));

  fireEvent.press(await findButton('Journey to Home'));

  await findButton(/^17:45 – 18:12/);
  expect(services.transport.searchJourneys.mock.calls[0][0]).toMatchObject({
    from: IN_KREUZBERG,
    to: { stopId: HAUPTBAHNHOF.stopId },
  });
});
