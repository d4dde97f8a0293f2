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

const YES_PATTERN = /^(tak|t|yes|y|true|prawda|1|x)$/i;
const NO_PATTERN = /^(nie|n|no|false|fałsz|0)$/i;
const POSTCODE_PATTERN = /(\d{2}-\d{3})\s*([^,]*)/;

/** Returns null if the row has coordinates that cannot be read. */
function parsePosition({ lat, lng, coordinates }: Values) {
  const text = coordinates ?? [lat, lng].filter(Boolean).join(' ');
  if (!text) return undefined;
  // A spreadsheet drops trailing zeros, which the search's parser requires.
  const padDecimals = (value = '') => Number(value.replace(',', '.')).toFixed(7);
  return (
    parseCoordinates(`${padDecimals(lat)} ${padDecimals(lng)}`) ?? parseCoordinates(text) ?? null
  );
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
    start_date: values.foundedYear,
    ksrg: parseRescueSystemTag(values.inRescueSystem),
  };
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
  const isStation = (values: Values) => values.name && parseService(getFullName(values));
  if (records.filter(({ values }) => isStation(values)).length < records.length / 2) {
    throw new OperatorError(
      'Most rows do not name a fire brigade. Start names with OSP or JRG, or add a column "Rodzaj" with OSP or PSP.',
    );
  }
  return records.flatMap(({ location, values }) => {
    const row = `${location}: ${values.name ?? 'no name'}`;
    const position = parsePosition(values);
    if (!isStation(values)) counts.skipped.add('the row does not name a fire brigade', row);
    else if (position === null)
      counts.skipped.add('the coordinates are not degrees in Poland', row);
    else return { location, id: values.id, tags: toTags(values), position };
    return [];
  });
}
