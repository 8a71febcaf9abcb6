import { spawn } from 'node:child_process';
import { EventEmitter, once } from 'node:events';
import { Agent, get, type IncomingMessage } from 'node:http';
import { createInterface } from 'node:readline';
import { json } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';

import { beforeEach, expect, it, onTestFinished } from 'vitest';

import { disruptionPolls } from '../src/db/schema/transport.ts';
import { startLoopbackServer } from './support/loopback-server.ts';
import { TEST_ACCESS_ID } from './support/test-app.ts';
import { useTestDatabase } from './support/test-database.ts';

const ENTRY_POINT = fileURLToPath(new URL('../src/main.ts', import.meta.url));

const { database, databaseUrl } = useTestDatabase();

beforeEach(async () => {
  await database.delete(disruptionPolls);
});

async function startServerProcess(environment: Record<string, string>) {
  const child = spawn(process.execPath, ['--import', 'tsx', ENTRY_POINT], {
    env: {
      ...process.env,
      PORT: '0',
      LOG_LEVEL: 'info',
      DATABASE_URL: databaseUrl,
      VBB_ACCESS_ID: TEST_ACCESS_ID,
      VBB_API_URL: 'http://127.0.0.1/unused',
      ...environment,
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  const exit = once(child, 'exit');
  const log = createInterface(child.stdout);
  const { address, port } = JSON.parse((await once(log, 'line'))[0]);
  return { child, exit, log, address, port };
}

/** Sends SIGTERM to a server process while a keep-alive request waits for VBB's response. */
async function terminateDuringRequest() {
  const vbb = new EventEmitter();
  const vbbUrl = await startLoopbackServer((_, response) => vbb.emit('request', response));
  const { child, exit, log, port } = await startServerProcess({ VBB_API_URL: vbbUrl });

  const agent = new Agent({ keepAlive: true, maxSockets: 1 });
  async function sendRequest(path: string): Promise<number> {
    const request = get({ host: '127.0.0.1', port, path, agent });
    const [response]: IncomingMessage[] = await once(request, 'response');
    await json(response);
    return response.statusCode;
  }

  const runningRequest = sendRequest('/transport/disruptions');
  const [vbbResponse] = await once(vbb, 'request');
  child.kill('SIGTERM');
  await once(log, 'line');
  vbbResponse.end('{}');
  return { status: await runningRequest, sendRequest, exit };
}

it('listens only on HOST', async () => {
  expect((await startServerProcess({ HOST: '127.0.0.1' })).address).toBe('127.0.0.1');
});

it('listens on all interfaces without HOST, which a phone in development needs', async () => {
  expect((await startServerProcess({ HOST: '' })).address).toBeOneOf(['::', '0.0.0.0']);
});

it('finishes a running request after SIGTERM, then exits with code 0', async () => {
  const { status, exit } = await terminateDuringRequest();

  expect(status).toBe(200);
  expect(await exit).toEqual([0, null]);
});

it('serves at most one more request on a keep-alive connection after SIGTERM', async () => {
  const { sendRequest } = await terminateDuringRequest();

  const results = await Promise.allSettled([sendRequest('/health'), sendRequest('/health')]);

  expect(results[1].status).toBe('rejected');
});
