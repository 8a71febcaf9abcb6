import { createRoute, z, type OpenAPIHono } from '@hono/zod-openapi';
import { compress } from 'hono/compress';
import { etag } from 'hono/etag';

import type { Database } from '../../db/client.ts';
import { describeResponses, pointParameters, searchParameters } from '../../lib/api-schemas.ts';
import { forbidCaching } from '../../lib/forbid-caching.ts';
import { createRouter } from '../../lib/router.ts';
import { findNearbyStops } from './nearby-stops.ts';
import { readRailNetwork } from './network-data.ts';
import { createStopSearch } from './stop-search.ts';
import { nearbyStopSchema, railNetworkSchema, stopSchema } from './stops-schemas.ts';

const searchStopsRoute = createRoute({
  method: 'get',
  path: '/transport/stops',
  operationId: 'searchStops',
  middleware: [compress(), forbidCaching],
  request: { query: searchParameters },
  responses: describeResponses(
    'Matching stops, best first',
    z.object({ stops: z.array(stopSchema) }),
  ),
});

const nearbyStopsRoute = createRoute({
  method: 'get',
  path: '/transport/stops/nearby',
  operationId: 'findNearbyStops',
  middleware: [compress(), forbidCaching],
  request: { query: z.object(pointParameters) },
  responses: describeResponses(
    'Up to 10 stops within 1 km, nearest first',
    z.object({ stops: z.array(nearbyStopSchema) }),
  ),
});

const railNetworkRoute = createRoute({
  method: 'get',
  path: '/transport/network',
  operationId: 'getRailNetwork',
  middleware: [compress(), etag()],
  responses: describeResponses('U-Bahn and S-Bahn lines and stations', railNetworkSchema),
});

export function createStopsRoutes(database: Database): OpenAPIHono {
  const searchStops = createStopSearch(database);
  const railNetwork = readRailNetwork();

  return createRouter()
    .openapi(searchStopsRoute, async (context) => {
      return context.json({ stops: await searchStops(context.req.valid('query').query) }, 200);
    })
    .openapi(nearbyStopsRoute, async (context) => {
      return context.json(
        { stops: await findNearbyStops(database, context.req.valid('query')) },
        200,
      );
    })
    .openapi(railNetworkRoute, (context) => {
      context.header('Cache-Control', 'public, max-age=86400');
      return context.json(railNetwork, 200);
    });
}
