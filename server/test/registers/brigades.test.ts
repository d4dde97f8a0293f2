import { sql } from 'drizzle-orm';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { brigades } from '../../src/modules/brigades/tables.ts';
import { osmAddresses, osmLocalities } from '../../src/modules/geodata/tables.ts';
import { RowCounts } from '../../src/modules/imports/summary.ts';
import { importBrigades } from '../../src/modules/registers/import-brigades.ts';
import { upsertStations } from '../../src/modules/registers/stations/upsert-stations.ts';
import { rebuildSearchIndex } from '../../src/modules/search/indexing/rebuild-index.ts';
import { useTestServer } from '../support/test-server.ts';
import { buildGeoJson, importFile, importStations, listBrigades } from './import-file.ts';

const server = useTestServer();
const importTable = (content: string | Buffer) => importFile(server, importBrigades, content);
const listNames = async () => (await listBrigades(server)).map(({ name }) => name);

beforeAll(async () => {
  await server.database.insert(osmLocalities).values([
    { kind: 'village', name: 'Olszyna', lat: 50.61, lng: 22 },
    { kind: 'hamlet', name: 'Kąty', lat: 50.601, lng: 22 },
    { kind: 'village', name: 'Zalesie', lat: 52, lng: 20 },
    { kind: 'village', name: 'Zalesie', lat: 53, lng: 20 },
    { kind: 'village', name: 'Rawka', lat: 52.01, lng: 20 },
  ]);
  await server.database
    .insert(osmAddresses)
    .values({ city: 'Olszyna', street: 'Polna', houseNumber: '5', lat: 50.611, lng: 22.001 });
  await server.database.execute(sql`
    insert into osm_boundaries (admin_level, name, geom)
    select level, name, ST_Transform(ST_MakeEnvelope(21.9, 50.5, 22.1, 50.7, 4326), 3857)
    from (values (7, 'gmina Zaleszany'), (6, 'powiat stalowowolski')) as unit (level, name)`);
  await server.database.transaction(rebuildSearchIndex);
});
beforeEach(async () => {
  await server.database.delete(brigades);
});

describe('names and facts', () => {
  test.each([
    ['Ochotnicza Straż Pożarna w Olszynie', 'OSP Olszyna', 'OSP'],
    ['Ochotnicza Straż Pożarna w Ocicach', 'OSP w Ocicach', 'OSP'],
    ['Ochotnicza Straż Pożarna „Florian”', 'OSP „Florian” Olszyna', 'OSP'],
    ['Jednostka Ratowniczo-Gaśnicza nr 2 PSP w Olszynie', 'JRG nr 2 Olszyna', 'PSP'],
    ['Komenda Powiatowa Państwowej Straży Pożarnej w Olszynie', 'KP PSP Olszyna', 'PSP'],
    ['Jednostka Ratowniczo-Gaśnicza PSP Lotnisko', 'JRG Lotnisko', 'PSP'],
    ['Remiza strażacka', 'OSP Olszyna', 'OSP'],
    [undefined, 'OSP Olszyna', 'OSP'],
  ])('"%s" becomes %s', async (sourceName, name, kind) => {
    await importStations(server, { name: sourceName });
    expect(await listBrigades(server)).toMatchObject([{ name, kind }]);
  });

  test('the gmina and the county come from the boundaries', async () => {
    await importStations(server, {});
    expect(await listBrigades(server)).toMatchObject([
      { gmina: 'Zaleszany', county: 'stalowowolski' },
    ]);
  });

  test('facts that the source does not state are null', async () => {
    await importStations(server, { name: 'OSP Olszyna' });
    expect(await listBrigades(server)).toMatchObject([{ inRescueSystem: null, foundedYear: null }]);
  });

  test('a state unit belongs to the rescue system', async () => {
    await importStations(server, { name: 'JRG Olszyna' });
    expect(await listBrigades(server)).toMatchObject([{ inRescueSystem: true }]);
  });
});

