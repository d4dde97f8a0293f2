import { normalizeIP } from '@fastify/rate-limit';
import { addMinutes, differenceInSeconds } from 'date-fns';
import { eq, sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { requireRow } from '../../database/client.ts';
import { ApiError } from '../../lib/errors.ts';
import { createKeyedHash } from '../../lib/tokens.ts';
import { rateLimitCounters } from './tables.ts';

/** High, because a mobile carrier puts many users behind one IP address. */
const SIGN_IN_REQUESTS_PER_IP = { name: 'sign-in-ip', maxRequestCount: 1200, windowMinutes: 15 };

export interface RateLimit {
  name: string;
  maxRequestCount: number;
  windowMinutes: number;
}

/** Keyed, because IP and e-mail addresses are easy to enumerate from a plain hash. */
function getCounterKey(app: FastifyInstance, limit: RateLimit, subject: string) {
  return createKeyedHash(app.config.AUTH_SECRET, `${limit.name}:${subject}`);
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
    .values({ key: getCounterKey(app, limit, subject), requestCount: 1, resetAt })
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

/** Takes back one counted request, after it has failed through no fault of the caller. */
export async function refundSharedRateLimit(
  app: FastifyInstance,
  limit: RateLimit,
  subject: string,
) {
  await app.database
    .update(rateLimitCounters)
    .set({ requestCount: sql`${rateLimitCounters.requestCount} - 1` })
    .where(eq(rateLimitCounters.key, getCounterKey(app, limit, subject)));
}

/** An IPv6 client controls a whole /64, which therefore counts as one address. */
export function enforceSignInIpLimit(app: FastifyInstance, ip: string) {
  return enforceSharedRateLimit(app, SIGN_IN_REQUESTS_PER_IP, normalizeIP(ip));
}
