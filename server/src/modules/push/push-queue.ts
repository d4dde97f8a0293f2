import { addMilliseconds, addSeconds } from 'date-fns';
import { and, eq, inArray, lte, type SQL, sql } from 'drizzle-orm';
import type { Executor } from '../../database/client.ts';
import { defineEvent } from '../../plugins/events.ts';
import { RELAY_TIMEOUT_MS } from './gorush-gateway.ts';
import type { PushContent } from './push-gateway.ts';
import { type PushJob, pushJobs } from './tables.ts';

/*
 * Pushes have a queue of their own because graphile-worker keeps the lock of a killed worker for
 * four hours, and because a hanging relay would occupy all of its workers.
 */

/** If its instance dies, a claimed job is due again after this time. */
const LEASE_MS = RELAY_TIMEOUT_MS + 2000;

const PRIORITIES = { alarm: 0, alarmClosed: 1, alertTest: 1, notification: 2 };
const MAX_BACKOFF_SECONDS = { alarm: 10, alarmClosed: 30, alertTest: 10, notification: 900 };

/** APNs and FCM refuse a payload above 4 KB. The app shows the full text. */
const MAX_MESSAGE_LENGTH = 600;

export interface NewPush extends PushContent {
  userId: string;
  deviceId?: string;
}

export const pushQueuedEvent = defineEvent<undefined>('push.queued');

function truncateMessage(message: string) {
  const characters = [...message];
  if (characters.length <= MAX_MESSAGE_LENGTH) return message;
  return `${characters.slice(0, MAX_MESSAGE_LENGTH).join('')}…`;
}

/** The pushes are stored with the transaction, and any instance sends them after the commit. */
export async function enqueuePushes(executor: Executor, pushes: NewPush[], dueAt: Date) {
  if (pushes.length === 0) return;
  const rows = pushes.map((push) => ({
    ...push,
    message: truncateMessage(push.message),
    priority: PRIORITIES[push.data.kind],
    dueAt,
  }));
  await executor.insert(pushJobs).values(rows).onConflictDoNothing();
  await pushQueuedEvent.publish(executor, undefined);
}

export async function cancelPushes(executor: Executor, tag: string, userIds: string[]) {
  await executor
    .delete(pushJobs)
    .where(and(inArray(pushJobs.userId, userIds), eq(pushJobs.tag, tag)));
}

/** Skips rows that another transaction is claiming or cancelling, so the sender never waits. */
function selectUnlockedIds(executor: Executor, condition: SQL) {
  return executor
    .select({ id: pushJobs.id })
    .from(pushJobs)
    .where(condition)
    .for('update', { skipLocked: true });
}

export function claimDueJobs(executor: Executor, now: Date, limit: number) {
  const dueIds = selectUnlockedIds(executor, lte(pushJobs.dueAt, now))
    .orderBy(pushJobs.priority, pushJobs.dueAt)
    .limit(limit);
  return executor
    .update(pushJobs)
    .set({ dueAt: addMilliseconds(now, LEASE_MS), attemptCount: sql`${pushJobs.attemptCount} + 1` })
    .where(sql`${pushJobs.id} = any(array${dueIds})`)
    .returning();
}

export async function deleteJobs(executor: Executor, jobs: PushJob[]) {
  if (jobs.length === 0) return;
  const isListed = inArray(
    pushJobs.id,
    jobs.map((job) => job.id),
  );
  await executor
    .delete(pushJobs)
    .where(inArray(pushJobs.id, selectUnlockedIds(executor, isListed)));
}

export async function scheduleRetry(executor: Executor, job: PushJob, now: Date) {
  const backoffSeconds = Math.min(2 ** (job.attemptCount - 1), MAX_BACKOFF_SECONDS[job.data.kind]);
  await executor
    .update(pushJobs)
    .set({ dueAt: addSeconds(now, backoffSeconds), sentDeviceIds: job.sentDeviceIds })
    .where(eq(pushJobs.id, job.id));
}
