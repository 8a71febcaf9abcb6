import { pino } from 'pino';

import { createApp } from '../../src/app.ts';
import { loadConfig, LOCAL_DATABASE_URL } from '../../src/config.ts';
import type { Database } from '../../src/db/client.ts';

export const TEST_ACCESS_ID = 'test-access-id';

type Options = { environment?: Record<string, string>; fetch?: typeof fetch };

export function createTestApp(database: Database, options: Options = {}) {
  const logLines: string[] = [];
  const app = createApp({
    config: loadConfig({
      DATABASE_URL: LOCAL_DATABASE_URL,
      VBB_ACCESS_ID: TEST_ACCESS_ID,
      VBB_API_URL: 'http://127.0.0.1/vbb',
      RATE_LIMIT_PER_MINUTE: '1000000',
      ...options.environment,
    }),
    database,
    logger: pino({}, { write: (line) => logLines.push(line) }),
    transportSource: {
      sourceName: 'Test timetable',
      fetch: options.fetch ?? (() => Promise.reject(new Error('Unexpected VBB request'))),
    },
  });

  async function getJson(path: string, init?: RequestInit) {
    const response = await app.request(path, init);
    return { status: response.status, headers: response.headers, body: await response.json() };
  }

  return { app, getJson, logLines };
}
