import { setTimeout as delay } from 'node:timers/promises';

import fc from 'fast-check';
import { expect, it } from 'vitest';

import { feedRecords } from '../../src/db/schema/feed.ts';
import { writeRecords } from '../../src/modules/feed/feed-writer.ts';
import { createItem, createMarkdown, useTestFeed, type Files } from '../support/test-content.ts';

const { database, clearFeed, publish, getPage } = useTestFeed();

/** Applies pages as the app does. */
function createReader(lang: string) {
  const titlesById = new Map<string, string>();
  let since: string | undefined;

  async function readPage(): Promise<boolean> {
    const page = await getPage({ since, lang });
    for (const item of page.items) titlesById.set(item.id, item.title);
    for (const id of page.removedIds) titlesById.delete(id);
    since = page.cursor;
    return page.hasMore;
  }

  async function readAllPages(): Promise<void> {
    if (await readPage()) await readAllPages();
  }

  return { titlesById, readPage, readAllPages };
}

async function runPublisher(origin: string, commitDelayMs: number): Promise<void> {
  for (let round = 0; round < 6; round++) {
    // Each round removes 30 records, changes 30, leaves 30 unchanged and adds 30.
    const records = Array.from({ length: 90 }, (_, index) => {
      const id = `${origin}-${round * 30 + index}`;
      return { id, kind: 'item', en: { id, title: index < 30 ? 'changed' : 'added' } };
    });
    await database.transaction(async (transaction) => {
      await writeRecords(transaction, origin, records, { removeAbsent: true });
      await delay(commitDelayMs);
    });
  }
}

it('leaves a paging reader equal to the database after concurrent publishers', async () => {
  const reader = createReader('en');
  let isPublishing = true;
  const publishers = Array.from({ length: 8 }, (_, index) =>
    runPublisher(`desk${index}`, index * 4),
  );
  const publishing = Promise.all(publishers).finally(() => (isPublishing = false));

  while (isPublishing) await reader.readPage();
  await publishing;
  await reader.readAllPages();

  const liveRows = (await database.select().from(feedRecords)).filter((row) => row.en);
  expect(liveRows).toHaveLength(8 * 90);
  expect(reader.titlesById).toEqual(new Map(liveRows.map((row) => [row.id, row.en.title])));
});

const idArbitrary = fc.constantFrom('a', 'b', 'c', 'd');
const titleArbitrary = fc.constantFrom('One', 'Two', 'Three');
const actionArbitrary = fc.oneof(
  fc.record({ type: fc.constant('publish'), id: idArbitrary, title: titleArbitrary }),
  fc.record({ type: fc.constant('translate'), id: idArbitrary, title: titleArbitrary }),
  fc.record({ type: fc.constant('remove'), id: idArbitrary }),
  fc.record({ type: fc.constant('read page') }),
);

type Titles = { en: string; de?: string };

function createFiles(titlesById: Map<string, Titles>): Files {
  const items = [...titlesById].map(([id, { en, de }]) => ({
    ...createItem(`news/${id}`),
    [`news/${id}/en.md`]: createMarkdown(en),
    ...(de && { [`news/${id}/de.md`]: createMarkdown(`${de} (de)`) }),
  }));
  return Object.assign({}, ...items);
}

it('leaves a reader equal to the content after any sequence of edits and syncs', async () => {
  const property = fc.asyncProperty(
    fc.array(actionArbitrary, { maxLength: 20, size: 'max' }),
    async (actions) => {
      await clearFeed();
      const reader = createReader('de');
      const content = new Map<string, Titles>();

      for (const { type, id, title } of actions) {
        if (type === 'publish') content.set(id, { en: title });
        if (type === 'translate' && content.has(id)) content.get(id).de = title;
        if (type === 'remove') content.delete(id);
        if (type === 'read page') await reader.readPage();
        else await publish(createFiles(content));
      }
      await reader.readAllPages();

      const expectedTitles = [...content].map(([id, { en, de }]) => [id, de ? `${de} (de)` : en]);
      expect(reader.titlesById).toEqual(new Map(expectedTitles));
    },
  );

  await fc.assert(property, { seed: 4, numRuns: 25 });
});

it('leaves a reader equal to the content when edits interrupt a sync between two pages', async () => {
  const buildRecords = (indices: number[], title: string) =>
    indices.map((index) => ({ id: `${index}`, kind: 'item', en: { id: `${index}`, title } }));
  const write = (records) =>
    database.transaction((transaction) =>
      writeRecords(transaction, 'desk', records, { removeAbsent: true }),
    );
  const allIndices = Array.from({ length: 700 }, (_, index) => index);
  const subsetArbitrary = fc.subarray(allIndices, { minLength: 400 });

  const property = fc.asyncProperty(
    fc.array(subsetArbitrary, { minLength: 1, maxLength: 3 }),
    async (subsets) => {
      await clearFeed();
      const reader = createReader('en');
      let records = buildRecords(allIndices, 'initial');
      await write(records);

      for (const [revision, indices] of subsets.entries()) {
        await reader.readPage();
        records = buildRecords(indices, `revision ${revision}`);
        await write(records);
      }
      await reader.readAllPages();

      expect(reader.titlesById).toEqual(new Map(records.map(({ id, en }) => [id, en.title])));
    },
  );

  await fc.assert(property, { seed: 4, numRuns: 4 });
});
