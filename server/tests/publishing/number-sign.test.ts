import { expect, it } from 'vitest';

import { loadContent } from '../../src/modules/publishing/load-content.ts';
import { createItem, writeFiles } from '../support/test-content.ts';

async function readFacts(fields: Record<string, string>) {
  return (await loadContent(writeFiles(createItem('venue/a', fields)))).entries[0].facts;
}

it.each([
  ['address', 'Hof #2, Oranienstraße 25'],
  ['address', 'Hof  #2'],
  ['address', '#2 Oranienstraße'],
  ['sourceName', 'Kiezblatt #12'],
  ['sourceName', 'Das "Kiezblatt" #12'],
])('reports that "#" would truncate %s: %s', async (field, value) => {
  await expect(readFacts({ [field]: value })).rejects.toThrow(
    `item.yaml: ${field}: expected quotes around a value with "#"`,
  );
});

it.each([
  ['title', 'title: Platform # 17\nteaser: A'],
  ['teaser', 'title: A\nteaser: The memorial at\n  Gleis #17'],
  ['teaser', 'title: A\nteaser: The memorial at Gleis\n  #17'],
  ['stopNotes', 'title: A\nteaser: A\nstopNotes:\n  - Gleis #17'],
  ['stopNotes', 'title: A\nteaser: A\nstopNotes:\n  - #17 is a memorial'],
])('reports that "#" would truncate %s in %j', async (field, frontMatter) => {
  const directory = writeFiles({
    ...createItem('itinerary/a', { stops: '[{ name: A, lat: 52.5, lng: 13.4, stayMinutes: 5 }]' }),
    'itinerary/a/en.md': `---\n${frontMatter}\n---\n`,
  });

  await expect(loadContent(directory)).rejects.toThrow(
    `en.md: ${field}: expected quotes around a value with "#"`,
  );
});

it.each([
  ['district', 'pankow   # one of the 12', 'pankow'],
  ['district', 'pankow # one of the 12', 'pankow'],
  ['openingHours', 'Su 10:00-18:00        # OpenStreetMap syntax', 'Su 10:00-18:00'],
  ['address', 'Hof 2  # checked in May', 'Hof 2'],
  ['address', 'Hof 2\n# checked in May', 'Hof 2'],
  ['address', '"Hof #2" # checked in May', 'Hof #2'],
  ['address', '>-\n  Hof #2', 'Hof #2'],
  ['sourceName', 'C# Berlin', 'C# Berlin'],
])('reads %s: %j as %j', async (field, value, expectedValue) => {
  expect((await readFacts({ [field]: value }))[field]).toBe(expectedValue);
});
