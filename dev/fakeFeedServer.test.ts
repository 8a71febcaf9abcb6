import { createFakeFeedServer } from './fakeFeedServer';

function requestPage(switches, lang = 'en') {
  return createFakeFeedServer(switches).getPage({ lang }, new AbortController().signal);
}

afterEach(() => jest.useRealTimers());

it('serves an untranslated item in its own language', async () => {
  const { items } = await requestPage({}, 'en');

  expect(items.filter((item) => item.lang === 'de').map((item) => item.id)).toEqual([
    'fake-repair-cafe',
  ]);
});

it('keeps its event in the future', async () => {
  jest.useFakeTimers({ now: Date.parse('2030-06-01T12:00:00Z'), advanceTimers: true });

  const { items } = await requestPage({});

  expect(items.find((item) => item.type === 'event').startsAt).toBe('2030-06-02T18:00:00.000Z');
});

it('fails with the 500 switch', async () => {
  await expect(requestPage({ failure: '500' })).rejects.toThrow('status 500');
});

it('runs into the timeout of ten seconds with the timeout switch', async () => {
  jest.useFakeTimers();
  const error = requestPage({ failure: 'timeout' }).catch((reason) => reason);

  await jest.advanceTimersByTimeAsync(10_000);

  expect(await error).toMatchObject({ code: 'TIMEOUT' });
});
