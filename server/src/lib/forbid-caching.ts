import type { MiddlewareHandler } from 'hono';

/** For URLs with a position or search text, which a phone's HTTP cache would write to disk. */
export const forbidCaching: MiddlewareHandler = async (context, next) => {
  context.header('Cache-Control', 'no-store');
  await next();
};
