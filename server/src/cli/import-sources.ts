import { parseArgs } from 'node:util';

import { summarizeChanges } from '../modules/feed/feed-writer.ts';
import { importSources } from '../modules/sources/import-service.ts';
import { loadSources } from '../modules/sources/source-list.ts';
import { DEFAULT_SOURCES_FILE, resolveOptionalPath } from './path-argument.ts';
import { runDatabaseCommand } from './run-command.ts';

await runDatabaseCommand(async (database) => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { 'remove-source': { type: 'string', multiple: true } },
  });
  const sources = loadSources(resolveOptionalPath(positionals, DEFAULT_SOURCES_FILE));
  const { results, removedCounts, unlistedSources } = await importSources(database, sources, {
    removedSourceIds: values['remove-source'],
  });

  for (const result of results) {
    if ('error' in result) {
      console.error(`${result.name}: failed, its earlier items stay: ${result.error}`);
      process.exitCode = 1;
    } else {
      console.log(`${result.name}: ${summarizeChanges(result.changes)}`);
      const conflictingIds = result.changes.conflictingIds.join(', ');
      if (conflictingIds) {
        console.log(`${result.name}: skipped, because another source has them: ${conflictingIds}`);
      }
      for (const warning of result.warnings) console.warn(`${result.name}: ${warning}`);
    }
  }
  for (const { id, names, itemCount } of unlistedSources) {
    console.warn(
      `${names.join(', ')}: not in this list, but still has ${itemCount} item(s). ` +
        `Remove them with --remove-source ${id}, or list the source with "id: ${id}".`,
    );
  }
  const { expired, excluded, unlisted } = removedCounts;
  console.log(
    `${expired} expired item(s) removed, ${excluded} excluded, ${unlisted} of unlisted sources.`,
  );
});
