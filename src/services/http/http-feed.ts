import type { FeedPage } from '@/api/types';

import type { FeedService } from '../feed-service';
import { ServiceError } from '../service-error';
import type { SendRequest } from './api-client';

/** A captive portal can answer 200 with JSON of its own, which must not move the cursor. */
function isFeedPage(page: Partial<FeedPage> | null): boolean {
  return (
    typeof page?.cursor === 'string' &&
    typeof page.feedId === 'string' &&
    [page.items, page.itineraries, page.removedIds].every(Array.isArray)
  );
}

export function createHttpFeed(sendRequest: SendRequest, apiUrl: string): FeedService {
  return {
    async getPage(query, signal) {
      const page = await sendRequest(signal, (client, signal) =>
        client.GET('/feed', { params: { query }, signal }),
      );
      if (!isFeedPage(page)) throw new ServiceError('INVALID_RESPONSE', 'Expected a feed page');
      if (page.hasMore && page.cursor === query.since) {
        throw new ServiceError(
          'INVALID_RESPONSE',
          `The cursor did not advance from ${query.since}`,
        );
      }
      return page;
    },

    resolveImageUrl(path) {
      return `${apiUrl}${path}`;
    },
  };
}
