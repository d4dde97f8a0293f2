import { clamp, differenceInMilliseconds, subMilliseconds, subMinutes } from 'date-fns';
import { and, eq, lte, type SQL, sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { type Executor, requireRow } from '../../database/client.ts';
import { NotFoundError } from '../../lib/errors.ts';
import type { Session } from '../auth/sessions.ts';
import { findActiveMembership } from '../memberships/active-membership.ts';
import { cancelPushes } from '../push/push-queue.ts';
import { dropAssignment } from './assignment.ts';
import { publishParticipantChanges } from './events.ts';
import { lockActiveAlarm } from './repository.ts';
import { toAlarmResponse } from './response-view.ts';
import type { AlarmResponse, NewResponse } from './schemas.ts';
import { getSharingStartValues, NO_SHARING } from './sharing.ts';
import { type AlarmRow, type ResponseChoice, type ResponseRow, responses } from './tables.ts';

const MAX_NETWORK_DELAY_MINUTES = 1;

type ResponseValues = Partial<ResponseRow> &
  Pick<ResponseRow, 'userId' | 'choice' | 'respondedAt' | 'updatedAt'>;

/** `respondedAt` and `sentAt` come from one clock, so their difference is free of its skew. */
function getTapTime({ respondedAt, sentAt }: NewResponse, alarm: AlarmRow, now: Date) {
  const ageMs = respondedAt ? differenceInMilliseconds(sentAt ?? now, respondedAt) : 0;
  return clamp(subMilliseconds(now, ageMs), { start: alarm.createdAt, end: now });
}

/**
 * A request that was held up in the network looks newer than it is, so two answers of one device
 * are ordered by that device's clock. Over longer gaps that clock may have been set back.
 */
function isStoredResponseOlder(session: Session, response: NewResponse, tapTime: Date, now: Date) {
  const isOlderOnServerClock = lte(responses.respondedAt, tapTime);
  if (!response.respondedAt) return isOlderOnServerClock;
  const isDeviceClockComparable = and(
    eq(responses.responseSessionId, session.id),
    sql`${responses.deviceRespondedAt} is not null`,
    response.sentAt && sql`${responses.updatedAt} > ${subMinutes(now, MAX_NETWORK_DELAY_MINUTES)}`,
  );
  return sql`case when ${isDeviceClockComparable}
    then ${lte(responses.deviceRespondedAt, response.respondedAt)} else ${isOlderOnServerClock} end`;
}

/** Returns the response that stands: the stored one if `shouldReplace` does not hold for it. */
async function upsertResponse(
  transaction: Executor,
  alarm: AlarmRow,
  responseValues: ResponseValues,
  shouldReplace?: SQL,
) {
  const { userId, choice, respondedAt, updatedAt: now } = responseValues;
  const values = { ...responseValues, ...(choice === 'no' && { ...NO_SHARING, arrivedAt: null }) };
  const [savedRow] = await transaction
    .insert(responses)
    .values({ ...values, alarmId: alarm.id, firstRespondedAt: respondedAt })
    .onConflictDoUpdate({
      target: [responses.alarmId, responses.userId],
      set: values,
      setWhere: shouldReplace,
    })
    .returning();
  if (!savedRow) {
    const isStoredRow = and(eq(responses.alarmId, alarm.id), eq(responses.userId, userId));
    const rows = await transaction.select().from(responses).where(isStoredRow);
    return toAlarmResponse(requireRow(rows, 'Response'), now);
  }
  await cancelPushes(transaction, alarm.id, [userId]);
  if (choice === 'no') await dropAssignment(transaction, alarm, userId, now);
  return toAlarmResponse(savedRow, now);
}

/**
 * Publishes after the commit, because PostgreSQL commits notifying transactions one at a time.
 * If the server dies in between, the client has no acknowledgement and sends the answer again.
 */
async function commitResponse(
  database: Executor,
  alarmId: string,
  choice: ResponseChoice,
  writeResponse: (transaction: Executor, alarm: AlarmRow) => Promise<AlarmResponse>,
) {
  // "Not coming" may remove an assignment, which changes the alarm's row.
  const lockStrength = choice === 'no' ? 'no key update' : 'share';
  const { brigadeId, response } = await database.transaction(async (transaction) => {
    const alarm = await lockActiveAlarm(transaction, alarmId, lockStrength);
    return { brigadeId: alarm.brigadeId, response: await writeResponse(transaction, alarm) };
  });
  await publishParticipantChanges(database, [{ ...response, brigadeId }]);
  return response;
}

/** The caller has verified the session's membership. */
export function saveOwnResponse(
  app: FastifyInstance,
  session: Session,
  alarmId: string,
  response: NewResponse,
) {
  const now = app.clock.now();
  return commitResponse(app.database, alarmId, response.choice, async (transaction, alarm) => {
    const tapTime = getTapTime(response, alarm, now);
    const values = {
      ...getSharingStartValues(alarm, session.id, now),
      userId: session.userId,
      choice: response.choice,
      respondedAt: tapTime,
      deviceRespondedAt: response.respondedAt ?? null,
      responseSessionId: session.id,
      recordedBy: null,
      updatedAt: now,
    };
    const shouldReplace = isStoredResponseOlder(session, response, tapTime, now);
    return upsertResponse(transaction, alarm, values, shouldReplace);
  });
}

/** Only the member's own answer starts location sharing, so this one leaves it as it is. */
export function saveResponseForMember(
  app: FastifyInstance,
  alarmId: string,
  response: { userId: string; choice: ResponseChoice; recordedBy: string },
) {
  const now = app.clock.now();
  return commitResponse(app.database, alarmId, response.choice, async (transaction, alarm) => {
    const membership = await findActiveMembership(transaction, response.userId, { alarmId });
    if (!membership) throw new NotFoundError('Active membership');
    const values = { ...response, respondedAt: now, responseSessionId: null, updatedAt: now };
    return upsertResponse(transaction, alarm, values);
  });
}