describe('duplicates', () => {
  test('a node and its unnamed building are one brigade with the facts of both', async () => {
    await importStations(server, { start_date: '1912' }, { name: 'OSP Kąty', lat: 50.6002 });
    expect(await listBrigades(server)).toMatchObject([{ name: 'OSP Kąty', foundedYear: 1912 }]);
  });

  test('an OSP and a JRG on one site stay separate', async () => {
    await importStations(server, { name: 'OSP Olszyna' }, { name: 'JRG Olszyna' });
    expect(await listNames()).toEqual(['JRG Olszyna', 'OSP Olszyna']);
  });

  test('a geocoded row stays separate from its namesake in the next gmina', async () => {
    await importStations(server, { name: 'OSP Zalesie', gmina: 'Bolimów', lat: 52.05, lng: 20 });
    await importTable('Nazwa;Miejscowość;Gmina\nOSP Zalesie;Rawka;Skierniewice\n');
    expect(await listNames()).toEqual(['OSP Zalesie', 'OSP Zalesie']);
  });

  test('a geocoded row adds its facts to the mapped station without moving it', async () => {
    await importStations(server, { name: 'Ochotnicza Straż Pożarna w Olszynie' });
    await importTable('Nazwa;Telefon\nOSP Olszyna;15 800 00 00\n');
    expect(await listBrigades(server)).toMatchObject([{ lat: 50.6, phone: '15 800 00 00' }]);
  });
});

describe('the border', () => {
  const ODER_BANK = { lat: 52.345, lng: 14.553 };

  test.each([
    ['far abroad', { name: 'OSP Drezno', lat: 51.05, lng: 13.74 }, 0],
    ['at the border with a German name', { name: 'Freiwillige Feuerwehr', ...ODER_BANK }, 0],
    ['at the border with a Polish name', { name: 'OSP Słubice', ...ODER_BANK }, 1],
    ['without a name on the Hel peninsula', { lat: 54.697, lng: 18.677 }, 1],
    ['inland with a German name', { name: 'Feuerwehr Chronstau', lat: 50.67, lng: 18.07 }, 1],
  ])('a station %s', async (_, station, expectedCount) => {
    await importStations(server, station);
    expect(await listBrigades(server)).toHaveLength(expectedCount);
  });
});

describe('a second import', () => {
  test('of the same file changes nothing', async () => {
    await importStations(server, { name: 'OSP Kąty' }, {});
    const summary = await importStations(server, { name: 'OSP Kąty' }, {});
    expect(summary.getCounts('brigades')).toMatchObject({ added: 0, updated: 0, unchanged: 1 });
  });

  test.each([
    ['is renamed and moved', { name: 'OSP Kąty Górne', lat: 50.63 }],
    ['is replaced by a building', { '@id': 'way/7', name: 'OSP Kąty', lat: 50.6001 }],
  ])('keeps the id of a station that %s', async (_, station) => {
    await importStations(server, { name: 'OSP Kąty' });
    const [brigade] = await listBrigades(server);
    await importStations(server, station);
    expect(await listBrigades(server)).toMatchObject([{ id: brigade!.id, lat: station.lat }]);
  });

  test("does not block the brigade's alarms while it changes the source id", async () => {
    await importStations(server, { name: 'OSP Kąty' });
    const building = { sourceId: 'osm:way/7', tags: { name: 'OSP Kąty' }, lat: 50.6, lng: 22 };
    await server.database.transaction(async (transaction) => {
      await upsertStations(transaction, [building], new RowCounts());
      // The lock that inserting an alarm takes on its brigade.
      const rows = await server.database
        .select()
        .from(brigades)
        .for('key share', { skipLocked: true });
      expect(rows).toHaveLength(1);
    });
  });

  test("keeps the brigade's edits and updates the rest", async () => {
    await importStations(server, { name: 'OSP Kąty', phone: '111' });
    await server.database.update(brigades).set({ phone: '222', editedFields: ['phone'] });
    await importStations(server, { name: 'OSP Kąty', phone: '333', start_date: '1920' });
    expect(await listBrigades(server)).toMatchObject([{ phone: '222', foundedYear: 1920 }]);
  });
});

