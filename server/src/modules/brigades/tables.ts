import { sql } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { createdAtColumn, locationColumn } from '../../database/columns.ts';

export const BRIGADE_KINDS = ['OSP', 'PSP'] as const;

/**
 * A version 8 UUID with 48 random bits. Brigade ids are public, and every device downloads all of
 * them: with 122 random bits, the ids alone would take 320 KB of that download.
 */
const COMPACT_UUID = sql`(left(gen_random_uuid()::text, 13) || '-8000-8000-000000000000')::uuid`;

/** Null means that no source states the fact. */
export const brigades = pgTable(
  'brigades',
  {
    id: uuid().primaryKey().default(COMPACT_UUID),
    /** The identifier in the source register, such as `osm:way/123`. */
    registryId: text().notNull(),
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
    searchPrefixes: text()
      .array()
      .generatedAlwaysAs(
        sql`list_prefixes(split_words(name) || split_words(kind || ' Straż Pożarna') || split_words(official_name) || split_words(locality) || split_words(gmina))`,
      ),
  },
  (table) => [
    // Partial, because changing a column of a full unique index blocks inserts that reference the
    // row. An import would then delay the brigade's alarms until it commits.
    uniqueIndex()
      .on(table.registryId)
      .where(sql`registry_id <> ''`),
    index().using('gist', table.location),
    index().using('gin', table.searchPrefixes),
  ],
);

export const brigadeIdColumn = () =>
  uuid()
    .notNull()
    .references(() => brigades.id);
