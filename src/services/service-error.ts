import type { ErrorCode } from '@/api/types';

/** The server's error codes, and the failures that only the phone can observe. */
export type ServiceErrorCode = ErrorCode | 'TIMEOUT' | 'UNREACHABLE' | 'INVALID_RESPONSE';

export class ServiceError extends Error {
  readonly code: ServiceErrorCode;

  constructor(code: ServiceErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

export function getErrorCode(error: unknown): ServiceErrorCode | undefined {
  return error instanceof ServiceError ? error.code : undefined;
}
