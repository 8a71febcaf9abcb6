import { fireEvent, screen } from '@testing-library/react-native';
import { fitToCoordinates } from 'testing/react-native-maps-mock';
import { advanceTime, NOW, renderApp } from 'testing/render-app';

import { useSettings } from '@/features/settings/settings-store';
import { ServiceError } from '@/services/service-error';

import {
  ALEXANDERPLATZ,
  createJourney,
  fakeTransport,
  HAUPTBAHNHOF,
  KOTTBUSSER_TOR,
} from '../../../dev/fakeTransport';

const FIRST_OPTION = /^17:45 – 18:12/;

const findButton = (name) => screen.findByRole('button', { name });
const getLastQuery = ({ transport }) => transport.searchJourneys.mock.lastCall[0];
const rejectWith = (code) => () => Promise.reject(new ServiceError(code, 'Test failure'));

function answerWith(createPage) {
  return async () => ({ fetchedAt: new Date().toISOString(), sourceName: 'VBB', ...createPage() });
}

function renderPlanner(options) {
  return renderApp('JourneyPlanner', {
    params: { from: KOTTBUSSER_TOR, to: HAUPTBAHNHOF },
    ...options,
  });
}

async function renderDetail(options) {
  const app = await renderPlanner(options);
  fireEvent.press(await findButton(FIRST_OPTION));
  await screen.findByRole('checkbox', { name: 'Save journey' });
  return app;
}

function createLateJourney(minutes) {
  const journey = createJourney(3);
  const ride = journey.legs[1];
  ride.arrival = new Date(Date.parse(ride.plannedArrival) + minutes * 60_000).toISOString();
  ride.arrivalDelaySeconds = minutes * 60;
  return journey;
}

/** Answers with the first sample journey, after applying `changes` to its S5 ride. */
function answerWithSecondRide(changes) {
  return answerWith(() => {
    const journey = createJourney(3);
    Object.assign(journey.legs[2], changes);
    return { journeys: [journey] };
  });
}

