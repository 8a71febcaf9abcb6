import { DrizzleQueryError } from 'drizzle-orm';

/** Socket errors, and the SQLSTATEs for connection failure, too many clients and shutdown. */
const CONNECTION_ERROR_CODE =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|EHOSTUNREACH|ENETUNREACH|08...|53300|57P0.)$/;

/** node-postgres reports these failures without a code. */
const CONNECTION_ERROR_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

/** Unwraps Drizzle's error, whose message contains the SQL and its parameters. */
export function getDriverError(error: Error): NodeJS.ErrnoException {
  return error instanceof DrizzleQueryError && error.cause ? error.cause : error;
}

export function isConnectionError(error: Error): boolean {
  const { code = '', message } = getDriverError(error);
  return CONNECTION_ERROR_CODE.test(code) || CONNECTION_ERROR_MESSAGE.test(message);
}

export function isAuthenticationError(error: Error): boolean {
  const { code = '', message } = getDriverError(error);
  return code.startsWith('28') || message.startsWith('SASL');
}
