import { importPlaces } from '../modules/places/import/import-places.ts';
import { resolveArgumentPath } from './path-argument.ts';
import { runDatabaseCommand } from './run-command.ts';

await runDatabaseCommand(async (database) => {
  const [path, ...otherArguments] = process.argv.slice(2);
  if (!path || otherArguments.length > 0) {
    throw new Error('Usage: npm run places:import -- <file.osm.pbf>');
  }
  await importPlaces(database, resolveArgumentPath(path), console.log);
});
