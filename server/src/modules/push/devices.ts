import { and, eq, ne, sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import type { Executor } from '../../database/client.ts';
import { defineStatement, inPlaceholder } from '../../database/prepared.ts';
import type { Session } from '../auth/sessions.ts';
import type { NewDevice } from './schemas.ts';
import { devices } from './tables.ts';

/** `blocked`: every device of the user reports a denied permission. */
export const RING_STATUSES = ['ok', 'blocked', 'noDevice'] as const;
export type RingStatus = (typeof RING_STATUSES)[number];

/** A token identifies a phone, so it moves to the session that registered it last. */
export async function registerDevice(app: FastifyInstance, session: Session, device: NewDevice) {
  const { token, platform, canRing = true, allowsCriticalAlerts = true } = device;
  const values = { token, platform, canRing, allowsCriticalAlerts, updatedAt: app.clock.now() };
  await app.database.transaction(async (transaction) => {
    await transaction.execute(sql`select pg_advisory_xact_lock(hashtext(${token}))`);
    await transaction
      .delete(devices)
      .where(and(eq(devices.token, token), ne(devices.sessionId, session.id)));
    await transaction
      .insert(devices)
      .values({ ...values, sessionId: session.id, userId: session.userId })
      .onConflictDoUpdate({ target: devices.sessionId, set: values });
  });
  await app.pushGateway.register(token);
}

const devicesStatement = defineStatement('list_devices', (executor) =>
  executor.select().from(devices).where(inPlaceholder(devices.userId, 'userIds')),
);

export function listDevices(executor: Executor, userIds: string[]) {
  return devicesStatement(executor).execute({ userIds });
}

/** The result has an entry for each of `userIds`. */
export async function getRingStatuses(executor: Executor, userIds: string[]) {
  const statuses = new Map<string, RingStatus>(userIds.map((userId) => [userId, 'noDevice']));
  for (const { userId, canRing } of await listDevices(executor, userIds)) {
    if (statuses.get(userId) !== 'ok') statuses.set(userId, canRing ? 'ok' : 'blocked');
  }
  return statuses;
}
