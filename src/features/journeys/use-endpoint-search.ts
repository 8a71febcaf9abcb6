import type { PlaceMatch, Stop } from '@/api/types';
import { useRemoteSearch, type RemoteList } from '@/features/live-data/remote-search';
import { useStopSearch } from '@/features/stations/station-queries';
import { CITY_CENTRE } from '@/lib/city';
import { getDistanceMeters } from '@/lib/geo';
import { normalizeText } from '@/lib/normalize-text';
import { useServices } from '@/services/services';

/** Stops that come before addresses and places, unless the query has a house number. */
const LEADING_STOP_COUNT = 5;
const CITY_RADIUS_METERS = 20_000;

export type EndpointMatch = (Stop & { kind: 'stop' }) | PlaceMatch;

/** Outside Berlin, a bus stop's name starts with its town: "Bernau, Karl-Liebknecht-Str." */
function isInBerlin(stop: Stop): boolean {
  return getDistanceMeters(stop, CITY_CENTRE) <= CITY_RADIUS_METERS && !stop.name.includes(', ');
}

/** Exact names first, then addresses, Berlin's best stops, streets and places, and the other stops. */
export function mergeMatches(query: string, stops: Stop[], places: PlaceMatch[]): EndpointMatch[] {
  const stopMatches = stops.map((stop) => ({ ...stop, kind: 'stop' as const }));
  const leadingStops = stopMatches.filter(isInBerlin).slice(0, LEADING_STOP_COUNT);
  const matches: EndpointMatch[] = [
    ...places.filter((place) => place.kind === 'address'),
    ...leadingStops,
    ...places.filter((place) => place.kind !== 'address'),
    ...stopMatches.filter((stop) => !leadingStops.includes(stop)),
  ];
  const isExact = (match: EndpointMatch): boolean =>
    normalizeText(match.name) === normalizeText(query);
  return [...matches.filter(isExact), ...matches.filter((match) => !isExact(match))];
}

/** Stops, addresses and places in one list. It fails only if it has nothing to show. */
export function useEndpointSearch(query: string): RemoteList<EndpointMatch> {
  const { places } = useServices();
  const stopSearch = useStopSearch(query);
  const placeSearch = useRemoteSearch('places', query, (text, signal) =>
    places.searchPlaces(text, signal),
  );

  const matches = mergeMatches(query, stopSearch.results ?? [], placeSearch.results ?? []);
  const isComplete = stopSearch.results !== undefined && placeSearch.results !== undefined;
  return {
    results: matches.length > 0 || isComplete ? matches : undefined,
    failure: matches.length > 0 ? undefined : (stopSearch.failure ?? placeSearch.failure),
    isFetching: stopSearch.isFetching || placeSearch.isFetching,
    refresh: () => Promise.all([stopSearch.refresh(), placeSearch.refresh()]),
  };
}
