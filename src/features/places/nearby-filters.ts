import type { NearbyQuery } from '@/services/places-service';

export type NearbyFilters = Omit<NearbyQuery, 'centre'>;

export const RADII_METERS = [500, 1000, 2000];

export const DEFAULT_FILTERS: NearbyFilters = {
  category: 'restaurant',
  radiusMeters: 500,
  openNow: false,
};

export function getNextRadius(radiusMeters: number): number | undefined {
  return RADII_METERS.find((candidate) => candidate > radiusMeters);
}

export function formatRadius(radiusMeters: number): string {
  return radiusMeters < 1000 ? `${radiusMeters} m` : `${radiusMeters / 1000} km`;
}
