import {
  keepPreviousData,
  queryOptions,
  skipToken,
  useQueries,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Line, NearbyStop, RailNetwork, Stop } from '@/api/types';
import type { FailedQuery } from '@/features/live-data/live-states';
import { useLocation } from '@/features/location/use-location';
import { DAY_MS, HOUR_MS } from '@/lib/berlin-time';
import { useIsOnline } from '@/lib/connectivity';
import type { Point } from '@/lib/geo';
import { useDebouncedValue } from '@/lib/use-debounced-value';
import { getErrorCode } from '@/services/service-error';
import { useServices } from '@/services/services';
import type { TransportService } from '@/services/transport-service';

import { useFavourites } from './favourites';
import { isSameStation } from './station';

const SEARCH_DEBOUNCE_MS = 150;
const MIN_SEARCH_LENGTH = 2;

/** `results` is undefined while loading and after a failure. */
export type RemoteList<Item> = FailedQuery & { results: Item[] | undefined };

function useRemoteList<Item>({
  data,
  error,
  isFetching,
  refetch,
}: UseQueryResult<Item[]>): RemoteList<Item> {
  const isOnline = useIsOnline();
  const failure = isOnline ? (getErrorCode(error) ?? 'UNREACHABLE') : 'OFFLINE';
  return {
    results: data,
    failure: error && !data ? failure : undefined,
    isFetching,
    refresh: () => refetch(),
  };
}

export function isSearchable(query: string): boolean {
  return query.trim().length >= MIN_SEARCH_LENGTH;
}

/** Searches while the user types. The previous results stay until the next ones arrive. */
export function useRemoteSearch<Item>(
  kind: string,
  query: string,
  search: (text: string, signal: AbortSignal) => Promise<Item[]>,
): RemoteList<Item> {
  const text = useDebouncedValue(query.trim().replace(/\s+/g, ' '), SEARCH_DEBOUNCE_MS);
  const searchQuery = useQuery({
    queryKey: ['search', kind, text],
    queryFn: ({ signal }) => search(text, signal),
    enabled: isSearchable(text),
    networkMode: 'always',
    staleTime: HOUR_MS,
    refetchOnReconnect: true,
    placeholderData: isSearchable(text) ? keepPreviousData : undefined,
  });
  return useRemoteList(searchQuery);
}

export function useStopSearch(query: string): RemoteList<Stop> {
  const { transport } = useServices();
  return useRemoteSearch('stops', query, (text, signal) => transport.searchStops(text, signal));
}

function createNearbyOptions(transport: TransportService, point: Point | undefined) {
  return queryOptions({
    queryKey: ['nearby-stops', point?.lat, point?.lng],
    queryFn: point ? ({ signal }) => transport.findNearbyStops(point, signal) : skipToken,
    networkMode: 'always',
    staleTime: HOUR_MS,
    refetchOnReconnect: true,
  });
}

/** The stops around the user or, without a position, around the city centre. */
export function useNearbyStops(): RemoteList<NearbyStop> {
  const { transport } = useServices();
  const { status, origin } = useLocation();
  const options = createNearbyOptions(transport, status === 'locating' ? undefined : origin);
  return useRemoteList(useQuery({ ...options, placeholderData: keepPreviousData }));
}

/** The lines at the user's favourite stations and, if the position is known, at nearby ones. */
export function useMyLines(): Line[] {
  const { transport } = useServices();
  const { position } = useLocation();
  const favourites = useFavourites() ?? [];
  const nearbyStops = useQuery(createNearbyOptions(transport, position)).data ?? [];
  const favouriteStops = useQueries({
    queries: favourites.map((favourite) => createNearbyOptions(transport, favourite)),
  }).flatMap(({ data = [] }) =>
    data.filter((stop) => favourites.some((favourite) => isSameStation(favourite, stop))),
  );
  return [...favouriteStops, ...nearbyStops].flatMap((stop) => stop.lines);
}

/** The U-Bahn and S-Bahn network. It is kept on disk, so that maps show it offline. */
export function useRailNetwork(): RailNetwork | undefined {
  const { transport } = useServices();
  return useQuery({
    queryKey: ['rail-network'],
    queryFn: ({ signal }) => transport.getRailNetwork(signal),
    staleTime: 7 * DAY_MS,
    gcTime: Infinity,
    meta: { isPersisted: true },
  }).data;
}
