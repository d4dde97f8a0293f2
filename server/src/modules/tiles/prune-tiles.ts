import { readdir, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { getErrorCode } from '../../lib/errors.ts';

const DISK_BLOCK_BYTES = 4096;
/** Tiles up to this zoom are pre-rendered after an import, and are the last to be evicted. */
export const MAX_PRERENDERED_ZOOM = 10;

export function getDiskBytes(fileBytes: number) {
  return Math.max(1, Math.ceil(fileBytes / DISK_BLOCK_BYTES)) * DISK_BLOCK_BYTES;
}

/** Another instance may remove a file between listing and reading. */
function ignoreMissingFile(error: unknown) {
  if (getErrorCode(error) !== 'ENOENT') throw error;
  return undefined;
}

/** Sequential, so that it occupies one thread of Node's pool at most. */
async function listCachedFiles(directory: string) {
  const relativePaths = await readdir(directory, { recursive: true }).catch(ignoreMissingFile);
  const files = [];
  for (const relativePath of relativePaths ?? []) {
    const [version = '', , zoom, , fileName] = relativePath.split(path.sep);
    const filePath = path.join(directory, relativePath);
    const stats = fileName && (await stat(filePath).catch(ignoreMissingFile));
    if (!stats) continue;
    const diskBytes = getDiskBytes(stats.size);
    files.push({ filePath, version, zoom: Number(zoom), diskBytes, writtenAt: stats.mtimeMs });
  }
  return files.sort((left, right) => left.writtenAt - right.writtenAt);
}

/** Removes the oldest tiles until the rest fit `maxBytes`, and the versions that this empties. */
export async function pruneTileDirectory(directory: string, maxBytes: number) {
  const files = await listCachedFiles(directory);
  const currentVersion = files.at(-1)?.version;
  const isPrerendered = (file: (typeof files)[number]) =>
    file.version === currentVersion && file.zoom <= MAX_PRERENDERED_ZOOM;
  const evictionOrder = [
    ...files.filter((file) => !isPrerendered(file)),
    ...files.filter(isPrerendered),
  ];

  let totalBytes = files.reduce((sum, file) => sum + file.diskBytes, 0);
  const emptiedVersions = new Set(files.map((file) => file.version));
  for (const file of evictionOrder) {
    if (totalBytes <= maxBytes) {
      emptiedVersions.delete(file.version);
      continue;
    }
    await rm(file.filePath, { force: true });
    totalBytes -= file.diskBytes;
  }
  for (const version of emptiedVersions) {
    if (version !== currentVersion) {
      await rm(path.join(directory, version), { recursive: true, force: true });
    }
  }
}
