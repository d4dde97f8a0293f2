import { pgTable, text, unique } from 'drizzle-orm/pg-core';
import { createdAtColumn, idColumn } from '../../database/columns.ts';
import { brigadeIdColumn } from '../brigades/tables.ts';

export const functionMarks = pgTable(
  'function_marks',
  {
    id: idColumn(),
    brigadeId: brigadeIdColumn(),
    label: text().notNull(),
    /** What the label stands for, such as "Kierowca". May be empty. */
    name: text().notNull().default(''),
    color: text().notNull(),
    requiredQualTypes: text().array().notNull(),
    createdAt: createdAtColumn(),
  },
  (table) => [unique().on(table.brigadeId, table.label)],
);

export type FunctionMark = typeof functionMarks.$inferSelect;
