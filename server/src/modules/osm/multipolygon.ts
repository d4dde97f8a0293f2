import type { Point } from '../geodata/web-mercator.ts';
import { containsPoint, getRingArea, type Polygon, type Ring } from './geometry.ts';

function isSamePoint(left?: Point, right?: Point) {
  return left?.x === right?.x && left?.y === right?.y;
}

export const isRing = (line: Point[]) => line.length >= 4 && isSamePoint(line[0], line.at(-1));

/** Joins lines at their ends. Returns undefined if a ring stays open. */
function joinRings(lines: Point[][]) {
  const rings = lines.filter(isRing);
  const openLines = lines.filter((line) => !isRing(line));
  for (let ring = openLines.pop(); ring; ring = openLines.pop()) {
    while (!isRing(ring)) {
      const end = ring.at(-1);
      const index = openLines.findIndex(
        (line) => isSamePoint(line[0], end) || isSamePoint(line.at(-1), end),
      );
      if (index === -1) return undefined;
      const [line = []] = openLines.splice(index, 1);
      ring = ring.concat((isSamePoint(line[0], end) ? line : line.toReversed()).slice(1));
    }
    rings.push(ring);
  }
  return rings;
}

/** Tests two points, because an inner ring may touch its outer ring in one. */
function containsRing(outerRing: Ring, innerRing: Ring) {
  return innerRing.slice(0, 2).some((point) => containsPoint(outerRing, point));
}

/** Returns undefined unless the member ways of a relation form closed rings. */
export function assemblePolygons(outerLines: Point[][], innerLines: Point[][]) {
  const outerRings = joinRings(outerLines);
  const innerRings = joinRings(innerLines);
  if (!outerRings?.length || !innerRings) return undefined;
  // Smallest first, so that a hole in an island belongs to the island.
  const polygons = outerRings
    .map((outerRing) => ({ outerRing, area: getRingArea(outerRing) }))
    .sort((left, right) => left.area - right.area)
    .map(({ outerRing }): Polygon => ({ outerRing, innerRings: [] }));
  for (const innerRing of innerRings) {
    polygons
      .find(({ outerRing }) => containsRing(outerRing, innerRing))
      ?.innerRings.push(innerRing);
  }
  return polygons;
}
