import { test as base, expect, type Page, type TestInfo } from '@playwright/test';

import { checkAccessibility } from './check-accessibility';
import { API_PORT } from './servers';

export { expect };

export const API_URL = `http://localhost:${API_PORT}`;

/** For `test.use`: location is granted, and the user stands near Kottbusser Tor. */
export const IN_KREUZBERG = {
  permissions: ['geolocation'],
  geolocation: { latitude: 52.4995, longitude: 13.4222 },
};

const ANIMATION_MS = 500;

function createApp(page: Page, testInfo: TestInfo, { locale = 'en', fontScale }) {
  const previewOptions = { apiPort: `${API_PORT}`, fontScale: `${fontScale}` };

  /** The text for the browser's language, for tests that run in both. */
  const translate = (english, german) => (locale.startsWith('de') ? german : english);

  return {
    translate,

    /** A fresh install. */
    async launch() {
      await page.goto(`/?${new URLSearchParams(previewOptions)}`);
    },

    /** Opens a route of src/navigation/routes.ts, with onboarding already completed. */
    async open(screen, params = {}) {
      await page.addInitScript(() => {
        localStorage.settings ??= JSON.stringify({ state: { hasOnboarded: true }, version: 1 });
      });
      await page.goto(
        `/?${new URLSearchParams({ ...previewOptions, screen, params: JSON.stringify(params) })}`,
      );
    },

    getButton: (english, german = english) =>
      page.getByRole('button', { name: translate(english, german) }),

    getText: (english, german = english) =>
      page.getByText(translate(english, german)).filter({ visible: true }),

    openTab: (english, german = english) =>
      page.getByRole('tab', { name: translate(english, german) }).click(),

    /** Makes API requests whose path starts with `pathPrefix` fail with status 502. */
    failRequests: (pathPrefix) =>
      page.route(
        (url) => url.href.startsWith(API_URL + pathPrefix),
        (route) =>
          route.fulfill({
            status: 502,
            json: { error: { code: 'UPSTREAM_ERROR', message: 'Test failure' } },
          }),
      ),

    /** Leaves API requests whose path starts with `pathPrefix` unanswered. */
    stallRequests: (pathPrefix) =>
      page.route(
        (url) => url.href.startsWith(API_URL + pathPrefix),
        () => undefined,
      ),

    /** Writes screenshots/<project>/<name>.png, and checks the screen's accessibility. */
    async capture(name, { isLoading = false } = {}) {
      if (!isLoading) await expect(page.getByRole('progressbar')).toHaveCount(0);
      await page.waitForTimeout(ANIMATION_MS);
      await page.screenshot({ path: `screenshots/${testInfo.project.name}/${name}.png` });
      await checkAccessibility(page, name);
    },
  };
}

export const test = base.extend<{ fontScale: number; app: ReturnType<typeof createApp> }>({
  fontScale: [1, { option: true }],
  app: async ({ page, locale, fontScale }, provide, testInfo) => {
    // Against `npm run dev`, a saved file would otherwise reload the page during a test.
    await page.routeWebSocket(/./, () => undefined);
    const pageErrors: string[] = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message));
    await provide(createApp(page, testInfo, { locale, fontScale }));
    expect(pageErrors).toEqual([]);
  },
});
