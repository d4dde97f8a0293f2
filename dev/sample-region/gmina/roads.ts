import type { Tags } from '../../../server/src/modules/osm/elements.ts';
import type { Vector } from '../extract-builder.ts';
import { getItem } from '../random.ts';
import { createCircle, createCurve } from '../shapes.ts';
import {
  findCrossing,
  findNearestPoint,
  getDistance,
  listSegments,
  movePose,
  parsePoints,
  samplePoses,
  splitRuns,
} from '../vectors.ts';
import {
  FIRST_POST_KILOMETER,
  MAIN_ROADS,
  NATIONAL_ROAD_TAGS,
  ROAD_PLANS,
  type RoadPlan,
  ROUNDABOUT_CENTER,
} from './road-layout.ts';
import { findVillage, type Site } from './site.ts';

const POINT_SPACING_METERS = 20;
const SNAP_DISTANCE_METERS = 60;
const BRIDGE_HALF_LENGTH_METERS = 24;
const ROUNDABOUT_RADIUS_METERS = 22;

export interface Road extends Omit<RoadPlan, 'path'> {
  points: Vector[];
}

function createRoundabout(): Road {
  const radii = [ROUNDABOUT_RADIUS_METERS, ROUNDABOUT_RADIUS_METERS] as const;
  const ring = createCircle(ROUNDABOUT_CENTER, () => radii, 20);
  const tags = { ...NATIONAL_ROAD_TAGS, junction: 'roundabout' };
  return { tags, points: [...ring, getItem(ring, 0)] };
}

/** Gives both roads a shared point wherever they cross. */
function joinAtCrossings(road: Road, otherRoad: Road) {
  const otherSegments = listSegments(otherRoad.points);
  for (const segment of listSegments(road.points)) {
    for (const otherSegment of otherSegments) {
      const crossing = findCrossing(segment, otherSegment);
      if (!crossing) continue;
      road.points.splice(road.points.indexOf(segment[1]), 0, crossing);
      otherRoad.points.splice(otherRoad.points.indexOf(otherSegment[1]), 0, crossing);
    }
  }
}

export function createRoads() {
  const roads = [createRoundabout()];
  for (const { path, ...plan } of ROAD_PLANS) {
    const existingPoints = roads.flatMap((road) => road.points);
    const controlPoints = parsePoints(path).map((point, index, points) => {
      const nearest = findNearestPoint(existingPoints, point);
      const isEnd = index === 0 || index === points.length - 1;
      // A short driveway must not snap both of its ends to the same street.
      const limit = Math.min(
        SNAP_DISTANCE_METERS,
        getDistance(getItem(points, 0), getItem(points, -1)) / 2,
      );
      return isEnd && getDistance(nearest, point) < limit ? nearest : point;
    });
    const road = { ...plan, points: createCurve(controlPoints, POINT_SPACING_METERS) };
    for (const otherRoad of roads) joinAtCrossings(road, otherRoad);
    roads.push(road);
  }
  return roads;
}

function getSegmentTags(road: Road, point: Vector, river: Vector[]): Tags {
  const village = findVillage(point);
  const isBridge = getDistance(findNearestPoint(river, point), point) < BRIDGE_HALF_LENGTH_METERS;
  return {
    ...(village?.hasStreetNames && { name: road.streetName }),
    ...(village && road.tags.highway !== 'track' && { maxspeed: '50' }),
    ...(isBridge && { bridge: 'yes', layer: '1' }),
    ...road.tags,
  };
}

export function addRoads({ extract, obstacles }: Site, roads: Road[], river: Vector[]) {
  for (const road of roads) {
    obstacles.addLine(road.points, 6);
    const segments = listSegments(road.points).map(([start, end]) => ({
      start,
      end,
      tags: getSegmentTags(road, start, river),
    }));
    for (const run of splitRuns(segments, ({ tags }) => JSON.stringify(tags))) {
      const { start, tags } = getItem(run, 0);
      extract.addWay([start, ...run.map(({ end }) => end)], tags);
    }
  }
}

export function addKilometerPosts({ extract }: Site) {
  const westPoints = createCurve(parsePoints(MAIN_ROADS.west.path), POINT_SPACING_METERS);
  const eastPoints = createCurve(parsePoints(MAIN_ROADS.east.path), POINT_SPACING_METERS);
  samplePoses([...westPoints.reverse(), ...eastPoints], 1000).forEach((pose, index) => {
    extract.addNode(movePose(pose, 0, -7).point, {
      highway: 'milestone',
      distance: String(FIRST_POST_KILOMETER + index),
      ref: NATIONAL_ROAD_TAGS.ref,
    });
  });
}
