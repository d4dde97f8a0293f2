import { sql } from 'drizzle-orm';
import type { Executor } from '../../../database/client.ts';
import { resolveAddresses } from '../../search/house-numbers.ts';
import { type Place, PLACE_COLUMNS } from '../../search/places.ts';
import { OPTIONAL_STREET_WORDS } from '../../search/query/optional-words.ts';
import { splitWords } from '../../search/query/words.ts';
import { buildTextArray } from '../../search/text-array.ts';
import { isCompatibleCounty, isSameGmina } from '../area-names.ts';
import { parseStationName } from './station-name.ts';
import type { StationRecord } from './station.ts';

type Tags = StationRecord['tags'];
type Geocoding = Pick<StationRecord, 'lat' | 'lng' | 'isApproximate'> | { failure: string };

async function findLocalities(executor: Executor, words: string[], { gmina, county }: Tags) {
  const { rows } = await executor.execute<Place>(sql`
    select ${PLACE_COLUMNS} from search_places
    where kind = 'locality' and name_words = ${buildTextArray(words)}`);
  return rows.filter(
    (place) =>
      !(gmina && place.gmina && !isSameGmina(gmina, place.gmina)) &&
      !(county && place.county && !isCompatibleCounty(county, place.county)),
  );
}

/** Returns the best matching street of each locality that has one. */
async function findStreets(executor: Executor, localities: Place[], streetWords: string[]) {
  const requiredWords = streetWords.filter(
    (word, index) =>
      index === streetWords.length - 1 ||
      !(OPTIONAL_STREET_WORDS.has(word) || /^[a-z]$/.test(word)),
  );
  if (requiredWords.length === 0) return [];
  const { rows } = await executor.execute<Place>(sql`
    select distinct on (locality_id) ${PLACE_COLUMNS} from search_places
    where kind = 'street' and locality_id = any(${sql.param(localities.map(({ id }) => id))})
      and name_words @> ${buildTextArray(requiredWords)}
    order by locality_id, name_words @> ${buildTextArray(streetWords)} desc, cardinality(name_words)`);
  return rows;
}

/** Finds a station by its address, or else by its locality. It never chooses among namesakes. */
export async function geocodeStation(executor: Executor, tags: Tags): Promise<Geocoding> {
  const localityWords = splitWords(
    tags['addr:place'] ?? tags['addr:city'] ?? parseStationName(tags.name ?? '').place,
  );
  const streetWords = splitWords(tags['addr:street'] ?? '');
  const localities = await findLocalities(executor, localityWords, tags);
  const isStreetless = streetWords.length === 0 || streetWords.join() === localityWords.join();
  const streets = isStreetless ? [] : await findStreets(executor, localities, streetWords);
  const [place, ...namesakes] = streets.length > 0 ? streets : localities;
  if (namesakes.length > 0) {
    return { failure: 'several localities have this name; add the gmina or coordinates' };
  }
  const houseNumber =
    isStreetless || streets.length > 0
      ? tags['addr:housenumber']
          ?.replaceAll(' ', '')
          .toUpperCase()
          .match(/^\d{1,6}(?!\d).*/)?.[0]
      : undefined;
  const [address] = await resolveAddresses(executor, place ? [{ place, houseNumber }] : []);
  if (!address) return { failure: 'no coordinates, and the locality is not in the search index' };
  const { lat, lng, approximate } = address.result;
  return { lat, lng, isApproximate: approximate || !houseNumber };
}
