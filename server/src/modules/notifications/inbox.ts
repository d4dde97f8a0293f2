import { and, desc, eq, not, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { type Executor, requireRow } from '../../database/client.ts';
import { alarms } from '../alarms/tables.ts';
import { brigades } from '../brigades/tables.ts';
import { notifications } from './tables.ts';

function matchOlderThan(executor: Executor, notificationId: string) {
  const cursorRow = alias(notifications, 'cursor_row');
  const position = executor
    .select({ createdAt: cursorRow.createdAt, id: cursorRow.id })
    .from(cursorRow)
    .where(eq(cursorRow.id, notificationId));
  return sql`(${notifications.createdAt}, ${notifications.id}) < ${position}`;
}

function matchUnread(userId: string) {
  return and(eq(notifications.userId, userId), not(notifications.read));
}

/** Newest first. `cursor` is the id of the last notification of the previous page. */
export async function listNotifications(
  executor: Executor,
  userId: string,
  { cursor, limit }: { cursor?: string; limit: number },
) {
  const rows = await executor
    .select({
      id: notifications.id,
      kind: notifications.kind,
      title: notifications.title,
      refId: notifications.refId,
      read: notifications.read,
      createdAt: notifications.createdAt,
      brigadeId: brigades.id,
      brigadeName: brigades.name,
      isAlarmActive: sql<boolean>`${alarms.status} is not distinct from 'active'`,
    })
    .from(notifications)
    .innerJoin(brigades, eq(brigades.id, notifications.brigadeId))
    .leftJoin(alarms, eq(alarms.id, notifications.refId))
    .where(
      and(eq(notifications.userId, userId), cursor ? matchOlderThan(executor, cursor) : undefined),
    )
    .orderBy(desc(notifications.createdAt), desc(notifications.id))
    .limit(limit + 1);
  const items = rows.slice(0, limit);
  return { items, nextCursor: rows.length > limit ? (items.at(-1)?.id ?? null) : null };
}

export function countUnreadNotifications(executor: Executor, userId: string) {
  return executor.$count(notifications, matchUnread(userId));
}

export async function markNotificationRead(
  executor: Executor,
  userId: string,
  notificationId: string,
) {
  const rows = await executor
    .update(notifications)
    .set({ read: true })
    .where(and(eq(notifications.id, notificationId), eq(notifications.userId, userId)))
    .returning({ id: notifications.id });
  requireRow(rows, 'Notification');
}

export async function markAllNotificationsRead(executor: Executor, userId: string) {
  await executor.update(notifications).set({ read: true }).where(matchUnread(userId));
}
