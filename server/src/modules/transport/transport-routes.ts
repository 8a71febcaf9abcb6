import { createRoute, z, type OpenAPIHono } from '@hono/zod-openapi';
import type { Context } from 'hono';
import { bodyLimit } from 'hono/body-limit';

import type { Dependencies } from '../../app.ts';
import {
  createNumberParameter,
  createTextParameter,
  describeResponses,
  languageParameter,
} from '../../lib/api-schemas.ts';
import { ApiError } from '../../lib/errors.ts';
import { getClientAddress } from '../../lib/rate-limit.ts';
import { sendCompressedJson } from '../../lib/response-cache.ts';
import { createRouter } from '../../lib/router.ts';
import { createBoardService } from './board-service.ts';
import { createDisruptionService } from './disruption-service.ts';
import { journeyQuerySchema, parseJourneySearch, stopIdParameter } from './journey-query.ts';
import { createJourneyService } from './journey-service.ts';
import { createTransportContext } from './transport-context.ts';
import {
  boardSchema,
  disruptionListSchema,
  journeyPageSchema,
  refreshedJourneySchema,
  tripSchema,
} from './transport-schemas.ts';

const MAX_BODY_BYTES = 64 * 1024;

const languageQuery = z.object({ lang: languageParameter });

const departuresRoute = createRoute({
  method: 'get',
  path: '/transport/stops/{stopId}/departures',
  operationId: 'getDepartures',
  request: {
    params: z.object({ stopId: stopIdParameter }),
    query: languageQuery.extend({
      limit: createNumberParameter('integer', 1, 20).optional(),
    }),
  },
  responses: describeResponses('Departures in the next 60 minutes', boardSchema),
});

const journeysRoute = createRoute({
  method: 'get',
  path: '/transport/journeys',
  operationId: 'searchJourneys',
  request: { query: journeyQuerySchema },
  responses: describeResponses('Up to 5 journeys', journeyPageSchema),
});

const refreshJourneyRoute = createRoute({
  method: 'post',
  path: '/transport/journeys/refresh',
  operationId: 'refreshJourney',
  middleware: bodyLimit({
    maxSize: MAX_BODY_BYTES,
    onError: () => {
      throw new ApiError('PAYLOAD_TOO_LARGE', `body: expected at most ${MAX_BODY_BYTES} bytes`);
    },
  }),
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

const tripRoute = createRoute({
  method: 'get',
  path: '/transport/trips/{tripId}',
  operationId: 'getTrip',
  request: { params: z.object({ tripId: createTextParameter(1000) }), query: languageQuery },
  responses: describeResponses("A vehicle's stops and route", tripSchema),
});

const disruptionsRoute = createRoute({
  method: 'get',
  path: '/transport/disruptions',
  operationId: 'getDisruptions',
  request: { query: languageQuery },
  responses: describeResponses('Current disruptions', disruptionListSchema),
});

export function createTransportRoutes(dependencies: Dependencies): OpenAPIHono {
  const transportContext = createTransportContext(dependencies);
  const { findCachedBoard, getBoard, getCard } = createBoardService(transportContext);
  const { searchJourneys, refreshJourney, getTrip } = createJourneyService(transportContext);
  const { getDisruptions } = createDisruptionService(transportContext);
  const getAddress = (context: Context): string =>
    getClientAddress(context, dependencies.config.TRUSTED_PROXY_COUNT);

  const router = createRouter();
  // The busiest route: a cache hit skips parameter validation, which takes longer than the lookup.
  router.get(departuresRoute.getRoutingPath(), async (context, next) => {
    const { req } = context;
    const [language, repeatedLanguage] = req.queries('lang') ?? [];
    if (!language || repeatedLanguage !== undefined || req.query('limit') !== undefined)
      return next();
    const board = await findCachedBoard(req.param('stopId'), language);
    return board ? sendCompressedJson(context, board) : next();
  });

  return router
    .openapi(departuresRoute, async (context) => {
      const { stopId } = context.req.valid('param');
      const { lang, limit } = context.req.valid('query');
      const request = { stopId, language: lang, clientAddress: getAddress(context) };
      const board = await (limit ? getCard(request, limit) : getBoard(request));
      return sendCompressedJson(context, board);
    })
    .openapi(journeysRoute, async (context) => {
      const query = context.req.valid('query');
      const page = await searchJourneys(parseJourneySearch(query), query.lang, getAddress(context));
      return sendCompressedJson(context, page);
    })
    .openapi(refreshJourneyRoute, async (context) => {
      const { refreshToken, lang } = context.req.valid('json');
      const journey = await refreshJourney(refreshToken, lang, getAddress(context));
      return sendCompressedJson(context, journey);
    })
    .openapi(tripRoute, async (context) => {
      const { tripId } = context.req.valid('param');
      const { lang } = context.req.valid('query');
      return sendCompressedJson(context, await getTrip(tripId, lang, getAddress(context)));
    })
    .openapi(disruptionsRoute, async (context) => {
      const { lang } = context.req.valid('query');
      return sendCompressedJson(context, await getDisruptions(lang));
    });
}
