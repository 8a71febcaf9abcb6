import { once } from 'node:events';

import { serve } from '@hono/node-server';

import type { Dependencies } from './app.ts';

/** Longer than the 10 s that a VBB call may take. */
const SHUTDOWN_TIMEOUT_MS = 15_000;

type FetchHandler = Parameters<typeof serve>[0]['fetch'];

/** Listens until SIGTERM or SIGINT, then lets running requests finish. */
export async function runServer(
  fetch: FetchHandler,
  { config, database, logger }: Dependencies,
): Promise<void> {
  const server = serve({ fetch, port: config.PORT }, ({ port }) =>
    logger.info({ port }, 'listening'),
  );
  await once(server, 'listening');

  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  logger.info('shutting down');
  setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS).unref();
  await once(server.close(), 'close');
  await database.$client.end();
}
