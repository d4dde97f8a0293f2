import { and, eq, type SQL, sql } from 'drizzle-orm';
import { type Executor, requireRow } from '../../database/client.ts';
import { defineStatement } from '../../database/prepared.ts';
import { users } from '../accounts/tables.ts';
import { type ActiveMembership, isActiveMembership } from '../memberships/active-membership.ts';
import { memberships } from '../memberships/tables.ts';

export interface MemberKey {
  brigadeId: string;
  membershipId: string;
}

/** Identifies whose qualifications and medical checks are meant. */
export interface RecordOwner {
  brigadeId: string;
  userId: string;
}

function selectMembers(executor: Executor, condition: SQL | undefined) {
  return executor
    .select({
      membershipId: memberships.id,
      userId: memberships.userId,
      brigadeId: memberships.brigadeId,
      displayName: users.displayName,
      avatarUrl: users.avatarUrl,
      roles: memberships.roles,
      markIds: memberships.markIds,
      joinedAt: memberships.joinedAt,
      unavailableUntil: memberships.unavailableUntil,
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(and(isActiveMembership, condition));
}

const membersStatement = defineStatement('list_members', (executor) =>
  selectMembers(executor, eq(memberships.brigadeId, sql.placeholder('brigadeId'))),
);

/** Lists the brigade's active members, or only the one that `membershipId` identifies. */
export async function listMembers(executor: Executor, brigadeId: string, membershipId?: string) {
  if (!membershipId) return membersStatement(executor).execute({ brigadeId });
  return selectMembers(
    executor,
    and(eq(memberships.brigadeId, brigadeId), eq(memberships.id, membershipId)),
  );
}

export type Member = Awaited<ReturnType<typeof listMembers>>[number];

export async function requireMember(executor: Executor, { brigadeId, membershipId }: MemberKey) {
  return requireRow(await listMembers(executor, brigadeId, membershipId), 'Member');
}

/** Medical checks, documents and device state are visible to their owner, commanders and admins. */
export function canReadPrivateRecords(viewer: ActiveMembership, ownerId: string) {
  return (
    viewer.userId === ownerId ||
    viewer.roles.includes('commander') ||
    viewer.roles.includes('admin')
  );
}
