/** Returns the items whose text contains `substring`. */
export type SubstringSearch<Item> = (substring: string) => Item[];

function listBigrams(text: string): string[] {
  return Array.from({ length: text.length - 1 }, (_, index) => text.slice(index, index + 2));
}

/** Indexes each text by its pairs of adjacent characters, so that a search reads few of them. */
export function createSubstringSearch<Item>(
  items: Item[],
  getText: (item: Item) => string,
): SubstringSearch<Item> {
  const itemsByBigram = new Map<string, Item[]>();
  for (const item of items) {
    for (const bigram of new Set(listBigrams(getText(item)))) {
      const bigramItems = itemsByBigram.get(bigram) ?? [];
      bigramItems.push(item);
      itemsByBigram.set(bigram, bigramItems);
    }
  }

  // A text that contains `substring` also contains its rarest bigram.
  return (substring) =>
    listBigrams(substring)
      .map((bigram) => itemsByBigram.get(bigram) ?? [])
      .reduce((shortest, list) => (list.length < shortest.length ? list : shortest), items)
      .filter((item) => getText(item).includes(substring));
}
