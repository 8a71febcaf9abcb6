import { runDatabaseCommand } from '../src/cli/run-command.ts';
import { createDatabaseIfMissing, migrateDatabase } from '../src/db/migrate.ts';
import { seedDatabase } from './seed-database.ts';

await runDatabaseCommand(async (database, databaseUrl) => {
  await createDatabaseIfMissing(databaseUrl);
  console.log(
    'Preparing the development database. The first run converts the images and takes longer.',
  );
  await migrateDatabase(database);
  await seedDatabase(database);
});
