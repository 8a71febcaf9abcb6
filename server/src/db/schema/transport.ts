import { integer, json, pgTable, primaryKey, text, timestamp } from 'drizzle-orm/pg-core';

import type { Disruption } from '../../modules/transport/transport-schemas.ts';

export const vbbRequestCounts = pgTable(
  'vbb_request_counts',
  {
    service: text().notNull(),
    period: text({ enum: ['hour', 'day', 'month', 'year'] }).notNull(),
    periodStart: timestamp({ withTimezone: true }).notNull(),
    requestCount: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.service, table.period, table.periodStart] })],
);

/** The latest disruption poll per language, shared by all server processes. */
export const disruptionPolls = pgTable('disruption_polls', {
  language: text().primaryKey(),
  sourceName: text().notNull(),
  fetchedAt: timestamp({ withTimezone: true }).notNull(),
  disruptions: json().$type<Disruption[]>().notNull(),
});
