/** With E2E_DEV_SERVERS=1 the tests use a running `npm run dev` and start nothing themselves. */
export const USES_DEV_SERVERS = process.env.E2E_DEV_SERVERS === '1';

const firstPort = Number(process.env.E2E_PORT ?? 8788);

export const API_PORT = USES_DEV_SERVERS ? 8787 : firstPort;
export const PREVIEW_PORT = USES_DEV_SERVERS ? 8082 : firstPort + 1;
