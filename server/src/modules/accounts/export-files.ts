import { readFile } from 'node:fs/promises';
import { eq, inArray } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { qualifications } from '../crew/tables.ts';
import { getMediaPath } from '../media/files.ts';
import { media } from '../media/tables.ts';
import { parseMediaId } from '../media/urls.ts';
import type { users } from './tables.ts';

/** Bounds the memory of one export. It holds at least one file of the largest allowed size. */
const MAX_EMBEDDED_BYTES = 30 * 1024 * 1024;

/** Returns the avatar and the qualification documents, whoever uploaded them, smallest first. */
export async function exportFiles(
  { database, config }: FastifyInstance,
  user: typeof users.$inferSelect,
) {
  const documents = await database
    .select({ id: qualifications.documentId })
    .from(qualifications)
    .where(eq(qualifications.userId, user.id));
  const mediaIds = [parseMediaId(user.avatarUrl), ...documents.map(({ id }) => id)];
  const rows = await database
    .select()
    .from(media)
    .where(
      inArray(
        media.id,
        mediaIds.filter((id) => id !== null),
      ),
    )
    .orderBy(media.byteCount);

  const files = [];
  let totalByteCount = 0;
  for (const { id, kind, mimeType, byteCount } of rows) {
    totalByteCount += byteCount;
    const content =
      totalByteCount <= MAX_EMBEDDED_BYTES
        ? await readFile(getMediaPath(config.DATA_DIRECTORY, id, kind), 'base64')
        : null;
    files.push({ id, kind, dataUrl: content && `data:${mimeType};base64,${content}` });
  }
  return files;
}
