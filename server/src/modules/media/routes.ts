import { readFile } from 'node:fs/promises';
import fastifyMultipart from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import pLimit from 'p-limit';
import { z } from 'zod';
import { ApiError, getErrorCode } from '../../lib/errors.ts';
import { deleteMediaFilesJob, deleteOrphanedMedia, deleteOrphanedMediaJob } from './cleanup.ts';
import { deleteMediaFiles, getMediaPath } from './files.ts';
import { checkUploadQuota, requirePhoto, storeMedia } from './media.ts';
import { sendMediaFile } from './send-file.ts';
import { MEDIA_KINDS } from './tables.ts';
import { getPhotoUrl, getThumbnailUrl } from './urls.ts';

export const MAX_UPLOAD_BYTES = 25 * 1024 * 1024;
export const MAX_QUEUED_UPLOAD_COUNT = 32;
const BUSY_RETRY_SECONDS = 10;

const PHOTO_HEADERS = {
  'content-type': 'image/jpeg',
  // Private, so that no proxy keeps serving a deleted photo.
  'cache-control': 'private, max-age=604800, immutable',
  'cross-origin-resource-policy': 'cross-origin',
};

const mediaSchema = z
  .object({ id: z.uuid(), url: z.string().nullable(), thumbnailUrl: z.string().nullable() })
  .meta({ id: 'Media', description: 'The URLs are null for a document.' });

/** Streams the file to a temporary path, which @fastify/multipart deletes after the response. */
async function receiveFile(request: FastifyRequest) {
  const { files } = await request.saveRequestFiles().catch((error: unknown) => {
    const code = getErrorCode(error);
    if (code === 'ENOSPC') throw error;
    if (code === 'FST_REQ_FILE_TOO_LARGE') {
      throw new ApiError(413, 'FILE_TOO_LARGE', `file exceeds ${MAX_UPLOAD_BYTES} bytes.`);
    }
    return { files: [] };
  });
  if (!files[0]) {
    throw new ApiError(400, 'INVALID_REQUEST', 'The body must be multipart with one file.');
  }
  return files[0].filepath;
}

export const mediaRoutes: FastifyPluginAsyncZod = async (app) => {
  await app.register(fastifyMultipart, {
    limits: { fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 4, fieldSize: 1024 },
  });
  app.jobs.schedule(deleteOrphanedMediaJob, '43 * * * *', () => deleteOrphanedMedia(app));
  app.jobs.handle(deleteMediaFilesJob, ({ mediaIds }) =>
    deleteMediaFiles(app.config.DATA_DIRECTORY, mediaIds),
  );

  // One image at a time occupies one thread of libuv's pool, which route and DNS calls also need.
  const encodingQueue = pLimit(1);

  app.post(
    '/media',
    {
      config: { access: 'signedIn', rateLimit: { max: 60, timeWindow: '5 minutes' } },
      schema: {
        description: 'Takes multipart/form-data with one file.',
        querystring: z.object({ kind: z.enum(MEDIA_KINDS).default('photo') }),
        response: { 201: mediaSchema },
      },
    },
    async (request, reply) => {
      const { kind } = request.query;
      const ownerId = request.session.userId;
      await checkUploadQuota(app, ownerId);
      const filePath = await receiveFile(request);
      if (encodingQueue.pendingCount >= MAX_QUEUED_UPLOAD_COUNT) {
        throw new ApiError(503, 'UPLOADS_BUSY', 'The upload queue is full.', BUSY_RETRY_SECONDS);
      }
      const id = await encodingQueue(async () =>
        storeMedia(app, { ownerId, kind, content: await readFile(filePath) }),
      );
      return reply.status(201).send({
        id,
        url: kind === 'photo' ? getPhotoUrl(id) : null,
        thumbnailUrl: kind === 'photo' ? getThumbnailUrl(id) : null,
      });
    },
  );

  const photoRoutes = [
    { url: '/media/:mediaId', variant: 'photo' },
    { url: '/media/:mediaId/thumbnail', variant: 'thumbnail' },
  ] as const;
  for (const { url, variant } of photoRoutes) {
    app.get(
      url,
      { config: { access: 'public' }, schema: { params: z.object({ mediaId: z.uuid() }) } },
      async ({ params }, reply) => {
        await requirePhoto(app.mapDatabase, params.mediaId);
        const filePath = getMediaPath(app.config.DATA_DIRECTORY, params.mediaId, variant);
        return sendMediaFile(reply, filePath, PHOTO_HEADERS);
      },
    );
  }
};
