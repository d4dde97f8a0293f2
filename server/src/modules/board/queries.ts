import { TZDate } from '@date-fns/tz';
import { addMonths } from 'date-fns';
import { and, desc, eq, gte, inArray, lt, or, type SQL, sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { type Executor, requireRow } from '../../database/client.ts';
import { WARSAW_TIME_ZONE } from '../../lib/time.ts';
import { compareDisplayNames } from '../accounts/display-names.ts';
import { users } from '../accounts/tables.ts';
import { type ActiveMembership, isActiveMembership } from '../memberships/active-membership.ts';
import { memberships } from '../memberships/tables.ts';
import { boardAnswers, boardItems } from './tables.ts';

const PAGE_SIZE = 20;
const MAX_MONTH_ITEM_COUNT = 500;

const isAnswerLate = sql<boolean>`coalesce(${boardAnswers.firstAnsweredAt} > ${boardItems.deadline}, false)`;

export function matchBoardItem(brigadeId: string, itemId: string) {
  return and(eq(boardItems.brigadeId, brigadeId), eq(boardItems.id, itemId));
}

function selectItems(executor: Executor, viewer: ActiveMembership, filter: SQL | undefined) {
  const isCurrentMember = and(eq(memberships.brigadeId, viewer.brigadeId), isActiveMembership);
  const memberIds = executor
    .select({ id: memberships.userId })
    .from(memberships)
    .where(isCurrentMember);
  return executor
    .select({
      id: boardItems.id,
      title: boardItems.title,
      body: boardItems.body,
      eventAt: boardItems.eventAt,
      mandatory: boardItems.mandatory,
      deadline: boardItems.deadline,
      createdAt: boardItems.createdAt,
      authorName: users.displayName,
      ownAnswer: boardAnswers.answer,
      isOwnAnswerLate: isAnswerLate,
      answeredCount: executor.$count(
        boardAnswers,
        and(eq(boardAnswers.itemId, boardItems.id), inArray(boardAnswers.userId, memberIds)),
      ),
      memberCount: executor.$count(memberships, isCurrentMember),
    })
    .from(boardItems)
    .innerJoin(users, eq(users.id, boardItems.createdBy))
    .leftJoin(
      boardAnswers,
      and(eq(boardAnswers.itemId, boardItems.id), eq(boardAnswers.userId, viewer.userId)),
    )
    .where(and(eq(boardItems.brigadeId, viewer.brigadeId), filter));
}

/** Items with an open deadline come first, the nearest on top; then the newest. */
export async function listBoardPage(
  app: FastifyInstance,
  viewer: ActiveMembership,
  offset: number,
) {
  const openDeadline = sql`case when ${boardItems.deadline} > ${app.clock.now()} then ${boardItems.deadline} end`;
  const order = [openDeadline, desc(boardItems.createdAt), boardItems.id];
  const pageIds = app.database
    .select({ id: boardItems.id })
    .from(boardItems)
    .where(eq(boardItems.brigadeId, viewer.brigadeId))
    .orderBy(...order)
    .offset(offset)
    .limit(PAGE_SIZE + 1);
  const rows = await selectItems(app.database, viewer, inArray(boardItems.id, pageIds)).orderBy(
    ...order,
  );
  return {
    items: rows.slice(0, PAGE_SIZE),
    nextOffset: rows.length > PAGE_SIZE ? offset + PAGE_SIZE : null,
  };
}

/** Returns the items whose event or deadline falls in `month` (`yyyy-MM`, Warsaw time). */
export function listMonthItems(executor: Executor, viewer: ActiveMembership, month: string) {
  const start = new TZDate(Number(month.slice(0, 4)), Number(month.slice(5)) - 1, WARSAW_TIME_ZONE);
  const conditions = [boardItems.eventAt, boardItems.deadline].map((column) =>
    and(gte(column, start), lt(column, addMonths(start, 1))),
  );
  return selectItems(executor, viewer, or(...conditions))
    .orderBy(boardItems.eventAt, boardItems.deadline)
    .limit(MAX_MONTH_ITEM_COUNT);
}

/** Returns each current member of the item's brigade, with their answer if any. */
export function listMemberAnswers(executor: Executor, itemId: string) {
  return executor
    .select({
      userId: users.id,
      displayName: users.displayName,
      avatarUrl: users.avatarUrl,
      answer: boardAnswers.answer,
      isLate: isAnswerLate,
    })
    .from(boardItems)
    .innerJoin(
      memberships,
      and(eq(memberships.brigadeId, boardItems.brigadeId), isActiveMembership),
    )
    .innerJoin(users, eq(users.id, memberships.userId))
    .leftJoin(
      boardAnswers,
      and(eq(boardAnswers.itemId, boardItems.id), eq(boardAnswers.userId, users.id)),
    )
    .where(eq(boardItems.id, itemId));
}

export async function getBoardItemDetails(
  executor: Executor,
  viewer: ActiveMembership,
  itemId: string,
) {
  const item = requireRow(
    await selectItems(executor, viewer, eq(boardItems.id, itemId)),
    'Board item',
  );
  const members = (await listMemberAnswers(executor, itemId)).sort(compareDisplayNames);
  const isCommander = viewer.roles.includes('commander');
  return { ...item, members: members.filter((member) => isCommander || member.answer) };
}
