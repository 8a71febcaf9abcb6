import type { ErrorHandler } from 'hono';
import { HTTPException } from 'hono/http-exception';
import type { Logger } from 'pino';

import { getDriverError, isConnectionError } from '../db/errors.ts';
import { ApiError, createDatabaseUnavailableError } from './errors.ts';

/** Error messages can quote query parameters, so only the type, code and stack frames are logged. */
function describeWithoutMessage(error: Error): object {
  const { name, code, stack = '' } = getDriverError(error);
  const frames = stack.split('\n').filter((line) => line.startsWith('    at '));
  return { name, code, frames };
}

function toApiError(error: Error, logger: Logger): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof HTTPException && error.status < 500) {
    return new ApiError('INVALID_PARAMETER', 'body: expected valid JSON');
  }
  if (isConnectionError(error)) return createDatabaseUnavailableError();
  logger.error({ error: describeWithoutMessage(error) }, 'unhandled error');
  return new ApiError('INTERNAL_ERROR', 'Internal server error');
}

export function createErrorHandler(logger: Logger): ErrorHandler {
  return (error, context) => {
    const { code, message, status, retryAfterSeconds } = toApiError(error, logger);
    if (retryAfterSeconds !== undefined) context.header('Retry-After', String(retryAfterSeconds));
    context.header('Cache-Control', 'no-store');
    return context.json({ error: { code, message } }, status);
  };
}
