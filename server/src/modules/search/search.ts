import type { Database, Executor } from '../../database/client.ts';
import { toCoordinatesResult } from './coordinates.ts';
import { withIndexScans } from './index-scans.ts';
import { expandAbbreviations, listTypedSpellings } from './query/abbreviations.ts';
import {
  FILLER_WORDS,
  FIRST_NAMES,
  TITLES,
  VOLUNTEER_STATION_WORDS,
} from './query/optional-words.ts';
import { parseAddressQuery, removePostTown } from './query/parse-address.ts';
import { parseCoordinates } from './query/parse-coordinates.ts';
import { parseRoadQuery } from './query/parse-road-position.ts';
import { splitWords } from './query/words.ts';
import { searchRoadPositions } from './road-positions.ts';
import type { SearchKind, SearchQuery, SearchResult } from './schemas.ts';
import { searchBrigades } from './search-brigades.ts';
import { searchPlaces } from './search-places.ts';
import { correctSpelling } from './spelling.ts';

const MIN_LETTER_COUNT = 2;
const PLACE_KINDS: SearchKind[] = ['locality', 'street', 'address'];
const OPTIONAL_WORDS = new Set([...TITLES, ...FIRST_NAMES, ...FILLER_WORDS]);

const isRequested = ({ kinds }: SearchQuery, kind: SearchKind) => kinds?.includes(kind) ?? true;

function createTypedSpelling(words: string[]) {
  return { spellings: listTypedSpellings(words), isCorrected: false };
}

/** Yields the words as typed, then without the optional ones, then corrected. */
async function* generateSpellings(executor: Executor, words: string[]) {
  yield createTypedSpelling(words);
  const requiredWords = words
    .filter((word) => word.length > 1 && !OPTIONAL_WORDS.has(word))
    .map((word) => (VOLUNTEER_STATION_WORDS.includes(word) ? 'osp' : word));
  if (requiredWords.length === 0) return;
  if (requiredWords.join() !== words.join()) yield createTypedSpelling(requiredWords);
  const correctedSpellings = await correctSpelling(executor, expandAbbreviations(requiredWords));
  if (correctedSpellings) yield { spellings: correctedSpellings, isCorrected: true };
}

async function searchNames(executor: Executor, request: SearchQuery) {
  const { words, ...query } = parseAddressQuery(request.q);
  if (words.join('').length < MIN_LETTER_COUNT) return [];
  const includesPlaces = PLACE_KINDS.some((kind) => isRequested(request, kind));
  const includesBrigades = isRequested(request, 'brigade');
  for await (const spelling of generateSpellings(executor, words)) {
    const spelledQuery = { ...query, ...spelling };
    const matches = [
      ...(includesPlaces ? await searchPlaces(executor, spelledQuery, request.near) : []),
      ...(includesBrigades ? await searchBrigades(executor, spelledQuery, request.near) : []),
    ].filter(({ result }) => isRequested(request, result.kind));
    if (matches.length > 0) {
      return matches.sort((left, right) => right.score - left.score).map(({ result }) => result);
    }
  }
  return [];
}

/** The locality must still be typed: without its post town, a street could be in any town. */
async function searchWithoutPostTown(executor: Executor, request: SearchQuery) {
  const q = removePostTown(request.q);
  if (q === request.q) return [];
  const typedWords = splitWords(q);
  return (await searchNames(executor, { ...request, q })).filter(({ label }) =>
    splitWords(label.split(',').at(-1) ?? '').every((word) => typedWords.includes(word)),
  );
}

async function listResults(executor: Executor, request: SearchQuery): Promise<SearchResult[]> {
  const position = isRequested(request, 'coordinates') && parseCoordinates(request.q);
  if (position) return [await toCoordinatesResult(executor, position)];
  const road = isRequested(request, 'roadPosition') && parseRoadQuery(request.q);
  const roadPositions = road ? await searchRoadPositions(executor, road, request.near) : [];
  if (roadPositions.length > 0) return roadPositions;
  const results = await searchNames(executor, request);
  return results.length > 0 ? results : searchWithoutPostTown(executor, request);
}

export async function search(database: Database, request: SearchQuery) {
  const results = await withIndexScans(database, (executor) => listResults(executor, request));
  return results.slice(0, request.limit);
}
