import { createHash } from 'node:crypto';

/** A number from 0 up to 1 that looks random and depends only on `parts`. */
export function hashToFraction(...parts: (string | number)[]): number {
  return createHash('sha1').update(parts.join()).digest().readUInt32BE() / 2 ** 32;
}
