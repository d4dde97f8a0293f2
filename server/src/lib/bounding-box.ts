import { type Column, sql } from 'drizzle-orm';
import { z } from 'zod';
import { latitudeSchema, longitudeSchema } from './schemas.ts';

export const boundingBoxSchema = z
  .string()
  .max(120)
  .describe('minLng,minLat,maxLng,maxLat')
  .transform((text) => text.split(',').map((part) => (part.trim() ? Number(part) : NaN)))
  .pipe(z.tuple([longitudeSchema, latitudeSchema, longitudeSchema, latitudeSchema]))
  .transform(([minLng, minLat, maxLng, maxLat]) => ({ minLng, minLat, maxLng, maxLat }))
  .refine(
    (box) => box.minLng <= box.maxLng && box.minLat <= box.maxLat,
    'must have minLng <= maxLng and minLat <= maxLat',
  );

export type BoundingBox = z.infer<typeof boundingBoxSchema>;

export function isInBoundingBox(location: Column, { minLng, minLat, maxLng, maxLat }: BoundingBox) {
  return sql`${location} && ST_MakeEnvelope(${minLng}, ${minLat}, ${maxLng}, ${maxLat}, 4326)`;
}
