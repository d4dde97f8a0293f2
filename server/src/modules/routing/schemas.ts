import { z } from 'zod';
import { positionParameterSchema } from '../../lib/position-parameter.ts';
import { positionSchema } from '../../lib/schemas.ts';

const vehicleKindSchema = z.enum(['fireEngine', 'car']);
export type VehicleKind = z.infer<typeof vehicleKindSchema>;

export const routeQuerySchema = z.object({
  from: positionParameterSchema,
  to: positionParameterSchema,
  vehicle: vehicleKindSchema.default('fireEngine'),
  heading: z.coerce
    .number()
    .min(0)
    .max(360)
    .optional()
    .describe('The direction of travel at `from`, in degrees from north'),
});

const routeStepSchema = z
  .object({
    type: z.enum([
      'depart',
      'turn',
      'continue',
      'fork',
      'merge',
      'onRamp',
      'offRamp',
      'roundabout',
      'exitRoundabout',
      'ferry',
      'arrive',
    ]),
    modifier: z
      .enum([
        'straight',
        'slightRight',
        'right',
        'sharpRight',
        'uturn',
        'sharpLeft',
        'left',
        'slightLeft',
      ])
      .nullable()
      .describe('For `arrive`, the side of the road; for `roundabout`, the direction of the exit'),
    roundaboutExit: z.int().nullable(),
    streetName: z.string().nullable().describe('The road that the manoeuvre leads onto'),
    roadRef: z.string().nullable().describe('Its number, such as "42" or "S7"'),
    geometryIndex: z.int().describe('The point of `geometry` at which the manoeuvre happens'),
    distanceMeters: z.number().describe('From this manoeuvre to the next'),
    durationSeconds: z.number(),
  })
  .meta({ id: 'RouteStep' });
export type RouteStep = z.infer<typeof routeStepSchema>;

export const routeSchema = z
  .object({
    distanceMeters: z.number(),
    durationSeconds: z.number(),
    geometry: z.array(positionSchema),
    steps: z.array(routeStepSchema),
    originGapMeters: z.number().describe('The straight line from `from` to the start of the road'),
    destinationGapMeters: z.number().describe('The straight line from the end of the road to `to`'),
  })
  .meta({ id: 'Route' });
export type Route = z.infer<typeof routeSchema>;
