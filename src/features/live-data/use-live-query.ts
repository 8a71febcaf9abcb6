import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { useLanguage } from '@/i18n/i18n';
import { useHasPassed } from '@/lib/clock';
import { useIsInForeground, useIsOnline } from '@/lib/connectivity';
import { getErrorCode, type ServiceErrorCode } from '@/services/service-error';
import type { RequestContext } from '@/services/transport-service';

export const LIVE_KEY = 'live';

const DEFAULT_INTERVAL_MS = 30_000;

export type LiveFailure = ServiceErrorCode | 'OFFLINE';

type LiveState<Data> =
  | { status: 'loading'; data?: undefined; failure?: undefined }
  | { status: 'ready'; data: Data; failure?: undefined }
  | { status: 'unavailable'; data?: undefined; failure: LiveFailure };

export type LiveQuery<Data> = LiveState<Data> & {
  /** The phone's time of the last successful request. */
  receivedAt: number;
  isFetching: boolean;
  refresh: () => Promise<unknown>;
};

type Options<Data> = {
  queryKey: unknown[];
  fetchData: (context: RequestContext) => Promise<Data>;
  isEnabled?: boolean;
  intervalMs?: number;
  /** Data that another request has just returned. */
  initial?: { data: Data; receivedAt: number };
};

/**
 * Polls while the screen is visible. It has data only while the phone is online, the last request
 * succeeded, and that request is less than two intervals old, so no caller can show a stale time.
 */
export function useLiveQuery<Data>(options: Options<Data>): LiveQuery<Data> {
  const { queryKey, fetchData, isEnabled = true, intervalMs = DEFAULT_INTERVAL_MS } = options;
  const lang = useLanguage();
  const isOnline = useIsOnline();
  const isInForeground = useIsInForeground();
  const isScreenFocused = useIsFocused();

  const { data, dataUpdatedAt, error, errorUpdatedAt, isFetching, refetch } = useQuery({
    queryKey: [LIVE_KEY, ...queryKey, lang],
    queryFn: ({ signal }) => fetchData({ lang, signal }),
    enabled: isEnabled && isScreenFocused && isOnline,
    networkMode: 'always',
    staleTime: intervalMs / 2,
    gcTime: 2 * intervalMs,
    refetchInterval: intervalMs,
    initialData: options.initial?.data,
    initialDataUpdatedAt: options.initial?.receivedAt,
  });
  const isExpired = useHasPassed(dataUpdatedAt + 2 * intervalMs);

  function getState(): LiveState<Data> {
    if (!isOnline) return { status: 'unavailable', failure: 'OFFLINE' };
    // `error` is cleared while a query without data is retried; the failure stays until it succeeds.
    if (error || errorUpdatedAt > dataUpdatedAt) {
      return { status: 'unavailable', failure: getErrorCode(error) ?? 'UNREACHABLE' };
    }
    if (data === undefined || isExpired || !isInForeground) return { status: 'loading' };
    return { status: 'ready', data };
  }

  return { ...getState(), receivedAt: dataUpdatedAt, isFetching, refresh: () => refetch() };
}
