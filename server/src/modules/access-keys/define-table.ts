import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { createdAtColumn, idColumn, timestampColumn } from '../../database/columns.ts';
import { userIdColumn } from '../accounts/tables.ts';
import { brigadeIdColumn } from '../brigades/tables.ts';

/** Each kind of key has a table of its own, so that a key of one kind never opens another. */
export function defineAccessKeyTable(tableName: string) {
  return pgTable(
    tableName,
    {
      id: idColumn(),
      brigadeId: brigadeIdColumn(),
      name: text().notNull(),
      keyHash: text().notNull().unique(),
      /** The key acts on this user's behalf, and only while they are a commander. */
      createdBy: userIdColumn(),
      createdAt: createdAtColumn(),
      lastUsedAt: timestampColumn(),
    },
    (table) => [index().on(table.brigadeId)],
  );
}

export type AccessKeyTable = ReturnType<typeof defineAccessKeyTable>;
export type AccessKeyRow = AccessKeyTable['$inferSelect'];
