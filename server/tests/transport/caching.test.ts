import { gunzipSync } from 'node:zlib';

import { describe, expect, it } from 'vitest';

import { terminateNextConnection } from '../support/lost-connection.ts';
import {
  advanceClock,
  BOARD_PATH,
  createVbbError,
  JOURNEYS_PATH,
  useTransportApp,
} from './support/transport-app.ts';
import { buildDeparture, buildJourneyDetail } from './support/vbb-fixtures.ts';

const { database, createTransportApp } = useTransportApp();

const Departure = ['12:05:00', '12:10:00', '12:15:00'].map((time) =>
  buildDeparture({ time, cancelled: true }),
);

describe.each([
  `${BOARD_PATH}?lang=de`,
  `${BOARD_PATH}?limit=3`,
  JOURNEYS_PATH,
  '/transport/trips/1',
])('%s', (path) => {
  it('shares one VBB request between concurrent clients', async () => {
    const { getJson, vbbUrls } = createTransportApp(buildJourneyDetail());

    await Promise.all(Array.from({ length: 20 }, () => getJson(path)));

    expect(vbbUrls).toHaveLength(1);
  });

  it.each([
    [24, 1],
    [26, 2],
  ])('after %i s has made %i VBB requests', async (seconds, requestCount) => {
    const { getJson, vbbUrls } = createTransportApp(buildJourneyDetail());
    await getJson(path);

    advanceClock(seconds);
    await getJson(path);

    expect(vbbUrls).toHaveLength(requestCount);
  });

  it('forbids HTTP caching', async () => {
    const { headers } = await createTransportApp(buildJourneyDetail()).getJson(path);

    expect(headers.get('Cache-Control')).toBe('no-store');
  });
});

it('returns the same cancellations and fetchedAt on a cache hit', async () => {
  const { getJson } = createTransportApp({ Departure });
  const first = await getJson(BOARD_PATH);

  advanceClock(10);

  expect((await getJson(BOARD_PATH)).body).toEqual(first.body);
});

it('counts the duration of a slow VBB request towards the age', async () => {
  const { getJson, vbbUrls } = createTransportApp(() => {
    advanceClock(9);
    return { Departure };
  });
  await getJson(BOARD_PATH);

  advanceClock(17);
  await getJson(BOARD_PATH);

  expect(vbbUrls).toHaveLength(2);
});

it('caches each language separately', async () => {
  const { getJson, vbbUrls } = createTransportApp();

  await getJson(`${BOARD_PATH}?lang=en`);
  await getJson(`${BOARD_PATH}?lang=de`);

  expect(vbbUrls.map((url) => url.searchParams.get('lang'))).toEqual(['en', 'de']);
});

it('serves a card and a board from one VBB request', async () => {
  const { getJson, vbbUrls } = createTransportApp({ Departure });

  const board = await getJson(`${BOARD_PATH}?lang=en`);
  const card = await getJson(`${BOARD_PATH}?lang=en&limit=2`);

  expect([card.body.departures.length, board.body.departures.length, vbbUrls.length]).toEqual([
    2, 3, 1,
  ]);
});

it('answers with the error instead of an expired board', async () => {
  const answers = [() => ({ Departure }), createVbbError('API_AUTH', 401)];
  const { getJson } = createTransportApp(() => answers.shift()());
  await getJson(BOARD_PATH);

  advanceClock(26);

  expect((await getJson(BOARD_PATH)).status).toBe(502);
});

it.each([
  [1, 1],
  [3, 2],
])('%i s after a failure has made %i VBB requests', async (seconds, requestCount) => {
  const { getJson, vbbUrls } = createTransportApp(createVbbError('API_AUTH', 401));
  await getJson(BOARD_PATH);

  advanceClock(seconds);
  await getJson(BOARD_PATH);

  expect(vbbUrls).toHaveLength(requestCount);
});

it.each([BOARD_PATH, JOURNEYS_PATH, '/transport/trips/1', '/transport/disruptions'])(
  'does not cache a lost database connection for %s',
  async (path) => {
    const { getJson } = createTransportApp(buildJourneyDetail());
    terminateNextConnection(database);

    const statuses = [(await getJson(path)).status, (await getJson(path)).status];

    expect(statuses).toEqual([503, 200]);
  },
);

describe('compression', () => {
  function requestBoard(acceptEncoding: string) {
    const headers = { 'Accept-Encoding': acceptEncoding };
    return createTransportApp({ Departure }).app.request(BOARD_PATH, { headers });
  }

  it('sends gzip to a client that accepts it', async () => {
    const response = await requestBoard('br, gzip');

    const board = JSON.parse(gunzipSync(await response.arrayBuffer()).toString());
    expect([response.headers.get('Content-Encoding'), board.departures.length]).toEqual([
      'gzip',
      3,
    ]);
  });

  it('sends plain JSON to a client that refuses gzip', async () => {
    const response = await requestBoard('gzip;q=0');

    expect((await response.json()).departures).toHaveLength(3);
  });
});
