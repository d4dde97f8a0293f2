import { addHours } from 'date-fns';
import { eq, inArray } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { brigades } from '../brigades/tables.ts';
import { notifications } from '../notifications/tables.ts';
import { enqueuePushes, type NewPush } from './push-queue.ts';

const EXPIRY_HOURS = 24;

export async function enqueueNotificationPushes(app: FastifyInstance, notificationIds: string[]) {
  const now = app.clock.now();
  const rows = await app.database
    .select({ notification: notifications, brigadeName: brigades.name })
    .from(notifications)
    .innerJoin(brigades, eq(brigades.id, notifications.brigadeId))
    .where(inArray(notifications.id, notificationIds));
  const pushes = rows.map(({ notification, brigadeName }): NewPush => {
    const { id, userId, title, kind, brigadeId, refId } = notification;
    return {
      userId,
      tag: id,
      title: brigadeName,
      message: title,
      data: { kind: 'notification', notificationId: id, notificationKind: kind, brigadeId, refId },
      expiresAt: addHours(now, EXPIRY_HOURS),
    };
  });
  await enqueuePushes(app.database, pushes, now);
}
