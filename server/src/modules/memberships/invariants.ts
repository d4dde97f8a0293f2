import { and, eq, isNull, ne } from 'drizzle-orm';
import { type Executor, requireRow } from '../../database/client.ts';
import { ApiError } from '../../lib/errors.ts';
import { users } from '../accounts/tables.ts';
import { brigades } from '../brigades/tables.ts';
import { isActiveMembership, listActiveUserIds } from './active-membership.ts';
import { memberships } from './tables.ts';

const MAX_ACTIVE_MEMBERSHIP_COUNT = 3;

// Row locks serialize the checks below across instances. A transaction that needs both takes the
// user's lock first. `no key update` does not block inserts that reference the row, such as alarms.

export async function lockUser(transaction: Executor, userId: string) {
  const rows = await transaction
    .select()
    .from(users)
    .where(and(eq(users.id, userId), isNull(users.deletedAt)))
    .for('no key update');
  return requireRow(rows, 'User');
}

export async function lockBrigade(transaction: Executor, brigadeId: string) {
  const rows = await transaction
    .select({ id: brigades.id, name: brigades.name })
    .from(brigades)
    .where(eq(brigades.id, brigadeId))
    .for('no key update');
  return requireRow(rows, 'Brigade');
}

/** Requires the user's lock. */
export async function assertBelowMembershipLimit(
  transaction: Executor,
  userId: string,
  brigadeId: string,
) {
  const otherMembershipCount = await transaction.$count(
    memberships,
    and(eq(memberships.userId, userId), ne(memberships.brigadeId, brigadeId), isActiveMembership),
  );
  if (otherMembershipCount >= MAX_ACTIVE_MEMBERSHIP_COUNT) {
    throw new ApiError(
      409,
      'MEMBERSHIP_LIMIT',
      `The user already has ${MAX_ACTIVE_MEMBERSHIP_COUNT} active memberships.`,
    );
  }
}

/** Requires the brigade's lock. */
export async function assertNotLastAdmin(transaction: Executor, userId: string, brigadeId: string) {
  const adminUserIds = await listActiveUserIds(transaction, brigadeId, 'admin');
  if (adminUserIds.length === 1 && adminUserIds[0] === userId) {
    throw new ApiError(409, 'LAST_ADMIN', `Brigade ${brigadeId} has no other admin.`);
  }
}
