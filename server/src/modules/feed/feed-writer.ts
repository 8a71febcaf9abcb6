import { createHash } from 'node:crypto';

import { and, eq, isNotNull, lte, or, sql, type SQL } from 'drizzle-orm';

import { runTransaction, type Database, type Transaction } from '../../db/client.ts';
import { feedClock, feedRecords } from '../../db/schema/feed.ts';
import type { RecordKind, RecordVersion } from './feed-schemas.ts';

export type FeedRecord = {
  id: string;
  kind: RecordKind;
  en?: RecordVersion;
  de?: RecordVersion;
  /** `removeExpiredRecords` removes the record from this instant on. */
  expiresAt?: Date;
};

export type FeedChanges = {
  addedIds: string[];
  changedIds: string[];
  removedIds: string[];
  /** Not written, because another origin has published the same id. */
  conflictingIds: string[];
  /** How many records the origin had before the write. */
  previousCount: number;
};

type StampedRow = typeof feedRecords.$inferInsert;
type Row = Omit<StampedRow, 'updatedAt'>;

const INSERT_BATCH_SIZE = 500;
const ROW_IDENTITY = { id: feedRecords.id, origin: feedRecords.origin, kind: feedRecords.kind };

/** Returns the latest `updatedAt`. The row stays locked until the transaction ends. */
async function lockClock(transaction: Transaction): Promise<number> {
  const [clock] = await transaction
    .insert(feedClock)
    .values({ id: 1, lastUpdatedAt: new Date(0) })
    .onConflictDoUpdate({ target: feedClock.id, set: { id: 1 } })
    .returning();
  return clock?.lastUpdatedAt.getTime() ?? 0;
}

/** Passes the rows as one JSON parameter: the query builder is slow with thousands of values. */
async function upsertRows(transaction: Transaction, rows: StampedRow[]): Promise<void> {
  await transaction.execute(sql`
    INSERT INTO ${feedRecords} (id, origin, kind, hash, en, de, expires_at, updated_at)
    SELECT * FROM json_to_recordset(${JSON.stringify(rows)}) AS row (
      id text, origin text, kind text, hash text, en json, de json,
      "expiresAt" timestamptz, "updatedAt" timestamptz
    )
    ON CONFLICT (id) DO UPDATE SET
      origin = excluded.origin, kind = excluded.kind, hash = excluded.hash,
      en = excluded.en, de = excluded.de,
      expires_at = excluded.expires_at, updated_at = excluded.updated_at`);
}

/**
 * Gives each row its own millisecond after `clockMs`. Writers hold the clock's lock until they
 * commit, so a row never becomes visible behind a cursor that a client already has.
 */
async function writeRows(transaction: Transaction, rows: Row[], clockMs: number): Promise<void> {
  if (rows.length === 0) return;

  const firstMs = Math.max(Date.now(), clockMs + 1);
  const stampedRows = rows.map((row, index) => ({ ...row, updatedAt: new Date(firstMs + index) }));
  for (let offset = 0; offset < rows.length; offset += INSERT_BATCH_SIZE) {
    await upsertRows(transaction, stampedRows.slice(offset, offset + INSERT_BATCH_SIZE));
  }
  await transaction.update(feedClock).set({ lastUpdatedAt: new Date(firstMs + rows.length - 1) });
}

function hashRecord(record: FeedRecord): string {
  return createHash('sha256').update(JSON.stringify(record)).digest('base64');
}

/**
 * Writes the new and changed `records` of one origin: the editors, or one imported source.
 * With `removeAbsent`, the origin's other records become tombstones; otherwise only those of
 * `obsoleteIds` do.
 */
export async function writeRecords(
  transaction: Transaction,
  origin: string,
  records: FeedRecord[],
  { removeAbsent, obsoleteIds }: { removeAbsent: boolean; obsoleteIds?: Set<string> },
): Promise<FeedChanges> {
  const clockMs = await lockClock(transaction);
  const ids = new Set(records.map((record) => record.id));
  const hasSubmittedId = sql`${feedRecords.id} = ANY(${sql.param([...ids])})`;
  const storedRows = await transaction
    .select({ ...ROW_IDENTITY, hash: feedRecords.hash })
    .from(feedRecords)
    .where(and(isNotNull(feedRecords.hash), or(eq(feedRecords.origin, origin), hasSubmittedId)));
  const storedRowsById = new Map(storedRows.map((row) => [row.id, row]));
  const ownRows = storedRows.filter((row) => row.origin === origin);

  const tombstones = ownRows
    .filter((row) => !ids.has(row.id) && (removeAbsent || obsoleteIds?.has(row.id)))
    .map((row) => ({ ...row, hash: null }));
  const changes: FeedChanges = {
    addedIds: [],
    changedIds: [],
    removedIds: tombstones.map((row) => row.id),
    conflictingIds: [],
    previousCount: ownRows.length,
  };
  const rows: Row[] = [];
  for (const record of records) {
    const storedRow = storedRowsById.get(record.id);
    const hash = hashRecord(record);
    if (storedRow && storedRow.origin !== origin) {
      changes.conflictingIds.push(record.id);
    } else if (storedRow?.hash !== hash) {
      (storedRow ? changes.changedIds : changes.addedIds).push(record.id);
      rows.push({ ...record, origin, hash });
    }
  }
  await writeRows(transaction, [...rows, ...tombstones], clockMs);
  return changes;
}

/** Turns the records that match `condition` into tombstones, and returns their count. */
export function removeRecords(database: Database, condition: SQL): Promise<number> {
  return runTransaction(database, async (transaction) => {
    const clockMs = await lockClock(transaction);
    const tombstones = await transaction
      .select(ROW_IDENTITY)
      .from(feedRecords)
      .where(and(isNotNull(feedRecords.hash), condition));
    await writeRows(transaction, tombstones, clockMs);
    return tombstones.length;
  });
}

export function removeExpiredRecords(database: Database): Promise<number> {
  return removeRecords(database, lte(feedRecords.expiresAt, new Date()));
}

export function summarizeChanges({ addedIds, changedIds, removedIds }: FeedChanges): string {
  return `${addedIds.length} added, ${changedIds.length} changed, ${removedIds.length} removed`;
}
