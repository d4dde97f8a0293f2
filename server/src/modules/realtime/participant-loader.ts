import { and, eq, sql } from 'drizzle-orm';
import type { Database } from '../../database/client.ts';
import { createBatcher } from '../../lib/batcher.ts';
import { type AlarmState, keepMemberResponses } from '../alarms/alarm-state.ts';
import type { ParticipantKey } from '../alarms/events.ts';
import { deliveries, type DeliveryStatus, type ResponseRow, responses } from '../alarms/tables.ts';

interface Participant extends ParticipantKey {
  response: ResponseRow | null;
  delivery: DeliveryStatus | null;
}

export type ParticipantLoader = (key: ParticipantKey) => Promise<Participant>;

/** Reads the changed rows of all brigades that concurrent events name with one query. */
export function createParticipantLoader(database: Database): ParticipantLoader {
  const query = database
    .select({ response: responses, delivery: deliveries.status })
    .from(
      sql`unnest(${sql.placeholder('alarmIds')}::uuid[], ${sql.placeholder('userIds')}::uuid[])
        with ordinality as requested (alarm_id, user_id, ordinal)`,
    )
    .leftJoin(responses, matchRequestedKey(responses))
    .leftJoin(deliveries, matchRequestedKey(deliveries))
    .orderBy(sql`requested.ordinal`)
    .prepare('load_alarm_participants');

  async function loadParticipants(keys: readonly ParticipantKey[]) {
    const rows = await query.execute({
      alarmIds: keys.map((key) => key.alarmId),
      userIds: keys.map((key) => key.userId),
    });
    return keys.map((key, index) => ({ ...key, response: null, delivery: null, ...rows[index] }));
  }
  return createBatcher(0, loadParticipants);
}

function matchRequestedKey(table: typeof responses | typeof deliveries) {
  return and(eq(table.alarmId, sql`requested.alarm_id`), eq(table.userId, sql`requested.user_id`));
}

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
