import { describe, expect, it } from 'vitest';

import { loadConfig, loadDatabaseUrl } from '../src/config.ts';
import { connectDatabase } from '../src/db/client.ts';
import { createTestApp } from './support/test-app.ts';
import { useTestDatabase } from './support/test-database.ts';

const { database } = useTestDatabase();

describe('health', () => {
  it('answers 200 while PostgreSQL is reachable', async () => {
    const { body } = await createTestApp(database).getJson('/health');

    expect(body).toEqual({ status: 'ok' });
  });

  it('answers 503 while PostgreSQL is unreachable', async () => {
    const closedDatabase = connectDatabase('postgres://127.0.0.1/unused');
    await closedDatabase.$client.end();

    const { status, body } = await createTestApp(closedDatabase).getJson('/health');

    expect([status, body.error.code]).toEqual([503, 'DATABASE_UNAVAILABLE']);
  });
});

it('answers an unknown route with a JSON error', async () => {
  const { status, body } = await createTestApp(database).getJson('/unknown');

  expect([status, body.error.code]).toEqual([404, 'NOT_FOUND']);
});

it('logs the route pattern without the query string', async () => {
  const { getJson, logLines } = createTestApp(database);

  await getJson('/health?lat=52.5219');

  expect(JSON.parse(logLines[0])).toMatchObject({ route: '/health', status: 200 });
  expect(logLines.join()).not.toContain('52.5219');
});

describe('rate limit', () => {
  async function getStatuses(environment, forwardedAddresses) {
    const { getJson } = createTestApp(database, {
      environment: { RATE_LIMIT_PER_MINUTE: '1', ...environment },
    });
    const statuses = [];
    for (const address of forwardedAddresses) {
      const response = await getJson('/unknown', { headers: { 'X-Forwarded-For': address } });
      statuses.push(response.status);
    }
    return statuses;
  }

  it('answers 429 with Retry-After above the limit', async () => {
    const { getJson } = createTestApp(database, { environment: { RATE_LIMIT_PER_MINUTE: '1' } });
    await getJson('/unknown');

    const { status, headers } = await getJson('/unknown');

    expect([status, headers.get('Retry-After')]).toEqual([429, '60']);
  });

  it('gives journey searches a twentieth of the limit', async () => {
    const { getJson } = createTestApp(database, { environment: { RATE_LIMIT_PER_MINUTE: '20' } });
    await getJson('/transport/journeys');

    expect((await getJson('/transport/journeys')).status).toBe(429);
  });

  it('ignores forwarded addresses without a configured proxy', async () => {
    expect(await getStatuses({}, ['client-a', 'client-b'])).toEqual([404, 429]);
  });

  it('counts the address that the trusted proxy appended', async () => {
    const addresses = ['client-a', 'client-b', 'forged, client-a'];

    expect(await getStatuses({ TRUSTED_PROXY_COUNT: '1' }, addresses)).toEqual([404, 404, 429]);
  });
});

describe('configuration', () => {
  it('names every missing variable', () => {
    expect(() => loadConfig({})).toThrow(/DATABASE_URL.*VBB_ACCESS_ID/);
  });

  it('has no default database in production', () => {
    expect(() => loadDatabaseUrl({ NODE_ENV: 'production' })).toThrow(/DATABASE_URL/);
  });
});

it.each([
  '/transport/stops?query=alex',
  '/transport/stops/nearby?lat=52.52&lng=13.405',
  '/places?lat=52.52&lng=13.405&radius=500&category=cafe',
  '/places/search?query=oranien',
])('keeps %s out of HTTP caches', async (path) => {
  const { status, headers } = await createTestApp(database).getJson(path);

  expect([status, headers.get('Cache-Control')]).toEqual([200, 'no-store']);
});
