import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createdAtColumn, idColumn, timestampColumn } from '../../database/columns.ts';
import { brigadeIdColumn } from '../brigades/tables.ts';
import { media } from '../media/tables.ts';

export const photos = pgTable(
  'photos',
  {
    id: idColumn(),
    brigadeId: brigadeIdColumn(),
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
