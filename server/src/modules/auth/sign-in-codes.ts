import { randomInt } from 'node:crypto';
import { addMinutes, differenceInSeconds } from 'date-fns';
import { eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { type Executor, requireRow } from '../../database/client.ts';
import { ApiError } from '../../lib/errors.ts';
import { createKeyedHash } from '../../lib/tokens.ts';
import { signInCodes } from './tables.ts';

export const CODE_LIFETIME_MINUTES = 10;
const MAX_FAILED_ATTEMPT_COUNT = 5;
const LOCKOUT_MINUTES = 15;

/** Keyed, because a million possible codes are trivial to enumerate from a plain hash. */
function hashCode(app: FastifyInstance, email: string, code: string) {
  return createKeyedHash(app.config.AUTH_SECRET, `${email}:${code}`);
}

function createLockoutError(lockedUntil: Date, now: Date) {
  return new ApiError(
    429,
    'ADDRESS_LOCKED',
    `The address is locked after ${MAX_FAILED_ATTEMPT_COUNT} wrong codes.`,
    differenceInSeconds(lockedUntil, now, { roundingMethod: 'ceil' }),
  );
}

/** Takes the row lock of `email`, which serializes parallel attempts on all instances. */
async function acquireCodeRow(transaction: Executor, email: string, now: Date) {
  const rows = await transaction
    .insert(signInCodes)
    .values({ email, expiresAt: now })
    .onConflictDoUpdate({ target: signInCodes.email, set: { email } })
    .returning();
  const row = requireRow(rows, 'Sign-in code');
  if (row.lockedUntil && row.lockedUntil > now) throw createLockoutError(row.lockedUntil, now);
  return row;
}

/** Replaces the previous code of `email` and keeps its count of failed attempts. */
export async function issueSignInCode(app: FastifyInstance, email: string) {
  const now = app.clock.now();
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  await app.database.transaction(async (transaction) => {
    await acquireCodeRow(transaction, email, now);
    await transaction
      .update(signInCodes)
      .set({
        codeHash: hashCode(app, email, code),
        expiresAt: addMinutes(now, CODE_LIFETIME_MINUTES),
      })
      .where(eq(signInCodes.email, email));
  });
  return code;
}

/** Throws unless `code` is the current code of `email`. A code is accepted once. */
export async function consumeSignInCode(app: FastifyInstance, email: string, code: string) {
  const now = app.clock.now();
  const matchesEmail = eq(signInCodes.email, email);
  // The error is returned, because throwing it would roll the failed attempt back.
  const error = await app.database.transaction(async (transaction) => {
    const row = await acquireCodeRow(transaction, email, now);
    if (row.codeHash === hashCode(app, email, code) && row.expiresAt > now) {
      await transaction.delete(signInCodes).where(matchesEmail);
      return undefined;
    }
    const failedAttemptCount = row.failedAttemptCount + 1;
    if (failedAttemptCount < MAX_FAILED_ATTEMPT_COUNT) {
      await transaction.update(signInCodes).set({ failedAttemptCount }).where(matchesEmail);
      return new ApiError(400, 'INVALID_CODE', 'The code is wrong, expired or already used.');
    }
    const lockedUntil = addMinutes(now, LOCKOUT_MINUTES);
    await transaction
      .update(signInCodes)
      .set({ failedAttemptCount: 0, codeHash: null, expiresAt: lockedUntil, lockedUntil })
      .where(matchesEmail);
    return createLockoutError(lockedUntil, now);
  });
  if (error) throw error;
}
