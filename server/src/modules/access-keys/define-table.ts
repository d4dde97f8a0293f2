import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createdAtColumn, idColumn, timestampColumn } from '../../database/columns.ts';
import { users } from '../accounts/tables.ts';
import { brigades } from '../brigades/tables.ts';

/** Each kind of key has a table of its own, so that a key of one kind never opens another. */
export function defineAccessKeyTable(tableName: string) {
  return pgTable(
    tableName,
    {
      id: idColumn(),
      brigadeId: uuid()
        .notNull()
        .references(() => brigades.id),
      name: text().notNull(),
      keyHash: text().notNull().unique(),
      /** The key acts on this user's behalf, and only while they are a commander. */
      createdBy: uuid()
        .notNull()
        .references(() => users.id),
      createdAt: createdAtColumn(),
      lastUsedAt: timestampColumn(),
    },
    (table) => [index().on(table.brigadeId)],
  );
}

export type AccessKeyTable = ReturnType<typeof defineAccessKeyTable>;
export type AccessKeyRow = AccessKeyTable['$inferSelect'];
