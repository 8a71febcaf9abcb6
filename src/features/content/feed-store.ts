import type { ContentType, FeedPage, Language } from '@/api/types';
import type { LocalDatabase, SqlExecutor } from '@/database/local-database';
import {
  getSavedPlaces,
  insertSavedPlace,
  markSavedItemsListed,
} from '@/features/saved-places/saved-places-store';

import { getContentDetail } from './content-store';
import { splitContentItem } from './content-summary';

/** Other types are skipped, so a release that adds one must empty `feed_cursors` in a migration. */
const KNOWN_TYPES: ContentType[] = [
  'news',
  'event',
  'venue',
  'essential',
  'history_story',
  'weekend_pick',
];

type FeedPosition = Pick<FeedPage, 'feedId' | 'cursor'>;

const FEED_TABLES = ['content_items', 'content_details', 'curated_itineraries'];

/** Keeps the last version of each saved item among `ids`, with any corrections since it was saved. */
async function unlistSavedItems(
  executor: SqlExecutor,
  lang: Language,
  ids: string[],
): Promise<void> {
  if (ids.length === 0) return;
  for (const savedPlace of await getSavedPlaces(executor)) {
    const { snapshot, isListed } = savedPlace;
    if (!isListed || snapshot.kind !== 'content' || !ids.includes(snapshot.item.id)) continue;
    const item = (await getContentDetail(executor, lang, snapshot.item.id)) ?? snapshot.item;
    await insertSavedPlace(executor, {
      ...savedPlace,
      snapshot: { kind: 'content', item },
      isListed: false,
    });
  }
}

// Each statement takes a whole page as one JSON array: a call into native code per row is slow.
async function deleteRecords(executor: SqlExecutor, lang: Language, ids: string[]): Promise<void> {
  for (const table of FEED_TABLES) {
    await executor.run(
      `DELETE FROM ${table} WHERE feed_lang = ? AND id IN (SELECT value FROM json_each(?))`,
      [lang, JSON.stringify(ids)],
    );
  }
}

async function insertRecords(executor: SqlExecutor, lang: Language, page: FeedPage): Promise<void> {
  const items = page.items.filter((item) => KNOWN_TYPES.includes(item.type)).map(splitContentItem);
  await executor.run(
    `INSERT INTO content_items (feed_lang, id, type, summary_json)
     SELECT ?, value ->> 'id', value ->> 'type', value FROM json_each(?)`,
    [lang, JSON.stringify(items.map((item) => item.summary))],
  );
  await executor.run(
    `INSERT INTO content_details (feed_lang, id, detail_json)
     SELECT ?, value ->> 'id', value FROM json_each(?)`,
    [lang, JSON.stringify(items.map((item) => item.detail))],
  );
  await executor.run(
    `INSERT INTO curated_itineraries (feed_lang, id, itinerary_json)
     SELECT ?, value ->> 'id', value FROM json_each(?)`,
    [lang, JSON.stringify(page.itineraries)],
  );
}

export async function getFeedPosition(
  executor: SqlExecutor,
  lang: Language,
): Promise<FeedPosition | undefined> {
  const [position] = await executor.getAll<FeedPosition>(
    'SELECT feed_id AS feedId, cursor FROM feed_cursors WHERE feed_lang = ?',
    [lang],
  );
  return position;
}

async function getStoredIds(executor: SqlExecutor, lang: Language): Promise<string[]> {
  const rows = await executor.getAll<{ id: string }>(
    `SELECT id FROM content_items WHERE feed_lang = ?
     UNION SELECT id FROM curated_itineraries WHERE feed_lang = ?`,
    [lang, lang],
  );
  return rows.map((row) => row.id);
}

/** Stores a page and its cursor together, or neither. Another feed's page replaces all records. */
export function storeFeedPage(
  database: LocalDatabase,
  lang: Language,
  page: FeedPage,
): Promise<void> {
  const changedIds = [...page.items, ...page.itineraries].map((record) => record.id);
  return database.transaction(async (executor) => {
    const isSameFeed = (await getFeedPosition(executor, lang))?.feedId === page.feedId;
    const removedIds = [
      ...page.removedIds,
      ...(isSameFeed ? [] : await getStoredIds(executor, lang)),
    ];
    await unlistSavedItems(executor, lang, removedIds);
    await deleteRecords(executor, lang, [...removedIds, ...changedIds]);
    await insertRecords(executor, lang, page);
    await markSavedItemsListed(executor, changedIds);
    await executor.run('DELETE FROM read_articles WHERE id IN (SELECT value FROM json_each(?))', [
      JSON.stringify(page.removedIds),
    ]);
    await executor.run(
      'INSERT OR REPLACE INTO feed_cursors (feed_lang, feed_id, cursor) VALUES (?, ?, ?)',
      [lang, page.feedId, page.cursor],
    );
  });
}
