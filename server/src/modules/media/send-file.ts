import { open } from 'node:fs/promises';
import type { FastifyReply } from 'fastify';
import { getErrorCode, NotFoundError } from '../../lib/errors.ts';

export async function sendMediaFile(
  reply: FastifyReply,
  filePath: string,
  headers: Record<string, string>,
) {
  const file = await open(filePath).catch((error: unknown) => {
    throw getErrorCode(error) === 'ENOENT' ? new NotFoundError('File') : error;
  });
  const { size } = await file.stat();
  return reply
    .headers({ ...headers, 'content-length': size, 'x-content-type-options': 'nosniff' })
    .send(file.createReadStream());
}
