import { setTimeout as sleep } from 'node:timers/promises';

import { runTransaction, type Database } from '../../db/client.ts';
import { getDriverError } from '../../db/errors.ts';
import { normalizeName } from '../../lib/normalize-name.ts';
import { getPublicationDates } from '../feed/feed-service.ts';
import { removeExpiredRecords, writeRecords, type FeedChanges } from '../feed/feed-writer.ts';
import { buildRecords } from '../publishing/build-records.ts';
import { buildEntry, getExpiryDate } from './build-entry.ts';
import { downloadSource } from './download-source.ts';
import type { ImportedItem, ParsedSource } from './imported-item.ts';
import { locateItems } from './locate-items.ts';
import { parseCalendar } from './parse-calendar.ts';
import { parseFestivals } from './parse-festivals.ts';
import { parseNewsFeed } from './parse-news-feed.ts';
import type { Source } from './source-list.ts';

type SourceResult = { name: string } & (
  { changes: FeedChanges; warnings: string[] } | { error: string }
);

type ImportOptions = { timeoutMs?: number; requestIntervalMs?: number };

const MAX_ITEM_COUNT = 10_000;
/** berlin.de answers rapid requests with status 429. */
const DEFAULT_REQUEST_INTERVAL_MS = 2_000;

function parseSource(text: string, source: Source): ParsedSource {
  switch (source.format) {
    case 'rss':
      return parseNewsFeed(text, source);
    case 'ical':
      return parseCalendar(text, source);
    case 'berlin_festivals':
      return parseFestivals(text, source);
  }
}

function isCurrent(item: ImportedItem): boolean {
  const now = new Date();
  return getExpiryDate(item) > now && (item.facts.publishedAt ?? now) <= now;
}

/** Recognises the same article or event under another identity. */
function getContentKey({
  title,
  facts: { startsAt, address = '', sourceUrl },
}: ImportedItem): string {
  const context = startsAt ? `${startsAt.toISOString()} ${normalizeName(address)}` : sourceUrl;
  return `${normalizeName(title)} ${context}`;
}

/** Keeps the first of equal items. `seenKeys` carries over from earlier sources of the run. */
function removeDuplicates(items: ImportedItem[], seenKeys: Set<string>): ImportedItem[] {
  const seenIdentities = new Set<string>();
  return items.filter((item) => {
    const contentKey = getContentKey(item);
    const isDuplicate = seenIdentities.has(item.identity) || seenKeys.has(contentKey);
    seenIdentities.add(item.identity);
    seenKeys.add(contentKey);
    return !isDuplicate;
  });
}

async function importSource(
  database: Database,
  source: Source,
  text: string,
  seenKeys: Set<string>,
): Promise<SourceResult> {
  const origin = `source:${source.name}`;
  const parsed = parseSource(text, source);
  const currentItems = parsed.items.filter(isCurrent);
  if (currentItems.length > MAX_ITEM_COUNT) {
    throw new Error(`expected at most ${MAX_ITEM_COUNT} items, found ${currentItems.length}`);
  }
  const located = await locateItems(database, removeDuplicates(currentItems, seenKeys));
  const publicationDates = await getPublicationDates(database, origin);
  const entries = located.items.map((item) => buildEntry(item, source, publicationDates));
  const records = await buildRecords(database, entries);
  // A news feed shows only its latest entries, whereas an event list is complete.
  const removeAbsent = source.format !== 'rss';
  const changes = await runTransaction(database, (transaction) =>
    writeRecords(transaction, origin, records, { removeAbsent }),
  );
  return { name: source.name, changes, warnings: [...parsed.warnings, ...located.warnings] };
}

/** Imports each source in its own transaction. One that fails does not stop the others. */
export async function importSources(
  database: Database,
  sources: Source[],
  { timeoutMs, requestIntervalMs = DEFAULT_REQUEST_INTERVAL_MS }: ImportOptions = {},
): Promise<{ expiredCount: number; results: SourceResult[] }> {
  const expiredCount = await removeExpiredRecords(database);
  const seenKeys = new Set<string>();
  const requestedHosts = new Set<string>();
  const results: SourceResult[] = [];
  for (const source of sources) {
    const { host } = new URL(source.url);
    if (host && requestedHosts.has(host)) await sleep(requestIntervalMs);
    requestedHosts.add(host);
    try {
      const text = await downloadSource(source.url, timeoutMs);
      results.push(await importSource(database, source, text, seenKeys));
    } catch (error) {
      const message = error instanceof Error ? getDriverError(error).message : String(error);
      results.push({ name: source.name, error: message });
    }
  }
  return { expiredCount, results };
}
