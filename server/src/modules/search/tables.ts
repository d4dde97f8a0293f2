import { doublePrecision, index, integer, pgTable, real, text } from 'drizzle-orm/pg-core';
import { geometryColumn } from '../../database/columns.ts';

// `rebuildSearchIndex` derives these tables from the OSM tables and the address register.
// Words are folded: lower case, without diacritics.

/** One row for each locality and each street. */
export const searchPlaces = pgTable(
  'search_places',
  {
    id: integer().primaryKey(),
    kind: text({ enum: ['locality', 'street'] }).notNull(),
    /** The row of a street's locality. A locality has its own id here. */
    localityId: integer().notNull(),
    name: text().notNull(),
    locality: text(),
    gmina: text(),
    county: text(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    /** From 5 for a city to under 1 for a village street. */
    importance: real().notNull(),
    /** Contains all house numbers of the place. */
    extent: geometryColumn({ type: 'Geometry', srid: 4326 }).notNull(),
    nameWords: text().array().notNull(),
    /** A street's locality, or a locality's gmina. */
    parentWords: text().array().notNull(),
    namePrefixes: text().array().notNull(),
    /** Every prefix of `nameWords` and `parentWords`. */
    prefixes: text().array().notNull(),
  },
  (table) => [
    index().using('gin', table.prefixes, table.namePrefixes),
    index().using('gist', table.extent),
    index().on(table.nameWords),
    index().on(table.localityId),
  ],
);

export const searchHouseNumbers = pgTable(
  'search_house_numbers',
  {
    placeId: integer().notNull(),
    /** The leading digits of `houseNumber`. */
    ordinal: integer().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    /** Upper case, without spaces, such as "21A" or "5/7". */
    houseNumber: text().notNull(),
  },
  (table) => [index().on(table.placeId, table.ordinal)],
);

/** The distinct word prefixes of all places and brigades, for correcting typos. */
export const searchVocabulary = pgTable('search_vocabulary', { prefix: text().primaryKey() });
