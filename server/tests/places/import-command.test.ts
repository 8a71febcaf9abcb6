import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFile, writeFile } from 'node:fs/promises';
import { text } from 'node:stream/consumers';

import fc from 'fast-check';
import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';

import { encodeFileBlocks, writeOsmPbf } from '../support/osm-pbf.ts';
import {
  createAddress,
  createNode,
  createStreet,
  getNames,
  REQUIRED_SHAPES,
  toElements,
  usePlacesFixture,
} from './extract-fixture.ts';

const fixture = usePlacesFixture();
const { database, databaseUrl, createPath, importFile, importShapes, writeExtract } = fixture;

const NEW_SHAPES = [createNode({ amenity: 'cafe', name: 'New' }), createAddress('Neuweg', '2')];
const OLD_NAMES = ['Old', 'Altweg 1'];

async function getVisibleNames(): Promise<string[]> {
  return getNames([...(await fixture.findNearby('cafe')), ...(await fixture.search('Altweg 1'))]);
}

function startCommand(...commandArguments: string[]) {
  return spawn(
    process.execPath,
    ['--import', 'tsx', 'src/cli/import-places.ts', ...commandArguments],
    {
      env: { ...process.env, DATABASE_URL: databaseUrl },
    },
  );
}

async function runCommand(...commandArguments: string[]) {
  const child = startCommand(...commandArguments);
  const [stdout, stderr, [exitCode]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'close'),
  ]);
  return { stdout, stderr, exitCode };
}

async function writeBytes(bytes: Buffer | string): Promise<string> {
  const path = createPath();
  await writeFile(path, bytes);
  return path;
}

beforeEach(() =>
  importShapes(createNode({ amenity: 'cafe', name: 'Old' }), createAddress('Altweg', '1')),
);

describe('places:import', () => {
  it('replaces the old data', async () => {
    await importShapes(...NEW_SHAPES);

    expect(await getVisibleNames()).toEqual(['New']);
  });

  it('prints its progress and a summary', async () => {
    const { stdout, exitCode } = await runCommand(await writeExtract(NEW_SHAPES));

    expect(exitCode).toBe(0);
    expect(stdout).toMatch(/100%.*Imported 2 places, 2 streets/s);
  });

  it('prints its usage without a file', async () => {
    expect(await runCommand()).toMatchObject({
      exitCode: 1,
      stderr: expect.stringMatching(/^Usage/),
    });
  });

  it('reports a corrupt block in one line', async () => {
    const bytes = await readFile(await writeExtract(NEW_SHAPES));
    const path = await writeBytes(bytes.fill(0, bytes.length - 20));

    expect(await runCommand(path)).toMatchObject({
      exitCode: 1,
      stderr: `${path} is truncated or corrupt: download it again.\n`,
    });
  });

  it('keeps the data of one of two concurrent imports', async () => {
    const paths = [await writeExtract(NEW_SHAPES), await writeExtract(NEW_SHAPES)];

    await Promise.all(paths.map(importFile));

    expect(getNames(await fixture.search('Neuweg 2'))).toEqual(['Neuweg 2']);
  });
});

describe('a bad file changes nothing', () => {
  async function expectRefusal(path: string, message: RegExp): Promise<void> {
    await expect(importFile(path)).rejects.toThrow(message);
    expect(await getVisibleNames()).toEqual(OLD_NAMES);
  }

  it('when it is missing', () => expectRefusal(createPath(), /no such file/));

  it('when it is empty', async () => expectRefusal(await writeBytes(''), /is empty/));

  it('when it is an HTML page', async () => {
    await expectRefusal(
      await writeBytes('<!doctype html><h1>Not Found</h1>'),
      /not an OpenStreetMap/,
    );
  });

  it('when it is cut at any byte', async () => {
    const bytes = await readFile(await writeExtract(NEW_SHAPES));

    await fc.assert(
      fc.asyncProperty(fc.integer({ min: 15, max: bytes.length - 1 }), async (length) =>
        expectRefusal(await writeBytes(bytes.subarray(0, length)), /truncated/),
      ),
      { seed: 1, numRuns: 30 },
    );
  });

  it('when it is cut between two blocks', async () => {
    const blocks = [...encodeFileBlocks(toElements([...NEW_SHAPES, ...REQUIRED_SHAPES]))];

    await expectRefusal(await writeBytes(Buffer.concat(blocks.slice(0, -1))), /no streets/);
  });

  it('when it covers another city', async () => {
    const path = createPath();
    const hamburg = { lat: 53.55, lng: 9.99 };
    const shapes = [createNode({ amenity: 'cafe' }, hamburg), createStreet('Deichweg', hamburg)];
    await writeOsmPbf(path, toElements(shapes));

    await expectRefusal(path, /no places in Berlin/);
  });

  it('when it is not sorted', async () => {
    const path = createPath();
    await writeOsmPbf(path, toElements(REQUIRED_SHAPES).reverse());

    await expectRefusal(path, /not sorted/);
  });
});

describe('an import that has written some of its tables', () => {
  /** Holds a lock on the last table that an import writes, and waits until the command needs it. */
  async function startBlockedCommand() {
    const client = await database.$client.connect();
    await client.query('BEGIN; LOCK TABLE search_terms IN SHARE MODE');
    const child = startCommand(await writeExtract(NEW_SHAPES));
    const exited = once(child, 'exit');
    onTestFinished(async () => {
      child.kill('SIGKILL');
      await exited;
      client.release(true);
    });
    await vi.waitUntil(
      async () => {
        const { rowCount } = await database.$client.query(
          "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
        );
        return rowCount;
      },
      { timeout: 30_000 },
    );
    return { client, child, exited };
  }

  it('lets the server answer from the old data', async () => {
    await startBlockedCommand();

    expect(await getVisibleNames()).toEqual(OLD_NAMES);
  });

  it('leaves the old data whole when it is killed', async () => {
    const { client, child, exited } = await startBlockedCommand();

    child.kill('SIGKILL');
    await exited;
    // The second lock is granted once PostgreSQL has ended the transaction of the import.
    await client.query('ROLLBACK; BEGIN; LOCK TABLE places IN EXCLUSIVE MODE; ROLLBACK');

    expect(await getVisibleNames()).toEqual(OLD_NAMES);
  });
});
