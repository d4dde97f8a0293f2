import { and, desc, eq, or } from 'drizzle-orm';
import type { Executor } from '../../database/client.ts';
import { defineStatement, inPlaceholder } from '../../database/prepared.ts';
import { brigades } from '../brigades/tables.ts';
import { isActiveAlarm } from './repository.ts';
import { loadRoster, type RosterEntry } from './roster.ts';
import { type Alarm, type AlarmMember, alarmSchema } from './schemas.ts';
import { alarms, deliveries, type ResponseRow, responses } from './tables.ts';

/** Everything that an alarm's view is computed from, apart from the current time. */
export interface AlarmState {
  alarm: Alarm;
  minimumCrewCount: number;
  members: AlarmMember[];
  responses: ResponseRow[];
}

type DeliveryRow = typeof deliveries.$inferSelect;

/** An active alarm lists the current members; a closed one lists those who took part. */
function listMembers(
  alarm: Alarm,
  roster: RosterEntry[],
  responseRows: ResponseRow[],
  deliveryRows: DeliveryRow[],
) {
  const statuses = new Map(deliveryRows.map((row) => [row.userId, row.status]));
  const responderIds = new Set(responseRows.map((row) => row.userId));
  return roster
    .filter(({ isActive, member: { userId } }) =>
      alarm.status === 'active' ? isActive : statuses.has(userId) || responderIds.has(userId),
    )
    .map(({ member }) => ({ ...member, delivery: statuses.get(member.userId) ?? null }));
}

export function keepMemberResponses(responseRows: ResponseRow[], members: AlarmMember[]) {
  const memberIds = new Set(members.map((member) => member.userId));
  return responseRows.filter((row) => memberIds.has(row.userId));
}

const alarmsStatement = defineStatement('list_alarms', (executor) => {
  const { id, name, lat, lng, minimumCrewCount } = brigades;
  const isActiveInBrigades = and(inPlaceholder(alarms.brigadeId, 'brigadeIds'), isActiveAlarm);
  return executor
    .select({ row: alarms, brigade: { id, name, lat, lng }, minimumCrewCount })
    .from(alarms)
    .innerJoin(brigades, eq(brigades.id, alarms.brigadeId))
    .where(or(inPlaceholder(alarms.id, 'alarmIds'), isActiveInBrigades))
    .orderBy(desc(alarms.createdAt));
});
const responsesStatement = defineStatement('list_alarm_responses', (executor) =>
  executor.select().from(responses).where(inPlaceholder(responses.alarmId, 'alarmIds')),
);
const deliveriesStatement = defineStatement('list_alarm_deliveries', (executor) =>
  executor.select().from(deliveries).where(inPlaceholder(deliveries.alarmId, 'alarmIds')),
);

/** Returns the alarms of `alarmIds` and the active alarms of `brigadeIds`, newest first. */
export async function loadAlarmStates(
  executor: Executor,
  selection: { alarmIds: string[]; brigadeIds: string[] },
  now: Date,
) {
  const alarmRows = await alarmsStatement(executor).execute(selection);
  if (alarmRows.length === 0) return [];

  const alarmIds = alarmRows.map(({ row }) => row.id);
  const brigadeIds = [...new Set(alarmRows.map(({ row }) => row.brigadeId))];
  const [allResponses, allDeliveries, rosters] = await Promise.all([
    responsesStatement(executor).execute({ alarmIds }),
    deliveriesStatement(executor).execute({ alarmIds }),
    Promise.all(brigadeIds.map((brigadeId) => loadRoster(executor, brigadeId, now))),
  ]);

  return alarmRows.map(({ row, brigade, minimumCrewCount }): AlarmState => {
    const alarm = alarmSchema.parse({ ...row, brigade });
    const responseRows = allResponses.filter(({ alarmId }) => alarmId === alarm.id);
    const deliveryRows = allDeliveries.filter(({ alarmId }) => alarmId === alarm.id);
    const roster = rosters[brigadeIds.indexOf(brigade.id)] ?? [];
    const members = listMembers(alarm, roster, responseRows, deliveryRows);
    return {
      alarm,
      minimumCrewCount,
      members,
      responses: keepMemberResponses(responseRows, members),
    };
  });
}
