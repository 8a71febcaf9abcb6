import type { ContentItem } from '@/api/types';

const WORDS_PER_MINUTE = 180;

type DetailFields = Pick<ContentItem, 'id' | 'body' | 'nearestStations' | 'sources'>;

/** What lists, maps and search read. */
export type ContentSummary = Omit<
  ContentItem,
  'body' | 'nearestStations' | 'sources' | 'imageUrls'
> & {
  readingMinutes: number;
};

export type ContentDetail = ContentSummary & DetailFields;

export function splitContentItem(item: ContentItem): {
  summary: ContentSummary;
  detail: DetailFields;
} {
  const { body, nearestStations, sources, imageUrls, ...summary } = item;
  const readingMinutes = Math.ceil(body.split(/\s+/).length / WORDS_PER_MINUTE);
  return {
    summary: { ...summary, readingMinutes },
    detail: { id: item.id, body, nearestStations, sources },
  };
}

/** The most specific label of an item, such as "cinema" rather than "culture". */
export function getItemType(item: ContentSummary): string {
  return item.subcategory ?? item.category;
}
