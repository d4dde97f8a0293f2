import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import path from 'node:path';
import { DrizzleQueryError } from 'drizzle-orm';
import type { Executor } from '../../../database/client.ts';
import { type Progress, trackBytes } from '../../imports/progress.ts';
import { getFileFormat } from '../files/file-format.ts';
import { type TextOptions, toFileError } from '../files/text.ts';
import { type InputFile, withZipFiles } from '../files/zip.ts';
import { parseGml } from './parse-gml.ts';
import {
  createStagedFeatures,
  insertStagedRows,
  type StagedRow,
  toStagedRow,
} from './staged-features.ts';
import type { UnitNames } from './terc.ts';

const BATCH_SIZE = 5000;

interface StagingOptions extends TextOptions {
  unitNames: UnitNames;
  progress: Progress;
}

async function* readBatches(files: InputFile[], options: StagingOptions) {
  const rows: StagedRow[] = [];
  for (const [fileIndex, file] of files.entries()) {
    try {
      const chunks = trackBytes(await file.openStream(), options.progress);
      for await (const features of parseGml(chunks, options)) {
        rows.push(...features.map((feature) => toStagedRow(feature, fileIndex, options.unitNames)));
        if (rows.length >= BATCH_SIZE) yield rows.splice(0);
      }
    } catch (error) {
      throw toFileError(error, file.name, 'GML');
    }
  }
  yield rows;
}

/** Streams a GML file, or all those of a zip archive, into the table `staged_features`. */
export async function stageGml(transaction: Executor, filePath: string, options: StagingOptions) {
  async function stageFiles(files: InputFile[]) {
    const byteCount = files.reduce((sum, file) => sum + file.byteCount, 0);
    options.progress.startStage('Reading addresses', byteCount);
    await transaction.execute(createStagedFeatures);
    for await (const rows of readBatches(files, options)) await insertStagedRows(transaction, rows);
  }

  const name = path.basename(filePath);
  if ((await getFileFormat(filePath)) !== 'zip') {
    const { size } = await stat(filePath);
    return stageFiles([
      { name, byteCount: size, openStream: async () => createReadStream(filePath) },
    ]);
  }
  return withZipFiles(filePath, /\.[gx]ml$/i, stageFiles).catch((error: unknown) => {
    throw error instanceof DrizzleQueryError ? error : toFileError(error, name, 'a zip archive');
  });
}
