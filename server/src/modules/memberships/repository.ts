import { and, eq } from 'drizzle-orm';
import { type Executor, requireRow } from '../../database/client.ts';
import { calendarFeeds } from '../board/tables.ts';
import { membershipChangedEvent } from './events.ts';
import { memberships } from './tables.ts';

export interface MembershipReference {
  brigadeId: string;
  membershipId: string;
}

type MembershipChanges = Partial<typeof memberships.$inferInsert>;

const ENDED_MEMBERSHIP: MembershipChanges = {
  status: 'left',
  roles: ['member'],
  markIds: [],
  note: '',
  unavailableUntil: null,
};

export async function updateMembership(
  transaction: Executor,
  membershipId: string,
  changes: MembershipChanges,
) {
  const rows = await transaction
    .update(memberships)
    .set(changes)
    .where(eq(memberships.id, membershipId))
    .returning({ userId: memberships.userId, brigadeId: memberships.brigadeId });
  await membershipChangedEvent.publish(transaction, requireRow(rows, 'Membership'));
}

/** Ends a membership or a request. A returning member starts without roles, marks and feed. */
export async function resetMembership(transaction: Executor, membershipId: string) {
  await updateMembership(transaction, membershipId, ENDED_MEMBERSHIP);
  await transaction.delete(calendarFeeds).where(eq(calendarFeeds.membershipId, membershipId));
}

/** Creates the user's row in the brigade, or reuses an earlier one. Returns its id. */
export async function upsertMembership(
  transaction: Executor,
  { userId, brigadeId, ...changes }: typeof memberships.$inferInsert,
) {
  const rows = await transaction
    .insert(memberships)
    .values({ userId, brigadeId, ...changes })
    .onConflictDoUpdate({ target: [memberships.userId, memberships.brigadeId], set: changes })
    .returning({ id: memberships.id });
  await membershipChangedEvent.publish(transaction, { userId, brigadeId });
  return requireRow(rows, 'Membership').id;
}

export async function findMembership(executor: Executor, userId: string, brigadeId: string) {
  const [membership] = await executor
    .select()
    .from(memberships)
    .where(and(eq(memberships.userId, userId), eq(memberships.brigadeId, brigadeId)));
  return membership;
}

/** A membership of another brigade is reported as not found. */
export async function getBrigadeMembership(
  executor: Executor,
  { brigadeId, membershipId }: MembershipReference,
) {
  const rows = await executor
    .select()
    .from(memberships)
    .where(and(eq(memberships.id, membershipId), eq(memberships.brigadeId, brigadeId)));
  return requireRow(rows, 'Membership');
}
