import type { Journey, JourneyPage } from '@/api/types';
import { useLiveQuery, type LiveQuery } from '@/features/live-data/use-live-query';
import { HOUR_MS, toEpochMs } from '@/lib/berlin-time';
import { useHasPassed } from '@/lib/clock';
import { getErrorCode, ServiceError, type ServiceErrorCode } from '@/services/service-error';
import { useServices } from '@/services/services';
import type { JourneyQuery, RequestContext, TransportService } from '@/services/transport-service';

import type { JourneyPlan } from './endpoint';
import { getJourneyKey, getPlanKey, toPlannedJourney } from './journey-rules';

/** After these failures a second request would only fail too. */
const CONNECTION_FAILURES: (ServiceErrorCode | undefined)[] = [
  'TIMEOUT',
  'UNREACHABLE',
  'UPSTREAM_TIMEOUT',
  'RATE_LIMITED',
];

export type JourneySearch = JourneyQuery & Omit<JourneyPlan, 'journey'>;

export function useJourneyResults(search: JourneySearch): LiveQuery<JourneyPage> {
  const { transport } = useServices();
  return useLiveQuery({
    queryKey: ['journeys', search],
    fetchData: (context) => transport.searchJourneys(search, context),
  });
}

export type LiveJourney = { journey: Journey; sourceName: string };

async function findJourneyAgain(
  transport: TransportService,
  { journey: plannedJourney, ...search }: JourneyPlan,
  context: RequestContext,
): Promise<LiveJourney> {
  const departAt = toPlannedJourney(plannedJourney).departure;
  const { journeys, sourceName } = await transport.searchJourneys({ ...search, departAt }, context);
  const journey = journeys.find(
    (candidate) => getJourneyKey(candidate) === getJourneyKey(plannedJourney),
  );
  if (!journey)
    throw new ServiceError('JOURNEY_EXPIRED', 'A new search did not return the journey');
  return { journey, sourceName };
}

/** Refreshes by token and, since tokens are short-lived, by a new search if that fails. */
function refreshPlan(
  transport: TransportService,
  plan: JourneyPlan,
  context: RequestContext,
): Promise<LiveJourney> {
  const { refreshToken } = plan.journey;
  if (!refreshToken) return findJourneyAgain(transport, plan, context);
  return transport.refreshJourney(refreshToken, context).catch((error: unknown) => {
    if (CONNECTION_FAILURES.includes(getErrorCode(error))) throw error;
    return findJourneyAgain(transport, plan, context);
  });
}

/** Undefined once the journey is an hour in the past: there is no live data for it any more. */
export function useLiveJourney(
  plan: JourneyPlan,
  source: { sourceName: string; receivedAt: number } | undefined,
): LiveQuery<LiveJourney> | undefined {
  const { transport } = useServices();
  const isOver = useHasPassed(toEpochMs(plan.journey.arrival) + HOUR_MS);
  const query = useLiveQuery<LiveJourney>({
    queryKey: ['journey', getPlanKey(plan)],
    fetchData: (context) => refreshPlan(transport, plan, context),
    isEnabled: !isOver,
    initial: source && {
      data: { journey: plan.journey, sourceName: source.sourceName },
      receivedAt: source.receivedAt,
    },
  });
  return isOver ? undefined : query;
}
