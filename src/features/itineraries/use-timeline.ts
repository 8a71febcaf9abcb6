import { useQueries } from '@tanstack/react-query';

import { useSettings } from '@/features/settings/settings-store';
import { useNow } from '@/lib/clock';
import { uniqueBy } from '@/lib/collections';
import { useIsOnline } from '@/lib/connectivity';
import type { Point } from '@/lib/geo';
import { useDebouncedValue } from '@/lib/use-debounced-value';

import type { UserItinerary } from './itinerary';
import { estimateLeg } from './legs';
import { createItineraryTimeline, type ItineraryTimeline } from './timeline';
import { LEG_CACHE_OPTIONS, useFetchLeg, type StopPair } from './use-fetch-leg';

const DEBOUNCE_MS = 600;

function getPairKey(from: Point, to: Point): string {
  return `${from.lat},${from.lng}>${to.lat},${to.lng}`;
}

function getTransitPairs({ visits }: ItineraryTimeline): StopPair[] {
  const pairs = visits.flatMap(({ stop, next, departure }) =>
    next?.leg.kind === 'estimate'
      ? [{ key: getPairKey(stop, next.stop), from: stop, to: next.stop, departure }]
      : [],
  );
  return uniqueBy(pairs, (pair) => pair.key);
}

/** A leg stays an estimate while the phone is offline or its journey query has no answer. */
export function useTimeline(itinerary: UserItinerary): ItineraryTimeline {
  const stepFree = useSettings((settings) => settings.stepFree);
  const fetchLeg = useFetchLeg(stepFree);
  const now = useNow();
  const isOnline = useIsOnline();
  const estimatedTimeline = createItineraryTimeline(itinerary, estimateLeg, now);
  const pairs = getTransitPairs(estimatedTimeline);
  const startKey = `${itinerary.date}T${itinerary.startTime}`;
  const isStartSettled = useDebouncedValue(startKey, DEBOUNCE_MS) === startKey;
  const settledKeys = useDebouncedValue(pairs.map((pair) => pair.key).join(' '), DEBOUNCE_MS);

  // The key has the itinerary's start, not the leg's own time: a moved stop shifts all later
  // times, but changes at most three pairs.
  const queries = useQueries({
    queries: pairs.map((pair) => ({
      queryKey: ['itinerary-leg', startKey, pair.key, stepFree],
      queryFn: () => fetchLeg(pair),
      enabled: isStartSettled && settledKeys.split(' ').includes(pair.key),
      ...LEG_CACHE_OPTIONS,
    })),
  });
  if (!isOnline) return estimatedTimeline;

  const legsByPair = new Map(pairs.map((pair, index) => [pair.key, queries[index]?.data]));
  return createItineraryTimeline(
    itinerary,
    (from, to) => legsByPair.get(getPairKey(from, to)) ?? estimateLeg(from, to),
    now,
  );
}
