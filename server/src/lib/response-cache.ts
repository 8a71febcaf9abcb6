import { gunzipSync, gzipSync } from 'node:zlib';

import type { Context, TypedResponse } from 'hono';
import { accepts } from 'hono/accepts';
import { LRUCache } from 'lru-cache';

import { ApiError } from './errors.ts';

/** VBB allows live data to be cached for at most 30 s. */
const TTL_MS = 25_000;
const FAILURE_TTL_MS = 2_000;
const MAX_ENTRY_COUNT = 1_000;

type CacheOptions = { isCacheableError?: (error: ApiError) => boolean };

type ResponseCache<Value> = {
  /** Undefined if `key` is not cached or its load fails. */
  find: (key: string) => Promise<Value | undefined>;
  /**
   * Concurrent calls with one `key` share one `load`. The TTL starts when `load` is called.
   * `onMiss` runs before `load`; an error that it throws reaches only this caller.
   */
  getOrLoad: (key: string, load: () => Promise<Value>, onMiss?: () => void) => Promise<Value>;
};

export function createResponseCache<Value>({
  isCacheableError = () => true,
}: CacheOptions = {}): ResponseCache<Value> {
  const entries = new LRUCache<string, Promise<Value>>({
    max: MAX_ENTRY_COUNT,
    ttl: TTL_MS,
    ttlResolution: 0,
    // Keys can contain coordinates, which must not stay in memory after the entry expires.
    ttlAutopurge: true,
    // Unlike performance.now(), the system clock advances while the machine is suspended.
    perf: { now: () => Date.now() },
  });

  return {
    find: async (key) => entries.get(key)?.catch(() => undefined),

    async getOrLoad(key, load, onMiss) {
      const cachedEntry = entries.get(key);
      if (cachedEntry) return cachedEntry;

      onMiss?.();
      const entry = load();
      entries.set(key, entry);
      entry.catch((error: unknown) => {
        // A database error is no ApiError: cached, it would outlast PostgreSQL's recovery.
        const isCacheable = error instanceof ApiError && isCacheableError(error);
        if (isCacheable) entries.set(key, entry, { ttl: FAILURE_TTL_MS });
        else entries.delete(key);
      });
      return entry;
    },
  };
}

/** `body` is never set: it carries the type that the route's response schema is checked against. */
export type CompressedJson<Body> = { bytes: Uint8Array<ArrayBuffer>; body?: Body };

/** Compressing once per cache entry is several times faster than compressing each response. */
export function compressJson<Body>(body: Body): CompressedJson<Body> {
  // The copy releases zlib's 16 KB output buffer, of which the result is a view.
  return { bytes: new Uint8Array(gzipSync(JSON.stringify(body))) };
}

export function decompressJson<Body>({ bytes }: CompressedJson<Body>): Body {
  return JSON.parse(gunzipSync(bytes).toString());
}

type JsonResponse<Body> = Response & TypedResponse<Body, 200, 'json'>;

/** Forbids HTTP caching, which would add to the age of the data. */
export function sendCompressedJson<Body>(
  context: Context,
  { bytes }: CompressedJson<Body>,
): JsonResponse<Body> {
  const headers = {
    'Content-Type': 'application/json',
    'Cache-Control': 'no-store',
    Vary: 'Accept-Encoding',
  };
  const encoding = accepts(context, {
    header: 'Accept-Encoding',
    supports: ['gzip'],
    default: 'identity',
  });
  const response =
    encoding === 'gzip'
      ? new Response(bytes, { headers: { ...headers, 'Content-Encoding': 'gzip' } })
      : new Response(gunzipSync(bytes), { headers });
  return response as JsonResponse<Body>;
}
