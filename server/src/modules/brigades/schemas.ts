import { z } from 'zod';
import { BRIGADE_KINDS } from './tables.ts';

export const brigadeSummarySchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    kind: z.enum(BRIGADE_KINDS),
    inRescueSystem: z.boolean().nullable(),
    lat: z.number(),
    lng: z.number(),
  })
  .meta({ id: 'BrigadeSummary' });

export const brigadePinsSchema = z
  .object({
    ids: z.array(z.uuid()),
    names: z.array(z.string()),
    kinds: z.array(z.enum(BRIGADE_KINDS)),
    inRescueSystem: z.array(z.boolean().nullable()),
    lats: z.array(z.number()),
    lngs: z.array(z.number()),
  })
  .meta({
    id: 'BrigadePins',
    description: 'Every brigade, as parallel arrays, which compress better than objects.',
  });

export type BrigadePins = z.infer<typeof brigadePinsSchema>;
