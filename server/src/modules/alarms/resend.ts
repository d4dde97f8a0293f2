import { addMinutes, differenceInSeconds } from 'date-fns';
import { eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import type { Executor } from '../../database/client.ts';
import { ApiError } from '../../lib/errors.ts';
import { defineJob } from '../../plugins/jobs.ts';
import { ALARM_PUSH_EXPIRY_MINUTES, resendAlarmPush } from './alarm-pushes.ts';
import { addTimelineEntry, lockActiveAlarm, lockAlarm, updateAlarm } from './repository.ts';
import { type AlarmRow, alarms } from './tables.ts';

const RESEND_DELAYS_MINUTES = [1, 3];
const MIN_RESEND_INTERVAL_SECONDS = 15;

/** Only releases without `nextResendAt` enqueue this job. An upgrade may find some queued. */
export const legacyResendJob = defineJob<{ alarmId: string }>('resend-alarm-push');

/** Stores the time of the first automatic resend after `now`, or null if none is left. */
export async function scheduleNextResend(transaction: Executor, alarm: AlarmRow, now: Date) {
  const resendTimes = RESEND_DELAYS_MINUTES.map((minutes) => addMinutes(alarm.createdAt, minutes));
  const nextResendAt = resendTimes.find((time) => time > now) ?? null;
  await transaction.update(alarms).set({ nextResendAt }).where(eq(alarms.id, alarm.id));
}

function getRemainingIntervalSeconds(alarm: AlarmRow, now: Date) {
  return MIN_RESEND_INTERVAL_SECONDS - differenceInSeconds(now, alarm.lastAlertedAt);
}

async function resendAlarm(
  transaction: Executor,
  alarm: AlarmRow,
  actorId: string | null,
  now: Date,
) {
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

/** Does nothing once the alarm's push has expired, as it has after a long outage. */
async function resendAutomatically(transaction: Executor, alarm: AlarmRow, now: Date) {
  const isExpired = now >= addMinutes(alarm.createdAt, ALARM_PUSH_EXPIRY_MINUTES);
  if (alarm.status !== 'active' || isExpired || getRemainingIntervalSeconds(alarm, now) > 0) return;
  await resendAlarm(transaction, alarm, null, now);
}

/**
 * The resend and its `nextResendAt` commit together: instances that race send it once, and it is
 * still due after an instance dies halfway.
 */
export function resendIfDue(app: FastifyInstance, alarmId: string) {
  return app.database.transaction(async (transaction) => {
    const alarm = await lockAlarm(transaction, alarmId);
    const now = app.clock.now();
    if (!alarm.nextResendAt || alarm.nextResendAt > now) return;
    await scheduleNextResend(transaction, alarm, now);
    await resendAutomatically(transaction, alarm, now);
  });
}

export function runLegacyResend(app: FastifyInstance, alarmId: string) {
  return app.database.transaction(async (transaction) =>
    resendAutomatically(transaction, await lockAlarm(transaction, alarmId), app.clock.now()),
  );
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
    await resendAlarm(transaction, alarm, actorId, now);
  });
}
