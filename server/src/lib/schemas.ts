import { z } from 'zod';

/** Trimmed user text. PostgreSQL cannot store the NUL character. */
export function textSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine((text) => !text.includes('\0'), 'must not contain the NUL character');
}

export function listSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({ items: z.array(itemSchema) });
}

/** A request timestamp with a UTC offset. Response schemas use `z.date()`. */
export const timestampSchema = z.iso.datetime({ offset: true }).transform((text) => new Date(text));

export const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email());
export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
export const positionSchema = z
  .object({ lat: latitudeSchema, lng: longitudeSchema })
  .meta({ id: 'Position' });
export type Position = z.infer<typeof positionSchema>;

export const brigadeParamsSchema = z.object({ brigadeId: z.uuid() });
export const alarmParamsSchema = z.object({ alarmId: z.uuid() });
export const noContentSchema = z.undefined().describe('No content');
export const errorSchema = z
  .object({ code: z.string(), message: z.string() })
  .meta({ id: 'Error' });
