import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, NOW, renderApp } from 'testing/render-app';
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
const APPROXIMATE_POSITION = { ...IN_KREUZBERG, accuracyMeters: 2000 };

const findButton = (name) => screen.findByRole('button', { name });
const neverResolve = () => new Promise(() => undefined);
const rejectWith = (code) => () => Promise.reject(new ServiceError(code, 'Test failure'));

async function createConnectionWithFavourites(stations) {
  const connection = await createConnection();
  const database = await openLocalDatabase(connection, MIGRATIONS);
  for (const [position, { stopId, name, lat, lng }] of stations.entries()) {
    await database.run(
      "INSERT INTO favourite_stations (stop_id, name, lat, lng, position, added_at) VALUES (?, ?, ?, ?, ?, '')",
      [stopId, name, lat, lng, position],
    );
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
      location: { getPosition: neverResolve },
    });

    await advanceTime(11_000);

    expect(await screen.findByText('Showing the city centre')).toBeOnTheScreen();
  });

  it('leads to the system settings if the position is approximate', async () => {
    const { services } = await renderApp('Transport', { position: APPROXIMATE_POSITION });
    await screen.findByText(/^Your location is only approximate/);

    fireEvent.press(await findButton('Open settings'));

    expect(services.openSystemSettings).toHaveBeenCalled();
  });

  it('shows no walking time from an approximate position', async () => {
    await renderApp('Transport', { position: APPROXIMATE_POSITION });

    await screen.findAllByRole('button', { name: /^All departures/ });

    expect(screen.queryAllByRole('button', { name: /walk$/ })).toHaveLength(0);
  });

  it.each([
    ['the new position', ({ location }) => location.getPosition],
    ['the stops at the new position', ({ transport }) => transport.findNearbyStops],
  ])('hides the previous stops while waiting for %s', async (_description, getPendingMethod) => {
    const { services, setAppState } = await renderApp('Transport', { position: IN_KREUZBERG });
    await findButton(/^All departures at Kottbusser Tor/);
    await setAppState('background');
    jest.setSystemTime(NOW + 3_600_000);
    services.location.getPosition.mockResolvedValue(HAUPTBAHNHOF);
    getPendingMethod(services).mockImplementation(neverResolve);

    await setAppState('active');
    await advanceTime(100);

    expect(screen.queryAllByRole('button', { name: /^All departures/ })).toHaveLength(0);
  });

  it('keeps the stops while loading those of a position a few steps away', async () => {
    const { services } = await renderApp('Transport', { position: IN_KREUZBERG });
    await findButton(/^All departures at Kottbusser Tor/);
    services.location.getPosition.mockResolvedValue({ lat: 52.4998, lng: 13.4222 });
    services.transport.findNearbyStops.mockImplementation(neverResolve);

    await advanceTime(61_000);

    expect(await findButton(/^All departures at Kottbusser Tor/)).toBeOnTheScreen();
  });

  it('labels only the departure without a live time as scheduled', async () => {
    const getBoard = async (stopId) => {
      const board = await fakeTransport.getBoard(stopId, {});
      const departures = board.departures.filter(({ lineName }) => /^(100|U8)$/.test(lineName));
      return { ...board, departures };
    };
    await renderApp('Transport', {
      transport: { getBoard, findNearbyStops: async () => [KOTTBUSSER_TOR] },
    });

    expect(await screen.findByLabelText(/^100 to /)).toHaveTextContent(/Scheduled/);
    expect(screen.getByLabelText(/^U8 to /)).not.toHaveTextContent(/Scheduled/);
  });

  it('names the source of the departures when the disruptions request fails', async () => {
    await renderApp('Transport', { transport: { getDisruptions: rejectWith('UPSTREAM_ERROR') } });

    expect(await screen.findByText(/^Data: Sample timetable/)).toBeOnTheScreen();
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

  it('never replaces a favourite with a neighbouring stop of another name', async () => {
    const connection = await createConnectionWithFavourites([HAUPTBAHNHOF]);
    const neighbour = { ...HAUPTBAHNHOF, stopId: '900000002', name: 'Hauptbahnhof/Europaplatz' };
    const getBoard = (stopId, context) =>
      stopId === neighbour.stopId
        ? fakeTransport.getBoard(stopId, context)
        : rejectWith('STOP_NOT_FOUND')();

    await renderApp('Transport', {
      connection,
      transport: {
        getBoard,
        searchStops: async () => [neighbour],
        findNearbyStops: async () => [],
      },
    });

    await screen.findByText('This stop no longer exists');
    expect(await readFavouriteIds(connection)).toEqual([HAUPTBAHNHOF.stopId]);
  });
});

describe('disruptions', () => {
  it('counts each acute notice once, and those on the lines nearby', async () => {
    await renderApp('Transport', { position: ALEXANDERPLATZ });

    expect(await findButton('1 disruption, 1 on your lines')).toBeOnTheScreen();
  });

  it("does not count a lift outage as a disruption on the user's lines", async () => {
    await renderApp('Transport', { position: IN_KREUZBERG });

    expect(await findButton('1 disruption, None on your lines')).toBeOnTheScreen();
  });

  it('leads to works and lifts while nothing is acute', async () => {
    const getDisruptions = async () => {
      const list = await fakeTransport.getDisruptions();
      return { ...list, disruptions: list.disruptions.filter(({ kind }) => kind !== 'acute') };
    };
    await renderApp('Transport', { transport: { getDisruptions } });

    fireEvent.press(await findButton('No disruptions right now, 2 notices on works and lifts'));

    expect(await screen.findByText('Sample: track works')).toBeOnTheScreen();
  });

  it("claims nothing about the user's lines while those of a favourite are unknown", async () => {
    const findNearbyStops = (point) =>
      point.lat === HAUPTBAHNHOF.lat
        ? rejectWith('TIMEOUT')()
        : fakeTransport.findNearbyStops(point);
    await renderApp('Transport', {
      position: IN_KREUZBERG,
      connection: await createConnectionWithFavourites([HAUPTBAHNHOF]),
      transport: { findNearbyStops },
    });

    await findButton(/^All departures at Kottbusser Tor/);

    expect(await findButton(/, Across the network$/)).toBeOnTheScreen();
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
