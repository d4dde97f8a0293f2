import { and, eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { requireRow } from '../../database/client.ts';
import { isActiveMembership } from '../memberships/active-membership.ts';
import { memberships } from '../memberships/tables.ts';
import { type AlarmState, loadAlarmStates } from './alarm-state.ts';
import { getCrewReadiness } from './readiness.ts';
import { compareByEta, toAlarmResponse } from './response-view.ts';
import type { AlarmDetail, AlarmResponse, AlarmSummary } from './schemas.ts';

function summarizeAlarm(state: AlarmState, sortedResponses: AlarmResponse[]): AlarmSummary {
  const responsesByUserId = new Map(sortedResponses.map((row) => [row.userId, row]));
  const candidates = state.members.flatMap(
    ({ userId, isQualifiedDriver, isQualifiedCommander }) => {
      const response = responsesByUserId.get(userId);
      if (!response || response.etaMin === null || response.choice === 'later') return [];
      const { etaMin, isOverdue } = response;
      return [{ etaMin, isOverdue, isQualifiedDriver, isQualifiedCommander }];
    },
  );
  const unanswered = state.members.filter((member) => !responsesByUserId.has(member.userId));
  const unavailableCount = unanswered.filter((member) => member.unavailableUntil).length;
  return {
    readiness: getCrewReadiness(candidates, state.minimumCrewCount),
    closestUserId: sortedResponses.find((response) => response.etaMin !== null)?.userId ?? null,
    comingCount: candidates.length,
    laterCount: sortedResponses.filter((response) => response.choice === 'later').length,
    notComingCount: sortedResponses.filter((response) => response.choice === 'no').length,
    unansweredCount: unanswered.length - unavailableCount,
    unavailableCount,
  };
}

/** A closed alarm is shown as it stood when it was closed. */
export function toAlarmDetail(state: AlarmState, now: Date): AlarmDetail {
  const { alarm, members } = state;
  const responses = state.responses
    .map((row) => toAlarmResponse(row, alarm.closedAt ?? now))
    .sort(compareByEta);
  return { ...alarm, members, responses, summary: summarizeAlarm(state, responses) };
}

export async function getAlarmDetail({ database, clock }: FastifyInstance, alarmId: string) {
  const states = await loadAlarmStates(
    database,
    { alarmIds: [alarmId], brigadeIds: [] },
    clock.now(),
  );
  return toAlarmDetail(requireRow(states, 'Alarm'), clock.now());
}

export async function listActiveAlarms({ database, clock }: FastifyInstance, userId: string) {
  const rows = await database
    .select({ id: memberships.brigadeId })
    .from(memberships)
    .where(and(eq(memberships.userId, userId), isActiveMembership));
  const brigadeIds = rows.map((row) => row.id);
  const states = await loadAlarmStates(database, { alarmIds: [], brigadeIds }, clock.now());
  return states.map((state) => toAlarmDetail(state, clock.now()));
}
