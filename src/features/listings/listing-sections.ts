import { getDistanceFromUser } from '@/features/content/content-distance';
import type { ContentSummary } from '@/features/content/content-summary';
import type { ScheduleLine } from '@/features/content/schedule-line';
import { uniqueBy } from '@/lib/collections';
import type { Point } from '@/lib/geo';

export type ListingRow = {
  item: ContentSummary;
  /** Replaces the item's dates or current opening state. */
  scheduleLine?: ScheduleLine;
};

export type ListingSection = {
  key: string;
  title?: string;
  subtitle?: string;
  /** Shows the rows as large cards that scroll sideways. */
  isCarousel?: boolean;
  rows: ListingRow[];
};

/** Rows without a position come last. */
export function sortByDistance(rows: ListingRow[], position: Point): ListingRow[] {
  const getDistance = ({ item }: ListingRow): number =>
    getDistanceFromUser(item, position) ?? Number.MAX_SAFE_INTEGER;
  return [...rows].sort((first, second) => getDistance(first) - getDistance(second));
}

/** An item that is listed on several days is returned once. */
export function getListedItems(sections: ListingSection[]): ContentSummary[] {
  const items = sections.flatMap((section) => section.rows.map((row) => row.item));
  return uniqueBy(items, (item) => item.id);
}
