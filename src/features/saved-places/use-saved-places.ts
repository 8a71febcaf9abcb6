import { randomUUID } from 'expo-crypto';

import { useLocalMutation, useLocalQuery } from '@/database/local-queries';
import { getContentDetail } from '@/features/content/content-store';
import { useLanguage, useStrings } from '@/i18n/i18n';
import { useFeedback } from '@/ui/use-system-actions';

import {
  deleteSavedPlace,
  getSavedPlaces,
  insertSavedPlace,
  type PlaceSnapshot,
  type SavedPlace,
  type Snapshot,
} from './saved-places-store';
import { savedPlacesStrings } from './saved-places.i18n';

export const SAVED_PLACES_KEY = 'saved-places';

/** A content item's id, or a place from Nearby. */
export type SaveTarget = string | PlaceSnapshot;

/** Newest first; undefined while reading. */
export function useSavedPlaces(): SavedPlace[] | undefined {
  return useLocalQuery([SAVED_PLACES_KEY], getSavedPlaces).data;
}

export function useSavePlace(): (target: SaveTarget) => void {
  const t = useStrings(savedPlacesStrings);
  const language = useLanguage();
  const { showSaved } = useFeedback();
  const { mutate } = useLocalMutation([SAVED_PLACES_KEY], async (database, target: SaveTarget) => {
    const createSnapshot = async (): Promise<Snapshot> => {
      if (typeof target !== 'string') return { kind: 'place', place: target };
      const item = await getContentDetail(database, language, target);
      if (!item) throw new Error(`Content item "${target}" is not in the feed`);
      return { kind: 'content', item };
    };
    const savedAt = new Date().toISOString();
    await insertSavedPlace(database, {
      id: randomUUID(),
      snapshot: await createSnapshot(),
      isListed: true,
      savedAt,
    });
    showSaved(t('saved'));
  });
  return mutate;
}

/** Removes a saved place, and offers Undo. */
export function useRemoveSavedPlace(): (savedPlace: SavedPlace) => void {
  const t = useStrings(savedPlacesStrings);
  const { showRemoved } = useFeedback();
  const { mutate: restore } = useLocalMutation([SAVED_PLACES_KEY], insertSavedPlace);
  const { mutate } = useLocalMutation(
    [SAVED_PLACES_KEY],
    async (database, savedPlace: SavedPlace) => {
      await deleteSavedPlace(database, savedPlace.id);
      showRemoved(t('removed'), () => restore(savedPlace));
    },
  );
  return mutate;
}
