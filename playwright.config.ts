import { availableParallelism } from 'node:os';

import { defineConfig, type PlaywrightTestConfig } from '@playwright/test';

import { findChromium } from './e2e/support/find-chromium';
import { API_PORT, PREVIEW_PORT, USES_DEV_SERVERS } from './e2e/support/servers';

const SERVER_TIMEOUT_MS = 10 * 60_000;

const ownServers: PlaywrightTestConfig['webServer'] = [
  {
    command: 'npm run dev:temporary --prefix server',
    env: { PORT: String(API_PORT), LOG_LEVEL: 'warn', VBB_ACCESS_ID: '' },
    url: `http://localhost:${API_PORT}/health`,
    timeout: SERVER_TIMEOUT_MS,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 20_000 },
  },
  {
    command: `expo export --platform web --no-minify --max-workers ${availableParallelism()} && sirv dist --single --quiet --port ${PREVIEW_PORT}`,
    cwd: 'dev/preview',
    env: { EXPO_OFFLINE: '1' },
    url: `http://localhost:${PREVIEW_PORT}`,
    timeout: SERVER_TIMEOUT_MS,
  },
];

const lightEnglish = {
  locale: 'en-GB',
  colorScheme: 'light',
  viewport: { width: 390, height: 844 },
} as const;
const darkGerman = {
  locale: 'de-DE',
  colorScheme: 'dark',
  viewport: { width: 320, height: 680 },
} as const;

export default defineConfig<{ fontScale: number }>({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  // The simulated timetable follows the real clock, so a row can depart during a test.
  retries: process.env.CI ? 1 : 0,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  webServer: USES_DEV_SERVERS ? [] : ownServers,
  use: {
    baseURL: `http://localhost:${PREVIEW_PORT}`,
    timezoneId: 'Europe/Berlin',
    actionTimeout: 20_000,
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-sync',
        '--disable-quic',
        // Without a graphics card, software compositing is several times faster than emulated GL.
        '--disable-gpu',
      ],
    },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts', use: lightEnglish },
    { name: 'light-en', testMatch: '*.screens.ts', use: { ...lightEnglish, deviceScaleFactor: 2 } },
    { name: 'dark-de', testMatch: '*.screens.ts', use: { ...darkGerman, deviceScaleFactor: 2 } },
    {
      name: 'large-text',
      testMatch: '*.screens.ts',
      use: { ...lightEnglish, locale: 'de-DE', fontScale: 2 },
    },
  ],
});
