import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { createdAtColumn, idColumn, timestampColumn } from '../../database/columns.ts';
import { userIdColumn } from '../accounts/tables.ts';
import { brigadeIdColumn } from '../brigades/tables.ts';
import { memberships } from '../memberships/tables.ts';

export const BOARD_ANSWERS = ['yes', 'no', 'maybe'] as const;
export type BoardAnswer = (typeof BOARD_ANSWERS)[number];

export const boardItems = pgTable(
  'board_items',
  {
    id: idColumn(),
    brigadeId: brigadeIdColumn(),
    title: text().notNull(),
    body: text().notNull().default(''),
    eventAt: timestampColumn(),
    mandatory: boolean().notNull().default(false),
    deadline: timestampColumn(),
    /** The number of edits. Calendars use it to update their copy of the event. */
    revision: integer().notNull().default(0),
    createdBy: userIdColumn(),
    createdAt: createdAtColumn(),
    updatedAt: createdAtColumn(),
  },
  (table) => [
    index().on(table.brigadeId, table.createdAt),
    index()
      .on(table.brigadeId, table.eventAt)
      .where(sql`${table.eventAt} is not null`),
    index()
      .on(table.brigadeId, table.deadline)
      .where(sql`${table.deadline} is not null`),
  ],
);

export const boardAnswers = pgTable(
  'board_answers',
  {
    itemId: uuid()
      .notNull()
      .references(() => boardItems.id, { onDelete: 'cascade' }),
    userId: userIdColumn(),
    answer: text({ enum: BOARD_ANSWERS }).notNull(),
    answeredAt: timestampColumn().notNull(),
    /** Engagement uses this time, so that changing an answer later keeps the credit. */
    firstAnsweredAt: timestampColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.itemId, table.userId] }), index().on(table.userId)],
);

export const calendarFeeds = pgTable('calendar_feeds', {
  id: idColumn(),
  membershipId: uuid()
    .notNull()
    .unique()
    .references(() => memberships.id, { onDelete: 'cascade' }),
});
