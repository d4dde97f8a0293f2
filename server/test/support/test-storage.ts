import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { inject } from 'vitest';
import {
  createDatabaseIfAbsent,
  dropDatabase,
  getDatabaseUrl,
} from '../../../dev/server/databases.ts';

/** An empty, migrated database and an empty data directory. */
export async function createTestStorage() {
  const templateName = inject('templateDatabaseName');
  const databaseName = `${templateName}_${randomBytes(4).toString('hex')}`;
  await createDatabaseIfAbsent(databaseName, templateName);
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'zastep-test-'));
  return {
    config: { DATABASE_URL: getDatabaseUrl(databaseName), DATA_DIRECTORY: dataDirectory },
    async remove() {
      await dropDatabase(databaseName);
      await rm(dataDirectory, { recursive: true, force: true });
    },
  };
}
