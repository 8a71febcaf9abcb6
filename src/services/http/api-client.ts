import createClient, { type Client } from 'openapi-fetch';

import type { components, paths } from '@/api/schema';

import { ServiceError } from '../service-error';

const REQUEST_TIMEOUT_MS = 10_000;

type ApiResult<Data> = {
  data?: Data;
  /** A proxy's or captive portal's error body is plain text, or JSON of its own. */
  error?: Partial<components['schemas']['ErrorResponse']> | string | null;
  response: Response;
};

export type SendRequest = <Data>(
  signal: AbortSignal,
  send: (client: Client<paths>, signal: AbortSignal) => Promise<ApiResult<Data>>,
) => Promise<Data>;

function getResponseData<Data>({ data, error, response }: ApiResult<Data>): Data {
  if (data !== undefined) return data;
  const serverError = typeof error === 'object' ? error?.error : undefined;
  throw new ServiceError(
    serverError?.code ?? 'INVALID_RESPONSE',
    serverError?.message ?? `Unexpected response with status ${response.status}`,
  );
}

/** Returns a function that adds the timeout to a request and converts failures to ServiceError. */
export function createRequestSender(apiUrl: string, fetchResponse: typeof fetch): SendRequest {
  const client = createClient<paths>({
    baseUrl: apiUrl,
    fetch: fetchResponse,
    credentials: 'omit',
  });

  return async (signal, send) => {
    const timeout = new AbortController();
    const timer = setTimeout(() => timeout.abort(), REQUEST_TIMEOUT_MS);
    const result = await send(client, AbortSignal.any([signal, timeout.signal]))
      .catch((error: unknown) => {
        if (timeout.signal.aborted) {
          throw new ServiceError('TIMEOUT', `No response within ${REQUEST_TIMEOUT_MS} ms`);
        }
        const code = error instanceof SyntaxError ? 'INVALID_RESPONSE' : 'UNREACHABLE';
        throw new ServiceError(code, String(error));
      })
      .finally(() => clearTimeout(timer));
    return getResponseData(result);
  };
}
