import { eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { requireRow } from '../../database/client.ts';
import { ApiError } from '../../lib/errors.ts';
import { type ActiveMembership, listActiveUserIds } from '../memberships/active-membership.ts';
import { deleteBrigadeNotifications } from '../notifications/delete-notifications.ts';
import { notifyUsers } from '../notifications/notify.ts';
import { notifications } from '../notifications/tables.ts';
import { matchBoardItem } from './queries.ts';
import { scheduleBoardReminder } from './reminders.ts';
import type { BoardItemFields } from './schemas.ts';
import { type BoardAnswer, boardAnswers, boardItems } from './tables.ts';

/** A deadline that nobody could meet would lower everybody's engagement. */
function assertFutureDeadline(deadline: Date | null, now: Date) {
  if (deadline && deadline <= now) {
    throw new ApiError(400, 'DEADLINE_IN_PAST', 'deadline must be in the future.');
  }
}

export function createBoardItem(
  app: FastifyInstance,
  { brigadeId, userId }: ActiveMembership,
  fields: BoardItemFields,
) {
  const now = app.clock.now();
  assertFutureDeadline(fields.deadline, now);
  return app.database.transaction(async (transaction) => {
    const rows = await transaction
      .insert(boardItems)
      .values({ ...fields, brigadeId, createdBy: userId, createdAt: now, updatedAt: now })
      .returning();
    const item = requireRow(rows, 'Board item');
    const memberIds = await listActiveUserIds(transaction, brigadeId);
    await notifyUsers(transaction, {
      userIds: memberIds.filter((memberId) => memberId !== userId),
      brigadeId,
      kind: 'boardItem',
      refId: item.id,
      title: { pl: `Nowe ogłoszenie: ${item.title}`, en: `New notice: ${item.title}` },
    });
    await scheduleBoardReminder(transaction, item, now);
    return item.id;
  });
}

export function updateBoardItem(
  app: FastifyInstance,
  brigadeId: string,
  itemId: string,
  fields: BoardItemFields,
) {
  const now = app.clock.now();
  const matchesItem = matchBoardItem(brigadeId, itemId);
  return app.database.transaction(async (transaction) => {
    const rows = await transaction.select().from(boardItems).where(matchesItem).for('update');
    const item = requireRow(rows, 'Board item');
    const isDeadlineChanged = item.deadline?.getTime() !== fields.deadline?.getTime();
    if (isDeadlineChanged || (fields.mandatory && !item.mandatory)) {
      assertFutureDeadline(fields.deadline, now);
    }
    await transaction
      .update(boardItems)
      .set({ ...fields, revision: item.revision + 1, updatedAt: now })
      .where(matchesItem);
    if (isDeadlineChanged) await scheduleBoardReminder(transaction, { ...item, ...fields }, now);
  });
}

export function deleteBoardItem(app: FastifyInstance, brigadeId: string, itemId: string) {
  return app.database.transaction(async (transaction) => {
    const rows = await transaction
      .delete(boardItems)
      .where(matchBoardItem(brigadeId, itemId))
      .returning({ id: boardItems.id });
    requireRow(rows, 'Board item');
    await deleteBrigadeNotifications(transaction, brigadeId, eq(notifications.refId, itemId));
  });
}

export function answerBoardItem(
  app: FastifyInstance,
  { brigadeId, userId }: ActiveMembership,
  itemId: string,
  answer: BoardAnswer,
) {
  const answeredAt = app.clock.now();
  return app.database.transaction(async (transaction) => {
    const rows = await transaction
      .select({ id: boardItems.id })
      .from(boardItems)
      .where(matchBoardItem(brigadeId, itemId))
      .for('key share');
    requireRow(rows, 'Board item');
    await transaction
      .insert(boardAnswers)
      .values({ itemId, userId, answer, answeredAt, firstAnsweredAt: answeredAt })
      .onConflictDoUpdate({
        target: [boardAnswers.itemId, boardAnswers.userId],
        set: { answer, answeredAt },
      });
  });
}
