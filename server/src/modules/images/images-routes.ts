import { createRoute, z, type OpenAPIHono } from '@hono/zod-openapi';

import type { Database } from '../../db/client.ts';
import { createTextParameter, errorResponse } from '../../lib/api-schemas.ts';
import { ApiError } from '../../lib/errors.ts';
import { createRouter } from '../../lib/router.ts';
import { findImage } from './image-service.ts';

const imageRoute = createRoute({
  method: 'get',
  path: '/images/{name}',
  operationId: 'getImage',
  request: { params: z.object({ name: createTextParameter(100) }) },
  responses: {
    200: {
      description: 'An image of the feed. The bytes under a name never change',
      content: { 'image/webp': { schema: z.string().openapi({ format: 'binary' }) } },
    },
    default: errorResponse,
  },
});

export function createImagesRoutes(database: Database): OpenAPIHono {
  return createRouter().openapi(imageRoute, async (context) => {
    const bytes = await findImage(database, context.req.valid('param').name);
    if (!bytes) throw new ApiError('NOT_FOUND', 'No such image');
    return context.body(new Uint8Array(bytes), 200, {
      'Content-Type': 'image/webp',
      'Cache-Control': 'public, max-age=31536000, immutable',
    });
  });
}
