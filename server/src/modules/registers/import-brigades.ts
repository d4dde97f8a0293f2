import path from 'node:path';
import type { Executor } from '../../database/client.ts';
import { OperatorError } from '../../lib/errors.ts';
import type { ImportContext } from '../imports/run-import.ts';
import { getFileFormat } from './files/file-format.ts';
import type { TextOptions } from './files/text.ts';
import { geocodeStation } from './stations/geocode-station.ts';
import { readGeoJsonStations } from './stations/read-geojson.ts';
import { readTableStations } from './stations/read-station-table.ts';
import { getSourceId, type SourceStation } from './stations/source-station.ts';
import type { StationRecord } from './stations/station.ts';
import { upsertStations } from './stations/upsert-stations.ts';

async function locateStations(
  executor: Executor,
  stations: SourceStation[],
  { progress, summary }: ImportContext,
) {
  progress.startStage('Locating stations', stations.length);
  const records: StationRecord[] = [];
  for (const station of stations) {
    const { location, tags } = station;
    const position = station.position ?? (await geocodeStation(executor, tags));
    if ('failure' in position) {
      summary.getCounts('brigades').unmatched.add(position.failure, `${location}: ${tags.name}`);
    } else {
      records.push({ sourceId: getSourceId(station), tags, ...position });
    }
    progress.advance(1);
  }
  return records;
}

/** Imports stations from GeoJSON with OSM tags, or from a table. */
export async function importBrigades(context: ImportContext, options: TextOptions = {}) {
  const { database, filePath, progress, summary } = context;
  const counts = summary.getCounts('brigades');
  const isGeoJson = (await getFileFormat(filePath)) === 'json' || /json$/i.test(filePath);
  const readStations = isGeoJson ? readGeoJsonStations : readTableStations;
  const stations = await readStations(filePath, options, counts);
  if (stations.length === 0) {
    throw new OperatorError(
      `${path.basename(filePath)} has no usable station.\n${summary.format()}`,
    );
  }
  await database.transaction(async (transaction) => {
    const records = await locateStations(transaction, stations, context);
    progress.startStage('Updating brigades');
    await upsertStations(transaction, records, counts);
  });
}
