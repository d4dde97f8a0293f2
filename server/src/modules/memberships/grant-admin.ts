import { and, arrayContains, eq, notExists } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Executor } from '../../database/client.ts';
import { users } from '../accounts/tables.ts';
import { findOrCreateUser } from '../accounts/users.ts';
import { brigades } from '../brigades/tables.ts';
import { assertBelowMembershipLimit, lockBrigade, lockUser } from './invariants.ts';
import { notifyMember } from './notifications.ts';
import { findMembership, upsertMembership } from './repository.ts';
import { memberships, ROLES } from './tables.ts';

/** Gives the owner of `email` every role, creating the account if needed. Returns the brigade. */
export function grantAdmin(database: Executor, brigadeId: string, email: string) {
  return database.transaction(async (transaction) => {
    const { id: userId } = await findOrCreateUser(transaction, email);
    await lockUser(transaction, userId);
    const brigade = await lockBrigade(transaction, brigadeId);
    await assertBelowMembershipLimit(transaction, userId, brigadeId);
    const previous = await findMembership(transaction, userId, brigadeId);
    const id = await upsertMembership(transaction, {
      userId,
      brigadeId,
      status: 'active',
      roles: [...ROLES],
      joinedAt: previous?.status === 'active' ? previous.joinedAt : new Date(),
    });
    if (previous?.status === 'pending') {
      await notifyMember(transaction, { id, userId, brigadeId }, 'joinApproved');
    }
    return brigade;
  });
}

export function listRequestsWithoutAdmin(executor: Executor) {
  const admins = alias(memberships, 'admins');
  const brigadeAdmins = executor
    .select({ id: admins.id })
    .from(admins)
    .where(
      and(
        eq(admins.brigadeId, memberships.brigadeId),
        eq(admins.status, 'active'),
        arrayContains(admins.roles, ['admin']),
      ),
    );
  return executor
    .select({
      brigadeId: brigades.id,
      brigadeName: brigades.name,
      gmina: brigades.gmina,
      displayName: users.displayName,
      email: users.email,
      note: memberships.note,
      requestedAt: memberships.requestedAt,
    })
    .from(memberships)
    .innerJoin(brigades, eq(brigades.id, memberships.brigadeId))
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(and(eq(memberships.status, 'pending'), notExists(brigadeAdmins)))
    .orderBy(memberships.requestedAt);
}
