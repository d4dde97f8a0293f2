import { arrayContains, eq, or } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { alarms, deliveries, responses, timelineEntries } from '../alarms/tables.ts';
import { sessions } from '../auth/tables.ts';
import { boardAnswers, boardItems } from '../board/tables.ts';
import { reports } from '../incidents/tables.ts';
import { medicalChecks, qualifications } from '../crew/tables.ts';
import { media } from '../media/tables.ts';
import { intakeKeys } from '../intake/tables.ts';
import { memberships } from '../memberships/tables.ts';
import { notifications } from '../notifications/tables.ts';
import { oidcIdentities } from '../oidc/tables.ts';
import { devices, pushJobs } from '../push/tables.ts';
import { displayLinks } from '../station-display/tables.ts';

export interface PersonalDataSource {
  /** The columns of one table that reference `users`. */
  userColumns: [PgColumn, ...PgColumn[]];
  /** An array of user ids, which has no foreign key. */
  userListColumn?: PgColumn;
  /** `keep` is for the brigade's history, which then refers to the anonymized account. */
  onAccountDeletion: 'erase' | 'keep';
  /** Columns that the export leaves out. */
  secretColumns?: PgColumn[];
}

/** Drives the data export and the account deletion. A test fails when a table is missing. */
export const PERSONAL_DATA_SOURCES: PersonalDataSource[] = [
  { userColumns: [devices.userId], onAccountDeletion: 'erase', secretColumns: [devices.token] },
  {
    userColumns: [sessions.userId],
    onAccountDeletion: 'erase',
    secretColumns: [sessions.tokenHash],
  },
  { userColumns: [oidcIdentities.userId], onAccountDeletion: 'erase' },
  { userColumns: [notifications.userId], onAccountDeletion: 'erase' },
  { userColumns: [pushJobs.userId], onAccountDeletion: 'erase' },
  {
    userColumns: [intakeKeys.createdBy],
    onAccountDeletion: 'erase',
    secretColumns: [intakeKeys.keyHash],
  },
  {
    userColumns: [displayLinks.createdBy],
    onAccountDeletion: 'erase',
    secretColumns: [displayLinks.keyHash],
  },
  { userColumns: [qualifications.userId], onAccountDeletion: 'erase' },
  { userColumns: [medicalChecks.userId], onAccountDeletion: 'erase' },
  // A brigade's photos outlive the account. Media that no record references is deleted with it.
  { userColumns: [media.ownerId], onAccountDeletion: 'keep' },
  { userColumns: [memberships.userId], onAccountDeletion: 'keep' },
  {
    userColumns: [alarms.createdBy, alarms.driverId, alarms.commanderId],
    onAccountDeletion: 'keep',
    secretColumns: [alarms.contentHash, alarms.idempotencyHash],
  },
  {
    userColumns: [responses.userId, responses.recordedBy],
    onAccountDeletion: 'keep',
    // A response that the user recorded holds another member's live position.
    secretColumns: [responses.lat, responses.lng],
  },
  { userColumns: [deliveries.userId], onAccountDeletion: 'keep' },
  { userColumns: [timelineEntries.actorId, timelineEntries.userId], onAccountDeletion: 'keep' },
  { userColumns: [reports.authorId], userListColumn: reports.crewIds, onAccountDeletion: 'keep' },
  { userColumns: [boardItems.createdBy], onAccountDeletion: 'keep' },
  { userColumns: [boardAnswers.userId], onAccountDeletion: 'erase' },
];

export function matchUserRows({ userColumns, userListColumn }: PersonalDataSource, userId: string) {
  return or(
    ...userColumns.map((column) => eq(column, userId)),
    userListColumn && arrayContains(userListColumn, [userId]),
  );
}
