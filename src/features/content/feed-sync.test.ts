import fc from 'fast-check';
import { createContentItem, createFeedPage } from 'testing/content-fixtures';
import { createConnection, createDatabase } from 'testing/sqlite';

import { openLocalDatabase } from '@/database/local-database';
import { MIGRATIONS } from '@/database/migrations';

import { getContentDetail, getContentSummaries, getCuratedItineraries } from './content-store';
import { getFeedPosition, storeFeedPage } from './feed-store';
import { isSyncDue, syncLanguage } from './feed-sync';

const LANGUAGES = ['en', 'de'];
const MINUTE_MS = 60_000;

describe('isSyncDue', () => {
  it.each([
    ['before the first sync', undefined, true],
    ['just under ten minutes after a sync', -10 * MINUTE_MS + 1, false],
    ['ten minutes after a sync', -10 * MINUTE_MS, true],
    ["after the phone's clock was set back", MINUTE_MS, true],
  ])('%s', (_description, lastSync, expected) => {
    expect(isSyncDue(lastSync, 0)).toBe(expected);
  });
});

describe('storeFeedPage', () => {
  it('skips an item of an unknown type and stores the others', async () => {
    const database = await createDatabase();
    const items = [{ id: 'episode', type: 'podcast' }, createContentItem({ id: 'gate' })];

    await storeFeedPage(database, 'en', createFeedPage({ items }));

    expect(await database.getAll('SELECT id FROM content_items')).toEqual([{ id: 'gate' }]);
  });

  it('stores an item that has an unknown field', async () => {
    const database = await createDatabase();
    const items = [createContentItem({ id: 'gate', audioGuide: { minutes: 4 } })];

    await storeFeedPage(database, 'en', createFeedPage({ items, announcements: [] }));

    expect(await getContentDetail(database, 'en', 'gate')).toMatchObject({ title: 'Sample item' });
  });

  it('keeps quotes, emoji and SQL in a text unchanged', async () => {
    const database = await createDatabase();
    const text = `'); DROP TABLE content_items; -- "Köpenick" \\ 🐻\n`;

    await storeFeedPage(
      database,
      'en',
      createFeedPage({ items: [createContentItem({ id: 'gate', title: text, body: text })] }),
    );

    expect(await getContentDetail(database, 'en', 'gate')).toMatchObject({
      title: text,
      body: text,
    });
  });
});

describe('syncLanguage', () => {
  async function syncPages(pages) {
    const onChanged = jest.fn();
    const getPage = async () => pages.shift() ?? Promise.reject(new Error('Test failure'));
    const context = { feed: { getPage }, database: await createDatabase(), signal: {}, onChanged };
    await syncLanguage('en', context).catch(() => undefined);
    return onChanged;
  }

  it('reports no change for an empty delta', async () => {
    expect(await syncPages([createFeedPage()])).not.toHaveBeenCalled();
  });

  it('reports the changes of the pages before a failure', async () => {
    const page = createFeedPage({ removedIds: ['gate'], hasMore: true });

    expect(await syncPages([page])).toHaveBeenCalledTimes(1);
  });
});

it('reads no body for a list', async () => {
  const connection = await createConnection();
  const database = await openLocalDatabase(connection, MIGRATIONS);
  const items = [createContentItem({ type: 'news', title: 'The title', body: 'The body' })];
  await storeFeedPage(database, 'en', createFeedPage({ items }));
  const getAll = jest.spyOn(connection, 'getAllAsync');

  await getContentSummaries(database, 'en', 'news');

  const rows = JSON.stringify(await Promise.all(getAll.mock.results.map(({ value }) => value)));
  expect(rows).toContain('The title');
  expect(rows).not.toContain('The body');
});

