import { setTimeout as sleep } from 'node:timers/promises';

import { runTransaction, type Database } from '../../db/client.ts';
import { getDriverError } from '../../db/errors.ts';
import { normalizeName } from '../../lib/normalize-name.ts';
import { getPublicationDates } from '../feed/feed-service.ts';
import { removeExpiredRecords, writeRecords, type FeedChanges } from '../feed/feed-writer.ts';
import { buildRecords } from '../publishing/build-records.ts';
import { loadNearestStationFinder } from '../stops/nearby-stops.ts';
import { buildEntry, getExpiryDate, getItemId } from './build-entry.ts';
import { joinSplitCharacters } from './calendar-occurrences.ts';
import { decodeDownload, downloadSource, type Download } from './download-source.ts';
import type { ImportedItem, ParsedSource } from './imported-item.ts';
import { locateItems } from './locate-items.ts';
import { parseCalendar } from './parse-calendar.ts';
import { parseFestivals } from './parse-festivals.ts';
import { parseNewsFeed } from './parse-news-feed.ts';
import {
  createExclusionTest,
  removeExcludedItems,
  removeUnlistedSources,
  type ExclusionTest,
} from './remove-items.ts';
import {
  assignSourceIds,
  findUnlistedSources,
  getOrigin,
  listStoredSources,
  type StoredSource,
} from './source-ids.ts';
import type { ListedSource, Source } from './source-list.ts';

type SourceResult = { name: string } & (
  { changes: FeedChanges; warnings: string[] } | { error: string }
);

type ImportOptions = {
  timeoutMs?: number;
  requestIntervalMs?: number;
  /** Ids of sources that are no longer listed, whose items are to be removed. */
  removedSourceIds?: string[];
};

type ImportResult = {
  results: SourceResult[];
  removedCounts: { expired: number; excluded: number; unlisted: number };
  /** Their items stay in the feed, because they may belong to another list. */
  unlistedSources: StoredSource[];
};

type ImportRun = {
  isExcluded: ExclusionTest;
  /** The content keys of the items that earlier sources of the run have written. */
  writtenKeys: Set<string>;
};

const MAX_ITEM_COUNT = 10_000;
/** berlin.de answers rapid requests with status 429. */
const DEFAULT_REQUEST_INTERVAL_MS = 2_000;

function parseSource(download: Download, source: Source): ParsedSource {
  switch (source.format) {
    case 'rss':
      return parseNewsFeed(decodeDownload(download), source);
    case 'ical':
      return parseCalendar(
        decodeDownload({ ...download, bytes: joinSplitCharacters(download.bytes) }),
        source,
      );
    case 'berlin_festivals':
      return parseFestivals(decodeDownload(download), source);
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

/** Keeps the first of equal items, unless an earlier source has written it. */
function keepFirstOccurrences(items: ImportedItem[], writtenKeys: Set<string>): ImportedItem[] {
  const seenIdentities = new Set<string>();
  const seenKeys = new Set(writtenKeys);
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
  download: Download,
  { isExcluded, writtenKeys }: ImportRun,
): Promise<SourceResult> {
  const origin = getOrigin(source.id);
  const parsed = parseSource(download, source);
  const currentItems = parsed.items.filter(isCurrent);
  if (currentItems.length > MAX_ITEM_COUNT) {
    throw new Error(`expected at most ${MAX_ITEM_COUNT} items, found ${currentItems.length}`);
  }
  const allowedItems = currentItems.filter(({ facts }) => !isExcluded(facts.sourceUrl));
  const uniqueItems = keepFirstOccurrences(allowedItems, writtenKeys);
  const located = await locateItems(database, uniqueItems);
  const publicationDates = await getPublicationDates(database, origin);
  const entries = located.items.map((item) => buildEntry(item, source, publicationDates));
  const records = buildRecords(entries, await loadNearestStationFinder(database));
  // A news feed shows only its latest entries, whereas an event list is complete.
  const removeAbsent = source.format !== 'rss';
  const keptItems = new Set(uniqueItems);
  const obsoleteIds = new Set(currentItems.filter((item) => !keptItems.has(item)).map(getItemId));
  const changes = await runTransaction(database, (transaction) =>
    writeRecords(transaction, origin, records, { removeAbsent, obsoleteIds }),
  );
  // A conflicting item is left to the source that owns it, which may come later in the list.
  const conflictingIds = new Set(changes.conflictingIds);
  for (const item of located.items) {
    if (!conflictingIds.has(getItemId(item))) writtenKeys.add(getContentKey(item));
  }
  return { name: source.name, changes, warnings: [...parsed.warnings, ...located.warnings] };
}

/** Imports each source in its own transaction. One that fails does not stop the others. */
export async function importSources(
  database: Database,
  listedSources: ListedSource[],
  {
    timeoutMs,
    requestIntervalMs = DEFAULT_REQUEST_INTERVAL_MS,
    removedSourceIds = [],
  }: ImportOptions = {},
): Promise<ImportResult> {
  const storedSources = await listStoredSources(database);
  const sources = assignSourceIds(listedSources, storedSources);
  const unlistedSources = findUnlistedSources(sources, storedSources);
  const run = { isExcluded: createExclusionTest(sources), writtenKeys: new Set<string>() };
  const removedCounts = {
    unlisted: await removeUnlistedSources(database, removedSourceIds, unlistedSources),
    excluded: await removeExcludedItems(database, sources, run.isExcluded),
    expired: await removeExpiredRecords(database),
  };
  const requestedHosts = new Set<string>();
  const results: SourceResult[] = [];
  for (const source of sources) {
    const { host } = new URL(source.url);
    if (host && requestedHosts.has(host)) await sleep(requestIntervalMs);
    requestedHosts.add(host);
    try {
      const download = await downloadSource(source.url, timeoutMs);
      results.push(await importSource(database, source, download, run));
    } catch (error) {
      const message = error instanceof Error ? getDriverError(error).message : String(error);
      results.push({ name: source.name, error: message });
    }
  }
  return {
    results,
    removedCounts,
    unlistedSources: unlistedSources.filter(({ id }) => !removedSourceIds.includes(id)),
  };
}
