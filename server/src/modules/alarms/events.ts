import type { Executor } from '../../database/client.ts';
import { defineEvent } from '../../plugins/events.ts';

export interface ParticipantKey {
  brigadeId: string;
  alarmId: string;
  userId: string;
}

export function getParticipantId({ alarmId, userId }: Omit<ParticipantKey, 'brigadeId'>) {
  return `${alarmId}/${userId}`;
}

/** Keeps an event below the payload limit of `NOTIFY`. */
const KEYS_PER_EVENT = 50;

/** An alarm of the brigade was created, edited, assigned or closed. */
export const alarmChangedEvent = defineEvent<{ brigadeId: string }>('alarm.changed');

/** These members' responses or deliveries changed. Events carry no data, so none can be stale. */
export const participantsChangedEvent = defineEvent<ParticipantKey[]>('alarm.participantsChanged');

export async function publishParticipantChanges(
  executor: Executor,
  changes: readonly ParticipantKey[],
) {
  const keys = changes.map(({ brigadeId, alarmId, userId }) => ({ brigadeId, alarmId, userId }));
  for (let offset = 0; offset < keys.length; offset += KEYS_PER_EVENT) {
    await participantsChangedEvent.publish(executor, keys.slice(offset, offset + KEYS_PER_EVENT));
  }
}
