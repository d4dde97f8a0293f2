import { inArray } from 'drizzle-orm';
import type { Executor } from '../../database/client.ts';
import type { LocalizedText } from '../../lib/language.ts';
import { defineEvent } from '../../plugins/events.ts';
import { defineJob } from '../../plugins/jobs.ts';
import { users } from '../accounts/tables.ts';
import { type NotificationKind, notifications } from './tables.ts';

export interface NewNotification {
  userIds: string[];
  brigadeId: string;
  kind: NotificationKind;
  refId: string;
  title: LocalizedText;
}

/** Keeps an event below the payload limit of `NOTIFY`. */
const USER_IDS_PER_EVENT = 150;

export const notificationCreatedEvent = defineEvent<{ userIds: string[] }>('notification.created');

export const sendNotificationPushJob = defineJob<{ notificationIds: string[] }>(
  'send-notification-push',
  { priority: 5, maxAttempts: 8 },
);

/** Adds the notification to each user's list, in their language, and returns the row ids. */
export async function storeNotifications(executor: Executor, notification: NewNotification) {
  const { userIds, title, ...fields } = notification;
  if (userIds.length === 0) return [];
  const recipients = await executor
    .select({ id: users.id, language: users.language })
    .from(users)
    .where(inArray(users.id, userIds));
  const rows = await executor
    .insert(notifications)
    .values(recipients.map((user) => ({ ...fields, userId: user.id, title: title[user.language] })))
    .returning({ id: notifications.id });
  for (let offset = 0; offset < userIds.length; offset += USER_IDS_PER_EVENT) {
    await notificationCreatedEvent.publish(executor, {
      userIds: userIds.slice(offset, offset + USER_IDS_PER_EVENT),
    });
  }
  return rows.map((row) => row.id);
}

/** Stores the notification and sends it as an ordinary push, never with the alarm sound. */
export async function notifyUsers(executor: Executor, notification: NewNotification) {
  const notificationIds = await storeNotifications(executor, notification);
  if (notificationIds.length > 0) {
    await sendNotificationPushJob.enqueue(executor, { notificationIds });
  }
}
