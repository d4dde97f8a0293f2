import type { ExtractBuilder, Vector } from '../extract-builder.ts';
import type { ObstacleGrid } from '../obstacle-grid.ts';
import type { Random } from '../random.ts';
import { isInEllipse } from '../shapes.ts';
import { VILLAGES } from './layout.ts';

/** What the steps that draw the gmina share. */
export interface Site {
  extract: ExtractBuilder;
  obstacles: ObstacleGrid;
  random: Random;
}

export const findVillage = (point: Vector) =>
  VILLAGES.find((village) => isInEllipse(village, point));
