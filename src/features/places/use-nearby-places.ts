import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import type { NearbyPlace } from '@/api/types';
import { MINUTE_MS } from '@/lib/berlin-time';
import type { NearbyQuery } from '@/services/places-service';
import { useServices } from '@/services/services';

/** `openNow` is computed by the server, so a result goes out of date. */
const REFRESH_INTERVAL_MS = 5 * MINUTE_MS;

export type NearbyResults = {
  /** Nearest first; undefined while loading and after a failure. */
  places: NearbyPlace[] | undefined;
  hasFailed: boolean;
  isFetching: boolean;
  retry: () => void;
};

export function useNearbyPlaces(query: NearbyQuery, isEnabled: boolean): NearbyResults {
  const { places } = useServices();
  const isFocused = useIsFocused();
  const { data, isError, isFetching, refetch } = useQuery({
    queryKey: ['nearby-places', query],
    queryFn: ({ signal }) => places.findNearbyPlaces(query, signal),
    enabled: isEnabled && isFocused,
    networkMode: 'always',
    refetchOnReconnect: true,
    staleTime: MINUTE_MS,
    refetchInterval: REFRESH_INTERVAL_MS,
  });
  return {
    places: isError ? undefined : data,
    hasFailed: isError,
    isFetching,
    retry: () => void refetch(),
  };
}
