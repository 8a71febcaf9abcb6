import { Hono } from 'hono';
import { cors } from 'hono/cors';

import { createApp } from '../src/app.ts';
import { loadConfig } from '../src/config.ts';
import { createDependencies, runServer } from '../src/server.ts';
import { createSimulatorFetch } from './simulator/simulator.ts';

const SIMULATOR_DEFAULTS = { VBB_QUOTA_MULTIPLIER: '1000000', RATE_LIMIT_PER_MINUTE: '1000000' };

/** The browser preview runs on another port of this computer. */
const PREVIEW_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

/** The production app with the VBB simulator, unless VBB_ACCESS_ID is set, and with CORS. */
export async function runDevServer(databaseUrl: string): Promise<void> {
  const isSimulated = !process.env.VBB_ACCESS_ID;
  const config = loadConfig({
    ...(isSimulated && SIMULATOR_DEFAULTS),
    ...process.env,
    VBB_ACCESS_ID: process.env.VBB_ACCESS_ID || 'simulator',
    DATABASE_URL: databaseUrl,
  });
  const dependencies = createDependencies(
    config,
    isSimulated ? { sourceName: 'Demo timetable', fetch: createSimulatorFetch() } : undefined,
  );

  const app = new Hono()
    .use(
      cors({
        origin: (origin) => (PREVIEW_ORIGIN.test(origin) ? origin : undefined),
        exposeHeaders: ['Retry-After'],
      }),
    )
    .mount('/', createApp(dependencies).fetch, { replaceRequest: false });
  await runServer(app.fetch, dependencies);
}
