import type { ContentItem, ContentType, CuratedItinerary, Language } from '@/api/types';
import type { SqlExecutor } from '@/database/local-database';

import type { ContentDetail, ContentSummary } from './content-summary';

export async function getContentSummaries(
  executor: SqlExecutor,
  lang: Language,
  type: ContentType,
): Promise<ContentSummary[]> {
  const rows = await executor.getAll<{ summary_json: string }>(
    'SELECT summary_json FROM content_items WHERE feed_lang = ? AND type = ?',
    [lang, type],
  );
  return rows.map((row) => JSON.parse(row.summary_json));
}

export async function getContentDetail(
  executor: SqlExecutor,
  lang: Language,
  id: ContentItem['id'],
): Promise<ContentDetail | null> {
  const [row] = await executor.getAll<{ summary_json: string; detail_json: string }>(
    `SELECT summary_json, detail_json FROM content_items JOIN content_details USING (feed_lang, id)
     WHERE feed_lang = ? AND id = ?`,
    [lang, id],
  );
  return row ? { ...JSON.parse(row.summary_json), ...JSON.parse(row.detail_json) } : null;
}

export async function getCuratedItineraries(
  executor: SqlExecutor,
  lang: Language,
): Promise<CuratedItinerary[]> {
  const rows = await executor.getAll<{ itinerary_json: string }>(
    'SELECT itinerary_json FROM curated_itineraries WHERE feed_lang = ? ORDER BY id',
    [lang],
  );
  return rows.map((row) => JSON.parse(row.itinerary_json));
}
