import type { Vector } from './extract-builder.ts';
import { getItem } from './random.ts';

export const getDistance = (left: Vector, right: Vector) =>
  Math.sqrt((left[0] - right[0]) ** 2 + (left[1] - right[1]) ** 2);

export function interpolate(start: Vector, end: Vector, fraction: number): Vector {
  return [start[0] + (end[0] - start[0]) * fraction, start[1] + (end[1] - start[1]) * fraction];
}

/** A position with a direction, in radians anticlockwise from east. */
export interface Pose {
  point: Vector;
  angle: number;
}

export const getAngle = (start: Vector, end: Vector) =>
  Math.atan2(end[1] - start[1], end[0] - start[0]);

export function movePose({ point, angle }: Pose, forward: number, left: number): Pose {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return {
    point: [point[0] + forward * cos - left * sin, point[1] + forward * sin + left * cos],
    angle,
  };
}

/** Reads "x,y x,y ...", as in an SVG polyline. */
export function parsePoints(text: string) {
  return text.split(' ').map((pair): Vector => {
    const [x, y] = pair.split(',');
    return [Number(x), Number(y)];
  });
}

export function listSegments(points: readonly Vector[]) {
  return points.slice(1).map((end, index) => [getItem(points, index), end] as const);
}

/** Returns a pose every `spacing` metres along the line. */
export function samplePoses(points: readonly Vector[], spacing: number) {
  const poses: Pose[] = [];
  let offset = 0;
  for (const [start, end] of listSegments(points)) {
    const length = getDistance(start, end);
    for (; offset < length; offset += spacing) {
      poses.push({ point: interpolate(start, end, offset / length), angle: getAngle(start, end) });
    }
    offset -= length;
  }
  return poses;
}

export function findNearestPoint(points: readonly Vector[], target: Vector) {
  return points.reduce((nearest, point) =>
    getDistance(point, target) < getDistance(nearest, target) ? point : nearest,
  );
}

/** Returns the point where two segments cross, away from their ends. */
export function findCrossing([a, b]: readonly [Vector, Vector], [c, d]: readonly [Vector, Vector]) {
  const determinant = (b[0] - a[0]) * (d[1] - c[1]) - (b[1] - a[1]) * (d[0] - c[0]);
  const first = ((c[0] - a[0]) * (d[1] - c[1]) - (c[1] - a[1]) * (d[0] - c[0])) / determinant;
  const second = ((c[0] - a[0]) * (b[1] - a[1]) - (c[1] - a[1]) * (b[0] - a[0])) / determinant;
  const isInside = (fraction: number) => fraction > 1e-6 && fraction < 1 - 1e-6;
  return isInside(first) && isInside(second) ? interpolate(a, b, first) : undefined;
}

/** Splits `items` into runs of neighbours that have the same key. */
export function splitRuns<Item>(items: readonly Item[], getKey: (item: Item) => unknown) {
  const runs: Item[][] = [];
  let previousKey: unknown;
  for (const item of items) {
    const key = getKey(item);
    if (runs.length === 0 || key !== previousKey) runs.push([]);
    getItem(runs, -1).push(item);
    previousKey = key;
  }
  return runs;
}
