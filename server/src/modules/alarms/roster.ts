import { eq, sql } from 'drizzle-orm';
import type { Executor } from '../../database/client.ts';
import { defineStatement } from '../../database/prepared.ts';
import { compareDisplayNames } from '../accounts/display-names.ts';
import { users } from '../accounts/tables.ts';
import { listCrewCapabilities } from '../crew/capabilities.ts';
import { getCurrentUnavailability } from '../memberships/availability.ts';
import { memberships } from '../memberships/tables.ts';
import type { AlarmMember } from './schemas.ts';

export interface RosterEntry {
  isActive: boolean;
  member: Omit<AlarmMember, 'delivery'>;
}

const rosterStatement = defineStatement('list_roster', (executor) => {
  const { id: userId, displayName, avatarUrl } = users;
  const { status, unavailableUntil } = memberships;
  return executor
    .select({ userId, displayName, avatarUrl, status, unavailableUntil })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(eq(memberships.brigadeId, sql.placeholder('brigadeId')));
});

/** Includes former members, whom past alarms still name. */
export async function loadRoster(executor: Executor, brigadeId: string, now: Date) {
  const [rows, capabilitiesByUserId] = await Promise.all([
    rosterStatement(executor).execute({ brigadeId }),
    listCrewCapabilities(executor, brigadeId, now),
  ]);
  return rows
    .sort(compareDisplayNames)
    .map(({ status, unavailableUntil, ...user }): RosterEntry => {
      const capabilities = capabilitiesByUserId.get(user.userId);
      const member = {
        ...user,
        marks: capabilities?.marks ?? [],
        isQualifiedDriver: capabilities?.isQualifiedDriver ?? false,
        isQualifiedCommander: capabilities?.canCommand ?? false,
        unavailableUntil: getCurrentUnavailability(unavailableUntil, now),
      };
      return { isActive: status === 'active', member };
    });
}
