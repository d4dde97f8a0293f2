import { z } from 'zod';
import { brigadeParamsSchema, textSchema, timestampSchema } from '../../lib/schemas.ts';
import { BOARD_ANSWERS } from './tables.ts';

export const boardItemParamsSchema = brigadeParamsSchema.extend({ itemId: z.uuid() });
export const boardAnswerSchema = z.enum(BOARD_ANSWERS).meta({ id: 'BoardAnswer' });

const boardTimeSchema = timestampSchema
  .refine(
    (time) => time.getUTCFullYear() >= 2000 && time.getUTCFullYear() < 2100,
    'must be between 2000 and 2099',
  )
  .nullable()
  .default(null);

export const boardItemFieldsSchema = z
  .object({
    title: textSchema(120).min(1),
    body: textSchema(4000).default(''),
    eventAt: boardTimeSchema,
    mandatory: z.boolean().default(false),
    deadline: boardTimeSchema,
  })
  .refine((fields) => !fields.mandatory || fields.deadline, {
    path: ['deadline'],
    message: 'is required when mandatory is true',
  })
  .meta({ id: 'BoardItemFields' });
export type BoardItemFields = z.infer<typeof boardItemFieldsSchema>;

export const boardItemSchema = z
  .object({
    id: z.uuid(),
    title: z.string(),
    body: z.string(),
    eventAt: z.date().nullable(),
    mandatory: z.boolean(),
    deadline: z.date().nullable(),
    authorName: z.string(),
    createdAt: z.date(),
    ownAnswer: boardAnswerSchema.nullable(),
    isOwnAnswerLate: z.boolean(),
    /** Both counts cover the brigade's current members. */
    answeredCount: z.int(),
    memberCount: z.int(),
  })
  .meta({ id: 'BoardItem' });

export const boardPageSchema = z
  .object({ items: z.array(boardItemSchema), nextOffset: z.int().nullable() })
  .meta({ id: 'BoardPage' });

const boardMemberSchema = z
  .object({
    userId: z.uuid(),
    displayName: z.string(),
    avatarUrl: z.string().nullable(),
    answer: boardAnswerSchema.nullable(),
    isLate: z.boolean(),
  })
  .meta({ id: 'BoardMember' });

export const boardItemDetailsSchema = boardItemSchema
  .extend({
    /** Members without an answer are listed only for commanders. */
    members: z.array(boardMemberSchema),
  })
  .meta({ id: 'BoardItemDetails' });

export const engagementSchema = z
  .object({ percent: z.int().nullable(), answeredCount: z.int(), dueCount: z.int() })
  .meta({ id: 'Engagement' });

export const calendarFeedSchema = z
  .object({ url: z.string().nullable() })
  .meta({ id: 'CalendarFeed' });