describe('planner', () => {
  it('describes each option', async () => {
    await renderPlanner();

    expect(
      await findButton(
        '17:45 – 18:12, 27 min, U8, S5, Leave in 3 min, 1 change, from Kottbusser Tor',
      ),
    ).toBeOnTheScreen();
  });

  it('marks an arrival on the next day', async () => {
    await renderPlanner({ now: Date.parse('2027-01-15T22:40:00Z') });

    expect(await findButton(/^23:43 – 00:10, \+1 day/)).toBeOnTheScreen();
  });

  it('swaps the ends', async () => {
    const { services } = await renderPlanner();

    fireEvent.press(await findButton('Swap start and destination'));

    await findButton('From: Hauptbahnhof');
    expect(getLastQuery(services).to.stopId).toBe(KOTTBUSSER_TOR.stopId);
  });

  it('searches by arrival time', async () => {
    const { services } = await renderPlanner();
    fireEvent.press(await findButton('Leave now'));
    fireEvent.press(screen.getByRole('radio', { name: 'Arrive by' }));

    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    await findButton('Arrive by 17:42');
    expect(getLastQuery(services).arriveBy).toBe(new Date(NOW).toISOString());
  });

  it.each([
    ['first', '2027-10-31T00:30:00.000Z'],
    ['second', '2027-10-31T01:30:00.000Z'],
  ])('keeps the %s 02:30 of the repeated hour on Done', async (_occurrence, instant) => {
    const { services } = await renderPlanner({ now: Date.parse(instant) });
    fireEvent.press(await findButton('Leave now'));

    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    await findButton('Depart at 02:30');
    expect(getLastQuery(services).departAt).toBe(instant);
  });

  it('searches by coordinates if a stored stop id no longer exists', async () => {
    const searchJourneys = ({ to }) =>
      to.stopId ? rejectWith('STOP_NOT_FOUND')() : fakeTransport.searchJourneys();

    await renderPlanner({ transport: { searchJourneys } });

    expect(await findButton(FIRST_OPTION)).toBeOnTheScreen();
  });

  it('names the rides of an option that have no live time', async () => {
    const searchJourneys = answerWithSecondRide({ delaySeconds: undefined });

    await renderPlanner({ transport: { searchJourneys } });

    expect(await findButton(FIRST_OPTION)).toHaveTextContent(/S5 scheduled/);
  });

  it('shows no delay for a cancelled ride', async () => {
    const searchJourneys = answerWithSecondRide({ cancelled: true, delaySeconds: 120 });

    await renderPlanner({ transport: { searchJourneys } });

    expect(await findButton(FIRST_OPTION)).not.toHaveTextContent(/\+2 min/);
  });

  it('remembers the chosen products', async () => {
    await renderPlanner();
    fireEvent.press(await findButton('All transport'));
    fireEvent.press(screen.getByRole('checkbox', { name: 'Bus' }));

    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    await findButton(FIRST_OPTION);
    expect(useSettings.getState().productFilters).toEqual([
      'suburban',
      'subway',
      'tram',
      'regional',
      'ferry',
    ]);
  });

  it('never shows ordinary routes while a step-free search loads', async () => {
    const { services } = await renderPlanner();
    await findButton(FIRST_OPTION);
    services.transport.searchJourneys.mockImplementation(() => new Promise(() => undefined));

    fireEvent.press(screen.getByRole('checkbox', { name: 'Step-free' }));

    expect(screen.queryByRole('button', { name: FIRST_OPTION })).toBeNull();
    expect(getLastQuery(services).stepFree).toBe(true);
  });

  it('requests later journeys with the cursor', async () => {
    const searchJourneys = answerWith(() => ({
      journeys: [createJourney(3)],
      laterCursor: 'later',
    }));
    const { services } = await renderPlanner({ transport: { searchJourneys } });

    fireEvent.press(await findButton('Later'));

    await findButton(FIRST_OPTION);
    expect(getLastQuery(services).cursor).toBe('later');
  });

  it.each([
    ['No journey found', answerWith(() => ({ journeys: [] }))],
    ['You are already there', rejectWith('SAME_ORIGIN_AND_DESTINATION')],
    ['No timetable for that date', rejectWith('DATE_OUTSIDE_TIMETABLE')],
    ['Live data unavailable', rejectWith('UPSTREAM_ERROR')],
  ])('says "%s"', async (message, searchJourneys) => {
    await renderPlanner({ transport: { searchJourneys } });

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  it('never starts at the city centre in place of the current location', async () => {
    const { services } = await renderPlanner({
      params: { from: 'currentLocation', to: HAUPTBAHNHOF },
    });

    expect(await screen.findByText('Current location unavailable')).toBeOnTheScreen();
    expect(services.transport.searchJourneys).not.toHaveBeenCalled();
  });

  it('never starts at an approximate position', async () => {
    const { services } = await renderPlanner({
      params: { from: 'currentLocation', to: HAUPTBAHNHOF },
      position: { ...KOTTBUSSER_TOR, accuracyMeters: 2000 },
    });

    expect(await screen.findByText(/^Your location is only approximate/)).toBeOnTheScreen();
    expect(services.transport.searchJourneys).not.toHaveBeenCalled();
  });

  it('keeps the start when one position update is approximate', async () => {
    const { services } = await renderPlanner({
      params: { to: HAUPTBAHNHOF },
      position: KOTTBUSSER_TOR,
    });
    await findButton(FIRST_OPTION);
    services.location.getPosition.mockResolvedValue({ ...ALEXANDERPLATZ, accuracyMeters: 2000 });

    await advanceTime(70_000);

    await findButton(/^17:46 – 18:13/);
    expect(getLastQuery(services).from.lat).toBe(KOTTBUSSER_TOR.lat);
  });

  it('starts at the new position after a long time in the background', async () => {
    const { services, setAppState } = await renderPlanner({
      params: { to: HAUPTBAHNHOF },
      position: KOTTBUSSER_TOR,
    });
    await findButton(FIRST_OPTION);
    await setAppState('background');
    jest.setSystemTime(NOW + 3_600_000);
    services.location.getPosition.mockResolvedValue(ALEXANDERPLATZ);

    await setAppState('active');

    await advanceTime(100);
    expect(getLastQuery(services).from.lat).toBe(ALEXANDERPLATZ.lat);
  });

  it('keeps the start when one position update fails', async () => {
    const { services } = await renderPlanner({
      params: { to: HAUPTBAHNHOF },
      position: KOTTBUSSER_TOR,
    });
    await findButton(FIRST_OPTION);
    services.location.getPosition.mockRejectedValue(new Error('Test failure'));

    await advanceTime(70_000);

    expect(await findButton(/^17:46 – 18:13/)).toBeOnTheScreen();
  });

  it('gives the distance and the walking time while offline', async () => {
    await renderPlanner({ isOnline: false });

    expect(screen.getByText('4.4 km in a straight line')).toBeOnTheScreen();
    expect(screen.getByText('At least 55 min on foot')).toBeOnTheScreen();
  });

  it('leads back from an empty later page', async () => {
    const searchJourneys = ({ cursor }) =>
      answerWith(() => ({ journeys: cursor ? [] : [createJourney(3)], laterCursor: 'later' }))();
    await renderPlanner({ transport: { searchJourneys } });
    fireEvent.press(await findButton('Later'));

    fireEvent.press(await findButton('Back to the first results'));

    expect(await findButton(FIRST_OPTION)).toBeOnTheScreen();
  });

  it('accepts an address as the destination', async () => {
    const address = {
      kind: 'address',
      name: 'Invalidenstraße 50',
      area: 'Moabit',
      lat: 52.5283,
      lng: 13.372,
    };
    const { services } = await renderPlanner({
      params: { from: ALEXANDERPLATZ },
      places: { searchPlaces: async () => [address] },
    });
    fireEvent.press(await findButton('To: Choose a destination'));
    fireEvent.changeText(await screen.findByLabelText('Stop, address or place'), 'invalidenstr 50');

    fireEvent.press(await findButton('Invalidenstraße 50, Moabit'));

    await findButton(FIRST_OPTION);
    expect(getLastQuery(services).to).toEqual({
      name: address.name,
      lat: address.lat,
      lng: address.lng,
    });
  });

  it('offers a search again after a restart', async () => {
    const { connection } = await renderPlanner();
    await findButton(FIRST_OPTION);
    screen.unmount();

    await renderApp('JourneyPlanner', { connection });

    expect(await findButton('Hauptbahnhof, from Kottbusser Tor')).toBeOnTheScreen();
  });
});

describe('journey detail', () => {
  it('draws rides in their colour above a casing, and walks dashed', async () => {
    await renderDetail();

    const lines = (await screen.findAllByTestId('map-polyline')).map(({ props }) =>
      props.lineDashPattern ? 'dashed' : props.strokeColor,
    );

    expect(lines).toEqual(['dashed', '#FFFFFF', '#224F86', '#FFFFFF', '#EB7405', 'dashed']);
  });

  it('draws a ride without geometry dashed', async () => {
    const searchJourneys = answerWith(() => {
      const journey = createJourney(3);
      return { journeys: [{ ...journey, legs: [{ ...journey.legs[1], hasGeometry: false }] }] };
    });
    await renderDetail({ transport: { searchJourneys } });

    expect((await screen.findByTestId('map-polyline')).props.lineDashPattern).toBeDefined();
  });

  it('zooms to a leg that is pressed', async () => {
    await renderDetail();

    fireEvent.press(await findButton('Show on the map: U8 to Wittenau'));

    await findButton('Show the whole route');
    const [southWest, northEast] = fitToCoordinates.mock.lastCall[0];
    expect([southWest.latitude, northEast.latitude]).toEqual([
      KOTTBUSSER_TOR.lat,
      ALEXANDERPLATZ.lat,
    ]);
  });

  it('unfolds the intermediate stops', async () => {
    await renderDetail();

    fireEvent.press(screen.getAllByRole('button', { name: '2 stops' })[0]);

    expect(screen.getByText('Moritzplatz')).toBeOnTheScreen();
  });

  it('labels only the ride without a live time as scheduled', async () => {
    const searchJourneys = answerWithSecondRide({ delaySeconds: undefined });

    await renderDetail({ transport: { searchJourneys } });

    expect(await findButton('Show on the map: S5 to Westkreuz, Scheduled')).toHaveTextContent(
      /Scheduled/,
    );
    expect(await findButton('Show on the map: U8 to Wittenau')).not.toHaveTextContent(/Scheduled/);
  });

  it('shows no delay for a cancelled ride', async () => {
    const searchJourneys = answerWithSecondRide({ cancelled: true, delaySeconds: 120 });

    await renderDetail({ transport: { searchJourneys } });

    expect(screen.queryAllByText(/\+2 min/)).toHaveLength(0);
  });

  it('shows the fare', async () => {
    await renderDetail();

    expect(screen.getByText(/€4\.00/)).toBeOnTheScreen();
  });

  it('offers alternatives from a change that a refresh shows to be missed', async () => {
    const { services } = await renderDetail({
      transport: { refreshJourney: answerWith(() => ({ journey: createLateJourney(6) })) },
    });
    await advanceTime(31_000);

    fireEvent.press(await findButton('Find alternatives from here'));

    await findButton('Depart at 18:02');
    expect(getLastQuery(services).from.stopId).toBe(ALEXANDERPLATZ.stopId);
  });

  it('keeps the route as planned when the connection drops', async () => {
    const { setOnline } = await renderDetail({
      transport: { searchJourneys: answerWith(() => ({ journeys: [createLateJourney(1)] })) },
    });
    expect(screen.getByText('17:57')).toBeOnTheScreen();

    await setOnline(false);

    expect(screen.getByText('Live data unavailable')).toBeOnTheScreen();
    expect(screen.getByText('17:56')).toBeOnTheScreen();
  });

  it('keeps a cancellation from a refresh when the connection drops', async () => {
    const refreshJourney = answerWith(() => {
      const journey = createJourney(3);
      journey.legs[2].cancelled = true;
      return { journey };
    });
    const { setOnline } = await renderDetail({ transport: { refreshJourney } });
    await advanceTime(31_000);

    await setOnline(false);

    expect(screen.getByText('S5 from Alexanderplatz is cancelled')).toBeOnTheScreen();
  });

  it('searches again, with the same options, when the refresh token has expired', async () => {
    const { services } = await renderDetail({
      settings: { stepFree: true },
      transport: { refreshJourney: rejectWith('JOURNEY_EXPIRED') },
    });

    await advanceTime(31_000);

    expect(getLastQuery(services)).toMatchObject({
      stepFree: true,
      departAt: '2027-01-15T16:45:00.000Z',
    });
    expect(screen.queryByText(/planned times/)).toBeNull();
  });

  it('refreshes with the token of the search that replaced an expired one', async () => {
    const { services } = await renderDetail({
      transport: { refreshJourney: rejectWith('JOURNEY_EXPIRED') },
    });
    const journey = { ...createJourney(3), refreshToken: 'renewed' };
    services.transport.searchJourneys.mockImplementation(
      answerWith(() => ({ journeys: [journey] })),
    );
    await advanceTime(31_000);

    await advanceTime(31_000);

    expect(services.transport.refreshJourney.mock.lastCall[0]).toBe('renewed');
  });

  it.each(['UPSTREAM_ERROR', 'QUOTA_EXHAUSTED'])(
    'does not search again after a refresh fails with %s',
    async (code) => {
      const { services } = await renderDetail({ transport: { refreshJourney: rejectWith(code) } });
      services.transport.searchJourneys.mockClear();

      await advanceTime(31_000);

      expect(services.transport.searchJourneys).not.toHaveBeenCalled();
    },
  );

  it('says so when the journey has left the timetable', async () => {
    const { services } = await renderDetail({
      transport: { refreshJourney: rejectWith('JOURNEY_EXPIRED') },
    });
    services.transport.searchJourneys.mockImplementation(
      answerWith(() => ({ journeys: [createJourney(20)] })),
    );

    await advanceTime(31_000);

    expect(screen.getByText('This journey is no longer in the timetable')).toBeOnTheScreen();
  });

  it('shares the journey as text, without the position of the user', async () => {
    const { services } = await renderDetail({
      params: { to: HAUPTBAHNHOF },
      position: { lat: 52.4995, lng: 13.4222 },
    });

    fireEvent.press(screen.getByRole('button', { name: 'Share' }));

    expect(services.share.mock.lastCall[0].split('\n').slice(0, 7)).toEqual([
      'Near Kottbusser Tor to Hauptbahnhof',
      'Fri 15 Jan · 17:45 – 18:12 · 1 change',
      '',
      '17:45 Near Kottbusser Tor',
      '   Walk 4 min · 310\u00A0m',
      '17:49 Kottbusser Tor · Platform 2',
      '   U8 to Wittenau',
    ]);
  });

  async function openSavedJourneyOffline() {
    const { connection } = await renderDetail();
    fireEvent.press(screen.getByRole('checkbox', { name: 'Save journey' }));
    await screen.findByText('Saved to Recent journeys');
    screen.unmount();
    await renderApp('RecentJourneys', { connection, isOnline: false });
    fireEvent.press(await findButton(/^Kottbusser Tor to Hauptbahnhof/));
  }

  it('names the source of a saved journey offline', async () => {
    await openSavedJourneyOffline();

    expect(await screen.findByText(/^Data: Sample timetable/)).toBeOnTheScreen();
  });

  it('opens a saved journey offline, as a plan', async () => {
    await openSavedJourneyOffline();

    expect(await screen.findByText('Saved plan, not live')).toBeOnTheScreen();
    expect(screen.getByText('Westkreuz')).toBeOnTheScreen();
  });
});
