import type { LocationPermission, LocationService } from '@/services/location-service';
import type { DeviceServices } from '@/services/services';

import { openBrowserDatabase } from './browser-database';
import { BrowserDateTimeField } from './browser-date-time-field';
import { LeafletMapView } from './map/leaflet-map-view';

const PERMISSIONS: Record<PermissionState, LocationPermission> = {
  granted: 'granted',
  prompt: 'undetermined',
  denied: 'blocked',
};

const browserLocation: LocationService = {
  getPermission: async () =>
    PERMISSIONS[(await navigator.permissions.query({ name: 'geolocation' })).state],
  requestPermission: () =>
    browserLocation
      .getPosition()
      .then(browserLocation.getPermission, browserLocation.getPermission),
  getPosition: () =>
    new Promise((resolve, reject) =>
      navigator.geolocation.getCurrentPosition(
        ({ coords }) =>
          resolve({ lat: coords.latitude, lng: coords.longitude, accuracyMeters: coords.accuracy }),
        reject,
      ),
    ),
};

function subscribeToConnectivity(listener: (isOnline: boolean) => void): () => void {
  const subscription = new AbortController();
  const notify = (): void => listener(navigator.onLine);
  window.addEventListener('online', notify, subscription);
  window.addEventListener('offline', notify, subscription);
  notify();
  return () => subscription.abort();
}

/** Stand-ins for the parts of the phone that a browser lacks. */
export const browserServices: DeviceServices = {
  openDatabase: openBrowserDatabase,
  location: browserLocation,
  subscribeToConnectivity,
  confirm: async ({ title, message }) => window.confirm(`${title}\n\n${message}`),
  share: async (message) => window.alert(message),
  openUrl: async (url) => void window.open(url, '_blank', 'noopener'),
  openSystemSettings: async () => window.alert('On a phone, this opens the system settings.'),
  playHaptic: () => undefined,
  setColorScheme: (scheme) => {
    document.documentElement.style.colorScheme = scheme === 'system' ? 'light dark' : scheme;
  },
  MapView: LeafletMapView,
  DateTimeField: BrowserDateTimeField,
};
