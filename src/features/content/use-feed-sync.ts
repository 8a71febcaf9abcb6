import { useQuery, useQueryClient } from '@tanstack/react-query';

import type { Language } from '@/api/types';
import { reloadQueries, useDatabase } from '@/database/local-queries';
import { SAVED_PLACES_KEY } from '@/features/saved-places/use-saved-places';
import { updateSettings, useSettings } from '@/features/settings/settings-store';
import { LANGUAGES, useLanguage, useStrings } from '@/i18n/i18n';
import { useIsOnline } from '@/lib/connectivity';
import { useServices } from '@/services/services';
import { showToast } from '@/ui/toast';

import { CONTENT_KEY } from './content-queries';
import { contentStrings } from './content.i18n';
import { isSyncDue, prefetchStoryImages, syncLanguage } from './feed-sync';

export type FeedSync = {
  /** Undefined until the first sync has completed. */
  lastSync: number | undefined;
  isSyncing: boolean;
  /** The phone is offline, or the last attempt failed. */
  isUnavailable: boolean;
  /** For pull to refresh and Retry. */
  refresh: () => Promise<void>;
};

/** Syncs on launch, on foreground and on reconnect, at most every ten minutes. */
export function useFeedSync(): FeedSync {
  const { feed } = useServices();
  const t = useStrings(contentStrings);
  const database = useDatabase();
  const queryClient = useQueryClient();
  const language = useLanguage();
  const isOnline = useIsOnline();
  const lastSync = useSettings((settings) => settings.lastFeedSync);

  function reloadContent(lang: Language): Promise<unknown> {
    return Promise.all(
      [[CONTENT_KEY, lang], [SAVED_PLACES_KEY]].map((queryKey) =>
        reloadQueries(queryClient, queryKey),
      ),
    );
  }

  async function syncIfDue(signal: AbortSignal): Promise<'synced' | 'skipped'> {
    if (!isSyncDue(useSettings.getState().lastFeedSync, Date.now())) return 'skipped';
    for (const lang of [language, ...LANGUAGES.filter((other) => other !== language)]) {
      await syncLanguage(lang, { feed, database, signal, onChanged: () => reloadContent(lang) });
    }
    if (signal.aborted) return 'skipped';
    updateSettings({ lastFeedSync: Date.now() });
    void prefetchStoryImages(language, { feed, database });
    return 'synced';
  }

  const { isFetching, dataUpdatedAt, errorUpdatedAt, refetch } = useQuery({
    queryKey: ['feed-sync'],
    queryFn: ({ signal }) => syncIfDue(signal),
    networkMode: 'always',
    staleTime: Infinity,
    retryOnMount: false,
    refetchOnMount: false,
    refetchOnWindowFocus: 'always',
    refetchOnReconnect: 'always',
  });

  return {
    lastSync,
    isSyncing: isFetching,
    isUnavailable: !isOnline || errorUpdatedAt > dataUpdatedAt,
    refresh: async () => {
      const { isSuccess, data } = await refetch({ cancelRefetch: false });
      if (isSuccess && data === 'skipped' && isOnline) showToast(t('upToDate'));
    },
  };
}
