import { runCommand } from '../src/cli/run-command.ts';
import { loadDatabaseUrl } from '../src/config.ts';
import { runDevServer } from './dev-server.ts';

await runCommand(() => runDevServer(loadDatabaseUrl(process.env)));
