import { type Point, unprojectPoint } from '../geodata/web-mercator.ts';
import { UNITS_PER_DEGREE } from './elements.ts';

/** The last point equals the first. */
export type Ring = Point[];

export interface Polygon {
  outerRing: Ring;
  innerRings: Ring[];
}

/** Sums a fan of triangles from the first point, which keeps the terms small and precise. */
function measureRing(ring: Ring) {
  const [origin = { x: 0, y: 0 }] = ring;
  let area = 0;
  let momentX = 0;
  let momentY = 0;
  let start = origin;
  for (const end of ring) {
    const triangleArea =
      ((start.x - origin.x) * (end.y - origin.y) - (end.x - origin.x) * (start.y - origin.y)) / 2;
    area += triangleArea;
    momentX += (triangleArea * (origin.x + start.x + end.x)) / 3;
    momentY += (triangleArea * (origin.y + start.y + end.y)) / 3;
    start = end;
  }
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

const roundDegrees = (degrees: number) => Math.round(degrees * UNITS_PER_DEGREE) / UNITS_PER_DEGREE;

/** Returns the centroid of the largest outer ring. `polygons` must not be empty. */
export function getCenter(polygons: Polygon[]) {
  const largest = polygons
    .map((polygon) => measureRing(polygon.outerRing))
    .reduce((left, right) => (right.area > left.area ? right : left));
  const { lat, lng } = unprojectPoint(largest.centroid);
  return { lat: roundDegrees(lat), lng: roundDegrees(lng) };
}

export function containsPoint(ring: Ring, { x, y }: Point) {
  let isInside = false;
  let [start = { x, y }] = ring;
  for (const end of ring) {
    const crossesY = start.y > y !== end.y > y;
    if (crossesY && x < start.x + ((end.x - start.x) * (y - start.y)) / (end.y - start.y)) {
      isInside = !isInside;
    }
    start = end;
  }
  return isInside;
}
