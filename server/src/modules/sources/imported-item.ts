import { HOUR_MS } from '../../lib/durations.ts';
import type { ItemEntry, ItemFacts } from '../publishing/content-types.ts';

/** A longer field of a source is cut before it is processed. */
export const MAX_FIELD_LENGTH = 10_000;

/** How long an event without an end stays in the feed. */
export const DEFAULT_EVENT_DURATION_MS = 3 * HOUR_MS;

/** One entry of a source. All text is plain text, of any length. */
export type ImportedItem = {
  /** Stays the same when the source corrects the entry. */
  identity: string;
  type: Extract<ItemEntry['type'], 'news' | 'event'>;
  title: string;
  teaser: string;
  body: string;
  facts: Omit<ItemFacts, 'images' | 'sourceName' | 'publishedAt'> & { publishedAt?: Date };
};

export type ParsedSource<Item = ImportedItem> = {
  items: Item[];
  /** One message for each entry that could not be read. */
  warnings: string[];
};

/**
 * Skips an entry for which `parseEntry` throws. If that is every entry, the source has changed
 * its format, and fails as a whole so that its earlier items stay.
 */
export function parseEntries<Entry, Item>(
  entries: Entry[],
  parseEntry: (entry: Entry) => Item[],
): ParsedSource<Item> {
  const warnings: string[] = [];
  const items = entries.flatMap((entry, index) => {
    try {
      return parseEntry(entry);
    } catch (error) {
      warnings.push(
        `entry ${index + 1} skipped: ${error instanceof Error ? error.message : error}`,
      );
      return [];
    }
  });
  if (entries.length > 0 && warnings.length === entries.length) {
    throw new Error(`no entry could be read (${warnings[0]})`);
  }
  return { items, warnings };
}
