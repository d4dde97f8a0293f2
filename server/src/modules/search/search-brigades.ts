import { sql } from 'drizzle-orm';
import type { Executor } from '../../database/client.ts';
import { buildBoxAround } from '../../lib/geometry.ts';
import type { Position } from '../../lib/schemas.ts';
import type { brigades } from '../brigades/tables.ts';
import { formatArea } from './places.ts';
import { splitWords } from './query/words.ts';
import { buildProximityScore, NEARBY_RADIUS_METERS, type ScoredResult, SCORES } from './ranking.ts';
import { buildPrefixCondition, type SpelledQuery } from './spelling.ts';

const MAX_CANDIDATE_COUNT = 100;
/** Below a village, so that the village of the same name comes first. */
const BRIGADE_IMPORTANCE = 1;
/** For a match in the official name or the gmina only: "po" starts "Pożarna" in all of them. */
const SHORT_NAME_MISSED_SCORE = -3;

type BrigadeRow = Pick<
  typeof brigades.$inferSelect,
  'id' | 'name' | 'locality' | 'gmina' | 'county' | 'lat' | 'lng'
> & { proximityScore: number };

function getNameScore(name: string, words: string[]) {
  const nameWords = splitWords(name);
  const placeWords = nameWords.slice(1);
  const isTyped = (word: string) => words.includes(word);
  if (!nameWords.some((nameWord) => words.some((word) => nameWord.startsWith(word)))) {
    return SHORT_NAME_MISSED_SCORE;
  }
  return (
    SCORES.nameStartTyped +
    (nameWords.some(isTyped) ? SCORES.nameWordTyped : 0) +
    (placeWords.every(isTyped) ? SCORES.wholeNameTyped : 0)
  );
}

export async function searchBrigades(
  executor: Executor,
  { spellings, numbers }: SpelledQuery,
  near?: Position,
): Promise<ScoredResult[]> {
  const requiredSpellings = [...spellings, ...numbers.map((number) => [number])];
  const matches = sql`
    select id, name, locality, gmina, county, lat, lng,
      ${buildProximityScore(near)} as "proximityScore"
    from brigades where ${buildPrefixCondition(sql`search_prefixes`, requiredSpellings)}`;
  const subsets = [sql`(${matches} limit ${MAX_CANDIDATE_COUNT})`];
  if (near) {
    subsets.push(sql`(${matches} and location && ${buildBoxAround(near, NEARBY_RADIUS_METERS)})`);
  }
  const { rows } = await executor.execute<BrigadeRow>(sql.join(subsets, sql` union `));
  const words = requiredSpellings.flat();
  return rows.map((brigade) => ({
    result: {
      kind: 'brigade',
      label: brigade.name,
      detail: formatArea({ ...brigade, locality: null }) ?? brigade.locality,
      lat: brigade.lat,
      lng: brigade.lng,
      approximate: false,
      brigadeId: brigade.id,
    },
    score: BRIGADE_IMPORTANCE + brigade.proximityScore + getNameScore(brigade.name, words),
  }));
}
