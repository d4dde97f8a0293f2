import { and, eq, ne } from 'drizzle-orm';
import type { z } from 'zod';
import { type Executor, requireRow } from '../../database/client.ts';
import { brigades } from '../brigades/tables.ts';
import { releaseMedia } from '../media/cleanup.ts';
import { requireOwnMedia } from '../media/media.ts';
import { getThumbnailUrl, parseMediaId } from '../media/urls.ts';
import { lockUser } from '../memberships/invariants.ts';
import { memberships } from '../memberships/tables.ts';
import type { profileChangesSchema } from './schemas.ts';
import { users } from './tables.ts';

function listOwnMemberships(executor: Executor, userId: string) {
  return executor
    .select({
      id: memberships.id,
      status: memberships.status,
      roles: memberships.roles,
      joinedAt: memberships.joinedAt,
      unavailableUntil: memberships.unavailableUntil,
      brigade: { id: brigades.id, name: brigades.name, lat: brigades.lat, lng: brigades.lng },
    })
    .from(memberships)
    .innerJoin(brigades, eq(brigades.id, memberships.brigadeId))
    .where(and(eq(memberships.userId, userId), ne(memberships.status, 'left')))
    .orderBy(memberships.requestedAt);
}

export async function getProfile(executor: Executor, userId: string) {
  const user = requireRow(await executor.select().from(users).where(eq(users.id, userId)), 'User');
  return { ...user, memberships: await listOwnMemberships(executor, userId) };
}

export function updateProfile(
  executor: Executor,
  userId: string,
  { avatarMediaId: mediaId, ...changes }: z.infer<typeof profileChangesSchema>,
) {
  return executor.transaction(async (transaction) => {
    // The lock also keeps a request that overlaps the account's deletion from restoring the name.
    const current = await lockUser(transaction, userId);
    if (mediaId) await requireOwnMedia(transaction, { mediaId, userId, kind: 'photo' });
    // Null clears the column and undefined leaves it unchanged.
    const avatarUrl = mediaId && getThumbnailUrl(mediaId);
    await transaction
      .update(users)
      .set({ ...changes, avatarUrl })
      .where(eq(users.id, userId));
    await releaseMedia(transaction, parseMediaId(current.avatarUrl));
  });
}
