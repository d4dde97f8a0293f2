import { z } from 'zod';
import { MAX_ZOOM } from './coordinates.ts';

export const RENDERED_LAYERS = [
  'base-light',
  'base-dark',
  'house-numbers',
  'house-numbers-dark',
  'road-numbers',
  'labels',
] as const;
export type RenderedLayer = (typeof RENDERED_LAYERS)[number];

const tileIndexSchema = z.coerce.number().int().min(0);

export const tileParamsSchema = z
  .object({
    layer: z.enum([...RENDERED_LAYERS, 'orthophoto']),
    z: tileIndexSchema.max(MAX_ZOOM),
    x: tileIndexSchema,
    y: tileIndexSchema,
  })
  .refine((tile) => Math.max(tile.x, tile.y) < 2 ** tile.z, 'x and y must be less than 2^z');

export const orthophotoStatusSchema = z
  .object({ isAvailable: z.boolean() })
  .meta({ id: 'OrthophotoStatus' });
