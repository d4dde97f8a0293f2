import { eq, getTableColumns, getTableName } from 'drizzle-orm';
import { type Executor, requireRow } from '../../database/client.ts';
import { matchUserRows, PERSONAL_DATA_SOURCES, type PersonalDataSource } from './personal-data.ts';
import { users } from './tables.ts';

function selectUserRows(executor: Executor, source: PersonalDataSource, userId: string) {
  const { table } = source.userColumns[0];
  const exportedColumns = Object.entries(getTableColumns(table)).filter(
    ([, column]) => !source.secretColumns?.includes(column),
  );
  return executor
    .select(Object.fromEntries(exportedColumns))
    .from(table)
    .where(matchUserRows(source, userId));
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
