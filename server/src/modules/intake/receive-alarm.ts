import { subDays, subMinutes } from 'date-fns';
import { and, desc, eq, gt, sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { type Executor, requireRow } from '../../database/client.ts';
import { hashToken } from '../../lib/tokens.ts';
import type { AccessKeyRow } from '../access-keys/define-table.ts';
import { dispatchAlarm } from '../alarms/create-alarm.ts';
import { editAlarm } from '../alarms/edit-alarm.ts';
import { updateAlarm } from '../alarms/repository.ts';
import { type AlarmRow, alarms } from '../alarms/tables.ts';
import { toAlarmChanges, toNewAlarmFields } from './alarm-fields.ts';
import type { IntakeMessage, IntakeOutcome } from './schemas.ts';
import { intakeKeys } from './tables.ts';

const DUPLICATE_WINDOW_MINUTES = 2;
/** Senders restart their numbering, and a reused identifier must not silence a new alarm. */
const EXTERNAL_ID_WINDOW_DAYS = 7;

const getContentHash = (message: IntakeMessage) => hashToken(JSON.stringify(message));

async function lockMatchingAlarm(
  transaction: Executor,
  brigadeId: string,
  message: IntakeMessage,
  now: Date,
) {
  const isSameIncident = message.externalId
    ? and(
        eq(alarms.externalId, message.externalId),
        eq(alarms.isTest, message.isTest ?? false),
        gt(alarms.createdAt, subDays(now, EXTERNAL_ID_WINDOW_DAYS)),
      )
    : and(
        eq(alarms.contentHash, getContentHash(message)),
        gt(alarms.createdAt, subMinutes(now, DUPLICATE_WINDOW_MINUTES)),
      );
  // Serializes the brigade's requests, so that two copies cannot both find no match.
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtext(${`intake:${brigadeId}`}))`);
  const [alarm] = await transaction
    .select()
    .from(alarms)
    .where(and(eq(alarms.brigadeId, brigadeId), isSameIncident))
    .orderBy(desc(alarms.createdAt))
    .limit(1)
    .for('no key update');
  return alarm;
}

async function insertAlarm(
  transaction: Executor,
  key: AccessKeyRow,
  message: IntakeMessage,
  now: Date,
) {
  const rows = await transaction
    .insert(alarms)
    .values({
      ...toNewAlarmFields(message),
      isTest: message.isTest,
      source: 'intake',
      externalId: message.externalId,
      contentHash: getContentHash(message),
      brigadeId: key.brigadeId,
      createdBy: key.createdBy,
      createdAt: now,
      lastAlertedAt: now,
    })
    .returning();
  const alarm = requireRow(rows, 'Alarm');
  await dispatchAlarm(transaction, alarm);
  return alarm;
}

/** Only a new alarm sends pushes. */
export function receiveAlarm(app: FastifyInstance, key: AccessKeyRow, message: IntakeMessage) {
  const now = app.clock.now();
  return app.database.transaction(
    async (transaction): Promise<{ alarm: AlarmRow; outcome: IntakeOutcome }> => {
      await transaction
        .update(intakeKeys)
        .set({ lastUsedAt: now })
        .where(eq(intakeKeys.id, key.id));
      const alarm = await lockMatchingAlarm(transaction, key.brigadeId, message, now);
      if (!alarm) {
        return { alarm: await insertAlarm(transaction, key, message, now), outcome: 'created' };
      }
      if (alarm.status === 'closed') return { alarm, outcome: 'closed' };
      if (alarm.contentHash === getContentHash(message)) return { alarm, outcome: 'duplicate' };
      await updateAlarm(transaction, alarm.id, { contentHash: getContentHash(message) });
      const changes = toAlarmChanges(message, alarm);
      const editedAlarm = await editAlarm(transaction, alarm, changes, { actorId: null, now });
      return { alarm: editedAlarm, outcome: 'updated' };
    },
  );
}
