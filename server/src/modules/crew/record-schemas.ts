import { z } from 'zod';
import { textSchema } from '../../lib/schemas.ts';
import { MEDIA_MIME_TYPES } from '../media/tables.ts';
import { membershipParamsSchema } from '../memberships/schemas.ts';
import { EXPIRY_STATUSES } from './expiry.ts';
import { normalizeType } from './qualification-types.ts';

export const qualificationParamsSchema = membershipParamsSchema.extend({
  qualificationId: z.uuid(),
});
export const medicalCheckParamsSchema = membershipParamsSchema.extend({ checkId: z.uuid() });
export const createdRecordSchema = z.object({ id: z.uuid() });

export const localizedTextSchema = z
  .object({ pl: z.string(), en: z.string() })
  .meta({ id: 'LocalizedText' });

export const typeInputSchema = textSchema(60).min(1).overwrite(normalizeType);
export const expiryStatusSchema = z.enum(EXPIRY_STATUSES).meta({ id: 'ExpiryStatus' });

const dateInputSchema = z.iso
  .date()
  .refine((date) => date >= '1950' && date < '2100', 'must be between 1950 and 2099');

const expiryShape = {
  status: expiryStatusSchema,
  remainingDays: z.int().nullable().describe('0 on the last valid day; null without an expiry'),
};

export const qualificationTypeSchema = z
  .object({ type: z.string(), name: localizedTextSchema, validityYears: z.int().nullable() })
  .meta({ id: 'QualificationType' });

export const qualificationSchema = z
  .object({
    id: z.uuid(),
    type: z.string(),
    name: localizedTextSchema,
    validUntil: z.string().nullable(),
    ...expiryShape,
    document: z
      .object({ id: z.uuid(), mimeType: z.enum(MEDIA_MIME_TYPES) })
      .nullable()
      .describe('Also null if the viewer may not read it'),
  })
  .meta({ id: 'Qualification' });

export const qualificationFieldsSchema = z
  .object({
    type: typeInputSchema,
    validUntil: dateInputSchema.nullable().default(null),
    documentId: z.uuid().nullable().default(null),
  })
  .meta({ id: 'QualificationFields' });
export type QualificationFields = z.infer<typeof qualificationFieldsSchema>;

export const medicalCheckSchema = z
  .object({
    id: z.uuid(),
    date: z.string(),
    validUntil: z.string(),
    ...expiryShape,
    isCurrent: z.boolean().describe('False if a later examination replaces it'),
  })
  .meta({ id: 'MedicalCheck' });

export const medicalCheckFieldsSchema = z
  .object({ date: dateInputSchema, validUntil: dateInputSchema })
  .refine((check) => check.validUntil >= check.date, 'validUntil must not be before date')
  .meta({ id: 'MedicalCheckFields' });
export type MedicalCheckFields = z.infer<typeof medicalCheckFieldsSchema>;

const expirySchema = z
  .object({ validUntil: z.string().nullable(), ...expiryShape })
  .meta({ id: 'Expiry' });

export const expiryMatrixSchema = z
  .object({
    types: z.array(z.object({ type: z.string(), name: localizedTextSchema })),
    members: z.array(
      z.object({
        membershipId: z.uuid(),
        qualifications: z.array(expirySchema.nullable()).describe('In the order of `types`'),
        medicalCheck: expirySchema.nullable().describe('Also null if the viewer may not read it'),
      }),
    ),
  })
  .meta({ id: 'ExpiryMatrix' });
