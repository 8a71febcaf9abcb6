import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { storeItinerary } from 'testing/itinerary-fixtures';
import { getCameraCentre, getMarker, getMarkerLabels, moveMap } from 'testing/map-events';
import { fitToCoordinates } from 'testing/react-native-maps-mock';
import { advanceTime, renderApp } from 'testing/render-app';

import { getItineraries } from '@/features/itineraries/itinerary-store';
import { CITY_CENTRE } from '@/lib/city';
import { getDistanceMeters } from '@/lib/geo';
import { ServiceError } from '@/services/service-error';

import { fakePlaces } from '../../../dev/fakePlaces';
import { ALEXANDERPLATZ } from '../../../dev/fakeTransport';

const GATE = { id: 'gate', title: 'Brandenburg Gate', lat: 52.5163, lng: 13.3777 };
const CONCERT = { id: 'concert', type: 'event', title: 'Concert', lat: 52.53, lng: 13.42 };
const SIGNAL_FAULT = {
  id: 'signal',
  kind: 'acute',
  title: 'Signal fault',
  text: '',
  lines: [],
  stops: [ALEXANDERPLATZ],
};
const DISRUPTION_LABEL = 'Disruption at Alexanderplatz';

function createTransport(disruptions) {
  return {
    getDisruptions: async () => ({
      disruptions,
      fetchedAt: new Date().toISOString(),
      sourceName: 'Sample',
    }),
  };
}

async function renderMap(options = {}) {
  const app = await renderApp('Map', {
    items: [GATE],
    places: fakePlaces,
    transport: createTransport([]),
    ...options,
  });
  await advanceTime(1000);
  return app;
}

async function pressElement(element) {
  fireEvent.press(element);
  await advanceTime(1000);
}

const pressControl = async (role, name) => pressElement(await screen.findByRole(role, { name }));

async function searchMap(query) {
  await pressControl('button', 'Search the map');
  fireEvent.changeText(await screen.findByLabelText('Place, stop or address'), query);
  await advanceTime(1000);
}

it('mounts no map until its tab is opened', async () => {
  await renderApp('Explore');

  expect(screen.queryByTestId('map', { includeHiddenElements: true })).toBeNull();
});

it('does not move the camera on return from the background', async () => {
  const { services, setAppState } = await renderMap({ position: GATE });
  await setAppState('background');
  jest.setSystemTime(Date.now() + 120_000);
  services.location.getPosition.mockResolvedValue({ lat: GATE.lat + 0.0003, lng: GATE.lng });
  fitToCoordinates.mockClear();

  await setAppState('active');
  await advanceTime(1000);

  expect(fitToCoordinates).not.toHaveBeenCalled();
});

describe('layers', () => {
  it('hides the pins of a layer that is switched off', async () => {
    await renderMap();
    expect(getMarkerLabels()).toEqual([GATE.title]);

    await pressControl('checkbox', 'Places');

    expect(getMarkerLabels()).toEqual([]);
  });

  it('stores the toggles on the device', async () => {
    await renderMap();

    await pressControl('checkbox', 'Stations');

    expect(JSON.parse(await AsyncStorage.getItem('settings')).state.hiddenMapLayers).toEqual([
      'stations',
    ]);
  });

  it('says so when a layer that is switched on is empty', async () => {
    await renderMap({ settings: { hiddenMapLayers: ['saved'] } });

    await pressControl('checkbox', 'Saved');

    expect(screen.getByText('You have not saved any places yet.')).toBeOnTheScreen();
  });

  it.each([
    ['later today', '2027-01-15T19:00:00Z', ['Concert']],
    ['earlier today', '2027-01-15T09:00:00Z', []],
    ['tomorrow', '2027-01-16T19:00:00Z', []],
  ])('pins an event only if it is still to come today: %s', async (_, startsAt, expectedLabels) => {
    await renderMap({ items: [{ ...CONCERT, startsAt }] });

    expect(getMarkerLabels()).toEqual(expectedLabels);
  });

  it('draws rail lines in their colours', async () => {
    const { services } = await renderMap();

    const { lines } = await services.transport.getRailNetwork();

    expect(screen.getByTestId('map-polyline')).toHaveProp('strokeColor', lines[0].color);
  });

  it('shows stations only once zoomed in', async () => {
    await renderMap();
    expect(getMarkerLabels()).not.toContain('Alexanderplatz');

    moveMap(ALEXANDERPLATZ, 800);

    expect(getMarkerLabels()).toContain('Alexanderplatz');
  });

  it('keeps its pins and lines offline', async () => {
    const { setOnline } = await renderMap();

    await setOnline(false);

    expect(getMarkerLabels()).toEqual([GATE.title]);
    expect(screen.getByTestId('map-polyline')).toBeOnTheScreen();
  });
});

