import { z } from 'zod';
import { positionParameterSchema } from '../../lib/position-parameter.ts';
import { latitudeSchema, longitudeSchema, textSchema } from '../../lib/schemas.ts';

const searchKindSchema = z.enum([
  'brigade',
  'locality',
  'street',
  'address',
  'roadPosition',
  'coordinates',
]);
export type SearchKind = z.infer<typeof searchKindSchema>;

export const searchResultSchema = z
  .object({
    kind: searchKindSchema,
    label: z.string(),
    detail: z.string().nullable().describe('Tells results with the same label apart'),
    lat: z.number(),
    lng: z.number(),
    approximate: z.boolean(),
    brigadeId: z.uuid().nullable(),
  })
  .meta({ id: 'SearchResult' });
export type SearchResult = z.infer<typeof searchResultSchema>;

export const searchQuerySchema = z.object({
  q: textSchema(200),
  near: positionParameterSchema.optional().describe('The bias point, as `lat,lng`'),
  kinds: z
    .string()
    .max(100)
    .transform((text) => text.split(','))
    .pipe(z.array(searchKindSchema))
    .optional()
    .describe('Comma-separated result kinds; all by default'),
  limit: z.coerce.number().int().min(1).max(20).default(10),
});
export type SearchQuery = z.infer<typeof searchQuerySchema>;

export const reverseGeocodeQuerySchema = z.object({
  lat: z.coerce.number().pipe(latitudeSchema),
  lng: z.coerce.number().pipe(longitudeSchema),
});

export const reverseGeocodeResponseSchema = z.object({ result: searchResultSchema.nullable() });
