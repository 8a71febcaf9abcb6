import { writeFile } from 'node:fs/promises';

import { pino } from 'pino';

import { createApp } from '../src/app.ts';
import { loadConfig, LOCAL_DATABASE_URL } from '../src/config.ts';
import { connectDatabase } from '../src/db/client.ts';

// The pool connects lazily, and this route uses neither PostgreSQL nor VBB.
const app = createApp({
  config: loadConfig({ DATABASE_URL: LOCAL_DATABASE_URL, VBB_ACCESS_ID: 'unused' }),
  database: connectDatabase(LOCAL_DATABASE_URL),
  logger: pino({ level: 'silent' }),
  transportSource: { sourceName: 'unused', fetch: () => Promise.reject(new Error('unused')) },
});
const response = await app.request('/openapi.json');
const document: unknown = await response.json();
await writeFile(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(document, null, 2)}\n`,
);
