import { getDistanceMeters } from '../../../lib/geometry.ts';
import { isSameGmina } from '../area-names.ts';
import { isSamePlace, parseStationName } from './station-name.ts';
import type { Station } from './station.ts';

const SAME_SITE_METERS = 100;
const SAME_NAME_METERS = 500;
/** For a position that was geocoded only to its street or locality. */
const APPROXIMATE_METERS = 8000;
/** At least `APPROXIMATE_METERS` in both directions, everywhere in Poland. */
const CELL_DEGREES = 0.13;

type Candidate = Pick<Station, 'name' | 'officialName' | 'kind' | 'gmina' | 'lat' | 'lng'> & {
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

/** Neighbouring gminas often have villages of one name. */
function hasOtherGmina(left: Candidate, right: Candidate) {
  return left.gmina !== null && right.gmina !== null && !isSameGmina(left.gmina, right.gmina);
}

function isDuplicate(left: Candidate, right: Candidate) {
  const distanceMeters = getDistanceMeters(left, right);
  if (left.isApproximate || right.isApproximate) {
    return (
      distanceMeters <= APPROXIMATE_METERS &&
      hasSameName(left, right) &&
      !hasOtherGmina(left, right)
    );
  }
  return (
    (distanceMeters <= SAME_SITE_METERS && isSameUnitOnSite(left, right)) ||
    (distanceMeters <= SAME_NAME_METERS && hasSameName(left, right))
  );
}

function getCell({ lat, lng }: Candidate) {
  return { row: Math.floor(lat / CELL_DEGREES), column: Math.floor(lng / CELL_DEGREES) };
}

/** A grid of stations, so that each is compared only with its neighbours. */
export class DuplicateIndex<Match extends Candidate> {
  private readonly cells = new Map<string, Match[]>();

  add(station: Match) {
    const { row, column } = getCell(station);
    this.cells.set(`${row},${column}`, [...this.getStations(row, column), station]);
  }

  /** Returns the nearest added station that is the same as `station`. */
  findDuplicate(station: Candidate): Match | undefined {
    const { row, column } = getCell(station);
    const getDistance = (other: Match) => getDistanceMeters(station, other);
    return [row - 1, row, row + 1]
      .flatMap((y) => [column - 1, column, column + 1].flatMap((x) => this.getStations(y, x)))
      .filter((other) => isDuplicate(station, other))
      .sort((left, right) => getDistance(left) - getDistance(right))[0];
  }

  private getStations(row: number, column: number) {
    return this.cells.get(`${row},${column}`) ?? [];
  }
}
