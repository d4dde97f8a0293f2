import { sql } from 'drizzle-orm';
import { boolean, index, integer, jsonb, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { createdAtColumn, idColumn, timestampColumn } from '../../database/columns.ts';
import { userIdColumn } from '../accounts/tables.ts';
import { sessions } from '../auth/tables.ts';
import { PLATFORMS, type PushData } from './schemas.ts';

/** One per session, so that signing out unregisters the device. */
export const devices = pgTable(
  'devices',
  {
    id: idColumn(),
    sessionId: uuid()
      .notNull()
      .unique()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    userId: userIdColumn(),
    token: text().notNull().unique(),
    platform: text({ enum: PLATFORMS }).notNull(),
    canRing: boolean().notNull().default(true),
    allowsCriticalAlerts: boolean().notNull().default(true),
    updatedAt: createdAtColumn(),
  },
  (table) => [index().on(table.userId)],
);

/** Pushes that the relay has not accepted yet. A row is deleted when it is sent or expires. */
export const pushJobs = pgTable(
  'push_jobs',
  {
    id: idColumn(),
    userId: userIdColumn(),
    /** Restricts the push to one of the user's devices. */
    deviceId: uuid(),
    /** A user has at most one queued push with a given tag. */
    tag: text().notNull(),
    title: text().notNull(),
    message: text().notNull(),
    data: jsonb().$type<PushData>().notNull(),
    /** Lower numbers are sent first. */
    priority: integer().notNull(),
    /** Devices that a retry skips. */
    sentDeviceIds: uuid()
      .array()
      .notNull()
      .default(sql`'{}'`),
    attemptCount: integer().notNull().default(0),
    /** The time of the next attempt. During an attempt, the end of its lease. */
    dueAt: timestampColumn().notNull(),
    expiresAt: timestampColumn().notNull(),
  },
  (table) => [unique().on(table.userId, table.tag), index().on(table.dueAt)],
);

export type Device = typeof devices.$inferSelect;
export type PushJob = typeof pushJobs.$inferSelect;
