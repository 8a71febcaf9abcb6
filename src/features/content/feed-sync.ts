import { Image } from 'expo-image';

import type { FeedPage, Language } from '@/api/types';
import type { LocalDatabase } from '@/database/local-database';
import { MINUTE_MS } from '@/lib/berlin-time';
import type { FeedService } from '@/services/feed-service';

import { getContentSummaries } from './content-store';
import { getFeedPosition, storeFeedPage } from './feed-store';

const MIN_SYNC_INTERVAL_MS = 10 * MINUTE_MS;

/** A last sync in the future means that the phone's clock was set back. */
export function isSyncDue(lastSync: number | undefined, now: number): boolean {
  return lastSync === undefined || now < lastSync || now - lastSync >= MIN_SYNC_INTERVAL_MS;
}

type FeedContext = { feed: FeedService; database: LocalDatabase };

type SyncContext = FeedContext & {
  signal: AbortSignal;
  /** Called once at the end if a record changed, also when a later page failed. */
  onChanged: () => Promise<unknown>;
};

function hasChanges({ items, itineraries, removedIds }: FeedPage): boolean {
  return items.length + itineraries.length + removedIds.length > 0;
}

/** Stores all pages after the language's cursor. An interrupted sync resumes at the next page. */
export async function syncLanguage(
  lang: Language,
  { feed, database, signal, onChanged }: SyncContext,
): Promise<void> {
  let hasMore = true;
  let hasChanged = false;
  try {
    while (hasMore) {
      const position = await getFeedPosition(database, lang);
      const delta = await feed.getPage({ lang, since: position?.cursor }, signal);
      // After the server's database was restored or rebuilt, the cursor no longer applies.
      const isReset = position !== undefined && delta.feedId !== position.feedId;
      const page = isReset ? await feed.getPage({ lang }, signal) : delta;
      if (signal.aborted) throw new Error(`The sync of language "${lang}" was cancelled`);
      await storeFeedPage(database, lang, page);
      hasMore = page.hasMore;
      hasChanged ||= isReset || hasChanges(page);
    }
  } finally {
    if (hasChanged) await onChanged();
  }
}

/** Stories are read at the places where they happened, often without a network. */
export async function prefetchStoryImages(
  lang: Language,
  { feed, database }: FeedContext,
): Promise<void> {
  const stories = await getContentSummaries(database, lang, 'history_story');
  const urls = stories.flatMap((story) =>
    story.images.map((image) => feed.resolveImageUrl(image.thumbnailUrl)),
  );
  if (urls.length > 0) await Image.prefetch(urls, 'disk');
}
