import { createHash } from 'node:crypto';

import { DAY_MS } from '../../lib/durations.ts';
import type { ItemEntry } from '../publishing/content-types.ts';
import { MAX_TEASER_LENGTH } from '../publishing/field-schemas.ts';
import { DEFAULT_EVENT_DURATION_MS, type ImportedItem } from './imported-item.ts';
import { toLiteralMarkdown, toSingleLine } from './plain-text.ts';
import type { Source } from './source-list.ts';

const NEWS_RETENTION_MS = 90 * DAY_MS;

/** Official headlines are often longer than an editor's may be. */
const MAX_IMPORTED_TITLE_LENGTH = 200;
const MAX_IMPORTED_BODY_LENGTH = 4_000;
const MAX_ADDRESS_LENGTH = 200;

export function getExpiryDate({ facts: { publishedAt, startsAt, endsAt } }: ImportedItem): Date {
  if (startsAt) return endsAt ?? new Date(startsAt.getTime() + DEFAULT_EVENT_DURATION_MS);
  return new Date((publishedAt?.getTime() ?? 0) + NEWS_RETENTION_MS);
}

export function getItemId({ identity }: ImportedItem): string {
  return `import-${createHash('sha256').update(identity).digest('hex').slice(0, 24)}`;
}

/** An item without a publication date keeps that of its first import, from `publicationDates`. */
export function buildEntry(
  item: ImportedItem,
  source: Source,
  publicationDates: Map<string, Date>,
): ItemEntry {
  const id = getItemId(item);
  return {
    id,
    type: item.type,
    facts: {
      ...item.facts,
      address: toSingleLine(item.facts.address ?? '', MAX_ADDRESS_LENGTH) || undefined,
      images: [],
      sourceName: source.name,
      publishedAt: item.facts.publishedAt ?? publicationDates.get(id) ?? new Date(),
    },
    translations: {
      [source.lang]: {
        title: toSingleLine(item.title, MAX_IMPORTED_TITLE_LENGTH),
        teaser: toSingleLine(item.teaser, MAX_TEASER_LENGTH),
        body: toLiteralMarkdown(item.body, MAX_IMPORTED_BODY_LENGTH),
      },
    },
    expiresAt: getExpiryDate(item),
  };
}
