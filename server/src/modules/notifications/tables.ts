import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createdAtColumn, idColumn } from '../../database/columns.ts';
import { userIdColumn } from '../accounts/tables.ts';
import { brigadeIdColumn } from '../brigades/tables.ts';

/** The kind determines what `refId` identifies. */
export const NOTIFICATION_KINDS = [
  // An alarm.
  'alarm',
  'alarmClosed',
  'assignmentDropped',
  // A membership.
  'joinRequested',
  'joinApproved',
  'joinDeclined',
  'membershipRemoved',
  'expiryReminder',
  // A board item.
  'boardItem',
  'boardReminder',
] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

export const notifications = pgTable(
  'notifications',
  {
    id: idColumn(),
    userId: userIdColumn(),
    brigadeId: brigadeIdColumn(),
    kind: text({ enum: NOTIFICATION_KINDS }).notNull(),
    title: text().notNull(),
    refId: uuid().notNull(),
    read: boolean().notNull().default(false),
    createdAt: createdAtColumn(),
  },
  (table) => [index().on(table.userId, table.createdAt), index().on(table.createdAt)],
);
