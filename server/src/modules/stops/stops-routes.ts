import { createRoute, z } from '@hono/zod-openapi';

import { describeResponses, pointParameters, searchParameters } from '../../lib/api-schemas.ts';
import { nearbyStopSchema, railNetworkSchema, stopSchema } from './stops-schemas.ts';

export const searchStopsRoute = createRoute({
  method: 'get',
  path: '/transport/stops',
  operationId: 'searchStops',
  request: { query: searchParameters },
  responses: describeResponses(
    'Matching stops, best first',
    z.object({ stops: z.array(stopSchema) }),
  ),
});

export const nearbyStopsRoute = createRoute({
  method: 'get',
  path: '/transport/stops/nearby',
  operationId: 'findNearbyStops',
  request: { query: z.object(pointParameters) },
  responses: describeResponses(
    'Up to 10 stops within 1 km, nearest first',
    z.object({ stops: z.array(nearbyStopSchema) }),
  ),
});

export const railNetworkRoute = createRoute({
  method: 'get',
  path: '/transport/network',
  operationId: 'getRailNetwork',
  responses: describeResponses('U-Bahn and S-Bahn lines and stations', railNetworkSchema),
});
