import { and, eq, ne } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { type Executor, requireRow } from '../../database/client.ts';
import { ApiError } from '../../lib/errors.ts';
import { users } from '../accounts/tables.ts';
import { findActiveMembership, listActiveUserIds } from '../memberships/active-membership.ts';
import { notifyUsers } from '../notifications/notify.ts';
import { addTimelineEntry, lockActiveAlarm, updateAlarm } from './repository.ts';
import type { Assignment } from './schemas.ts';
import { type AlarmRow, responses } from './tables.ts';
import { getDroppedAssignmentTitle } from './texts.ts';

const CREW_ROLES = ['driver', 'commander'] as const;

async function assertResponding(executor: Executor, alarm: AlarmRow, userId: string) {
  const responseCount = await executor.$count(
    responses,
    and(eq(responses.alarmId, alarm.id), eq(responses.userId, userId), ne(responses.choice, 'no')),
  );
  const membership = await findActiveMembership(executor, userId, { brigadeId: alarm.brigadeId });
  if (responseCount === 0 || !membership) {
    throw new ApiError(409, 'NOT_RESPONDING', `User ${userId} is not coming to this alarm.`);
  }
}

async function saveAssignment(
  transaction: Executor,
  alarm: AlarmRow,
  values: Partial<Pick<AlarmRow, 'driverId' | 'commanderId'>>,
  { actorId, now }: { actorId: string | null; now: Date },
) {
  const updatedAlarm = await updateAlarm(transaction, alarm.id, values);
  for (const role of CREW_ROLES) {
    const [previousId, currentId] = [alarm[`${role}Id`], updatedAlarm[`${role}Id`]];
    if (currentId === previousId) continue;
    await addTimelineEntry(transaction, {
      alarmId: alarm.id,
      kind: currentId ? `${role}Assigned` : `${role}Unassigned`,
      userId: currentId ?? previousId,
      actorId,
      createdAt: now,
    });
  }
}

/** One person cannot hold both roles, so a new role replaces their other one. */
export async function assignCrew(
  app: FastifyInstance,
  alarmId: string,
  assignment: Assignment,
  actorId: string,
) {
  if (assignment.driverId && assignment.driverId === assignment.commanderId) {
    throw new ApiError(400, 'INVALID_REQUEST', 'driverId and commanderId must differ.');
  }
  await app.database.transaction(async (transaction) => {
    const alarm = await lockActiveAlarm(transaction, alarmId);
    for (const userId of Object.values(assignment)) {
      if (userId) await assertResponding(transaction, alarm, userId);
    }
    const values = {
      driverId: alarm.driverId === assignment.commanderId ? null : alarm.driverId,
      commanderId: alarm.commanderId === assignment.driverId ? null : alarm.commanderId,
      ...assignment,
    };
    await saveAssignment(transaction, alarm, values, { actorId, now: app.clock.now() });
  });
}

/** Removes the role of a member who is no longer coming, and warns the commanders. */
export async function dropAssignment(
  transaction: Executor,
  alarm: AlarmRow,
  userId: string,
  now: Date,
) {
  const role = CREW_ROLES.find((candidate) => alarm[`${candidate}Id`] === userId);
  if (!role) return;
  await saveAssignment(transaction, alarm, { [`${role}Id`]: null }, { actorId: null, now });

  const user = requireRow(
    await transaction.select().from(users).where(eq(users.id, userId)),
    'User',
  );
  const commanderIds = new Set(await listActiveUserIds(transaction, alarm.brigadeId, 'commander'));
  if (alarm.commanderId) commanderIds.add(alarm.commanderId);
  commanderIds.delete(userId);
  await notifyUsers(transaction, {
    userIds: [...commanderIds],
    brigadeId: alarm.brigadeId,
    kind: 'assignmentDropped',
    refId: alarm.id,
    title: getDroppedAssignmentTitle(role, user.displayName),
  });
}
