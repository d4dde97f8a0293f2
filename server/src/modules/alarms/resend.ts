import { addMinutes, differenceInSeconds } from 'date-fns';
import type { FastifyInstance } from 'fastify';
import type { Executor } from '../../database/client.ts';
import { ApiError } from '../../lib/errors.ts';
import { defineJob } from '../../plugins/jobs.ts';
import { ALARM_PUSH_EXPIRY_MINUTES, resendAlarmPush } from './alarm-pushes.ts';
import { addTimelineEntry, lockActiveAlarm, lockAlarm, updateAlarm } from './repository.ts';
import type { AlarmRow } from './tables.ts';

const RESEND_DELAYS_MINUTES = [1, 3];
const MIN_RESEND_INTERVAL_SECONDS = 15;

export const resendAlarmPushJob = defineJob<{ alarmId: string }>('resend-alarm-push', {
  priority: -10,
  maxAttempts: 5,
});

export async function scheduleResends(transaction: Executor, alarm: AlarmRow) {
  for (const delayMinutes of RESEND_DELAYS_MINUTES) {
    const runAt = addMinutes(alarm.createdAt, delayMinutes);
    await resendAlarmPushJob.enqueue(transaction, { alarmId: alarm.id }, { runAt });
  }
}

function getRemainingIntervalSeconds(alarm: AlarmRow, now: Date) {
  return MIN_RESEND_INTERVAL_SECONDS - differenceInSeconds(now, alarm.lastAlertedAt);
}

async function resend(transaction: Executor, alarm: AlarmRow, actorId: string | null, now: Date) {
  const recipientCount = await resendAlarmPush(transaction, alarm, now);
  if (recipientCount === 0) return;
  await updateAlarm(transaction, alarm.id, { lastAlertedAt: now });
  await addTimelineEntry(transaction, {
    alarmId: alarm.id,
    kind: 'resent',
    actorId,
    createdAt: now,
  });
}

/** Does nothing when the job runs late, as it does after an outage. */
export function resendOnSchedule(app: FastifyInstance, alarmId: string) {
  return app.database.transaction(async (transaction) => {
    const alarm = await lockAlarm(transaction, alarmId);
    const now = app.clock.now();
    const isExpired = now >= addMinutes(alarm.createdAt, ALARM_PUSH_EXPIRY_MINUTES);
    if (alarm.status !== 'active' || isExpired) return;
    if (getRemainingIntervalSeconds(alarm, now) <= 0) await resend(transaction, alarm, null, now);
  });
}

export function resendOnDemand(app: FastifyInstance, alarmId: string, actorId: string) {
  return app.database.transaction(async (transaction) => {
    const alarm = await lockActiveAlarm(transaction, alarmId);
    const now = app.clock.now();
    const remainingSeconds = getRemainingIntervalSeconds(alarm, now);
    if (remainingSeconds > 0) {
      const message = `The last push was sent less than ${MIN_RESEND_INTERVAL_SECONDS} s ago.`;
      throw new ApiError(429, 'RESEND_TOO_SOON', message, remainingSeconds);
    }
    await resend(transaction, alarm, actorId, now);
  });
}
