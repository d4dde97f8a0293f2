import { timingSafeEqual } from 'node:crypto';
import { and, eq, type SQL } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { NotFoundError } from '../../lib/errors.ts';
import { createKeyedHash } from '../../lib/tokens.ts';
import { users } from '../accounts/tables.ts';
import { brigades } from '../brigades/tables.ts';
import { isActiveMembership } from '../memberships/active-membership.ts';
import { memberships } from '../memberships/tables.ts';
import { calendarFeeds } from './tables.ts';

export const SIGNATURE_PATTERN = /^[0-9a-f]{64}$/;

async function findFeed(app: FastifyInstance, filter: SQL) {
  const [feed] = await app.database
    .select({
      id: calendarFeeds.id,
      joinedAt: memberships.joinedAt,
      brigadeId: brigades.id,
      brigadeName: brigades.name,
      language: users.language,
    })
    .from(calendarFeeds)
    .innerJoin(memberships, eq(memberships.id, calendarFeeds.membershipId))
    .innerJoin(brigades, eq(brigades.id, memberships.brigadeId))
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(and(filter, isActiveMembership));
  return feed;
}

export type CalendarFeed = NonNullable<Awaited<ReturnType<typeof findFeed>>>;

/** The signature covers `joinedAt`, so that joining again does not restore an old link. */
function signFeed(app: FastifyInstance, feed: CalendarFeed) {
  return createKeyedHash(app.config.AUTH_SECRET, `calendar:${feed.id}:${feed.joinedAt?.getTime()}`);
}

export async function findFeedUrl(app: FastifyInstance, membershipId: string) {
  const feed = await findFeed(app, eq(calendarFeeds.membershipId, membershipId));
  if (!feed) return null;
  return `${app.config.PUBLIC_URL}/calendars/${feed.id}/${signFeed(app, feed)}/zastep.ics`;
}

export async function requireSignedFeed(app: FastifyInstance, feedId: string, signature: string) {
  const feed = await findFeed(app, eq(calendarFeeds.id, feedId));
  if (!feed || !timingSafeEqual(Buffer.from(signature), Buffer.from(signFeed(app, feed)))) {
    throw new NotFoundError('Calendar feed');
  }
  return feed;
}

export async function createFeed(app: FastifyInstance, membershipId: string) {
  await app.database.insert(calendarFeeds).values({ membershipId }).onConflictDoNothing();
}

export async function revokeFeed(app: FastifyInstance, membershipId: string) {
  await app.database.delete(calendarFeeds).where(eq(calendarFeeds.membershipId, membershipId));
}
