import { and, eq, ne } from 'drizzle-orm';
import type { Executor } from '../../database/client.ts';
import { notifyUsers } from '../notifications/notify.ts';
import { notifications } from '../notifications/tables.ts';
import { listActiveUserIds } from './active-membership.ts';

interface Subject {
  id: string;
  userId: string;
  brigadeId: string;
}

const DECISION_TITLES = {
  joinApproved: { pl: 'Twoja prośba została przyjęta', en: 'Your request was approved' },
  joinDeclined: { pl: 'Twoja prośba została odrzucona', en: 'Your request was declined' },
  membershipRemoved: { pl: 'Usunięto Cię z załogi', en: 'You were removed from the crew' },
};

export function notifyMember(
  executor: Executor,
  { id, userId, brigadeId }: Subject,
  kind: keyof typeof DECISION_TITLES,
) {
  const title = DECISION_TITLES[kind];
  return notifyUsers(executor, { userIds: [userId], brigadeId, kind, refId: id, title });
}

export async function notifyAdminsOfRequest(
  executor: Executor,
  { id, brigadeId }: Omit<Subject, 'userId'>,
  applicantName: string,
) {
  await notifyUsers(executor, {
    userIds: await listActiveUserIds(executor, brigadeId, 'admin'),
    brigadeId,
    kind: 'joinRequested',
    refId: id,
    title: { pl: `${applicantName} prosi o dołączenie`, en: `${applicantName} asks to join` },
  });
}

/** A commander's reminders state other members' medical checks, so they end with the role. */
export async function deleteCrewReminders(executor: Executor, { id, userId, brigadeId }: Subject) {
  await executor
    .delete(notifications)
    .where(
      and(
        eq(notifications.userId, userId),
        eq(notifications.brigadeId, brigadeId),
        eq(notifications.kind, 'expiryReminder'),
        ne(notifications.refId, id),
      ),
    );
}
