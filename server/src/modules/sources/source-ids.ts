import { createHash } from 'node:crypto';

import { and, count, isNotNull, like, sql } from 'drizzle-orm';

import type { Database } from '../../db/client.ts';
import { feedRecords } from '../../db/schema/feed.ts';
import type { ListedSource, Source } from './source-list.ts';

/** A source that has items in the feed, with the names under which they were imported. */
export type StoredSource = { id: string; names: string[]; itemCount: number };

const ORIGIN_PREFIX = 'source:';

export function getOrigin(sourceId: string): string {
  return ORIGIN_PREFIX + sourceId;
}

export async function listStoredSources(database: Database): Promise<StoredSource[]> {
  const { origin, en, de, hash } = feedRecords;
  const names = sql<string[]>`array_agg(DISTINCT coalesce(${en}, ${de}) ->> 'sourceName')`;
  const rows = await database
    .select({ origin, names, itemCount: count() })
    .from(feedRecords)
    .where(and(like(origin, `${ORIGIN_PREFIX}%`), isNotNull(hash)))
    .groupBy(origin)
    .orderBy(origin);
  return rows.map(({ origin, ...row }) => ({ id: origin.slice(ORIGIN_PREFIX.length), ...row }));
}

/** A hash, because a URL may be secret. Sources with the same URL are numbered. */
function deriveId({ url }: ListedSource, earlierSources: ListedSource[]): string {
  const repeatCount = earlierSources.filter((source) => source.url === url).length;
  return `url-${createHash('sha256').update(`${repeatCount} ${url}`).digest('hex').slice(0, 12)}`;
}

/**
 * A source without an `id` gets one from its URL, so it can be renamed. If that id has no items
 * but the source's name has, the URL has changed instead, and the source keeps its earlier id.
 */
export function assignSourceIds(sources: ListedSource[], storedSources: StoredSource[]): Source[] {
  const assignedSources = sources.map((source, index) => ({
    ...source,
    id: source.id ?? deriveId(source, sources.slice(0, index)),
  }));
  for (const [index, source] of assignedSources.entries()) {
    if (sources[index]?.id || storedSources.some(({ id }) => id === source.id)) continue;

    const predecessor = findUnlistedSources(assignedSources, storedSources).find(({ names }) =>
      names.includes(source.name),
    );
    if (predecessor) source.id = predecessor.id;
  }
  return assignedSources;
}

export function findUnlistedSources(
  sources: Source[],
  storedSources: StoredSource[],
): StoredSource[] {
  return storedSources.filter(({ id }) => !sources.some((source) => source.id === id));
}
