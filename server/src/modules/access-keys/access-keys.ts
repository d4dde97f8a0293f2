import { and, desc, eq, type SQL } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { type Executor, requireRow } from '../../database/client.ts';
import { checkRowLimit } from '../../lib/row-limit.ts';
import { generateToken, hashToken } from '../../lib/tokens.ts';
import { defineEvent } from '../../plugins/events.ts';
import { users } from '../accounts/tables.ts';
import { type ActiveMembership, isActiveMembership } from '../memberships/active-membership.ts';
import { memberships } from '../memberships/tables.ts';
import type { AccessKeyTable } from './define-table.ts';

const MAX_KEYS_PER_BRIGADE = 20;

export const accessKeyRevokedEvent = defineEvent<{ keyId: string }>('accessKey.revoked');

async function selectKeys(executor: Executor, table: AccessKeyTable, condition: SQL) {
  const rows = await executor
    .select({ key: table, createdByName: users.displayName, roles: memberships.roles })
    .from(table)
    .innerJoin(users, eq(users.id, table.createdBy))
    .leftJoin(
      memberships,
      and(
        eq(memberships.userId, table.createdBy),
        eq(memberships.brigadeId, table.brigadeId),
        isActiveMembership,
      ),
    )
    .where(condition)
    .orderBy(desc(table.createdAt));
  return rows.map(({ key, createdByName, roles }) => ({
    ...key,
    createdByName,
    isActive: roles?.includes('commander') ?? false,
  }));
}

export function listAccessKeys(executor: Executor, table: AccessKeyTable, brigadeId: string) {
  return selectKeys(executor, table, eq(table.brigadeId, brigadeId));
}

export async function findAccessKey(executor: Executor, table: AccessKeyTable, key: string) {
  const rows = await selectKeys(executor, table, eq(table.keyHash, hashToken(key)));
  return rows.at(0);
}

export async function createAccessKey(
  { database, clock }: FastifyInstance,
  table: AccessKeyTable,
  { brigadeId, userId }: ActiveMembership,
  name: string,
) {
  const keyCount = await database.$count(table, eq(table.brigadeId, brigadeId));
  checkRowLimit('keys', keyCount, MAX_KEYS_PER_BRIGADE);
  const key = generateToken();
  const keyHash = hashToken(key);
  await database
    .insert(table)
    .values({ brigadeId, name, keyHash, createdBy: userId, createdAt: clock.now() });
  const rows = await selectKeys(database, table, eq(table.keyHash, keyHash));
  return { ...requireRow(rows, 'Key'), key };
}

export function revokeAccessKey(
  { database }: FastifyInstance,
  table: AccessKeyTable,
  { brigadeId, keyId }: { brigadeId: string; keyId: string },
) {
  return database.transaction(async (transaction) => {
    const rows = await transaction
      .delete(table)
      .where(and(eq(table.id, keyId), eq(table.brigadeId, brigadeId)))
      .returning();
    await accessKeyRevokedEvent.publish(transaction, { keyId: requireRow(rows, 'Key').id });
  });
}