describe('random publishing, restored backups and interrupted syncs', () => {
  const PAGE_SIZE = 2;
  const IDS = ['a', 'b', 'c', 'd', 'e', 'f'];

  const idArbitrary = fc.constantFrom(...IDS);
  const textArbitrary = fc.string({ unit: 'grapheme' });
  const langArbitrary = fc.constantFrom(...LANGUAGES);
  const operationArbitrary = fc.oneof(
    fc.record({
      kind: fc.constantFrom('publish', 'translate'),
      id: idArbitrary,
      type: fc.constantFrom('news', 'venue', 'itinerary'),
      lang: langArbitrary,
      text: textArbitrary,
    }),
    fc.record({ kind: fc.constantFrom('remove', 'remove', 'restore'), id: idArbitrary }),
    fc.record({
      kind: fc.constant('sync'),
      lang: langArbitrary,
      fault: fc.constantFrom('network', 'abort', 'disk'),
      faultStep: fc.nat(24),
    }),
  );

  /** The server's contract: one row per id, a strictly increasing clock, and tombstones. */
  function createServer() {
    const rows = new Map();
    let clock = 0;
    let feedId = 0;

    function localize({ id, type, texts }, feedLang) {
      const lang = feedLang in texts ? feedLang : Object.keys(texts)[0];
      return { id, type, lang, teaser: texts[lang], body: texts[lang] };
    }
    const getRecords = (selectedRows, lang) =>
      selectedRows.filter((row) => row.texts).map((row) => localize(row, lang));

    return {
      apply({ kind, id, type, lang, text }) {
        // A restored backup lacks the record, and has no tombstone for it.
        if (kind === 'restore') {
          rows.delete(id);
          feedId++;
          return;
        }
        const keptTexts = kind === 'translate' ? rows.get(id)?.texts : undefined;
        const texts = kind === 'remove' ? undefined : { ...keptTexts, [lang]: text };
        rows.delete(id);
        rows.set(id, { id, type, texts, time: ++clock });
      },
      getPublishedRecords: (lang) =>
        getRecords(
          IDS.flatMap((id) => rows.get(id) ?? []),
          lang,
        ),
      getPage({ lang, since = '0' }) {
        const changedRows = [...rows.values()].filter((row) => row.time > Number(since));
        const pageRows = changedRows.slice(0, PAGE_SIZE);
        const records = getRecords(pageRows, lang);
        return {
          items: records.filter(({ type }) => type !== 'itinerary').map(createContentItem),
          itineraries: records.filter(({ type }) => type === 'itinerary'),
          removedIds: pageRows.filter((row) => !row.texts).map((row) => row.id),
          feedId: String(feedId),
          cursor: String(pageRows.at(-1)?.time ?? since),
          hasMore: changedRows.length > PAGE_SIZE,
        };
      },
    };
  }

  /** Fails at the request or SQL statement with the index `faultStep`, if the sync gets that far. */
  async function syncWithFault({ server, connection, database }, { lang, fault, faultStep }) {
    const controller = new AbortController();
    const { runAsync } = connection;
    let stepCount = 0;
    const getPage = async (query) => {
      if (fault === 'network' && stepCount++ === faultStep % 3) throw new Error('Injected fault');
      if (fault === 'abort' && stepCount++ === faultStep % 3) controller.abort();
      return server.getPage(query);
    };
    connection.runAsync = async (...parameters) => {
      if (fault === 'disk' && stepCount++ === faultStep) throw new Error('Injected fault');
      return runAsync(...parameters);
    };
    await syncLanguage(lang, {
      feed: { getPage },
      database,
      signal: controller.signal,
      onChanged: jest.fn(),
    }).catch((error) => expect(error.message).toMatch(/Injected fault|was cancelled/));
    connection.runAsync = runAsync;
  }

  async function getStoredRecords(database, feedLang) {
    const items = await Promise.all(IDS.map((id) => getContentDetail(database, feedLang, id)));
    return [...items.filter(Boolean), ...(await getCuratedItineraries(database, feedLang))]
      .map(({ id, type, lang, teaser, body }) => ({ id, type, lang, teaser, body }))
      .sort((first, second) => first.id.localeCompare(second.id));
  }

  it("ends with the phone's database equal to the server's", async () => {
    const operationsArbitrary = fc.array(operationArbitrary, { maxLength: 40, size: 'max' });
    const property = fc.asyncProperty(operationsArbitrary, async (operations) => {
      const server = createServer();
      const connection = await createConnection();
      const database = await openLocalDatabase(connection, MIGRATIONS);

      for (const operation of operations) {
        if (operation.kind !== 'sync') server.apply(operation);
        else await syncWithFault({ server, connection, database }, operation);
      }

      for (const lang of LANGUAGES) {
        await syncWithFault({ server, connection, database }, { lang });
        expect(await getStoredRecords(database, lang)).toEqual(server.getPublishedRecords(lang));
      }
    });

    await fc.assert(property, { seed: 1989, numRuns: 100 });
  });

  it('stores nothing after the sync was cancelled', async () => {
    const server = createServer();
    server.apply({ kind: 'publish', id: 'a', type: 'news', lang: 'en', text: 'A' });
    const connection = await createConnection();
    const database = await openLocalDatabase(connection, MIGRATIONS);

    await syncWithFault(
      { server, connection, database },
      { lang: 'en', fault: 'abort', faultStep: 0 },
    );

    expect(await getFeedPosition(database, 'en')).toBeUndefined();
  });
});
