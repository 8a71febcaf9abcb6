import { expect, it } from 'vitest';

import { DEFAULT_CONTENT_DIRECTORY } from '../../src/cli/path-argument.ts';
import { ERAS, VENUE_SUBCATEGORIES } from '../../src/modules/feed/taxonomy.ts';
import { loadContent } from '../../src/modules/publishing/load-content.ts';

const { entries } = await loadContent(DEFAULT_CONTENT_DIRECTORY);

function listFacts(type) {
  return entries.filter((entry) => entry.type === type).map((entry) => entry.facts);
}

it('has venues in every category', () => {
  const categories = new Set(listFacts('venue').map((facts) => facts.category));

  expect(categories).toEqual(new Set(Object.keys(VENUE_SUBCATEGORIES)));
});

it('has stories in every era', () => {
  expect(new Set(listFacts('history_story').map((facts) => facts.era))).toEqual(new Set(ERAS));
});

it.each(['event', 'weekend_pick', 'essential', 'itinerary'])(
  'has an undated %s, which never expires',
  (type) => {
    expect(listFacts(type).filter((facts) => !facts.startsAt)).not.toHaveLength(0);
  },
);

it('has distinct first images within each list', () => {
  const venues = listFacts('venue');
  const lists = {
    ...Object.fromEntries(
      Object.keys(VENUE_SUBCATEGORIES).map((category) => [
        category,
        venues.filter((facts) => facts.category === category),
      ]),
    ),
    essentials: listFacts('essential'),
    weekend: [
      ...listFacts('event'),
      ...listFacts('weekend_pick'),
      ...venues.filter((facts) => facts.category === 'culture'),
    ],
  };

  for (const [listName, items] of Object.entries(lists)) {
    const files = items.map((facts) => facts.images[0]?.file);
    const duplicateFiles = files.filter((file, index) => files.indexOf(file) !== index);

    expect(duplicateFiles, `duplicate first images in list "${listName}"`).toEqual([]);
  }
});
