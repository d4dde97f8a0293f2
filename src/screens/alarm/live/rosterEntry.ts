import { findMember, findResponse, type AlarmDetail } from '@/models/alarm';

/** Everything that one row shows. Null for someone who has left the brigade. */
export function selectRosterEntry(alarm: AlarmDetail, userId: string) {
  const member = findMember(alarm, userId);
  if (!member) return null;
  return {
    member,
    response: findResponse(alarm, userId) ?? null,
    isActive: alarm.status === 'active',
    isDriver: alarm.driverId === userId,
    isCommander: alarm.commanderId === userId,
    isClosest: alarm.summary.closestUserId === userId,
  };
}

export type RosterEntry = NonNullable<ReturnType<typeof selectRosterEntry>>;
