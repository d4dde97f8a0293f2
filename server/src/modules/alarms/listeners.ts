import { and, eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { sessionRevokedEvent } from '../auth/sessions.ts';
import { findActiveMembership } from '../memberships/active-membership.ts';
import { membershipChangedEvent } from '../memberships/events.ts';
import { cancelPushes } from '../push/push-queue.ts';
import { dropAssignment } from './assignment.ts';
import { recordPushResults } from './deliveries.ts';
import { isActiveAlarm } from './repository.ts';
import { endInvalidSharing, endInvalidSharingJob } from './sharing.ts';
import { alarms, responses } from './tables.ts';

/** Every instance runs this for the same event; only the first one finds anything to change. */
async function withdrawFormerMember(app: FastifyInstance, userId: string, brigadeId: string) {
  if (await findActiveMembership(app.database, userId, { brigadeId })) return;
  await endInvalidSharing(app, eq(responses.userId, userId));
  await app.database.transaction(async (transaction) => {
    const activeAlarms = await transaction
      .select()
      .from(alarms)
      .where(and(eq(alarms.brigadeId, brigadeId), isActiveAlarm))
      .orderBy(alarms.id)
      .for('no key update');
    for (const alarm of activeAlarms) {
      await cancelPushes(transaction, alarm.id, [userId]);
      await dropAssignment(transaction, alarm, userId, app.clock.now());
    }
  });
}

export function registerAlarmListeners(app: FastifyInstance) {
  app.pushSender.onResults(recordPushResults);
  app.jobs.schedule(endInvalidSharingJob, '* * * * *', () => endInvalidSharing(app));
  app.events.subscribe(sessionRevokedEvent, ({ sessionId }) =>
    endInvalidSharing(app, eq(responses.sharingSessionId, sessionId)),
  );
  app.events.subscribe(membershipChangedEvent, ({ userId, brigadeId }) =>
    withdrawFormerMember(app, userId, brigadeId),
  );
}
