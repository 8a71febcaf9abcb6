import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { focusManager, MutationCache, onlineManager, QueryClient } from '@tanstack/react-query';
import type { PersistQueryClientOptions } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { AppState } from 'react-native';

import { LIVE_KEY } from '@/features/live-data/use-live-query';
import { discardOldPosition } from '@/features/location/use-location';
import { commonStrings } from '@/i18n/common.i18n';
import { translate } from '@/i18n/i18n';
import type { Services } from '@/services/services';
import { showToast } from '@/ui/toast';

/** Only queries with `meta.isPersisted` reach the disk: never live data or coordinates. */
export function createPersistOptions(): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    persister: createAsyncStoragePersister({
      key: 'query-cache',
      // An empty cache removes the key, which would otherwise reappear after "Clear all my data".
      serialize: (client) => (client.clientState.queries.length > 0 ? JSON.stringify(client) : ''),
      storage: {
        getItem: (key) => AsyncStorage.getItem(key),
        setItem: (key, value) =>
          value ? AsyncStorage.setItem(key, value) : AsyncStorage.removeItem(key),
        removeItem: (key) => AsyncStorage.removeItem(key),
      },
    }),
    maxAge: Infinity,
    // Cached responses have the API's shape at the time of this version.
    buster: Constants.expoConfig?.version,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) =>
        query.meta?.isPersisted === true && query.state.data !== undefined,
      shouldDehydrateMutation: () => false,
    },
    // By default a restored query is dropped after five minutes without an observer.
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
  };
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    // Every failed request has a Retry button, and every mutation is a local write.
    defaultOptions: { queries: { retry: false } },
    mutationCache: new MutationCache({
      onError: () => showToast(translate(commonStrings, 'saveFailed')),
    }),
  });
}

/** Makes queries follow connectivity and app state. Returns the unsubscriber. */
export function subscribeToDevice(queryClient: QueryClient, services: Services): () => void {
  const unsubscribeFromConnectivity = services.subscribeToConnectivity((isOnline) =>
    onlineManager.setOnline(isOnline),
  );
  // "inactive" (the iOS control centre, a permission prompt) still counts as the foreground.
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    const isInForeground = state !== 'background';
    if (isInForeground && !focusManager.isFocused()) {
      discardOldPosition(queryClient);
      void queryClient.resetQueries({ queryKey: [LIVE_KEY] });
    }
    focusManager.setFocused(isInForeground);
  });
  return () => {
    unsubscribeFromConnectivity();
    appStateSubscription.remove();
  };
}
