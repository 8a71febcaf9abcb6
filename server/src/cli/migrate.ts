import { createDatabaseIfMissing, migrateDatabase } from '../db/migrate.ts';
import { runDatabaseCommand } from './run-command.ts';

await runDatabaseCommand(async (database, databaseUrl) => {
  if (process.env.NODE_ENV !== 'production') await createDatabaseIfMissing(databaseUrl);
  await migrateDatabase(database);
  console.log('The database schema is up to date.');
});
