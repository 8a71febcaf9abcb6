import { and, inArray } from 'drizzle-orm';

import type { Transaction } from '../../db/client.ts';
import { addresses } from '../../db/schema/places.ts';
import { getHouseNumberKeys } from './house-numbers.ts';

type Address = typeof addresses.$inferSelect;

/** For each street, the addresses with the most specific key of `houseNumber` that it has. */
export async function findAddresses(
  snapshot: Transaction,
  streetIds: number[],
  houseNumber: string,
): Promise<Address[]> {
  const keys = getHouseNumberKeys(houseNumber);
  const rows = await snapshot
    .select()
    .from(addresses)
    .where(and(inArray(addresses.streetId, streetIds), inArray(addresses.numberKey, keys)));

  return streetIds.flatMap((streetId) => {
    const streetRows = rows.filter((row) => row.streetId === streetId);
    const bestKey = keys.find((key) => streetRows.some((row) => row.numberKey === key));
    return streetRows.filter((row) => row.numberKey === bestKey);
  });
}
