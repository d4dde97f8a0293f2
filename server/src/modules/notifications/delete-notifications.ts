import { and, eq, inArray, type SQL } from 'drizzle-orm';
import type { Executor } from '../../database/client.ts';
import { memberships } from '../memberships/tables.ts';
import { notifications } from './tables.ts';

/** Notifications are indexed by their recipient, so they are reached through the memberships. */
export async function deleteBrigadeNotifications(
  executor: Executor,
  brigadeId: string,
  condition: SQL | undefined,
) {
  const userIds = executor
    .select({ userId: memberships.userId })
    .from(memberships)
    .where(eq(memberships.brigadeId, brigadeId));
  await executor
    .delete(notifications)
    .where(
      and(
        inArray(notifications.userId, userIds),
        eq(notifications.brigadeId, brigadeId),
        condition,
      ),
    );
}
