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

/** Moves the first `offset` items, modulo their number, to the end. */
export function rotateItems<Item>(items: Item[], offset: number): Item[] {
  const index = offset % items.length;
  return [...items.slice(index), ...items.slice(0, index)];
}
