import { and, eq, getTableColumns, getTableName, inArray } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { type Executor, requireRow } from '../../database/client.ts';
import { alarms } from '../alarms/tables.ts';
import { memberships } from '../memberships/tables.ts';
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

export async function exportUserData(executor: Executor, userId: string, exportedAt: Date) {
  const account = requireRow(
    await executor.select().from(users).where(eq(users.id, userId)),
    'User',
  );
  const records: Record<string, Record<string, unknown>[]> = {};
  for (const source of PERSONAL_DATA_SOURCES) {
    records[getTableName(source.userColumns[0].table)] = await selectUserRows(
      executor,
      source,
      userId,
    );
  }
  return { exportedAt, account, records };
}
