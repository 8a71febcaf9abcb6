const STATUS_BY_CODE = {
  INVALID_PARAMETER: 400,
  SAME_ORIGIN_AND_DESTINATION: 400,
  DATE_OUTSIDE_TIMETABLE: 400,
  NO_STOP_NEARBY: 400,
  NOT_FOUND: 404,
  STOP_NOT_FOUND: 404,
  TRIP_NOT_FOUND: 404,
  JOURNEY_EXPIRED: 404,
  PAYLOAD_TOO_LARGE: 413,
  RATE_LIMITED: 429,
  INTERNAL_ERROR: 500,
  UPSTREAM_ERROR: 502,
  QUOTA_EXHAUSTED: 503,
  DATABASE_UNAVAILABLE: 503,
  UPSTREAM_TIMEOUT: 504,
} as const;

const DATABASE_RETRY_AFTER_SECONDS = 5;

export type ErrorCode = keyof typeof STATUS_BY_CODE;

export const ERROR_CODES = Object.keys(STATUS_BY_CODE) as ErrorCode[];

/** An error whose code and message are sent to the client and may be logged. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly status: (typeof STATUS_BY_CODE)[ErrorCode];
  readonly retryAfterSeconds: number | undefined;

  constructor(code: ErrorCode, message: string, retryAfterSeconds?: number) {
    super(message);
    this.code = code;
    this.status = STATUS_BY_CODE[code];
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

export function createDatabaseUnavailableError(): ApiError {
  return new ApiError(
    'DATABASE_UNAVAILABLE',
    'The database is unreachable',
    DATABASE_RETRY_AFTER_SECONDS,
  );
}