describe('tables', () => {
  const EXPECTED = [{ name: 'OSP Kąty', lat: 50.6, lng: 22.01 }];
  /** Latin-1 has "¹" at the byte where Windows-1250 has "ą". */
  const WINDOWS_1250_TABLE = Buffer.from('nazwa;lat;lng\nOSP K¹ty;50,6;22,01\n', 'latin1');

  test.each([
    ['commas', 'name,lat,lng\nOSP Kąty,50.6,22.01\n'],
    ['semicolons and decimal commas', 'Nazwa;Szerokość;Długość\r\nOSP Kąty;50,6;22,01\r\n'],
    ['a BOM and an upper-case header', '\ufeffNAZWA;LAT;LON\nOSP Kąty;50.6;22.01'],
    ['title rows', 'Wykaz jednostek, stan na 1 maja\n\nNazwa;lat;lng\nOSP Kąty;50,6;22,01\n;;\n'],
    ['a column for the kind', 'Nazwa;Rodzaj;lat;lng\nKąty;OSP;50,6;22,01\n'],
  ])('reads CSV with %s', async (_, content) => {
    await importTable(content);
    expect(await listBrigades(server)).toMatchObject(EXPECTED);
  });

  test('reads XLSX', async () => {
    const rows = [['Wykaz'], ['Nazwa', 'Szerokość', 'Długość'], ['OSP Kąty', 50.6, 22.01]];
    await importTable(await writeXlsxFile(rows).toBuffer());
    expect(await listBrigades(server)).toMatchObject(EXPECTED);
  });

  test('reads Windows-1250 with the encoding option', async () => {
    const options = { encoding: 'windows-1250' };
    await importFile(server, (context) => importBrigades(context, options), WINDOWS_1250_TABLE);
    expect(await listBrigades(server)).toMatchObject(EXPECTED);
  });

  test('geocodes a row by its address', async () => {
    await importTable('Nazwa;Adres\nJRG Olszyna;ul. Polna 5, 37-400 Olszyna\n');
    expect(await listBrigades(server)).toMatchObject([{ lat: 50.611, lng: 22.001 }]);
  });

  test('reports a row whose locality has namesakes', async () => {
    const summary = await importTable('Nazwa;Miejscowość\nOSP Zalesie;Zalesie\n');
    expect(summary.format()).toMatch(/1 unmatched: several localities.*\n.*line 2: OSP Zalesie/);
  });

  test.each([
    ['Windows-1250 without the option', WINDOWS_1250_TABLE, /--encoding windows-1250/],
    ['truncated CSV', 'Nazwa;lat;lng\nOSP Kąty;50,6;22\nOSP Olszyna;50', /truncated: line 3/],
    ['truncated GeoJSON', buildGeoJson([{}, {}]).slice(0, -20), /truncated/],
    ['unquoted decimal commas', 'name,lat,lng\nOSP Kąty,50,6,22,01\n', /line 2 has more cells/],
    [
      'a table of something else',
      'name,lat,lng\nOlszyna,50.6,22.01\n',
      /do not name a fire brigade/,
    ],
    [
      'GeoJSON with quoted coordinates',
      buildGeoJson([{}]).replace('50.6', '"50.6"'),
      /coordinates: expected arrays of unquoted numbers/,
    ],
    ['GeoJSON of something else', buildGeoJson([{ amenity: 'school' }]), /no usable station/],
  ])('refuses %s and changes nothing', async (_, content, message) => {
    await expect(importTable(content)).rejects.toThrow(message);
    expect(await listBrigades(server)).toEqual([]);
  });
});
