import { createWriteStream } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { OperatorError } from '../../../lib/errors.ts';
import { getFileFormat } from '../files/file-format.ts';
import { readTable } from '../files/table.ts';
import { toFileError } from '../files/text.ts';
import { withZipFiles } from '../files/zip.ts';

const COLUMNS = {
  voivodeship: /^woj$/,
  county: /^pow$/,
  gmina: /^gmi$/,
  type: /^rodz$/,
  name: /^nazwa$/,
};
/** Urban, rural and mixed gminas. Other types are their parts and the districts of cities. */
const GMINA_TYPES = ['1', '2', '3'];

const END_RECORD_SIGNATURE = 'PK\x05\x06';
const END_RECORD_LENGTH = 22;

/** Unit names by TERYT code: four digits for a county, six for a gmina. */
export type UnitNames = Map<string, string>;

/** The published archive is padded with zero bytes, which yauzl refuses. */
async function copyWithoutPadding(zipPath: string, workDirectory: string) {
  const archive = await readFile(zipPath);
  const copyPath = path.join(workDirectory, 'terc-without-padding.zip');
  await writeFile(
    copyPath,
    archive.subarray(0, archive.lastIndexOf(END_RECORD_SIGNATURE) + END_RECORD_LENGTH),
  );
  return copyPath;
}

async function extractCsv(zipPath: string, workDirectory: string) {
  const csvPath = path.join(workDirectory, 'terc.csv');
  await withZipFiles(
    await copyWithoutPadding(zipPath, workDirectory),
    /\.csv$/i,
    async ([file]) => {
      if (!file) throw new OperatorError(`${path.basename(zipPath)} contains no CSV file.`);
      await pipeline(await file.openStream(), createWriteStream(csvPath));
    },
  ).catch((error: unknown) => {
    throw toFileError(error, path.basename(zipPath), 'a zip archive');
  });
  return csvPath;
}

/** Reads TERC, the list of administrative units, from its zip archive or the CSV file in it. */
export async function readUnitNames(filePath: string, workDirectory: string): Promise<UnitNames> {
  const isZip = (await getFileFormat(filePath)) === 'zip';
  const records = await readTable(
    isZip ? await extractCsv(filePath, workDirectory) : filePath,
    {
      columns: COLUMNS,
      requiredFields: ['voivodeship', 'county', 'gmina', 'type', 'name'],
      description: 'WOJ, POW, GMI, RODZ and NAZWA',
    },
    {},
  );
  const names: UnitNames = new Map();
  for (const { values } of records) {
    const { voivodeship, county, gmina, type = '', name } = values;
    if (!name || (gmina && !GMINA_TYPES.includes(type))) continue;
    names.set([voivodeship, county, gmina].map((code) => code?.padStart(2, '0')).join(''), name);
  }
  return names;
}

export function getAreaNames(unitNames: UnitNames, terytCode = '') {
  const county = unitNames.get(terytCode.slice(0, 4));
  // A district, such as Wola in Warszawa, has a code of its own; its gmina and county are the city.
  const gmina =
    unitNames.get(terytCode.slice(0, 6)) ?? (/[89]$/.test(terytCode) ? county : undefined);
  return { gmina, county };
}
