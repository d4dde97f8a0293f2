import { randomBytes } from 'node:crypto';
import type { TestProject } from 'vitest/node';
import {
  createDatabaseIfAbsent,
  dropDatabase,
  getDatabaseUrl,
  getMaintenanceDatabaseUrl,
} from '../../../dev/server/databases.ts';
import { migrateDatabase } from '../../src/database/migrations.ts';
import { checkDatabase } from '../../src/database/preflight.ts';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseName: string;
  }
}

/** Migrates one template database, which each test file clones. */
export default async function createTemplateDatabase(project: TestProject) {
  const name = `zastep_test_${randomBytes(4).toString('hex')}`;
  await checkDatabase(getMaintenanceDatabaseUrl());
  await createDatabaseIfAbsent(name);
  await migrateDatabase(getDatabaseUrl(name));
  project.provide('templateDatabaseName', name);
  return () => dropDatabase(name);
}
