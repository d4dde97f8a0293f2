import { and, eq, sql } from 'drizzle-orm';
import type { Executor } from '../../database/client.ts';
import { alarms, responses } from '../alarms/tables.ts';
import { boardAnswers, boardItems, calendarFeeds } from '../board/tables.ts';
import { brigades } from '../brigades/tables.ts';
import { functionMarks } from '../marks/tables.ts';
import { memberships } from '../memberships/tables.ts';

/** Returns what the ids in the user's records stand for, so that the export reads on its own. */
export async function exportReferences(executor: Executor, userId: string) {
  const isOwnMembership = eq(memberships.userId, userId);
  return {
    brigades: await executor
      .select({
        id: brigades.id,
        name: brigades.name,
        hasCalendarFeed: sql`${calendarFeeds.id} is not null`,
      })
      .from(memberships)
      .innerJoin(brigades, eq(brigades.id, memberships.brigadeId))
      .leftJoin(calendarFeeds, eq(calendarFeeds.membershipId, memberships.id))
      .where(isOwnMembership),
    marks: await executor
      .select({ id: functionMarks.id, label: functionMarks.label, name: functionMarks.name })
      .from(memberships)
      .innerJoin(functionMarks, eq(functionMarks.brigadeId, memberships.brigadeId))
      .where(and(isOwnMembership, sql`${functionMarks.id} = any(${memberships.markIds})`)),
    alarms: await executor
      .select({ id: alarms.id, type: alarms.type, createdAt: alarms.createdAt })
      .from(responses)
      .innerJoin(alarms, eq(alarms.id, responses.alarmId))
      .where(eq(responses.userId, userId)),
    boardItems: await executor
      .select({ id: boardItems.id, title: boardItems.title, deadline: boardItems.deadline })
      .from(boardAnswers)
      .innerJoin(boardItems, eq(boardItems.id, boardAnswers.itemId))
      .where(eq(boardAnswers.userId, userId)),
  };
}
