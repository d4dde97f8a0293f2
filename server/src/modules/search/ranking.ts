import { sql } from 'drizzle-orm';
import { buildDistanceMeters } from '../../lib/geometry.ts';
import type { Position } from '../../lib/schemas.ts';
import type { SearchResult } from './schemas.ts';

/** Matches within this distance of the bias point are always ranked. */
export const NEARBY_RADIUS_METERS = 20_000;

/** A result's score is the sum of these and of its importance. */
export const SCORES = {
  wholeNameTyped: 2,
  nameWordTyped: 2,
  nameStartTyped: 1,
  onlyWholeWordsTyped: 1,
  parentTyped: 1.5,
  areaTyped: 6,
  houseNumberMissing: -0.5,
  atBiasPoint: 6,
};

/** The score for proximity falls logarithmically and reaches zero at this distance. */
const PROXIMITY_RANGE_KILOMETERS = 100;

export interface ScoredResult {
  result: SearchResult;
  score: number;
}

export function buildProximityScore(near: Position | undefined) {
  if (!near) return sql`0`;
  return sql`${SCORES.atBiasPoint}::float8 * greatest(0,
    1 - ln(1 + ${buildDistanceMeters(near)} / 1000) / ${Math.log1p(PROXIMITY_RANGE_KILOMETERS)})`;
}
