import type { Database } from '../../src/db/client.ts';

export const TERMINATE_CONNECTION = 'SELECT pg_terminate_backend(pg_backend_pid())';

/** The statement is queued ahead of the caller's first one, which in a transaction is BEGIN. */
export function terminateNextConnection({ $client: pool }: Database): void {
  pool.once('acquire', (client) => client.query(TERMINATE_CONNECTION, () => undefined));
}
