import * as Location from 'expo-location';

import type { LocationPermission, LocationService } from '../location-service';

const MAX_POSITION_AGE_MS = 30_000;
const MAX_POSITION_ERROR_METERS = 100;

function toPermission(response: Location.LocationPermissionResponse): LocationPermission {
  if (response.granted) return 'granted';
  if (response.status === Location.PermissionStatus.UNDETERMINED) return 'undetermined';
  return response.canAskAgain ? 'denied' : 'blocked';
}

export const nativeLocation: LocationService = {
  getPermission: () => Location.getForegroundPermissionsAsync().then(toPermission),

  requestPermission: () => Location.requestForegroundPermissionsAsync().then(toPermission),

  async getPosition() {
    const recentPosition = await Location.getLastKnownPositionAsync({
      maxAge: MAX_POSITION_AGE_MS,
      requiredAccuracy: MAX_POSITION_ERROR_METERS,
    });
    const { coords } =
      recentPosition ??
      (await Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.Balanced,
        // The position is refreshed periodically; Android would show its dialog every time.
        mayShowUserSettingsDialog: false,
      }));
    return {
      lat: coords.latitude,
      lng: coords.longitude,
      accuracyMeters: coords.accuracy ?? undefined,
    };
  },
};
