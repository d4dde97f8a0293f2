import { sql } from 'drizzle-orm';
import type { Executor } from '../../database/client.ts';
import { formatPlaceLabel, type Place, toPlaceResult } from './places.ts';
import type { SearchResult } from './schemas.ts';
import type { searchHouseNumbers } from './tables.ts';

type House = typeof searchHouseNumbers.$inferSelect;

export interface AddressRequest {
  place: Place;
  houseNumber?: string;
}

/** Returns, for each request, the houses with its ordinal and the two before and after it. */
async function listAdjacentHouses(executor: Executor, requests: AddressRequest[]) {
  const targets = requests.flatMap(({ place, houseNumber }) =>
    houseNumber ? { place_id: place.id, ordinal: parseInt(houseNumber) } : [],
  );
  if (targets.length === 0) return [];
  const placeHouses = sql`select * from search_house_numbers where place_id = target.place_id`;
  const { rows } = await executor.execute<House>(sql`
    select house.place_id as "placeId", house.ordinal, house_number as "houseNumber", lat, lng
    from json_to_recordset(${JSON.stringify(targets)}) as target (place_id int, ordinal int),
    lateral (
      (${placeHouses} and ordinal = target.ordinal)
      union all (${placeHouses} and ordinal < target.ordinal order by ordinal desc limit 2)
      union all (${placeHouses} and ordinal > target.ordinal order by ordinal limit 2)
    ) as house`);
  return rows;
}

/** "5/3" may be apartment 3 of house 5, and "5" may be the double house "5/7". */
function findExactHouse(houses: House[], houseNumber: string) {
  const getBuildingNumber = (text: string) => text.split('/')[0];
  return (
    houses.find((house) => house.houseNumber === houseNumber) ??
    houses.find((house) => house.houseNumber === getBuildingNumber(houseNumber)) ??
    houses.find((house) => getBuildingNumber(house.houseNumber) === houseNumber)
  );
}

/** On a street, numbers of the other parity are on the opposite side and advance at another rate. */
function findClosestHouse(houses: House[], { kind }: Place, houseNumber: string) {
  const getCost = ({ ordinal }: House) => {
    const difference = Math.abs(ordinal - parseInt(houseNumber));
    return kind === 'street' && difference % 2 === 1 ? difference + 2 : difference;
  };
  return houses.toSorted((left, right) => getCost(left) - getCost(right))[0];
}

function toAddressResult({ place, houseNumber }: AddressRequest, houses: House[]): SearchResult {
  if (!houseNumber) return toPlaceResult(place);
  const exactHouse = findExactHouse(houses, houseNumber);
  const { lat, lng } = exactHouse ?? findClosestHouse(houses, place, houseNumber) ?? place;
  return {
    ...toPlaceResult(place),
    kind: 'address',
    label: formatPlaceLabel(place, houseNumber),
    lat,
    lng,
    approximate: !exactHouse,
  };
}

/** Adds its result to each request. A missing number is approximated within the same place. */
export async function resolveAddresses<Request extends AddressRequest>(
  executor: Executor,
  requests: Request[],
) {
  const houses = await listAdjacentHouses(executor, requests);
  return requests.map((request) => {
    const placeHouses = houses.filter((house) => house.placeId === request.place.id);
    return {
      ...request,
      hasHouses: placeHouses.length > 0,
      result: toAddressResult(request, placeHouses),
    };
  });
}
