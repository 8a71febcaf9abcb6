import { fireEvent, screen } from '@testing-library/react-native';
import { getCameraCentre, getMarker, moveMap } from 'testing/map-events';
import { advanceTime, renderApp } from 'testing/render-app';

import { CITY_CENTRE } from '@/lib/city';
import { getDistanceMeters } from '@/lib/geo';
import { ServiceError } from '@/services/service-error';

import { fakePlaces } from '../../../dev/fakePlaces';

const KREUZBERG = { lat: 52.4995, lng: 13.4222 };
const SPANDAU = { lat: 52.5348, lng: 13.1975 };
const HAMBURG = { lat: 53.5511, lng: 9.9937 };

async function renderNearby(options = {}) {
  const app = await renderApp('Nearby', { position: KREUZBERG, places: fakePlaces, ...options });
  await advanceTime(100);
  return { ...app, getLastQuery: () => app.services.places.findNearbyPlaces.mock.lastCall[0] };
}

async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(100);
}

const getRowLabels = () =>
  screen.queryAllByRole('button', { name: /min walk/ }).map((row) => row.props.accessibilityLabel);

describe('search', () => {
  it('lists places by distance, with their opening state and walking time', async () => {
    await renderNearby();

    expect(getRowLabels()).toEqual([
      'Sample restaurant 1, Open, 2 min walk · 160\u00A0m',
      'Sample restaurant 2, Closed, 4 min walk · 320\u00A0m',
      'Sample restaurant 3, Hours unknown, 6 min walk · 450\u00A0m',
    ]);
  });

  it('sends the chosen category, radius and Open now', async () => {
    const { getLastQuery } = await renderNearby();

    await pressControl('radio', 'Supermarket');
    await pressControl('radio', '2 km');
    await pressControl('checkbox', 'Open now');

    expect(getLastQuery()).toEqual({
      centre: KREUZBERG,
      category: 'supermarket',
      radiusMeters: 2000,
      openNow: true,
    });
  });

  it("names an unnamed place by its category, in the user's language", async () => {
    await renderNearby({ settings: { language: 'de' } });

    await pressControl('radio', 'Geldautomat');

    expect(screen.getByRole('button', { name: /^Geldautomat, Geöffnet/ })).toBeOnTheScreen();
  });

  it('searches the area that the map was moved to', async () => {
    const { getLastQuery } = await renderNearby();

    moveMap({ lat: 52.51, lng: 13.45 }, 500);
    await pressControl('button', 'Search this area');

    expect(getLastQuery().centre).toEqual({ lat: 52.51, lng: 13.45 });
  });

  it('credits OpenStreetMap', async () => {
    await renderNearby();

    expect(screen.getByText(/© OpenStreetMap contributors/)).toBeOnTheScreen();
  });
});

describe('location', () => {
  it('centres the map on the city centre without permission', async () => {
    await renderNearby({ position: undefined });

    expect(getDistanceMeters(getCameraCentre(), CITY_CENTRE)).toBeLessThan(1);
  });

  it('searches around the city centre for a user outside the city', async () => {
    const { getLastQuery } = await renderNearby({ position: HAMBURG });

    expect(getLastQuery().centre).toEqual(CITY_CENTRE);
    expect(screen.getByText('You are outside Berlin.')).toBeOnTheScreen();
  });

  it('keeps the search in place while the position drifts', async () => {
    const { services, getLastQuery } = await renderNearby();

    services.location.getPosition.mockResolvedValue({ lat: 52.5, lng: 13.423 });
    await advanceTime(61_000);

    expect(getLastQuery().centre).toEqual(KREUZBERG);
  });

  async function returnFromBackground({ services, setAppState }, getPosition) {
    await setAppState('background');
    jest.setSystemTime(Date.now() + 120_000);
    services.location.getPosition.mockImplementation(getPosition);
    await setAppState('active');
    await advanceTime(100);
  }

  it.each([
    ['while locating', () => new Promise(() => undefined)],
    ['a few steps away', async () => ({ lat: 52.5, lng: 13.423 })],
    ['without a signal', () => Promise.reject(new Error('Test failure'))],
  ])('keeps the search and its card after the background, %s', async (_, getPosition) => {
    const app = await renderNearby();
    await pressControl('button', /^Sample restaurant 1/);

    await returnFromBackground(app, getPosition);

    expect(screen.getByRole('heading', { name: 'Sample restaurant 1' })).toBeOnTheScreen();
    expect(app.getLastQuery().centre).toEqual(KREUZBERG);
  });

  it('follows a user who has crossed the city in the background', async () => {
    const app = await renderNearby();

    await returnFromBackground(app, async () => SPANDAU);

    expect(app.getLastQuery().centre).toEqual(SPANDAU);
  });

  it('returns to the user from another area', async () => {
    await renderNearby();
    moveMap({ lat: 52.51, lng: 13.45 }, 500);
    await pressControl('button', 'Search this area');

    await pressControl('button', 'Centre on my location');

    expect(getDistanceMeters(getCameraCentre(), KREUZBERG)).toBeLessThan(1);
  });
});

