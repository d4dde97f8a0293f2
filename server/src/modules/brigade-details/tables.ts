import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createdAtColumn, idColumn, timestampColumn } from '../../database/columns.ts';
import { brigades } from '../brigades/tables.ts';
import { media } from '../media/tables.ts';

export const photos = pgTable(
  'photos',
  {
    id: idColumn(),
    brigadeId: uuid()
      .notNull()
      .references(() => brigades.id),
    mediaId: uuid()
      .notNull()
      .unique()
      .references(() => media.id),
    caption: text(),
    /** The photo with the latest value is the first on the Brigade Card. */
    featuredAt: timestampColumn(),
    createdAt: createdAtColumn(),
  },
  (table) => [index().on(table.brigadeId)],
);
