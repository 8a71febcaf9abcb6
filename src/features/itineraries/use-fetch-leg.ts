import { useQueryClient } from '@tanstack/react-query';

import { useLanguage } from '@/i18n/i18n';
import { formatClock, getBerlinDay, HOUR_MS } from '@/lib/berlin-time';
import type { Point } from '@/lib/geo';
import { useServices } from '@/services/services';

import { selectEarliestLeg, type ItineraryLeg } from './legs';

export const LEG_CACHE_OPTIONS = { staleTime: HOUR_MS, gcTime: HOUR_MS };

/** Services are frequent in these hours, so a leg takes about as long at any departure time. */
const DAYTIME = { start: '06:00', end: '23:00' };

export type StopPair = { key: string; from: Point; to: Point; departure: number };

/** Equal for departures that can share one search: those in the daytime of one day. */
function getDepartureKey(departure: number): string | number {
  const time = formatClock(departure);
  return time >= DAYTIME.start && time < DAYTIME.end ? getBerlinDay(departure) : departure;
}

/** Searches the journey between two stops, unless one for a comparable departure is cached. */
export function useFetchLeg(stepFree: boolean): (pair: StopPair) => Promise<ItineraryLeg | null> {
  const { transport } = useServices();
  const queryClient = useQueryClient();
  const lang = useLanguage();
  return ({ key, from, to, departure }) =>
    queryClient.fetchQuery({
      queryKey: ['itinerary-leg-search', key, stepFree, getDepartureKey(departure)],
      queryFn: async ({ signal }) => {
        const query = { from, to, stepFree, departAt: new Date(departure).toISOString() };
        const page = await transport.searchJourneys(query, { lang, signal });
        return selectEarliestLeg(page, departure);
      },
      ...LEG_CACHE_OPTIONS,
    });
}
