import type { NearbyPlace, PlaceCategory, PlaceMatch } from '@/api/types';
import type { Point } from '@/lib/geo';

export type NearbyQuery = {
  centre: Point;
  radiusMeters: number;
  category: PlaceCategory;
  openNow: boolean;
};

/** Every method rejects with a ServiceError. */
export type PlacesService = {
  findNearbyPlaces(query: NearbyQuery, signal: AbortSignal): Promise<NearbyPlace[]>;
  searchPlaces(query: string, signal: AbortSignal): Promise<PlaceMatch[]>;
};
