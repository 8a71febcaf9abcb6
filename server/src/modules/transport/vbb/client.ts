import { setTimeout as sleep } from 'node:timers/promises';

import { z } from 'zod';

import type { VbbConfig } from '../../../config.ts';
import { ApiError } from '../../../lib/errors.ts';
import type { Language } from '../../../lib/languages.ts';
import type { ConsumeQuota, VbbService } from './quota.ts';

/** For all attempts together. VBB advises at least 10 s, so a timeout leaves no time to retry. */
const TIMEOUT_MS = 10_000;
const DEFAULT_RETRY_DELAYS_MS = [200, 600];
const UPSTREAM_QUOTA_RETRY_AFTER_SECONDS = 60;

/** `errorText` is not read: it can quote the access id and the request's coordinates. */
const bodySchema = z.looseObject({
  errorCode: z
    .string()
    .regex(/^\w{1,40}$/)
    .optional(),
});

export type VbbBody = z.infer<typeof bodySchema>;
type VbbResponse = { status: number; body: VbbBody | undefined };

type VbbRequest = {
  service: VbbService;
  language: Language;
  parameters: Record<string, string>;
  quotaPercent?: number;
  retryDelaysMs?: number[];
};

export type VbbClient = (request: VbbRequest) => Promise<VbbBody>;

/** VBB understood the request and refused it. Callers translate the codes that they expect. */
export class VbbRejection extends ApiError {
  readonly vbbCode: string;

  constructor(service: VbbService, vbbCode: string) {
    super('UPSTREAM_ERROR', `VBB refused ${service} with ${vbbCode}`);
    this.vbbCode = vbbCode;
  }
}

function parseBody(text: string): VbbBody | undefined {
  try {
    return bodySchema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

function getSuccessfulBody(service: VbbService, { status, body }: VbbResponse): VbbBody {
  const errorCode = body?.errorCode;
  if (status === 429 || errorCode === 'API_QUOTA') {
    const message = `VBB reports that the quota for ${service} is used`;
    throw new ApiError('QUOTA_EXHAUSTED', message, UPSTREAM_QUOTA_RETRY_AFTER_SECONDS);
  }
  if (status >= 500) {
    throw new ApiError('UPSTREAM_ERROR', `VBB answered ${service} with HTTP ${status}`);
  }
  if (errorCode === 'SVC_NO_RESULT') return {};
  if (errorCode || status !== 200) throw new VbbRejection(service, errorCode ?? `HTTP ${status}`);
  if (!body) throw new ApiError('UPSTREAM_ERROR', `VBB answered ${service} without a JSON object`);
  return body;
}

type ClientOptions = { config: VbbConfig; fetch: typeof fetch; consumeQuota: ConsumeQuota };

export function createVbbClient({ config, fetch, consumeQuota }: ClientOptions): VbbClient {
  async function sendAttempt(
    { service, language, parameters, quotaPercent = 100 }: VbbRequest,
    signal: AbortSignal,
  ): Promise<VbbResponse> {
    const query = new URLSearchParams({
      ...parameters,
      accessId: config.VBB_ACCESS_ID,
      format: 'json',
      lang: language,
    });
    await consumeQuota(service, quotaPercent);
    try {
      const response = await fetch(`${config.VBB_API_URL.replace(/\/$/, '')}/${service}?${query}`, {
        headers: { Accept: 'application/json', 'Accept-Encoding': 'gzip' },
        // Following a redirect would be a request that the quota has not counted.
        redirect: 'manual',
        signal,
      });
      return { status: response.status, body: parseBody(await response.text()) };
    } catch {
      // The original error can contain the URL, and with it the access id.
      throw signal.aborted
        ? new ApiError('UPSTREAM_TIMEOUT', `VBB did not answer ${service} in ${TIMEOUT_MS} ms`)
        : new ApiError('UPSTREAM_ERROR', `The connection to VBB failed during ${service}`);
    }
  }

  return async (request) => {
    const deadline = performance.now() + TIMEOUT_MS;
    const signal = AbortSignal.timeout(TIMEOUT_MS);
    let response = await sendAttempt(request, signal);
    for (const delayMs of request.retryDelaysMs ?? DEFAULT_RETRY_DELAYS_MS) {
      if (response.status < 500 || performance.now() + delayMs >= deadline) break;
      await sleep(delayMs);
      response = await sendAttempt(request, signal);
    }
    return getSuccessfulBody(request.service, response);
  };
}
