import { z } from 'zod';
import { boundingBoxSchema } from '../../lib/bounding-box.ts';

const MAX_BOX_DEGREES = 1;

export const hydrantTypeSchema = z.enum(['pillar', 'underground', 'wall', 'pipe', 'suctionPoint']);

const mapFeatureSchema = z
  .object({
    id: z.string(),
    kind: z.enum(['hydrant', 'kmPost']),
    lat: z.number(),
    lng: z.number(),
    label: z.string().nullable().describe('The kilometre of a post, or "DN 80" for a hydrant.'),
    hydrantType: hydrantTypeSchema.nullable(),
    diameterMm: z.int().nullable(),
    roadRef: z.string().nullable().describe('The number of the road that a post belongs to.'),
  })
  .meta({ id: 'MapFeature' });
export type MapFeature = z.infer<typeof mapFeatureSchema>;

export const nearbyHydrantSchema = mapFeatureSchema
  .extend({ distanceMeters: z.int().describe('In a straight line.') })
  .meta({ id: 'NearbyHydrant' });
export type NearbyHydrant = z.infer<typeof nearbyHydrantSchema>;

export const mapFeatureQuerySchema = z.object({
  kind: mapFeatureSchema.shape.kind.describe('`hydrant` includes suction points.'),
  bbox: boundingBoxSchema.refine(
    (box) => Math.max(box.maxLng - box.minLng, box.maxLat - box.minLat) <= MAX_BOX_DEGREES,
    `must span at most ${MAX_BOX_DEGREES} degree`,
  ),
});

export const mapFeatureListSchema = z
  .object({ items: z.array(mapFeatureSchema), isTruncated: z.boolean() })
  .meta({ id: 'MapFeatureList' });
