import { sql } from 'drizzle-orm';
import { index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { createdAtColumn, idColumn, timestampColumn } from '../../database/columns.ts';
import { userIdColumn } from '../accounts/tables.ts';
import { brigadeIdColumn } from '../brigades/tables.ts';

export const MEMBERSHIP_STATUSES = ['pending', 'active', 'declined', 'left'] as const;
export const ROLES = ['member', 'commander', 'admin'] as const;
export type Role = (typeof ROLES)[number];

/** One row per user and brigade; joining again reuses it. */
export const memberships = pgTable(
  'memberships',
  {
    id: idColumn(),
    userId: userIdColumn(),
    brigadeId: brigadeIdColumn(),
    status: text({ enum: MEMBERSHIP_STATUSES }).notNull(),
    /** Always includes `member`. Roles apply only while the status is `active`. */
    roles: text({ enum: ROLES })
      .array()
      .notNull()
      .default(sql`'{member}'`),
    markIds: uuid()
      .array()
      .notNull()
      .default(sql`'{}'`),
    note: text().notNull().default(''),
    requestedAt: createdAtColumn(),
    joinedAt: timestampColumn(),
    unavailableUntil: timestampColumn(),
  },
  (table) => [unique().on(table.userId, table.brigadeId), index().on(table.brigadeId)],
);
