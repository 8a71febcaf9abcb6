import { sql } from 'drizzle-orm';
import {
  index,
  json,
  pgTable,
  smallint,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import type { RecordKind, RecordVersion } from '../../modules/feed/feed-schemas.ts';

/** A row without `hash`, `en` and `de` is the tombstone of a removed record. */
export const feedRecords = pgTable(
  'feed_records',
  {
    id: text().primaryKey(),
    origin: text().notNull(),
    kind: text().$type<RecordKind>().notNull(),
    hash: text(),
    en: json().$type<RecordVersion>(),
    de: json().$type<RecordVersion>(),
    expiresAt: timestamp({ withTimezone: true }),
    updatedAt: timestamp({ withTimezone: true, precision: 3 }).notNull(),
  },
  (table) => [
    uniqueIndex('feed_records_updated_at_index').on(table.updatedAt),
    index('feed_records_origin_index')
      .on(table.origin)
      .where(sql`hash IS NOT NULL`),
  ],
);

/** One row, which holds the latest `updatedAt` and serialises all writers of the feed. */
export const feedClock = pgTable('feed_clock', {
  id: smallint().primaryKey(),
  /** A client that sees another value downloads the whole feed again. */
  feedId: uuid().notNull().defaultRandom(),
  lastUpdatedAt: timestamp({ withTimezone: true, precision: 3 }).notNull(),
});
