import { subHours } from 'date-fns';
import { and, eq, lt, notExists, sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { defineJob } from '../../plugins/jobs.ts';
import { users } from '../accounts/tables.ts';
import { photos } from '../brigade-details/tables.ts';
import { qualifications } from '../crew/tables.ts';
import { vehicles } from '../vehicles/tables.ts';
import { deleteMediaFiles } from './files.ts';
import { media } from './tables.ts';

/** The time that a user has to save the form that an upload belongs to. */
const ORPHAN_RETENTION_HOURS = 24;

export const deleteOrphanedMediaJob = defineJob('delete-orphaned-media');

export async function deleteOrphanedMedia({ database, clock, config }: FastifyInstance) {
  const avatarMediaId = sql`split_part(${users.avatarUrl}, '/', 3)`;
  const references = [
    database.select().from(photos).where(eq(photos.mediaId, media.id)),
    database.select().from(vehicles).where(eq(vehicles.photoId, media.id)),
    database.select().from(qualifications).where(eq(qualifications.documentId, media.id)),
    database
      .select()
      .from(users)
      .where(eq(avatarMediaId, sql`${media.id}::text`)),
  ];
  const isOld = lt(media.createdAt, subHours(clock.now(), ORPHAN_RETENTION_HOURS));
  // A failed file deletion rolls the rows back, so that the next run finds them again.
  await database.transaction(async (transaction) => {
    const orphans = await transaction
      .delete(media)
      .where(and(isOld, ...references.map(notExists)))
      .returning({ id: media.id });
    for (const { id } of orphans) await deleteMediaFiles(config.DATA_DIRECTORY, id);
  });
}
