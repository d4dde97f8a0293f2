import path from 'node:path';
import { Command } from 'commander';
import { loadStorageConfig } from '../config.ts';
import { runCommand } from '../lib/run-command.ts';
import { TerminalProgress } from '../modules/imports/progress.ts';
import { type Importer, runImport } from '../modules/imports/run-import.ts';
import { isUrl } from '../modules/imports/source.ts';
import { importOsm, type OsmImportOptions } from '../modules/osm/import-osm.ts';
import { prerenderTiles } from '../modules/tiles/prerender-tiles.ts';

async function importSource(importer: Importer, source: string) {
  // npm runs scripts in the package's directory and passes the caller's as INIT_CWD.
  const location = isUrl(source) ? source : path.resolve(process.env.INIT_CWD ?? '', source);
  const progress = new TerminalProgress();
  try {
    const summary = await runImport(importer, location, loadStorageConfig(), progress);
    console.log(summary.format());
  } finally {
    progress.abort();
  }
}

const program = new Command('import').description('Imports one source from a file or a URL.');

program
  .command('osm <source>')
  .description('OpenStreetMap extract (.osm.pbf): the map, stations and the routing graph')
  .option('--allow-smaller', 'accept an extract with less than half of the current roads')
  .action((source: string, options: OsmImportOptions) =>
    importSource(async (context) => {
      await importOsm(context, options);
      await prerenderTiles(context);
    }, source),
  );

await runCommand(() => program.parseAsync());
