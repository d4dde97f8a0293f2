import { randomUUID } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import type { Executor } from '../../database/client.ts';
import { defineEvent } from '../../plugins/events.ts';
import { dataVersions } from './tables.ts';

type DataName = typeof dataVersions.$inferSelect.name;

/** Published when an import has changed what tiles, search or routes show. */
export const mapDataImportedEvent = defineEvent<{ version: string }>('mapData.imported');

/** Returns undefined before the first import. */
export async function getDataVersion(executor: Executor, name: DataName) {
  const [row] = await executor.select().from(dataVersions).where(eq(dataVersions.name, name));
  return row?.version;
}

export async function setDataVersion(executor: Executor, name: DataName, version: string) {
  await executor
    .insert(dataVersions)
    .values({ name, version })
    .onConflictDoUpdate({ target: dataVersions.name, set: { version, updatedAt: sql`now()` } });
}

/** Call this in the import's transaction. It invalidates the tile caches of all instances. */
export async function publishMapData(transaction: Executor) {
  const version = randomUUID();
  await setDataVersion(transaction, 'map', version);
  await mapDataImportedEvent.publish(transaction, { version });
}
