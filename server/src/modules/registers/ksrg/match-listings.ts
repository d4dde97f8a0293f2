import type { brigades } from '../../brigades/tables.ts';
import { getNameKey } from '../../search/query/words.ts';
import { isCompatibleCounty, isSameGmina, normalizeGminaName } from '../area-names.ts';
import { parseNames } from '../stations/duplicates.ts';
import { isSamePlace, parseStationName, type StationName } from '../stations/station-name.ts';
import { isNearVoivodeship } from './voivodeships.ts';

/** One row of the KSRG list. */
export interface Listing {
  location: string;
  name: string;
  gmina: string;
  county?: string;
  voivodeship?: string;
}

export type Candidate = Pick<
  typeof brigades.$inferSelect,
  'id' | 'name' | 'officialName' | 'gmina' | 'county' | 'lat' | 'lng'
> & {
  /** The keys of the row that the station matched in an earlier list. */
  areaKey: string | null;
  nameKey: string | null;
};

export interface ListingMatch {
  listing: Listing;
  /** Exactly one, unless `failure` is set. */
  candidates: Candidate[];
  failure?: string;
}

/** Inflection keeps the first two consonants of nearly every name. */
function getIndexKey({ placeWords }: StationName) {
  return placeWords
    .join('')
    .replace(/[^a-z]|[aeiouy]/g, '')
    .slice(0, 2);
}

export function getAreaKey({ voivodeship = '', county = '', gmina }: Listing) {
  return [voivodeship, county, normalizeGminaName(gmina)].map(getNameKey).join('/');
}

function indexByName(stations: Candidate[]) {
  const index = new Map<string, { station: Candidate; name: StationName }[]>();
  for (const station of stations) {
    for (const name of parseNames(station)) {
      const entries = index.get(getIndexKey(name)) ?? [];
      entries.push({ station, name });
      index.set(getIndexKey(name), entries);
    }
  }
  return index;
}

function isInArea(station: Candidate, { gmina, county, voivodeship }: Listing) {
  return (
    (!station.gmina || isSameGmina(station.gmina, gmina)) &&
    (!station.county || !county || isCompatibleCounty(station.county, county)) &&
    (!voivodeship || isNearVoivodeship(station, voivodeship))
  );
}

function findCandidates(listing: Listing, index: ReturnType<typeof indexByName>) {
  const listedName = parseStationName(listing.name);
  const namesakes = (index.get(getIndexKey(listedName)) ?? [])
    .filter(({ name }) => name.number === listedName.number && isSamePlace(name, listedName))
    .map(({ station }) => station);
  const possibleStations = [...new Set(namesakes)].filter((station) => isInArea(station, listing));
  const confirmedStations = possibleStations.filter(({ gmina }) => gmina);
  return confirmedStations.length > 0 ? confirmedStations : possibleStations;
}

/** A station that was renamed since an earlier list is recognised by the row that it matched. */
function findEarlierMatches(listing: Listing, stations: Candidate[]) {
  const [areaKey, nameKey] = [getAreaKey(listing), getNameKey(listing.name)];
  return stations.filter((station) => station.nameKey === nameKey && station.areaKey === areaKey);
}

function toMatch(listing: Listing, candidates: Candidate[]): ListingMatch {
  if (candidates.length === 1) return { listing, candidates };
  const failure =
    candidates.length === 0
      ? 'no station of this name in this gmina'
      : 'ambiguous: several stations fit the row';
  return { listing, candidates, failure };
}

/** A row matches only if one station fits it, and no row of another gmina fits that station. */
export function matchListings(listings: Listing[], stations: Candidate[]): ListingMatch[] {
  const index = indexByName(stations);
  const matches = listings.map((listing) => {
    const candidates = findCandidates(listing, index);
    return toMatch(
      listing,
      candidates.length > 0 ? candidates : findEarlierMatches(listing, stations),
    );
  });
  const areaKeys = new Map<Candidate, Set<string>>();
  for (const { listing, candidates } of matches) {
    for (const station of candidates) {
      areaKeys.set(station, (areaKeys.get(station) ?? new Set()).add(getAreaKey(listing)));
    }
  }
  return matches.map((match) => {
    const isContested = match.candidates.some((station) => areaKeys.get(station)?.size !== 1);
    return isContested && !match.failure
      ? { ...match, failure: 'ambiguous: rows of several gminas fit one station' }
      : match;
  });
}
