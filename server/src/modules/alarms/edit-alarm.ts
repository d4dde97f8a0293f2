import type { Executor } from '../../database/client.ts';
import { deriveIncidentClass } from './incident-class.ts';
import { addTimelineEntry, updateAlarm } from './repository.ts';
import type { AlarmChanges } from './schemas.ts';
import type { AlarmRow } from './tables.ts';

function getEditedValues(alarm: AlarmRow, changes: AlarmChanges) {
  const { type = alarm.type, address = alarm.address, description = alarm.description } = changes;
  const { lat = alarm.lat, lng = alarm.lng } = changes;
  const defaultClass = type === alarm.type ? alarm.incidentClass : deriveIncidentClass(type);
  const isMoved = lat !== alarm.lat || lng !== alarm.lng;
  const isApproximate = changes.isApproximate ?? (alarm.isApproximate && !isMoved);
  return {
    type,
    incidentClass: changes.incidentClass ?? defaultClass,
    address,
    description,
    lat,
    lng,
    isApproximate: lat !== null && isApproximate,
  };
}

/** Sends no push. The caller holds the lock of `alarm`. */
export async function editAlarm(
  transaction: Executor,
  alarm: AlarmRow,
  changes: AlarmChanges,
  { actorId, now }: { actorId: string | null; now: Date },
) {
  await addTimelineEntry(transaction, {
    alarmId: alarm.id,
    kind: 'edited',
    actorId,
    createdAt: now,
  });
  return updateAlarm(transaction, alarm.id, getEditedValues(alarm, changes));
}
