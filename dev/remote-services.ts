import { createHttpServices } from '@/services/http/http-services';
import type { RemoteServices } from '@/services/services';

import { createFakeFeedServer, type FakeFeedSwitches } from './fakeFeedServer';
import { fakePlaces } from './fakePlaces';
import { fakeTransport } from './fakeTransport';

function createFakes(): RemoteServices {
  const feed = createFakeFeedServer({
    delayMs: Number(process.env.EXPO_PUBLIC_FAKE_FEED_DELAY_MS ?? 0),
    failure: process.env.EXPO_PUBLIC_FAKE_FEED_FAILURE as FakeFeedSwitches['failure'],
  });
  return { transport: fakeTransport, places: fakePlaces, feed };
}

/** The production HTTP adapters against the development server, or the fakes of `dev:fakes`. */
export function createDevRemoteServices(
  host: string,
  port = process.env.EXPO_PUBLIC_API_PORT ?? '8787',
): RemoteServices {
  return process.env.EXPO_PUBLIC_USE_FAKES
    ? createFakes()
    : createHttpServices(`http://${host}:${port}`, fetch);
}
