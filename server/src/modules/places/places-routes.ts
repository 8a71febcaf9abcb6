import { createRoute, z } from '@hono/zod-openapi';

import {
  booleanParameter,
  createNumberParameter,
  describeResponses,
  pointParameters,
  searchParameters,
} from '../../lib/api-schemas.ts';
import { nearbyPlaceSchema, placeCategorySchema, placeMatchSchema } from './places-schemas.ts';

export const nearbyPlacesRoute = createRoute({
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

export const searchPlacesRoute = createRoute({
  method: 'get',
  path: '/places/search',
  operationId: 'searchPlaces',
  request: { query: searchParameters },
  responses: describeResponses(
    'Matching addresses, streets and places, best first',
    z.object({ places: z.array(placeMatchSchema) }),
  ),
});
