import { and, eq } from 'drizzle-orm';
import { type Executor, requireRow } from '../../database/client.ts';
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

/** Lists the brigade's active members, or only the one that `membershipId` identifies. */
export function listMembers(executor: Executor, brigadeId: string, membershipId?: string) {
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
    .where(
      and(
        eq(memberships.brigadeId, brigadeId),
        isActiveMembership,
        membershipId ? eq(memberships.id, membershipId) : undefined,
      ),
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
