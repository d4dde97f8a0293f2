import { and, arrayContains, eq, type SQLWrapper, sql } from 'drizzle-orm';
import type { Executor } from '../../database/client.ts';
import { defineStatement } from '../../database/prepared.ts';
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

export function matchAlarmBrigade(alarmId: string | SQLWrapper) {
  return sql`${memberships.brigadeId} =
    (select ${alarms.brigadeId} from ${alarms} where ${alarms.id} = ${alarmId})`;
}

function defineMembershipStatement(name: string, isInScope: SQLWrapper) {
  const { id, userId, brigadeId, roles } = memberships;
  return defineStatement(name, (executor) =>
    executor
      .select({ id, userId, brigadeId, roles })
      .from(memberships)
      .where(and(eq(userId, sql.placeholder('userId')), isActiveMembership, isInScope)),
  );
}

const brigadeMembershipStatement = defineMembershipStatement(
  'find_brigade_membership',
  eq(memberships.brigadeId, sql.placeholder('brigadeId')),
);
const alarmMembershipStatement = defineMembershipStatement(
  'find_alarm_membership',
  matchAlarmBrigade(sql.placeholder('alarmId')),
);

export async function findActiveMembership(
  executor: Executor,
  userId: string,
  scope: BrigadeScope,
): Promise<ActiveMembership | undefined> {
  const statement = 'brigadeId' in scope ? brigadeMembershipStatement : alarmMembershipStatement;
  const [membership] = await statement(executor).execute({ ...scope, userId });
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
