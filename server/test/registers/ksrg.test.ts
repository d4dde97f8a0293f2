import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';
import PdfDocument from 'pdfkit';
import { beforeEach, expect, test } from 'vitest';
import { brigades } from '../../src/modules/brigades/tables.ts';
import { importKsrg } from '../../src/modules/registers/import-ksrg.ts';
import { useTestServer } from '../support/test-server.ts';
import { importFile, importStations, listBrigades } from './import-file.ts';

const HEADER = ['Lp.', 'Województwo', 'Powiat', 'Gmina', 'Nazwa JOP'];
const FONT_PATH = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
);

const server = useTestServer();

/** Each row is a county, a gmina and a name. */
const buildTable = (rows: string[][]) => [
  HEADER,
  ...rows.map((row, index) => [String(index + 1), 'podkarpackie', ...row]),
];

function importList(...rows: string[][]) {
  const lines = buildTable(rows).map((cells) => `${cells.join(';')}\n`);
  return importFile(server, importKsrg, lines.join(''));
}

function buildPdf(rows: string[][], align: 'left' | 'center') {
  const document = new PdfDocument({ font: FONT_PATH }).fontSize(9);
  document.text('Wykaz jednostek OSP włączonych do KSRG').moveDown();
  document.table({
    columnStyles: [35, 90, 90, 110, 130],
    defaultStyle: { align: { x: align, y: 'center' }, padding: 4 },
    data: buildTable(rows),
  });
  document.end();
  return buffer(document);
}

const listFlags = async () => (await listBrigades(server)).map((row) => row.inRescueSystem);

beforeEach(async () => {
  await server.database.delete(brigades);
});

test('a row matches a station with an inflected name', async () => {
  await importStations(server, {
    name: 'Ochotnicza Straż Pożarna w Ocicach',
    gmina: 'Nisko',
    county: 'niżański',
  });
  await importList(['Nisko', 'Nisko (gmina miejsko-wiejska)', 'OSP Ocice']);
  expect(await listFlags()).toEqual([true]);
});

test('the gmina decides between stations of one name, and the other stays unknown', async () => {
  await importStations(
    server,
    { name: 'OSP Lipa', gmina: 'Bircza', lat: 49.7 },
    { name: 'OSP Lipa', gmina: 'Zaklików', lat: 50.7 },
  );
  await importList(['stalowowolski', 'Zaklików', 'OSP Lipa']);
  expect(await listFlags()).toEqual([null, true]);
});

test('a row that fits two stations is reported and matches neither', async () => {
  await importStations(server, { name: 'OSP Lipa', lat: 49.7 }, { name: 'OSP Lipa', lat: 50.7 });
  const summary = await importList(['stalowowolski', 'Zaklików', 'OSP Lipa']);
  expect(summary.format()).toMatch(/ambiguous.*\n.*line 2: OSP Lipa, Zaklików/);
  expect(await listFlags()).toEqual([null, null]);
});

test('a station that fits rows of two gminas matches neither', async () => {
  await importStations(server, { name: 'OSP Lipa' });
  await importList(['stalowowolski', 'Zaklików', 'OSP Lipa'], ['przemyski', 'Bircza', 'OSP Lipa']);
  expect(await listFlags()).toEqual([null]);
});

test('a namesake in another voivodeship does not match', async () => {
  await importStations(server, { name: 'OSP Lipa', lat: 53, lng: 16 });
  await importList(['stalowowolski', 'Zaklików', 'OSP Lipa']);
  expect(await listFlags()).toEqual([null]);
});

test('the list overrides a stale OSM tag, also in later imports', async () => {
  await importStations(server, { name: 'OSP Lipa', ksrg: 'no' });
  await importList(['stalowowolski', 'Zaklików', 'OSP Lipa']);
  await importStations(server, { name: 'OSP Lipa', ksrg: 'no' });
  expect(await listFlags()).toEqual([true]);
});

test('a brigade that a newer list omits leaves the rescue system', async () => {
  await importStations(server, { name: 'OSP Lipa' });
  await importList(['stalowowolski', 'Zaklików', 'OSP Lipa']);
  await importList(['stalowowolski', 'Zaklików', 'OSP Zdziechowice']);
  expect(await listFlags()).toEqual([false]);
});

test('a listed brigade that renames itself stays in the rescue system', async () => {
  await importStations(server, { name: 'OSP Lipa' });
  await importList(['stalowowolski', 'Zaklików', 'OSP Lipa']);
  await server.database.update(brigades).set({ name: 'Druhowie z Lipy', officialName: null });
  await importList(['stalowowolski', 'Zaklików', 'OSP Lipa']);
  expect(await listFlags()).toEqual([true]);
});

test('a flag that the brigade edited stays', async () => {
  await importStations(server, { name: 'OSP Lipa' });
  await server.database
    .update(brigades)
    .set({ inRescueSystem: false, editedFields: ['inRescueSystem'] });
  await importList(['stalowowolski', 'Zaklików', 'OSP Lipa']);
  expect(await listFlags()).toEqual([false]);
});

test.each(['left', 'center'] as const)(
  'reads a PDF of several pages with wrapped cells aligned to the %s',
  async (align) => {
    const name = 'OSP Majdan Zbydniowski Pierwszy Górny';
    await importStations(server, { name, gmina: 'Radomyśl nad Sanem' });
    const otherRows = Array.from({ length: 70 }, () => ['niżański', 'Nisko', 'OSP Racławice']);
    const lastRow = ['stalowowolski', 'Radomyśl nad Sanem (gmina wiejska)', name];
    const summary = await importFile(
      server,
      importKsrg,
      await buildPdf([...otherRows, lastRow], align),
    );
    expect(summary.getCounts('KSRG brigades')).toMatchObject({
      updated: 1,
      unmatched: { count: 70 },
    });
  },
);

test('refuses a truncated PDF', async () => {
  const pdf = await buildPdf([['niżański', 'Nisko', 'OSP Nisko']], 'left');
  await expect(importFile(server, importKsrg, pdf.subarray(0, 2000))).rejects.toThrow(/truncated/);
});
