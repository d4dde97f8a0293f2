import { constants, setPriority } from 'node:os';
import path from 'node:path';
import { Command, Option } from 'commander';
import { loadStorageConfig } from '../config.ts';
import { runCommand } from '../lib/run-command.ts';
import { TerminalProgress } from '../modules/imports/progress.ts';
import { type Importer, runImport } from '../modules/imports/run-import.ts';
import { isUrl } from '../modules/imports/source.ts';
import { importOsm, type OsmImportOptions } from '../modules/osm/import-osm.ts';
import type { TextOptions } from '../modules/registers/files/text.ts';
import type { AddressImportOptions } from '../modules/registers/import-addresses.ts';
import { prerenderTiles } from '../modules/tiles/prerender-tiles.ts';

/** npm runs scripts in the package's directory and passes the caller's as INIT_CWD. */
function resolveLocation(source: string) {
  return isUrl(source) ? source : path.resolve(process.env.INIT_CWD ?? '', source);
}

async function importSource(importer: Importer, source: string) {
  // The server usually runs on the same machine, and its alarms must get the CPU first.
  setPriority(constants.priority.PRIORITY_LOW);
  const location = resolveLocation(source);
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
  .option(
    '--allow-smaller',
    'accept an extract that seems truncated or has under half of the current roads',
  )
  .action((source: string, options: OsmImportOptions) =>
    importSource(async (context) => {
      await importOsm(context, options);
      await prerenderTiles(context);
    }, source),
  );

// These commands load their importers on use, so that `osm` starts without the file parsers.

const encodingOption = new Option(
  '--encoding <name>',
  'text encoding, such as windows-1250',
).default('utf-8');

program
  .command('addresses <source>')
  .description('PRG address points (GML, or a zip of GML files)')
  .option('--terc <source>', 'TERC (zip or CSV), for the names of gminas', resolveLocation)
  .addOption(encodingOption)
  .action((source: string, options: AddressImportOptions) =>
    importSource(async (context) => {
      const { importAddresses } = await import('../modules/registers/import-addresses.ts');
      await importAddresses(context, options);
      await prerenderTiles(context);
    }, source),
  );

program
  .command('brigades <source>')
  .description('Fire stations (GeoJSON with OSM tags, CSV or XLSX)')
  .addOption(encodingOption)
  .action((source: string, options: TextOptions) =>
    importSource(async (context) => {
      const { importBrigades } = await import('../modules/registers/import-brigades.ts');
      await importBrigades(context, options);
    }, source),
  );

program
  .command('ksrg <source>')
  .description('The list of OSP units in the national rescue system (PDF, CSV or XLSX)')
  .addOption(encodingOption)
  .action((source: string, options: TextOptions) =>
    importSource(async (context) => {
      const { importKsrg } = await import('../modules/registers/import-ksrg.ts');
      await importKsrg(context, options);
    }, source),
  );

await runCommand(() => program.parseAsync());
