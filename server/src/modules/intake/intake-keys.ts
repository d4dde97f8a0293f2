import { and, desc, eq, type SQL } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { type Executor, requireRow } from '../../database/client.ts';
import { ApiError, ForbiddenError } from '../../lib/errors.ts';
import { generateToken, hashToken } from '../../lib/tokens.ts';
import { users } from '../accounts/tables.ts';
import { type ActiveMembership, isActiveMembership } from '../memberships/active-membership.ts';
import { memberships } from '../memberships/tables.ts';
import { intakeKeys } from './tables.ts';

const MAX_KEYS_PER_BRIGADE = 20;

async function selectKeys(executor: Executor, condition: SQL) {
  const rows = await executor
    .select({ key: intakeKeys, createdByName: users.displayName, roles: memberships.roles })
    .from(intakeKeys)
    .innerJoin(users, eq(users.id, intakeKeys.createdBy))
    .leftJoin(
      memberships,
      and(
        eq(memberships.userId, intakeKeys.createdBy),
        eq(memberships.brigadeId, intakeKeys.brigadeId),
        isActiveMembership,
      ),
    )
    .where(condition)
    .orderBy(desc(intakeKeys.createdAt));
  return rows.map(({ key, createdByName, roles }) => ({
    ...key,
    createdByName,
    isActive: roles?.includes('commander') ?? false,
  }));
}

export function listIntakeKeys(executor: Executor, brigadeId: string) {
  return selectKeys(executor, eq(intakeKeys.brigadeId, brigadeId));
}

export async function createIntakeKey(
  { database, clock, config }: FastifyInstance,
  { brigadeId, userId }: ActiveMembership,
  name: string,
) {
  const keyCount = await database.$count(intakeKeys, eq(intakeKeys.brigadeId, brigadeId));
  if (keyCount >= MAX_KEYS_PER_BRIGADE) {
    throw new ApiError(409, 'TOO_MANY_KEYS', `A brigade has at most ${MAX_KEYS_PER_BRIGADE} keys.`);
  }
  const key = generateToken();
  const keyHash = hashToken(key);
  await database
    .insert(intakeKeys)
    .values({ brigadeId, name, keyHash, createdBy: userId, createdAt: clock.now() });
  const rows = await selectKeys(database, eq(intakeKeys.keyHash, keyHash));
  return { ...requireRow(rows, 'Intake key'), key, url: `${config.PUBLIC_URL}/intake/alarms` };
}

export async function revokeIntakeKey(executor: Executor, brigadeId: string, keyId: string) {
  const rows = await executor
    .delete(intakeKeys)
    .where(and(eq(intakeKeys.id, keyId), eq(intakeKeys.brigadeId, brigadeId)))
    .returning();
  requireRow(rows, 'Intake key');
}

export async function requireIntakeKey(executor: Executor, key = '') {
  const [intakeKey] = await selectKeys(executor, eq(intakeKeys.keyHash, hashToken(key)));
  if (!intakeKey) throw new ApiError(401, 'UNAUTHENTICATED', 'A valid intake key is required.');
  if (!intakeKey.isActive) throw new ForbiddenError("The key's creator is no longer a commander.");
  return intakeKey;
}
