import { act, fireEvent, screen } from '@testing-library/react-native';
import ReorderableList from 'react-native-reorderable-list';
import { createStop, createStops, failWrites, storeItinerary } from 'testing/itinerary-fixtures';
import { advanceTime, NOW, renderApp } from 'testing/render-app';

import { getItineraries } from '@/features/itineraries/itinerary-store';
import { NativeDateTimeField } from '@/services/native/native-date-time-field';

import { createJourney } from '../../../dev/fakeTransport';

const DEBOUNCE_MS = 1000;
/** Too far to walk; the estimate is 12 minutes. */
const TRANSIT_GAP_METERS = 3000;
const LIMIT_MESSAGE = /at most 20 stops/;

const MUSEUM = {
  id: 'museum',
  title: 'City Museum',
  openingIntervals: [{ start: '2027-01-16T12:00:00+01:00', end: '2027-01-16T18:00:00+01:00' }],
  openingIntervalsRange: { start: '2027-01-11T00:00:00+01:00', end: '2027-02-15T00:00:00+01:00' },
};

async function renderEditor(stops, options = {}) {
  const { connection, database, id } = await storeItinerary(stops);
  const app = await renderApp('ItineraryEditor', { params: { id }, connection, ...options });
  await screen.findByRole('button', { name: 'Itinerary options' });
  await advanceTime(100);
  return { ...app, getStoredItinerary: async () => (await getItineraries(database))[0] };
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await advanceTime(10);
}

function getStopNames() {
  const handles = screen.getAllByRole('button', { name: /^Reorder / });
  return handles.map((handle) => handle.props.accessibilityLabel.replace('Reorder ', ''));
}

async function dropStop(from, to) {
  act(() => screen.UNSAFE_getByType(ReorderableList).props.onReorder({ from, to }));
  await advanceTime(10);
}

async function changeStartTime(instant) {
  await pressButton(/10:00$/);
  act(() => screen.UNSAFE_getByType(NativeDateTimeField).props.onChange(Date.parse(instant)));
  await pressButton('Done');
  await advanceTime(DEBOUNCE_MS);
}

describe('stops', () => {
  it('shows each arrival after the previous stay and walk', async () => {
    await renderEditor(createStops(2));

    expect(screen.getByRole('button', { name: '2, Stop 2, 10:40 · stay 30 min' })).toBeVisible();
  });

  it('draws a numbered marker for each stop', async () => {
    await renderEditor(createStops(2));

    const labels = screen.getAllByTestId('map-marker').map(({ props }) => props.accessibilityLabel);
    expect(labels).toEqual(['1, Stop 1', '2, Stop 2']);
  });

  it('warns when the place is closed on arrival', async () => {
    await renderEditor([createStop('Museum', 0, { placeId: 'museum' })], { items: [MUSEUM] });

    expect(await screen.findByText('Closed then · opens 12:00')).toBeVisible();
  });

  it('keeps the name and image of a place that has left the feed', async () => {
    const image = { url: '/images/full.webp', thumbnailUrl: '/images/small.webp', alt: 'A gate' };
    await renderEditor([createStop('Old gate', 0, { placeId: 'removed', image })]);

    expect(screen.getByText('Old gate')).toBeVisible();
    expect(screen.getByLabelText('A gate')).toBeVisible();
  });

  it('opens the detail screen of a stop from the guide', async () => {
    await renderEditor([createStop('Museum', 0, { placeId: 'museum' })], { items: [MUSEUM] });

    await pressButton(/^1, City Museum/);
    await pressButton('About this place');

    expect(await screen.findByText('A sample body.')).toBeVisible();
  });

  it('shifts later arrivals when a stay is extended', async () => {
    await renderEditor(createStops(2));

    await pressButton(/^1, Stop 1/);
    await pressButton('Longer stay');
    await pressButton('Close');

    expect(screen.getByText('10:55 · stay 30 min')).toBeVisible();
  });

  it('stores the date that the user switches on', async () => {
    const { getStoredItinerary } = await renderEditor(createStops(1));

    await pressButton('Tomorrow');
    fireEvent.press(screen.getByRole('checkbox', { name: 'Plan for a specific day' }));
    await advanceTime(10);

    expect((await getStoredItinerary()).date).toBe('2027-01-16');
  });
});

