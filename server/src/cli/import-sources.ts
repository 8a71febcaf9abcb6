import { parseArgs } from 'node:util';

import { summarizeChanges } from '../modules/feed/feed-writer.ts';
import { importSources } from '../modules/sources/import-service.ts';
import { loadSources } from '../modules/sources/source-list.ts';
import { DEFAULT_SOURCES_FILE, resolveOptionalPath } from './path-argument.ts';
import { runDatabaseCommand } from './run-command.ts';

await runDatabaseCommand(async (database) => {
  const { positionals } = parseArgs({ allowPositionals: true });
  const sources = loadSources(resolveOptionalPath(positionals, DEFAULT_SOURCES_FILE));
  const { expiredCount, results } = await importSources(database, sources);

  for (const result of results) {
    if ('error' in result) {
      console.error(`${result.name}: failed, its earlier items stay: ${result.error}`);
      process.exitCode = 1;
    } else {
      console.log(`${result.name}: ${summarizeChanges(result.changes)}`);
      for (const warning of result.warnings) console.warn(`${result.name}: ${warning}`);
    }
  }
  console.log(`${expiredCount} expired item(s) removed.`);
});
