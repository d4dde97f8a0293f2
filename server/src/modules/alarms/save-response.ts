import type { FastifyInstance } from 'fastify';
import { NotFoundError } from '../../lib/errors.ts';
import type { Session } from '../auth/sessions.ts';
import { findActiveMembership } from '../memberships/active-membership.ts';
import type { ResponseSubmission } from './apply-submission.ts';
import { toAlarmResponse } from './response-view.ts';
import type { NewResponse } from './schemas.ts';
import type { ResponseChoice } from './tables.ts';

/** Returns the response that stands, which is the stored one if that is newer. */
async function saveResponse(
  app: FastifyInstance,
  submission: Omit<ResponseSubmission, 'receivedAt'>,
) {
  const receivedAt = app.clock.now();
  // The writer compares these ids with those that PostgreSQL returns.
  const ids = {
    alarmId: submission.alarmId.toLowerCase(),
    userId: submission.userId.toLowerCase(),
  };
  return toAlarmResponse(
    await app.writeResponse({ ...submission, ...ids, receivedAt }),
    receivedAt,
  );
}

/** The caller has verified the session's membership. */
export function saveOwnResponse(
  app: FastifyInstance,
  session: Session,
  alarmId: string,
  response: NewResponse,
) {
  return saveResponse(app, { ...response, alarmId, userId: session.userId, sessionId: session.id });
}

export async function saveResponseForMember(
  app: FastifyInstance,
  alarmId: string,
  response: { userId: string; choice: ResponseChoice; recordedBy: string },
) {
  const membership = await findActiveMembership(app.database, response.userId, { alarmId });
  if (!membership) throw new NotFoundError('Active membership');
  return saveResponse(app, { ...response, alarmId });
}
