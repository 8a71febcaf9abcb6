import type { ContentImage } from '@/api/types';

type Illustrated = { images: ContentImage[] };

export function getPosterUrl(item: Illustrated | undefined): string | undefined {
  return item?.images[0]?.url;
}

/** Keeps the order, except that an item waits while it would repeat the poster before it. */
export function separateEqualPosters<Item extends Illustrated>(items: Item[]): Item[] {
  const remainingItems = [...items];
  const result: Item[] = [];
  while (remainingItems.length > 0) {
    const previousUrl = getPosterUrl(result.at(-1));
    const index = remainingItems.findIndex((item) => getPosterUrl(item) !== previousUrl);
    result.push(...remainingItems.splice(Math.max(index, 0), 1));
  }
  return result;
}

/** Sorts by id, which is equal in both languages, and starts at `offset` modulo the length. */
export function rotateItems<Item extends { id: string }>(items: Item[], offset: number): Item[] {
  const sortedItems = [...items].sort((first, second) => (first.id < second.id ? -1 : 1));
  const index = offset % items.length;
  return [...sortedItems.slice(index), ...sortedItems.slice(0, index)];
}
