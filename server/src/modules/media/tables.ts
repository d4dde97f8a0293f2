import { index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { createdAtColumn, idColumn } from '../../database/columns.ts';
import { userIdColumn } from '../accounts/tables.ts';

/** A photo is public. A document is served only through the qualification that references it. */
export const MEDIA_KINDS = ['photo', 'document'] as const;
export type MediaKind = (typeof MEDIA_KINDS)[number];

export const MEDIA_MIME_TYPES = ['image/jpeg', 'application/pdf'] as const;

export const media = pgTable(
  'media',
  {
    id: idColumn(),
    /** The uploader, who alone may attach the file to a record. */
    ownerId: userIdColumn(),
    kind: text({ enum: MEDIA_KINDS }).notNull(),
    mimeType: text({ enum: MEDIA_MIME_TYPES }).notNull(),
    byteCount: integer().notNull(),
    createdAt: createdAtColumn(),
  },
  (table) => [index().on(table.ownerId, table.createdAt)],
);
