import { on } from 'node:events';
import type { Readable } from 'node:stream';
import { promisify } from 'node:util';
import yauzl, { type Entry, type Options, type ZipFile } from 'yauzl';

const openZipFile = promisify<string, Options, ZipFile>(yauzl.open);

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
  const zipFile = await openZipFile(filePath, { autoClose: false, lazyEntries: true });
  try {
    const files: InputFile[] = [];
    const entryEvents = on(zipFile, 'entry');
    for (let index = 0; index < zipFile.entryCount; index++) {
      zipFile.readEntry();
      const [entry]: [Entry] = (await entryEvents.next()).value;
      if (!namePattern.test(entry.fileName) || entry.fileName.startsWith('__MACOSX/')) continue;
      files.push({
        name: entry.fileName,
        byteCount: entry.uncompressedSize,
        openStream: () => promisify<Entry, Readable>(zipFile.openReadStream.bind(zipFile))(entry),
      });
    }
    return await read(files);
  } finally {
    zipFile.close();
  }
}
