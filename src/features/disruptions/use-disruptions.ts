import type { DisruptionList } from '@/api/types';
import { useLiveQuery, type LiveQuery } from '@/features/live-data/use-live-query';
import { MINUTE_MS } from '@/lib/berlin-time';
import { useServices } from '@/services/services';

export function useDisruptions(isEnabled = true): LiveQuery<DisruptionList> {
  const { transport } = useServices();
  return useLiveQuery({
    queryKey: ['disruptions'],
    fetchData: (context) => transport.getDisruptions(context),
    isEnabled,
    intervalMs: 2 * MINUTE_MS,
  });
}
