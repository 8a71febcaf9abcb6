import { randomUUID } from 'expo-crypto';

import type { LocalDatabase } from '@/database/local-database';
import { useLocalMutation, useLocalQuery } from '@/database/local-queries';
import { useStrings } from '@/i18n/i18n';
import { useFeedback } from '@/ui/use-system-actions';

import type { JourneyPlan } from './endpoint';
import { getPlanKey, toPlannedJourney } from './journey-rules';
import { nameUnnamedEnds } from './journey-text';
import { journeyStrings } from './journeys.i18n';

export const MAX_RECENT_JOURNEYS = 20;

const RECENT_JOURNEYS_KEY = ['recent-journeys'];
const NEWEST_FIRST = 'ORDER BY saved_at DESC, rowid DESC';

export type RecentJourney = { id: string; plan: JourneyPlan; savedAt: string };

export async function readRecentJourneys(database: LocalDatabase): Promise<RecentJourney[]> {
  const rows = await database.getAll<{ id: string; plan_json: string; saved_at: string }>(
    `SELECT * FROM recent_journeys ${NEWEST_FIRST}`,
  );
  return rows.map((row) => ({
    id: row.id,
    plan: JSON.parse(row.plan_json),
    savedAt: row.saved_at,
  }));
}

/** Drops the oldest journey beyond the limit. */
export function insertRecentJourney(
  database: LocalDatabase,
  { id, plan, savedAt }: RecentJourney,
): Promise<void> {
  return database.transaction(async (executor) => {
    await executor.run(
      'INSERT OR REPLACE INTO recent_journeys (id, plan_key, plan_json, saved_at) VALUES (?, ?, ?, ?)',
      [id, getPlanKey(plan), JSON.stringify(plan), savedAt],
    );
    await executor.run(
      `DELETE FROM recent_journeys WHERE id NOT IN (SELECT id FROM recent_journeys ${NEWEST_FIRST} LIMIT ?)`,
      [MAX_RECENT_JOURNEYS],
    );
  });
}

/** Undefined while reading. */
export function useRecentJourneys(): RecentJourney[] | undefined {
  return useLocalQuery(RECENT_JOURNEYS_KEY, readRecentJourneys).data;
}

/** Saves a snapshot of the planned times. */
export function useSaveJourney(): (plan: JourneyPlan) => void {
  const t = useStrings(journeyStrings);
  const { showSaved } = useFeedback();
  return useLocalMutation(RECENT_JOURNEYS_KEY, async (database, plan: JourneyPlan) => {
    const snapshot = { ...nameUnnamedEnds(plan, t), journey: toPlannedJourney(plan.journey) };
    await insertRecentJourney(database, {
      id: randomUUID(),
      plan: snapshot,
      savedAt: new Date().toISOString(),
    });
    showSaved(t('saved'));
  }).mutate;
}

export function useRemoveJourney(): (recentJourney: RecentJourney) => void {
  const t = useStrings(journeyStrings);
  const { showRemoved } = useFeedback();
  const { mutate: restore } = useLocalMutation(RECENT_JOURNEYS_KEY, insertRecentJourney);
  return useLocalMutation(RECENT_JOURNEYS_KEY, async (database, recentJourney: RecentJourney) => {
    await database.run('DELETE FROM recent_journeys WHERE id = ?', [recentJourney.id]);
    showRemoved(t('removed'), () => restore(recentJourney));
  }).mutate;
}
