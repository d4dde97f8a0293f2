import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { asc } from 'drizzle-orm';
import { brigades } from '../../src/modules/brigades/tables.ts';
import { type Importer, runImport } from '../../src/modules/imports/run-import.ts';
import { importBrigades } from '../../src/modules/registers/import-brigades.ts';
import type { TestServer } from '../support/test-server.ts';

export interface StationFixture {
  '@id'?: string;
  lat?: number;
  lng?: number;
  [tag: string]: string | number | undefined;
}

export async function saveFile(server: TestServer, content: string | Buffer, name = 'download') {
  const filePath = path.join(server.app.config.DATA_DIRECTORY, name);
  await writeFile(filePath, content);
  return filePath;
}

export async function importFile(server: TestServer, importer: Importer, content: string | Buffer) {
  return runImport(importer, await saveFile(server, content), server.app.config);
}

export function buildGeoJson(stations: StationFixture[]) {
  const features = stations.map(({ lat = 50.6, lng = 22, ...tags }, index) => ({
    type: 'Feature',
    properties: { '@id': `node/${index + 1}`, amenity: 'fire_station', ...tags },
    geometry: { type: 'Point', coordinates: [lng, lat] },
  }));
  return JSON.stringify({ type: 'FeatureCollection', features });
}

export function importStations(server: TestServer, ...stations: StationFixture[]) {
  return importFile(server, importBrigades, buildGeoJson(stations));
}

export function listBrigades(server: TestServer) {
  return server.database.select().from(brigades).orderBy(asc(brigades.name), asc(brigades.lat));
}
