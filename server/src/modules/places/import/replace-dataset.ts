import { getTableColumns, sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';

import { runTransaction, type Database, type Transaction } from '../../../db/client.ts';
import { addresses, places, searchTerms, streets } from '../../../db/schema/places.ts';
import type { Dataset } from './build-dataset.ts';

const BATCH_SIZE = 10_000;

/** Sends each batch as one JSON parameter, which is many times faster than a list of values. */
async function replaceRows<Table extends PgTable>(
  transaction: Transaction,
  table: Table,
  rows: Table['$inferInsert'][],
): Promise<void> {
  const columns = Object.entries(getTableColumns(table)).map(
    ([key, column]) => sql`${sql.identifier(key)} ${sql.raw(column.getSQLType())}`,
  );
  // Unlike TRUNCATE, DELETE lets readers see the old rows until the commit.
  await transaction.delete(table);
  for (let start = 0; start < rows.length; start += BATCH_SIZE) {
    const batch = JSON.stringify(rows.slice(start, start + BATCH_SIZE));
    await transaction
      .insert(table)
      .select(
        sql`SELECT * FROM json_to_recordset(${batch}) AS batch(${sql.join(columns, sql`, `)})`,
      );
  }
  await transaction.execute(sql`ANALYZE ${table}`);
}

/** Replaces all place data in one transaction, without blocking readers. */
export async function replaceDataset(database: Database, dataset: Dataset): Promise<void> {
  await runTransaction(database, async (transaction) => {
    // A concurrent import waits here; otherwise the rows of both would remain.
    await transaction.execute(sql`LOCK TABLE ${places} IN EXCLUSIVE MODE`);
    await replaceRows(transaction, places, dataset.places);
    await replaceRows(transaction, streets, dataset.streets);
    await replaceRows(transaction, addresses, dataset.addresses);
    await replaceRows(transaction, searchTerms, dataset.searchTerms);
  });
  await database.execute(sql`VACUUM ${places}, ${streets}, ${addresses}, ${searchTerms}`);
}
