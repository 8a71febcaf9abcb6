import { createHttpServices } from './http-services';

const context = { lang: 'de', signal: new AbortController().signal };

function createTransport(respond = async () => Response.json({ stops: [] })) {
  const fetchResponse = jest.fn(respond);
  const { transport } = createHttpServices('https://api.example.org/', fetchResponse);
  return { transport, getRequest: () => fetchResponse.mock.calls[0][0] };
}

it('rounds coordinates to four decimals', async () => {
  const { transport, getRequest } = createTransport();

  await transport.findNearbyStops({ lat: 52.499512, lng: 13.422287 }, context.signal);

  expect(getRequest().url).toBe(
    'https://api.example.org/transport/stops/nearby?lat=52.4995&lng=13.4223',
  );
});

it('sends only the ends of a journey, not their names', async () => {
  const { transport, getRequest } = createTransport();
  const from = { name: 'Home', lat: 52.499512, lng: 13.422287 };
  const to = { name: 'Alexanderplatz', stopId: '900100003', lat: 52.5215, lng: 13.4113 };

  await transport.searchJourneys({ from, to, products: [], stepFree: false }, context);

  expect(Object.fromEntries(new URL(getRequest().url).searchParams)).toEqual({
    from: '52.4995,13.4223',
    to: '900100003',
    lang: 'de',
  });
});

it('keeps a trip id inside its path segment', async () => {
  const { transport, getRequest } = createTransport();

  await transport.getTrip('2|#VN#1 /?', context);

  expect(new URL(getRequest().url).pathname).toBe('/transport/trips/2%7C%23VN%231%20%2F%3F');
});

it('sends no cookies', async () => {
  const { transport, getRequest } = createTransport();

  await transport.getDisruptions(context);

  expect(getRequest().credentials).toBe('omit');
});

it("rejects with the server's error code", async () => {
  const body = { error: { code: 'QUOTA_EXHAUSTED', message: 'Quota' } };
  const { transport } = createTransport(async () => Response.json(body, { status: 503 }));

  await expect(transport.getBoard('1', context)).rejects.toMatchObject({ code: 'QUOTA_EXHAUSTED' });
});
