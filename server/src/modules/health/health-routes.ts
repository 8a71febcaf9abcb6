import { createRoute, z, type OpenAPIHono } from '@hono/zod-openapi';
import { sql } from 'drizzle-orm';

import type { Database } from '../../db/client.ts';
import { describeResponses } from '../../lib/api-schemas.ts';
import { createDatabaseUnavailableError } from '../../lib/errors.ts';
import { createRouter } from '../../lib/router.ts';

const healthRoute = createRoute({
  method: 'get',
  path: '/health',
  operationId: 'getHealth',
  responses: describeResponses('PostgreSQL answers', z.object({ status: z.literal('ok') })),
});

export function createHealthRoutes(database: Database): OpenAPIHono {
  return createRouter().openapi(healthRoute, async (context) => {
    await database.execute(sql`SELECT 1`).catch(() => {
      throw createDatabaseUnavailableError();
    });
    return context.json({ status: 'ok' as const }, 200);
  });
}
