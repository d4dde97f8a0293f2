import { DETAIL_FIELDS, IDENTITY_FIELDS, type Station, type StationFields } from './station.ts';
import { parseService } from './station-name.ts';

export interface StoredBrigade extends StationFields {
  /** Undefined until a new brigade is inserted. */
  id?: string;
  registryId: string;
  isApproximate: boolean;
  /** The fields that the brigade edited or that the KSRG list set. */
  lockedFields: string[];
}

const isOsmSource = (sourceId: string) => sourceId.startsWith('osm:');

/** A named record beats an unnamed one, then OSM, with its surveyed positions, beats a table. */
export function getSourceRank(sourceId: string, officialName: string | null) {
  const nameRank = officialName === null ? 0 : 1 + Number(parseService(officialName) !== undefined);
  return nameRank * 2 + Number(isOsmSource(sourceId));
}

/** Two OSM records of equal rank occur when a mapper replaces the node by a building. */
function isMainSource(brigade: StoredBrigade, bestStation: Station, stations: Station[]) {
  if (stations.some(({ sourceId }) => sourceId === brigade.registryId)) return true;
  const rank = getSourceRank(bestStation.sourceId, bestStation.officialName);
  const storedRank = getSourceRank(brigade.registryId, brigade.officialName);
  return rank > storedRank || (rank === storedRank && isOsmSource(bestStation.sourceId));
}

function getStatedValue(stations: Station[], field: keyof StationFields) {
  return stations.find((station) => station[field] !== null)?.[field];
}

/**
 * Returns the values of `brigade` that its `stations`, sorted by descending rank, change. A source
 * that does not state a fact never erases it.
 */
export function getChangedFields(brigade: StoredBrigade, stations: [Station, ...Station[]]) {
  const [bestStation] = stations;
  const isMain = isMainSource(brigade, bestStation, stations);
  const isUpdatable = (field: keyof StationFields) => {
    if (brigade.lockedFields.includes(field)) return false;
    if (field === 'lat' || field === 'lng') {
      return !bestStation.isApproximate && (isMain || brigade.isApproximate);
    }
    // Secondary sources spell these differently, and would overwrite each other on every import.
    const isDescriptive = ['address', 'locality', 'gmina', 'county'].includes(field);
    if (isDescriptive) return isMain || brigade[field] === null;
    return isMain || DETAIL_FIELDS.some((detailField) => detailField === field);
  };
  const entries = [...IDENTITY_FIELDS, ...DETAIL_FIELDS]
    .filter(isUpdatable)
    .map((field) => [field, getStatedValue(stations, field)] as const)
    .filter(([field, value]) => value !== undefined && value !== brigade[field]);
  const changes: Partial<StationFields & { registryId: string }> = Object.fromEntries(entries);
  if (isMain && bestStation.sourceId !== brigade.registryId) {
    changes.registryId = bestStation.sourceId;
  }
  return changes;
}
