import { runDatabaseCommand } from '../src/cli/run-command.ts';
import { createDatabaseIfMissing, migrateDatabase } from '../src/db/migrate.ts';
import { importStops } from '../src/modules/stops/import-stops.ts';
import { seedPlaces } from './places/seed-places.ts';
import { seedContent } from './sample-content/seed-content.ts';

await runDatabaseCommand(async (database, databaseUrl) => {
  await createDatabaseIfMissing(databaseUrl);
  await migrateDatabase(database);
  await importStops(database);
  await seedPlaces(database);
  await seedContent(database);
  console.log('The development database is ready.');
});
