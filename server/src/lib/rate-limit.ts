import type { HttpBindings } from '@hono/node-server';
import type { Context, MiddlewareHandler } from 'hono';
import { rateLimiter } from 'hono-rate-limiter';

import { ApiError } from './errors.ts';

const WINDOW_SECONDS = 60;

/** Each trusted proxy appends one X-Forwarded-For entry; the client can forge the earlier ones. */
export function getClientAddress(context: Context, trustedProxyCount: number): string {
  const forwardedAddress =
    trustedProxyCount > 0
      ? context.req.header('X-Forwarded-For')?.split(',').at(-trustedProxyCount)?.trim()
      : undefined;
  const bindings: HttpBindings | undefined = context.env;
  return forwardedAddress ?? bindings?.incoming.socket.remoteAddress ?? 'unknown';
}

export function createRateLimit(
  requestsPerMinute: number,
  trustedProxyCount: number,
): MiddlewareHandler {
  return rateLimiter({
    windowMs: WINDOW_SECONDS * 1000,
    limit: requestsPerMinute,
    standardHeaders: false,
    keyGenerator: (context) => getClientAddress(context, trustedProxyCount),
    handler: () => {
      const message = `More than ${requestsPerMinute} requests per minute`;
      throw new ApiError('RATE_LIMITED', message, WINDOW_SECONDS);
    },
  });
}
