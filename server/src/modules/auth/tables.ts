import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createdAtColumn, idColumn, timestampColumn } from '../../database/columns.ts';
import { users } from '../accounts/tables.ts';

/** Sessions do not expire: a silent sign-out would stop the phone from receiving alarms. */
export const sessions = pgTable(
  'sessions',
  {
    id: idColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    tokenHash: text().notNull().unique(),
    createdAt: createdAtColumn(),
  },
  (table) => [index().on(table.userId)],
);

/** One row per e-mail address, whether or not it has an account. */
export const signInCodes = pgTable('sign_in_codes', {
  email: text().primaryKey(),
  codeHash: text(),
  expiresAt: timestampColumn().notNull(),
  failedAttemptCount: integer().notNull().default(0),
  lockedUntil: timestampColumn(),
});

export const rateLimitCounters = pgTable('rate_limit_counters', {
  key: text().primaryKey(),
  requestCount: integer().notNull(),
  resetAt: timestampColumn().notNull(),
});
