import type { brigades } from '../../brigades/tables.ts';
import { findNominative, formatShortName, parseService, parseStationName } from './station-name.ts';
import type { Surroundings } from './surroundings.ts';

const MIN_FOUNDED_YEAR = 1700;

/** One object of a source. Tables are mapped to OSM tags, with `gmina` and `county` added. */
export interface StationRecord {
  /** Such as `osm:way/123`. */
  sourceId: string;
  tags: Record<string, string | undefined>;
  lat: number;
  lng: number;
  /** The position is only that of the street or the locality. */
  isApproximate?: boolean;
}

type Brigade = typeof brigades.$inferSelect;

/** The brigade's main source record sets these. */
export const IDENTITY_FIELDS = ['name', 'officialName', 'kind', 'lat', 'lng'] as const;
/** Any source that states one of these sets it. */
export const DETAIL_FIELDS = [
  'inRescueSystem',
  'foundedYear',
  'address',
  'locality',
  'gmina',
  'county',
  'phone',
  'email',
] as const;

export type StationFields = Pick<
  Brigade,
  (typeof IDENTITY_FIELDS)[number] | (typeof DETAIL_FIELDS)[number]
>;

export interface Station extends StationFields {
  sourceId: string;
  isApproximate: boolean;
}

const getFirstValue = (list?: string) => list?.split(';')[0]?.trim() || null;

function parseFoundedYear(startDate?: string) {
  const year = Number(startDate?.match(/\b(?:1\d|20)\d{2}\b/)?.[0]);
  return year >= MIN_FOUNDED_YEAR ? year : null;
}

function formatAddress({ tags }: StationRecord) {
  const locality = tags['addr:city'] ?? tags['addr:place'];
  const street = tags['addr:street'] ?? tags['addr:place'] ?? locality;
  if (!tags['addr:street'] && !(street && tags['addr:housenumber'])) return null;
  const firstLine = [street, tags['addr:housenumber']].filter(Boolean).join(' ');
  const secondLine = [tags['addr:postcode'], locality].filter(Boolean).join(' ');
  return secondLine && secondLine !== street ? `${firstLine}, ${secondLine}` : firstLine;
}

function getRescueSystemMembership(service: string | undefined, ksrgTag?: string) {
  if (service === 'state' || ksrgTag === 'yes') return true;
  return ksrgTag === 'no' ? false : null;
}

export function describeStation(record: StationRecord, surroundings: Surroundings): Station {
  const { tags } = record;
  const sourceName = tags.name ?? tags.official_name ?? tags.short_name ?? '';
  const parsedName = parseStationName(sourceName);
  const service = parsedName.service ?? parseService(tags.operator ?? '');
  const addressLocalities = [tags['addr:city'], tags['addr:place']].flatMap((name) => name ?? []);
  const localities = [...addressLocalities, ...surroundings.localities];
  const locality =
    findNominative(parsedName.place, localities) ?? addressLocalities[0] ?? surroundings.locality;

  const abbreviation = parsedName.abbreviation ?? (service === 'state' ? 'JRG' : undefined);
  // Such as "Lotniskowa Służba Ratowniczo-Gaśnicza", which is neither an OSP nor a JRG.
  const isProperName =
    !abbreviation && parsedName.place !== '' && sourceName.startsWith(parsedName.place);
  const derivedName =
    isProperName || service === 'professional'
      ? sourceName || `Straż Pożarna ${locality ?? ''}`.trim()
      : formatShortName({ ...parsedName, abbreviation }, localities, locality ?? undefined);
  const hasShortName = tags.short_name && parseStationName(tags.short_name).place !== '';
  const isNamed = parsedName.place !== '' || parsedName.nickname || parsedName.number;

  return {
    sourceId: record.sourceId,
    isApproximate: record.isApproximate ?? false,
    name: (hasShortName && tags.short_name) || derivedName,
    officialName: tags.official_name ?? (isNamed ? sourceName : null),
    kind: service === 'state' || service === 'professional' ? 'PSP' : 'OSP',
    lat: record.lat,
    lng: record.lng,
    inRescueSystem: getRescueSystemMembership(service, tags.ksrg),
    foundedYear: parseFoundedYear(tags.start_date),
    address: formatAddress(record),
    locality,
    gmina: surroundings.gmina ?? tags.gmina ?? null,
    county: surroundings.county ?? tags.county ?? null,
    phone: getFirstValue(tags.phone ?? tags['contact:phone']),
    email: getFirstValue(tags.email ?? tags['contact:email']),
  };
}
