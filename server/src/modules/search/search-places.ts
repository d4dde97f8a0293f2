import { type SQL, sql } from 'drizzle-orm';
import type { Executor } from '../../database/client.ts';
import { buildBoxAround, getDistanceMeters } from '../../lib/geometry.ts';
import type { Position } from '../../lib/schemas.ts';
import { resolveAddresses } from './house-numbers.ts';
import { type Place, PLACE_COLUMNS } from './places.ts';
import { getHouseNumber } from './query/parse-address.ts';
import { buildProximityScore, NEARBY_RADIUS_METERS, type ScoredResult, SCORES } from './ranking.ts';
import { buildPrefixCondition, type SpelledQuery } from './spelling.ts';
import { buildTextArray } from './text-array.ts';

const MAX_CANDIDATE_COUNT = 400;
const MAX_RESULT_COUNT = 20;
const NAMESAKE_RADIUS_METERS = 3000;

/**
 * A short prefix matches too many rows to rank them all. The table is written in descending order
 * of importance, so the first matches are the towns; nearby places and exact names are added.
 */
function buildCandidates({ spellings }: SpelledQuery, near?: Position) {
  const words = buildTextArray(spellings.flat());
  const matches = sql`select * from search_places
    where ${buildPrefixCondition(sql`prefixes`, spellings)} and name_prefixes && ${words}`;
  const subsets = [
    sql`(${matches} limit ${MAX_CANDIDATE_COUNT})`,
    sql`(select * from search_places where name_words = ${words} limit ${MAX_CANDIDATE_COUNT})`,
  ];
  if (near) {
    subsets.push(sql`(${matches} and extent && ${buildBoxAround(near, NEARBY_RADIUS_METERS)})`);
  }
  return sql.join(subsets, sql` union all `);
}

function buildTextScore({ spellings, numbers, streetTypes, areaWords }: SpelledQuery) {
  const words = buildTextArray(spellings.flat());
  const tokens = buildTextArray([...spellings.flat(), ...numbers, ...streetTypes]);
  const criteria: [SQL, number][] = [
    [sql`name_words <@ ${tokens}`, SCORES.wholeNameTyped],
    [sql`name_words && ${words}`, SCORES.nameWordTyped],
    [sql`name_words[1] ^@ any(${tokens})`, SCORES.nameStartTyped],
    [sql`(name_words || parent_words) @> ${words}`, SCORES.onlyWholeWordsTyped],
    [sql`parent_words <@ ${words} and not parent_words && name_words`, SCORES.parentTyped],
  ];
  if (areaWords.length > 0) {
    const area = sql`split_words(concat_ws(' ', gmina, county))`;
    criteria.push([sql`${area} && ${buildTextArray(areaWords)}`, SCORES.areaTyped]);
  }
  const terms = criteria.map(([condition, score]) => sql`(${condition})::int * ${score}::float8`);
  return sql.join(terms, sql` + `);
}

/** Also true for the estate "Paderewskiego" and its street "Ignacego Paderewskiego". */
function isNamesake(place: Place, other: Place) {
  const hasSameName =
    other.name === place.name ||
    (other.kind === 'street' &&
      place.kind === 'locality' &&
      other.nameWords.slice(-place.nameWords.length).join() === place.nameWords.join());
  return hasSameName && getDistanceMeters(place, other) < NAMESAKE_RADIUS_METERS;
}

async function findPlaces(executor: Executor, query: SpelledQuery, near?: Position) {
  // A row can occur once in each of the three subsets.
  const { rows } = await executor.execute<Place & { textScore: number; score: number }>(sql`
    select distinct * from (
      select ${PLACE_COLUMNS}, text_score as "textScore",
        text_score + importance + ${buildProximityScore(near)} as score
      from (
        select *, ${buildTextScore(query)} as text_score
        from (${buildCandidates(query, near)}) as candidate
      ) as scored_candidate
      order by score desc, id
      limit ${MAX_RESULT_COUNT * 3}
    ) as best
    order by score desc, id
    limit ${MAX_RESULT_COUNT}`);
  if (query.numbers.length === 0) return rows;
  // A house number belongs to the place that was named, not to others that start like it. A typo
  // in a mere prefix fits too many names to place an address by.
  const minTextScore = Math.max(
    rows[0]?.textScore ?? 0,
    query.isCorrected ? SCORES.nameWordTyped : 0,
  );
  const namedPlaces = rows.filter(({ textScore }) => textScore >= minTextScore);
  return rows.filter((row) => namedPlaces.some((place) => place === row || isNamesake(place, row)));
}

/** Finds localities and streets, or addresses in them when the query has a house number. */
export async function searchPlaces(
  executor: Executor,
  query: SpelledQuery,
  near?: Position,
): Promise<ScoredResult[]> {
  const places = await findPlaces(executor, query, near);
  const addresses = await resolveAddresses(
    executor,
    places.map((place) => ({ place, houseNumber: getHouseNumber(query.numbers, place.nameWords) })),
  );
  // A road continues past its last house into the next village, and a hamlet can also be a street
  // of its village. Such a copy without numbers adds nothing to the one that has them.
  const hasNumberedNamesake = (place: Place) =>
    addresses.some((other) => other.hasHouses && isNamesake(place, other.place));
  return addresses
    .filter(({ place, hasHouses }) => hasHouses || !hasNumberedNamesake(place))
    .map(({ place, result }) => ({
      result,
      score: place.score + (result.approximate ? SCORES.houseNumberMissing : 0),
    }));
}
