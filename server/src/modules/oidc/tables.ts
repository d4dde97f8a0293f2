import { index, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { createdAtColumn } from '../../database/columns.ts';
import { userIdColumn } from '../accounts/tables.ts';

export const oidcIdentities = pgTable(
  'oidc_identities',
  {
    issuer: text().notNull(),
    subject: text().notNull(),
    userId: userIdColumn(),
    createdAt: createdAtColumn(),
  },
  (table) => [primaryKey({ columns: [table.issuer, table.subject] }), index().on(table.userId)],
);
