import { subHours } from 'date-fns';
import { lt } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { defineJob } from '../../plugins/jobs.ts';
import { rateLimitCounters, signInCodes } from './tables.ts';

const CODE_RETENTION_HOURS = 24;

export const deleteExpiredSignInDataJob = defineJob('delete-expired-sign-in-data');

export async function deleteExpiredSignInData({ database, clock }: FastifyInstance) {
  const now = clock.now();
  await database
    .delete(signInCodes)
    .where(lt(signInCodes.expiresAt, subHours(now, CODE_RETENTION_HOURS)));
  await database.delete(rateLimitCounters).where(lt(rateLimitCounters.resetAt, now));
}
