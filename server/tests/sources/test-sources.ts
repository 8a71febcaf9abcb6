import { join } from 'node:path';

import { importSources } from '../../src/modules/sources/import-service.ts';
import { loadSources } from '../../src/modules/sources/source-list.ts';
import { useTestFeed, writeFiles } from '../support/test-content.ts';

/** `content` is written to a file that becomes the source's URL, unless `url` is given. */
type TestSource = { content?: string | Buffer } & Record<string, unknown>;

export function createRssItem({
  title = 'Neue Bänke',
  link = 'https://example.org/presse/pressemitteilung.100.php',
  pubDate = 'Sat, 09 Jan 2027 10:00:00 +0100',
  description = 'Kurz gesagt',
  extraElements = '',
} = {}): string {
  return `<item><title><![CDATA[${title}]]></title><link>${link}</link><pubDate>${pubDate}</pubDate>
    <description><![CDATA[${description}]]></description>${extraElements}</item>`;
}

export function createRss(items: string[], encoding = 'utf-8'): string {
  return `<?xml version="1.0" encoding="${encoding}"?>
    <rss version="2.0"><channel><title>Presse</title>${items.join('')}</channel></rss>`;
}

export function writeSourceList(sources: TestSource[]): string {
  const list = sources.map(({ content, ...fields }, index) => ({
    name: `Source ${index}`,
    format: 'rss',
    url: `file:source-${index}`,
    ...fields,
  }));
  const files = sources.map(({ content = '' }, index) => [`source-${index}`, content]);
  const directory = writeFiles({
    ...Object.fromEntries(files),
    'sources.yaml': JSON.stringify(list),
  });
  return join(directory, 'sources.yaml');
}

export function useTestImport() {
  const feed = useTestFeed();

  /** Returns each source's result, and all items of the feed afterwards. */
  async function runImport(sources: TestSource[], options = {}) {
    const sourceList = loadSources(writeSourceList(sources));
    const { results } = await importSources(feed.database, sourceList, {
      requestIntervalMs: 0,
      ...options,
    });
    return { results, items: (await feed.getPage()).items };
  }

  return { ...feed, runImport };
}
