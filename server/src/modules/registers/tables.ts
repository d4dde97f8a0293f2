import { sql } from 'drizzle-orm';
import { boolean, doublePrecision, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { brigades } from '../brigades/tables.ts';

const brigadeIdColumn = () =>
  uuid()
    .notNull()
    .references(() => brigades.id, { onDelete: 'cascade' });

/** The address points of PRG, the national register of boundaries. */
export const registerAddresses = pgTable(
  'register_addresses',
  {
    /** The register's `lokalnyId`. */
    id: text().primaryKey(),
    locality: text().notNull(),
    street: text(),
    houseNumber: text().notNull(),
    postcode: text(),
    gmina: text(),
    county: text(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
  },
  // For the house number tiles.
  () => [index('register_addresses_location_index').using('gist', sql`ST_Point(lng, lat, 4326)`)],
);

/** Every source record that was merged into a brigade, so that re-imports find the same brigade. */
export const brigadeSources = pgTable(
  'brigade_sources',
  {
    sourceId: text().primaryKey(),
    brigadeId: brigadeIdColumn(),
    /** The record was geocoded only to its street or locality. */
    isApproximate: boolean().notNull(),
  },
  (table) => [index().on(table.brigadeId)],
);

/** Brigades that a KSRG list has named. For them, the list overrides every other source. */
export const ksrgListings = pgTable('ksrg_listings', {
  brigadeId: brigadeIdColumn().primaryKey(),
  /** The voivodeship, county and gmina of the list's row, folded. */
  areaKey: text().notNull(),
  /** The unit's name in that row, folded. */
  nameKey: text().notNull(),
  isListed: boolean().notNull(),
});
