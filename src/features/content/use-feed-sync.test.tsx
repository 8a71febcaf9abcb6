import { act, fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { RefreshControl } from 'react-native';
import { advanceTime, NOW, renderApp } from 'testing/render-app';

import { updateSettings, useSettings } from '@/features/settings/settings-store';
import { createHttpServices } from '@/services/http/http-services';

import { createFakeFeedServer } from '../../../dev/fakeFeedServer';

const MINUTE_MS = 60_000;
const HEADLINE = 'Sample: New footbridge opens over the canal';
const OFFLINE_BAR = 'Offline – last updated 17:42';

function createFeedWithFetch(fetchResponse) {
  return createHttpServices('https://api.example.org', fetchResponse).feed;
}

function createRespondingFeed(status, body) {
  return createFeedWithFetch(async () => new Response(body, { status }));
}

async function pullToRefresh() {
  await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  await advanceTime(100);
}

/** News after one complete sync, with its requests cleared from the spy. */
async function renderSyncedNews() {
  const app = await renderApp('News', { feed: createFakeFeedServer() });
  await screen.findByText(HEADLINE);
  await advanceTime(100);
  return { ...app, getPage: app.services.feed.getPage.mockClear() };
}

function skipMinutes(minuteCount) {
  jest.setSystemTime(Date.now() + minuteCount * MINUTE_MS);
}

describe.each([
  ['takes more than ten seconds', createFakeFeedServer({ delayMs: 10_001 })],
  ['is unreachable', createFeedWithFetch(() => Promise.reject(new TypeError('No route')))],
  ['answers 404', createRespondingFeed(404, 'Not Found')],
  ['answers 500', createFakeFeedServer({ failure: '500' })],
  ['is behind a captive portal', createRespondingFeed(200, '<html>Sign in to the Wi-Fi</html>')],
])('when the server %s', (_description, failingFeed) => {
  async function syncAgainstFailingFeed({ getPage }) {
    getPage.mockImplementation(failingFeed.getPage);
    skipMinutes(10);
    await pullToRefresh();
    await advanceTime(10_000);
  }

  it('keeps the cached news below the offline bar', async () => {
    await syncAgainstFailingFeed(await renderSyncedNews());

    expect(screen.getByText(OFFLINE_BAR)).toBeOnTheScreen();
    expect(screen.getByText(HEADLINE)).toBeOnTheScreen();
  });

  it('moves neither the cursors nor the time of the last sync', async () => {
    const app = await renderSyncedNews();
    const getSyncState = async () => ({
      cursors: await app.connection.getAllAsync('SELECT * FROM feed_cursors', []),
      lastFeedSync: useSettings.getState().lastFeedSync,
    });
    const expectedState = await getSyncState();

    await syncAgainstFailingFeed(app);

    expect(await getSyncState()).toEqual(expectedState);
  });
});

it('accepts a response that takes just under ten seconds', async () => {
  await renderApp('News', { feed: createFakeFeedServer({ delayMs: 9900 }) });

  await advanceTime(9900);

  expect(await screen.findByText(HEADLINE)).toBeOnTheScreen();
});

it('offers Retry after a first launch without a server', async () => {
  const switches = { failure: '500' };
  await renderApp('News', { feed: createFakeFeedServer(switches) });
  await screen.findByText('Not downloaded yet');

  switches.failure = undefined;
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText(HEADLINE)).toBeOnTheScreen();
});

it('syncs the current language first', async () => {
  const { services } = await renderApp('News', { settings: { language: 'de' } });
  await screen.findByText('Noch keine Meldungen');

  expect(services.feed.getPage.mock.calls.map(([query]) => query.lang)).toEqual(['de', 'en']);
});

it('answers a pull within ten minutes with "Up to date", without a request', async () => {
  const { getPage } = await renderSyncedNews();

  skipMinutes(9);
  await pullToRefresh();

  expect(screen.getByText('Up to date')).toBeOnTheScreen();
  expect(getPage).not.toHaveBeenCalled();
});

it("sends the previous page's cursor for a pull after ten minutes", async () => {
  const { getPage } = await renderSyncedNews();

  skipMinutes(10);
  await pullToRefresh();

  expect(getPage.mock.calls[0][0]).toEqual({ lang: 'en', since: '1970-01-01T00:00:00.000Z' });
});

it('makes no request for a launch within ten minutes of the last sync', async () => {
  const { services } = await renderApp('News', { settings: { lastFeedSync: NOW - MINUTE_MS } });

  expect(services.feed.getPage).not.toHaveBeenCalled();
});

it('syncs on return to the foreground', async () => {
  const { getPage, setAppState } = await renderSyncedNews();
  await setAppState('background');
  skipMinutes(10);

  await setAppState('active');
  await advanceTime(100);

  expect(getPage).toHaveBeenCalledTimes(2);
});

it('syncs on reconnect', async () => {
  const { getPage, setOnline } = await renderSyncedNews();
  await setOnline(false);
  skipMinutes(10);

  await setOnline(true);
  await advanceTime(100);

  expect(getPage).toHaveBeenCalledTimes(2);
});

it('removes the offline bar once a sync succeeds', async () => {
  const { getPage } = await renderSyncedNews();
  getPage.mockRejectedValueOnce(new Error('Test failure'));
  skipMinutes(10);
  await pullToRefresh();
  await screen.findByText(OFFLINE_BAR);

  await pullToRefresh();

  expect(screen.queryByText(/^Offline/)).not.toBeOnTheScreen();
});

it('switches the language of the news while offline', async () => {
  const { getPage, setOnline } = await renderSyncedNews();
  getPage.mockRejectedValue(new Error('Test failure'));
  await setOnline(false);

  await act(async () => updateSettings({ language: 'de' }));

  expect(await screen.findByText(/^Beispiel: Neue Fußgängerbrücke/)).toBeOnTheScreen();
});

it("downloads the stories' images for offline reading", async () => {
  const prefetch = jest.spyOn(Image, 'prefetch').mockResolvedValue(true);
  const images = [{ url: '/images/full.webp', thumbnailUrl: '/images/thumbnail.webp' }];

  await renderApp('More', { items: [{ type: 'history_story', images }] });
  await advanceTime(100);

  expect(prefetch).toHaveBeenCalledWith(['https://api.example.org/images/thumbnail.webp'], 'disk');
});
