import {
  boolean,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { createdAtColumn, idColumn, timestampColumn } from '../../database/columns.ts';
import { users } from '../accounts/tables.ts';
import { brigades } from '../brigades/tables.ts';

/** `C` is shown as "Ć" (ćwiczenia). */
export const INCIDENT_CLASSES = ['P', 'MZ', 'AF', 'C', 'PZR'] as const;
export const ALARM_STATUSES = ['active', 'closed'] as const;
export const RESPONSE_CHOICES = ['5', '10', '15', 'later', 'no'] as const;

export const alarms = pgTable(
  'alarms',
  {
    id: idColumn(),
    brigadeId: uuid()
      .notNull()
      .references(() => brigades.id),
    type: text().notNull(),
    /** The class as dispatched. The report holds the class as determined afterwards. */
    incidentClass: text({ enum: INCIDENT_CLASSES }).notNull(),
    address: text().notNull(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    isApproximate: boolean().notNull().default(false),
    isTest: boolean().notNull().default(false),
    status: text({ enum: ALARM_STATUSES }).notNull().default('active'),
    createdBy: uuid()
      .notNull()
      .references(() => users.id),
    createdAt: createdAtColumn(),
    closedAt: timestampColumn(),
    driverId: uuid().references(() => users.id),
    commanderId: uuid().references(() => users.id),
  },
  (table) => [index().on(table.brigadeId, table.createdAt)],
);

export const responses = pgTable(
  'responses',
  {
    alarmId: uuid()
      .notNull()
      .references(() => alarms.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    choice: text({ enum: RESPONSE_CHOICES }).notNull(),
    etaMin: integer(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    updatedAt: createdAtColumn(),
  },
  (table) => [primaryKey({ columns: [table.alarmId, table.userId] }), index().on(table.userId)],
);
