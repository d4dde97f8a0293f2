import { addMinutes, differenceInSeconds } from 'date-fns';
import { sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { requireRow } from '../../database/client.ts';
import { ApiError } from '../../lib/errors.ts';
import { hashToken } from '../../lib/tokens.ts';
import { rateLimitCounters } from './tables.ts';

export interface RateLimit {
  name: string;
  maxRequestCount: number;
  windowMinutes: number;
}

/** Counts one request in PostgreSQL, so that the limit holds across instances. */
export async function enforceSharedRateLimit(
  app: FastifyInstance,
  limit: RateLimit,
  subject: string,
) {
  const now = app.clock.now();
  const resetAt = addMinutes(now, limit.windowMinutes);
  const isExpired = sql`${rateLimitCounters.resetAt} <= ${now}`;
  const rows = await app.database
    .insert(rateLimitCounters)
    .values({ key: hashToken(`${limit.name}:${subject}`), requestCount: 1, resetAt })
    .onConflictDoUpdate({
      target: rateLimitCounters.key,
      set: {
        requestCount: sql`case when ${isExpired} then 1 else ${rateLimitCounters.requestCount} + 1 end`,
        resetAt: sql`case when ${isExpired} then ${resetAt} else ${rateLimitCounters.resetAt} end`,
      },
    })
    .returning();
  const counter = requireRow(rows, 'Rate limit counter');
  if (counter.requestCount > limit.maxRequestCount) {
    throw new ApiError(
      429,
      'RATE_LIMITED',
      `The limit is ${limit.maxRequestCount} requests in ${limit.windowMinutes} minutes.`,
      differenceInSeconds(counter.resetAt, now, { roundingMethod: 'ceil' }),
    );
  }
}
