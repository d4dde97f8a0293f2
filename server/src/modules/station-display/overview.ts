import { and, eq, gte } from 'drizzle-orm';
import type { Executor } from '../../database/client.ts';
import { loadRoster } from '../alarms/roster.ts';
import { boardItems } from '../board/tables.ts';
import { getBrigadeName } from '../brigade-details/brigade-name.ts';
import type { DisplayOverview } from './schemas.ts';

const MAX_EVENT_COUNT = 3;

/** What the display shows while there is no alarm. */
export async function loadOverview(
  executor: Executor,
  brigadeId: string,
  now: Date,
): Promise<DisplayOverview> {
  const events = await executor
    .select({ id: boardItems.id, title: boardItems.title, eventAt: boardItems.eventAt })
    .from(boardItems)
    .where(and(eq(boardItems.brigadeId, brigadeId), gte(boardItems.eventAt, now)))
    .orderBy(boardItems.eventAt)
    .limit(MAX_EVENT_COUNT);
  const roster = await loadRoster(executor, brigadeId, now);
  const members = roster.filter(({ isActive }) => isActive).map(({ member }) => member);
  return {
    brigadeName: await getBrigadeName(executor, brigadeId),
    serverTime: now,
    memberCount: members.length,
    availableCrew: members.filter(({ unavailableUntil }) => unavailableUntil === null),
    events,
  };
}
