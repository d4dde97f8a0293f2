import { sql } from 'drizzle-orm';
import { boolean, doublePrecision, index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { createdAtColumn, idColumn, locationColumn } from '../../database/columns.ts';

export const BRIGADE_KINDS = ['OSP', 'PSP'] as const;

/** Null means that no source states the fact. */
export const brigades = pgTable(
  'brigades',
  {
    id: idColumn(),
    /** The identifier in the source register, such as `osm:way/123`. */
    registryId: text().notNull().unique(),
    /** The short name, such as "OSP Turbia". */
    name: text().notNull(),
    officialName: text(),
    kind: text({ enum: BRIGADE_KINDS }).notNull(),
    inRescueSystem: boolean(),
    foundedYear: integer(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    location: locationColumn(),
    address: text(),
    locality: text(),
    gmina: text(),
    county: text(),
    phone: text(),
    email: text(),
    crewCount: integer(),
    minimumCrewCount: integer().notNull().default(4),
    /** Property names of the columns that the brigade edited. Imports do not overwrite them. */
    editedFields: text()
      .array()
      .notNull()
      .default(sql`'{}'`),
    updatedAt: createdAtColumn(),
  },
  (table) => [index().using('gist', table.location)],
);