describe('selection', () => {
  it("opens a pin's card", async () => {
    await renderNearby();

    fireEvent.press(getMarker('Sample restaurant 2'));

    expect(await screen.findByRole('heading', { name: 'Sample restaurant 2' })).toBeOnTheScreen();
  });

  it("raises a row's pin above the others", async () => {
    await renderNearby();

    await pressControl('button', /^Sample restaurant 1/);

    expect(getMarker('Sample restaurant 1').props.zIndex).toBeGreaterThan(
      getMarker('Sample restaurant 2').props.zIndex,
    );
  });

  it.each([
    ['Call', 'tel:+493023125000'],
    ['Website', 'https://example.org/'],
  ])('opens the link behind %s', async (name, url) => {
    const { services } = await renderNearby();
    await pressControl('button', /^Sample restaurant 1/);

    await pressControl('button', name);

    expect(services.openUrl).toHaveBeenCalledWith(url);
  });

  it('plans a journey to the place', async () => {
    await renderNearby();
    await pressControl('button', /^Sample restaurant 1/);

    await pressControl('button', 'Directions');

    expect(await screen.findByText('Plan a journey')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Sample restaurant 1/ })).toBeOnTheScreen();
  });

  it('saves a place without its distance and opening state', async () => {
    const { connection } = await renderNearby();
    await pressControl('button', /^Sample restaurant 1/);

    await pressControl('checkbox', 'Save Sample restaurant 1');

    const [row] = await connection.getAllAsync('SELECT snapshot_json FROM saved_places', []);
    expect(row.snapshot_json).toContain('Sample restaurant 1');
    expect(row.snapshot_json).not.toMatch(/openNow|distanceMeters/);
  });
});

describe('without results', () => {
  const noPlaces = { findNearbyPlaces: async () => [] };

  it('offers the next radius', async () => {
    const { getLastQuery } = await renderNearby({ places: noPlaces });

    await pressControl('button', 'Search within 1 km');

    expect(getLastQuery().radiusMeters).toBe(1000);
  });

  it('offers to reset Open now at the largest radius', async () => {
    await renderNearby({ places: noPlaces });
    await pressControl('radio', '2 km');
    await pressControl('checkbox', 'Open now');

    await pressControl('button', 'Reset filters');

    expect(screen.getByRole('checkbox', { name: 'Open now' })).not.toBeChecked();
  });

  it('links to the duty finder when no pharmacy is open', async () => {
    const { services } = await renderNearby({ places: noPlaces });
    await pressControl('radio', 'Pharmacy');

    await pressControl('link', /Find a pharmacy on duty/);

    expect(services.openUrl).toHaveBeenCalledWith('https://www.aponet.de/apotheke/notdienstsuche');
  });

  it('recovers from a failure with Retry', async () => {
    const findNearbyPlaces = jest
      .fn(fakePlaces.findNearbyPlaces)
      .mockRejectedValueOnce(new ServiceError('TIMEOUT', 'Test failure'));
    await renderNearby({ places: { findNearbyPlaces } });

    await pressControl('button', 'Retry');

    expect(getRowLabels()).toHaveLength(3);
  });
});
