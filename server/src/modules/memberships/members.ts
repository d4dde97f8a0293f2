import type { Executor } from '../../database/client.ts';
import { NotFoundError } from '../../lib/errors.ts';
import { assertNotLastAdmin, lockBrigade } from './invariants.ts';
import { deleteCrewReminders, notifyMember } from './notifications.ts';
import {
  getBrigadeMembership,
  type MembershipReference,
  resetMembership,
  updateMembership,
} from './repository.ts';
import { type Role, ROLES } from './tables.ts';

async function lockActiveMember(transaction: Executor, reference: MembershipReference) {
  await lockBrigade(transaction, reference.brigadeId);
  const member = await getBrigadeMembership(transaction, reference);
  if (member.status !== 'active') throw new NotFoundError('Active membership');
  return member;
}

/** Returns the stored roles, which always include `member`. */
export function setRoles(
  database: Executor,
  reference: MembershipReference,
  requestedRoles: Role[],
) {
  const roles = ROLES.filter((role) => role === 'member' || requestedRoles.includes(role));
  return database.transaction(async (transaction) => {
    const member = await lockActiveMember(transaction, reference);
    if (!roles.includes('admin')) {
      await assertNotLastAdmin(transaction, member.userId, member.brigadeId);
    }
    await updateMembership(transaction, member.id, { roles });
    if (!roles.includes('commander')) await deleteCrewReminders(transaction, member);
    return roles;
  });
}

/** The member is notified unless they are `actingUserId` and so are leaving by themselves. */
export function endMembership(
  database: Executor,
  reference: MembershipReference,
  actingUserId: string,
) {
  return database.transaction(async (transaction) => {
    const member = await lockActiveMember(transaction, reference);
    await assertNotLastAdmin(transaction, member.userId, member.brigadeId);
    await resetMembership(transaction, member.id);
    await deleteCrewReminders(transaction, member);
    if (member.userId !== actingUserId)
      await notifyMember(transaction, member, 'membershipRemoved');
  });
}
