import { createApp } from './app.ts';
import { runCommand } from './cli/run-command.ts';
import { loadConfig } from './config.ts';
import { createDependencies, runServer } from './server.ts';

await runCommand(async () => {
  const dependencies = createDependencies(loadConfig(process.env));
  await runServer(createApp(dependencies).fetch, dependencies);
});
