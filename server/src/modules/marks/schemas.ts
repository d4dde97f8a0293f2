import { z } from 'zod';
import { brigadeParamsSchema, textSchema } from '../../lib/schemas.ts';
import { removeDuplicateTypes } from '../crew/qualification-types.ts';
import { localizedTextSchema, typeInputSchema } from '../crew/record-schemas.ts';

export const MAX_MARK_COUNT = 30;

export const markParamsSchema = brigadeParamsSchema.extend({ markId: z.uuid() });

const badgeShape = { id: z.uuid(), label: z.string(), color: z.string() };

export const functionMarkSchema = z
  .object({
    ...badgeShape,
    name: z.string(),
    requiredQualTypes: z.array(z.string()),
    requiredQualNames: z.array(localizedTextSchema),
  })
  .meta({ id: 'FunctionMark' });

export const assignedMarkSchema = z
  .object({
    ...badgeShape,
    name: z.string(),
    applies: z.boolean(),
    unmetRequirements: z.array(
      z.object({
        type: z.string(),
        name: localizedTextSchema,
        reason: z.enum(['missing', 'expired']),
      }),
    ),
  })
  .meta({ id: 'AssignedMark' });

export const markFieldsSchema = z
  .object({
    label: textSchema(4).min(1),
    name: textSchema(40).default(''),
    color: z.string().regex(/^#[0-9A-Fa-f]{6}$/),
    requiredQualTypes: z.array(typeInputSchema).max(20).overwrite(removeDuplicateTypes),
  })
  .meta({ id: 'MarkFields' });
export type MarkFields = z.infer<typeof markFieldsSchema>;

export const markAssignmentSchema = z.object({ markIds: z.array(z.uuid()).max(MAX_MARK_COUNT) });
