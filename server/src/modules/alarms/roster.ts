import { eq } from 'drizzle-orm';
import type { Executor } from '../../database/client.ts';
import { users } from '../accounts/tables.ts';
import { listCrewCapabilities } from '../crew/capabilities.ts';
import { memberships } from '../memberships/tables.ts';
import type { AlarmMember } from './schemas.ts';

export interface RosterEntry {
  isActive: boolean;
  member: Omit<AlarmMember, 'delivery'>;
}

const nameCollator = new Intl.Collator('pl');

/** Includes former members, whom past alarms still name. */
export async function loadRoster(executor: Executor, brigadeId: string, now: Date) {
  const { id: userId, displayName, avatarUrl } = users;
  const { status, unavailableUntil } = memberships;
  const [rows, capabilitiesByUserId] = await Promise.all([
    executor
      .select({ userId, displayName, avatarUrl, status, unavailableUntil })
      .from(memberships)
      .innerJoin(users, eq(users.id, memberships.userId))
      .where(eq(memberships.brigadeId, brigadeId)),
    listCrewCapabilities(executor, brigadeId, now),
  ]);
  return rows
    .sort((left, right) => nameCollator.compare(left.displayName, right.displayName))
    .map(({ status, unavailableUntil, ...user }): RosterEntry => {
      const capabilities = capabilitiesByUserId.get(user.userId);
      const member = {
        ...user,
        marks: capabilities?.marks ?? [],
        isQualifiedDriver: capabilities?.isQualifiedDriver ?? false,
        isQualifiedCommander: capabilities?.canCommand ?? false,
        unavailableUntil: unavailableUntil && unavailableUntil > now ? unavailableUntil : null,
      };
      return { isActive: status === 'active', member };
    });
}
