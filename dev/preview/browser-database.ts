import type { SqliteConnection } from '@/database/local-database';
import { openNativeDatabase } from '@/services/native/native-database';

const POLL_INTERVAL_MS = 100;
const MAX_ATTEMPT_COUNT = 100;

/** Opening a file for writing fails while another page's SQLite worker holds it. */
async function isStorageLocked(): Promise<boolean> {
  const root = await navigator.storage.getDirectory();
  const directory = await root.getDirectoryHandle('expo-sqlite', { create: true });
  try {
    for await (const name of directory.keys()) {
      const file = await directory.getFileHandle(name);
      await (await file.createWritable()).abort();
    }
    return false;
  } catch {
    return true;
  }
}

/** After a reload the previous page's worker lingers, and expo-sqlite cannot recover from that. */
export async function openBrowserDatabase(): Promise<SqliteConnection> {
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt++) {
    if (!(await isStorageLocked())) return openNativeDatabase();
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }
  throw new Error('The database is locked: the preview is open in another tab');
}
