import { sql } from 'drizzle-orm';

import { runTransaction, type Database, type Transaction } from '../../db/client.ts';

/** Runs `read` on one snapshot, because each import assigns new street ids. */
export function readPlaceSnapshot<T>(
  database: Database,
  read: (snapshot: Transaction) => Promise<T>,
): Promise<T> {
  return runTransaction(
    database,
    async (snapshot) => {
      // The planner overestimates prefix lookups, and would compile for longer than they run.
      await snapshot.execute(sql`SET LOCAL jit = off`);
      return read(snapshot);
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}
