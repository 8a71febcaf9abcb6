import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { getRequestListener } from '@hono/node-server';
import { pino } from 'pino';

import type { Dependencies, TransportSource } from './app.ts';
import type { Config } from './config.ts';
import { connectDatabase } from './db/client.ts';

/** Longer than the 10 s that a VBB call may take. */
const SHUTDOWN_TIMEOUT_MS = 15_000;
const IDLE_CHECK_INTERVAL_MS = 50;

type FetchHandler = Parameters<typeof getRequestListener>[0];

export function createDependencies(
  config: Config,
  transportSource: TransportSource = { sourceName: 'VBB', fetch },
): Dependencies {
  return {
    config,
    database: connectDatabase(config.DATABASE_URL),
    logger: pino({ level: config.LOG_LEVEL, base: undefined }),
    transportSource,
  };
}

/** `close` alone leaves a busy keep-alive connection open for as long as its client uses it. */
async function closeServer(server: Server): Promise<void> {
  server.prependListener('request', (_, response) => response.setHeader('Connection', 'close'));
  const idleCheck = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  await once(server.close(), 'close');
  clearInterval(idleCheck);
}

/** Listens until SIGTERM or SIGINT, then lets running requests finish. */
export async function runServer(
  handleRequest: FetchHandler,
  { config, database, logger }: Dependencies,
): Promise<void> {
  const server = createServer(getRequestListener(handleRequest));
  await once(server.listen(config.PORT, config.HOST), 'listening');
  const shutdownSignal = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  const { address, port } = server.address() as AddressInfo;
  logger.info({ address, port }, 'listening');

  await shutdownSignal;
  logger.info('shutting down');
  setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS).unref();
  await closeServer(server);
  await database.$client.end();
}
