import { OperatorError } from '../../../lib/errors.ts';
import type { RowCounts } from '../../imports/summary.ts';
import { parseCoordinates } from '../../search/query/parse-coordinates.ts';
import { normalizeCountyName, normalizeGminaName } from '../area-names.ts';
import { readTable, type TableRecord } from '../files/table.ts';
import type { TextOptions } from '../files/text.ts';
import type { SourceStation } from './source-station.ts';
import { parseService } from './station-name.ts';

const COLUMNS = {
  id: /^(osm )?id$/,
  name: /^((pelna )?nazwa( jednostki.*| jop| osp| komendy| podmiotu)?|jednostka|name)$/,
  shortName: /^(nazwa skrocona|skrot|short ?name)$/,
  kind: /^((typ|rodzaj)( jednostki)?|kind|type)$/,
  lat: /^(lat|latitude|szerokosc( geo.*)?|szer( geo.*)?|y)$/,
  lng: /^(lng|lon|long|longitude|dlugosc( geo.*)?|dl( geo.*)?|x)$/,
  coordinates: /^(wspolrzedne.*|gps|coordinates)$/,
  city: /^(miejscowosc|miasto|(addr )?city|locality)$/,
  street: /^(ulica( i (nr|numer).*)?|adres|address|(addr )?street)$/,
  houseNumber: /^((nr|numer) (domu|budynku|porzadkowy)|(addr )?house ?number)$/,
  postcode: /^(kod( pocztowy)?|(addr )?post ?code)$/,
  gmina: /^gmina$/,
  county: /^(powiat|county)$/,
  phone: /^(((nr|numer) )?tel(efonu?)?|phone)$/,
  email: /^(adres )?e? ?mail$/,
  foundedYear: /^((rok|data) (zalozenia|powstania)|founded ?(year)?|start date)$/,
  inRescueSystem: /^((w )?ksrg|in ?rescue ?system)$/,
};
type Values = TableRecord<keyof typeof COLUMNS>['values'];

const YES_PATTERN = /^(tak|t|yes|y|true|prawda|1|x)\.?$/i;
const NO_PATTERN = /^(nie|n|no|false|fałsz|0)\.?$/i;
const POSTCODE_PATTERN = /(\d{2}-\d{3})\s*([^,]*)/;

function parsePosition({ lat, lng, coordinates }: Values) {
  const text = coordinates ?? [lat, lng].filter(Boolean).join(' ');

  // A spreadsheet drops trailing zeros, which the search's parser requires.
  const padDecimals = (value = '') => Number(value.replace(',', '.')).toFixed(7);
  return parseCoordinates(`${padDecimals(lat)} ${padDecimals(lng)}`) ?? parseCoordinates(text);
}

function parseRescueSystemTag(value = '') {
  if (YES_PATTERN.test(value)) return 'yes';
  return NO_PATTERN.test(value) ? 'no' : undefined;
}

/** One column can hold the whole address: "ul. Polna 5, 37-416 Turbia". */
function parseAddressTags({ street = '', city, houseNumber, postcode }: Values) {
  const [, embeddedPostcode, embeddedCity] = street.match(POSTCODE_PATTERN) ?? [];
  const [firstLine = '', secondLine] = street
    .replace(POSTCODE_PATTERN, '')
    .split(',')
    .filter((line) => line.trim());
  const [, name = firstLine, number] = houseNumber
    ? []
    : (firstLine.trim().match(/^(.*?)\s*(\d+ ?\p{L}?(?:\/\d+\p{L}?)?)$/u) ?? []);
  return {
    'addr:street': name.trim().replace(/^ul(\.\s*|ica\s+|\s+)/i, '') || undefined,
    'addr:housenumber': houseNumber ?? number,
    'addr:postcode': postcode ?? embeddedPostcode,
    'addr:city': city ?? (embeddedCity || secondLine)?.trim(),
  };
}

/** A name such as "Turbia" needs its kind in front. */
function getFullName({ name = '', kind = '' }: Values) {
  return parseService(name) ? name : `${kind} ${name}`.trim();
}

function toTags(values: Values): SourceStation['tags'] {
  return {
    ...parseAddressTags(values),
    name: getFullName(values),
    short_name: values.shortName,
    gmina: values.gmina && normalizeGminaName(values.gmina),
    county: values.county && normalizeCountyName(values.county),
    phone: values.phone,
    email: values.email,
    // A spreadsheet may format a year with a thousands separator.
    start_date: values.foundedYear?.replace(/^(\d)[ .,](\d{3})$/, '$1$2'),
    ksrg: parseRescueSystemTag(values.inRescueSystem),
  };
}

const isStation = (values: Values) => values.name && parseService(getFullName(values));

function findProblem(values: Values) {
  const { lat, lng, coordinates, inRescueSystem } = values;
  if (!isStation(values)) return 'the row does not name a fire brigade';
  if ((lat ?? lng ?? coordinates) && !parsePosition(values)) {
    return 'the coordinates are not degrees in Poland';
  }
  if (inRescueSystem && !parseRescueSystemTag(inRescueSystem)) {
    return 'the KSRG column is neither "tak" nor "nie"';
  }
  return undefined;
}

export async function readTableStations(
  filePath: string,
  options: TextOptions,
  counts: RowCounts,
): Promise<SourceStation[]> {
  const records = await readTable(
    filePath,
    {
      columns: COLUMNS,
      requiredFields: ['name'],
      description: '"Nazwa" or "name", and coordinates or an address',
    },
    options,
  );
  if (records.filter(({ values }) => isStation(values)).length < records.length / 2) {
    throw new OperatorError(
      'Most rows do not name a fire brigade. Start names with OSP or JRG, or add a column "Rodzaj" with OSP or PSP.',
    );
  }
  return records.flatMap(({ location, values }) => {
    const problem = findProblem(values);
    if (!problem) {
      return { location, id: values.id, tags: toTags(values), position: parsePosition(values) };
    }
    counts.skipped.add(problem, `${location}: ${values.name ?? 'no name'}`);
    return [];
  });
}
