import { and, desc, eq, lte, sql } from 'drizzle-orm';
import type { Executor } from '../../database/client.ts';
import { alarms } from '../alarms/tables.ts';
import { matchPeriod } from './period.ts';
import type { HistoryQuery, ReportValues } from './schemas.ts';
import { reports } from './tables.ts';

const PAGE_SIZE = 30;

/** Columns of `alarms` left-joined with `reports`. The report corrects the alarm. */
export const summaryColumns = {
  id: alarms.id,
  type: sql<string>`coalesce(${reports.type}, ${alarms.type})`,
  incidentClass: sql<
    ReportValues['incidentClass']
  >`coalesce(${reports.incidentClass}, ${alarms.incidentClass})`,
  address: sql<string>`coalesce(${reports.address}, ${alarms.address})`,
  status: alarms.status,
  isTest: alarms.isTest,
  isReportMissing: sql<boolean>`(${reports.alarmId} is null and ${alarms.status} = 'closed' and not ${alarms.isTest})`,
  createdAt: alarms.createdAt,
};

function matchRowsAfter(cursor: string) {
  const [time, id] = cursor.split('_');
  const createdAt = new Date(Number(time));
  return and(
    lte(alarms.createdAt, createdAt),
    sql`(${alarms.createdAt}, ${alarms.id}) < (${createdAt}, ${id})`,
  );
}

export async function listHistoryPage(executor: Executor, brigadeId: string, query: HistoryQuery) {
  const rows = await executor
    .select(summaryColumns)
    .from(alarms)
    .leftJoin(reports, eq(reports.alarmId, alarms.id))
    .where(
      and(
        matchPeriod(brigadeId, query),
        query.incidentClass && eq(summaryColumns.incidentClass, query.incidentClass),
        query.isReportMissing ? summaryColumns.isReportMissing : undefined,
        query.cursor ? matchRowsAfter(query.cursor) : undefined,
      ),
    )
    .orderBy(desc(alarms.createdAt), desc(alarms.id))
    .limit(PAGE_SIZE + 1);
  const items = rows.slice(0, PAGE_SIZE);
  const lastItem = rows.length > PAGE_SIZE ? items.at(-1) : undefined;
  return { items, nextCursor: lastItem ? `${lastItem.createdAt.getTime()}_${lastItem.id}` : null };
}
