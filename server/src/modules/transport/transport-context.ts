import { eq, sql } from 'drizzle-orm';

import type { Dependencies } from '../../app.ts';
import type { Database } from '../../db/client.ts';
import { stops } from '../../db/schema/stops.ts';
import { ApiError } from '../../lib/errors.ts';
import { createClientLimit, type CountCacheMiss } from './client-limit.ts';
import { createVbbClient } from './vbb/client.ts';
import type { Vbb } from './vbb/gateway.ts';
import { createQuota, hashAccessId } from './vbb/quota.ts';

type AssertStopExists = (parameterName: string, stopId: string) => Promise<void>;

/** What the transport services share. */
export type TransportContext = {
  database: Database;
  vbb: Vbb;
  sourceName: string;
  accessIdHash: string;
  countCacheMiss: CountCacheMiss;
  assertStopExists: AssertStopExists;
};

/** The check keeps an unknown id from spending quota. */
function prepareStopCheck(database: Database): AssertStopExists {
  const statement = database
    .select({ stopId: stops.stopId })
    .from(stops)
    .where(eq(stops.stopId, sql.placeholder('stopId')))
    .prepare('find_stop_id');
  return async (parameterName, stopId) => {
    const [stop] = await statement.execute({ stopId });
    if (!stop) throw new ApiError('STOP_NOT_FOUND', `${parameterName}: unknown stop`);
  };
}

export function createTransportContext(dependencies: Dependencies): TransportContext {
  const { config, database, logger, transportSource } = dependencies;
  const consumeQuota = createQuota(database, config);
  const client = createVbbClient({ config, consumeQuota, fetch: transportSource.fetch });
  const vbb: Vbb = {
    send: (request) =>
      client(request).catch((error: unknown) => {
        if (error instanceof ApiError) logger.warn({ cause: error.message }, 'VBB request failed');
        throw error;
      }),
    reportProblem: (problem) => logger.warn({ problem }, 'VBB record rejected'),
  };
  return {
    database,
    vbb,
    sourceName: transportSource.sourceName,
    accessIdHash: hashAccessId(config),
    countCacheMiss: createClientLimit(config.RATE_LIMIT_PER_MINUTE),
    assertStopExists: prepareStopCheck(database),
  };
}

/** Call this before the VBB request, so that `fetchedAt` never understates the age of the data. */
export function describeSource({ sourceName }: TransportContext): {
  fetchedAt: string;
  sourceName: string;
} {
  return { fetchedAt: new Date().toISOString(), sourceName };
}
