import { sql } from 'drizzle-orm';
import type { Executor } from '../../database/client.ts';
import { buildBoxAround, buildDistanceMeters, getDistanceMeters } from '../../lib/geometry.ts';
import type { Position } from '../../lib/schemas.ts';
import { findNearestLocality } from './places.ts';
import { formatRoadPosition, type RoadQuery } from './query/parse-road-position.ts';
import {
  getSectionKilometers,
  interpolatePosition,
  isContinuous,
  locatePosition,
  type Post,
  POSTS,
  type RoadSection,
} from './road-sections.ts';
import type { SearchResult } from './schemas.ts';

const POST_RANGE_KILOMETERS = 5;
/** Between posts that are farther apart, a result is approximate. */
const MAX_EXACT_SECTION_KILOMETERS = 3;
/** Matches closer than this are one place, such as its two carriageways. */
const MIN_MATCH_SEPARATION_METERS = 2 * POST_RANGE_KILOMETERS * 1000;
const MAX_MATCH_COUNT = 3;
const MAX_ROAD_DISTANCE_METERS = 50;

async function toRoadResult(executor: Executor, post: Post, approximate: boolean) {
  const locality = await findNearestLocality(executor, post);
  return {
    kind: 'roadPosition',
    label: formatRoadPosition(post.ref, post.kilometers),
    detail: locality?.name ?? null,
    lat: post.lat,
    lng: post.lng,
    approximate,
    brigadeId: null,
  } satisfies SearchResult;
}

/** Returns the shortest section around each place where the road has chainage `kilometers`. */
function selectSections(posts: Post[], kilometers: number) {
  const getOffset = (post: Post) => Math.abs(post.kilometers - kilometers);
  const enclosingSections = posts
    .flatMap((start) => posts.map((end) => ({ start, end })))
    .filter(({ start, end }) => start.kilometers <= kilometers && kilometers <= end.kilometers)
    .filter(isContinuous)
    .sort((left, right) => getSectionKilometers(left) - getSectionKilometers(right));
  // Beyond the last mapped post, that post is the best known point.
  const singlePostSections = posts
    .toSorted((left, right) => getOffset(left) - getOffset(right))
    .map((post) => ({ start: post, end: post }));
  const sections: RoadSection[] = [];
  for (const section of [...enclosingSections, ...singlePostSections]) {
    const isSeparate = sections.every(
      ({ start }) => getDistanceMeters(start, section.start) > MIN_MATCH_SEPARATION_METERS,
    );
    if (isSeparate) sections.push(section);
  }
  return sections;
}

async function listFirstPosts(executor: Executor, ref: string, near?: Position) {
  const { rows } = await executor.execute<Post>(sql`
    select ref, kilometers, lat, lng from ${POSTS} where ref = ${ref}
    order by ${near ? buildDistanceMeters(near) : sql`kilometers`} limit ${MAX_MATCH_COUNT}`);
  const results: SearchResult[] = [];
  for (const post of rows) results.push(await toRoadResult(executor, post, false));
  return results;
}

export async function searchRoadPositions(
  executor: Executor,
  { ref, kilometers }: RoadQuery,
  near?: Position,
) {
  if (kilometers === undefined) return listFirstPosts(executor, ref, near);
  const { rows: posts } = await executor.execute<Post>(sql`
    select ref, kilometers, lat, lng from ${POSTS}
    where ref = ${ref} and kilometers
      between ${kilometers - POST_RANGE_KILOMETERS} and ${kilometers + POST_RANGE_KILOMETERS}`);
  const getBiasDistance = ({ start }: RoadSection) => (near ? getDistanceMeters(near, start) : 0);
  const sections = selectSections(posts, kilometers)
    .sort((left, right) => getBiasDistance(left) - getBiasDistance(right))
    .slice(0, MAX_MATCH_COUNT);
  const results: SearchResult[] = [];
  for (const section of sections) {
    const { lat, lng } = await interpolatePosition(executor, section, kilometers);
    const isExact =
      section.start.kilometers <= kilometers &&
      kilometers <= section.end.kilometers &&
      getSectionKilometers(section) <= MAX_EXACT_SECTION_KILOMETERS;
    results.push(await toRoadResult(executor, { ref, kilometers, lat, lng }, !isExact));
  }
  return results;
}

/** Returns the chainage of `position`, to 100 m, if it is on a road between two posts. */
export async function findRoadPosition(executor: Executor, position: Position) {
  const { rows: posts } = await executor.execute<Post>(sql`
    select ref, kilometers, lat, lng from ${POSTS}
    where location && ${buildBoxAround(position, MAX_EXACT_SECTION_KILOMETERS * 1000)}
    order by ref, kilometers`);
  const getDetour = ({ start, end }: RoadSection) =>
    getDistanceMeters(start, position) +
    getDistanceMeters(position, end) -
    getDistanceMeters(start, end);
  const sections = posts
    .map((start, index) => ({ start, end: posts[index + 1] ?? start }))
    .filter((section) => getSectionKilometers(section) > 0 && isContinuous(section))
    .sort((left, right) => getDetour(left) - getDetour(right));
  for (const section of sections.slice(0, MAX_MATCH_COUNT)) {
    const { kilometers, distanceMeters } = await locatePosition(executor, section, position);
    if (distanceMeters > MAX_ROAD_DISTANCE_METERS) continue;
    const { ref } = section.start;
    const roundedKilometers = Math.round(kilometers * 10) / 10;
    return toRoadResult(executor, { ref, kilometers: roundedKilometers, ...position }, false);
  }
  return undefined;
}
