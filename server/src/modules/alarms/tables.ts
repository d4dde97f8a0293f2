import { sql } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { createdAtColumn, idColumn, timestampColumn } from '../../database/columns.ts';
import { userIdColumn, users } from '../accounts/tables.ts';
import { brigadeIdColumn } from '../brigades/tables.ts';

/** `C` is shown as "Ć" (ćwiczenia). */
export const INCIDENT_CLASSES = ['P', 'MZ', 'AF', 'C', 'PZR'] as const;
export const ALARM_STATUSES = ['active', 'closed'] as const;
export const ALARM_SOURCES = ['app', 'intake'] as const;
export const RESPONSE_CHOICES = ['5', '10', '15', 'later', 'no'] as const;
export const DELIVERY_STATUSES = [
  'pending',
  'sent',
  'delivered',
  'failed',
  'noDevice',
  'unavailable',
] as const;
export const TIMELINE_ENTRY_KINDS = [
  'edited',
  'resent',
  'driverAssigned',
  'commanderAssigned',
  'driverUnassigned',
  'commanderUnassigned',
  'closed',
] as const;

const alarmIdColumn = () =>
  uuid()
    .notNull()
    .references(() => alarms.id, { onDelete: 'cascade' });
const optionalUserIdColumn = () => uuid().references(() => users.id);

export const alarms = pgTable(
  'alarms',
  {
    id: idColumn(),
    brigadeId: brigadeIdColumn(),
    type: text().notNull(),
    /** The class as dispatched. The report holds the class as determined afterwards. */
    incidentClass: text({ enum: INCIDENT_CLASSES }).notNull(),
    /** As typed or received. Geocoding never changes it. */
    address: text().notNull(),
    description: text().notNull().default(''),
    lat: doublePrecision(),
    lng: doublePrecision(),
    isApproximate: boolean().notNull().default(false),
    isTest: boolean().notNull().default(false),
    status: text({ enum: ALARM_STATUSES }).notNull().default('active'),
    source: text({ enum: ALARM_SOURCES }).notNull().default('app'),
    /** The sender's identifier of an intake alarm. */
    externalId: text(),
    /** A hash of the content of an intake alarm's latest request. */
    contentHash: text(),
    /** A hash of the Idempotency-Key header, the caller and the request body. */
    idempotencyHash: text(),
    createdBy: userIdColumn(),
    createdAt: createdAtColumn(),
    lastAlertedAt: createdAtColumn(),
    /** When the next automatic resend is due. Null after the last one. */
    nextResendAt: timestampColumn(),
    closedAt: timestampColumn(),
    driverId: optionalUserIdColumn(),
    commanderId: optionalUserIdColumn(),
  },
  (table) => [
    index().on(table.brigadeId, table.createdAt),
    index('alarms_active_index')
      .on(table.brigadeId)
      .where(sql`status = 'active'`),
    uniqueIndex()
      .on(table.idempotencyHash)
      .where(sql`idempotency_hash is not null`),
  ],
);

export const responses = pgTable(
  'responses',
  {
    alarmId: alarmIdColumn(),
    userId: userIdColumn(),
    choice: text({ enum: RESPONSE_CHOICES }).notNull(),
    firstRespondedAt: createdAtColumn(),
    /** When the current choice was tapped, on the server's clock. */
    respondedAt: createdAtColumn(),
    /** The same instant on the clock of the device that `responseSessionId` identifies. */
    deviceRespondedAt: timestampColumn(),
    responseSessionId: uuid(),
    /** The commander who recorded the choice on the member's behalf. */
    recordedBy: optionalUserIdColumn(),
    /** Positions are accepted until this instant. Null while the member does not share. */
    sharingEndsAt: timestampColumn(),
    /** The session that answered or sent the last position. Its sign-out ends the sharing. */
    sharingSessionId: uuid(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    positionAt: timestampColumn(),
    roadDurationSeconds: integer(),
    /** The `positionAt` of the position from which `roadDurationSeconds` was computed. */
    routedPositionAt: timestampColumn(),
    /** When the member reached the station. */
    arrivedAt: timestampColumn(),
    updatedAt: createdAtColumn(),
  },
  (table) => [
    primaryKey({ columns: [table.alarmId, table.userId] }),
    index().on(table.userId),
    index('responses_sharing_index')
      .on(table.sharingEndsAt)
      .where(sql`sharing_ends_at is not null`),
  ],
);

/** What is known about each member's alarm push. */
export const deliveries = pgTable(
  'alarm_deliveries',
  {
    alarmId: alarmIdColumn(),
    userId: userIdColumn(),
    status: text({ enum: DELIVERY_STATUSES }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.alarmId, table.userId] })],
);

/** Commands during an alarm. The times of responses and arrivals are in `responses`. */
export const timelineEntries = pgTable(
  'alarm_timeline_entries',
  {
    id: idColumn(),
    alarmId: alarmIdColumn(),
    kind: text({ enum: TIMELINE_ENTRY_KINDS }).notNull(),
    /** Null when the server or an intake request made the change. */
    actorId: optionalUserIdColumn(),
    /** The member who was assigned or unassigned. */
    userId: optionalUserIdColumn(),
    createdAt: createdAtColumn(),
  },
  (table) => [index().on(table.alarmId)],
);

export type AlarmRow = typeof alarms.$inferSelect;
export type ResponseRow = typeof responses.$inferSelect;
export type IncidentClass = AlarmRow['incidentClass'];
export type ResponseChoice = ResponseRow['choice'];
export type DeliveryStatus = (typeof DELIVERY_STATUSES)[number];
