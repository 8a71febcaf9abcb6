// `npm run dev`: seeds the database, then runs the server, Metro and the preview until Ctrl-C.
// With --fakes, the app uses the fakes in this directory and needs no server.
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { networkInterfaces } from 'node:os';

import concurrently from 'concurrently';

const API_PORT = process.env.PORT || '8787';
const METRO_PORT = 8081;
const PREVIEW_PORT = 8082;

const usesFakes = process.argv.includes('--fakes');

function prepareServer(): void {
  if (!existsSync('server/node_modules')) {
    console.error('The server\'s packages are missing: run "npm ci --prefix server".');
    process.exit(1);
  }
  const { status } = spawnSync('npm run --silent dev:seed --prefix server', {
    shell: true,
    stdio: 'inherit',
  });
  if (status !== 0) process.exit(1);
}

function printAddresses(): void {
  const lanAddress = Object.values(networkInterfaces())
    .flat()
    .find((address) => address?.family === 'IPv4' && !address.internal)?.address;
  console.log(`\n  Preview  http://localhost:${PREVIEW_PORT}`);
  console.log(
    `  Phone    http://${lanAddress ?? 'localhost'}:${METRO_PORT}  (open it in the development build)`,
  );
  console.log(usesFakes ? '' : `  Server   http://localhost:${API_PORT}\n`);
}

if (!usesFakes) prepareServer();
printAddresses();

const env = {
  BROWSER: 'none',
  EXPO_OFFLINE: '1',
  EXPO_PUBLIC_API_PORT: API_PORT,
  EXPO_PUBLIC_USE_FAKES: usesFakes ? '1' : '',
};
const { result } = concurrently(
  [
    ...(usesFakes ? [] : [{ name: 'server', command: 'npm run --silent dev --prefix server' }]),
    { name: 'phone', command: `expo start dev/phone --dev-client --port ${METRO_PORT}`, env },
    { name: 'preview', command: `expo start dev/preview --web --port ${PREVIEW_PORT}`, env },
  ],
  { killOthersOn: ['success', 'failure'], prefixColors: ['auto'] },
);
result.catch(() => {
  process.exitCode = 1;
});
