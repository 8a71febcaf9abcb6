import type { NearbyPlace } from '@/api/types';
import type { SqlExecutor } from '@/database/local-database';
import type { ContentDetail } from '@/features/content/content-summary';

/** A place from Nearby, without the fields that depend on the time and the user's position. */
export type PlaceSnapshot = Omit<NearbyPlace, 'distanceMeters' | 'openNow'>;

/** The copy that keeps a saved place readable offline and after it has left the feed. */
export type Snapshot =
  { kind: 'content'; item: ContentDetail } | { kind: 'place'; place: PlaceSnapshot };

export type SavedPlace = { id: string; snapshot: Snapshot; isListed: boolean; savedAt: string };

type SavedPlaceRow = { id: string; snapshot_json: string; is_listed: number; saved_at: string };

/** The id of the content item or of the place. */
export function getSourceId(snapshot: Snapshot): string {
  return snapshot.kind === 'content' ? snapshot.item.id : snapshot.place.placeId;
}

export async function getSavedPlaces(executor: SqlExecutor): Promise<SavedPlace[]> {
  const rows = await executor.getAll<SavedPlaceRow>(
    'SELECT * FROM saved_places ORDER BY saved_at DESC',
  );
  return rows.map((row) => ({
    id: row.id,
    snapshot: JSON.parse(row.snapshot_json),
    isListed: row.is_listed === 1,
    savedAt: row.saved_at,
  }));
}

export function insertSavedPlace(executor: SqlExecutor, savedPlace: SavedPlace): Promise<void> {
  const { id, snapshot, isListed, savedAt } = savedPlace;
  return executor.run(
    `INSERT OR REPLACE INTO saved_places (id, content_id, place_id, snapshot_json, is_listed, saved_at)
     VALUES (?, ?, ?, ?, ?, ?)`,
    [
      id,
      snapshot.kind === 'content' ? snapshot.item.id : null,
      snapshot.kind === 'place' ? snapshot.place.placeId : null,
      JSON.stringify(snapshot),
      Number(isListed),
      savedAt,
    ],
  );
}

export function deleteSavedPlace(executor: SqlExecutor, id: string): Promise<void> {
  return executor.run('DELETE FROM saved_places WHERE id = ?', [id]);
}

export function markSavedItemsListed(executor: SqlExecutor, contentIds: string[]): Promise<void> {
  return executor.run(
    'UPDATE saved_places SET is_listed = 1 WHERE content_id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(contentIds)],
  );
}
