import { strToU8, zipSync } from 'fflate';
import { beforeEach, expect, test } from 'vitest';
import {
  type AddressImportOptions,
  importAddresses,
} from '../../src/modules/registers/import-addresses.ts';
import { registerAddresses } from '../../src/modules/registers/tables.ts';
import { useTestServer } from '../support/test-server.ts';
import { buildAddress2012, buildAddress2021, buildGml, EXPECTED_POSITION } from './gml.ts';
import { importFile, saveFile } from './import-file.ts';

const TERC = '\ufeffWOJ;POW;GMI;RODZ;NAZWA\n10;04;;;łęczycki\n10;04;04;3;Grabów\n';
const EXPECTED_ADDRESS = {
  locality: 'Łąkie',
  street: 'Polna',
  houseNumber: '2',
  lat: expect.closeTo(EXPECTED_POSITION.lat, 5),
  lng: expect.closeTo(EXPECTED_POSITION.lng, 5),
};

const server = useTestServer();
const importGml = (content: string | Buffer, options?: AddressImportOptions) =>
  importFile(server, (context) => importAddresses(context, options), content);
const listAddresses = () =>
  server.database.select().from(registerAddresses).orderBy(registerAddresses.id);

function buildZip(files: Record<string, string>) {
  const entries = Object.entries(files).map(([name, text]) => [name, strToU8(text)]);
  return Buffer.from(zipSync(Object.fromEntries(entries)));
}

beforeEach(async () => {
  await server.database.delete(registerAddresses);
});

test.each(['short', 'urn', 'absent'] as const)(
  'reads the axis order from the %s srsName',
  async (srsForm) => {
    await importGml(buildGml(buildAddress2012('2', { srsForm })));
    expect(await listAddresses()).toMatchObject([EXPECTED_ADDRESS]);
  },
);

test('resolves the links of the 2021 schema', async () => {
  await importGml(buildGml(buildAddress2021('2')));
  expect(await listAddresses()).toMatchObject([{ ...EXPECTED_ADDRESS, gmina: null }]);
});

test('takes the names of gminas from a padded TERC archive', async () => {
  const archive = Buffer.concat([buildZip({ 'TERC.csv': TERC }), Buffer.alloc(1000)]);
  await importGml(buildGml(buildAddress2021('2')), {
    terc: await saveFile(server, archive, 'terc.zip'),
  });
  expect(await listAddresses()).toMatchObject([{ gmina: 'Grabów', county: 'łęczycki' }]);
});

test('an archive with an address in both schemas adds it once', async () => {
  const files = {
    'old.xml': buildGml(buildAddress2012('2')),
    'new.gml': buildGml(buildAddress2021('2')),
  };
  await importGml(buildZip(files));
  expect(await listAddresses()).toMatchObject([{ ...EXPECTED_ADDRESS, gmina: 'Grabów' }]);
});

test('an imported address can be searched', async () => {
  await importGml(buildGml(buildAddress2012('2')));
  const response = await server.request(null, 'GET', '/search?q=lakie+polna+2');
  expect(response.json().items).toMatchObject([{ label: 'Polna 2, Łąkie', approximate: false }]);
});

test('a newer file removes absent addresses only in the localities that it covers', async () => {
  const otherVillage = buildAddress2012('1', { locality: 'Borki' });
  await importGml(buildGml(buildAddress2012('2'), buildAddress2012('3'), otherVillage));
  const summary = await importGml(buildGml(buildAddress2012('2'), buildAddress2012('4')));
  expect(summary.getCounts('addresses')).toMatchObject({ added: 1, unchanged: 1, removed: 1 });
});

test('reports an address without a number', async () => {
  const summary = await importGml(buildGml(buildAddress2012('2'), buildAddress2012('')));
  expect(summary.format()).toContain('1 skipped: no identifier or house number');
});

test.each([
  ['truncated GML', buildGml(buildAddress2012('3')).slice(0, -10), /truncated or is not GML/],
  [
    'a truncated archive',
    buildZip({ 'a.gml': buildGml() }).subarray(0, -30),
    /truncated or is not a zip/,
  ],
  ['other XML', '<teryt/>', /no usable PRG address/],
  [
    'another coordinate system',
    buildGml(buildAddress2012('3').replace('2180', '4326')),
    /Only EPSG:2180/,
  ],
])('refuses %s and keeps the stored addresses', async (_, content, message) => {
  await importGml(buildGml(buildAddress2012('2')));
  await expect(importGml(content)).rejects.toThrow(message);
  expect(await listAddresses()).toMatchObject([EXPECTED_ADDRESS]);
});
