import { randomUUID } from 'expo-crypto';

import type { LocalDatabase, SqlExecutor } from '@/database/local-database';

import {
  applyEdit,
  applyEdits,
  type EditResult,
  type ItineraryEdit,
  type UserItinerary,
} from './itinerary';

type ItineraryRow = { itinerary_json: string };

type NewItinerary = Pick<UserItinerary, 'sourceId' | 'name' | 'startTime' | 'stops'>;

function writeItinerary(executor: SqlExecutor, itinerary: UserItinerary): Promise<void> {
  return executor.run(
    'INSERT OR REPLACE INTO user_itineraries (id, itinerary_json, created_at) VALUES (?, ?, ?)',
    [itinerary.id, JSON.stringify(itinerary), itinerary.createdAt],
  );
}

/** Newest first. */
export async function getItineraries(executor: SqlExecutor): Promise<UserItinerary[]> {
  const rows = await executor.getAll<ItineraryRow>(
    'SELECT itinerary_json FROM user_itineraries ORDER BY created_at DESC',
  );
  return rows.map((row) => JSON.parse(row.itinerary_json));
}

export async function createItinerary(
  executor: SqlExecutor,
  { name, stops, ...fields }: NewItinerary,
): Promise<EditResult> {
  const createdAt = new Date().toISOString();
  const result = applyEdits(
    { ...fields, id: randomUUID(), name: '', stops: [], createdAt, updatedAt: createdAt },
    [{ kind: 'rename', name }, ...stops.map((stop) => ({ kind: 'insertStop' as const, stop }))],
  );
  if (result.itinerary) await writeItinerary(executor, result.itinerary);
  return result;
}

/** Reads, edits and writes in one transaction, so that concurrent edits all take effect. */
export function editItinerary(
  database: LocalDatabase,
  id: string,
  edit: ItineraryEdit,
): Promise<EditResult> {
  return database.transaction(async (executor) => {
    const [row] = await executor.getAll<ItineraryRow>(
      'SELECT itinerary_json FROM user_itineraries WHERE id = ?',
      [id],
    );
    if (!row) return { error: 'itineraryDeleted' };
    const updatedAt = new Date().toISOString();
    const result = applyEdit({ ...JSON.parse(row.itinerary_json), updatedAt }, edit);
    if (result.itinerary) await writeItinerary(executor, result.itinerary);
    return result;
  });
}

export function deleteItinerary(executor: SqlExecutor, id: string): Promise<void> {
  return executor.run('DELETE FROM user_itineraries WHERE id = ?', [id]);
}
