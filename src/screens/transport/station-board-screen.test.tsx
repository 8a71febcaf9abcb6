import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { advanceTime, NOW, renderApp } from 'testing/render-app';

import { ServiceError } from '@/services/service-error';
import { lightTheme } from '@/ui/theme';

import { ALEXANDERPLATZ, fakeTransport } from '../../../dev/fakeTransport';

const inMinutes = (minutes) => new Date(NOW + minutes * 60_000).toISOString();

function createDeparture(overrides) {
  return {
    tripId: 'trip',
    stopId: ALEXANDERPLATZ.stopId,
    lineName: 'U2',
    lineColor: '#DA421E',
    product: 'subway',
    direction: 'Pankow',
    plannedWhen: inMinutes(5),
    cancelled: false,
    remarks: [],
    ...overrides,
  };
}

function renderBoard({ departures, ...options } = {}) {
  const getBoard = async () => ({
    departures: departures.map(createDeparture),
    fetchedAt: inMinutes(0),
    sourceName: 'VBB',
  });
  return renderApp('StationBoard', {
    params: { station: ALEXANDERPLATZ },
    transport: departures && { getBoard },
    ...options,
  });
}

const queryRows = () => screen.queryAllByRole('button', { name: /^\w+ to / });
const findRow = (name) => screen.findByRole('button', { name });
const neverResolve = () => new Promise(() => undefined);

describe('rows', () => {
  it.each([
    ['+2 min', lightTheme.colors.warning],
    ['+6 min', lightTheme.colors.danger],
  ])('colours a delay of %s', async (delay, color) => {
    await renderBoard();

    expect(await screen.findByText(new RegExp(`^→ .* \\${delay}$`))).toHaveStyle({ color });
  });

  it('strikes a cancelled departure through', async () => {
    await renderBoard();

    await findRow(/^M4 to Falkenberg, 17:45, Cancelled/);
    expect(screen.getByText('Falkenberg')).toHaveStyle({ textDecorationLine: 'line-through' });
  });

  it('calls a departure without a live time scheduled', async () => {
    await renderBoard({ departures: [{}] });

    expect(await findRow('U2 to Pankow, in 5 minutes, 17:47, Scheduled')).toBeOnTheScreen();
  });

  it.each([
    ['an early departure', { when: inMinutes(4), delaySeconds: -60 }, /1 min early/],
    ['a changed platform', { platform: '3', plannedPlatform: '1' }, /Platform 3, not 1/],
    ['the occupancy', { occupancy: 'high' }, /Crowded/],
    [
      "the Ringbahn's direction",
      { direction: 'Ring', ringDirection: 'anticlockwise' },
      /Ring, anticlockwise/,
    ],
    ['a replacement bus', { product: 'bus', replacedProduct: 'subway' }, /Replacement bus/],
    ['a neighbouring stop', { stopName: 'Alexanderplatz/Grunerstr.' }, /From Grunerstr\./],
    ['a warning once', { remarks: ['Signal fault', 'Signal fault'] }, /Signal fault/],
  ])('shows %s', async (_description, departure, text) => {
    await renderBoard({ departures: [departure] });

    expect(await screen.findByText(text)).toBeOnTheScreen();
  });

  it('lists both calls of a ring trip', async () => {
    await renderBoard({
      departures: [{ plannedWhen: inMinutes(0) }, { plannedWhen: inMinutes(59) }],
    });

    await findRow(/in 59 minutes/);
    expect(queryRows()).toHaveLength(2);
  });

  it('drops a departure once it has left', async () => {
    await renderBoard({ departures: [{ plannedWhen: inMinutes(0) }, { direction: 'Ruhleben' }] });
    await findRow(/Pankow, now/);

    await advanceTime(61_000);

    expect(queryRows()).toHaveLength(1);
  });

  it('marks only the departures that are too soon to walk to', async () => {
    const fiveMinutesAway = { lat: ALEXANDERPLATZ.lat + 0.0036, lng: ALEXANDERPLATZ.lng };
    await renderBoard({
      position: fiveMinutesAway,
      departures: [{ plannedWhen: inMinutes(4) }, { plannedWhen: inMinutes(5) }],
    });

    expect(await findRow(/Too soon to walk there/)).toHaveAccessibleName(/in 4 minutes/);
  });

  it('names the data source beside the official-source note', async () => {
    await renderBoard({ departures: [{}] });

    expect(
      await screen.findByText(/^Data: VBB\. Spreeline is an independent service/),
    ).toBeOnTheScreen();
  });
});

