import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { PgTransactionConfig } from 'drizzle-orm/pg-core';
import pg from 'pg';

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = Parameters<Parameters<NodePgDatabase['transaction']>[0]>[0];

const CONNECTION_TIMEOUT_MS = 5_000;
const CASING = 'snake_case';

export function connectDatabase(databaseUrl: string): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // A lost connection emits "error", which ends the process unless it has a listener.
  // The pool discards the client, and the affected query rejects with the same error.
  const ignoreError = (): void => undefined;
  pool.on('error', ignoreError);
  pool.on('connect', (client) => client.on('error', ignoreError));
  return drizzle({ client: pool, casing: CASING });
}

/** Drizzle's transaction on a pool never releases its connection if BEGIN fails. */
export async function runTransaction<T>(
  database: Database,
  callback: (transaction: Transaction) => Promise<T>,
  config?: PgTransactionConfig,
): Promise<T> {
  const client = await database.$client.connect();
  try {
    return await drizzle({ client, casing: CASING }).transaction(callback, config);
  } finally {
    client.release();
  }
}
