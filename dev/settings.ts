import { existsSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { OperatorError } from '../server/src/lib/errors.ts';
import { getDatabaseUrl, readEnvironment } from './server/databases.ts';

export const PROJECT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));

function getLanAddress() {
  const address = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
  if (!address) throw new OperatorError('--lan needs a network, and this machine has none.');
  return address;
}

/** Each region has a database of its own, so that switching between them needs no new seed. */
function getDatabaseName(regionFile?: string) {
  const baseName = new URL(getDatabaseUrl()).pathname.slice(1) || 'zastep_dev';
  if (!regionFile) return baseName;
  return `${baseName}_${path.basename(regionFile, '.osm.pbf').replace(/\W/g, '_').toLowerCase()}`;
}

export function loadDevSettings() {
  const { values: flags } = parseArgs({
    options: {
      lan: { type: 'boolean' },
      reset: { type: 'boolean' },
      'server-only': { type: 'boolean' },
    },
  });
  const environment = readEnvironment();
  const regionFile = environment.REGION_FILE ? path.resolve(environment.REGION_FILE) : undefined;
  if (regionFile && !existsSync(regionFile)) {
    throw new OperatorError(`REGION_FILE ${regionFile} does not exist.`);
  }
  const databaseName = getDatabaseName(regionFile);
  const publicHost = flags.lan ? getLanAddress() : 'localhost';
  const serverPort = Number(environment.PORT ?? 3000);
  const appPort = Number(environment.APP_PORT ?? 8081);
  return {
    environment,
    regionFile,
    databaseName,
    dataDirectory: path.join(PROJECT_DIRECTORY, '.data', databaseName),
    portalDirectory: path.join(
      PROJECT_DIRECTORY,
      flags['server-only'] ? 'portal/dist' : '.data/portal',
    ),
    isLanEnabled: Boolean(flags.lan),
    isServerOnly: Boolean(flags['server-only']),
    shouldReset: Boolean(flags.reset),
    listenHost: flags.lan ? '0.0.0.0' : '127.0.0.1',
    serverPort,
    serverUrl: `http://${flags.lan ? publicHost : '127.0.0.1'}:${serverPort}`,
    appPort,
    appUrl: `http://${publicHost}:${appPort}`,
  };
}

export type DevSettings = ReturnType<typeof loadDevSettings>;
