import { z } from 'zod';
import { LANGUAGES } from '../../lib/language.ts';
import { MEMBERSHIP_STATUSES, ROLES } from '../memberships/tables.ts';

export const ownMembershipSchema = z
  .object({
    id: z.uuid(),
    status: z.enum(MEMBERSHIP_STATUSES),
    roles: z.array(z.enum(ROLES)),
    joinedAt: z.date().nullable(),
    unavailableUntil: z.date().nullable(),
    brigade: z.object({ id: z.uuid(), name: z.string(), lat: z.number(), lng: z.number() }),
  })
  .meta({ id: 'OwnMembership' });

export const meSchema = z
  .object({
    id: z.uuid(),
    email: z.string().nullable(),
    displayName: z.string(),
    avatarUrl: z.string().nullable(),
    language: z.enum(LANGUAGES),
    memberships: z.array(ownMembershipSchema),
  })
  .meta({ id: 'Me' });
