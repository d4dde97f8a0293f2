import path from 'node:path';
import type { ExtractBuilder } from '../../../dev/sample-region/extract-builder.ts';
import type { StorageConfig } from '../../src/config.ts';
import { runImport } from '../../src/modules/imports/run-import.ts';
import { importOsm, type OsmImportOptions } from '../../src/modules/osm/import-osm.ts';

/** Runs the production import, routing graph included, on a generated extract. */
export function importExtract(
  config: StorageConfig,
  extract: ExtractBuilder,
  options?: OsmImportOptions,
) {
  const filePath = path.join(config.DATA_DIRECTORY, 'fixture.osm.pbf');
  extract.write(filePath);
  return runImport((context) => importOsm(context, options), filePath, config);
}
