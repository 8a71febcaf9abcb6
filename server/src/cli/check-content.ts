import { parseArgs } from 'node:util';

import { loadContent } from '../modules/publishing/load-content.ts';
import { resolveContentDirectory } from './content-argument.ts';
import { runCommand } from './run-command.ts';

await runCommand(async () => {
  const { positionals } = parseArgs({ allowPositionals: true });
  const { entries } = await loadContent(resolveContentDirectory(positionals));
  console.log(`${entries.length} item(s) checked, no problems.`);
});
