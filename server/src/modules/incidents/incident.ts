import { eq, getTableColumns } from 'drizzle-orm';
import { type Executor, requireRow } from '../../database/client.ts';
import { users } from '../accounts/tables.ts';
import { alarms, responses } from '../alarms/tables.ts';
import { summaryColumns } from './history.ts';
import { listPeople, listVehicles, personColumns } from './participants.ts';
import { reports } from './tables.ts';
import { listTimeline } from './timeline.ts';

async function findReport(executor: Executor, brigadeId: string, alarmId: string) {
  const [report] = await executor
    .select({ ...getTableColumns(reports), authorName: users.displayName })
    .from(reports)
    .innerJoin(users, eq(users.id, reports.authorId))
    .where(eq(reports.alarmId, alarmId));
  if (!report) return null;
  return {
    ...report,
    crew: await listPeople(executor, brigadeId, report.crewIds),
    vehicles: await listVehicles(executor, brigadeId, report.vehicleIds),
  };
}

function listResponses(executor: Executor, alarmId: string) {
  return executor
    .select({
      ...personColumns,
      choice: responses.choice,
      respondedAt: responses.firstRespondedAt,
      arrivedAt: responses.arrivedAt,
    })
    .from(responses)
    .innerJoin(users, eq(users.id, responses.userId))
    .where(eq(responses.alarmId, alarmId))
    .orderBy(responses.firstRespondedAt);
}

export async function getIncident(executor: Executor, alarmId: string) {
  const rows = await executor
    .select({
      ...summaryColumns,
      brigadeId: alarms.brigadeId,
      dispatchedType: alarms.type,
      dispatchedClass: alarms.incidentClass,
      dispatchedDescription: alarms.description,
      lat: alarms.lat,
      lng: alarms.lng,
      isApproximate: alarms.isApproximate,
      closedAt: alarms.closedAt,
      driverId: alarms.driverId,
      commanderId: alarms.commanderId,
    })
    .from(alarms)
    .leftJoin(reports, eq(reports.alarmId, alarms.id))
    .where(eq(alarms.id, alarmId));
  const incident = requireRow(rows, 'Incident');
  const responseRows = await listResponses(executor, alarmId);
  const report = await findReport(executor, incident.brigadeId, alarmId);
  const timeline = await listTimeline(executor, incident, responseRows[0], report);
  return { ...incident, responses: responseRows, report, timeline };
}

export type Incident = Awaited<ReturnType<typeof getIncident>>;
