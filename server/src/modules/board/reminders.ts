import { hoursToMilliseconds } from 'date-fns';
import { and, eq, gt } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import type { Executor } from '../../database/client.ts';
import { defineJob } from '../../plugins/jobs.ts';
import { notifyUsers } from '../notifications/notify.ts';
import { listMemberAnswers } from './queries.ts';
import { boardItems } from './tables.ts';

const MAX_LEAD_TIME_MS = hoursToMilliseconds(24);

export const sendBoardReminderJob = defineJob<{ itemId: string }>('send-board-reminder', {
  priority: 10,
});

/** Schedules the reminder a day before the deadline, or halfway to a nearer deadline. */
export async function scheduleBoardReminder(
  executor: Executor,
  item: { id: string; deadline: Date | null },
  now: Date,
) {
  if (!item.deadline) return;
  const leadTimeMs = Math.min(MAX_LEAD_TIME_MS, (item.deadline.getTime() - now.getTime()) / 2);
  await sendBoardReminderJob.enqueue(
    executor,
    { itemId: item.id },
    { runAt: new Date(item.deadline.getTime() - leadTimeMs), jobKey: `board-reminder:${item.id}` },
  );
}

export function sendBoardReminder(app: FastifyInstance, itemId: string) {
  return app.database.transaction(async (transaction) => {
    const [item] = await transaction
      .select()
      .from(boardItems)
      .where(and(eq(boardItems.id, itemId), gt(boardItems.deadline, app.clock.now())));
    if (!item) return;
    const members = await listMemberAnswers(transaction, itemId);
    await notifyUsers(transaction, {
      userIds: members.filter((member) => !member.answer).map((member) => member.userId),
      brigadeId: item.brigadeId,
      kind: 'boardReminder',
      refId: item.id,
      title: {
        pl: `Zbliża się termin odpowiedzi: ${item.title}`,
        en: `Your answer is due soon: ${item.title}`,
      },
    });
  });
}
