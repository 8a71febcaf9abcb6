import { afterAll, beforeAll } from 'vitest';

import { defineTemporaryDatabase } from '../../dev/temporary-database.ts';

/** A migrated temporary database for the enclosing test file or describe block. */
export function useTestDatabase() {
  const { database, databaseUrl, create, drop } = defineTemporaryDatabase();
  beforeAll(create);
  afterAll(drop);
  return { database, databaseUrl };
}
