import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { type Executor, requireRow } from '../../database/client.ts';
import { hashToken } from '../../lib/tokens.ts';
import type { ActiveMembership } from '../memberships/active-membership.ts';
import { sendAlarmPush } from './alarm-pushes.ts';
import { alarmChangedEvent } from './events.ts';
import { geocodeAddress } from './geocode-alarm.ts';
import { deriveIncidentClass } from './incident-class.ts';
import { scheduleNextResend } from './resend.ts';
import type { NewAlarm } from './schemas.ts';
import { type AlarmRow, alarms } from './tables.ts';

/** Stores a new alarm's pushes in its transaction, so that neither exists without the other. */
export async function dispatchAlarm(transaction: Executor, alarm: AlarmRow) {
  await sendAlarmPush(transaction, alarm);
  await scheduleNextResend(transaction, alarm, alarm.createdAt);
  await alarmChangedEvent.publish(transaction, { brigadeId: alarm.brigadeId });
}

/** A key that is reused with another body makes a new alarm: ignoring it could lose a real one. */
function storeAlarm(
  app: FastifyInstance,
  { brigadeId, userId }: ActiveMembership,
  newAlarm: NewAlarm,
  idempotencyKey: string,
) {
  const now = app.clock.now();
  const idempotencyHash = hashToken(JSON.stringify([brigadeId, userId, idempotencyKey, newAlarm]));
  const values = {
    ...newAlarm,
    address: newAlarm.address ?? '',
    incidentClass: newAlarm.incidentClass ?? deriveIncidentClass(newAlarm.type),
    isApproximate: typeof newAlarm.lat === 'number' && newAlarm.isApproximate,
    brigadeId,
    idempotencyHash,
    createdBy: userId,
    createdAt: now,
    lastAlertedAt: now,
  };
  return app.database.transaction(async (transaction) => {
    const [alarm] = await transaction
      .insert(alarms)
      .values(values)
      .onConflictDoNothing()
      .returning();
    if (alarm) {
      await dispatchAlarm(transaction, alarm);
      return { alarm, isNew: true };
    }
    const rows = await transaction
      .select()
      .from(alarms)
      .where(eq(alarms.idempotencyHash, idempotencyHash));
    return { alarm: requireRow(rows, 'Alarm'), isNew: false };
  });
}

export async function createAlarm(
  app: FastifyInstance,
  commander: ActiveMembership,
  newAlarm: NewAlarm,
  idempotencyKey: string = randomUUID(),
) {
  const { alarm, isNew } = await storeAlarm(app, commander, newAlarm, idempotencyKey);
  if (isNew) await geocodeAddress(app, alarm);
  return { alarmId: alarm.id, isNew };
}
