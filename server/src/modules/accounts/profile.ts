import { and, eq, ne } from 'drizzle-orm';
import type { z } from 'zod';
import { type Executor, requireRow } from '../../database/client.ts';
import { brigades } from '../brigades/tables.ts';
import { requireOwnMedia } from '../media/media.ts';
import { getThumbnailUrl } from '../media/urls.ts';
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

export async function updateProfile(
  executor: Executor,
  userId: string,
  { avatarMediaId, ...changes }: z.infer<typeof profileChangesSchema>,
) {
  if (avatarMediaId)
    await requireOwnMedia(executor, { mediaId: avatarMediaId, userId, kind: 'photo' });
  // Null clears the column and undefined leaves it unchanged.
  const avatarUrl = avatarMediaId && getThumbnailUrl(avatarMediaId);
  await executor
    .update(users)
    .set({ ...changes, avatarUrl })
    .where(eq(users.id, userId));
}
