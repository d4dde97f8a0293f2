import { addMinutes } from 'date-fns';
import { and, eq, sql } from 'drizzle-orm';
import type { Executor } from '../../database/client.ts';
import { defineStatement } from '../../database/prepared.ts';
import { users } from '../accounts/tables.ts';
import { brigades } from '../brigades/tables.ts';
import { isActiveMembership } from '../memberships/active-membership.ts';
import { getCurrentUnavailability } from '../memberships/availability.ts';
import { memberships } from '../memberships/tables.ts';
import { storeNotifications } from '../notifications/notify.ts';
import { cancelPushes, enqueuePushes, type NewPush } from '../push/push-queue.ts';
import { type DeliveryChange, saveDeliveries } from './deliveries.ts';
import { type AlarmRow, responses } from './tables.ts';
import { getAlarmTitle, getInboxTitle, getPushMessage, getAlarmClosedTitle } from './texts.ts';

/** After this time the crew has left, and a siren would only wake someone for nothing. */
export const ALARM_PUSH_EXPIRY_MINUTES = 10;
const CLOSED_PUSH_EXPIRY_MINUTES = 60;

type Member = Awaited<ReturnType<typeof listMembers>>[number];

const membersStatement = defineStatement('list_alarm_members', (executor) =>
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

function listMembers(executor: Executor, { id: alarmId, brigadeId }: AlarmRow) {
  return membersStatement(executor).execute({ alarmId, brigadeId });
}

const getUserIds = (members: Member[]) => members.map((member) => member.userId);

function needsAlarmPush({ choice, unavailableUntil }: Member, now: Date) {
  return choice === null && getCurrentUnavailability(unavailableUntil, now) === null;
}

function buildPushes(
  alarm: AlarmRow,
  kind: 'alarm' | 'alarmClosed',
  recipients: Member[],
  expiresAt: Date,
) {
  const { id: alarmId, brigadeId, createdAt } = alarm;
  const title = kind === 'alarm' ? getAlarmTitle(alarm) : getAlarmClosedTitle(alarm);
  return recipients.map(({ userId, language, brigadeName }): NewPush => ({
    userId,
    tag: alarmId,
    title: title[language],
    message: getPushMessage(alarm, brigadeName)[language],
    data: { kind, alarmId, brigadeId, alarmCreatedAt: createdAt.toISOString() },
    expiresAt,
  }));
}

function buildDelivery(alarm: AlarmRow, member: Member, now: Date): DeliveryChange {
  const status = needsAlarmPush(member, now) ? 'pending' : 'unavailable';
  return { brigadeId: alarm.brigadeId, alarmId: alarm.id, userId: member.userId, status };
}

async function enqueueAlarmPushes(
  executor: Executor,
  alarm: AlarmRow,
  recipients: Member[],
  now: Date,
) {
  const expiresAt = addMinutes(now, ALARM_PUSH_EXPIRY_MINUTES);
  await enqueuePushes(executor, buildPushes(alarm, 'alarm', recipients, expiresAt), now);
}

/** Unavailable members get the entry in their notification list, but no push. */
export async function sendAlarmPush(transaction: Executor, alarm: AlarmRow) {
  const now = alarm.createdAt;
  const members = await listMembers(transaction, alarm);
  const recipients = members.filter((member) => needsAlarmPush(member, now));
  const changes = members.map((member) => buildDelivery(alarm, member, now));
  await saveDeliveries(transaction, changes);
  await enqueueAlarmPushes(transaction, alarm, recipients, now);
  await storeNotifications(transaction, {
    userIds: getUserIds(members),
    brigadeId: alarm.brigadeId,
    kind: 'alarm',
    refId: alarm.id,
    title: getInboxTitle(alarm),
  });
}

/** Sends the current text to the available members without a response. Returns their count. */
export async function resendAlarmPush(transaction: Executor, alarm: AlarmRow, now: Date) {
  const members = await listMembers(transaction, alarm);
  const recipients = members.filter((member) => needsAlarmPush(member, now));
  const changes = recipients.map((member) => buildDelivery(alarm, member, now));
  await saveDeliveries(transaction, changes);
  await cancelPushes(transaction, alarm.id, getUserIds(recipients));
  await enqueueAlarmPushes(transaction, alarm, recipients, now);
  return recipients.length;
}

/** Also goes to members without a response while the alarm is recent: they may be on their way. */
export async function sendAlarmClosedPush(
  transaction: Executor,
  alarm: AlarmRow,
  closedBy: string,
  now: Date,
) {
  const members = await listMembers(transaction, alarm);
  const isRecent = now < addMinutes(alarm.lastAlertedAt, ALARM_PUSH_EXPIRY_MINUTES);
  const recipients = members
    .filter((member) => member.userId !== closedBy && member.choice !== 'no')
    .filter((member) => member.choice !== null || (isRecent && needsAlarmPush(member, now)));
  const expiresAt = addMinutes(now, CLOSED_PUSH_EXPIRY_MINUTES);
  await cancelPushes(transaction, alarm.id, getUserIds(members));
  await enqueuePushes(transaction, buildPushes(alarm, 'alarmClosed', recipients, expiresAt), now);
  await storeNotifications(transaction, {
    userIds: getUserIds(recipients),
    brigadeId: alarm.brigadeId,
    kind: 'alarmClosed',
    refId: alarm.id,
    title: getAlarmClosedTitle(alarm),
  });
}
