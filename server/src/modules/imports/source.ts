import { createWriteStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { getRootCause, OperatorError } from '../../lib/errors.ts';
import { type Progress, trackBytes } from './progress.ts';

export const isUrl = (source: string) => /^https?:\/\//i.test(source);

async function downloadFile(url: string, filePath: string, progress: Progress) {
  const response = await fetch(url);
  if (!response.ok || !response.body) throw new Error(`HTTP status ${response.status}`);
  progress.startStage('Downloading', Number(response.headers.get('content-length')) || undefined);
  await pipeline(trackBytes(response.body, progress), createWriteStream(filePath));
}

/** Returns the path of a local file. A URL is downloaded into `workDirectory` first. */
export async function resolveSource(source: string, workDirectory: string, progress: Progress) {
  if (!isUrl(source)) {
    const stats = await stat(source).catch(() => undefined);
    if (!stats?.isFile()) throw new OperatorError(`${source} is not a file.`);
    return source;
  }
  try {
    const filePath = path.join(workDirectory, path.basename(new URL(source).pathname) || 'source');
    await downloadFile(source, filePath, progress);
    return filePath;
  } catch (error) {
    throw new OperatorError(`The download of ${source} failed (${String(getRootCause(error))}).`);
  }
}
