import type { Point } from '@/lib/geo';

/** "blocked" means that only the system settings can grant the permission. */
export type LocationPermission = 'undetermined' | 'granted' | 'denied' | 'blocked';

/** Foreground location only. */
export type LocationService = {
  getPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  /** Rejects if location services are off. */
  getPosition(): Promise<Point>;
};
