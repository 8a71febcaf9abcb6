import { createFeedPage } from 'testing/content-fixtures';

import { createHttpServices } from './http-services';

const CURSOR = '2027-01-10T09:00:00.000Z';

function createFeed(fetchResponse) {
  return createHttpServices('https://api.example.org/', fetchResponse).feed;
}

function getPage(fetchResponse) {
  return createFeed(fetchResponse).getPage(
    { lang: 'de', since: CURSOR },
    new AbortController().signal,
  );
}

function respondWith(status, body) {
  return jest.fn(async () => new Response(body, { status }));
}

it('sends only the language and the cursor', async () => {
  const fetchResponse = respondWith(200, JSON.stringify(createFeedPage()));

  await getPage(fetchResponse);

  const [[request]] = fetchResponse.mock.calls;
  expect(decodeURIComponent(request.url)).toBe(
    `https://api.example.org/feed?lang=de&since=${CURSOR}`,
  );
});

it("rejects with the server's error code", async () => {
  const body = JSON.stringify({ error: { code: 'RATE_LIMITED', message: 'Too many requests' } });

  await expect(getPage(respondWith(429, body))).rejects.toMatchObject({ code: 'RATE_LIMITED' });
});

it.each([
  ["a captive portal's HTML", 200, '<!doctype html><title>Sign in</title>'],
  ["a captive portal's JSON", 200, '{"captive":true}'],
  ['an empty body', 200, ''],
  ["a proxy's text", 502, 'Bad Gateway'],
  ['an error whose body is null', 500, 'null'],
  [
    'a page that promises more without advancing the cursor',
    200,
    JSON.stringify(createFeedPage({ cursor: CURSOR, hasMore: true })),
  ],
])('rejects %s as an invalid response', async (_description, status, body) => {
  await expect(getPage(respondWith(status, body))).rejects.toMatchObject({
    code: 'INVALID_RESPONSE',
  });
});

it('rejects a network failure as unreachable', async () => {
  const fetchResponse = () => Promise.reject(new TypeError('Network request failed'));

  await expect(getPage(fetchResponse)).rejects.toMatchObject({ code: 'UNREACHABLE' });
});

it('resolves an image path against the server', () => {
  expect(createFeed(jest.fn()).resolveImageUrl('/images/a.webp')).toBe(
    'https://api.example.org/images/a.webp',
  );
});
