import type { AlarmDetail } from '../alarms/schemas.ts';
import type { Approach, DisplayAlarm } from './schemas.ts';

function getRole(alarm: AlarmDetail, userId: string) {
  if (alarm.driverId === userId) return 'driver';
  return alarm.commanderId === userId ? 'commander' : null;
}

export function toDisplayAlarm(alarm: AlarmDetail, approach: Approach | null): DisplayAlarm {
  const membersByUserId = new Map(alarm.members.map((member) => [member.userId, member]));
  const responders = alarm.responses
    .filter(({ choice }) => choice !== 'no')
    .map((response) => {
      const member = membersByUserId.get(response.userId);
      return {
        ...response,
        displayName: member?.displayName ?? '',
        isQualifiedDriver: member?.isQualifiedDriver ?? false,
        isQualifiedCommander: member?.isQualifiedCommander ?? false,
        role: getRole(alarm, response.userId),
      } as const;
    });
  return { ...alarm, responders, approach };
}
