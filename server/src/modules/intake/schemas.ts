import { z } from 'zod';
import { latitudeSchema, longitudeSchema, textSchema } from '../../lib/schemas.ts';
import { MAX_TEXT_LENGTH, MAX_TYPE_LENGTH } from '../alarms/schemas.ts';

export const intakeKeySchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    createdByName: z.string(),
    createdAt: z.date(),
    lastUsedAt: z.date().nullable(),
    isActive: z.boolean().describe('False while its creator is not a commander of the brigade.'),
  })
  .meta({ id: 'IntakeKey' });

export const createdIntakeKeySchema = intakeKeySchema
  .extend({ key: z.string().describe('Returned only once.'), url: z.string() })
  .meta({ id: 'CreatedIntakeKey' });

export const newIntakeKeySchema = z
  .object({ name: textSchema(60).min(1) })
  .meta({ id: 'NewIntakeKey' });

/** A sender cannot correct a refused alarm, so unusable parts are dropped and the rest rings. */
function lenientTextSchema(maxLength: number) {
  return z
    .union([z.string(), z.number()])
    .nullish()
    .transform((value) => {
      const text = String(value ?? '').replaceAll('\0', '');
      return text.trim() === '' ? undefined : [...text].slice(0, maxLength).join('');
    });
}

export const externalIdSchema = lenientTextSchema(200);

export const intakeMessageSchema = z
  .object({
    externalId: externalIdSchema,
    type: lenientTextSchema(MAX_TYPE_LENGTH),
    address: lenientTextSchema(MAX_TEXT_LENGTH),
    text: lenientTextSchema(MAX_TEXT_LENGTH),
    lat: latitudeSchema.optional().catch(undefined),
    lng: longitudeSchema.optional().catch(undefined),
    isTest: z.boolean().optional().catch(undefined),
  })
  .meta({ id: 'IntakeMessage' });

export const intakeResultSchema = z
  .object({ id: z.uuid(), outcome: z.enum(['created', 'updated', 'duplicate', 'closed']) })
  .meta({ id: 'IntakeResult' });

export type IntakeMessage = Partial<z.infer<typeof intakeMessageSchema>>;
export type IntakeOutcome = z.infer<typeof intakeResultSchema>['outcome'];
