import { sql } from 'drizzle-orm';
import type { Executor } from '../../../database/client.ts';
import { normalizeValue } from '../files/normalize-value.ts';
import { getGridPosition, type GmlFeature } from './parse-gml.ts';
import { getAreaNames, type UnitNames } from './terc.ts';

const UNKNOWN_POSTCODE = '00-000';

/** In the 2021 schema an address links to its locality and street, which may come later in the file. */
export const createStagedFeatures = sql`
  create temporary table staged_features (
    file_index int, type text, gml_id text, id text, locality text, street text, house_number text,
    postcode text, gmina text, county text, locality_link text, street_link text,
    is_retired boolean, easting float8, northing float8
  ) on commit drop`;

export function toStagedRow(feature: GmlFeature, fileIndex: number, unitNames: UnitNames) {
  const getText = (name: string) => normalizeValue(feature.texts.get(name)?.[0] ?? '');
  const getStreet = (name: string) => getText(name)?.replace(/^(?:ul\.\s*|ulica\s+)/i, '');
  const { type, gmlId, links } = feature;
  const row = { file_index: fileIndex, type, gml_id: gmlId };
  if (type === 'street') return { ...row, street: getStreet('nazwaPelna') };
  if (type === 'locality') {
    return {
      ...row,
      locality: getText('nazwa'),
      ...getAreaNames(unitNames, getText('TERYTGminy')),
    };
  }
  // The element's name is misspelt in the schema. Its values run from the country to the gmina.
  const [, , county, gmina] = feature.texts.get('jednostkaAdmnistracyjna') ?? [];
  const postcode = getText('kodPocztowy');
  return {
    ...row,
    ...getGridPosition(feature),
    id: getText('lokalnyId') ?? gmlId,
    locality: getText('miejscowosc'),
    street: getStreet('ulica'),
    house_number: getText('numerPorzadkowy'),
    postcode: postcode === UNKNOWN_POSTCODE ? undefined : postcode,
    gmina,
    county,
    locality_link: links.get('miejscowosc'),
    street_link: links.get('ulica2'),
    is_retired: feature.texts.has('koniecWersjiObiektu'),
  };
}

export type StagedRow = ReturnType<typeof toStagedRow>;

export async function insertStagedRows(executor: Executor, rows: StagedRow[]) {
  await executor.execute(sql`
    insert into staged_features
    select * from json_populate_recordset(null::staged_features, ${JSON.stringify(rows)})`);
}
