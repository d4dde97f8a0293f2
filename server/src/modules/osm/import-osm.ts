import path from 'node:path';
import { OperatorError } from '../../lib/errors.ts';
import { publishMapData } from '../geodata/data-versions.ts';
import type { ImportContext } from '../imports/run-import.ts';
import { importOsmRegisters } from '../registers/import-osm-registers.ts';
import { buildGraph } from '../routing/build-graph.ts';
import { installGraph } from '../routing/graph-directory.ts';
import { generalizeMapData } from '../tiles/generalization/generalize-map-data.ts';
import { loadExtract } from './load-extract.ts';
import { prepareTables } from './prepare-tables.ts';
import {
  createStagingTables,
  dropStagingTables,
  publishStagingTables,
  selectStagingTables,
} from './staging.ts';

export interface OsmImportOptions {
  /** Accepts an extract with less than half of the current roads. */
  allowSmaller?: boolean;
}

/** A regional extract passed by mistake is a valid file, and would erase the rest of the map. */
function checkCoverage({ summary }: ImportContext) {
  const { updated, removed } = summary.getCounts('roads');
  if (removed <= updated) return;
  throw new OperatorError(
    `The extract has ${updated} roads and would replace ${updated + removed}. Pass --allow-smaller if that is intended.`,
  );
}

async function buildIndexesAndGraph(context: ImportContext, roadFilePath: string) {
  const graphDirectory = path.join(context.workDirectory, 'graph');
  // Both must have ended before a failure of one starts the clean-up.
  const results = await Promise.allSettled([
    buildGraph(roadFilePath, graphDirectory, context.progress),
    prepareTables(context.database),
  ]);
  for (const result of results) if (result.status === 'rejected') throw result.reason;
  return graphDirectory;
}

/** Replaces the map, the data derived from it and the routing graph in one transaction. */
export async function importOsm(context: ImportContext, options: OsmImportOptions = {}) {
  const { config, database, workDirectory } = context;
  const roadFilePath = path.join(workDirectory, 'routable-roads.osm.pbf');
  await createStagingTables(database);
  try {
    await loadExtract(context, roadFilePath);
    if (!options.allowSmaller) checkCoverage(context);
    const graphDirectory = await buildIndexesAndGraph(context, roadFilePath);
    await database.transaction(async (transaction) => {
      await selectStagingTables(transaction);
      await importOsmRegisters(transaction, context);
      context.progress.startStage('Generalising the map');
      await generalizeMapData(transaction);
      await installGraph(transaction, config.DATA_DIRECTORY, graphDirectory);
      await publishMapData(transaction);
      await publishStagingTables(transaction);
    });
  } finally {
    await dropStagingTables(database);
  }
}
