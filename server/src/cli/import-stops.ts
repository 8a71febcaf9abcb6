import { importStops } from '../modules/stops/import-stops.ts';
import { runDatabaseCommand } from './run-command.ts';

await runDatabaseCommand(async (database) => {
  console.log(`Imported ${await importStops(database)} stops.`);
});
