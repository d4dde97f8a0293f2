import path from 'node:path';
import { OperatorError } from '../../lib/errors.ts';
import { publishMapData } from '../geodata/data-versions.ts';
import type { ImportContext } from '../imports/run-import.ts';
import { importOsmStations } from '../registers/import-osm-stations.ts';
import { buildGraph } from '../routing/build-graph.ts';
import { installGraph } from '../routing/graph-directory.ts';
import { rebuildSearchIndex } from '../search/indexing/rebuild-index.ts';
import { generalizeMapData } from '../tiles/generalization/generalize-map-data.ts';
import { loadExtract } from './load-extract.ts';
import { OsmFile } from './pbf/osm-file.ts';
import { createRepairTriggers, prepareTables } from './prepare-tables.ts';
import {
  createStagingTables,
  dropStagingTables,
  publishStagingTables,
  selectStagingTables,
} from './staging.ts';

export interface OsmImportOptions {
  /** Accepts an extract that seems truncated, or has less than half of the current roads. */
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

async function checkFileEnd(file: OsmFile) {
  if (await file.hasRegularEnd()) return;
  throw new OperatorError(
    'The file seems truncated: it does not end with a partly filled block of relations. Download it again, or pass --allow-smaller if it is complete.',
  );
}

async function loadStagingTables(
  context: ImportContext,
  roadFilePath: string,
  { allowSmaller }: OsmImportOptions,
) {
  const file = await OsmFile.open(context.filePath);
  try {
    if (!allowSmaller) await checkFileEnd(file);
    await createRepairTriggers(context.database);
    await loadExtract(context, file, roadFilePath);
    if (!allowSmaller) checkCoverage(context);
  } finally {
    await file.close();
  }
}

/** `pendingGraph` resolves to the graph's directory; the database works while it is being built. */
async function deriveAndPublish(context: ImportContext, pendingGraph: Promise<string>) {
  const { config, database, progress } = context;
  progress.startStage('Indexing the map');
  await prepareTables(database);
  await database.transaction(async (transaction) => {
    await selectStagingTables(transaction);
    progress.startStage('Generalising the map');
    await generalizeMapData(transaction);
    await rebuildSearchIndex(transaction, progress);
    progress.startStage('Finishing the routing graph');
    await installGraph(transaction, config.DATA_DIRECTORY, await pendingGraph);
    // Last, because the row locks on brigades block their edits until the commit.
    await importOsmStations(transaction, context);
    await publishMapData(transaction);
    await publishStagingTables(transaction);
  });
}

/** Replaces the map, the data derived from it and the routing graph in one transaction. */
export async function importOsm(context: ImportContext, options: OsmImportOptions = {}) {
  const { database, workDirectory } = context;
  const roadFilePath = path.join(workDirectory, 'routable-roads.osm.pbf');
  const graphBuild = new AbortController();
  await createStagingTables(database);
  try {
    await loadStagingTables(context, roadFilePath, options);
    const pendingGraph = buildGraph(roadFilePath, workDirectory, graphBuild.signal);
    // An early failure is reported when `deriveAndPublish` awaits the graph.
    pendingGraph.catch(() => undefined);
    await deriveAndPublish(context, pendingGraph);
  } finally {
    graphBuild.abort();
    await dropStagingTables(database);
  }
}
