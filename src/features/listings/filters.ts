import { getItemType, type ContentSummary } from '@/features/content/content-summary';
import { getOpeningState } from '@/features/content/schedule';
import { normalizeText } from '@/lib/normalize-text';

export type Filters = {
  type?: string;
  district?: string;
  /** An item must have all of them. */
  tags: string[];
  isOpenNow: boolean;
  isNearestFirst: boolean;
};

export const NO_FILTERS: Filters = { tags: [], isOpenNow: false, isNearestFirst: false };

export function hasFilters({ type, district, tags, isOpenNow }: Filters): boolean {
  return type !== undefined || district !== undefined || tags.length > 0 || isOpenNow;
}

function isOpenAt(item: ContentSummary, instant: number): boolean {
  const { kind } = getOpeningState(item, instant);
  return kind === 'open' || kind === 'alwaysOpen';
}

// Normalised keys sort umlauts with their base letter, without Hermes's slow localeCompare.
function sortByTitle(items: ContentSummary[]): ContentSummary[] {
  return items
    .map((item) => ({ item, key: normalizeText(item.title) }))
    .sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key))
    .map(({ item }) => item);
}

/** The matching items, sorted by title. */
export function applyFilters(
  items: ContentSummary[],
  { type, district, tags, isOpenNow }: Filters,
  now: number,
): ContentSummary[] {
  return sortByTitle(
    items.filter(
      (item) =>
        (type === undefined || getItemType(item) === type) &&
        (district === undefined || item.district === district) &&
        tags.every((tag) => item.tags.includes(tag)) &&
        (!isOpenNow || isOpenAt(item, now)),
    ),
  );
}
