import { createRoute, z } from '@hono/zod-openapi';

import { describeResponses, instantParameter, languageParameter } from '../../lib/api-schemas.ts';
import { feedPageSchema } from './feed-schemas.ts';

export const feedRoute = createRoute({
  method: 'get',
  path: '/feed',
  operationId: 'getFeedPage',
  request: { query: z.object({ since: instantParameter.optional(), lang: languageParameter }) },
  responses: describeResponses('Up to 500 changes after `since`, oldest first', feedPageSchema),
});
