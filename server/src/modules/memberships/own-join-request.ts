import { and, eq } from 'drizzle-orm';
import { type Executor, requireRow } from '../../database/client.ts';
import { ApiError } from '../../lib/errors.ts';
import { brigades } from '../brigades/tables.ts';
import { listActiveUserIds } from './active-membership.ts';
import { assertBelowMembershipLimit, lockUser } from './invariants.ts';
import { notifyAdminsOfRequest } from './notifications.ts';
import {
  findMembership,
  resetMembership,
  updateMembership,
  upsertMembership,
} from './repository.ts';
import { memberships } from './tables.ts';

const MAX_PENDING_REQUEST_COUNT = 5;

interface Applicant {
  userId: string;
  brigadeId: string;
}

export async function getJoinStatus(executor: Executor, { userId, brigadeId }: Applicant) {
  const rows = await executor.select().from(brigades).where(eq(brigades.id, brigadeId));
  return {
    brigade: requireRow(rows, 'Brigade'),
    hasAdmin: (await listActiveUserIds(executor, brigadeId, 'admin')).length > 0,
    request: (await findMembership(executor, userId, brigadeId)) ?? null,
  };
}

async function assertBelowRequestLimit(transaction: Executor, userId: string) {
  const pendingCount = await transaction.$count(
    memberships,
    and(eq(memberships.userId, userId), eq(memberships.status, 'pending')),
  );
  if (pendingCount >= MAX_PENDING_REQUEST_COUNT) {
    throw new ApiError(
      409,
      'JOIN_REQUEST_LIMIT',
      `The user already has ${MAX_PENDING_REQUEST_COUNT} pending requests.`,
    );
  }
}

/** Repeating a pending request replaces its note and does not notify the admins again. */
export function submitJoinRequest(
  database: Executor,
  applicant: Applicant,
  note: string,
  now: Date,
) {
  const { userId, brigadeId } = applicant;
  return database.transaction(async (transaction) => {
    const { displayName } = await lockUser(transaction, userId);
    const { request } = await getJoinStatus(transaction, applicant);
    if (!displayName) {
      throw new ApiError(409, 'DISPLAY_NAME_REQUIRED', 'Set displayName before joining a brigade.');
    }
    if (request?.status === 'active') {
      throw new ApiError(409, 'ALREADY_MEMBER', 'The membership is already active.');
    }
    if (request?.status === 'pending') return updateMembership(transaction, request.id, { note });

    await assertBelowMembershipLimit(transaction, userId, brigadeId);
    await assertBelowRequestLimit(transaction, userId);
    const id = await upsertMembership(transaction, {
      ...applicant,
      status: 'pending',
      note,
      requestedAt: now,
    });
    await notifyAdminsOfRequest(transaction, { id, brigadeId }, displayName);
  });
}

/** Withdraws a pending request or dismisses a declined one. */
export function withdrawJoinRequest(database: Executor, { userId, brigadeId }: Applicant) {
  return database.transaction(async (transaction) => {
    await lockUser(transaction, userId);
    const request = await findMembership(transaction, userId, brigadeId);
    if (request?.status === 'active') {
      throw new ApiError(409, 'ALREADY_MEMBER', 'The request is already approved.');
    }
    if (request) await resetMembership(transaction, request.id);
  });
}
