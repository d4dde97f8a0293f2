import { boolean, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { timestampColumn } from '../../database/columns.ts';
import { userIdColumn } from '../accounts/tables.ts';
import { alarms, INCIDENT_CLASSES } from '../alarms/tables.ts';
import { brigades } from '../brigades/tables.ts';

export const reports = pgTable('reports', {
  alarmId: uuid()
    .primaryKey()
    .references(() => alarms.id, { onDelete: 'cascade' }),
  /** The trip had no alarm in the app. Its alarm row was created with this report. */
  isManual: boolean().notNull().default(false),
  /** The type and class as determined afterwards. The alarm keeps those it was dispatched as. */
  type: text().notNull(),
  incidentClass: text({ enum: INCIDENT_CLASSES }).notNull(),
  address: text().notNull(),
  controlRoomNumber: text().notNull().default(''),
  departedAt: timestampColumn(),
  arrivedAt: timestampColumn(),
  endedAt: timestampColumn(),
  vehicleIds: uuid().array().notNull(),
  /** User ids. */
  crewIds: uuid().array().notNull(),
  description: text().notNull().default(''),
  authorId: userIdColumn(),
  /** Increases with each save, for optimistic locking. */
  version: integer().notNull().default(1),
  updatedAt: timestampColumn().notNull(),
});

export const payRates = pgTable('pay_rates', {
  brigadeId: uuid()
    .primaryKey()
    .references(() => brigades.id),
  hourlyRateGrosze: integer().notNull(),
  /** For class C. Null means the same rate. */
  trainingHourlyRateGrosze: integer(),
});
