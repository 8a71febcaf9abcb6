import { parseArgs } from 'node:util';

import { loadContent } from '../modules/publishing/load-content.ts';
import { DEFAULT_CONTENT_DIRECTORY, resolveOptionalPath } from './path-argument.ts';
import { runCommand } from './run-command.ts';

await runCommand(async () => {
  const { positionals } = parseArgs({ allowPositionals: true });
  const { entries } = await loadContent(
    resolveOptionalPath(positionals, DEFAULT_CONTENT_DIRECTORY),
  );
  console.log(`${entries.length} item(s) checked, no problems.`);
});
