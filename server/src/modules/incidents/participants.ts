import { and, eq, inArray, isNotNull, isNull, or, type SQL } from 'drizzle-orm';
import type { Executor } from '../../database/client.ts';
import { compareDisplayNames } from '../accounts/display-names.ts';
import { users } from '../accounts/tables.ts';
import { isActiveMembership } from '../memberships/active-membership.ts';
import { memberships } from '../memberships/tables.ts';
import { vehicles } from '../vehicles/tables.ts';

export const personColumns = {
  id: users.id,
  displayName: users.displayName,
  avatarUrl: users.avatarUrl,
};

/** Searches everyone who has ever joined, so that history names former members too. */
async function selectPeople(executor: Executor, brigadeId: string, filter: SQL | undefined) {
  const people = await executor
    .select(personColumns)
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(and(eq(memberships.brigadeId, brigadeId), isNotNull(memberships.joinedAt), filter));
  return people.sort(compareDisplayNames);
}

function selectVehicles(executor: Executor, brigadeId: string, filter: SQL | undefined) {
  return executor
    .select({ id: vehicles.id, name: vehicles.name, callsign: vehicles.callsign })
    .from(vehicles)
    .where(and(eq(vehicles.brigadeId, brigadeId), filter))
    .orderBy(vehicles.name);
}

export function listPeople(executor: Executor, brigadeId: string, userIds: string[]) {
  return selectPeople(executor, brigadeId, inArray(users.id, userIds));
}

export function listVehicles(executor: Executor, brigadeId: string, vehicleIds: string[]) {
  return selectVehicles(executor, brigadeId, inArray(vehicles.id, vehicleIds));
}

/** Returns the current members, and those of `userIds` who have since left. */
export function listCrewOptions(executor: Executor, brigadeId: string, userIds: string[]) {
  return selectPeople(executor, brigadeId, or(isActiveMembership, inArray(users.id, userIds)));
}

/** Returns the current vehicles, and those of `vehicleIds` that were since deleted. */
export function listVehicleOptions(executor: Executor, brigadeId: string, vehicleIds: string[]) {
  const filter = or(isNull(vehicles.deletedAt), inArray(vehicles.id, vehicleIds));
  return selectVehicles(executor, brigadeId, filter);
}
