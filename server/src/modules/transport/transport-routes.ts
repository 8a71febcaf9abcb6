import { createRoute, z } from '@hono/zod-openapi';

import {
  booleanParameter,
  createNumberParameter,
  createTextParameter,
  describeResponses,
  instantParameter,
  languageParameter,
} from '../../lib/api-schemas.ts';
import {
  boardSchema,
  disruptionListSchema,
  journeyPageSchema,
  refreshedJourneySchema,
  tripSchema,
} from './transport-schemas.ts';

const languageQuery = z.object({ lang: languageParameter });

export const departuresRoute = createRoute({
  method: 'get',
  path: '/transport/stops/{stopId}/departures',
  operationId: 'getDepartures',
  request: {
    params: z.object({ stopId: z.string().regex(/^\d{1,12}$/) }),
    query: languageQuery.extend({ limit: createNumberParameter('integer', 1, 20).optional() }),
  },
  responses: describeResponses('Departures in the next 60 minutes', boardSchema),
});

export const journeysRoute = createRoute({
  method: 'get',
  path: '/transport/journeys',
  operationId: 'searchJourneys',
  request: {
    query: languageQuery.extend({
      from: z.string().openapi({ description: 'A stop id or "lat,lng"' }),
      to: z.string().openapi({ description: 'A stop id or "lat,lng"' }),
      departAt: instantParameter.optional(),
      arriveBy: instantParameter.optional(),
      products: z.string().optional().openapi({ description: 'Comma-separated; default all' }),
      stepFree: booleanParameter.optional(),
      cursor: createTextParameter(2000).optional(),
    }),
  },
  responses: describeResponses('Up to 5 journeys', journeyPageSchema),
});

export const refreshJourneyRoute = createRoute({
  method: 'post',
  path: '/transport/journeys/refresh',
  operationId: 'refreshJourney',
  request: {
    body: {
      required: true,
      content: {
        'application/json': {
          schema: languageQuery.extend({ refreshToken: createTextParameter(16_000) }),
        },
      },
    },
  },
  responses: describeResponses('The journey with current times', refreshedJourneySchema),
});

export const tripRoute = createRoute({
  method: 'get',
  path: '/transport/trips/{tripId}',
  operationId: 'getTrip',
  request: { params: z.object({ tripId: createTextParameter(1000) }), query: languageQuery },
  responses: describeResponses("A vehicle's stops and route", tripSchema),
});

export const disruptionsRoute = createRoute({
  method: 'get',
  path: '/transport/disruptions',
  operationId: 'getDisruptions',
  request: { query: languageQuery },
  responses: describeResponses('Current disruptions', disruptionListSchema),
});
