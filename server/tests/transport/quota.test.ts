import { eq } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';

import { vbbRequestCounts } from '../../src/db/schema/transport.ts';
import {
  advanceClock,
  BOARD_PATH,
  createVbbError,
  JOURNEYS_PATH,
  useTransportApp,
} from './support/transport-app.ts';

const { database, createTransportApp } = useTransportApp();

const CARD_PATH = `${BOARD_PATH}?limit=3`;
const PUBLIC_HOURLY_BOARD_LIMIT = 1200;

function createLimitedApp(hourlyLimit: number, answer = {}) {
  const multiplier = hourlyLimit / PUBLIC_HOURLY_BOARD_LIMIT;
  return createTransportApp(answer, { VBB_QUOTA_MULTIPLIER: String(multiplier) });
}

/** Each request misses the cache of the one before. */
async function sendRequests(app, path: string, count: number, intervalSeconds = 30) {
  const responses = [];
  while (responses.length < count) {
    responses.push(await app.getJson(path));
    advanceClock(intervalSeconds);
  }
  return responses;
}

describe('hourly quota', () => {
  it.each([
    ['demo', 65],
    ['private', 60],
  ])('grants the %s tier %i trip lookups', async (tier, limit) => {
    const { getJson, vbbUrls } = createTransportApp({}, { VBB_TIER: tier });

    await Promise.all(Array.from({ length: 70 }, (_, id) => getJson(`/transport/trips/${id}`)));

    expect(vbbUrls).toHaveLength(limit);
  });

  it('answers 503 with the seconds until the next hour', async () => {
    const { status, headers, body } = (await sendRequests(createLimitedApp(3), BOARD_PATH, 4))[3];

    expect([status, body.error.code, headers.get('Retry-After')]).toEqual([
      503,
      'QUOTA_EXHAUSTED',
      String(3600 - 90),
    ]);
  });

  it('is available again in the next hour', async () => {
    const app = createLimitedApp(3);
    await sendRequests(app, BOARD_PATH, 4);

    advanceClock(3600);

    expect((await app.getJson(BOARD_PATH)).status).toBe(200);
  });

  it('holds across concurrent server instances', async () => {
    const apps = Array.from({ length: 20 }, () => createLimitedApp(6));

    await Promise.all(apps.map((app) => app.getJson(BOARD_PATH)));

    expect(apps.flatMap((app) => app.vbbUrls)).toHaveLength(6);
  });

  it('counts retries', async () => {
    const app = createLimitedApp(2, createVbbError('INT_ERR', 500));

    const { body } = await app.getJson(BOARD_PATH);

    expect([body.error.code, app.vbbUrls.length]).toEqual(['QUOTA_EXHAUSTED', 2]);
  });

  it('counts each access id separately', async () => {
    const simulatorEnvironment = { VBB_ACCESS_ID: 'simulator' };
    await sendRequests(createTransportApp({}, simulatorEnvironment), BOARD_PATH, 3);

    expect((await createLimitedApp(3).getJson(BOARD_PATH)).status).toBe(200);
  });

  it('counts each service separately', async () => {
    const app = createLimitedApp(3);
    await sendRequests(app, BOARD_PATH, 4);

    expect((await app.getJson(JOURNEYS_PATH)).status).toBe(200);
  });
});

describe('longer periods', () => {
  it('grants 12 times the hourly limit a day, until midnight in Berlin', async () => {
    vi.setSystemTime('2027-01-11T00:00:00+01:00');
    const app = createLimitedApp(1);

    const responses = await sendRequests(app, BOARD_PATH, 13, 3600);

    expect([app.vbbUrls.length, responses[12].headers.get('Retry-After')]).toEqual([
      12,
      String(12 * 3600),
    ]);
  });

  it('grants 20 times the daily limit a month', async () => {
    vi.setSystemTime('2027-01-01T00:00:00+01:00');
    const app = createLimitedApp(1);

    await sendRequests(app, BOARD_PATH, 21 * 12, 2 * 3600);

    expect(app.vbbUrls).toHaveLength(240);
  });

  it('grants 10 times the monthly limit a year, until New Year in Berlin', async () => {
    vi.setSystemTime('2027-12-30T20:00:00+01:00');
    const app = createLimitedApp(1);
    await sendRequests(app, BOARD_PATH, 1, 3600);
    // Sending the other 2,398 requests would take longer than the rest of this file.
    await database
      .update(vbbRequestCounts)
      .set({ requestCount: 2399 })
      .where(eq(vbbRequestCounts.period, 'year'));

    const [granted, refused] = await sendRequests(app, BOARD_PATH, 2, 3600);

    expect([granted.status, refused.status, refused.headers.get('Retry-After')]).toEqual([
      200,
      503,
      String(26 * 3600),
    ]);
  });
});

describe('station cards', () => {
  it('stop at 70%', async () => {
    const app = createLimitedApp(10);

    await sendRequests(app, CARD_PATH, 10);

    expect(app.vbbUrls).toHaveLength(7);
  });

  it('leave the other 30% to boards', async () => {
    const app = createLimitedApp(10);
    await sendRequests(app, CARD_PATH, 10);

    const responses = await sendRequests(app, BOARD_PATH, 4);

    expect(responses.map(({ status }) => status)).toEqual([200, 200, 200, 503]);
  });

  it('do not pass their refusal on to concurrent boards', async () => {
    const app = createLimitedApp(10);
    await sendRequests(app, CARD_PATH, 7);

    const responses = await Promise.all(
      [CARD_PATH, BOARD_PATH, `${BOARD_PATH}?lang=en`].map((path) => app.getJson(path)),
    );

    expect([responses.map(({ status }) => status), app.vbbUrls.length]).toEqual([
      [503, 200, 200],
      8,
    ]);
  });

  it('are served from a cached board beyond 70%', async () => {
    const app = createLimitedApp(10);
    await sendRequests(app, CARD_PATH, 7);
    await app.getJson(BOARD_PATH);

    expect((await app.getJson(CARD_PATH)).status).toBe(200);
  });
});

it("passes VBB's own quota error on as 503 with Retry-After", async () => {
  const app = createTransportApp(createVbbError('API_QUOTA'));

  const { status, headers } = await app.getJson(BOARD_PATH);

  expect([status, headers.get('Retry-After')]).toEqual([503, '60']);
});
