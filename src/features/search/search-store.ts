import type { Language } from '@/api/types';
import type { LocalDatabase } from '@/database/local-database';
import type { ContentSummary } from '@/features/content/content-summary';

export type SearchableItem = { item: ContentSummary; body: string };

/**
 * Every cached item, newest first. Only stories and essentials include their body: people look up
 * names and terms in them, and their number does not grow with imports.
 */
export async function getSearchableItems(
  database: LocalDatabase,
  lang: Language,
): Promise<SearchableItem[]> {
  const rows = await database.getAll<{ summary_json: string; body: string | null }>(
    `SELECT summary_json,
       CASE WHEN type IN ('history_story', 'essential') THEN (
         SELECT detail_json ->> 'body' FROM content_details
         WHERE feed_lang = items.feed_lang AND id = items.id
       ) END AS body
     FROM content_items AS items WHERE feed_lang = ?
     ORDER BY summary_json ->> 'publishedAt' DESC, id`,
    [lang],
  );
  return rows.map((row) => ({ item: JSON.parse(row.summary_json), body: row.body ?? '' }));
}
