import { eq, sql } from 'drizzle-orm';
import { type Executor, requireRow } from '../../database/client.ts';
import { defineStatement, inPlaceholder } from '../../database/prepared.ts';
import { ApiError } from '../../lib/errors.ts';
import { alarmChangedEvent } from './events.ts';
import { type AlarmRow, alarms, timelineEntries } from './tables.ts';

/** A literal, so that the generic plan of a prepared statement can use the partial index. */
export const isActiveAlarm = sql`${alarms.status} = 'active'`;

export class AlarmClosedError extends ApiError {
  constructor() {
    super(409, 'ALARM_CLOSED', 'The alarm is closed.');
  }
}

const lockStatement = defineStatement('lock_alarms', (executor) =>
  executor
    .select()
    .from(alarms)
    .where(inPlaceholder(alarms.id, 'alarmIds'))
    .orderBy(alarms.id)
    .for('no key update'),
);

/** Every change of an alarm or of its responses holds this lock. */
export function lockAlarms(transaction: Executor, alarmIds: string[]) {
  return lockStatement(transaction).execute({ alarmIds });
}

export async function lockAlarm(transaction: Executor, alarmId: string) {
  return requireRow(await lockAlarms(transaction, [alarmId]), 'Alarm');
}

export async function lockActiveAlarm(transaction: Executor, alarmId: string) {
  const alarm = await lockAlarm(transaction, alarmId);
  if (alarm.status !== 'active') throw new AlarmClosedError();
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
