import { z } from 'zod';
import { LANGUAGES } from '../../lib/language.ts';
import { textSchema } from '../../lib/schemas.ts';
import { MEDIA_KINDS } from '../media/tables.ts';
import { MEMBERSHIP_STATUSES, ROLES } from '../memberships/tables.ts';

const ownMembershipSchema = z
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

export const displayNameSchema = textSchema(60).min(2);

export const profileChangesSchema = z
  .object({
    displayName: displayNameSchema,
    language: z.enum(LANGUAGES),
    /** A photo that the user has uploaded. Null removes the avatar. */
    avatarMediaId: z.uuid().nullable(),
  })
  .partial()
  .refine((changes) => Object.keys(changes).length > 0, 'must change at least one field')
  .meta({ id: 'ProfileChanges' });

const rowsByNameSchema = z.record(z.string(), z.array(z.record(z.string(), z.unknown())));

export const dataExportSchema = z
  .object({
    exportedAt: z.date(),
    account: z.record(z.string(), z.unknown()),
    /** The user's rows, by table name. */
    records: rowsByNameSchema,
    /** What the ids in `records` stand for. */
    references: rowsByNameSchema,
    /** `dataUrl` is null for a file beyond the export's size limit. */
    files: z.array(
      z.object({ id: z.uuid(), kind: z.enum(MEDIA_KINDS), dataUrl: z.string().nullable() }),
    ),
  })
  .meta({ id: 'DataExport' });
