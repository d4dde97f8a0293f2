import { and, eq, inArray, or } from 'drizzle-orm';
import type { Executor } from '../../database/client.ts';
import { responses } from '../alarms/tables.ts';
import { revokeSession } from '../auth/sessions.ts';
import { sessions, signInCodes } from '../auth/tables.ts';
import { qualifications } from '../crew/tables.ts';
import { deleteUnreferencedMedia } from '../media/cleanup.ts';
import { media } from '../media/tables.ts';
import { listActiveUserIds } from '../memberships/active-membership.ts';
import { assertNotLastAdmin, lockBrigade, lockUser } from '../memberships/invariants.ts';
import { resetMembership } from '../memberships/repository.ts';
import { memberships } from '../memberships/tables.ts';
import { deleteBrigadeNotifications } from '../notifications/delete-notifications.ts';
import { notifications } from '../notifications/tables.ts';
import { matchUserRows, PERSONAL_DATA_SOURCES } from './personal-data.ts';
import { users } from './tables.ts';

/** Polish, like the official documents in which a former member's name appears. */
export const DELETED_USER_NAME = 'Konto usunięte';

async function endAllMemberships(transaction: Executor, userId: string) {
  const ownMemberships = await transaction
    .select()
    .from(memberships)
    .where(eq(memberships.userId, userId))
    .orderBy(memberships.brigadeId);
  for (const membership of ownMemberships) {
    const { brigadeId } = membership;
    await lockBrigade(transaction, brigadeId);
    // A brigade's only member has nobody to name as a successor, and may still delete the account.
    const memberUserIds = await listActiveUserIds(transaction, brigadeId);
    if (memberUserIds.length > 1) await assertNotLastAdmin(transaction, userId, brigadeId);
    await resetMembership(transaction, membership.id);
    await deleteNotificationsAboutMember(transaction, membership);
  }
}

/** The titles of these notifications, which other users received, contain the member's name. */
async function deleteNotificationsAboutMember(
  transaction: Executor,
  { id, userId, brigadeId }: typeof memberships.$inferSelect,
) {
  const answeredAlarmIds = transaction
    .select({ id: responses.alarmId })
    .from(responses)
    .where(eq(responses.userId, userId));
  const isAboutMember = or(
    eq(notifications.refId, id),
    and(
      eq(notifications.kind, 'assignmentDropped'),
      inArray(notifications.refId, answeredAlarmIds),
    ),
  );
  await deleteBrigadeNotifications(transaction, brigadeId, isAboutMember);
}

async function revokeAllSessions(transaction: Executor, userId: string) {
  const rows = await transaction.select().from(sessions).where(eq(sessions.userId, userId));
  for (const session of rows) await revokeSession(transaction, session.id);
}

async function erasePersonalRows(transaction: Executor, userId: string) {
  for (const source of PERSONAL_DATA_SOURCES) {
    if (source.onAccountDeletion === 'keep') continue;
    await transaction.delete(source.userColumns[0].table).where(matchUserRows(source, userId));
  }
  await transaction
    .update(responses)
    .set({ lat: null, lng: null })
    .where(eq(responses.userId, userId));
}

/** The user's uploads, and the documents that commanders uploaded for the user. */
async function listOwnMediaIds(transaction: Executor, userId: string) {
  const rows = await transaction
    .select({ id: media.id })
    .from(media)
    .where(eq(media.ownerId, userId))
    .union(
      transaction
        .select({ id: media.id })
        .from(qualifications)
        .innerJoin(media, eq(media.id, qualifications.documentId))
        .where(eq(qualifications.userId, userId)),
    );
  return rows.map(({ id }) => id);
}

export function deleteAccount(database: Executor, userId: string, now: Date) {
  return database.transaction(async (transaction) => {
    const { email } = await lockUser(transaction, userId);
    const mediaIds = await listOwnMediaIds(transaction, userId);
    await endAllMemberships(transaction, userId);
    await revokeAllSessions(transaction, userId);
    await erasePersonalRows(transaction, userId);
    if (email) await transaction.delete(signInCodes).where(eq(signInCodes.email, email));
    await transaction
      .update(users)
      .set({ email: null, displayName: DELETED_USER_NAME, avatarUrl: null, deletedAt: now })
      .where(eq(users.id, userId));
    await deleteUnreferencedMedia(transaction, inArray(media.id, mediaIds));
  });
}
