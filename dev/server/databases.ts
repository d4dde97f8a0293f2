import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { loadDatabaseConfig } from '../../server/src/config.ts';
import { createDatabase } from '../../server/src/database/client.ts';

const DEFAULT_DATABASE_URL = 'postgres://postgres@127.0.0.1:5432';
const ENV_FILE = new URL('../../.env', import.meta.url);

/** The process environment, with `.env` supplying what it lacks. */
export function readEnvironment(): Record<string, string | undefined> {
  const fileVariables = existsSync(ENV_FILE) ? parseEnv(readFileSync(ENV_FILE, 'utf8')) : {};
  return { ...fileVariables, ...process.env };
}

/** Returns DATABASE_URL, with its database replaced if `databaseName` is given. */
export function getDatabaseUrl(databaseName?: string) {
  const config = loadDatabaseConfig({
    DATABASE_URL: readEnvironment().DATABASE_URL || DEFAULT_DATABASE_URL,
  });
  const url = new URL(config.DATABASE_URL);
  if (databaseName) url.pathname = databaseName;
  return url.href;
}

export const getMaintenanceDatabaseUrl = () => getDatabaseUrl('postgres');

function runMaintenanceQuery(text: string, values?: string[]) {
  const pool = createDatabase(getMaintenanceDatabaseUrl()).$client;
  return pool.query(text, values).finally(() => pool.end());
}

export async function createDatabaseIfAbsent(name: string, templateName = 'template0') {
  const existing = await runMaintenanceQuery('select from pg_database where datname = $1', [name]);
  if (existing.rowCount) return;
  await runMaintenanceQuery(`create database "${name}" template "${templateName}" encoding 'UTF8'`);
}

export async function dropDatabase(name: string) {
  await runMaintenanceQuery(`drop database if exists "${name}" with (force)`);
}
