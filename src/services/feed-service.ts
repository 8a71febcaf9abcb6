import type { FeedPage, Language } from '@/api/types';

export type FeedService = {
  /** `since` is the previous page's cursor. Rejects with a ServiceError. */
  getPage(query: { lang: Language; since?: string }, signal: AbortSignal): Promise<FeedPage>;
  /** The absolute URL of an image path from the feed. */
  resolveImageUrl(path: string): string;
};
