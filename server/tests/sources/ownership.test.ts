import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { describe, expect, it, vi } from 'vitest';

import { createItem, writeFiles } from '../support/test-content.ts';
import { createRss, createRssItem, useTestImport, writeSourceList } from './test-sources.ts';

const { runImport, runCli, publish, getPage } = useTestImport();

const LINK = 'https://example.org/presse/pressemitteilung.100.php';
const EMPTY_FEED = createRss([]);
const FESTIVALS = JSON.stringify({ index: [{ id: '1', bezeichnung: 'Fest', von: '01.06.2150' }] });
const CALENDAR = `BEGIN:VCALENDAR
BEGIN:VEVENT
UID:a
SUMMARY:Konzert
URL:https://example.org/konzert
DTSTART:21500601T180000Z
END:VEVENT
END:VCALENDAR`;

function createFeed(fields = {}): string {
  return createRss([createRssItem({ link: LINK, ...fields })]);
}

describe.each([
  ['rss', createFeed()],
  ['ical', CALENDAR],
  ['berlin_festivals', FESTIVALS],
])('a source in the format %s keeps its items', (format, content) => {
  it('with an id, when its name and URL change', async () => {
    const before = await runImport([{ id: 'a', name: 'Old', format, content }]);

    const { items } = await runImport([{ id: 'a', name: 'New', format, content }]);

    expect(items).toMatchObject([{ id: before.items[0].id, sourceName: 'New' }]);
  });

  it('without an id, when its name changes', async () => {
    const url = pathToFileURL(join(writeFiles({ feed: content }), 'feed')).href;
    const before = await runImport([{ name: 'Old', format, url }]);

    const { items } = await runImport([{ name: 'New', format, url }]);

    expect(items).toMatchObject([{ id: before.items[0].id, sourceName: 'New' }]);
  });

  it('without an id, when its URL changes', async () => {
    const before = await runImport([{ format, content }]);
    const url = pathToFileURL(join(writeFiles({ moved: content }), 'moved')).href;

    const { results, items } = await runImport([{ format, url }]);

    expect([items, results[0].changes.conflictingIds]).toEqual([before.items, []]);
  });
});

it('keeps two sources with the same URL and no id apart', async () => {
  const { items } = await runImport([
    { format: 'ical', content: CALENDAR },
    { format: 'ical', url: 'file:source-0' },
  ]);

  expect(items).toMatchObject([{ sourceName: 'Source 0' }]);
});

describe('an article that the second source imported first', () => {
  it('takes a correction that both sources carry', async () => {
    await runImport([{ content: EMPTY_FEED }, { content: createFeed() }]);
    const content = createFeed({ title: 'Korrektur' });

    const { items } = await runImport([{ content }, { content }]);

    expect(items).toMatchObject([{ title: 'Korrektur', sourceName: 'Source 1' }]);
  });

  it('is listed once when the first source carries it under another guid', async () => {
    const [first, second] = ['a', 'b'].map((guid) => ({
      content: createFeed({ link: 'https://example.org/1', extraElements: `<guid>${guid}</guid>` }),
    }));
    await runImport([{ content: EMPTY_FEED }, second]);

    expect((await runImport([first, second])).items).toHaveLength(1);
  });

  it('is printed as a conflict of the first source', async () => {
    vi.useRealTimers();
    const content = createFeed({ pubDate: new Date().toUTCString() });
    const { items } = await runImport([{ content: EMPTY_FEED }, { content }]);

    const { output } = await runCli('import-sources', [
      writeSourceList([{ content }, { content }]),
    ]);

    expect(output).toContain(`Source 0: skipped, because another source has them: ${items[0].id}`);
  });
});

describe('excludedUrls', () => {
  it.each([
    ['still lists it', createFeed()],
    ['no longer lists it', EMPTY_FEED],
    ['fails', 'Wartung'],
  ])('writes a tombstone for an item when its source %s', async (_name, content) => {
    await runImport([{ content: createFeed() }]);
    const { items, cursor } = await getPage();

    await runImport([{ content, excludedUrls: [LINK] }]);

    expect(await getPage({ since: cursor })).toMatchObject({
      items: [],
      removedIds: [items[0].id],
    });
  });

  it('keeps the items with other links', async () => {
    await runImport([{ content: createFeed() }]);

    const { items } = await runImport([
      { content: EMPTY_FEED, excludedUrls: [LINK.replace('100', '101')] },
    ]);

    expect(items).toHaveLength(1);
  });

  it('keeps another source from importing the article under another path', async () => {
    const link = 'https://www.example.org/sen/pressemitteilung.100.php';

    const { items } = await runImport([
      { content: createFeed(), excludedUrls: [LINK] },
      { content: createFeed({ link }) },
    ]);

    expect(items).toEqual([]);
  });
});

describe('the items of a source that is no longer listed', () => {
  async function runWithoutSource(flags: string[]) {
    await runImport([{ id: 'gone', name: 'Gone', format: 'ical', content: CALENDAR }]);
    const path = writeSourceList([{ content: EMPTY_FEED }]);
    const { exitCode, output } = await runCli('import-sources', [path, ...flags]);
    return { exitCode, output, items: (await getPage()).items };
  }

  it('are kept and reported', async () => {
    const { output, items } = await runWithoutSource([]);

    expect(items).toHaveLength(1);
    expect(output).toContain('--remove-source gone');
  });

  it("are removed by --remove-source, and the editors' items stay", async () => {
    await publish(createItem('news/a'));

    const { items } = await runWithoutSource(['--remove-source', 'gone']);

    expect(items).toMatchObject([{ id: 'a' }]);
  });

  it('are kept when --remove-source names an unknown id', async () => {
    const { exitCode, items } = await runWithoutSource(['--remove-source', 'typo']);

    expect([exitCode, items.length]).toEqual([1, 1]);
  });
});
