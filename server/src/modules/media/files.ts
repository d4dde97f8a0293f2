import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

const FILE_VARIANTS = ['photo', 'thumbnail', 'document'] as const;
export type FileVariant = (typeof FILE_VARIANTS)[number];

/** The first two digits of `mediaId` spread the files over 256 directories. */
export function getMediaPath(dataDirectory: string, mediaId: string, variant: FileVariant) {
  return path.join(dataDirectory, 'media', mediaId.slice(0, 2), `${mediaId}.${variant}`);
}

export async function writeMediaFile(filePath: string, content: Buffer) {
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, content, { flush: true });
}

export async function deleteMediaFiles(dataDirectory: string, mediaIds: string[]) {
  for (const mediaId of mediaIds) {
    for (const variant of FILE_VARIANTS) {
      await rm(getMediaPath(dataDirectory, mediaId, variant), { force: true });
    }
  }
}
