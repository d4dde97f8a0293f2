import { date, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createdAtColumn, idColumn } from '../../database/columns.ts';
import { userIdColumn } from '../accounts/tables.ts';
import { brigadeIdColumn } from '../brigades/tables.ts';
import { media } from '../media/tables.ts';

export const REMINDER_STAGES = ['60Days', '30Days', 'expired'] as const;
export type ReminderStage = (typeof REMINDER_STAGES)[number];

const crewRecordColumns = () => ({
  id: idColumn(),
  userId: userIdColumn(),
  brigadeId: brigadeIdColumn(),
  /** The last reminder that was sent for the current `validUntil`. */
  remindedStage: text({ enum: REMINDER_STAGES }),
  createdAt: createdAtColumn(),
});

export const qualifications = pgTable(
  'qualifications',
  {
    ...crewRecordColumns(),
    /** A catalogue type, or a custom type as it was typed. Compare with `getTypeKey`. */
    type: text().notNull(),
    /** The last valid day. Null means that the qualification does not expire. */
    validUntil: date(),
    documentId: uuid().references(() => media.id),
  },
  (table) => [
    index().on(table.brigadeId, table.userId),
    index().on(table.userId),
    index().on(table.validUntil),
    index().on(table.documentId),
  ],
);

export const medicalChecks = pgTable(
  'medical_checks',
  {
    ...crewRecordColumns(),
    date: date().notNull(),
    /** The last valid day. */
    validUntil: date().notNull(),
  },
  (table) => [
    index().on(table.brigadeId, table.userId),
    index().on(table.userId),
    index().on(table.validUntil),
  ],
);
