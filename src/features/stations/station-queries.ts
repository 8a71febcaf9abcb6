import { queryOptions, skipToken, useQueries, useQuery } from '@tanstack/react-query';

import type { Line, NearbyStop, Stop } from '@/api/types';
import {
  useRemoteList,
  useRemoteSearch,
  type RemoteList,
} from '@/features/live-data/remote-search';
import { useLocation } from '@/features/location/use-location';
import { HOUR_MS } from '@/lib/berlin-time';
import { getDistanceMeters, roundPoint, type Point } from '@/lib/geo';
import { useServices } from '@/services/services';
import type { TransportService } from '@/services/transport-service';

import { useFavourites } from './favourites';
import { isSameStation } from './station';

/** After a move up to this distance, the previous stops stay until the next ones arrive. */
const MAX_PLACEHOLDER_DISTANCE_METERS = 200;

export function useStopSearch(query: string): RemoteList<Stop> {
  const { transport } = useServices();
  return useRemoteSearch('stops', query, (text, signal) => transport.searchStops(text, signal));
}

function createNearbyOptions(transport: TransportService, point: Point | undefined) {
  return queryOptions({
    queryKey: ['nearby-stops', point && roundPoint(point)] as const,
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
  const point = status === 'locating' ? undefined : origin;
  const nearbyQuery = useQuery({
    ...createNearbyOptions(transport, point),
    placeholderData: (previousStops, previousQuery) => {
      const previousPoint = previousQuery?.queryKey[1];
      if (!point || !previousPoint) return undefined;
      const isClose = getDistanceMeters(previousPoint, point) <= MAX_PLACEHOLDER_DISTANCE_METERS;
      return isClose ? previousStops : undefined;
    },
  });
  return useRemoteList(nearbyQuery);
}

/** `isComplete` is false while a part of `lines` is loading or has failed to load. */
type MyLines = { lines: Line[]; isComplete: boolean };

/** The lines at the user's favourite stations and, if the position is known, at nearby ones. */
export function useMyLines(): MyLines {
  const { transport } = useServices();
  const { status, position } = useLocation();
  const favourites = useFavourites();
  const nearbyStops = useQuery(createNearbyOptions(transport, position)).data;
  const favouriteQueries = useQueries({
    queries: (favourites ?? []).map((favourite) => createNearbyOptions(transport, favourite)),
  });
  const favouriteStops = favouriteQueries.flatMap(({ data = [] }) =>
    data.filter((stop) => favourites?.some((favourite) => isSameStation(favourite, stop))),
  );

  const hasFavouriteLines = favourites !== undefined && favouriteQueries.every(({ data }) => data);
  const hasNearbyLines = position ? nearbyStops !== undefined : status !== 'locating';
  return {
    lines: [...favouriteStops, ...(nearbyStops ?? [])].flatMap((stop) => stop.lines),
    isComplete: hasFavouriteLines && hasNearbyLines,
  };
}
