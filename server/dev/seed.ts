import { runDatabaseCommand } from '../src/cli/run-command.ts';
import { createDatabaseIfMissing, migrateDatabase } from '../src/db/migrate.ts';

await runDatabaseCommand(async (database, databaseUrl) => {
  await createDatabaseIfMissing(databaseUrl);
  await migrateDatabase(database);
  console.log('The development database is ready.');
});
