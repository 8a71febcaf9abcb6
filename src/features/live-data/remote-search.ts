import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { HOUR_MS } from '@/lib/berlin-time';
import { useIsOnline } from '@/lib/connectivity';
import { useDebouncedValue } from '@/lib/use-debounced-value';
import { getErrorCode } from '@/services/service-error';

import type { FailedQuery } from './live-states';

const SEARCH_DEBOUNCE_MS = 150;
const MIN_SEARCH_LENGTH = 2;

/** `results` is undefined while loading and after a failure. */
export type RemoteList<Item> = FailedQuery & { results: Item[] | undefined };

export function useRemoteList<Item>({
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
