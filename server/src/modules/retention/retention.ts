import { subDays, subYears } from 'date-fns';
import { and, eq, inArray, lt, notExists } from 'drizzle-orm';
import fastifyPlugin from 'fastify-plugin';
import type { Executor } from '../../database/client.ts';
import { getWarsawDate } from '../../lib/time.ts';
import { defineJob } from '../../plugins/jobs.ts';
import { medicalChecks } from '../crew/tables.ts';
import { isActiveMembership } from '../memberships/active-membership.ts';
import { memberships } from '../memberships/tables.ts';
import { notifications } from '../notifications/tables.ts';

const NOTIFICATION_RETENTION_DAYS = 180;
/** Keeps each statement far below the statement timeout. */
const BATCH_SIZE = 5000;

export const deleteExpiredDataJob = defineJob('delete-expired-data');

async function deleteOldNotifications(executor: Executor, now: Date) {
  const batchIds = executor
    .select({ id: notifications.id })
    .from(notifications)
    .where(lt(notifications.createdAt, subDays(now, NOTIFICATION_RETENTION_DAYS)))
    .limit(BATCH_SIZE);
  let deletedIds;
  do {
    deletedIds = await executor
      .delete(notifications)
      .where(inArray(notifications.id, batchIds))
      .returning({ id: notifications.id });
  } while (deletedIds.length === BATCH_SIZE);
}

/** A former member's check is kept for a return, until a year after its last valid day. */
async function deleteFormerMembersMedicalChecks(executor: Executor, now: Date) {
  const activeMembership = executor
    .select({ id: memberships.id })
    .from(memberships)
    .where(
      and(
        eq(memberships.userId, medicalChecks.userId),
        eq(memberships.brigadeId, medicalChecks.brigadeId),
        isActiveMembership,
      ),
    );
  const isLongExpired = lt(medicalChecks.validUntil, getWarsawDate(subYears(now, 1)));
  await executor.delete(medicalChecks).where(and(isLongExpired, notExists(activeMembership)));
}

/** Applies the periods of docs/privacy.md that no other module applies. */
export const retentionPlugin = fastifyPlugin(async (app) => {
  app.jobs.schedule(deleteExpiredDataJob, '29 2 * * *', async () => {
    const now = app.clock.now();
    await deleteOldNotifications(app.database, now);
    await deleteFormerMembersMedicalChecks(app.database, now);
    await app.jobs.deleteFailedJobs();
  });
});
