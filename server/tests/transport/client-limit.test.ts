import { describe, expect, it } from 'vitest';

import { advanceClock, BOARD_PATH, useTransportApp } from './support/transport-app.ts';
import { ALEXANDERPLATZ, ZOO } from './support/vbb-fixtures.ts';

const { createTransportApp } = useTransportApp();

const CLIENT_HEADERS = { 'X-Forwarded-For': 'client-a' };
const OTHER_CLIENT_HEADERS = { 'X-Forwarded-For': 'client-b' };

function createLimitedApp(rateLimitPerMinute = '') {
  return createTransportApp(
    {},
    { RATE_LIMIT_PER_MINUTE: rateLimitPerMinute, TRUSTED_PROXY_COUNT: '1' },
  );
}

/** One request a minute, so that each misses the cache and none exceeds the per-minute limit. */
async function sendRequests(app, count: number, path: string, init: RequestInit = {}) {
  const responses = [];
  while (responses.length < count) {
    responses.push(await app.getJson(path, { headers: CLIENT_HEADERS, ...init }));
    advanceClock(60);
  }
  return responses;
}

it.each([
  [BOARD_PATH, 4, undefined],
  [`${BOARD_PATH}?limit=3`, 4, undefined],
  [`/transport/journeys?from=${ALEXANDERPLATZ}&to=${ZOO}`, 2, undefined],
  ['/transport/trips/1', 2, undefined],
  [
    '/transport/journeys/refresh',
    2,
    {
      method: 'POST',
      headers: { ...CLIENT_HEADERS, 'Content-Type': 'application/json' },
      body: JSON.stringify({ refreshToken: 'departAt.0.any.context' }),
    },
  ],
])('with a rate limit of 4, lets %s reach VBB %i times an hour', async (path, count, init) => {
  const app = createLimitedApp('4');

  await sendRequests(app, 6, path, init);

  expect(app.vbbUrls).toHaveLength(count);
});

describe('a client at its hourly limit', () => {
  async function createAppAtLimit() {
    const app = createLimitedApp('4');
    await sendRequests(app, 4, BOARD_PATH);
    return app;
  }

  it('receives 429 with the seconds until the next hour', async () => {
    const { getJson } = await createAppAtLimit();

    const { status, body, headers } = await getJson(BOARD_PATH, { headers: CLIENT_HEADERS });

    expect([status, body.error?.code, headers.get('Retry-After')]).toEqual([
      429,
      'RATE_LIMITED',
      String(56 * 60),
    ]);
  });

  it('does not pass its refusal on to a concurrent client', async () => {
    const { getJson } = await createAppAtLimit();

    const responses = await Promise.all([
      getJson(BOARD_PATH, { headers: CLIENT_HEADERS }),
      getJson(BOARD_PATH, { headers: OTHER_CLIENT_HEADERS }),
    ]);

    expect(responses.map(({ status }) => status)).toEqual([429, 200]);
  });

  it.each(['?lang=en', '?limit=3'])('still receives a cached board with %s', async (query) => {
    const { getJson } = await createAppAtLimit();
    await getJson(BOARD_PATH, { headers: OTHER_CLIENT_HEADERS });

    expect((await getJson(BOARD_PATH + query, { headers: CLIENT_HEADERS })).status).toBe(200);
  });

  it('still reaches the other services', async () => {
    const { getJson, vbbUrls } = await createAppAtLimit();

    await getJson('/transport/trips/1', { headers: CLIENT_HEADERS });

    expect(vbbUrls.at(-1).pathname).toBe('/vbb/journeyDetail');
  });

  it('is served again in the next hour', async () => {
    const { getJson } = await createAppAtLimit();

    advanceClock(56 * 60);

    expect((await getJson(BOARD_PATH, { headers: CLIENT_HEADERS })).status).toBe(200);
  });
});

it('by default leaves half of the public quota to other clients', async () => {
  const { getJson, vbbUrls } = createLimitedApp();

  await Promise.all(Array.from({ length: 310 }, (_, id) => getJson(`/transport/trips/${id}`)));

  expect(vbbUrls).toHaveLength(300);
});
