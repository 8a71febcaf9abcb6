import { randomUUID } from 'node:crypto';

import { afterAll, beforeAll } from 'vitest';

import { loadDatabaseUrl } from '../../src/config.ts';
import { connectDatabase } from '../../src/db/client.ts';
import {
  createDatabaseIfMissing,
  migrateDatabase,
  runMaintenanceStatement,
} from '../../src/db/migrate.ts';

/** A migrated temporary database for the enclosing test file or describe block. */
export function useTestDatabase() {
  const url = new URL(loadDatabaseUrl(process.env));
  url.pathname = `/spreeline_test_${randomUUID().replaceAll('-', '')}`;
  const databaseUrl = url.href;
  const database = connectDatabase(databaseUrl);

  beforeAll(async () => {
    await createDatabaseIfMissing(databaseUrl);
    await migrateDatabase(database);
  });
  afterAll(async () => {
    await database.$client.end();
    await runMaintenanceStatement(databaseUrl, (name) => `DROP DATABASE ${name} WITH (FORCE)`);
  });
  return { database, databaseUrl };
}
