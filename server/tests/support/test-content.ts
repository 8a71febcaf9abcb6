import { execFile } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

import { afterEach, beforeEach, onTestFinished, vi } from 'vitest';

import { feedClock, feedRecords } from '../../src/db/schema/feed.ts';
import { loadContent } from '../../src/modules/publishing/load-content.ts';
import { publishContent } from '../../src/modules/publishing/publishing-service.ts';
import { createTestApp } from './test-app.ts';
import { useTestDatabase } from './test-database.ts';

export type Files = Record<string, string | Buffer>;

const SOURCE_FIELDS = {
  sourceName: 'Test desk',
  sourceUrl: 'https://example.org/',
  publishedAt: '2020-01-10',
};

const DEFAULT_FIELDS = {
  news: { category: 'city', ...SOURCE_FIELDS },
  venue: { category: 'culture', district: 'mitte', lat: 52.52, lng: 13.405, ...SOURCE_FIELDS },
  event: { category: 'music', ...SOURCE_FIELDS },
  history_story: { era: 'weimar', year: 1920, ...SOURCE_FIELDS },
  itinerary: { theme: 'history' },
};

export function createMarkdown(title: string, body = 'Body', extraFields = ''): string {
  return `---\ntitle: ${title}\nteaser: Teaser\n${extraFields}\n---\n${body}\n`;
}

/** The files of a valid English item at `path` ("news/id"). `fields` holds raw YAML values. */
export function createItem(path: string, fields: Record<string, unknown> = {}): Files {
  const [type, id] = path.split('/');
  const lines = Object.entries({ ...DEFAULT_FIELDS[type], ...fields })
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}: ${value}\n`);
  return { [`${path}/item.yaml`]: lines.join(''), [`${path}/en.md`]: createMarkdown(id) };
}

export function createNewsItems(count: number): Files {
  const items = Array.from({ length: count }, (_, index) => createItem(`news/item-${index}`));
  return Object.assign({}, ...items);
}

/** Returns a temporary directory, which is deleted after the test. */
export function writeFiles(files: Files): string {
  const directory = mkdtempSync(join(tmpdir(), 'spreeline-test-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  for (const [path, content] of Object.entries(files)) {
    mkdirSync(dirname(join(directory, path)), { recursive: true });
    writeFileSync(join(directory, path), content);
  }
  return directory;
}

/** A feed that is empty, with the clock at Sunday 2027-01-10 12:00 UTC, before each test. */
export function useTestFeed() {
  const { database, databaseUrl } = useTestDatabase();
  const { app, getJson } = createTestApp(database);

  async function clearFeed() {
    await database.delete(feedRecords);
    await database.delete(feedClock);
  }

  beforeEach(async () => {
    vi.useFakeTimers({ toFake: ['Date'], now: new Date('2027-01-10T12:00:00Z') });
    await clearFeed();
  });
  afterEach(() => vi.useRealTimers());

  async function publish(files: Files, options = {}) {
    return publishContent(database, await loadContent(writeFiles(files)), options);
  }

  async function getPage(query: { since?: string; lang?: string } = {}) {
    const entries = Object.entries(query).filter(([, value]) => value);
    return (await getJson(`/feed?${new URLSearchParams(entries)}`)).body;
  }

  async function getItem(id: string, lang = 'en') {
    const { items, itineraries } = await getPage({ lang });
    return [...items, ...itineraries].find((item) => item.id === id);
  }

  /** Runs a file of src/cli in its own process, in UTC and on the real clock. */
  function runCli(name: string, args: string[], signal?: AbortSignal) {
    const env = { ...process.env, DATABASE_URL: databaseUrl, TZ: 'UTC' };
    const nodeArguments = ['--import', 'tsx', `src/cli/${name}.ts`, ...args];
    return new Promise<{ exitCode: number | null; output: string }>((resolve) => {
      const options = { env, signal, killSignal: 'SIGKILL' as const };
      const child = execFile(process.execPath, nodeArguments, options, (_error, stdout, stderr) =>
        resolve({ exitCode: child.exitCode, output: stdout + stderr }),
      );
    });
  }

  return { database, app, getJson, clearFeed, publish, getPage, getItem, runCli };
}
