import { parseArgs } from 'node:util';

import { summarizeChanges } from '../modules/feed/feed-writer.ts';
import { loadContent } from '../modules/publishing/load-content.ts';
import { MASS_REMOVAL_FLAG, publishContent } from '../modules/publishing/publishing-service.ts';
import { DEFAULT_CONTENT_DIRECTORY, resolveOptionalPath } from './path-argument.ts';
import { runDatabaseCommand } from './run-command.ts';

await runDatabaseCommand(async (database) => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { [MASS_REMOVAL_FLAG]: { type: 'boolean' } },
  });
  const content = await loadContent(resolveOptionalPath(positionals, DEFAULT_CONTENT_DIRECTORY));
  const result = await publishContent(database, content, {
    allowMassRemoval: values[MASS_REMOVAL_FLAG],
  });
  const lines = [
    ...result.addedIds.map((id) => `added      ${id}`),
    ...result.changedIds.map((id) => `changed    ${id}`),
    ...result.removedIds.map((id) => `removed    ${id}`),
    ...result.heldBackIds.map((id) => `held back  ${id}`),
    `Published: ${summarizeChanges(result)}.`,
  ];
  console.log(lines.join('\n'));
});
