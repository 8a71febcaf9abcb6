import { isUtf8 } from 'node:buffer';
import { createReadStream } from 'node:fs';
import type { ReadableStream } from 'node:stream/web';

import { decodeBuffer } from 'encoding-sniffer';

const MAX_SOURCE_BYTES = 5_000_000;
const DEFAULT_TIMEOUT_MS = 20_000;
const USER_AGENT = 'Spreeline/1.0 (Berlin city guide; news and event importer)';

type Body = { chunks: AsyncIterable<Uint8Array>; charset?: string };
export type Download = { bytes: Buffer; charset?: string };

async function openBody(url: URL, signal: AbortSignal): Promise<Body> {
  if (url.protocol === 'file:') return { chunks: createReadStream(url, { signal }) };

  const response = await fetch(url, { signal, headers: { 'User-Agent': USER_AGENT } });
  if (!response.ok || !response.body) {
    await response.body?.cancel();
    throw new Error(`expected status 200, received ${response.status}`);
  }
  const charset = /charset="?([\w-]+)/i.exec(response.headers.get('Content-Type') ?? '')?.[1];
  return { chunks: response.body as ReadableStream<Uint8Array>, charset };
}

/** The size limit applies after decompression, and `timeoutMs` includes reading the body. */
export async function downloadSource(
  url: string,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<Download> {
  const signal = AbortSignal.timeout(timeoutMs);
  try {
    const { chunks, charset } = await openBody(new URL(url), signal);
    const receivedChunks: Uint8Array[] = [];
    let byteCount = 0;
    for await (const chunk of chunks) {
      byteCount += chunk.length;
      if (byteCount > MAX_SOURCE_BYTES) {
        throw new Error(`expected at most ${MAX_SOURCE_BYTES / 1e6} MB`);
      }
      receivedChunks.push(chunk);
    }
    return { bytes: Buffer.concat(receivedChunks), charset };
  } catch (error) {
    if (signal.aborted)
      throw new Error(`no complete response within ${timeoutMs} ms`, { cause: error });
    // fetch reports every network failure as "fetch failed", with the reason as its cause.
    throw error instanceof TypeError && error.cause instanceof Error ? error.cause : error;
  }
}

export function decodeDownload({ bytes, charset }: Download): string {
  const text = decodeBuffer(bytes, {
    transportLayerEncodingLabel: charset,
    defaultEncoding: 'utf-8',
  });
  // In valid UTF-8, U+FFFD is the publisher's own text and not a decoding error.
  if (text.includes('\uFFFD') && !isUtf8(bytes)) {
    throw new Error(
      'expected UTF-8, or the actual charset in the Content-Type header or XML declaration',
    );
  }
  return text.normalize();
}
