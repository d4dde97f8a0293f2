import { setTimeout } from 'node:timers/promises';
import { getTableName, sql } from 'drizzle-orm';
import type { Executor } from '../../database/client.ts';
import { getErrorCode } from '../../lib/errors.ts';
import * as tables from '../geodata/tables.ts';

/** The import fills copies of the tables here while the server reads the originals. */
export const STAGING_SCHEMA = 'osm_import';

const LOCK_NOT_AVAILABLE = '55P03';
const LOCK_TIMEOUT_MS = 250;
const LOCK_ATTEMPT_COUNT = 240;

const TABLE_NAMES = [
  tables.osmRoads,
  tables.osmBuildings,
  tables.osmAreas,
  tables.osmWaterways,
  tables.osmCoastlines,
  tables.osmRailways,
  tables.osmBoundaries,
  tables.osmLocalities,
  tables.osmAddresses,
  tables.osmStations,
  tables.mapFeatures,
].map(getTableName);

export async function dropStagingTables(database: Executor) {
  await database.execute(sql.raw(`drop schema if exists ${STAGING_SCHEMA} cascade`));
}

/** The copies have no indexes yet: building them after loading is faster. */
export async function createStagingTables(database: Executor) {
  await dropStagingTables(database);
  const statements = TABLE_NAMES.map(
    (name) =>
      `create table ${STAGING_SCHEMA}.${name} (like public.${name} including all excluding indexes)`,
  );
  await database.execute(sql.raw([`create schema ${STAGING_SCHEMA}`, ...statements].join(';')));
}

async function indexStagingTable(database: Executor, name: string) {
  const { rows } = await database.execute<{ indexdef: string }>(
    sql`select indexdef from pg_indexes where schemaname = 'public' and tablename = ${name}`,
  );
  const statements = rows.map((row) => row.indexdef.replace(' public.', ` ${STAGING_SCHEMA}.`));
  await database.execute(sql.raw([...statements, `analyze ${STAGING_SCHEMA}.${name}`].join(';')));
}

/** Repeats the index definitions of the live tables, names included. */
export async function indexStagingTables(database: Executor) {
  await Promise.all(TABLE_NAMES.map((name) => indexStagingTable(database, name)));
}

/** Makes unqualified table names resolve to the staging tables until the transaction ends. */
export async function selectStagingTables(transaction: Executor) {
  await transaction.execute(
    sql`select set_config('search_path', ${STAGING_SCHEMA} || ',' || current_setting('search_path'), true)`,
  );
}

/**
 * Replaces the live tables; commit right after it. New readers queue behind a waiting DROP, so it
 * times out early and retries instead of stalling the map behind one slow query.
 */
export async function publishStagingTables(transaction: Executor) {
  const statements = [
    `set local lock_timeout = ${LOCK_TIMEOUT_MS}`,
    `drop table ${TABLE_NAMES.map((name) => `public.${name}`).join(', ')}`,
    ...TABLE_NAMES.map((name) => `alter table ${STAGING_SCHEMA}.${name} set schema public`),
  ];
  for (let attempt = 1; ; attempt++) {
    try {
      await transaction.transaction((savepoint) =>
        savepoint.execute(sql.raw(statements.join(';'))),
      );
      return;
    } catch (error) {
      if (getErrorCode(error) !== LOCK_NOT_AVAILABLE || attempt === LOCK_ATTEMPT_COUNT) throw error;
      await setTimeout(4 * LOCK_TIMEOUT_MS);
    }
  }
}
