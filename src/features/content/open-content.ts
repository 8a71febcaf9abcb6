import type { ContentType } from '@/api/types';

import type { ContentSummary } from './content-summary';

type ContentRoute = 'NewsArticle' | 'Story' | 'EssentialArticle' | 'PlaceDetail';

const ROUTES_BY_TYPE: Record<ContentType, ContentRoute> = {
  news: 'NewsArticle',
  history_story: 'Story',
  essential: 'EssentialArticle',
  venue: 'PlaceDetail',
  event: 'PlaceDetail',
  weekend_pick: 'PlaceDetail',
};

/** The route that shows the item. Each of them takes the parameter `{ id }`. */
export function getContentRoute(item: Pick<ContentSummary, 'type' | 'id'>): ContentRoute {
  return ROUTES_BY_TYPE[item.type];
}
