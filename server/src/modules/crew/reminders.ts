import { addDays } from 'date-fns';
import { and, between, eq, notExists, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { FastifyInstance } from 'fastify';
import type { Database } from '../../database/client.ts';
import type { LocalizedText } from '../../lib/language.ts';
import { getWarsawDate, warsawTime } from '../../lib/time.ts';
import { defineJob } from '../../plugins/jobs.ts';
import { users } from '../accounts/tables.ts';
import { isActiveMembership, listActiveUserIds } from '../memberships/active-membership.ts';
import { memberships } from '../memberships/tables.ts';
import { notifyUsers } from '../notifications/notify.ts';
import { getRemainingDays } from './expiry.ts';
import { getTypeName } from './qualification-types.ts';
import { buildReminderTitle, MEDICAL_CHECK_NAME } from './reminder-titles.ts';
import { medicalChecks, qualifications, type ReminderStage } from './tables.ts';

const FIRST_REMINDER_DAY_COUNT = 60;
const SECOND_REMINDER_DAY_COUNT = 30;
/** A record that expired earlier than this was entered as history and needs no reminder. */
const MAX_OVERDUE_DAY_COUNT = 14;

type RecordTable = typeof qualifications | typeof medicalChecks;

interface DueRecord {
  table: RecordTable;
  id: string;
  name: LocalizedText;
  validUntil: string;
  remindedStage: ReminderStage | null;
  member: { id: string; userId: string; brigadeId: string };
  displayName: string;
}

export const sendExpiryRemindersJob = defineJob('send-expiry-reminders');

function getReminderStage(remainingDays: number): ReminderStage {
  if (remainingDays < 0) return 'expired';
  return remainingDays <= SECOND_REMINDER_DAY_COUNT ? '30Days' : '60Days';
}

function selectDueRecords(database: Database, table: RecordTable, now: Date) {
  const getDate = (dayOffset: number) => getWarsawDate(addDays(now, dayOffset, { in: warsawTime }));
  return database
    .select({
      id: table.id,
      type: 'type' in table ? table.type : sql<null>`null`,
      validUntil: sql<string>`${table.validUntil}::text`,
      remindedStage: table.remindedStage,
      member: { id: memberships.id, userId: memberships.userId, brigadeId: memberships.brigadeId },
      displayName: users.displayName,
    })
    .from(table)
    .innerJoin(users, eq(users.id, table.userId))
    .innerJoin(
      memberships,
      and(
        eq(memberships.userId, table.userId),
        eq(memberships.brigadeId, table.brigadeId),
        isActiveMembership,
        between(
          table.validUntil,
          getDate(-MAX_OVERDUE_DAY_COUNT),
          getDate(FIRST_REMINDER_DAY_COUNT),
        ),
      ),
    );
}

async function listDueRecords(database: Database, now: Date): Promise<DueRecord[]> {
  const later = alias(medicalChecks, 'later');
  const laterChecks = database
    .select()
    .from(later)
    .where(
      and(
        eq(later.brigadeId, medicalChecks.brigadeId),
        eq(later.userId, medicalChecks.userId),
        sql`(${later.date}, ${later.validUntil}) > (${medicalChecks.date}, ${medicalChecks.validUntil})`,
      ),
    );
  const checks = await selectDueRecords(database, medicalChecks, now).where(notExists(laterChecks));
  const dueQualifications = await selectDueRecords(database, qualifications, now);
  return [
    ...checks.map((row) => ({ ...row, table: medicalChecks, name: MEDICAL_CHECK_NAME })),
    ...dueQualifications.map((row) => ({
      ...row,
      table: qualifications,
      name: getTypeName(row.type ?? ''),
    })),
  ];
}

/** The conditional update makes a retried or parallel run skip a reminder that was sent. */
function sendReminder(database: Database, record: DueRecord, stage: ReminderStage) {
  const { table, member } = record;
  return database.transaction(async (transaction) => {
    const { rowCount } = await transaction
      .update(table)
      .set({ remindedStage: stage })
      .where(
        and(
          eq(table.id, record.id),
          eq(table.validUntil, record.validUntil),
          sql`${table.remindedStage} is distinct from ${stage}`,
        ),
      );
    if (rowCount === 0) return;
    const subject = {
      brigadeId: member.brigadeId,
      kind: 'expiryReminder',
      refId: member.id,
    } as const;
    await notifyUsers(transaction, {
      ...subject,
      userIds: [member.userId],
      title: buildReminderTitle(record, stage),
    });
    const commanderIds = await listActiveUserIds(transaction, member.brigadeId, 'commander');
    await notifyUsers(transaction, {
      ...subject,
      userIds: commanderIds.filter((userId) => userId !== member.userId),
      title: buildReminderTitle(record, stage, record.displayName),
    });
  });
}

/** Notifies the member and the commanders once per stage of each expiring record. */
export async function sendExpiryReminders({ database, clock }: FastifyInstance) {
  const now = clock.now();
  const today = getWarsawDate(now);
  for (const record of await listDueRecords(database, now)) {
    const stage = getReminderStage(getRemainingDays(record.validUntil, today));
    if (stage !== record.remindedStage) await sendReminder(database, record, stage);
  }
}
