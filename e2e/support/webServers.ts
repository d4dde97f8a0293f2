import { APP_PORT, APP_URL, getApiPort, getE2eDatabaseUrl, reusesDevServers } from './environment';

const PREVIEW_DIRECTORY = 'dev/app/dist';
const START_TIMEOUT_MS = 600_000;

const frontendServer = {
  command: `npm run build:portal && expo export --platform web dev/app && sirv ${PREVIEW_DIRECTORY} --single --quiet --port ${APP_PORT}`,
  env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', HOST: 'localhost', PORT: String(APP_PORT) },
  url: APP_URL,
  timeout: START_TIMEOUT_MS,
};

function createApiServer(port: number) {
  return {
    command: 'tsx dev/start.ts --server-only --reset',
    env: { PORT: String(port), DATABASE_URL: getE2eDatabaseUrl(port) },
    url: `http://127.0.0.1:${port}/health`,
    timeout: START_TIMEOUT_MS,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 5000 } as const,
  };
}

/** Playwright starts them in order, so the portal is built before an API server serves it. */
export function createWebServers(workerCount: number) {
  if (reusesDevServers) return [];
  const apiPorts = Array.from({ length: workerCount }, (_, index) => getApiPort(index));
  return [frontendServer, ...apiPorts.map(createApiServer)];
}
