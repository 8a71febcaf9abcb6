import { createHash } from 'node:crypto';

import { sql } from 'drizzle-orm';
import type { DateTime } from 'luxon';

import type { VbbConfig } from '../../../config.ts';
import type { Database } from '../../../db/client.ts';
import { vbbRequestCounts } from '../../../db/schema/transport.ts';
import { toBerlinTime } from '../../../lib/berlin-time.ts';
import { ApiError } from '../../../lib/errors.ts';

const HOURLY_LIMITS = {
  departureBoard: { demo: 65, private: 300, public: 1200 },
  trip: { demo: 65, private: 60, public: 600 },
  recon: { demo: 65, private: 60, public: 600 },
  journeyDetail: { demo: 65, private: 60, public: 600 },
  himsearch: { demo: 12, private: 30, public: 60 },
};

/** Each period's limit as a multiple of the hourly limit. */
const PERIOD_FACTORS = { hour: 1, day: 12, month: 12 * 20, year: 12 * 20 * 10 };
const PERIODS = vbbRequestCounts.period.enumValues;

export type VbbService = keyof typeof HOURLY_LIMITS;

/** A request with a `quotaPercent` below 100 was refused; one with 100 may still be granted. */
export class ReservedQuotaError extends ApiError {}

/** Counts one request, or throws if that would exceed `quotaPercent` of any period's limit. */
export type ConsumeQuota = (service: VbbService, quotaPercent: number) => Promise<void>;

type Counter = typeof vbbRequestCounts.$inferSelect;

type AddToCounters = (service: VbbService, now: DateTime, amount: number) => Promise<Counter[]>;

/** One atomic statement, so concurrent callers each receive different counts. */
function prepareCounterUpdate(database: Database, accessIdHash: string): AddToCounters {
  const statement = database
    .insert(vbbRequestCounts)
    .values(
      PERIODS.map((period) => ({
        accessIdHash,
        service: sql.placeholder('service'),
        period,
        periodStart: sql.placeholder(period),
        requestCount: sql.placeholder('amount'),
      })),
    )
    .onConflictDoUpdate({
      target: [
        vbbRequestCounts.accessIdHash,
        vbbRequestCounts.service,
        vbbRequestCounts.period,
        vbbRequestCounts.periodStart,
      ],
      set: { requestCount: sql`${vbbRequestCounts.requestCount} + ${sql.placeholder('amount')}` },
    })
    .returning()
    .prepare('add_to_vbb_request_counts');

  return (service, now, amount) => {
    const periodStarts = PERIODS.map((period) => [period, now.startOf(period).toJSDate()]);
    return statement.execute({ service, amount, ...Object.fromEntries(periodStarts) });
  };
}

export function getHourlyLimit(service: VbbService, config: VbbConfig): number {
  return HOURLY_LIMITS[service][config.VBB_TIER] * config.VBB_QUOTA_MULTIPLIER;
}

/** Identifies the access id in the database, which must not store the secret itself. */
export function hashAccessId(config: VbbConfig): string {
  return createHash('sha256').update(config.VBB_ACCESS_ID).digest('hex');
}

export function createQuota(database: Database, config: VbbConfig): ConsumeQuota {
  const addToCounters = prepareCounterUpdate(database, hashAccessId(config));
  return async (service, quotaPercent) => {
    const now = toBerlinTime(new Date());
    const hourlyLimit = getHourlyLimit(service, config);
    const exceededCounters = (await addToCounters(service, now, 1)).filter(
      ({ period, requestCount }) =>
        requestCount > (hourlyLimit * PERIOD_FACTORS[period] * quotaPercent) / 100,
    );
    if (exceededCounters.length === 0) return;

    // Undone here, not by a rollback: a transaction would lock the counters across round trips.
    await addToCounters(service, now, -1);
    const resetTimes = exceededCounters.map(({ period }) =>
      now
        .startOf(period)
        .plus({ [period]: 1 })
        .toMillis(),
    );
    const QuotaError = quotaPercent < 100 ? ReservedQuotaError : ApiError;
    throw new QuotaError(
      'QUOTA_EXHAUSTED',
      `${quotaPercent}% of the VBB quota for ${service} is used`,
      Math.ceil((Math.max(...resetTimes) - now.toMillis()) / 1000),
    );
  };
}
