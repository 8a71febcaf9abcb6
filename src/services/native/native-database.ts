import { openDatabaseAsync } from 'expo-sqlite';

import type { SqliteConnection } from '@/database/local-database';

export function openNativeDatabase(): Promise<SqliteConnection> {
  return openDatabaseAsync('spreeline.db');
}
