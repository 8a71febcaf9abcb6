import { execFile } from 'node:child_process';

import { expect, it, vi } from 'vitest';

import { createSimulatorFetch } from '../../dev/simulator/simulator.ts';
import { startLoopbackServer } from '../support/loopback-server.ts';
import { createVbbError, useTransportApp } from './support/transport-app.ts';
import { buildDeparture } from './support/vbb-fixtures.ts';

const { databaseUrl } = useTransportApp();

const ACCESS_ID = 'secret-access-id';

/** Runs the command against the simulator, with `overrides` in place of some of its services. */
async function runCheck(overrides: Record<string, () => Response> = {}) {
  // The command's process has the real clock, and the simulator must agree with it.
  vi.useRealTimers();
  const simulatorFetch = createSimulatorFetch();
  const calledServices: string[] = [];
  const baseUrl = await startLoopbackServer(async (request, response) => {
    const url = new URL(request.url, baseUrl);
    const service = url.pathname.slice(1);
    calledServices.push(service);
    const answer = overrides[service]?.() ?? (await simulatorFetch(url));
    response.writeHead(answer.status).end(await answer.text());
  });

  const env = {
    ...process.env,
    DATABASE_URL: databaseUrl,
    VBB_ACCESS_ID: ACCESS_ID,
    VBB_API_URL: baseUrl,
  };
  const result = await new Promise<{ exitCode: unknown; output: string }>((resolve) => {
    const commandArguments = ['--import', 'tsx', 'src/cli/check-vbb.ts'];
    execFile(process.execPath, commandArguments, { env }, (error, stdout, stderr) =>
      resolve({ exitCode: error?.code ?? 0, output: stdout + stderr }),
    );
  });
  return { ...result, calledServices };
}

it('passes against the simulator with one request per service', async () => {
  const { exitCode, output, calledServices } = await runCheck();

  expect([exitCode, calledServices], output).toEqual([
    0,
    ['departureBoard', 'journeyDetail', 'trip', 'recon', 'himsearch'],
  ]);
});

it('fails and names the field of a rejected record', async () => {
  const Departure = [buildDeparture(), buildDeparture({ rtTime: 'soon' })];

  const { exitCode, output } = await runCheck({
    departureBoard: () => Response.json({ Departure }),
  });

  expect([exitCode, output]).toEqual([1, expect.stringContaining('Departure[1] rtTime')]);
});

it("fails and names VBB's error code", async () => {
  const { exitCode, output } = await runCheck({ recon: createVbbError('API_AUTH', 401) });

  expect([exitCode, output]).toEqual([1, expect.stringContaining('recon with API_AUTH')]);
});
