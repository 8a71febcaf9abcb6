import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useSettings } from '@/features/settings/settings-store';
import { MINUTE_MS } from '@/lib/berlin-time';
import { useNow } from '@/lib/clock';
import { useIsOnline } from '@/lib/connectivity';
import { useDebouncedValue } from '@/lib/use-debounced-value';

import type { UserItinerary, UserStop } from './itinerary';
import { estimateLeg, type ItineraryLeg } from './legs';
import { createItineraryTimeline, type ItineraryTimeline, type Visit } from './timeline';
import { useFetchLeg, type FetchLeg } from './use-fetch-leg';

const DEBOUNCE_MS = 600;

function getLegKey(from: UserStop, to: UserStop): string {
  return `${from.id}>${to.id}`;
}

/** Searches one leg after another, because each arrival decides the next departure. */
async function fetchTransitLegs(
  estimatedVisits: Visit[],
  fetchLeg: FetchLeg,
  signal: AbortSignal,
): Promise<Map<string, ItineraryLeg>> {
  const legsByKey = new Map<string, ItineraryLeg>();
  let offsetMs = 0;
  for (const { stop, next, departure } of estimatedVisits) {
    if (next?.leg.kind !== 'estimate' || signal.aborted) continue;
    const leg = await fetchLeg(stop, next.stop, departure + offsetMs).catch(() => null);
    if (!leg) continue;
    legsByKey.set(getLegKey(stop, next.stop), leg);
    offsetMs += (leg.minutes - next.leg.minutes) * MINUTE_MS;
  }
  return legsByKey;
}

/** A leg stays an estimate while the phone is offline or its journey query has no answer. */
export function useTimeline(itinerary: UserItinerary): ItineraryTimeline {
  const stepFree = useSettings((settings) => settings.stepFree);
  const fetchLeg = useFetchLeg(stepFree);
  const now = useNow();
  const isOnline = useIsOnline();
  const estimatedTimeline = createItineraryTimeline(itinerary, estimateLeg, now);
  const { visits } = estimatedTimeline;
  const visitsKey = visits.map(({ stop, departure }) => `${stop.id} ${departure}`).join(' ');
  const isSettled = useDebouncedValue(visitsKey, DEBOUNCE_MS) === visitsKey;

  const { data: legsByKey } = useQuery({
    queryKey: ['itinerary-legs', visitsKey, stepFree],
    queryFn: ({ signal }) => fetchTransitLegs(visits, fetchLeg, signal),
    enabled: isSettled,
    placeholderData: keepPreviousData,
  });
  if (!isOnline) return estimatedTimeline;

  return createItineraryTimeline(
    itinerary,
    (from, to) => legsByKey?.get(getLegKey(from, to)) ?? estimateLeg(from, to),
    now,
  );
}
