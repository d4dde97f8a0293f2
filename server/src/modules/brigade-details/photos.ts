import { and, eq, sql } from 'drizzle-orm';
import { type Executor, requireRow } from '../../database/client.ts';
import { checkRowLimit } from '../../lib/row-limit.ts';
import { releaseMedia } from '../media/cleanup.ts';
import { requireOwnMedia } from '../media/media.ts';
import { getPhotoUrl, getThumbnailUrl } from '../media/urls.ts';
import type { ActiveMembership } from '../memberships/active-membership.ts';
import type { NewPhoto, PhotoFields } from './schemas.ts';
import { photos } from './tables.ts';

const MAX_PHOTO_COUNT = 30;

interface PhotoKey {
  brigadeId: string;
  photoId: string;
}

function matchPhoto({ brigadeId, photoId }: PhotoKey) {
  return and(eq(photos.brigadeId, brigadeId), eq(photos.id, photoId));
}

function toPhoto(row: typeof photos.$inferSelect) {
  return { ...row, url: getPhotoUrl(row.mediaId), thumbnailUrl: getThumbnailUrl(row.mediaId) };
}

export async function listPhotos(executor: Executor, brigadeId: string) {
  const rows = await executor
    .select()
    .from(photos)
    .where(eq(photos.brigadeId, brigadeId))
    .orderBy(sql`${photos.featuredAt} desc nulls last`, photos.createdAt);
  return rows.map(toPhoto);
}

/** A repeated request with the same `mediaId` adds no second photo. */
export async function addPhoto(
  executor: Executor,
  { brigadeId, userId }: ActiveMembership,
  { mediaId, caption }: NewPhoto,
) {
  const isOfBrigade = eq(photos.brigadeId, brigadeId);
  checkRowLimit('photos', await executor.$count(photos, isOfBrigade), MAX_PHOTO_COUNT);
  await requireOwnMedia(executor, { mediaId, userId, kind: 'photo' });
  const rows = await executor
    .insert(photos)
    .values({ brigadeId, mediaId, caption })
    .onConflictDoUpdate({ target: photos.mediaId, set: { caption }, setWhere: isOfBrigade })
    .returning();
  return toPhoto(requireRow(rows, 'Photo'));
}

export async function updatePhoto(
  executor: Executor,
  key: PhotoKey,
  { caption, isCover }: PhotoFields,
  now: Date,
) {
  const rows = await executor
    .update(photos)
    .set({ caption, featuredAt: isCover ? now : undefined })
    .where(matchPhoto(key))
    .returning();
  return toPhoto(requireRow(rows, 'Photo'));
}

export function deletePhoto(executor: Executor, key: PhotoKey) {
  return executor.transaction(async (transaction) => {
    const rows = await transaction.delete(photos).where(matchPhoto(key)).returning();
    await releaseMedia(transaction, requireRow(rows, 'Photo').mediaId);
  });
}
