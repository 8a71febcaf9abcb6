import { useQueryClient } from '@tanstack/react-query';

import { useLanguage } from '@/i18n/i18n';
import { formatClock, getBerlinDay, HOUR_MS } from '@/lib/berlin-time';
import type { Point } from '@/lib/geo';
import { useServices } from '@/services/services';

import { selectEarliestLeg, type ItineraryLeg } from './legs';

/** Services are frequent in these hours, so a leg takes about as long at any departure time. */
const DAYTIME = { start: '06:00', end: '23:00' };

export type FetchLeg = (from: Point, to: Point, departure: number) => Promise<ItineraryLeg | null>;

/** Equal for departures that can share one search: those in the daytime of one day. */
function getDepartureKey(departure: number): string | number {
  const time = formatClock(departure);
  return time >= DAYTIME.start && time < DAYTIME.end ? getBerlinDay(departure) : departure;
}

/** Searches the journey between two stops, unless one for a comparable departure is cached. */
export function useFetchLeg(stepFree: boolean): FetchLeg {
  const { transport } = useServices();
  const queryClient = useQueryClient();
  const lang = useLanguage();
  return (from, to, departure) =>
    queryClient.fetchQuery({
      queryKey: [
        'itinerary-leg',
        [from.lat, from.lng, to.lat, to.lng],
        stepFree,
        getDepartureKey(departure),
      ],
      queryFn: async ({ signal }) => {
        const query = { from, to, stepFree, departAt: new Date(departure).toISOString() };
        const page = await transport.searchJourneys(query, { lang, signal });
        return selectEarliestLeg(page, departure);
      },
      staleTime: HOUR_MS,
      gcTime: HOUR_MS,
    });
}
