import { useQueryClient } from '@tanstack/react-query';

import type { StopLocation } from '@/api/types';
import type { SqlExecutor } from '@/database/local-database';
import { useLocalMutation, useLocalQuery } from '@/database/local-queries';
import { useStrings } from '@/i18n/i18n';
import { moveItem } from '@/lib/collections';
import { useFeedback } from '@/ui/use-system-actions';

import { isSameStation, toStopLocation } from './station';
import { stationStrings } from './stations.i18n';

export type FavouriteStation = StopLocation & { addedAt: string };

type Edit = (favourites: FavouriteStation[]) => FavouriteStation[];

const FAVOURITES_KEY = ['favourites'];

function readFavourites(executor: SqlExecutor): Promise<FavouriteStation[]> {
  return executor.getAll(
    'SELECT stop_id AS stopId, name, lat, lng, added_at AS addedAt FROM favourite_stations ORDER BY position',
  );
}

async function editFavourites(executor: SqlExecutor, edit: Edit): Promise<void> {
  const favourites = edit(await readFavourites(executor));
  await executor.run('DELETE FROM favourite_stations');
  for (const [position, { stopId, name, lat, lng, addedAt }] of favourites.entries()) {
    await executor.run(
      'INSERT OR IGNORE INTO favourite_stations (stop_id, name, lat, lng, position, added_at) VALUES (?, ?, ?, ?, ?, ?)',
      [stopId, name, lat, lng, position, addedAt],
    );
  }
}

/** In the user's order; undefined while reading. */
export function useFavourites(): FavouriteStation[] | undefined {
  return useLocalQuery(FAVOURITES_KEY, readFavourites).data;
}

type FavouriteActions = {
  add: (station: StopLocation) => void;
  remove: (favourite: FavouriteStation, index: number) => void;
  move: (fromIndex: number, toIndex: number) => void;
  /** Gives a favourite the id and position of the stop that has replaced it. */
  replace: (station: StopLocation, successor: StopLocation) => void;
};

export function useFavouriteActions(): FavouriteActions {
  const t = useStrings(stationStrings);
  const { showSaved, showRemoved } = useFeedback();
  const queryClient = useQueryClient();
  const { mutate } = useLocalMutation(
    FAVOURITES_KEY,
    async (database, change: { edit: Edit; onSaved?: () => void }) => {
      await database.transaction((executor) => editFavourites(executor, change.edit));
      change.onSaved?.();
    },
  );

  function applyEdit(edit: Edit, onSaved?: () => void): void {
    // Shown at once, so that a dragged row does not jump back while it is being stored.
    queryClient.setQueryData<FavouriteStation[]>(
      FAVOURITES_KEY,
      (favourites) => favourites && edit(favourites),
    );
    mutate({ edit, onSaved });
  }

  return {
    add: (station) =>
      applyEdit(
        (favourites) => [
          ...favourites,
          { ...toStopLocation(station), addedAt: new Date().toISOString() },
        ],
        () => showSaved(t('addedFavourite')),
      ),
    remove: (favourite, index) => {
      const restore: Edit = (favourites) => [
        ...favourites.slice(0, index),
        favourite,
        ...favourites.slice(index),
      ];
      applyEdit(
        (favourites) => favourites.filter(({ stopId }) => stopId !== favourite.stopId),
        () => showRemoved(t('removedFavourite'), () => applyEdit(restore)),
      );
    },
    move: (fromIndex, toIndex) =>
      applyEdit((favourites) => moveItem(favourites, fromIndex, toIndex)),
    replace: (station, successor) =>
      applyEdit((favourites) =>
        favourites.map((favourite) =>
          isSameStation(favourite, station)
            ? { ...favourite, ...toStopLocation(successor) }
            : favourite,
        ),
      ),
  };
}
