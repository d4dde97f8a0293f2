import { z } from 'zod';
import { brigadeParamsSchema, textSchema } from '../../lib/schemas.ts';
import { LICENCE_CATEGORIES } from './tables.ts';

export const vehicleParamsSchema = brigadeParamsSchema.extend({ vehicleId: z.uuid() });

export const vehicleSchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    callsign: z.string(),
    seats: z.int(),
    licenceCategory: z.enum(LICENCE_CATEGORIES),
    photoId: z.uuid().nullable(),
    photoUrl: z.string().nullable(),
    thumbnailUrl: z.string().nullable(),
  })
  .meta({ id: 'Vehicle' });

export const vehicleFieldsSchema = z
  .object({
    name: textSchema(60).min(1),
    callsign: textSchema(20),
    seats: z.int().min(1).max(60),
    licenceCategory: z.enum(LICENCE_CATEGORIES).default('C'),
    photoId: z.uuid().nullable().default(null),
  })
  .meta({ id: 'VehicleFields' });
export type VehicleFields = z.infer<typeof vehicleFieldsSchema>;
