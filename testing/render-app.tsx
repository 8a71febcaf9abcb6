import { act, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { App } from '@/app';
import { updateSettings } from '@/features/settings/settings-store';
import { NativeDateTimeField } from '@/services/native/native-date-time-field';
import { NativeMapView } from '@/services/native/native-map-view';

import { createContentItem, createFeedPage } from './content-fixtures';
import { createConnection } from './sqlite';
import { fakeTransport } from '../dev/fakeTransport';
import { createInitialState } from '../dev/initial-state';

/** Friday, 15 January 2027, 17:42 in Berlin. */
export const NOW = Date.parse('2027-01-15T16:42:00Z');

function spyOnMethods(service, overrides) {
  const methods = Object.entries({ ...service, ...overrides });
  return Object.fromEntries(methods.map(([name, method]) => [name, jest.fn(method)]));
}

function createServices(options, connection, connectivityListeners) {
  const { items = [], itineraries = [], position, isOnline = true } = options;
  const page = createFeedPage({ items: items.map(createContentItem), itineraries });
  return {
    transport: spyOnMethods(fakeTransport, options.transport),
    places: spyOnMethods(
      { findNearbyPlaces: async () => [], searchPlaces: async () => [] },
      options.places,
    ),
    feed: spyOnMethods(
      { getPage: async () => page, resolveImageUrl: (path) => `https://api.example.org${path}` },
      options.feed,
    ),
    location: spyOnMethods(
      {
        getPermission: async () => (position ? 'granted' : 'undetermined'),
        requestPermission: async () => 'denied',
        getPosition: async () => position,
      },
      options.location,
    ),
    openDatabase: async () => connection,
    subscribeToConnectivity: (listener) => {
      listener(isOnline);
      connectivityListeners.add(listener);
      return () => connectivityListeners.delete(listener);
    },
    confirm: jest.fn(async () => true),
    share: jest.fn(async () => undefined),
    openUrl: jest.fn(async () => undefined),
    openSystemSettings: jest.fn(async () => undefined),
    playHaptic: jest.fn(),
    setColorScheme: jest.fn(),
    MapView: NativeMapView,
    DateTimeField: NativeDateTimeField,
  };
}

/** Moves the fake clock, and renders what that triggers. */
export function advanceTime(milliseconds) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/**
 * Renders the whole app, as the phone does, on the route `name`, with a fake clock.
 *
 * Options: `params`, `now`, `settings`, `position`, `isOnline`; `items` (overrides for
 * createContentItem) and `itineraries` for the feed; method overrides in `transport`, `places`,
 * `feed` and `location`; and `connection`, an earlier render's database, to restart the app.
 */
export async function renderApp(name, options = {}) {
  const connection = options.connection ?? (await createConnection());
  const connectivityListeners = new Set();
  const services = createServices(options, connection, connectivityListeners);
  const addAppStateListener = jest.mocked(AppState.addEventListener).mockClear();

  jest.useFakeTimers({ now: options.now ?? NOW });
  updateSettings({ hasOnboarded: name !== 'Onboarding', ...options.settings });
  const initialState = name === 'Onboarding' ? undefined : createInitialState(name, options.params);
  render(<App services={services} initialState={initialState} />);
  await screen.findAllByRole(/./);
  await advanceTime(0);

  return {
    services,
    connection,
    setOnline: (isOnline) =>
      act(async () => connectivityListeners.forEach((listener) => listener(isOnline))),
    setAppState: (state) =>
      act(async () => {
        const calls = addAppStateListener.mock.calls.filter(([type]) => type === 'change');
        calls.forEach(([, listener]) => listener(state));
      }),
  };
}
