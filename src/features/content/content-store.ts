import type { ContentItem, ContentType, CuratedItinerary, FeedPage, Language } from '@/api/types';
import type { LocalDatabase, SqlExecutor } from '@/database/local-database';
import { setSavedPlacesListed } from '@/features/saved-places/saved-places-store';

import { splitContentItem, type ContentDetail, type ContentSummary } from './content-summary';

const KNOWN_TYPES: ContentType[] = [
  'news',
  'event',
  'venue',
  'essential',
  'history_story',
  'weekend_pick',
];

const FEED_TABLES = ['content_items', 'content_details', 'curated_itineraries'];

// Each statement takes a whole page as one JSON array: a call into native code per row is slow.
async function replaceRecords(
  executor: SqlExecutor,
  lang: Language,
  page: FeedPage,
): Promise<void> {
  const changedIds = [...page.items, ...page.itineraries].map((record) => record.id);
  const obsoleteIds = JSON.stringify([...page.removedIds, ...changedIds]);
  for (const table of FEED_TABLES) {
    await executor.run(
      `DELETE FROM ${table} WHERE feed_lang = ? AND id IN (SELECT value FROM json_each(?))`,
      [lang, obsoleteIds],
    );
  }

  const items = page.items.filter((item) => KNOWN_TYPES.includes(item.type)).map(splitContentItem);
  await executor.run(
    "INSERT INTO content_items SELECT ?, value ->> 'id', value ->> 'type', value FROM json_each(?)",
    [lang, JSON.stringify(items.map((item) => item.summary))],
  );
  await executor.run(
    "INSERT INTO content_details SELECT ?, value ->> 'id', value FROM json_each(?)",
    [lang, JSON.stringify(items.map((item) => item.detail))],
  );
  await executor.run(
    "INSERT INTO curated_itineraries SELECT ?, value ->> 'id', value FROM json_each(?)",
    [lang, JSON.stringify(page.itineraries)],
  );
}

/** Stores a page and its cursor together, or neither. */
export function storeFeedPage(
  database: LocalDatabase,
  lang: Language,
  page: FeedPage,
): Promise<void> {
  return database.transaction(async (executor) => {
    await replaceRecords(executor, lang, page);
    await setSavedPlacesListed(
      executor,
      page.items.map((item) => item.id),
      true,
    );
    await setSavedPlacesListed(executor, page.removedIds, false);
    await executor.run('DELETE FROM read_articles WHERE id IN (SELECT value FROM json_each(?))', [
      JSON.stringify(page.removedIds),
    ]);
    await executor.run('INSERT OR REPLACE INTO feed_cursors VALUES (?, ?)', [lang, page.cursor]);
  });
}

export async function getFeedCursor(
  database: LocalDatabase,
  lang: Language,
): Promise<string | undefined> {
  const [row] = await database.getAll<{ cursor: string }>(
    'SELECT cursor FROM feed_cursors WHERE feed_lang = ?',
    [lang],
  );
  return row?.cursor;
}

export async function getContentSummaries(
  database: LocalDatabase,
  lang: Language,
  type: ContentType,
): Promise<ContentSummary[]> {
  const rows = await database.getAll<{ summary_json: string }>(
    'SELECT summary_json FROM content_items WHERE feed_lang = ? AND type = ?',
    [lang, type],
  );
  return rows.map((row) => JSON.parse(row.summary_json));
}

export async function getContentDetail(
  database: LocalDatabase,
  lang: Language,
  id: ContentItem['id'],
): Promise<ContentDetail | null> {
  const [row] = await database.getAll<{ summary_json: string; detail_json: string }>(
    `SELECT summary_json, detail_json FROM content_items JOIN content_details USING (feed_lang, id)
     WHERE feed_lang = ? AND id = ?`,
    [lang, id],
  );
  return row ? { ...JSON.parse(row.summary_json), ...JSON.parse(row.detail_json) } : null;
}

export async function getCuratedItineraries(
  database: LocalDatabase,
  lang: Language,
): Promise<CuratedItinerary[]> {
  const rows = await database.getAll<{ itinerary_json: string }>(
    'SELECT itinerary_json FROM curated_itineraries WHERE feed_lang = ? ORDER BY id',
    [lang],
  );
  return rows.map((row) => JSON.parse(row.itinerary_json));
}