describe('reordering', () => {
  it('shows a drop before the write has finished', async () => {
    const { connection } = await renderEditor(createStops(3));
    connection.runAsync = () => new Promise(() => undefined);

    await dropStop(2, 0);

    expect(getStopNames()).toEqual(['Stop 3', 'Stop 1', 'Stop 2']);
  });

  it('moves a stop with the screen reader action', async () => {
    const { getStoredItinerary } = await renderEditor(createStops(3));

    fireEvent(screen.getByRole('button', { name: 'Reorder Stop 1' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveDown' },
    });
    await advanceTime(10);

    const { stops } = await getStoredItinerary();
    expect(stops.map((stop) => stop.name)).toEqual(['Stop 2', 'Stop 1', 'Stop 3']);
  });

  it('shows an error and the stored order after a failed write', async () => {
    const { connection } = await renderEditor(createStops(3));
    await failWrites(connection, 'INSERT', 'user_itineraries');

    await dropStop(2, 0);

    expect(await screen.findByText(/could not be saved/)).toBeVisible();
    expect(getStopNames()).toEqual(['Stop 1', 'Stop 2', 'Stop 3']);
  });
});

describe('removing', () => {
  it('restores a removed stop at its index on Undo', async () => {
    await renderEditor(createStops(3));
    await pressButton(/^2, Stop 2/);
    await pressButton('Remove stop');
    expect(getStopNames()).toEqual(['Stop 1', 'Stop 3']);

    await pressButton('Undo');

    expect(getStopNames()).toEqual(['Stop 1', 'Stop 2', 'Stop 3']);
  });

  it('refuses Undo if the itinerary has filled up since', async () => {
    const { connection, getStoredItinerary } = await renderEditor(createStops(20));
    const fullItinerary = await getStoredItinerary();
    await pressButton(/^2, Stop 2,/);
    await pressButton('Remove stop');
    fullItinerary.stops[1] = createStop('Replacement');
    await connection.runAsync('UPDATE user_itineraries SET itinerary_json = ?', [
      JSON.stringify(fullItinerary),
    ]);

    await pressButton('Undo');

    expect(await screen.findByText(LIMIT_MESSAGE)).toBeVisible();
    expect(await getStoredItinerary()).toEqual(fullItinerary);
  });
});

describe('legs', () => {
  it('sends no query for a walk', async () => {
    const { services } = await renderEditor(createStops(2));
    await advanceTime(DEBOUNCE_MS);

    expect(screen.getByText('Walk 10 min · 800 m')).toBeVisible();
    expect(services.transport.searchJourneys).not.toHaveBeenCalled();
  });

  it('shows the lines of a journey for a longer gap', async () => {
    await renderEditor(createStops(2, TRANSIT_GAP_METERS));

    expect(await screen.findByRole('button', { name: /^U8, S5, \d+ min/ })).toBeVisible();
  });

  it('names the source of the timetable', async () => {
    await renderEditor(createStops(2, TRANSIT_GAP_METERS));

    expect(await screen.findByText(/Travel times: Sample timetable/)).toBeVisible();
  });

  it.each([
    ['offline', { isOnline: false }],
    ['after a failed query', { transport: { searchJourneys: () => Promise.reject(new Error()) } }],
    ['without a journey', { transport: { searchJourneys: async () => ({ journeys: [] }) } }],
  ])('labels the leg as an estimate %s', async (_description, options) => {
    await renderEditor(createStops(2, TRANSIT_GAP_METERS), options);
    await advanceTime(DEBOUNCE_MS);

    expect(screen.getByText('About 12 min · estimate')).toBeVisible();
  });

  it('includes the wait for the departure in the next arrival', async () => {
    const minutesUntilDeparture = (Date.parse('2027-01-16T11:00:00+01:00') - NOW) / 60_000;
    const searchJourneys = async () => ({ journeys: [createJourney(minutesUntilDeparture)] });

    await renderEditor(createStops(2, TRANSIT_GAP_METERS), { transport: { searchJourneys } });

    expect(await screen.findByText('11:27 · stay 30 min')).toBeVisible();
  });

  it('searches step-free journeys if that setting is on', async () => {
    const { services } = await renderEditor(createStops(2, TRANSIT_GAP_METERS), {
      settings: { stepFree: true },
    });

    expect(services.transport.searchJourneys.mock.lastCall[0].stepFree).toBe(true);
  });

  it('sends no query when the start moves within the daytime', async () => {
    const { services } = await renderEditor(createStops(4, TRANSIT_GAP_METERS));
    services.transport.searchJourneys.mockClear();

    await changeStartTime('2027-01-16T13:00:00+01:00');

    expect(await screen.findByText(/Travel times: Sample timetable/)).toBeVisible();
    expect(services.transport.searchJourneys).not.toHaveBeenCalled();
  });

  it('searches a leg again when the start moves it into the night', async () => {
    const { services } = await renderEditor(createStops(2, TRANSIT_GAP_METERS));

    await changeStartTime('2027-01-16T01:00:00+01:00');

    expect(services.transport.searchJourneys.mock.lastCall[0].departAt).toBe(
      '2027-01-16T00:30:00.000Z',
    );
  });

  it('searches a leg from the end of the wait for the leg before it', async () => {
    const firstTrainMinutes = (Date.parse('2027-01-16T04:30:00+01:00') - NOW) / 60_000;
    const { services } = await renderEditor(createStops(3, TRANSIT_GAP_METERS));
    services.transport.searchJourneys.mockResolvedValue({
      journeys: [createJourney(firstTrainMinutes)],
    });

    await changeStartTime('2027-01-16T01:00:00+01:00');

    // The journey takes 27 minutes, and the stay 30.
    expect(services.transport.searchJourneys.mock.lastCall[0].departAt).toBe(
      '2027-01-16T04:27:00.000Z',
    );
  });

  it('searches a night leg again when a moved stop shifts its departure', async () => {
    const { services } = await renderEditor(createStops(4, TRANSIT_GAP_METERS));
    await changeStartTime('2027-01-16T01:00:00+01:00');
    services.transport.searchJourneys.mockClear();

    await dropStop(0, 3);
    await advanceTime(DEBOUNCE_MS);

    expect(services.transport.searchJourneys.mock.calls[0][0]).toMatchObject({
      from: { name: 'Stop 2' },
      departAt: '2027-01-16T00:30:00.000Z',
    });
  });

  it('sends three queries for a drag', async () => {
    const { services } = await renderEditor(createStops(8, TRANSIT_GAP_METERS));
    services.transport.searchJourneys.mockClear();

    await dropStop(5, 2);
    await advanceTime(DEBOUNCE_MS);

    expect(services.transport.searchJourneys).toHaveBeenCalledTimes(3);
  });

  it('sends no query for an order that is reverted at once', async () => {
    const { services } = await renderEditor(createStops(4, TRANSIT_GAP_METERS));
    services.transport.searchJourneys.mockClear();

    await dropStop(2, 1);
    await dropStop(1, 2);
    await advanceTime(DEBOUNCE_MS);

    expect(services.transport.searchJourneys).not.toHaveBeenCalled();
  });

  it('opens the planner with both stops and the departure time', async () => {
    const { services } = await renderEditor(createStops(2));

    await pressButton(/show the way to Stop 2/);
    await advanceTime(DEBOUNCE_MS);

    expect(services.transport.searchJourneys.mock.lastCall[0]).toMatchObject({
      from: { name: 'Stop 1' },
      to: { name: 'Stop 2' },
      departAt: '2027-01-16T09:30:00.000Z',
    });
  });
});

describe('options', () => {
  async function submitName(name) {
    await pressButton('Itinerary options');
    await pressButton('Rename');
    fireEvent.changeText(screen.getByLabelText('Name'), name);
    await pressButton('Done');
  }

  it('stores a new name without its surrounding spaces', async () => {
    const { getStoredItinerary } = await renderEditor([]);

    await submitName('  Sunday ');

    expect((await getStoredItinerary()).name).toBe('Sunday');
  });

  it.each([
    ['', 'Enter a name.'],
    ['x'.repeat(61), 'Use at most 60 characters.'],
  ])('refuses the name "%s" beside the field', async (name, expectedError) => {
    const { getStoredItinerary } = await renderEditor([]);

    await submitName(name);

    expect(screen.getByText(expectedError)).toBeVisible();
    expect((await getStoredItinerary()).name).toBe('My Saturday');
  });

  it('shares the stops and their times as text', async () => {
    const { services } = await renderEditor(createStops(2));

    await pressButton('Itinerary options');
    await pressButton('Share');

    expect(services.share).toHaveBeenCalledWith(
      'My Saturday\n2 stops · 10:00 – 11:10\n\n1. 10:00 Stop 1\n2. 10:40 Stop 2',
    );
  });

  it.each([
    ['deletes the itinerary after confirmation', true, undefined],
    ['keeps the itinerary if deletion is cancelled', false, 'My Saturday'],
  ])('%s', async (_description, isConfirmed, expectedName) => {
    const { services, getStoredItinerary } = await renderEditor([]);
    services.confirm.mockResolvedValue(isConfirmed);

    await pressButton('Itinerary options');
    await pressButton('Delete itinerary');

    expect((await getStoredItinerary())?.name).toBe(expectedName);
  });
});
