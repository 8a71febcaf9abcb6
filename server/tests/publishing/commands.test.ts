import { join } from 'node:path';

import { sql } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';

import { createItem, createNewsItems, useTestFeed, writeFiles } from '../support/test-content.ts';

const { database, publish, getPage, runCli } = useTestFeed();

it('content:check prints the problems and exits with 1', async () => {
  const directory = writeFiles(createItem('news/a', { category: 'sport' }));

  const { exitCode, output } = await runCli('check-content', [directory]);

  expect(exitCode).toBe(1);
  expect(output).toContain('news/a/item.yaml: category: expected one of');
});

it('content:publish removes many items with the explicit flag', async () => {
  await publish(createNewsItems(7));

  const { output } = await runCli('publish-content', [
    writeFiles(createNewsItems(1)),
    '--allow-mass-removal',
  ]);

  expect(output).toContain('0 added, 0 changed, 6 removed');
});

it('content:publish computes opening hours in Berlin time in a UTC process', async () => {
  await runCli('publish-content', [
    writeFiles(createItem('venue/a', { openingHours: 'Mo-Fr 09:00-17:00' })),
  ]);

  const [{ openingIntervals }] = (await getPage()).items;

  const start = new Date(openingIntervals[0].start);
  expect(start.toLocaleTimeString('de', { timeZone: 'Europe/Berlin' })).toBe('09:00:00');
});

describe('a command that is killed between writing its rows and committing', () => {
  /** A trigger blocks the last statement of the write until the process has been killed. */
  async function killBeforeCommit(name: string, path: string): Promise<void> {
    await database.execute(sql`
      CREATE FUNCTION wait_for_test() RETURNS trigger LANGUAGE plpgsql
        AS 'BEGIN PERFORM pg_advisory_xact_lock(1); RETURN NEW; END';
      CREATE TRIGGER wait_for_test AFTER UPDATE OF last_updated_at ON feed_clock
        FOR EACH ROW EXECUTE FUNCTION wait_for_test()`);
    await database.transaction(async (transaction) => {
      await transaction.execute(sql`SELECT pg_advisory_xact_lock(1)`);
      const controller = new AbortController();
      const command = runCli(name, [path], controller.signal);
      await vi.waitUntil(hasBlockedWriter, { timeout: 50_000 });
      controller.abort();
      await command;
    });
    await database.execute(sql`DROP FUNCTION wait_for_test CASCADE`);
  }

  async function hasBlockedWriter(): Promise<boolean> {
    const { rows } = await database.execute(
      sql`SELECT 1 FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'advisory'`,
    );
    return rows.length > 0;
  }

  it('leaves the feed unchanged in content:publish', async () => {
    await publish(createItem('news/old'));
    const pageBefore = await getPage();

    await killBeforeCommit('publish-content', writeFiles(createNewsItems(3)));

    expect(await getPage()).toEqual(pageBefore);
  });

  it('leaves the feed unchanged in sources:import', async () => {
    await publish(createItem('news/old'), { origin: 'source:Festivals' });
    const pageBefore = await getPage();
    const directory = writeFiles({
      'sources.yaml': '- { name: Festivals, format: berlin_festivals, url: "file:all.json" }',
      'all.json': JSON.stringify({ index: [{ id: '1', bezeichnung: 'Fest', von: '01.06.2150' }] }),
    });

    await killBeforeCommit('import-sources', join(directory, 'sources.yaml'));

    expect(await getPage()).toEqual(pageBefore);
  });
});