describe('disruptions', () => {
  it('removes the pin and its card, and says why, when the phone goes offline', async () => {
    const { setOnline } = await renderMap({ transport: createTransport([SIGNAL_FAULT]) });
    await pressElement(getMarker(DISRUPTION_LABEL));
    expect(screen.getByText('Signal fault')).toBeOnTheScreen();

    await setOnline(false);

    expect(getMarkerLabels()).not.toContain(DISRUPTION_LABEL);
    expect(screen.queryByText('Signal fault')).toBeNull();
    expect(screen.getByText('Live data unavailable')).toBeOnTheScreen();
  });

  it('removes the pin when a refresh fails', async () => {
    const { services } = await renderMap({ transport: createTransport([SIGNAL_FAULT]) });

    services.transport.getDisruptions.mockRejectedValue(
      new ServiceError('TIMEOUT', 'Test failure'),
    );
    await advanceTime(121_000);

    expect(getMarkerLabels()).not.toContain(DISRUPTION_LABEL);
  });

  it('leaves out works that have not begun', async () => {
    await renderMap({
      transport: createTransport([{ ...SIGNAL_FAULT, validFrom: '2027-01-20T00:00:00Z' }]),
    });

    expect(getMarkerLabels()).not.toContain(DISRUPTION_LABEL);
  });

  it('sends no request while the layer is off', async () => {
    const { services } = await renderMap({ settings: { hiddenMapLayers: ['disruptions'] } });

    expect(services.transport.getDisruptions).not.toHaveBeenCalled();
  });
});

describe('cards', () => {
  it("leads from a pin to the item's detail", async () => {
    await renderMap();
    await pressElement(getMarker(GATE.title));

    await pressControl('button', /^Brandenburg Gate/);

    expect(await screen.findByText('A sample body.')).toBeOnTheScreen();
  });

  it('adds a venue to an itinerary', async () => {
    const { connection, database } = await storeItinerary([]);
    await renderMap({ connection });
    await pressElement(getMarker(GATE.title));

    await pressControl('button', 'Add to itinerary');
    await pressControl('button', /^My Saturday/);

    const [itinerary] = await getItineraries(database);
    expect(itinerary.stops).toMatchObject([{ placeId: GATE.id, name: GATE.title }]);
  });

  it("shows a station's next departures", async () => {
    await renderMap();
    moveMap(ALEXANDERPLATZ, 800);

    await pressElement(getMarker('Alexanderplatz'));

    expect(await screen.findByLabelText(/S5.*Westkreuz/)).toBeOnTheScreen();
  });

  it('pans a low pin clear of its card', async () => {
    await renderMap();
    moveMap({ lat: GATE.lat + 0.005, lng: GATE.lng }, 800);

    await pressElement(getMarker(GATE.title));

    expect(getCameraCentre().lat).toBeLessThan(GATE.lat);
  });
});

describe('clusters', () => {
  it('mounts at most 150 markers for 5,000 items', async () => {
    const items = Array.from({ length: 5000 }, (_, index) => ({
      id: `venue-${index}`,
      lat: 52.49 + Math.floor(index / 70) * 0.0008,
      lng: 13.36 + (index % 70) * 0.0013,
    }));
    await renderMap({ items });
    const markerCounts = [];

    for (const radiusMeters of [20_000, 2500, 1200, 600, 300, 150]) {
      moveMap(CITY_CENTRE, radiusMeters);
      await advanceTime(0);
      markerCounts.push(getMarkerLabels().length);
    }

    expect(Math.min(...markerCounts)).toBeGreaterThan(0);
    expect(Math.max(...markerCounts)).toBeLessThanOrEqual(150);
  });

  it('zooms in on a pressed cluster', async () => {
    await renderMap({ items: [GATE, { ...GATE, id: 'twin' }] });

    await pressElement(getMarker('2 places, zoom in'));

    expect(getDistanceMeters(getCameraCentre(), GATE)).toBeLessThan(1);
  });

  it('separates items at one position when fully zoomed in', async () => {
    await renderMap({ items: [GATE, { ...GATE, id: 'twin', title: 'Twin' }] });

    moveMap(GATE, 50);
    await advanceTime(0);

    expect(getMarker('Twin').props.coordinate).not.toEqual(getMarker(GATE.title).props.coordinate);
  });
});

describe('list', () => {
  it('lists only what is in view', async () => {
    await renderMap();
    moveMap(ALEXANDERPLATZ, 500);

    await pressControl('button', 'List what is in view');

    expect(screen.getByRole('button', { name: /^Alexanderplatz, Station/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Brandenburg Gate/ })).toBeNull();
  });

  it('offers to show all layers when they hide everything', async () => {
    await renderMap({ settings: { hiddenMapLayers: ['places', 'stations'] } });
    await pressControl('button', 'List what is in view');

    await pressControl('button', 'Show all layers');

    expect(screen.getByRole('button', { name: /^Brandenburg Gate/ })).toBeOnTheScreen();
  });
});

describe('search', () => {
  it('moves the map to an address and opens its card', async () => {
    await renderMap();
    await searchMap('Musterstrasse 1');

    await pressControl('button', /^Musterstraße 1/);

    expect(screen.getByRole('heading', { name: 'Musterstraße 1' })).toBeOnTheScreen();
    expect(getDistanceMeters(getCameraCentre(), { lat: 52.5214, lng: 13.405 })).toBeLessThan(300);
  });

  it('marks a guide item even though its layer is off', async () => {
    await renderMap({ settings: { hiddenMapLayers: ['places'] } });
    await searchMap('gate');

    await pressControl('button', /^Brandenburg Gate/);

    expect(getMarkerLabels()).toContain(GATE.title);
  });

  it('finds guide items while the server is unreachable', async () => {
    const rejectRequest = () => Promise.reject(new ServiceError('UNREACHABLE', 'Test failure'));
    await renderMap({
      places: { searchPlaces: rejectRequest },
      transport: { searchStops: rejectRequest },
    });

    await searchMap('gate');

    expect(await screen.findByRole('button', { name: /^Brandenburg Gate/ })).toBeOnTheScreen();
  });
});
