import { existsSync } from 'node:fs';
import path from 'node:path';

if (existsSync('.env')) process.loadEnvFile('.env');

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const E2E_PORT = Number(process.env.E2E_PORT ?? 3100);

/** With E2E_REUSE_DEV=1 the tests drive a running `npm run dev` and start nothing. */
export const reusesDevServers = Boolean(process.env.E2E_REUSE_DEV);

/** Each Playwright worker has a server of its own, so parallel tests share no sample data. */
export function getApiPort(workerIndex: number): number {
  return reusesDevServers ? Number(process.env.PORT ?? 3000) : E2E_PORT + 2 * workerIndex;
}

const API_PORT = getApiPort(Number(process.env.TEST_PARALLEL_INDEX ?? 0));
export const APP_PORT = reusesDevServers ? Number(process.env.APP_PORT ?? 8081) : E2E_PORT + 1;
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const APP_URL = `http://localhost:${APP_PORT}`;

export function getE2eDatabaseUrl(apiPort: number): string {
  const url = new URL(process.env.DATABASE_URL || 'postgres://postgres@127.0.0.1:5432');
  url.pathname = `zastep_e2e_${apiPort}`;
  return url.href;
}

/** Returns undefined when there is none, which selects the browser that Playwright installs. */
export function findChromium(): string | undefined {
  const candidates = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) => CHROMIUM_NAMES.map((name) => path.join(directory, name)));
  return process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
}
