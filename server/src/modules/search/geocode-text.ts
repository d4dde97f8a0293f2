import { sql } from 'drizzle-orm';
import type { Database, Executor } from '../../database/client.ts';
import { buildBoxAround, buildDistanceMeters, getDistanceMeters } from '../../lib/geometry.ts';
import type { Position } from '../../lib/schemas.ts';
import { toCoordinatesResult } from './coordinates.ts';
import { resolveAddresses } from './house-numbers.ts';
import { withIndexScans } from './index-scans.ts';
import { selectMentionedAddress, splitMessageTokens } from './mentions.ts';
import { type Place, PLACE_COLUMNS } from './places.ts';
import { expandAbbreviations } from './query/abbreviations.ts';
import { listNominatives } from './query/inflection.ts';
import { parseCoordinates } from './query/parse-coordinates.ts';
import { parseRoadQuery } from './query/parse-road-position.ts';
import { searchRoadPositions } from './road-positions.ts';
import type { SearchResult } from './schemas.ts';
import { buildTextArray } from './text-array.ts';

const RADIUS_METERS = 30_000;
/** An inflected form of a locality keeps at least this many of its first letters. */
const STEM_LENGTH = 3;

async function geocodeRoadPosition(executor: Executor, text: string, near: Position) {
  const road = parseRoadQuery(text);
  if (road?.kilometers === undefined) return undefined;
  const results = await searchRoadPositions(executor, road, near);
  return results.find((result) => getDistanceMeters(near, result) <= RADIUS_METERS);
}

async function geocodeAddress(executor: Executor, text: string, near: Position) {
  const tokens = splitMessageTokens(text);
  const stems = tokens.map((token) => token.slice(0, STEM_LENGTH));
  const words = [...tokens, ...expandAbbreviations(tokens), ...tokens.flatMap(listNominatives)];
  const { rows: places } = await executor.execute<Place>(sql`
    select ${PLACE_COLUMNS} from search_places
    where extent && ${buildBoxAround(near, RADIUS_METERS)} and case kind
      when 'locality' then left(name_words[1], ${STEM_LENGTH}) = any(${buildTextArray(stems)})
      else name_words && ${buildTextArray(words)} end
    order by ${buildDistanceMeters(near)}`);
  const request = selectMentionedAddress(tokens, places);
  const [address] = await resolveAddresses(executor, request ? [request] : []);
  return address?.result;
}

/**
 * Finds the position that a free-text alarm message names: its coordinates, or else a road position
 * or an address within 30 km of `near`.
 */
export function geocodeText(
  database: Database,
  text: string,
  near: Position,
): Promise<SearchResult | undefined> {
  return withIndexScans(database, async (executor) => {
    const position = parseCoordinates(text);
    if (position) return toCoordinatesResult(executor, position);
    const roadPosition = await geocodeRoadPosition(executor, text, near);
    return roadPosition ?? geocodeAddress(executor, text, near);
  });
}
