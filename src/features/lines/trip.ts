import type { Stopover, Trip } from '@/api/types';
import { useLiveQuery, type LiveQuery } from '@/features/live-data/use-live-query';
import { toEpochMs } from '@/lib/berlin-time';
import { useServices } from '@/services/services';

import type { Boarding } from './line';

export function useTrip(tripId: string): LiveQuery<Trip> {
  const { transport } = useServices();
  return useLiveQuery({
    queryKey: ['trip', tripId],
    fetchData: (context) => transport.getTrip(tripId, context),
  });
}

/** A ring trip calls at a stop twice, so the planned time selects the call. -1 if there is none. */
export function findBoardingIndex(
  stopovers: Stopover[],
  { stopId, plannedWhen }: Boarding,
): number {
  const getTimeDifference = (stopover: Stopover): number =>
    Math.abs(toEpochMs(stopover.plannedWhen) - toEpochMs(plannedWhen));
  const [closestCall] = stopovers
    .filter((stopover) => stopover.stopId === stopId)
    .sort((first, second) => getTimeDifference(first) - getTimeDifference(second));
  return closestCall ? stopovers.indexOf(closestCall) : -1;
}
