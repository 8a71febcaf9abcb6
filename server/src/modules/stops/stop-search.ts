import { desc } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';

import type { Database } from '../../db/client.ts';
import { stops } from '../../db/schema/stops.ts';
import { createSubstringSearch, type SubstringSearch } from './bigram-index.ts';
import {
  parseQuery,
  rateMatch,
  rateTypoMatch,
  toSearchableName,
  type SearchableName,
} from './name-matching.ts';
import { toStop, type StopRow } from './stop-row.ts';
import type { Stop } from './stops-schemas.ts';

const RESULT_COUNT = 10;
const MIN_MATCH_COUNT_WITHOUT_TYPOS = 3;
const INDEX_TTL_MS = 5 * 60_000;

/** `rowIndex` orders entries of equal score. */
type IndexEntry = SearchableName & { row: StopRow; rowIndex: number };
type StopIndex = { entryCount: number; findContaining: SubstringSearch<IndexEntry> };

/** A stop of an interchange is listed only under a name of its own, and only once. */
async function loadIndex(database: Database): Promise<StopIndex> {
  // PostgreSQL sorts nulls first in descending order, so an interchange precedes its stops.
  const rows = await database
    .select()
    .from(stops)
    .orderBy(desc(stops.parentStopId), desc(stops.weight), stops.stopId);
  const entries = new Map<string, IndexEntry>();
  for (const [rowIndex, row] of rows.entries()) {
    const key = `${row.parentStopId ?? row.stopId} ${row.searchName}`;
    if (!entries.has(key)) entries.set(key, { row, rowIndex, ...toSearchableName(row.searchName) });
  }
  const findContaining = createSubstringSearch([...entries.values()], (entry) => entry.indexText);
  return { entryCount: entries.size, findContaining };
}

function rankMatches(candidates: IndexEntry[], rate: (name: SearchableName) => number): StopRow[] {
  return candidates
    .map((entry) => ({ entry, factor: rate(entry) }))
    .filter(({ factor }) => factor > 0)
    .map(({ entry: { row, rowIndex }, factor }) => ({ row, rowIndex, score: factor * row.weight }))
    .sort((first, second) => second.score - first.score || first.rowIndex - second.rowIndex)
    .slice(0, RESULT_COUNT)
    .map(({ row }) => row);
}

/**
 * Searches a copy of the table in memory, because trigrams miss typos in short names ("Tgeel").
 * A running server picks up a new import within INDEX_TTL_MS.
 */
export function createStopSearch(database: Database): (text: string) => Promise<Stop[]> {
  const indexCache = new LRUCache<'index', StopIndex>({
    max: 1,
    ttl: INDEX_TTL_MS,
    allowStale: true,
    fetchMethod: () => loadIndex(database),
  });

  return async (text) => {
    const query = parseQuery(text);
    if (query.words.length === 0) return [];
    const { entryCount, findContaining } = await indexCache.forceFetch('index');
    if (entryCount === 0) indexCache.clear();

    const matches = rankMatches(findContaining(query.wordStart), (name) => rateMatch(name, query));
    const typoMatches =
      matches.length < MIN_MATCH_COUNT_WITHOUT_TYPOS
        ? rankMatches([...new Set(query.halves.flatMap(findContaining))], (name) =>
            rateTypoMatch(name, query),
          )
        : [];
    return [...new Set([...matches, ...typoMatches])].slice(0, RESULT_COUNT).map(toStop);
  };
}
