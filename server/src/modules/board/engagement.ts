import { and, eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { requireMember } from '../crew/members.ts';
import { boardAnswers, boardItems } from './tables.ts';

interface MandatoryItem {
  deadline: Date | null;
  firstAnsweredAt: Date | null;
}

/** Items answered by their deadline ÷ items whose deadline passed since `joinedAt`. */
export function calculateEngagement(items: MandatoryItem[], joinedAt: Date, now: Date) {
  let dueCount = 0;
  let answeredCount = 0;
  for (const { deadline, firstAnsweredAt } of items) {
    if (!deadline || deadline < joinedAt || deadline >= now) continue;
    dueCount += 1;
    if (firstAnsweredAt && firstAnsweredAt <= deadline) answeredCount += 1;
  }
  const percent = dueCount === 0 ? null : Math.round((100 * answeredCount) / dueCount);
  return { percent, answeredCount, dueCount };
}

export async function getEngagement(app: FastifyInstance, brigadeId: string, membershipId: string) {
  const member = await requireMember(app.database, { brigadeId, membershipId });
  const items = await app.database
    .select({ deadline: boardItems.deadline, firstAnsweredAt: boardAnswers.firstAnsweredAt })
    .from(boardItems)
    .leftJoin(
      boardAnswers,
      and(eq(boardAnswers.itemId, boardItems.id), eq(boardAnswers.userId, member.userId)),
    )
    .where(and(eq(boardItems.brigadeId, brigadeId), boardItems.mandatory));
  const now = app.clock.now();
  return calculateEngagement(items, member.joinedAt ?? now, now);
}
