import { and, arrayContains, eq, type SQL, sql } from 'drizzle-orm';
import type { Executor } from '../../database/client.ts';
import { defineBatchedLookup, defineStatement } from '../../database/prepared.ts';
import { alarms } from '../alarms/tables.ts';
import { memberships, type Role } from './tables.ts';

export interface ActiveMembership {
  id: string;
  userId: string;
  brigadeId: string;
  roles: Role[];
}

type BrigadeScope = { brigadeId: string } | { alarmId: string };
type MembershipKey = { userId: string; brigadeId?: string; alarmId?: string };

export const isActiveMembership = eq(memberships.status, 'active');

export function selectAlarmBrigadeId(alarmId: string | SQL) {
  return sql`(select ${alarms.brigadeId} from ${alarms} where ${alarms.id} = ${alarmId})`;
}

/** Returns one row for each requested key, in their order. */
const membershipsStatement = defineStatement('find_active_memberships', (executor) => {
  const { id, userId, brigadeId, roles } = memberships;
  const requestedBrigadeId = sql`coalesce(requested.brigade_id, ${selectAlarmBrigadeId(sql`requested.alarm_id`)})`;
  return executor
    .select({ membership: { id, userId, brigadeId, roles } })
    .from(
      sql`unnest(${sql.placeholder('userIds')}::uuid[], ${sql.placeholder('brigadeIds')}::uuid[],
        ${sql.placeholder('alarmIds')}::uuid[])
      with ordinality as requested (user_id, brigade_id, alarm_id, ordinal)`,
    )
    .leftJoin(
      memberships,
      and(
        eq(userId, sql`requested.user_id`),
        eq(brigadeId, requestedBrigadeId),
        isActiveMembership,
      ),
    )
    .orderBy(sql`requested.ordinal`);
});

const lookUpMembership = defineBatchedLookup(async (executor, keys: readonly MembershipKey[]) => {
  const rows = await membershipsStatement(executor).execute({
    userIds: keys.map((key) => key.userId),
    brigadeIds: keys.map((key) => key.brigadeId),
    alarmIds: keys.map((key) => key.alarmId),
  });
  return rows.map((row) => row.membership ?? undefined);
});

/** Runs on every request that needs a role. */
export function findActiveMembership(
  executor: Executor,
  userId: string,
  scope: BrigadeScope,
): Promise<ActiveMembership | undefined> {
  return lookUpMembership(executor, { ...scope, userId });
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
