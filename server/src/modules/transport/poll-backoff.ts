import { and, eq, lte, type SQL } from 'drizzle-orm';

import type { Database } from '../../db/client.ts';
import { disruptionPollFailures } from '../../db/schema/transport.ts';
import { MINUTE_MS } from '../../lib/durations.ts';
import { ApiError } from '../../lib/errors.ts';

const FIRST_RETRY_DELAY_MS = 30_000;

/** Two languages then cost 24 requests an hour and 576 a day, of the public tier's 60 and 720. */
const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;

type Failure = typeof disruptionPollFailures.$inferSelect;
type PollKey = Pick<Failure, 'accessIdHash' | 'language'>;

function matchKey({ accessIdHash, language }: PollKey): SQL | undefined {
  return and(
    eq(disruptionPollFailures.accessIdHash, accessIdHash),
    eq(disruptionPollFailures.language, language),
  );
}

/** Throws the stored error unless the retry is due. Of concurrent processes, only one passes. */
async function claimRetry(database: Database, failure: Failure): Promise<void> {
  const now = Date.now();
  const retryDelayMs = Math.min(2 * failure.retryDelayMs, MAX_RETRY_DELAY_MS);
  const { rowCount } = await database
    .update(disruptionPollFailures)
    .set({ retryDelayMs, retryAt: new Date(now + retryDelayMs) })
    .where(and(matchKey(failure), lte(disruptionPollFailures.retryAt, new Date(now))));
  if (rowCount) return;

  const retryAfterSeconds = Math.max(1, Math.ceil((failure.retryAt.getTime() - now) / 1000));
  throw new ApiError(failure.errorCode, 'The last himsearch request failed', retryAfterSeconds);
}

async function storeFailure(database: Database, key: PollKey, error: ApiError): Promise<void> {
  await database
    .insert(disruptionPollFailures)
    .values({
      ...key,
      errorCode: error.code,
      retryDelayMs: FIRST_RETRY_DELAY_MS,
      retryAt: new Date(Date.now() + FIRST_RETRY_DELAY_MS),
    })
    .onConflictDoUpdate({
      target: [disruptionPollFailures.accessIdHash, disruptionPollFailures.language],
      set: { errorCode: error.code },
    });
}

/** Runs `poll` with an exponential backoff after failures, which all server processes share. */
export async function runWithBackoff<Result>(
  database: Database,
  key: PollKey,
  poll: () => Promise<Result>,
): Promise<Result> {
  const [failure] = await database.select().from(disruptionPollFailures).where(matchKey(key));
  if (failure) await claimRetry(database, failure);
  try {
    const result = await poll();
    await database.delete(disruptionPollFailures).where(matchKey(key));
    return result;
  } catch (error) {
    if (error instanceof ApiError) await storeFailure(database, key, error);
    throw error;
  }
}
