import { roundPoint } from '@/lib/geo';

import type { PlacesService } from '../places-service';
import type { SendRequest } from './api-client';

export function createHttpPlaces(sendRequest: SendRequest): PlacesService {
  return {
    findNearbyPlaces({ centre, radiusMeters, category, openNow }, signal) {
      const query = {
        ...roundPoint(centre),
        radius: radiusMeters,
        category,
        openNow: openNow || undefined,
      };
      return sendRequest(signal, (client, signal) =>
        client.GET('/places', { params: { query }, signal }),
      );
    },

    async searchPlaces(query, signal) {
      const { places } = await sendRequest(signal, (client, signal) =>
        client.GET('/places/search', { params: { query: { query } }, signal }),
      );
      return places;
    },
  };
}
