import { z } from 'zod';
import { brigadeParamsSchema, emailSchema, positionSchema, textSchema } from '../../lib/schemas.ts';
import { BRIGADE_KINDS } from '../brigades/tables.ts';
import { vehicleSchema } from '../vehicles/schemas.ts';

/** An empty text clears the value. */
const optionalTextSchema = (maxLength: number) =>
  textSchema(maxLength)
    .nullable()
    .overwrite((text) => text || null);

export const photoParamsSchema = brigadeParamsSchema.extend({ photoId: z.uuid() });

export const photoSchema = z
  .object({
    id: z.uuid(),
    url: z.string(),
    thumbnailUrl: z.string(),
    caption: z.string().nullable(),
    createdAt: z.date(),
  })
  .meta({ id: 'Photo' });

const captionSchema = optionalTextSchema(120);

export const newPhotoSchema = z
  .object({ mediaId: z.uuid(), caption: captionSchema.default(null) })
  .meta({ id: 'NewPhoto' });
export type NewPhoto = z.infer<typeof newPhotoSchema>;

export const photoFieldsSchema = z
  .object({ caption: captionSchema, isCover: z.boolean().default(false) })
  .meta({ id: 'PhotoFields' });
export type PhotoFields = z.infer<typeof photoFieldsSchema>;

export const brigadeCardSchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    officialName: z.string().nullable(),
    kind: z.enum(BRIGADE_KINDS),
    inRescueSystem: z.boolean().nullable(),
    foundedYear: z.int().nullable(),
    crewCount: z.int().nullable(),
    minimumCrewCount: z.int(),
    lat: z.number(),
    lng: z.number(),
    address: z.string().nullable(),
    locality: z.string().nullable(),
    gmina: z.string().nullable(),
    county: z.string().nullable(),
    phone: z.string().nullable(),
    email: z.string().nullable(),
    updatedAt: z.date(),
    hasAdmin: z.boolean(),
    vehicles: z.array(vehicleSchema),
    photos: z.array(photoSchema),
  })
  .meta({ id: 'BrigadeCard', description: 'Null means that no source states the fact.' });

export const brigadeChangesSchema = z
  .object({
    name: textSchema(80).min(1),
    officialName: optionalTextSchema(200),
    inRescueSystem: z.boolean().nullable(),
    foundedYear: z.int().min(1800).nullable(),
    crewCount: z.int().min(0).max(1000).nullable(),
    minimumCrewCount: z.int().min(2).max(12),
    address: optionalTextSchema(200),
    gmina: optionalTextSchema(80),
    county: optionalTextSchema(80),
    phone: textSchema(30)
      .regex(/^\+?[\d ()-]{3,}$/)
      .nullable(),
    email: emailSchema.nullable(),
    position: positionSchema,
  })
  .partial()
  .meta({ id: 'BrigadeChanges' });
export type BrigadeChanges = z.infer<typeof brigadeChangesSchema>;
