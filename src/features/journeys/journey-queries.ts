import { useState } from 'react';

import type { Journey, JourneyPage } from '@/api/types';
import { useLiveQuery, type LiveQuery } from '@/features/live-data/use-live-query';
import { HOUR_MS, toEpochMs } from '@/lib/berlin-time';
import { useHasPassed } from '@/lib/clock';
import { getErrorCode, ServiceError } from '@/services/service-error';
import { useServices } from '@/services/services';
import type { JourneyQuery, RequestContext, TransportService } from '@/services/transport-service';

import type { JourneyPlan } from './endpoint';
import { getJourneyKey, getPlanKey, toPlannedJourney } from './journey-rules';

export type JourneySearch = JourneyQuery & Omit<JourneyPlan, 'journey' | 'sourceName'>;

/** A stored stop may have been renumbered since; its coordinates are then still valid. */
function searchJourneys(
  transport: TransportService,
  query: JourneyQuery,
  context: RequestContext,
): Promise<JourneyPage> {
  return transport.searchJourneys(query, context).catch((error: unknown) => {
    if (getErrorCode(error) !== 'STOP_NOT_FOUND') throw error;
    const from = { ...query.from, stopId: undefined };
    const to = { ...query.to, stopId: undefined };
    return transport.searchJourneys({ ...query, from, to }, context);
  });
}

export function useJourneyResults(search: JourneySearch): LiveQuery<JourneyPage> {
  const { transport } = useServices();
  return useLiveQuery({
    queryKey: ['journeys', search],
    fetchData: (context) => searchJourneys(transport, search, context),
  });
}

export type LiveJourney = { journey: Journey; sourceName: string };

async function findJourneyAgain(
  transport: TransportService,
  { journey: plannedJourney, from, to, products, stepFree }: JourneyPlan,
  context: RequestContext,
): Promise<LiveJourney> {
  const departAt = toPlannedJourney(plannedJourney).departure;
  const query = { from, to, products, stepFree, departAt };
  const { journeys, sourceName } = await searchJourneys(transport, query, context);
  const journey = journeys.find(
    (candidate) => getJourneyKey(candidate) === getJourneyKey(plannedJourney),
  );
  if (!journey)
    throw new ServiceError('JOURNEY_EXPIRED', 'A new search did not return the journey');
  return { journey, sourceName };
}

/** Refreshes by token and, since tokens are short-lived, by a new search once it has expired. */
function refreshPlan(
  transport: TransportService,
  plan: JourneyPlan,
  context: RequestContext,
): Promise<LiveJourney> {
  const { refreshToken } = plan.journey;
  if (!refreshToken) return findJourneyAgain(transport, plan, context);
  return transport.refreshJourney(refreshToken, context).catch((error: unknown) => {
    if (getErrorCode(error) !== 'JOURNEY_EXPIRED') throw error;
    return findJourneyAgain(transport, plan, context);
  });
}

type LivePlan = {
  /** Has live times only while `query` is ready. */
  plan: JourneyPlan;
  /** Undefined once the journey is an hour in the past: there is no live data for it any more. */
  query: LiveQuery<LiveJourney> | undefined;
};

/** `receivedAt` is when a search returned `openedPlan`; a saved plan has none. */
export function useLivePlan(openedPlan: JourneyPlan, receivedAt: number | undefined): LivePlan {
  const { transport } = useServices();
  const { journey, sourceName } = openedPlan;
  const hasLiveDataEnded = useHasPassed(toEpochMs(journey.arrival) + HOUR_MS);
  // The last response holds the current refresh token, and the known cancellations and platforms.
  const [lastJourney, setLastJourney] = useState(journey);
  const query = useLiveQuery<LiveJourney>({
    queryKey: ['journey', getPlanKey(openedPlan)],
    fetchData: (context) =>
      refreshPlan(transport, { ...openedPlan, journey: lastJourney }, context),
    isEnabled: !hasLiveDataEnded,
    initial: receivedAt ? { data: { journey, sourceName }, receivedAt } : undefined,
  });
  const liveData = hasLiveDataEnded ? undefined : query.data;
  if (liveData && liveData.journey !== lastJourney) setLastJourney(liveData.journey);

  return {
    plan: {
      ...openedPlan,
      journey: liveData?.journey ?? toPlannedJourney(lastJourney),
      sourceName: liveData?.sourceName ?? sourceName,
    },
    query: hasLiveDataEnded ? undefined : query,
  };
}
