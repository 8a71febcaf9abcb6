import { and, inArray, isNotNull, sql } from 'drizzle-orm';

import type { Database } from '../../db/client.ts';
import { feedRecords } from '../../db/schema/feed.ts';
import { removeRecords } from '../feed/feed-writer.ts';
import { getLinkIdentity } from './parse-news-feed.ts';
import { getOrigin, type StoredSource } from './source-ids.ts';
import type { Source } from './source-list.ts';

export type ExclusionTest = (url: string) => boolean;

/** One test for all sources, because a withdrawn article would return through a second source. */
export function createExclusionTest(sources: Source[]): ExclusionTest {
  const excludedUrls = sources.flatMap((source) => source.excludedUrls);
  const identities = new Set(excludedUrls.map((url) => getLinkIdentity(new URL(url))));
  return (url) => identities.has(getLinkIdentity(new URL(url)));
}

/** Works on the stored items, because a withdrawn one has usually left its source's feed. */
export async function removeExcludedItems(
  database: Database,
  sources: Source[],
  isExcluded: ExclusionTest,
): Promise<number> {
  const { id, origin, en, de, hash } = feedRecords;
  const origins = sources.map((source) => getOrigin(source.id));
  const rows = await database
    .select({ id, sourceUrl: sql<string>`coalesce(${en}, ${de}) ->> 'sourceUrl'` })
    .from(feedRecords)
    .where(and(inArray(origin, origins), isNotNull(hash)));
  const excludedIds = rows.filter(({ sourceUrl }) => isExcluded(sourceUrl)).map((row) => row.id);
  return removeRecords(database, inArray(id, excludedIds));
}

/** Throws, and removes nothing, unless each of `sourceIds` is in `unlistedSources`. */
export async function removeUnlistedSources(
  database: Database,
  sourceIds: string[],
  unlistedSources: StoredSource[],
): Promise<number> {
  const unlistedIds = unlistedSources.map(({ id }) => id);
  const invalidId = sourceIds.find((id) => !unlistedIds.includes(id));
  if (invalidId !== undefined) {
    throw new Error(
      `Cannot remove "${invalidId}": expected the id of a source that has items and is no longer ` +
        `listed (${unlistedIds.join(', ') || 'there is none'}).`,
    );
  }
  return removeRecords(database, inArray(feedRecords.origin, sourceIds.map(getOrigin)));
}
