import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createdAtColumn, idColumn, timestampColumn } from '../../database/columns.ts';
import { LANGUAGES } from '../../lib/language.ts';

/** A deleted account keeps its row, without personal data, so that history stays intact. */
export const users = pgTable('users', {
  id: idColumn(),
  email: text().unique(),
  /** Empty until the user enters it. */
  displayName: text().notNull().default(''),
  avatarUrl: text(),
  language: text({ enum: LANGUAGES }).notNull().default('pl'),
  createdAt: createdAtColumn(),
  deletedAt: timestampColumn(),
});

export const userIdColumn = () =>
  uuid()
    .notNull()
    .references(() => users.id);
