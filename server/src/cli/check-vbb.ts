import { loadVbbConfig } from '../config.ts';
import { checkServices } from '../modules/transport/vbb/check-services.ts';
import { createVbbClient } from '../modules/transport/vbb/client.ts';
import { createQuota } from '../modules/transport/vbb/quota.ts';
import { runDatabaseCommand } from './run-command.ts';

await runDatabaseCommand(async (database) => {
  const config = loadVbbConfig(process.env);
  const consumeQuota = createQuota(database, config);
  const results = await checkServices(createVbbClient({ config, fetch, consumeQuota }));

  for (const { service, summary, problems } of results) {
    const status = problems.length === 0 ? 'ok' : 'FAILED';
    console.log(`${service.padEnd(16)}${status.padEnd(8)}${summary ?? ''}`.trimEnd());
    for (const problem of problems) console.log(`  ${problem}`);
  }
  if (results.some(({ problems }) => problems.length > 0)) process.exitCode = 1;
});
