import type { Vector } from './extract-builder.ts';
import { getItem, type Random } from './random.ts';
import { getDistance, interpolate, listSegments, movePose, type Pose } from './vectors.ts';

export interface Ellipse {
  center: Vector;
  radii: Vector;
}

export function isInEllipse({ center, radii }: Ellipse, [x, y]: Vector, margin = 0) {
  return (
    ((x - center[0]) / (radii[0] + margin)) ** 2 + ((y - center[1]) / (radii[1] + margin)) ** 2 < 1
  );
}

/** Moves `point` along the line from `previous` to `next`, by a share of `length`. */
function getHandle(point: Vector, previous: Vector, next: Vector, length: number) {
  const scale = length / 3 / getDistance(previous, next);
  return [
    point[0] + (next[0] - previous[0]) * scale,
    point[1] + (next[1] - previous[1]) * scale,
  ] as const;
}

function evaluateBezier(points: Vector[], fraction: number): Vector {
  if (points.length === 1) return getItem(points, 0);
  const reduced = listSegments(points).map(([start, end]) => interpolate(start, end, fraction));
  return evaluateBezier(reduced, fraction);
}

/** A smooth line through `controlPoints`, with a point about every `spacing` metres. */
export function createCurve(controlPoints: Vector[], spacing: number) {
  const points = listSegments(controlPoints).flatMap(([start, end], index) => {
    const length = getDistance(start, end);
    const bezier = [
      start,
      getHandle(start, controlPoints[index - 1] ?? start, end, length),
      getHandle(end, controlPoints[index + 2] ?? end, start, length),
      end,
    ];
    const stepCount = Math.ceil(length / spacing);
    return Array.from({ length: stepCount }, (_, step) => evaluateBezier(bezier, step / stepCount));
  });
  return [...points, getItem(controlPoints, -1)];
}

export function createCircle(center: Vector, getRadii: (angle: number) => Vector, count: number) {
  return Array.from({ length: count }, (_, index): Vector => {
    const angle = (2 * Math.PI * index) / count;
    const [radiusX, radiusY] = getRadii(angle);
    return [center[0] + radiusX * Math.cos(angle), center[1] + radiusY * Math.sin(angle)];
  });
}

/** An ellipse with a natural, irregular edge. */
export function createBlob({ center, radii }: Ellipse, random: Random, frequencies: number[]) {
  const waves = frequencies.map((frequency) => ({ frequency, phase: random.getNumber(0, 7) }));
  const getRadii = (angle: number): Vector => {
    const offsets = waves.map(
      ({ frequency, phase }) => Math.sin(frequency * angle + phase) / frequency,
    );
    const scale = 1 + 0.32 * offsets.reduce((sum, offset) => sum + offset);
    return [radii[0] * scale, radii[1] * scale];
  };
  return createCircle(center, getRadii, Math.max(32, 4 * Math.max(...frequencies)));
}

/** `corners` are metres forward and to the left of `pose`. */
export function placeOutline(pose: Pose, corners: Vector[]) {
  return corners.map(([forward, left]) => movePose(pose, forward, left).point);
}

export function createRectangle(pose: Pose, length: number, width: number) {
  const [x, y] = [length / 2, width / 2];
  return placeOutline(pose, [
    [-x, -y],
    [x, -y],
    [x, y],
    [-x, y],
  ]);
}

/** The outline of a band along `poses`. */
export function createRibbon(poses: Pose[], getHalfWidth: () => number) {
  const left = poses.map((pose) => movePose(pose, 0, getHalfWidth()).point);
  const right = poses.map((pose) => movePose(pose, 0, -getHalfWidth()).point);
  return [...left, ...right.reverse()];
}
