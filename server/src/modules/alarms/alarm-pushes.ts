import { addMinutes } from 'date-fns';
import { and, eq, sql } from 'drizzle-orm';
import type { Executor } from '../../database/client.ts';
import { defineStatement } from '../../database/prepared.ts';
import { users } from '../accounts/tables.ts';
import { brigades } from '../brigades/tables.ts';
import { isActiveMembership } from '../memberships/active-membership.ts';
import { memberships } from '../memberships/tables.ts';
import { storeNotifications } from '../notifications/notify.ts';
import { cancelPushes, enqueuePushes, type NewPush } from '../push/push-queue.ts';
import { type DeliveryChange, saveDeliveries } from './deliveries.ts';
import { type AlarmRow, responses } from './tables.ts';
import { getAlarmTitle, getInboxTitle, getPushMessage, getStandDownTitle } from './texts.ts';

/** After this time the crew has left, and a siren would only wake someone for nothing. */
export const ALARM_PUSH_EXPIRY_MINUTES = 10;
const STAND_DOWN_EXPIRY_MINUTES = 60;

type Recipient = Awaited<ReturnType<typeof listRecipients>>[number];

const recipientsStatement = defineStatement('list_alarm_recipients', (executor) =>
  executor
    .select({
      userId: memberships.userId,
      unavailableUntil: memberships.unavailableUntil,
      language: users.language,
      brigadeName: brigades.name,
      choice: responses.choice,
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .innerJoin(brigades, eq(brigades.id, memberships.brigadeId))
    .leftJoin(
      responses,
      and(eq(responses.alarmId, sql.placeholder('alarmId')), eq(responses.userId, users.id)),
    )
    .where(and(eq(memberships.brigadeId, sql.placeholder('brigadeId')), isActiveMembership)),
);

function listRecipients(executor: Executor, { id: alarmId, brigadeId }: AlarmRow) {
  return recipientsStatement(executor).execute({ alarmId, brigadeId });
}

const getUserIds = (recipients: Recipient[]) => recipients.map((recipient) => recipient.userId);

function isAwaited({ choice, unavailableUntil }: Recipient, now: Date) {
  return choice === null && (unavailableUntil === null || unavailableUntil <= now);
}

function buildPushes(
  alarm: AlarmRow,
  kind: 'alarm' | 'alarmClosed',
  recipients: Recipient[],
  expiresAt: Date,
) {
  const { id: alarmId, brigadeId, createdAt } = alarm;
  const title = kind === 'alarm' ? getAlarmTitle(alarm) : getStandDownTitle(alarm);
  return recipients.map(({ userId, language, brigadeName }): NewPush => ({
    userId,
    tag: alarmId,
    title: title[language],
    message: getPushMessage(alarm, brigadeName)[language],
    data: { kind, alarmId, brigadeId, alarmCreatedAt: createdAt.toISOString() },
    expiresAt,
  }));
}

function buildDelivery(alarm: AlarmRow, recipient: Recipient, now: Date): DeliveryChange {
  const status = isAwaited(recipient, now) ? 'pending' : 'unavailable';
  return { brigadeId: alarm.brigadeId, alarmId: alarm.id, userId: recipient.userId, status };
}

async function enqueueSirens(executor: Executor, alarm: AlarmRow, awaited: Recipient[], now: Date) {
  const expiresAt = addMinutes(now, ALARM_PUSH_EXPIRY_MINUTES);
  await enqueuePushes(executor, buildPushes(alarm, 'alarm', awaited, expiresAt), now);
}

/** Unavailable members get the entry in their notification list, but no push. */
export async function sendAlarmPush(transaction: Executor, alarm: AlarmRow) {
  const now = alarm.createdAt;
  const recipients = await listRecipients(transaction, alarm);
  const awaited = recipients.filter((recipient) => isAwaited(recipient, now));
  const changes = recipients.map((recipient) => buildDelivery(alarm, recipient, now));
  await saveDeliveries(transaction, changes);
  await enqueueSirens(transaction, alarm, awaited, now);
  await storeNotifications(transaction, {
    userIds: getUserIds(recipients),
    brigadeId: alarm.brigadeId,
    kind: 'alarm',
    refId: alarm.id,
    title: getInboxTitle(alarm),
  });
}

/** Sends the alarm's current text to the available members who have not answered. */
export async function resendAlarmPush(transaction: Executor, alarm: AlarmRow, now: Date) {
  const recipients = await listRecipients(transaction, alarm);
  const awaited = recipients.filter((recipient) => isAwaited(recipient, now));
  const changes = awaited.map((recipient) => buildDelivery(alarm, recipient, now));
  await saveDeliveries(transaction, changes);
  await cancelPushes(transaction, alarm.id, getUserIds(awaited));
  await enqueueSirens(transaction, alarm, awaited, now);
  return awaited.length;
}

/** Also goes to members without an answer while the alarm is recent: they may be on their way. */
export async function sendStandDownPush(
  transaction: Executor,
  alarm: AlarmRow,
  closedBy: string,
  now: Date,
) {
  const members = await listRecipients(transaction, alarm);
  const isRecent = now < addMinutes(alarm.lastAlertedAt, ALARM_PUSH_EXPIRY_MINUTES);
  const recipients = members
    .filter((member) => member.userId !== closedBy && member.choice !== 'no')
    .filter((member) => member.choice !== null || (isRecent && isAwaited(member, now)));
  const expiresAt = addMinutes(now, STAND_DOWN_EXPIRY_MINUTES);
  await cancelPushes(transaction, alarm.id, getUserIds(members));
  await enqueuePushes(transaction, buildPushes(alarm, 'alarmClosed', recipients, expiresAt), now);
  await storeNotifications(transaction, {
    userIds: getUserIds(recipients),
    brigadeId: alarm.brigadeId,
    kind: 'alarmClosed',
    refId: alarm.id,
    title: getStandDownTitle(alarm),
  });
}
