import { z } from 'zod';
import { latitudeSchema, longitudeSchema } from '../../lib/schemas.ts';
import { MAX_TEXT_LENGTH, MAX_TYPE_LENGTH } from '../alarms/schemas.ts';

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
