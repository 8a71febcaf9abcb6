import type { RequestListener } from 'node:http';

import { describe, expect, it } from 'vitest';

import { startLoopbackServer } from '../support/loopback-server.ts';
import { createTestApp, TEST_ACCESS_ID } from '../support/test-app.ts';
import { advanceClock, BOARD_PATH, useTransportApp } from './support/transport-app.ts';
import { buildDeparture, buildJourney, ZOO } from './support/vbb-fixtures.ts';

const { database, createTransportApp } = useTransportApp();

function createListener(status: number, contentType: string, body: string): RequestListener {
  return (_, response) => response.writeHead(status, { 'Content-Type': contentType }).end(body);
}

const sendBoard = createListener(
  200,
  'application/json',
  JSON.stringify({ Departure: [buildDeparture()] }),
);
const sendServerError = createListener(500, 'text/plain', 'Internal Server Error');

const FAULTS: [string, RequestListener][] = [
  ['resets the connection', (request) => request.socket.resetAndDestroy()],
  ['answers 401', createListener(401, 'application/json', '{"errorCode":"API_AUTH"}')],
  ['answers 401 without a body', createListener(401, 'text/plain', '')],
  ['answers XML', createListener(400, 'application/xml', '<Error errorCode="API_PARAM"/>')],
  ['answers HTML', createListener(200, 'text/html', '<html>Maintenance</html>')],
  ['answers truncated JSON', createListener(200, 'application/json', '{"Departure":[{"na')],
  ['answers a JSON array', createListener(200, 'application/json', '[]')],
  ['answers an error with 200', createListener(200, 'application/json', '{"errorCode":"INT_ERR"}')],
  ['redirects', (_, response) => response.writeHead(302, { Location: '/other' }).end()],
  [
    'closes the connection within the body',
    (request, response) =>
      response.writeHead(200, { 'Content-Length': 999 }).write('{', () => request.socket.destroy()),
  ],
];

/** VBB uses one of `listeners` per request, and sends a board after the last. */
async function createAppWithFaults(...listeners: RequestListener[]) {
  const requests = [];
  const url = await startLoopbackServer((request, response) => {
    (listeners[requests.length] ?? sendBoard)(request, response);
    requests.push(request);
  });
  return { ...createTestApp(database, { fetch, environment: { VBB_API_URL: url } }), requests };
}

/** The error code of the first request, and the status of one after the failure has expired. */
async function requestTwice({ getJson }) {
  const failure = await getJson(BOARD_PATH);
  advanceClock(3);
  return [failure.status, failure.body.error?.code, (await getJson(BOARD_PATH)).status];
}

it('asks for JSON and gzip', async () => {
  const { getJson, requests } = await createAppWithFaults();

  await getJson(BOARD_PATH);

  expect(requests[0].headers).toMatchObject({
    accept: 'application/json',
    'accept-encoding': 'gzip',
  });
});

describe('a failing VBB', () => {
  it.each(FAULTS)('gives 502 without a retry when it %s, then recovers', async (_, listener) => {
    const app = await createAppWithFaults(listener);

    expect(await requestTwice(app)).toEqual([502, 'UPSTREAM_ERROR', 200]);
  });

  it('gives 502 after three answers with 500, then recovers', async () => {
    const app = await createAppWithFaults(sendServerError, sendServerError, sendServerError);

    expect(await requestTwice(app)).toEqual([502, 'UPSTREAM_ERROR', 200]);
  });

  it('succeeds on the second retry', async () => {
    const { getJson } = await createAppWithFaults(sendServerError, sendServerError);

    expect((await getJson(BOARD_PATH)).status).toBe(200);
  });

  it('gives 504 when it hangs before or within the body, then recovers', async () => {
    // Both cases in one test, because each waits for the full timeout.
    const apps = [
      await createAppWithFaults(() => undefined),
      await createAppWithFaults((_, response) => response.writeHead(200).write('{')),
    ];

    const results = await Promise.all(apps.map(requestTwice));

    expect(results).toEqual(apps.map(() => [504, 'UPSTREAM_TIMEOUT', 200]));
  });
});

describe.each<[string, (url: URL) => object]>([
  [
    'an error text',
    (url) => Response.json({ errorCode: 'API_AUTH', errorText: url.href }, { status: 401 }),
  ],
  ['an error code', (url) => Response.json({ errorCode: url.href }, { status: 400 })],
  ['an HTML page', (url) => new Response(`<p>${url.href}</p>`)],
  ['a malformed record', (url) => ({ Trip: [buildJourney([{ Origin: { time: url.href } }])] })],
  ['a connection error', (url) => Promise.reject(new TypeError(`Cannot fetch ${url.href}`))],
])('when VBB quotes the URL in %s', (_, answer) => {
  it('keeps the access id and coordinates out of the log and the body', async () => {
    const { getJson, logLines } = createTransportApp(answer);

    const { body } = await getJson(`/transport/journeys?from=52.4321,13.4567&to=${ZOO}`);

    const output = JSON.stringify([body.error.message, logLines]);
    expect(output).not.toMatch(new RegExp(`${TEST_ACCESS_ID}|52\\.4321|13\\.4567`));
  });

  it('keeps the refresh token out of the log and the body', async () => {
    const { refreshJourney, logLines } = createTransportApp(answer);

    const { body } = await refreshJourney('departAt.0.any.SECRETCONTEXT');

    expect(JSON.stringify([body.error.message, logLines])).not.toContain('SECRETCONTEXT');
  });
});
