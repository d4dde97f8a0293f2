import { z } from 'zod';
import { NOTIFICATION_KINDS } from './tables.ts';

const notificationSchema = z
  .object({
    id: z.uuid(),
    kind: z.enum(NOTIFICATION_KINDS),
    title: z.string(),
    refId: z.uuid(),
    read: z.boolean(),
    createdAt: z.date(),
    brigadeId: z.uuid(),
    brigadeName: z.string(),
    /** Whether `refId` is an alarm that is still open. */
    isAlarmActive: z.boolean(),
  })
  .meta({ id: 'Notification' });

export const notificationPageSchema = z
  .object({ items: z.array(notificationSchema), nextCursor: z.uuid().nullable() })
  .meta({ id: 'NotificationPage' });

export const notificationQuerySchema = z.object({
  cursor: z.uuid().optional(),
  limit: z.coerce.number().int().min(1).max(100).default(30),
});

export const unreadCountSchema = z.object({ unreadCount: z.int() }).meta({ id: 'UnreadCount' });
