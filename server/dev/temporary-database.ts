import { randomUUID } from 'node:crypto';

import { loadDatabaseUrl } from '../src/config.ts';
import { connectDatabase, type Database } from '../src/db/client.ts';
import {
  createDatabaseIfMissing,
  migrateDatabase,
  runMaintenanceStatement,
} from '../src/db/migrate.ts';

/** Runs `callback` with a migrated database, which is dropped afterwards. */
export async function withTemporaryDatabase<T>(
  callback: (database: Database, databaseUrl: string) => Promise<T>,
): Promise<T> {
  const url = new URL(loadDatabaseUrl(process.env));
  url.pathname = `/spreeline_temporary_${randomUUID().replaceAll('-', '')}`;
  await createDatabaseIfMissing(url.href);
  const database = connectDatabase(url.href);
  try {
    await migrateDatabase(database);
    return await callback(database, url.href);
  } finally {
    await database.$client.end();
    await runMaintenanceStatement(url.href, (name) => `DROP DATABASE ${name} WITH (FORCE)`);
  }
}
