import { LRUCache } from 'lru-cache';

import { HOUR_MS } from '../../lib/durations.ts';
import { ApiError } from '../../lib/errors.ts';

/** Hourly limits as a share of RATE_LIMIT_PER_MINUTE. At its default, half of the public quota. */
const LIMIT_FACTORS = { departureBoard: 1, trip: 0.5, recon: 0.5, journeyDetail: 0.5 };
const MAX_COUNTER_COUNT = 50_000;

export type LimitedService = keyof typeof LIMIT_FACTORS;

/** Counts one cache miss, or throws if `clientAddress` has reached its limit for `service`. */
export type CountCacheMiss = (service: LimitedService, clientAddress: string) => void;

/** Keeps one client from using up the quota. Counts per clock hour, as the quota does. */
export function createClientLimit(rateLimitPerMinute: number): CountCacheMiss {
  const missCounts = new LRUCache<string, number>({
    max: MAX_COUNTER_COUNT,
    ttl: HOUR_MS,
    noUpdateTTL: true,
    // Keys contain client addresses, which must not stay in memory after the entry expires.
    ttlAutopurge: true,
  });

  return (service, clientAddress) => {
    const now = Date.now();
    const key = `${Math.floor(now / HOUR_MS)} ${service} ${clientAddress}`;
    const missCount = missCounts.get(key) ?? 0;
    const hourlyLimit = Math.ceil(rateLimitPerMinute * LIMIT_FACTORS[service]);
    if (missCount >= hourlyLimit) {
      const message = `More than ${hourlyLimit} uncached ${service} requests per hour`;
      throw new ApiError('RATE_LIMITED', message, Math.ceil((HOUR_MS - (now % HOUR_MS)) / 1000));
    }
    missCounts.set(key, missCount + 1);
  };
}