describe('filters', () => {
  it('counts the rows that a product filter hides', async () => {
    await renderBoard();
    await findRow(/^S5 to/);

    fireEvent.press(screen.getByRole('checkbox', { name: 'U-Bahn' }));

    expect(await screen.findByText('4 departures hidden by filters')).toBeOnTheScreen();
  });

  it('keeps a replacement bus under the product that it replaces', async () => {
    await renderBoard({ departures: [{ product: 'bus', replacedProduct: 'subway' }] });

    fireEvent.press(screen.getByRole('checkbox', { name: 'U-Bahn' }));

    expect(await findRow(/Replacement bus/)).toBeOnTheScreen();
  });

  it('filters by line', async () => {
    await renderBoard();
    await findRow(/^S5 to/);

    fireEvent.press(screen.getByRole('button', { name: 'Line' }));
    fireEvent.press(screen.getByRole('radio', { name: 'U8' }));

    await findRow(/^U8 to/);
    expect(queryRows()).toHaveLength(1);
  });

  it('offers a reset when the filters hide everything', async () => {
    await renderBoard();
    fireEvent.press(screen.getByRole('checkbox', { name: 'Ferry' }));

    fireEvent.press(await findRow('Reset filters'));

    expect(await findRow(/^S5 to/)).toBeOnTheScreen();
  });
});

describe('states', () => {
  it('shows a skeleton while loading', async () => {
    await renderBoard({ transport: { getBoard: neverResolve } });

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  it('tells an empty board from an error', async () => {
    await renderBoard({ departures: [] });

    expect(await screen.findByText('No departures in the next hour')).toBeOnTheScreen();
  });

  it('removes the rows when the phone goes offline', async () => {
    const { setOnline } = await renderBoard();
    await findRow(/^S5 to/);

    await setOnline(false);

    expect(screen.getByText('Live data unavailable')).toBeOnTheScreen();
    expect(queryRows()).toHaveLength(0);
  });

  it('removes the rows when a refresh fails', async () => {
    const { services } = await renderBoard();
    await findRow(/^S5 to/);
    services.transport.getBoard.mockRejectedValue(
      new ServiceError('UPSTREAM_TIMEOUT', 'Test failure'),
    );

    await advanceTime(31_000);

    expect(screen.getByText('Live data unavailable')).toBeOnTheScreen();
    expect(queryRows()).toHaveLength(0);
  });

  it('removes rows that are 60 seconds old', async () => {
    const { services } = await renderBoard();
    await findRow(/^S5 to/);
    services.transport.getBoard.mockImplementation(neverResolve);

    await advanceTime(61_000);

    expect(queryRows()).toHaveLength(0);
  });

  it('loads the rows on Retry', async () => {
    const { services } = await renderBoard({
      transport: {
        getBoard: () => Promise.reject(new ServiceError('UNREACHABLE', 'Test failure')),
      },
    });
    const retryButton = await findRow('Retry');
    services.transport.getBoard.mockImplementation(fakeTransport.getBoard);

    fireEvent.press(retryButton);

    expect(await findRow(/^S5 to/)).toBeOnTheScreen();
  });
});

describe('refreshing', () => {
  const countBoardRequests = ({ transport }) =>
    transport.getBoard.mock.calls.filter(([, { limit }]) => !limit).length;

  it('requests the board every 30 seconds', async () => {
    const { services } = await renderBoard();
    await findRow(/^S5 to/);

    await advanceTime(61_000);

    expect(countBoardRequests(services)).toBe(3);
  });

  it('requests the board on a pull', async () => {
    const { services } = await renderBoard();
    await findRow(/^S5 to/);

    await act(async () => screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh());

    expect(countBoardRequests(services)).toBe(2);
  });

  it('sends no request from the background', async () => {
    const { services, setAppState } = await renderBoard();
    await findRow(/^S5 to/);

    await setAppState('background');
    await advanceTime(120_000);

    expect(countBoardRequests(services)).toBe(1);
  });

  it('sends no request while another screen covers it', async () => {
    const { services } = await renderBoard();

    fireEvent.press(await findRow('About line S5'));
    await advanceTime(120_000);

    expect(countBoardRequests(services)).toBe(1);
  });

  it('shows the skeleton, not the old rows, on return from the background', async () => {
    const { services, setAppState } = await renderBoard();
    await findRow(/^S5 to/);
    services.transport.getBoard.mockImplementation(neverResolve);

    await setAppState('background');
    await setAppState('active');

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
    expect(queryRows()).toHaveLength(0);
  });
});

describe('line info', () => {
  it("shows the line's product, operator and notices from its badge", async () => {
    await renderBoard();

    fireEvent.press(await findRow('About line S5'));

    expect(await screen.findByText('Expect delays of up to ten minutes.')).toBeOnTheScreen();
    expect(screen.getByText('Operator: Sample operator')).toBeOnTheScreen();
  });

  it("marks the user's stop and the passed stops of the row's vehicle", async () => {
    await renderBoard();

    fireEvent.press(await findRow(/^S5 to Westkreuz/));

    expect(await findRow('Alexanderplatz, 17:43, Your stop')).toBeOnTheScreen();
    expect(await findRow('Moritzplatz, 17:40, passed')).toBeOnTheScreen();
  });

  it('strikes a cancelled stop through', async () => {
    const getTrip = async () => {
      const trip = await fakeTransport.getTrip();
      trip.stopovers[3].cancelled = true;
      return trip;
    };
    await renderBoard({ transport: { getTrip } });

    fireEvent.press(await findRow(/^S5 to Westkreuz/));

    expect(await screen.findByText('Friedrichstraße')).toHaveStyle({
      textDecorationLine: 'line-through',
    });
  });
});
