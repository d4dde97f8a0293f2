import type { Executor } from '../../database/client.ts';
import { osmStations } from '../geodata/tables.ts';
import type { ImportContext } from '../imports/run-import.ts';
import { rebuildSearchIndex } from '../search/indexing/rebuild-index.ts';
import { upsertStations } from './stations/upsert-stations.ts';

/** Derives the search index and the brigades from freshly loaded OSM tables. */
export async function importOsmRegisters(
  transaction: Executor,
  { progress, summary }: Pick<ImportContext, 'progress' | 'summary'>,
) {
  // Stations are named after the localities of the index, so it is built first.
  await rebuildSearchIndex(transaction, progress);
  progress.startStage('Updating brigades');
  const stations = await transaction.select().from(osmStations);
  const records = stations.map(({ osmId, ...station }) => ({
    ...station,
    sourceId: `osm:${osmId}`,
  }));
  await upsertStations(transaction, records, summary.getCounts('brigades'));
}
