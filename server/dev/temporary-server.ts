// The development server on a seeded database of its own, for the end-to-end tests.
import { runCommand } from '../src/cli/run-command.ts';
import { runDevServer } from './dev-server.ts';
import { seedDatabase } from './seed-database.ts';
import { withTemporaryDatabase } from './temporary-database.ts';

await runCommand(() =>
  withTemporaryDatabase(async (database, databaseUrl) => {
    await seedDatabase(database);
    await runDevServer(databaseUrl);
  }),
);
