import { sql } from 'drizzle-orm';
import type { Executor } from '../../database/client.ts';
import { buildPoint } from '../../lib/geometry.ts';
import type { Position } from '../../lib/schemas.ts';
import type { SearchResult } from './schemas.ts';
import type { searchPlaces } from './tables.ts';

export type Place = Omit<
  typeof searchPlaces.$inferSelect,
  'extent' | 'importance' | 'parentWords' | 'namePrefixes' | 'prefixes'
>;

/** Selects a `Place` from `search_places`. */
export const PLACE_COLUMNS = sql`id, kind, locality_id as "localityId", name, locality, gmina,
  county, lat, lng, name_words as "nameWords"`;

/** Omits a unit that only repeats the name before it, as in a city with county rights. */
export function formatArea({
  locality,
  gmina,
  county,
}: Pick<Place, 'locality' | 'gmina' | 'county'>) {
  const parts = [
    gmina && gmina !== locality && `gm. ${gmina}`,
    county && county !== gmina && county !== locality && `pow. ${county}`,
  ];
  return parts.filter(Boolean).join(', ') || null;
}

export function formatPlaceLabel(place: Place, houseNumber?: string) {
  const name = houseNumber ? `${place.name} ${houseNumber}` : place.name;
  return place.kind === 'street' && place.locality ? `${name}, ${place.locality}` : name;
}

export function toPlaceResult(place: Place): SearchResult {
  return {
    kind: place.kind,
    label: formatPlaceLabel(place),
    detail: formatArea(place),
    lat: place.lat,
    lng: place.lng,
    approximate: false,
    brigadeId: null,
  };
}

/** Returns the locality of the nearest place, if one is within about 5 km. */
export async function findNearestLocality(executor: Executor, position: Position) {
  const point = buildPoint(position);
  const { rows } = await executor.execute<Place>(sql`
    select ${PLACE_COLUMNS} from search_places
    where id = (
      select locality_id from search_places
      where ST_DWithin(extent, ${point}, 0.05)
      order by ST_Distance(extent, ${point}), ST_Distance(ST_Centroid(extent), ${point})
      limit 1
    )`);
  return rows[0];
}
