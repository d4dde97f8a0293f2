import type { Position } from '../../lib/schemas.ts';
import type { OsmNode } from './elements.ts';

const EARTH_RADIUS_METERS = 6_378_137;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** In EPSG:3857. */
export interface Point {
  x: number;
  y: number;
}

/** The last point equals the first. */
export type Ring = Point[];

export interface Polygon {
  outerRing: Ring;
  innerRings: Ring[];
}

export function projectNode({ lat, lon }: OsmNode): Point {
  return {
    x: EARTH_RADIUS_METERS * lon * RADIANS_PER_DEGREE,
    y: EARTH_RADIUS_METERS * Math.atanh(Math.sin(lat * RADIANS_PER_DEGREE)),
  };
}

function unprojectPoint({ x, y }: Point): Position {
  const toDegrees = (radians: number) => Number((radians / RADIANS_PER_DEGREE).toFixed(7));
  return {
    lat: toDegrees(Math.atan(Math.sinh(y / EARTH_RADIUS_METERS))),
    lng: toDegrees(x / EARTH_RADIUS_METERS),
  };
}

function forEachEdge(ring: Ring, visit: (start: Point, end: Point) => void) {
  let start: Point | undefined;
  for (const end of ring) {
    if (start) visit(start, end);
    start = end;
  }
}

/** Sums a fan of triangles from the first point, which keeps the terms small and precise. */
function measureRing(ring: Ring) {
  const [origin = { x: 0, y: 0 }] = ring;
  let area = 0;
  let momentX = 0;
  let momentY = 0;
  forEachEdge(ring, (start, end) => {
    const triangleArea =
      ((start.x - origin.x) * (end.y - origin.y) - (end.x - origin.x) * (start.y - origin.y)) / 2;
    area += triangleArea;
    momentX += (triangleArea * (origin.x + start.x + end.x)) / 3;
    momentY += (triangleArea * (origin.y + start.y + end.y)) / 3;
  });
  const centroid = area === 0 ? origin : { x: momentX / area, y: momentY / area };
  return { area: Math.abs(area), centroid };
}

export const getRingArea = (ring: Ring) => measureRing(ring).area;

export function getArea(polygons: Polygon[]) {
  let area = 0;
  for (const { outerRing, innerRings } of polygons) {
    area += getRingArea(outerRing);
    for (const innerRing of innerRings) area -= getRingArea(innerRing);
  }
  return area;
}

/** Returns the centroid of the largest outer ring. `polygons` must not be empty. */
export function getCenter(polygons: Polygon[]) {
  const largest = polygons
    .map((polygon) => measureRing(polygon.outerRing))
    .reduce((left, right) => (right.area > left.area ? right : left));
  return unprojectPoint(largest.centroid);
}

export function containsPoint(ring: Ring, { x, y }: Point) {
  let isInside = false;
  forEachEdge(ring, (start, end) => {
    if (start.y > y === end.y > y) return;
    if (x < start.x + ((end.x - start.x) * (y - start.y)) / (end.y - start.y)) isInside = !isInside;
  });
  return isInside;
}
