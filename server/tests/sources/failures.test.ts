import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

import { describe, expect, it } from 'vitest';

import { DEFAULT_SOURCES_FILE } from '../../src/cli/path-argument.ts';
import { loadSources } from '../../src/modules/sources/source-list.ts';
import { startLoopbackServer } from '../support/loopback-server.ts';
import { writeFiles } from '../support/test-content.ts';
import { createRss, createRssItem, useTestImport, writeSourceList } from './test-sources.ts';

const { runImport, runCli } = useTestImport();
const VALID_RSS = createRss([createRssItem()]);

it.each([
  ['an HTML error page', '<html><body>Wartung</body></html>'],
  ['XML that is truncated between elements', VALID_RSS.replace('</channel></rss>', '')],
  ['XML that is truncated inside an element', VALID_RSS.slice(0, 200)],
  ['an empty response', ''],
  ['only unreadable entries', createRss([createRssItem({ pubDate: 'gestern' })])],
])('fails on %s and keeps the earlier items', async (_name, content) => {
  await runImport([{ content: VALID_RSS }]);

  const { results, items } = await runImport([{ content }]);

  expect(results[0]).toHaveProperty('error');
  expect(items).toHaveLength(1);
});

it('imports the other sources when one fails', async () => {
  const { items } = await runImport([{ url: 'file:absent.xml' }, { content: VALID_RSS }]);

  expect(items).toHaveLength(1);
});

it('exits with 1 when a source fails', async () => {
  const path = writeSourceList([{ content: 'Wartung' }, { content: createRss([]) }]);

  const { exitCode, output } = await runCli('import-sources', [path]);

  expect(exitCode).toBe(1);
  expect(output).toContain('Source 0: failed');
});

describe('HTTP', () => {
  it('identifies itself', async () => {
    let userAgent;
    const url = await startLoopbackServer((request, response) => {
      userAgent = request.headers['user-agent'];
      response.end(VALID_RSS);
    });

    await runImport([{ url }]);

    expect(userAgent).toMatch(/^Spreeline\//);
  });

  it('decodes the charset of the Content-Type header', async () => {
    const url = await startLoopbackServer((_request, response) => {
      response.setHeader('Content-Type', 'text/xml; charset=ISO-8859-1');
      response.end(Buffer.from(VALID_RSS, 'latin1'));
    });

    expect((await runImport([{ url }])).items[0].title).toBe('Neue Bänke');
  });

  it('fails on an error status', async () => {
    const url = await startLoopbackServer((_request, response) =>
      response.writeHead(429).end(VALID_RSS),
    );

    expect((await runImport([{ url }])).results[0].error).toContain('429');
  });

  it('fails when the body stalls past the timeout', async () => {
    const url = await startLoopbackServer((_request, response) => response.write('<rss>'));

    expect((await runImport([{ url }], { timeoutMs: 50 })).results[0].error).toContain(
      'within 50 ms',
    );
  });

  it('fails when the decompressed body exceeds the size limit', async () => {
    const url = await startLoopbackServer((_request, response) =>
      response
        .writeHead(200, { 'Content-Encoding': 'gzip' })
        .end(gzipSync(Buffer.alloc(6_000_000))),
    );

    expect((await runImport([{ url }])).results[0].error).toContain('at most 5 MB');
  });
});

describe('sources.yaml', () => {
  it('ships a source for each of the 12 districts', () => {
    const districts = loadSources(DEFAULT_SOURCES_FILE).flatMap(({ district }) => district ?? []);

    expect(new Set(districts).size).toBe(12);
  });

  it('ships an id for each source', () => {
    expect(loadSources(DEFAULT_SOURCES_FILE).filter(({ id }) => !id)).toEqual([]);
  });

  it('reports a name that "#" would truncate', () => {
    const directory = writeFiles({
      'sources.yaml': '- name: Kiezblatt #12\n  format: rss\n  url: file:feed.xml',
    });

    expect(() => loadSources(join(directory, 'sources.yaml'))).toThrow('name: expected quotes');
  });

  it.each([
    ['an unknown format', [{ format: 'csv' }], '1.format: expected a source whose format'],
    ['an unsupported URL', [{ url: 'ftp://example.org/a' }], '1.url: expected an https:'],
    ['a repeated name', [{ name: 'A' }, { name: 'A' }], '2.name: expected a unique name'],
    ['a repeated id', [{ id: 'a' }, { id: 'a' }], '2.id: expected a unique id'],
    ['an invalid excluded URL', [{ excludedUrls: ['a'] }], '1.excludedUrls.1: expected a link'],
  ])('reports %s', (_name, sources, expectedMessage) => {
    expect(() => loadSources(writeSourceList(sources))).toThrow(expectedMessage);
  });
});
