import type { Language } from '@/api/types';
import type { LocalDatabase } from '@/database/local-database';
import { getCuratedItineraries } from '@/features/content/content-store';
import { splitIntoChunks } from '@/lib/collections';

import {
  createSearchIndexBuilder,
  type GetLabel,
  type SearchableItem,
  type SearchIndex,
} from './search-index';

/** Between two batches the JavaScript thread waits for SQLite, and is free for input. */
export const INDEX_BATCH_SIZE = 200;

/** The ids of every cached item, newest first. */
async function getSearchableIds(database: LocalDatabase, lang: Language): Promise<string[]> {
  const rows = await database.getAll<{ id: string }>(
    `SELECT id FROM content_items WHERE feed_lang = ?
     ORDER BY summary_json ->> 'publishedAt' DESC, id`,
    [lang],
  );
  return rows.map((row) => row.id);
}

/**
 * The items in the order of `ids`. Only stories and essentials include their body: people look up
 * names and terms in them, and their number does not grow with imports.
 */
async function getSearchableItems(
  database: LocalDatabase,
  lang: Language,
  ids: string[],
): Promise<SearchableItem[]> {
  const rows = await database.getAll<{ summary_json: string; body: string | null }>(
    `SELECT summary_json,
       CASE WHEN items.type IN ('history_story', 'essential') THEN (
         SELECT detail_json ->> 'body' FROM content_details
         WHERE feed_lang = items.feed_lang AND id = items.id
       ) END AS body
     FROM json_each(?) AS ids CROSS JOIN content_items AS items
     WHERE items.feed_lang = ? AND items.id = ids.value
     ORDER BY ids.key`,
    [JSON.stringify(ids), lang],
  );
  return rows.map((row) => ({ item: JSON.parse(row.summary_json), body: row.body ?? '' }));
}

export async function loadSearchIndex(
  database: LocalDatabase,
  lang: Language,
  getLabel: GetLabel,
): Promise<SearchIndex> {
  const builder = createSearchIndexBuilder(lang, getLabel);
  const ids = await getSearchableIds(database, lang);
  for (const batchIds of splitIntoChunks(ids, INDEX_BATCH_SIZE)) {
    builder.addItems(await getSearchableItems(database, lang, batchIds));
  }
  return builder.finishIndex(await getCuratedItineraries(database, lang));
}
