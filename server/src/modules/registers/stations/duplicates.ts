import { getDistanceMeters } from '../../search/geometry.ts';
import { isSamePlace, parseStationName } from './station-name.ts';
import type { Station } from './station.ts';

const SAME_SITE_METERS = 100;
const SAME_NAME_METERS = 500;
/** For a position that was geocoded only to its street or locality. */
const APPROXIMATE_METERS = 8000;
const MAX_LATITUDE_DELTA = APPROXIMATE_METERS / 111_000;

type Candidate = Pick<Station, 'name' | 'officialName' | 'kind' | 'lat' | 'lng'> & {
  isApproximate: boolean;
};

export function parseNames({ name, officialName }: Pick<Station, 'name' | 'officialName'>) {
  return [name, officialName].flatMap((text) => (text ? parseStationName(text) : []));
}

function hasSameName(left: Candidate, right: Candidate) {
  if (left.kind !== right.kind) return false;
  return parseNames(left).some((leftName) =>
    parseNames(right).some(
      (rightName) =>
        leftName.abbreviation === rightName.abbreviation &&
        leftName.number === rightName.number &&
        isSamePlace(leftName, rightName),
    ),
  );
}

/** An OSP and a JRG, or two JRGs, can share a site. A JRG and its headquarters are one station. */
function isSameUnitOnSite(left: Candidate, right: Candidate) {
  const leftName = parseStationName(left.officialName ?? '');
  const rightName = parseStationName(right.officialName ?? '');
  if (!leftName.service || !rightName.service) return true;
  if (leftName.service !== rightName.service) return false;
  if (leftName.service === 'volunteer') return !leftName.place || !rightName.place;
  return !leftName.number || !rightName.number || leftName.number === rightName.number;
}

function isDuplicate(left: Candidate, right: Candidate) {
  const distanceMeters = getDistanceMeters(left, right);
  if (left.isApproximate || right.isApproximate) {
    return distanceMeters <= APPROXIMATE_METERS && hasSameName(left, right);
  }
  return (
    (distanceMeters <= SAME_SITE_METERS && isSameUnitOnSite(left, right)) ||
    (distanceMeters <= SAME_NAME_METERS && hasSameName(left, right))
  );
}

/** Returns the nearest of `candidates` that is the same station as `station`. */
export function findDuplicate<Match extends Candidate>(station: Candidate, candidates: Match[]) {
  return candidates
    .filter((other) => Math.abs(other.lat - station.lat) < MAX_LATITUDE_DELTA)
    .filter((other) => isDuplicate(station, other))
    .sort((left, right) => getDistanceMeters(station, left) - getDistanceMeters(station, right))[0];
}
