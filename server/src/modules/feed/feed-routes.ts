import { createRoute, z, type OpenAPIHono } from '@hono/zod-openapi';
import { compress } from 'hono/compress';

import type { Database } from '../../db/client.ts';
import { describeResponses, instantParameter, languageParameter } from '../../lib/api-schemas.ts';
import { createRouter } from '../../lib/router.ts';
import { feedPageSchema } from './feed-schemas.ts';
import { getFeedPage } from './feed-service.ts';

const feedRoute = createRoute({
  method: 'get',
  path: '/feed',
  operationId: 'getFeedPage',
  middleware: [compress()],
  request: { query: z.object({ since: instantParameter.optional(), lang: languageParameter }) },
  responses: describeResponses('Up to 500 changes after `since`, oldest first', feedPageSchema),
});

export function createFeedRoutes(database: Database): OpenAPIHono {
  return createRouter().openapi(feedRoute, async (context) => {
    const { since, lang } = context.req.valid('query');
    const page = await getFeedPage(database, since, lang);
    return context.json(page, 200, { 'Cache-Control': 'no-cache' });
  });
}
