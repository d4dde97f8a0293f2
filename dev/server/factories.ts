import { randomUUID } from 'node:crypto';
import { type Executor, requireRow } from '../../server/src/database/client.ts';
import { users } from '../../server/src/modules/accounts/tables.ts';
import { createSession } from '../../server/src/modules/auth/sessions.ts';
import { brigades } from '../../server/src/modules/brigades/tables.ts';
import { memberships } from '../../server/src/modules/memberships/tables.ts';

type UserValues = Partial<typeof users.$inferInsert>;
type BrigadeValues = Partial<typeof brigades.$inferInsert>;
type MembershipValues = Partial<typeof memberships.$inferInsert>;

export async function createUser(executor: Executor, values: UserValues = {}) {
  const rows = await executor
    .insert(users)
    .values({ email: `${randomUUID()}@zastep.test`, displayName: 'Jan Testowy', ...values })
    .returning();
  const user = requireRow(rows, 'User');
  return { ...user, token: await createSession(executor, user.id) };
}

export async function createBrigade(executor: Executor, values: BrigadeValues = {}) {
  const rows = await executor
    .insert(brigades)
    .values({
      registryId: `sample:${randomUUID()}`,
      name: 'OSP Testowo',
      kind: 'OSP',
      lat: 52,
      lng: 19,
      ...values,
    })
    .returning();
  return requireRow(rows, 'Brigade');
}

/** Creates a user with a membership, which is active unless `membershipValues` say otherwise. */
export async function createMember(
  executor: Executor,
  brigadeId: string,
  membershipValues: MembershipValues = {},
  userValues: UserValues = {},
) {
  const user = await createUser(executor, userValues);
  const joinedAt = new Date('2020-01-01T12:00:00Z');
  const rows = await executor
    .insert(memberships)
    .values({ userId: user.id, brigadeId, status: 'active', joinedAt, ...membershipValues })
    .returning();
  return { ...user, membershipId: requireRow(rows, 'Membership').id };
}

export async function createStaffedBrigade(executor: Executor, values: BrigadeValues = {}) {
  const brigade = await createBrigade(executor, values);
  const addMember = (displayName: string, roles: MembershipValues['roles']) =>
    createMember(executor, brigade.id, { roles }, { displayName });
  return {
    brigade,
    member: await addMember('Piotr Nowak', ['member']),
    secondMember: await addMember('Marek Kowalczyk', ['member']),
    commander: await addMember('Anna Wójcik', ['member', 'commander']),
    admin: await addMember('Ewa Lis', ['member', 'admin']),
  };
}
