import { pino } from 'pino';

import { createApp, type Dependencies } from './app.ts';
import { runCommand } from './cli/run-command.ts';
import { loadConfig } from './config.ts';
import { connectDatabase } from './db/client.ts';
import { runServer } from './server.ts';

await runCommand(async () => {
  const config = loadConfig(process.env);
  const dependencies: Dependencies = {
    config,
    database: connectDatabase(config.DATABASE_URL),
    logger: pino({ level: config.LOG_LEVEL, base: undefined }),
    transportSource: { sourceName: 'VBB', fetch },
  };
  await runServer(createApp(dependencies).fetch, dependencies);
});
