import { addHours } from 'date-fns';
import { and, eq, isNotNull, lte, notExists, or, type SQL, sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import type { Executor } from '../../database/client.ts';
import { defineJob } from '../../plugins/jobs.ts';
import { sessions } from '../auth/tables.ts';
import { isActiveMembership } from '../memberships/active-membership.ts';
import { memberships } from '../memberships/tables.ts';
import { publishParticipantChanges } from './events.ts';
import { type AlarmRow, alarms, responses } from './tables.ts';

const MAX_SHARING_HOURS = 2;

export const NO_SHARING = {
  sharingEndsAt: null,
  sharingSessionId: null,
  lat: null,
  lng: null,
  positionAt: null,
  roadDurationSeconds: null,
  routedPositionAt: null,
};

export const endInvalidSharingJob = defineJob('end-invalid-sharing');

export function getSharingStartValues(alarm: AlarmRow, sessionId: string, now: Date) {
  const sharingEndsAt = addHours(alarm.createdAt, MAX_SHARING_HOURS);
  return now < sharingEndsAt ? { sharingEndsAt, sharingSessionId: sessionId } : NO_SHARING;
}

/** Erases the positions of the matching responses and refuses further ones. */
export function endSharing(executor: Executor, condition: SQL | undefined) {
  // Position batches lock rows in the same order, so the two cannot deadlock.
  const lockedKeys = executor
    .select({ alarmId: responses.alarmId, userId: responses.userId })
    .from(responses)
    .where(and(isNotNull(responses.sharingEndsAt), condition))
    .orderBy(responses.alarmId, responses.userId)
    .for('no key update');
  return executor
    .update(responses)
    .set(NO_SHARING)
    .from(alarms)
    .where(
      and(
        eq(alarms.id, responses.alarmId),
        sql`(${responses.alarmId}, ${responses.userId}) in ${lockedKeys}`,
      ),
    )
    .returning({ brigadeId: alarms.brigadeId, alarmId: alarms.id, userId: responses.userId });
}

/**
 * Ends sharing after the time limit, a sign-out or the loss of membership. Events call this with
 * a `scope`; a job calls it every minute without one, which also covers missed events.
 */
export async function endInvalidSharing({ database, clock }: FastifyInstance, scope?: SQL) {
  const sharingSession = database
    .select({ id: sessions.id })
    .from(sessions)
    .where(eq(sessions.id, responses.sharingSessionId));
  const activeMembership = database
    .select({ id: memberships.id })
    .from(memberships)
    .innerJoin(alarms, eq(alarms.brigadeId, memberships.brigadeId))
    .where(
      and(
        eq(alarms.id, responses.alarmId),
        eq(memberships.userId, responses.userId),
        isActiveMembership,
      ),
    );
  const isInvalid = or(
    lte(responses.sharingEndsAt, clock.now()),
    notExists(sharingSession),
    notExists(activeMembership),
  );
  await publishParticipantChanges(database, await endSharing(database, and(scope, isInvalid)));
}
