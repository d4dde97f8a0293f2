import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import type { App } from '../../../server/src/app.ts';
import { brigades } from '../../../server/src/modules/brigades/tables.ts';
import { TerminalProgress } from '../../../server/src/modules/imports/progress.ts';
import { runImport } from '../../../server/src/modules/imports/run-import.ts';
import { importOsm } from '../../../server/src/modules/osm/import-osm.ts';
import { addCountry } from '../../sample-region/country/add-country.ts';
import { createSampleBrigades } from '../../sample-region/country/sample-brigades.ts';
import { listTowns } from '../../sample-region/country/towns.ts';
import { ExtractBuilder } from '../../sample-region/extract-builder.ts';
import { addGmina } from '../../sample-region/gmina/add-gmina.ts';
import { SAMPLE_ORIGIN } from '../../sample-region/gmina/layout.ts';

async function importRegion(app: App, filePath: string) {
  const progress = new TerminalProgress();
  await runImport(importOsm, filePath, app.config, progress).finally(() => progress.abort());
}

async function seedSampleRegion(app: App) {
  const towns = listTowns();
  const extract = new ExtractBuilder(SAMPLE_ORIGIN);
  addGmina(extract);
  addCountry(extract, towns);
  await mkdir(app.config.DATA_DIRECTORY, { recursive: true });
  const filePath = path.join(app.config.DATA_DIRECTORY, 'sample.osm.pbf');
  extract.write(filePath);
  await importRegion(app, filePath);
  await app.database.insert(brigades).values(createSampleBrigades(towns)).onConflictDoNothing();
}

export function seedRegion(app: App, regionFile?: string) {
  return regionFile ? importRegion(app, regionFile) : seedSampleRegion(app);
}
