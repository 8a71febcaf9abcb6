import { and, eq, gt } from 'drizzle-orm';

import { disruptionPolls } from '../../db/schema/transport.ts';
import type { Language } from '../../lib/languages.ts';
import {
  compressJson,
  createResponseCache,
  type CompressedJson,
} from '../../lib/response-cache.ts';
import type { TransportContext } from './transport-context.ts';
import type { Disruption, DisruptionList } from './transport-schemas.ts';
import { fetchDisruptions } from './vbb/gateway.ts';

/** The shortest round interval at which two languages fit the public tier's yearly quota. */
const POLL_INTERVAL_MS = 10 * 60_000;

/** Longer than for other services, because the quota allows only 60 requests an hour. */
const FAILURE_TTL_MS = 30_000;

type Poll = typeof disruptionPolls.$inferSelect;

type DisruptionService = {
  getDisruptions: (language: Language) => Promise<CompressedJson<DisruptionList>>;
};

async function findRecentPoll(
  { database, sourceName }: TransportContext,
  language: Language,
): Promise<Poll | undefined> {
  const [poll] = await database
    .select()
    .from(disruptionPolls)
    .where(
      and(
        eq(disruptionPolls.language, language),
        eq(disruptionPolls.sourceName, sourceName),
        gt(disruptionPolls.fetchedAt, new Date(Date.now() - POLL_INTERVAL_MS)),
      ),
    );
  return poll;
}

async function runPoll(
  { database, vbb, sourceName }: TransportContext,
  language: Language,
): Promise<Poll> {
  const fetchedAt = new Date();
  const disruptions = await fetchDisruptions(vbb, language);
  const poll = { language, sourceName, fetchedAt, disruptions };
  await database
    .insert(disruptionPolls)
    .values(poll)
    .onConflictDoUpdate({ target: disruptionPolls.language, set: poll });
  return poll;
}

function isCurrent({ validFrom, validUntil }: Disruption, now: number): boolean {
  return (
    (!validFrom || Date.parse(validFrom) <= now) && (!validUntil || now < Date.parse(validUntil))
  );
}

export function createDisruptionService(context: TransportContext): DisruptionService {
  const cache = createResponseCache<CompressedJson<DisruptionList>>({
    failureTtlMs: FAILURE_TTL_MS,
  });
  return {
    getDisruptions: (language) =>
      cache.getOrLoad(language, async () => {
        const poll =
          (await findRecentPoll(context, language)) ?? (await runPoll(context, language));
        return compressJson({
          disruptions: poll.disruptions.filter((disruption) => isCurrent(disruption, Date.now())),
          fetchedAt: poll.fetchedAt.toISOString(),
          sourceName: poll.sourceName,
        });
      }),
  };
}
