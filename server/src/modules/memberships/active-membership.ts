import { and, arrayContains, eq, inArray } from 'drizzle-orm';
import type { Executor } from '../../database/client.ts';
import { alarms } from '../alarms/tables.ts';
import { memberships, type Role } from './tables.ts';

export interface ActiveMembership {
  id: string;
  userId: string;
  brigadeId: string;
  roles: Role[];
}

type BrigadeScope = { brigadeId: string } | { alarmId: string };

export const isActiveMembership = eq(memberships.status, 'active');

export function matchScope(executor: Executor, scope: BrigadeScope) {
  if ('brigadeId' in scope) return eq(memberships.brigadeId, scope.brigadeId);
  return inArray(
    memberships.brigadeId,
    executor.select({ id: alarms.brigadeId }).from(alarms).where(eq(alarms.id, scope.alarmId)),
  );
}

export async function findActiveMembership(
  executor: Executor,
  userId: string,
  scope: BrigadeScope,
): Promise<ActiveMembership | undefined> {
  const [membership] = await executor
    .select({
      id: memberships.id,
      userId: memberships.userId,
      brigadeId: memberships.brigadeId,
      roles: memberships.roles,
    })
    .from(memberships)
    .where(and(eq(memberships.userId, userId), isActiveMembership, matchScope(executor, scope)));
  return membership;
}

export async function listActiveUserIds(
  executor: Executor,
  brigadeId: string,
  role: Role = 'member',
) {
  const rows = await executor
    .select({ userId: memberships.userId })
    .from(memberships)
    .where(
      and(
        eq(memberships.brigadeId, brigadeId),
        isActiveMembership,
        arrayContains(memberships.roles, [role]),
      ),
    );
  return rows.map((row) => row.userId);
}
