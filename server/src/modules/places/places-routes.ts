import { createRoute, z, type OpenAPIHono } from '@hono/zod-openapi';
import { compress } from 'hono/compress';

import type { Database } from '../../db/client.ts';
import {
  booleanParameter,
  createNumberParameter,
  describeResponses,
  pointParameters,
  searchParameters,
} from '../../lib/api-schemas.ts';
import { forbidCaching } from '../../lib/forbid-caching.ts';
import { createRouter } from '../../lib/router.ts';
import { findNearbyPlaces } from './nearby-places.ts';
import { nearbyPlaceSchema, placeCategorySchema, placeMatchSchema } from './places-schemas.ts';
import { searchPlaces } from './search-places.ts';

const nearbyPlacesRoute = createRoute({
  method: 'get',
  path: '/places',
  operationId: 'findNearbyPlaces',
  request: {
    query: z.object({
      ...pointParameters,
      radius: createNumberParameter('integer', 1, 2000),
      category: placeCategorySchema,
      openNow: booleanParameter.optional(),
    }),
  },
  responses: describeResponses('Up to 100 places, nearest first', z.array(nearbyPlaceSchema)),
});

const searchPlacesRoute = createRoute({
  method: 'get',
  path: '/places/search',
  operationId: 'searchPlaces',
  request: { query: searchParameters },
  responses: describeResponses(
    'Up to 20 matching addresses, streets and places, best first',
    z.object({ places: z.array(placeMatchSchema) }),
  ),
});

export function createPlacesRoutes(database: Database): OpenAPIHono {
  const router = createRouter();
  router.use('/places/*', compress(), forbidCaching);
  return router
    .openapi(nearbyPlacesRoute, async (context) => {
      const places = await findNearbyPlaces(database, context.req.valid('query'), new Date());
      return context.json(places, 200);
    })
    .openapi(searchPlacesRoute, async (context) => {
      const places = await searchPlaces(database, context.req.valid('query').query);
      return context.json({ places }, 200);
    });
}
