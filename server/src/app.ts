import type { OpenAPIHono } from '@hono/zod-openapi';
import type { Logger } from 'pino';

import type { Config } from './config.ts';
import type { Database } from './db/client.ts';
import { createErrorHandler } from './lib/error-handler.ts';
import { ApiError } from './lib/errors.ts';
import { createRateLimit } from './lib/rate-limit.ts';
import { createRequestLog } from './lib/request-log.ts';
import { createRouter } from './lib/router.ts';
import { createFeedRoutes } from './modules/feed/feed-routes.ts';
import { createHealthRoutes } from './modules/health/health-routes.ts';
import { createImagesRoutes } from './modules/images/images-routes.ts';
import { createPlacesRoutes } from './modules/places/places-routes.ts';
import { createStopsRoutes } from './modules/stops/stops-routes.ts';
import { createTransportRoutes } from './modules/transport/transport-routes.ts';

export type TransportSource = {
  /** Printed on every transport screen. */
  sourceName: string;
  fetch: typeof fetch;
};

export type Dependencies = {
  config: Config;
  database: Database;
  logger: Logger;
  transportSource: TransportSource;
};

const JOURNEY_RATE_LIMIT_DIVISOR = 20;

export function createApp(dependencies: Dependencies): OpenAPIHono {
  const { config, database, logger } = dependencies;
  const journeyRateLimit = Math.ceil(config.RATE_LIMIT_PER_MINUTE / JOURNEY_RATE_LIMIT_DIVISOR);
  const app = createRouter();

  app.use(createRequestLog(logger));
  // Registered before the rate limit, so that a load balancer's probes are never refused.
  app.route('/', createHealthRoutes(database));
  app.use(createRateLimit(config.RATE_LIMIT_PER_MINUTE, config.TRUSTED_PROXY_COUNT));
  app.use('/transport/journeys', createRateLimit(journeyRateLimit, config.TRUSTED_PROXY_COUNT));
  app.route('/', createStopsRoutes(database));
  app.route('/', createPlacesRoutes(database));
  app.route('/', createFeedRoutes(database));
  app.route('/', createImagesRoutes(database));
  app.route('/', createTransportRoutes(dependencies));

  app.doc31('/openapi.json', { openapi: '3.1.0', info: { title: 'Spreeline API', version: '1' } });
  app.notFound(() => {
    throw new ApiError('NOT_FOUND', 'No such route');
  });
  app.onError(createErrorHandler(logger));
  return app;
}
