import { eachMonthOfInterval, format } from 'date-fns';
import { and, count, eq, gte, not, sql } from 'drizzle-orm';
import type { Executor } from '../../database/client.ts';
import { WARSAW_TIME_ZONE } from '../../lib/time.ts';
import { alarms } from '../alarms/tables.ts';
import { summaryColumns } from './history.ts';
import { listCrewOptions } from './participants.ts';
import { getDayStart, matchRealIncidents } from './period.ts';
import type { Period } from './schemas.ts';
import { reports } from './tables.ts';

const localTime = sql`(${alarms.createdAt} at time zone ${WARSAW_TIME_ZONE})`;
const hasReport = eq(reports.alarmId, alarms.id);

/** Groups by month, class and hour at once, so that one scan serves both charts. */
function countIncidents(executor: Executor, brigadeId: string, period: Period) {
  return executor
    .select({
      month: sql<string>`date_trunc('month', ${localTime})::date`,
      incidentClass: summaryColumns.incidentClass,
      hour: sql<number>`date_part('hour', ${localTime})`,
      incidentCount: count(),
    })
    .from(alarms)
    .leftJoin(reports, hasReport)
    .where(matchRealIncidents(brigadeId, period))
    .groupBy(sql`1, 2, 3`);
}

export async function getIncidentCounts(executor: Executor, brigadeId: string, period: Period) {
  const interval = { start: getDayStart(period.from), end: getDayStart(period.to) };
  const countsByMonth = new Map(
    eachMonthOfInterval(interval).map((month) => [
      format(month, 'yyyy-MM'),
      { P: 0, MZ: 0, AF: 0, C: 0, PZR: 0 },
    ]),
  );
  const hourlyCounts = Array.from({ length: 24 }, () => 0);
  let incidentCount = 0;
  for (const row of await countIncidents(executor, brigadeId, period)) {
    const counts = countsByMonth.get(row.month.slice(0, 7));
    if (counts) counts[row.incidentClass] += row.incidentCount;
    hourlyCounts[row.hour] = (hourlyCounts[row.hour] ?? 0) + row.incidentCount;
    incidentCount += row.incidentCount;
  }
  const months = [...countsByMonth].map(([month, counts]) => ({ month, counts }));
  return { incidentCount, months, hourlyCounts };
}

async function getTripTotals(executor: Executor, brigadeId: string, period: Period) {
  const departureSeconds = sql`date_part('epoch', ${reports.departedAt} - ${alarms.createdAt})`;
  const followsAlarm = and(not(reports.isManual), gte(reports.departedAt, alarms.createdAt));
  const [totals] = await executor
    .select({
      tripCount: sql<number>`(count(*) filter (where cardinality(${reports.crewIds}) > 0))::int`,
      medianDepartureSeconds: sql<
        number | null
      >`percentile_cont(0.5) within group (order by ${departureSeconds}) filter (where ${followsAlarm})`,
    })
    .from(alarms)
    .innerJoin(reports, hasReport)
    .where(matchRealIncidents(brigadeId, period));
  return totals ?? { tripCount: 0, medianDepartureSeconds: null };
}

function getMemberTotals(executor: Executor, brigadeId: string, period: Period) {
  const participations = executor
    .select({
      userId: sql<string>`unnest(${reports.crewIds})`.as('user_id'),
      seconds: sql`date_part('epoch', ${reports.endedAt} - ${reports.departedAt})`.as('seconds'),
    })
    .from(alarms)
    .innerJoin(reports, hasReport)
    .where(matchRealIncidents(brigadeId, period))
    .as('participations');
  return executor
    .select({
      userId: participations.userId,
      tripCount: count(),
      hours: sql<number>`coalesce(sum(${participations.seconds}), 0) / 3600`,
    })
    .from(participations)
    .groupBy(participations.userId);
}

export async function getStatistics(executor: Executor, brigadeId: string, period: Period) {
  const [incidentCounts, tripTotals, memberTotals] = await Promise.all([
    getIncidentCounts(executor, brigadeId, period),
    getTripTotals(executor, brigadeId, period),
    getMemberTotals(executor, brigadeId, period),
  ]);
  const totalsByUserId = new Map(memberTotals.map((totals) => [totals.userId, totals]));
  const people = await listCrewOptions(executor, brigadeId, [...totalsByUserId.keys()]);
  const members = people.map((person) => {
    const { tripCount = 0, hours = 0 } = totalsByUserId.get(person.id) ?? {};
    const turnoutPercent = Math.round((100 * tripCount) / Math.max(1, tripTotals.tripCount));
    return { ...person, tripCount, turnoutPercent, hours };
  });
  members.sort((left, right) => right.tripCount - left.tripCount);
  return { ...incidentCounts, ...tripTotals, members };
}
