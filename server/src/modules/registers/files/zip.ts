import type { Readable } from 'node:stream';
import yauzl from 'yauzl';

export interface InputFile {
  name: string;
  byteCount: number;
  openStream(): Promise<Readable>;
}

/** Passes the archive's files whose names match `namePattern` to `read`, then closes it. */
export async function withZipFiles<Result>(
  filePath: string,
  namePattern: RegExp,
  read: (files: InputFile[]) => Promise<Result>,
) {
  const zipFile = await yauzl.openPromise(filePath, { autoClose: false });
  try {
    const files: InputFile[] = [];
    for await (const entry of zipFile.eachEntry()) {
      if (!namePattern.test(entry.fileName) || entry.fileName.startsWith('__MACOSX/')) continue;
      files.push({
        name: entry.fileName,
        byteCount: entry.uncompressedSize,
        openStream: () => zipFile.openReadStreamPromise(entry),
      });
    }
    return await read(files);
  } finally {
    zipFile.close();
  }
}
