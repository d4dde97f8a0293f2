import type { Vector } from './extract-builder.ts';
import { getDistance, samplePoses } from './vectors.ts';

/** An obstacle's radius plus a query's clearance must stay below this. */
const CELL_METERS = 100;

const getCellKey = (x: number, y: number) =>
  Math.floor(x / CELL_METERS) * 10_000 + Math.floor(y / CELL_METERS);

/** Records occupied ground as circles, so that generated features do not overlap. */
export class ObstacleGrid {
  private readonly cells = new Map<number, { center: Vector; radius: number }[]>();

  addCircle(center: Vector, radius: number) {
    const key = getCellKey(...center);
    const circles = this.cells.get(key) ?? [];
    circles.push({ center, radius });
    this.cells.set(key, circles);
  }

  addLine(points: readonly Vector[], radius: number) {
    for (const { point } of samplePoses(points, radius)) this.addCircle(point, radius);
  }

  isFree(point: Vector, clearance: number) {
    const offsets = [-CELL_METERS, 0, CELL_METERS];
    return offsets.every((offsetX) =>
      offsets.every((offsetY) =>
        (this.cells.get(getCellKey(point[0] + offsetX, point[1] + offsetY)) ?? []).every(
          ({ center, radius }) => getDistance(center, point) > radius + clearance,
        ),
      ),
    );
  }
}
