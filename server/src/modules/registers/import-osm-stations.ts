import type { Executor } from '../../database/client.ts';
import { osmStations } from '../geodata/tables.ts';
import type { ImportContext } from '../imports/run-import.ts';
import { upsertStations } from './stations/upsert-stations.ts';

/** Stations are named after the localities of the search index, so rebuild that first. */
export async function importOsmStations(
  transaction: Executor,
  { progress, summary }: Pick<ImportContext, 'progress' | 'summary'>,
) {
  progress.startStage('Updating brigades');
  const stations = await transaction.select().from(osmStations);
  const records = stations.map(({ osmId, ...station }) => ({
    ...station,
    sourceId: `osm:${osmId}`,
  }));
  await upsertStations(transaction, records, summary.getCounts('brigades'));
}
