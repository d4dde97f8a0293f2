import { mkdtemp } from 'node:fs/promises';
import path from 'node:path';
import { OperatorError } from '../../lib/errors.ts';
import { publishMapData } from '../geodata/data-versions.ts';
import type { ImportContext } from '../imports/run-import.ts';
import { resolveSource } from '../imports/source.ts';
import { rebuildSearchIndex } from '../search/indexing/rebuild-index.ts';
import { mergeAddresses } from './addresses/merge-addresses.ts';
import { stageGml } from './addresses/stage-gml.ts';
import { readUnitNames, type UnitNames } from './addresses/terc.ts';
import type { TextOptions } from './files/text.ts';

export interface AddressImportOptions extends TextOptions {
  /** The path or URL of TERC. The 2021 schema has only the codes of gminas. */
  terc?: string;
}

async function loadUnitNames(
  { workDirectory, progress }: ImportContext,
  terc?: string,
): Promise<UnitNames> {
  if (!terc) return new Map();
  // Its own directory, because both URLs can end in the same file name.
  const tercDirectory = await mkdtemp(path.join(workDirectory, 'terc-'));
  return readUnitNames(await resolveSource(terc, tercDirectory, progress), tercDirectory);
}

/** Imports the address points of PRG from GML, or from a zip archive of GML files. */
export async function importAddresses(context: ImportContext, options: AddressImportOptions = {}) {
  const { database, filePath, progress, summary } = context;
  const unitNames = await loadUnitNames(context, options.terc);
  await database.transaction(async (transaction) => {
    await stageGml(transaction, filePath, { ...options, unitNames, progress });
    progress.startStage('Updating addresses');
    const validCount = await mergeAddresses(transaction, summary.getCounts('addresses'));
    if (validCount === 0) {
      throw new OperatorError(
        `${path.basename(filePath)} has no usable PRG address point.\n${summary.format()}`,
      );
    }
    await rebuildSearchIndex(transaction, progress);
    await publishMapData(transaction);
  });
}
