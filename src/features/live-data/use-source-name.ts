import { notifyManager, useQueryClient } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { LIVE_KEY } from './use-live-query';

/** The source that any live response names, for a screen that combines several requests. */
export function useSourceName(): string | undefined {
  const queryClient = useQueryClient();
  return useSyncExternalStore(
    (listener) => queryClient.getQueryCache().subscribe(notifyManager.batchCalls(listener)),
    () =>
      queryClient
        .getQueriesData<{ sourceName: string }>({ queryKey: [LIVE_KEY] })
        .map(([, data]) => data?.sourceName)
        .find(Boolean),
  );
}
