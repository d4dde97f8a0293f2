import { randomUUID } from 'node:crypto';
import { addMilliseconds, addSeconds } from 'date-fns';
import { eq, lte, type SQL, sql } from 'drizzle-orm';
import type { Executor } from '../../database/client.ts';
import {
  defineStatement,
  inPlaceholder,
  selectJsonRows,
  toJsonRows,
} from '../../database/prepared.ts';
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

const insertStatement = defineStatement('insert_push_jobs', (executor) =>
  executor.insert(pushJobs).select(selectJsonRows(pushJobs)).onConflictDoNothing(),
);

/** The pushes are stored with the transaction, and any instance sends them after the commit. */
export async function enqueuePushes(executor: Executor, pushes: NewPush[], dueAt: Date) {
  if (pushes.length === 0) return;
  const rows = pushes.map((push) => ({
    ...push,
    id: randomUUID(),
    sentDeviceIds: [],
    attemptCount: 0,
    message: truncateMessage(push.message),
    priority: PRIORITIES[push.data.kind],
    dueAt,
  }));
  await insertStatement(executor).execute({ rows: toJsonRows(rows) });
  await pushQueuedEvent.publish(executor, undefined);
}

const cancelStatement = defineStatement('cancel_push_jobs', (executor) =>
  executor.delete(pushJobs).where(sql`(${pushJobs.userId}, ${pushJobs.tag}) in
    (select * from unnest(${sql.placeholder('userIds')}::uuid[], ${sql.placeholder('tags')}::text[]))`),
);

export async function cancelTaggedPushes(
  executor: Executor,
  pushes: Pick<NewPush, 'userId' | 'tag'>[],
) {
  await cancelStatement(executor).execute({
    userIds: pushes.map((push) => push.userId),
    tags: pushes.map((push) => push.tag),
  });
}

export function cancelPushes(executor: Executor, tag: string, userIds: string[]) {
  return cancelTaggedPushes(
    executor,
    userIds.map((userId) => ({ userId, tag })),
  );
}

/** Skips rows that another transaction is claiming or cancelling, so the sender never waits. */
function selectUnlockedIds(executor: Executor, condition: SQL) {
  return executor
    .select({ id: pushJobs.id })
    .from(pushJobs)
    .where(condition)
    .for('update', { skipLocked: true });
}

const claimStatement = defineStatement('claim_push_jobs', (executor) => {
  const dueIds = selectUnlockedIds(executor, lte(pushJobs.dueAt, sql.placeholder('now')))
    .orderBy(pushJobs.priority, pushJobs.dueAt)
    .limit(sql.placeholder('limit'));
  return executor
    .update(pushJobs)
    .set({
      dueAt: sql`${sql.placeholder('leaseEnd')}`,
      attemptCount: sql`${pushJobs.attemptCount} + 1`,
    })
    .where(sql`${pushJobs.id} = any(array${dueIds})`)
    .returning();
});

export function claimDueJobs(executor: Executor, now: Date, limit: number) {
  return claimStatement(executor).execute({ now, limit, leaseEnd: addMilliseconds(now, LEASE_MS) });
}

const deleteStatement = defineStatement('delete_push_jobs', (executor) => {
  const listedIds = selectUnlockedIds(executor, inPlaceholder(pushJobs.id, 'ids'));
  return executor.delete(pushJobs).where(sql`${pushJobs.id} = any(array${listedIds})`);
});

export async function deleteJobs(executor: Executor, jobs: PushJob[]) {
  if (jobs.length > 0) await deleteStatement(executor).execute({ ids: jobs.map((job) => job.id) });
}

export async function scheduleRetry(executor: Executor, job: PushJob, now: Date) {
  const backoffSeconds = Math.min(2 ** (job.attemptCount - 1), MAX_BACKOFF_SECONDS[job.data.kind]);
  await executor
    .update(pushJobs)
    .set({ dueAt: addSeconds(now, backoffSeconds), sentDeviceIds: job.sentDeviceIds })
    .where(eq(pushJobs.id, job.id));
}
