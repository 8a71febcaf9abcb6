import AsyncStorage from '@react-native-async-storage/async-storage';
import { useMutation, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { Image } from 'expo-image';

import type { LocalDatabase } from '@/database/local-database';
import { useDatabase } from '@/database/local-queries';
import { useStrings } from '@/i18n/i18n';
import { hideToast, showToast } from '@/ui/toast';

import { resetSettings } from './settings-store';
import { settingsStrings } from './settings.i18n';

function deleteAllRows(database: LocalDatabase): Promise<void> {
  return database.transaction(async (executor) => {
    // Without secure_delete, deleted rows stay readable in the file's free pages.
    await executor.getAll('PRAGMA secure_delete = ON');
    const tables = await executor.getAll<{ name: string }>(
      "SELECT name FROM sqlite_master WHERE type = 'table'",
    );
    for (const { name } of tables) await executor.run(`DELETE FROM "${name}"`);
  });
}

async function clearAllData(database: LocalDatabase, queryClient: QueryClient): Promise<void> {
  // A running sync would otherwise store its next page after the deletion.
  await queryClient.cancelQueries();
  // A visible Undo would restore a record.
  hideToast();
  await deleteAllRows(database);
  // In the same tick, so that no screen renders in between and fills the cache again.
  resetSettings();
  queryClient.clear();
  await Promise.all([AsyncStorage.clear(), Image.clearDiskCache(), Image.clearMemoryCache()]);
}

/** Deletes everything that the app has stored, which returns it to onboarding. */
export function useClearAllData(): () => void {
  const t = useStrings(settingsStrings);
  const database = useDatabase();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => clearAllData(database, queryClient),
    networkMode: 'always',
    onError: () => showToast(t('clearFailed')),
  }).mutate;
}
