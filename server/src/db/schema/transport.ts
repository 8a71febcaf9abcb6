import { integer, json, pgTable, primaryKey, text, timestamp } from 'drizzle-orm/pg-core';

import type { ErrorCode } from '../../lib/errors.ts';
import type { Disruption } from '../../modules/transport/transport-schemas.ts';

// `accessIdHash` separates the simulator, a demo id and a production id that share a database.

export const vbbRequestCounts = pgTable(
  'vbb_request_counts',
  {
    accessIdHash: text().notNull(),
    service: text().notNull(),
    period: text({ enum: ['hour', 'day', 'month', 'year'] }).notNull(),
    periodStart: timestamp({ withTimezone: true }).notNull(),
    requestCount: integer().notNull(),
  },
  (table) => [
    primaryKey({
      name: 'vbb_request_counts_pk',
      columns: [table.accessIdHash, table.service, table.period, table.periodStart],
    }),
  ],
);

/** The latest disruption poll per language, shared by all server processes. */
export const disruptionPolls = pgTable(
  'disruption_polls',
  {
    accessIdHash: text().notNull(),
    language: text().notNull(),
    fetchedAt: timestamp({ withTimezone: true }).notNull(),
    disruptions: json().$type<Disruption[]>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.accessIdHash, table.language] })],
);

/** A row exists from a failed disruption poll until the next successful one. */
export const disruptionPollFailures = pgTable(
  'disruption_poll_failures',
  {
    accessIdHash: text().notNull(),
    language: text().notNull(),
    errorCode: text().$type<ErrorCode>().notNull(),
    retryDelayMs: integer().notNull(),
    retryAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.accessIdHash, table.language] })],
);
