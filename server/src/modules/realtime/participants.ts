import { and, eq, sql } from 'drizzle-orm';
import { defineBatchedLookup, defineStatement } from '../../database/prepared.ts';
import { type AlarmState, keepMemberResponses } from '../alarms/alarm-state.ts';
import type { ParticipantKey } from '../alarms/events.ts';
import { deliveries, type DeliveryStatus, type ResponseRow, responses } from '../alarms/tables.ts';

interface Participant extends ParticipantKey {
  response: ResponseRow | null;
  delivery: DeliveryStatus | null;
}

function matchRequestedKey(table: typeof responses | typeof deliveries) {
  return and(eq(table.alarmId, sql`requested.alarm_id`), eq(table.userId, sql`requested.user_id`));
}

/** Returns one row for each requested key, in their order. */
const participantsStatement = defineStatement('load_alarm_participants', (executor) =>
  executor
    .select({ response: responses, delivery: deliveries.status })
    .from(
      sql`unnest(${sql.placeholder('alarmIds')}::uuid[], ${sql.placeholder('userIds')}::uuid[])
        with ordinality as requested (alarm_id, user_id, ordinal)`,
    )
    .leftJoin(responses, matchRequestedKey(responses))
    .leftJoin(deliveries, matchRequestedKey(deliveries))
    .orderBy(sql`requested.ordinal`),
);

/** The feeds of all brigades share one query for the rows that concurrent events name. */
export const loadParticipant = defineBatchedLookup<ParticipantKey, Participant>(
  async (executor, keys) => {
    const rows = await participantsStatement(executor).execute({
      alarmIds: keys.map((key) => key.alarmId),
      userIds: keys.map((key) => key.userId),
    });
    return keys.map((key, index) => ({ ...key, response: null, delivery: null, ...rows[index] }));
  },
);

export function applyParticipants(state: AlarmState, participants: Participant[]): AlarmState {
  const participantsByUserId = new Map(participants.map((row) => [row.userId, row]));
  const members = state.members.map((member) => {
    const participant = participantsByUserId.get(member.userId);
    return participant ? { ...member, delivery: participant.delivery } : member;
  });
  const responseRows = [
    ...state.responses.filter((row) => !participantsByUserId.has(row.userId)),
    ...[...participantsByUserId.values()].flatMap(({ response }) => response ?? []),
  ];
  return { ...state, members, responses: keepMemberResponses(responseRows, members) };
}
