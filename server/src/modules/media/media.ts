import { subDays } from 'date-fns';
import { and, eq, gt, sum } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { type Executor, requireRow } from '../../database/client.ts';
import { ApiError } from '../../lib/errors.ts';
import { encodeUpload } from './encoding.ts';
import { getMediaPath, writeMediaFile } from './files.ts';
import { media, type MediaKind } from './tables.ts';

export const MAX_DAILY_STORED_BYTES = 500 * 1024 * 1024;

export async function checkUploadQuota({ database, clock }: FastifyInstance, userId: string) {
  const [usage] = await database
    .select({ byteCount: sum(media.byteCount) })
    .from(media)
    .where(and(eq(media.ownerId, userId), gt(media.createdAt, subDays(clock.now(), 1))));
  if (Number(usage?.byteCount) >= MAX_DAILY_STORED_BYTES) {
    const message = `A user may store ${MAX_DAILY_STORED_BYTES} bytes in 24 hours.`;
    throw new ApiError(429, 'UPLOAD_QUOTA_EXCEEDED', message);
  }
}

/** Returns the id of the new row. */
export async function storeMedia(
  { database, clock, config }: FastifyInstance,
  { ownerId, kind, content }: { ownerId: string; kind: MediaKind; content: Buffer },
) {
  const { mimeType, files } = await encodeUpload(content, kind);
  const byteCount = files.reduce((total, file) => total + file.content.length, 0);
  // The row comes first, so that the orphan clean-up also finds the files of a failed write.
  const rows = await database
    .insert(media)
    .values({ ownerId, kind, mimeType, byteCount, createdAt: clock.now() })
    .returning({ id: media.id });
  const { id } = requireRow(rows, 'Media');
  for (const file of files) {
    await writeMediaFile(getMediaPath(config.DATA_DIRECTORY, id, file.variant), file.content);
  }
  return id;
}

interface MediaReference {
  mediaId: string;
  userId: string;
  kind: MediaKind;
}

/** Refuses the request unless `userId` uploaded `mediaId` as `kind`. */
export async function requireOwnMedia(
  executor: Executor,
  { mediaId, userId, kind }: MediaReference,
) {
  const matchCount = await executor.$count(
    media,
    and(eq(media.id, mediaId), eq(media.ownerId, userId), eq(media.kind, kind)),
  );
  if (matchCount === 0) {
    throw new ApiError(422, 'MEDIA_NOT_FOUND', `The user has uploaded no ${kind} with this id.`);
  }
}

/** The row decides, because the files of deleted media remain until a job removes them. */
export async function requirePhoto(executor: Executor, mediaId: string) {
  const isPhoto = and(eq(media.id, mediaId), eq(media.kind, 'photo'));
  requireRow(await executor.select({ id: media.id }).from(media).where(isPhoto), 'Photo');
}
