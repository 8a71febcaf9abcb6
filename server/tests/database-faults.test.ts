import { sql } from 'drizzle-orm';
import { expect, it, onTestFinished, vi } from 'vitest';

import { connectDatabase, runTransaction, type Database } from '../src/db/client.ts';
import { isConnectionError } from '../src/db/errors.ts';
import { TERMINATE_CONNECTION, terminateNextConnection } from './support/lost-connection.ts';
import { createTestApp } from './support/test-app.ts';
import { useTestDatabase } from './support/test-database.ts';

const TRANSACTIONAL_PATH = '/places/search?query=Torstr';

const { databaseUrl } = useTestDatabase();

function createPool(): Database {
  const database = connectDatabase(databaseUrl);
  onTestFinished(() => database.$client.end());
  return database;
}

it('discards a connection that is lost before BEGIN', async () => {
  const database = createPool();
  terminateNextConnection(database);

  await createTestApp(database).getJson(TRANSACTIONAL_PATH);

  await vi.waitFor(() => expect(database.$client.totalCount).toBe(0));
});

it('discards a connection that is lost in mid-transaction', async () => {
  const database = createPool();

  const result = runTransaction(database, (transaction) =>
    transaction.execute(sql.raw(TERMINATE_CONNECTION)),
  );

  await expect(result).rejects.toSatisfy(isConnectionError);
  await vi.waitFor(() => expect(database.$client.totalCount).toBe(0));
});

it('answers 503 on a lost connection, and 200 to the next request', async () => {
  const database = createPool();
  const { getJson } = createTestApp(database);
  terminateNextConnection(database);

  const failed = await getJson(TRANSACTIONAL_PATH);
  const recovered = await getJson(TRANSACTIONAL_PATH);

  expect([failed.status, failed.body.error.code]).toEqual([503, 'DATABASE_UNAVAILABLE']);
  expect(recovered.status).toBe(200);
});
