import { isDeepStrictEqual } from 'node:util';

import { REGION_BOUNDS } from '../../city.ts';
import { ApiError } from '../../lib/errors.ts';
import { isInsideBounds } from '../../lib/geo.ts';
import type { Language } from '../../lib/languages.ts';
import {
  compressJson,
  createResponseCache,
  type CompressedJson,
} from '../../lib/response-cache.ts';
import type { LimitedService } from './client-limit.ts';
import { describeSource, type TransportContext } from './transport-context.ts';
import type { JourneyPage, RefreshedJourney, Trip } from './transport-schemas.ts';
import { fetchJourneys, fetchRefreshedJourney, fetchTrip } from './vbb/gateway.ts';
import type { JourneySearch } from './vbb/journey-search.ts';
import { decodeToken } from './vbb/journey-token.ts';

type Lookup<Key, Body> = (
  key: Key,
  language: Language,
  clientAddress: string,
) => Promise<CompressedJson<Body>>;

type JourneyService = {
  searchJourneys: Lookup<JourneySearch, JourneyPage>;
  refreshJourney: Lookup<string, RefreshedJourney>;
  getTrip: Lookup<string, Trip>;
};

function createCachedLookup<Key, Body>(
  { countCacheMiss }: TransportContext,
  service: LimitedService,
  load: (key: Key, language: Language) => Promise<Body>,
): Lookup<Key, Body> {
  const cache = createResponseCache<CompressedJson<Body>>();
  return (key, language, clientAddress) =>
    cache.getOrLoad(
      JSON.stringify([key, language]),
      () => load(key, language).then(compressJson),
      () => countCacheMiss(service, clientAddress),
    );
}

/** Refuses, without spending quota, the searches that VBB would refuse. */
async function assertSearchable(context: TransportContext, search: JourneySearch): Promise<void> {
  for (const parameterName of ['from', 'to'] as const) {
    const end = search[parameterName];
    if (typeof end === 'string') {
      await context.assertStopExists(parameterName, end);
    } else if (!isInsideBounds(end, REGION_BOUNDS)) {
      throw new ApiError('NO_STOP_NEARBY', `${parameterName}: outside Berlin and Brandenburg`);
    }
  }
  if (isDeepStrictEqual(search.from, search.to)) {
    throw new ApiError('SAME_ORIGIN_AND_DESTINATION', 'from and to are identical');
  }
}

export function createJourneyService(context: TransportContext): JourneyService {
  return {
    searchJourneys: createCachedLookup(context, 'trip', async (search, language) => {
      const source = describeSource(context);
      await assertSearchable(context, search);
      return { ...(await fetchJourneys(context.vbb, search, language)), ...source };
    }),

    refreshJourney: createCachedLookup(context, 'recon', async (refreshToken, language) => {
      const source = describeSource(context);
      const token = decodeToken(refreshToken);
      const journey = token && (await fetchRefreshedJourney(context.vbb, token, language));
      if (!journey) throw new ApiError('JOURNEY_EXPIRED', 'refreshToken: expired; search again');
      return { journey, ...source };
    }),

    getTrip: createCachedLookup(context, 'journeyDetail', async (tripId, language) => {
      const source = describeSource(context);
      const trip = await fetchTrip(context.vbb, tripId, language);
      if (!trip) throw new ApiError('TRIP_NOT_FOUND', 'tripId: unknown or expired');
      return { ...trip, ...source };
    }),
  };
}
