import { sql } from 'drizzle-orm';
import type { Database, Executor } from '../../database/client.ts';
import { buildBoxAround, buildDistanceMeters, getDistanceMeters } from '../../lib/geometry.ts';
import type { Position } from '../../lib/schemas.ts';
import { withIndexScans } from './index-scans.ts';
import {
  findNearestLocality,
  formatPlaceLabel,
  type Place,
  PLACE_COLUMNS,
  toPlaceResult,
} from './places.ts';
import { findRoadPosition } from './road-positions.ts';
import type { SearchResult } from './schemas.ts';

const MAX_ADDRESS_DISTANCE_METERS = 150;
const MAX_EXACT_DISTANCE_METERS = 40;

async function findNearestAddress(
  executor: Executor,
  position: Position,
): Promise<SearchResult | undefined> {
  const { rows } = await executor.execute<Place & { house: Position & { number: string } }>(sql`
    select ${PLACE_COLUMNS}, house
    from search_places, lateral (
      select json_build_object('number', house_number, 'lat', lat, 'lng', lng) as house,
        ${buildDistanceMeters(position)} as distance
      from search_house_numbers where place_id = search_places.id
      order by distance limit 1
    ) as nearest
    where extent && ${buildBoxAround(position, MAX_ADDRESS_DISTANCE_METERS)}
      and distance <= ${MAX_ADDRESS_DISTANCE_METERS}
    order by distance limit 1`);
  const [place] = rows;
  if (!place) return undefined;
  return {
    ...toPlaceResult(place),
    kind: 'address',
    label: formatPlaceLabel(place, place.house.number),
    lat: place.house.lat,
    lng: place.house.lng,
    approximate: getDistanceMeters(position, place.house) > MAX_EXACT_DISTANCE_METERS,
  };
}

/** Describes a pin by the house under it, its road position, a nearby house or its locality. */
export function reverseGeocode(database: Database, position: Position) {
  return withIndexScans(database, async (executor) => {
    const address = await findNearestAddress(executor, position);
    if (address && !address.approximate) return address;
    const result = (await findRoadPosition(executor, position)) ?? address;
    if (result) return result;
    const locality = await findNearestLocality(executor, position);
    return locality && { ...toPlaceResult(locality), approximate: true };
  });
}
