import { and, eq, gt } from 'drizzle-orm';

import { disruptionPolls } from '../../db/schema/transport.ts';
import type { Language } from '../../lib/languages.ts';
import {
  compressJson,
  createResponseCache,
  type CompressedJson,
} from '../../lib/response-cache.ts';
import { runWithBackoff } from './poll-backoff.ts';
import type { TransportContext } from './transport-context.ts';
import type { Disruption, DisruptionList } from './transport-schemas.ts';
import { fetchDisruptions } from './vbb/gateway.ts';

/** The shortest round interval at which two languages fit the public tier's yearly quota. */
const POLL_INTERVAL_MS = 10 * 60_000;

type Poll = typeof disruptionPolls.$inferSelect;

type DisruptionService = {
  getDisruptions: (language: Language) => Promise<CompressedJson<DisruptionList>>;
};

async function findRecentPoll(
  { database, accessIdHash }: TransportContext,
  language: Language,
): Promise<Poll | undefined> {
  const [poll] = await database
    .select()
    .from(disruptionPolls)
    .where(
      and(
        eq(disruptionPolls.language, language),
        eq(disruptionPolls.accessIdHash, accessIdHash),
        gt(disruptionPolls.fetchedAt, new Date(Date.now() - POLL_INTERVAL_MS)),
      ),
    );
  return poll;
}

async function runPoll(
  { database, vbb, accessIdHash }: TransportContext,
  language: Language,
): Promise<Poll> {
  const key = { accessIdHash, language };
  const fetchedAt = new Date();
  const disruptions = await runWithBackoff(database, key, () => fetchDisruptions(vbb, language));
  const poll = { ...key, fetchedAt, disruptions };
  await database
    .insert(disruptionPolls)
    .values(poll)
    .onConflictDoUpdate({
      target: [disruptionPolls.accessIdHash, disruptionPolls.language],
      set: poll,
    });
  return poll;
}

function isCurrent({ validFrom, validUntil }: Disruption, now: number): boolean {
  return (
    (!validFrom || Date.parse(validFrom) <= now) && (!validUntil || now < Date.parse(validUntil))
  );
}

export function createDisruptionService(context: TransportContext): DisruptionService {
  const cache = createResponseCache<CompressedJson<DisruptionList>>();
  return {
    getDisruptions: (language) =>
      cache.getOrLoad(language, async () => {
        const poll =
          (await findRecentPoll(context, language)) ?? (await runPoll(context, language));
        return compressJson({
          disruptions: poll.disruptions.filter((disruption) => isCurrent(disruption, Date.now())),
          fetchedAt: poll.fetchedAt.toISOString(),
          sourceName: context.sourceName,
        });
      }),
  };
}
