import { randomUUID } from 'node:crypto';

import { loadDatabaseUrl } from '../src/config.ts';
import { connectDatabase, type Database } from '../src/db/client.ts';
import {
  createDatabaseIfMissing,
  migrateDatabase,
  runMaintenanceStatement,
} from '../src/db/migrate.ts';

type TemporaryDatabase = {
  database: Database;
  databaseUrl: string;
  /** Creates and migrates the database. */
  create: () => Promise<void>;
  drop: () => Promise<void>;
};

/** A database with a random name on the configured server. It exists only after `create`. */
export function defineTemporaryDatabase(): TemporaryDatabase {
  const url = new URL(loadDatabaseUrl(process.env));
  url.pathname = `/spreeline_temporary_${randomUUID().replaceAll('-', '')}`;
  const databaseUrl = url.href;
  const database = connectDatabase(databaseUrl);

  return {
    database,
    databaseUrl,
    async create() {
      await createDatabaseIfMissing(databaseUrl);
      await migrateDatabase(database);
    },
    async drop() {
      await database.$client.end();
      await runMaintenanceStatement(
        databaseUrl,
        (name) => `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`,
      );
    },
  };
}

/** Runs `callback` with a migrated database, which is dropped afterwards. */
export async function withTemporaryDatabase<T>(
  callback: (database: Database, databaseUrl: string) => Promise<T>,
): Promise<T> {
  const { database, databaseUrl, create, drop } = defineTemporaryDatabase();
  try {
    await create();
    return await callback(database, databaseUrl);
  } finally {
    await drop();
  }
}
