import { DAY_MS } from '@/lib/berlin-time';
import type { FeedService } from '@/services/feed-service';
import { createHttpServices } from '@/services/http/http-services';

import fixture from './fakeFeed.json';

const FAKE_API_URL = 'https://feed.invalid';
const CURSOR = new Date(0).toISOString();
const DATE_FIELDS = ['publishedAt', 'updatedAt', 'startsAt', 'endsAt'];

/** Read at each request, so a caller can change them while the app runs. */
export type FakeFeedSwitches = {
  delayMs?: number;
  /** "500" answers with that status; "timeout" never answers. */
  failure?: '500' | 'timeout';
};

type Translations<Text> = { en?: Text; de?: Text };

function localize<Text>({ en, de, ...facts }: Translations<Text>, lang: 'en' | 'de'): object {
  const availableLang = { en, de }[lang] ? lang : en ? 'en' : 'de';
  return { ...facts, ...{ en, de }[availableLang], lang: availableLang };
}

/** Moves the fixture's dates forward by whole days, so that its news and events stay current. */
function serializePage(lang: 'en' | 'de'): string {
  const shiftMs = Math.floor((Date.now() - Date.parse(fixture.writtenAt)) / DAY_MS) * DAY_MS;
  const itemDefaults = { ...fixture.itemDefaults, updatedAt: fixture.writtenAt };
  const page = {
    items: fixture.items.map((item) => ({ ...itemDefaults, ...localize(item, lang) })),
    itineraries: fixture.itineraries.map((itinerary) => localize(itinerary, lang)),
    removedIds: [],
    feedId: 'fake',
    cursor: CURSOR,
    hasMore: false,
  };
  return JSON.stringify(page, (key, value) =>
    DATE_FIELDS.includes(key) ? new Date(Date.parse(value) + shiftMs).toISOString() : value,
  );
}

function waitForResponse(switches: FakeFeedSwitches, signal: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    signal.addEventListener('abort', () => reject(new Error('The request was aborted')));
    if (switches.failure !== 'timeout') setTimeout(resolve, switches.delayMs ?? 0);
  });
}

/** The production HTTP adapter above a `fetch` that serves the sample feed in fakeFeed.json. */
export function createFakeFeedServer(switches: FakeFeedSwitches = {}): FeedService {
  const fetchFixture: typeof fetch = async (input) => {
    const request = new Request(input);
    await waitForResponse(switches, request.signal);
    if (switches.failure === '500') return new Response('Internal Server Error', { status: 500 });
    return new Response(serializePage(request.url.includes('lang=de') ? 'de' : 'en'));
  };
  return createHttpServices(FAKE_API_URL, fetchFixture).feed;
}
