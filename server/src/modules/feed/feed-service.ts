import { randomUUID } from 'node:crypto';

import { and, eq, gt, isNotNull, or, sql, type SQL } from 'drizzle-orm';

import type { Database } from '../../db/client.ts';
import { feedClock, feedRecords } from '../../db/schema/feed.ts';
import type { Language } from '../../lib/languages.ts';
import type { FeedPage, ItemVersion, ItineraryVersion, RecordVersion } from './feed-schemas.ts';

const PAGE_SIZE = 500;
const EMPTY_FEED_ID = 'empty';
const INITIAL_CURSOR = new Date(0).toISOString();

/**
 * A client without a cursor has nothing to remove, so it skips the accumulated tombstones.
 * The newest row is always included, which moves its cursor past them.
 */
function getPageCondition(since: string | undefined): SQL | undefined {
  if (since) return gt(feedRecords.updatedAt, new Date(since));
  const isNewestRow = sql`${feedRecords.updatedAt} = (SELECT max(updated_at) FROM ${feedRecords})`;
  return or(isNotNull(feedRecords.hash), isNewestRow);
}

/** Reads the records with a single statement, so that the page and its cursor come from one snapshot. */
export async function getFeedPage(
  database: Database,
  since: string | undefined,
  language: Language,
): Promise<FeedPage> {
  const { id, kind, updatedAt, en, de } = feedRecords;
  const version = sql<RecordVersion | null>`coalesce(${feedRecords[language]}, ${en}, ${de})`;
  const rowQuery = database
    .select({ id, kind, updatedAt, version })
    .from(feedRecords)
    .where(getPageCondition(since))
    .orderBy(updatedAt)
    .limit(PAGE_SIZE + 1);
  const [rows, [clock]] = await Promise.all([
    rowQuery,
    database.select({ feedId: feedClock.feedId }).from(feedClock),
  ]);

  const page: FeedPage = {
    items: [],
    itineraries: [],
    removedIds: [],
    feedId: clock?.feedId ?? EMPTY_FEED_ID,
    cursor: since ?? INITIAL_CURSOR,
    hasMore: rows.length > PAGE_SIZE,
  };
  for (const row of rows.slice(0, PAGE_SIZE)) {
    page.cursor = row.updatedAt.toISOString();
    if (!row.version) {
      page.removedIds.push(row.id);
    } else if (row.kind === 'item') {
      page.items.push({ ...(row.version as ItemVersion), updatedAt: page.cursor });
    } else {
      page.itineraries.push({ ...(row.version as ItineraryVersion), updatedAt: page.cursor });
    }
  }
  return page;
}

/** The `publishedAt` of each item that `origin` has in the feed, by id. */
export async function getPublicationDates(
  database: Database,
  origin: string,
): Promise<Map<string, Date>> {
  const { id, en, de, hash } = feedRecords;
  const rows = await database
    .select({ id, publishedAt: sql<string>`coalesce(${en}, ${de}) ->> 'publishedAt'` })
    .from(feedRecords)
    .where(and(eq(feedRecords.origin, origin), isNotNull(hash)));
  return new Map(rows.map((row) => [row.id, new Date(row.publishedAt)]));
}

/** Makes every client download the feed again, and drop the records that it no longer has. */
export async function renewFeedId(database: Database): Promise<void> {
  await database.update(feedClock).set({ feedId: randomUUID() });
}
