import { compareAsc, startOfMinute } from 'date-fns';
import { eq } from 'drizzle-orm';
import type { Executor } from '../../database/client.ts';
import { users } from '../accounts/tables.ts';
import { TIMELINE_ENTRY_KINDS, timelineEntries } from '../alarms/tables.ts';
import type { reports } from './tables.ts';

export const TIMELINE_KINDS = [
  'created',
  'firstResponse',
  ...TIMELINE_ENTRY_KINDS,
  'departed',
  'arrived',
  'ended',
] as const;

function createEntries(
  kind: (typeof TIMELINE_KINDS)[number],
  time?: Date | null,
  personName: string | null = null,
) {
  return time ? [{ kind, time, personName }] : [];
}

/** Merges the commands during the alarm with the times in its report, oldest first. */
export async function listTimeline(
  executor: Executor,
  alarm: { id: string; createdAt: Date },
  firstResponse: { displayName: string; respondedAt: Date } | undefined,
  report: typeof reports.$inferSelect | null,
) {
  const commands = await executor
    .select({
      kind: timelineEntries.kind,
      time: timelineEntries.createdAt,
      personName: users.displayName,
    })
    .from(timelineEntries)
    .leftJoin(users, eq(users.id, timelineEntries.userId))
    .where(eq(timelineEntries.alarmId, alarm.id));
  const alarmEntries = [
    ...createEntries('created', report?.isManual ? null : alarm.createdAt),
    ...createEntries('firstResponse', firstResponse?.respondedAt, firstResponse?.displayName),
    ...commands.filter(({ kind }) => kind !== 'closed'),
  ].sort((left, right) => compareAsc(left.time, right.time));
  // Report times have no seconds, so entries of one minute keep the order of this array.
  return [
    ...alarmEntries,
    ...createEntries('departed', report?.departedAt),
    ...createEntries('arrived', report?.arrivedAt),
    ...createEntries('ended', report?.endedAt),
    ...commands.filter(({ kind }) => kind === 'closed'),
  ].sort((left, right) => compareAsc(startOfMinute(left.time), startOfMinute(right.time)));
}
