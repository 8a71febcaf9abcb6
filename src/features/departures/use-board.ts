import type { Board, StopLocation } from '@/api/types';
import { useLiveQuery, type LiveQuery } from '@/features/live-data/use-live-query';
import { useFavouriteActions } from '@/features/stations/favourites';
import { findRenumberedStation } from '@/features/stations/station';
import { getErrorCode } from '@/services/service-error';
import { useServices } from '@/services/services';
import type { RequestContext } from '@/services/transport-service';

type Options = { limit?: number; isEnabled?: boolean };

export function useBoard(
  station: StopLocation,
  { limit, isEnabled }: Options = {},
): LiveQuery<Board> {
  const { transport } = useServices();
  const favouriteActions = useFavouriteActions();

  async function fetchSuccessorBoard(error: unknown, context: RequestContext): Promise<Board> {
    if (getErrorCode(error) !== 'STOP_NOT_FOUND') throw error;
    const successor = await findRenumberedStation(transport, station, context.signal);
    if (!successor) throw error;
    const board = await transport.getBoard(successor.stopId, { ...context, limit });
    favouriteActions.replace(station, successor);
    return board;
  }

  return useLiveQuery({
    queryKey: ['board', station.stopId, limit],
    fetchData: (context) =>
      transport
        .getBoard(station.stopId, { ...context, limit })
        .catch((error) => fetchSuccessorBoard(error, context)),
    isEnabled,
  });
}
