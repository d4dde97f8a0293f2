import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createdAtColumn, idColumn, timestampColumn } from '../../database/columns.ts';
import { brigadeIdColumn } from '../brigades/tables.ts';
import { media } from '../media/tables.ts';

export const LICENCE_CATEGORIES = ['B', 'C'] as const;

export const vehicles = pgTable(
  'vehicles',
  {
    id: idColumn(),
    brigadeId: brigadeIdColumn(),
    name: text().notNull(),
    callsign: text().notNull(),
    seats: integer().notNull(),
    /** The driving licence that the vehicle requires. */
    licenceCategory: text({ enum: LICENCE_CATEGORIES }).notNull().default('C'),
    photoId: uuid().references(() => media.id),
    createdAt: createdAtColumn(),
    /** A deleted vehicle keeps its row, so that past reports still name it. */
    deletedAt: timestampColumn(),
  },
  (table) => [index().on(table.brigadeId), index().on(table.photoId)],
);
