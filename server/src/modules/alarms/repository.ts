import { eq } from 'drizzle-orm';
import { type Executor, requireRow } from '../../database/client.ts';
import { ApiError } from '../../lib/errors.ts';
import { alarmChangedEvent } from './events.ts';
import { type AlarmRow, alarms, timelineEntries } from './tables.ts';

export const isActiveAlarm = eq(alarms.status, 'active');

/** Answers hold `share` locks and so run in parallel; changes of the alarm wait for them. */
type LockStrength = 'share' | 'no key update';

export async function lockAlarm(
  transaction: Executor,
  alarmId: string,
  strength: LockStrength = 'no key update',
) {
  const rows = await transaction.select().from(alarms).where(eq(alarms.id, alarmId)).for(strength);
  return requireRow(rows, 'Alarm');
}

export async function lockActiveAlarm(
  transaction: Executor,
  alarmId: string,
  strength?: LockStrength,
) {
  const alarm = await lockAlarm(transaction, alarmId, strength);
  if (alarm.status !== 'active') throw new ApiError(409, 'ALARM_CLOSED', 'The alarm is closed.');
  return alarm;
}

export async function updateAlarm(executor: Executor, alarmId: string, values: Partial<AlarmRow>) {
  const rows = await executor.update(alarms).set(values).where(eq(alarms.id, alarmId)).returning();
  const alarm = requireRow(rows, 'Alarm');
  await alarmChangedEvent.publish(executor, { brigadeId: alarm.brigadeId });
  return alarm;
}

export async function addTimelineEntry(
  executor: Executor,
  entry: typeof timelineEntries.$inferInsert & { createdAt: Date },
) {
  await executor.insert(timelineEntries).values(entry);
}
