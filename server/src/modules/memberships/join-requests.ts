import { and, eq } from 'drizzle-orm';
import type { Executor } from '../../database/client.ts';
import { ApiError } from '../../lib/errors.ts';
import { users } from '../accounts/tables.ts';
import { assertBelowMembershipLimit, lockUser } from './invariants.ts';
import { notifyMember } from './notifications.ts';
import { getBrigadeMembership, type MembershipReference, updateMembership } from './repository.ts';
import { memberships } from './tables.ts';

export function listJoinRequests(executor: Executor, brigadeId: string) {
  return executor
    .select({
      membershipId: memberships.id,
      displayName: users.displayName,
      email: users.email,
      avatarUrl: users.avatarUrl,
      note: memberships.note,
      requestedAt: memberships.requestedAt,
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(and(eq(memberships.brigadeId, brigadeId), eq(memberships.status, 'pending')))
    .orderBy(memberships.requestedAt);
}

async function lockPendingRequest(transaction: Executor, reference: MembershipReference) {
  const { userId } = await getBrigadeMembership(transaction, reference);
  await lockUser(transaction, userId);
  // Read again: the previous holder of the lock may have changed the status.
  const request = await getBrigadeMembership(transaction, reference);
  if (request.status !== 'pending') {
    throw new ApiError(409, 'REQUEST_NOT_PENDING', `The membership status is ${request.status}.`);
  }
  return request;
}

export function approveJoinRequest(database: Executor, reference: MembershipReference, now: Date) {
  return database.transaction(async (transaction) => {
    const request = await lockPendingRequest(transaction, reference);
    await assertBelowMembershipLimit(transaction, request.userId, request.brigadeId);
    await updateMembership(transaction, request.id, { status: 'active', joinedAt: now });
    await notifyMember(transaction, request, 'joinApproved');
  });
}

export function declineJoinRequest(database: Executor, reference: MembershipReference) {
  return database.transaction(async (transaction) => {
    const request = await lockPendingRequest(transaction, reference);
    await updateMembership(transaction, request.id, { status: 'declined' });
    await notifyMember(transaction, request, 'joinDeclined');
  });
}
