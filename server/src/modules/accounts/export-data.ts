import { and, eq, getTableColumns, getTableName, inArray } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { FastifyInstance } from 'fastify';
import { type Executor, requireRow } from '../../database/client.ts';
import { alarms } from '../alarms/tables.ts';
import { memberships } from '../memberships/tables.ts';
import { exportFiles } from './export-files.ts';
import { exportReferences } from './export-references.ts';
import { matchUserRows, PERSONAL_DATA_SOURCES, type PersonalDataSource } from './personal-data.ts';
import { users } from './tables.ts';

/** History is indexed by brigade or alarm, not by author, so it is reached through memberships. */
function matchOwnBrigades(executor: Executor, table: PgTable, userId: string) {
  const { brigadeId, alarmId } = getTableColumns(table);
  const brigadeIds = executor
    .select({ id: memberships.brigadeId })
    .from(memberships)
    .where(eq(memberships.userId, userId));
  const alarmIds = executor
    .select({ id: alarms.id })
    .from(alarms)
    .where(inArray(alarms.brigadeId, brigadeIds));
  if (brigadeId) return inArray(brigadeId, brigadeIds);
  return alarmId && inArray(alarmId, alarmIds);
}

function selectUserRows(executor: Executor, source: PersonalDataSource, userId: string) {
  const { table } = source.userColumns[0];
  const exportedColumns = Object.entries(getTableColumns(table)).filter(
    ([, column]) => !source.secretColumns?.includes(column),
  );
  return executor
    .select(Object.fromEntries(exportedColumns))
    .from(table)
    .where(and(matchUserRows(source, userId), matchOwnBrigades(executor, table, userId)));
}

export async function exportUserData(app: FastifyInstance, userId: string) {
  const { database, clock } = app;
  const account = requireRow(
    await database.select().from(users).where(eq(users.id, userId)),
    'User',
  );
  const records: Record<string, Record<string, unknown>[]> = {};
  for (const source of PERSONAL_DATA_SOURCES) {
    const tableName = getTableName(source.userColumns[0].table);
    records[tableName] = await selectUserRows(database, source, userId);
  }
  return {
    exportedAt: clock.now(),
    account,
    records,
    references: await exportReferences(database, userId),
    files: await exportFiles(app, account),
  };
}
