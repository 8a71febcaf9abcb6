import { z } from 'zod';

import { ApiError } from '../../../lib/errors.ts';

/** Receives the path and cause of each rejected record, never its values. */
export type ReportProblem = (problem: string) => void;

/** A record passed its schema but lacks something that the mapper needs. */
export class MappingError extends Error {}

function describeRejection(error: unknown): string {
  if (error instanceof MappingError) return error.message;
  if (!(error instanceof z.ZodError)) throw error;
  return error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`).join('; ');
}

/**
 * Maps each record of a response's list. `mapRecord` returns undefined to leave a record out, and
 * throws to reject it. Fails if all are rejected, since an empty list would mean "no service".
 */
export function mapRecords<Result>(
  listName: string,
  records: unknown,
  mapRecord: (record: unknown) => Result | undefined,
  reportProblem: ReportProblem,
): Result[] {
  if (records === undefined) return [];
  if (!Array.isArray(records)) {
    throw new ApiError('UPSTREAM_ERROR', `VBB's ${listName} is not an array`);
  }

  let rejectedCount = 0;
  const results = records.flatMap((record, index) => {
    try {
      return mapRecord(record) ?? [];
    } catch (error) {
      reportProblem(`${listName}[${index}] ${describeRejection(error)}`);
      rejectedCount += 1;
      return [];
    }
  });
  if (rejectedCount > 0 && results.length === 0) {
    throw new ApiError('UPSTREAM_ERROR', `VBB's ${listName} has no usable record`);
  }
  return results;
}

export function removeDuplicates<Item>(items: Item[], getKey: (item: Item) => string): Item[] {
  return [...new Map(items.map((item) => [getKey(item), item])).values()];
}
