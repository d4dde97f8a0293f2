import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';
import type { StorageConfig } from '../../config.ts';
import { createDatabase, type Database } from '../../database/client.ts';
import { checkDatabase } from '../../database/preflight.ts';
import { OperatorError } from '../../lib/errors.ts';
import { type Progress, silentProgress } from './progress.ts';
import { resolveSource } from './source.ts';
import { ImportSummary } from './summary.ts';

const MAX_CONNECTION_COUNT = 16;

export interface ImportContext {
  config: StorageConfig;
  database: Database;
  /** The local source file. A downloaded one keeps the file name of its URL. */
  filePath: string;
  /** For temporary files. It is removed after the import. */
  workDirectory: string;
  progress: Progress;
  summary: ImportSummary;
}

/** Throws an OperatorError for an invalid file, and leaves the database unchanged then. */
export type Importer = (context: ImportContext) => Promise<void>;

async function withImportLock<Result>(database: Database, run: () => Promise<Result>) {
  const client = await database.$client.connect();
  try {
    const { rows } = await client.query<{ isLocked: boolean }>(
      `select pg_try_advisory_lock(hashtext('import')) as "isLocked"`,
    );
    if (!rows[0]?.isLocked) throw new OperatorError('Another import is running. Wait for it.');
    return await run().finally(() => client.query('select pg_advisory_unlock_all()'));
  } finally {
    client.release();
  }
}

/** Also removes what an interrupted import left in the directory. */
async function withWorkDirectory<Result>(
  dataDirectory: string,
  run: (workDirectory: string) => Promise<Result>,
) {
  const workDirectory = path.join(dataDirectory, 'import');
  await rm(workDirectory, { recursive: true, force: true });
  await mkdir(workDirectory, { recursive: true });
  try {
    return await run(workDirectory);
  } finally {
    await rm(workDirectory, { recursive: true, force: true });
  }
}

/** Runs one import at a time. `source` is a file path or an HTTP URL. */
export async function runImport(
  importer: Importer,
  source: string,
  config: StorageConfig,
  progress: Progress = silentProgress,
) {
  await checkDatabase(config.DATABASE_URL);
  const database = createDatabase(config.DATABASE_URL, { max: MAX_CONNECTION_COUNT });
  const summary = new ImportSummary();
  try {
    await withImportLock(database, () =>
      withWorkDirectory(config.DATA_DIRECTORY, async (workDirectory) => {
        const filePath = await resolveSource(source, workDirectory, progress);
        await importer({ config, database, filePath, workDirectory, progress, summary });
      }),
    );
    progress.finish();
    return summary;
  } finally {
    await database.$client.end();
  }
}
