import { useQueries } from '@tanstack/react-query';

import { useLanguage } from '@/i18n/i18n';
import { HOUR_MS } from '@/lib/berlin-time';
import { useNow } from '@/lib/clock';
import { uniqueBy } from '@/lib/collections';
import { useIsOnline } from '@/lib/connectivity';
import type { Point } from '@/lib/geo';
import { useDebouncedValue } from '@/lib/use-debounced-value';
import { useServices } from '@/services/services';

import type { UserItinerary } from './itinerary';
import { estimateLeg, selectFastestLeg, type ItineraryLeg } from './legs';
import { createTimeline, type Timeline } from './timeline';

const DEBOUNCE_MS = 600;

type StopPair = { key: string; from: Point; to: Point; departure: number };

function getPairKey(from: Point, to: Point): string {
  return `${from.lat},${from.lng}>${to.lat},${to.lng}`;
}

function getTransitPairs({ visits }: Timeline): StopPair[] {
  const pairs = visits.flatMap(({ stop, next, departure }) =>
    next?.leg.kind === 'estimate'
      ? [{ key: getPairKey(stop, next.stop), from: stop, to: next.stop, departure }]
      : [],
  );
  return uniqueBy(pairs, (pair) => pair.key);
}

/** A leg stays an estimate while the phone is offline or its journey query has no answer. */
export function useTimeline(itinerary: UserItinerary): Timeline {
  const { transport } = useServices();
  const lang = useLanguage();
  const now = useNow();
  const isOnline = useIsOnline();
  const estimatedTimeline = createTimeline(itinerary, estimateLeg, now);
  const pairs = getTransitPairs(estimatedTimeline);
  const startKey = `${itinerary.date}T${itinerary.startTime}`;
  const isStartSettled = useDebouncedValue(startKey, DEBOUNCE_MS) === startKey;
  const settledKeys = useDebouncedValue(pairs.map((pair) => pair.key).join(' '), DEBOUNCE_MS);

  async function fetchLeg(pair: StopPair, signal: AbortSignal): Promise<ItineraryLeg | null> {
    const { from, to, departure } = pair;
    const departAt = departure > now ? new Date(departure).toISOString() : undefined;
    const page = await transport.searchJourneys({ from, to, departAt }, { lang, signal });
    return selectFastestLeg(page);
  }

  // The key has the itinerary's start, not the leg's own time: a moved stop shifts all later
  // times, but changes at most three pairs.
  const queries = useQueries({
    queries: pairs.map((pair) => ({
      queryKey: ['itinerary-leg', startKey, pair.key],
      queryFn: ({ signal }: { signal: AbortSignal }) => fetchLeg(pair, signal),
      enabled: isStartSettled && settledKeys.split(' ').includes(pair.key),
      staleTime: HOUR_MS,
      gcTime: HOUR_MS,
    })),
  });
  if (!isOnline) return estimatedTimeline;

  const legsByPair = new Map(pairs.map((pair, index) => [pair.key, queries[index]?.data]));
  return createTimeline(
    itinerary,
    (from, to) => legsByPair.get(getPairKey(from, to)) ?? estimateLeg(from, to),
    now,
  );
}
