import { createConnection } from 'testing/sqlite';

import { openLocalDatabase } from './local-database';

const CREATE_NOTES = 'CREATE TABLE notes (text TEXT);';
const FAILING_MIGRATION = 'DELETE FROM notes; ALTER TABLE missing_table ADD COLUMN text TEXT;';
const ADD_COLUMN = 'ALTER TABLE notes ADD COLUMN rank INTEGER DEFAULT 1;';

async function createDatabaseWithNote() {
  const connection = await createConnection();
  const database = await openLocalDatabase(connection, [CREATE_NOTES]);
  await database.run("INSERT INTO notes VALUES ('first')");
  return { connection, database };
}

it('applies only the pending migrations', async () => {
  const { connection } = await createDatabaseWithNote();

  const database = await openLocalDatabase(connection, [CREATE_NOTES, ADD_COLUMN]);

  expect(await database.getAll('SELECT * FROM notes')).toEqual([{ text: 'first', rank: 1 }]);
});

it('deletes nothing when a migration fails', async () => {
  const { connection, database } = await createDatabaseWithNote();

  await expect(openLocalDatabase(connection, [CREATE_NOTES, FAILING_MIGRATION])).rejects.toThrow(
    'missing_table',
  );

  expect(await database.getAll('SELECT * FROM notes')).toEqual([{ text: 'first' }]);
});

it('applies a corrected migration after a failed one', async () => {
  const { connection } = await createDatabaseWithNote();
  await openLocalDatabase(connection, [CREATE_NOTES, FAILING_MIGRATION]).catch(() => undefined);

  const database = await openLocalDatabase(connection, [CREATE_NOTES, ADD_COLUMN]);

  expect(await database.getAll('SELECT rank FROM notes')).toEqual([{ rank: 1 }]);
});

it('keeps a concurrent write out of a transaction that rolls back', async () => {
  const { database } = await createDatabaseWithNote();

  await Promise.allSettled([
    database.transaction(async (executor) => {
      await executor.run('DELETE FROM notes');
      throw new Error('Test failure');
    }),
    database.run("INSERT INTO notes VALUES ('second')"),
  ]);

  expect(await database.getAll('SELECT * FROM notes')).toEqual([
    { text: 'first' },
    { text: 'second' },
  ]);
});
