import type { AlarmDetail } from '../alarms/schemas.ts';
import type { Approach, DisplayAlarm } from './schemas.ts';

function getRole(alarm: AlarmDetail, userId: string) {
  if (alarm.driverId === userId) return 'driver';
  return alarm.commanderId === userId ? 'commander' : null;
}

export function toDisplayAlarm(alarm: AlarmDetail, approach: Approach | null): DisplayAlarm {
  const namesByUserId = new Map(alarm.members.map((member) => [member.userId, member.displayName]));
  const responders = alarm.responses
    .filter(({ choice }) => choice !== 'no')
    .map(
      (response) =>
        ({
          ...response,
          displayName: namesByUserId.get(response.userId) ?? '',
          role: getRole(alarm, response.userId),
        }) as const,
    );
  return { ...alarm, responders, approach };
}
