import { z } from 'zod';
import { brigadeParamsSchema, textSchema } from '../../lib/schemas.ts';
import { brigadeSummarySchema } from '../brigades/schemas.ts';
import { MEMBERSHIP_STATUSES, ROLES } from './tables.ts';

const MAX_NOTE_LENGTH = 500;

export const membershipParamsSchema = brigadeParamsSchema.extend({ membershipId: z.uuid() });
export const joinRequestBodySchema = z.object({ note: textSchema(MAX_NOTE_LENGTH).default('') });
export const rolesSchema = z.object({ roles: z.array(z.enum(ROLES)).max(ROLES.length) });

export const joinStatusSchema = z
  .object({
    brigade: brigadeSummarySchema.extend({
      gmina: z.string().nullable(),
      county: z.string().nullable(),
    }),
    /** When false, only the operator can answer a request. */
    hasAdmin: z.boolean(),
    /** Null when the user has never asked to join this brigade. */
    request: z
      .object({ status: z.enum(MEMBERSHIP_STATUSES), note: z.string(), requestedAt: z.date() })
      .nullable(),
  })
  .meta({ id: 'JoinStatus' });

export const joinRequestSchema = z
  .object({
    membershipId: z.uuid(),
    displayName: z.string(),
    email: z.string().nullable(),
    avatarUrl: z.string().nullable(),
    note: z.string(),
    requestedAt: z.date(),
  })
  .meta({ id: 'JoinRequest' });
