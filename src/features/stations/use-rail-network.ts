import { useQuery } from '@tanstack/react-query';

import type { RailNetwork } from '@/api/types';
import { DAY_MS } from '@/lib/berlin-time';
import { useServices } from '@/services/services';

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
