import { expect, it } from 'vitest';
import { loadConfig } from '../src/config.ts';
import { checkDatabase } from '../src/database/preflight.ts';
import { getDatabaseUrl } from '../../dev/server/databases.ts';
import { TEST_ENVIRONMENT } from './support/test-environment.ts';

it('names every missing setting in one message', () => {
  expect(() => loadConfig(TEST_ENVIRONMENT)).toThrow(
    'DATABASE_URL: is required; DATA_DIRECTORY: is required',
  );
});

it('refuses a short AUTH_SECRET', () => {
  expect(() => loadConfig({ ...TEST_ENVIRONMENT, AUTH_SECRET: 'short' })).toThrow('AUTH_SECRET');
});

it('names a database that does not exist', async () => {
  await expect(checkDatabase(getDatabaseUrl('zastep_absent'))).rejects.toThrow(
    'has no database "zastep_absent"',
  );
});
