import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createdAtColumn, idColumn, timestampColumn } from '../../database/columns.ts';
import { users } from '../accounts/tables.ts';
import { brigades } from '../brigades/tables.ts';

export const intakeKeys = pgTable(
  'intake_keys',
  {
    id: idColumn(),
    brigadeId: uuid()
      .notNull()
      .references(() => brigades.id),
    name: text().notNull(),
    keyHash: text().notNull().unique(),
    /** The key starts alarms on this user's behalf, and only while they are a commander. */
    createdBy: uuid()
      .notNull()
      .references(() => users.id),
    createdAt: createdAtColumn(),
    lastUsedAt: timestampColumn(),
  },
  (table) => [index().on(table.brigadeId)],
);

export type IntakeKeyRow = typeof intakeKeys.$inferSelect;
