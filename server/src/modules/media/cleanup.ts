import { subHours } from 'date-fns';
import { and, eq, lt, notExists, type SQL, sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import type { Executor } from '../../database/client.ts';
import { defineJob } from '../../plugins/jobs.ts';
import { users } from '../accounts/tables.ts';
import { photos } from '../brigade-details/tables.ts';
import { qualifications } from '../crew/tables.ts';
import { vehicles } from '../vehicles/tables.ts';
import { media } from './tables.ts';

/** The time that a user has to save the form that an upload belongs to. */
const ORPHAN_RETENTION_HOURS = 24;

export const deleteOrphanedMediaJob = defineJob('delete-orphaned-media');
export const deleteMediaFilesJob = defineJob<{ mediaIds: string[] }>('delete-media-files', {
  priority: 10,
});

/** Deletes the media that matches `condition` and that no record references. */
export async function deleteUnreferencedMedia(transaction: Executor, condition: SQL) {
  const isAvatar = and(
    eq(users.id, media.ownerId),
    sql`strpos(${users.avatarUrl}, ${media.id}::text) > 0`,
  );
  const references = [
    transaction.select().from(photos).where(eq(photos.mediaId, media.id)),
    transaction.select().from(vehicles).where(eq(vehicles.photoId, media.id)),
    transaction.select().from(qualifications).where(eq(qualifications.documentId, media.id)),
    transaction.select().from(users).where(isAvatar),
  ];
  const rows = await transaction
    .delete(media)
    .where(and(condition, ...references.map(notExists)))
    .returning({ id: media.id });
  if (rows.length > 0) {
    await deleteMediaFilesJob.enqueue(transaction, { mediaIds: rows.map(({ id }) => id) });
  }
}

/** Call after a record dropped its reference to `mediaId`. Media that is still in use stays. */
export async function releaseMedia(transaction: Executor, mediaId: string | null) {
  if (mediaId) await deleteUnreferencedMedia(transaction, eq(media.id, mediaId));
}

export function deleteOrphanedMedia({ database, clock }: FastifyInstance) {
  const isOld = lt(media.createdAt, subHours(clock.now(), ORPHAN_RETENTION_HOURS));
  return database.transaction((transaction) => deleteUnreferencedMedia(transaction, isOld));
}
