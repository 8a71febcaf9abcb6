import type { JourneyPage, RailNetwork, RefreshedJourney, Trip } from '@/api/types';
import { roundPoint } from '@/lib/geo';

import type { JourneyEnd, TransportService } from '../transport-service';
import type { SendRequest } from './api-client';

function formatJourneyEnd(end: JourneyEnd): string {
  const { lat, lng } = roundPoint(end);
  return end.stopId ?? `${lat},${lng}`;
}

// The assertions restore the [lat, lng] tuples, which openapi-fetch widens to number[].
export function createHttpTransport(sendRequest: SendRequest): TransportService {
  return {
    async searchStops(query, signal) {
      const { stops } = await sendRequest(signal, (client, signal) =>
        client.GET('/transport/stops', { params: { query: { query } }, signal }),
      );
      return stops;
    },

    async findNearbyStops(point, signal) {
      const { stops } = await sendRequest(signal, (client, signal) =>
        client.GET('/transport/stops/nearby', { params: { query: roundPoint(point) }, signal }),
      );
      return stops;
    },

    getBoard(stopId, { lang, limit, signal }) {
      const params = { path: { stopId }, query: { lang, limit } };
      return sendRequest(signal, (client, signal) =>
        client.GET('/transport/stops/{stopId}/departures', { params, signal }),
      );
    },

    searchJourneys({ from, to, departAt, arriveBy, products, stepFree, cursor }, { lang, signal }) {
      const query = {
        from: formatJourneyEnd(from),
        to: formatJourneyEnd(to),
        departAt,
        arriveBy,
        products: products?.join(',') || undefined,
        stepFree: stepFree || undefined,
        cursor,
        lang,
      };
      return sendRequest(signal, (client, signal) =>
        client.GET('/transport/journeys', { params: { query }, signal }),
      ) as Promise<JourneyPage>;
    },

    refreshJourney(refreshToken, { lang, signal }) {
      return sendRequest(signal, (client, signal) =>
        client.POST('/transport/journeys/refresh', { body: { refreshToken, lang }, signal }),
      ) as Promise<RefreshedJourney>;
    },

    getTrip(tripId, { lang, signal }) {
      const params = { path: { tripId }, query: { lang } };
      return sendRequest(signal, (client, signal) =>
        client.GET('/transport/trips/{tripId}', { params, signal }),
      ) as Promise<Trip>;
    },

    getDisruptions({ lang, signal }) {
      return sendRequest(signal, (client, signal) =>
        client.GET('/transport/disruptions', { params: { query: { lang } }, signal }),
      );
    },

    getRailNetwork(signal) {
      return sendRequest(signal, (client, signal) =>
        client.GET('/transport/network', { signal }),
      ) as Promise<RailNetwork>;
    },
  };
}
