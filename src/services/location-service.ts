import type { Point } from '@/lib/geo';

/** "blocked" means that only the system settings can grant the permission. */
export type LocationPermission = 'undetermined' | 'granted' | 'denied' | 'blocked';

/** `accuracyMeters` is the radius of uncertainty, if the platform reports one. */
export type LocationFix = Point & { accuracyMeters?: number };

/** Foreground location only. */
export type LocationService = {
  getPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  /** Rejects if location services are off. */
  getPosition(): Promise<LocationFix>;
};
