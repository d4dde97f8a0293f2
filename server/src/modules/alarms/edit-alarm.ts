import type { FastifyInstance } from 'fastify';
import type { Executor } from '../../database/client.ts';
import { geocodeAddress } from './geocode-alarm.ts';
import { deriveIncidentClass } from './incident-class.ts';
import { addTimelineEntry, lockActiveAlarm, updateAlarm } from './repository.ts';
import type { AlarmChanges } from './schemas.ts';
import type { AlarmRow } from './tables.ts';

function getEditedValues(alarm: AlarmRow, changes: AlarmChanges) {
  const { type = alarm.type, address = alarm.address, description = alarm.description } = changes;
  // An approximate position was derived from the address, so it ends with that address.
  const isPositionOutdated = alarm.isApproximate && address !== alarm.address;
  const keptPosition = isPositionOutdated ? { lat: null, lng: null } : alarm;
  const { lat = keptPosition.lat, lng = keptPosition.lng } = changes;
  const defaultClass = type === alarm.type ? alarm.incidentClass : deriveIncidentClass(type);
  const isMoved = lat !== alarm.lat || lng !== alarm.lng;
  // A position that was exact for a replaced address may be wrong. Added text replaces nothing.
  const isUnconfirmed = changes.lat === undefined && !address.includes(alarm.address);
  const isApproximate =
    changes.isApproximate ?? (isUnconfirmed || (alarm.isApproximate && !isMoved));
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

/** Geocodes only a changed address, so that a position that a commander removed stays removed. */
export async function editAlarmAsCommander(
  app: FastifyInstance,
  alarmId: string,
  changes: AlarmChanges,
  actorId: string,
) {
  const [previous, edited] = await app.database.transaction(async (transaction) => {
    const alarm = await lockActiveAlarm(transaction, alarmId);
    return [
      alarm,
      await editAlarm(transaction, alarm, changes, { actorId, now: app.clock.now() }),
    ] as const;
  });
  if (edited.address !== previous.address) await geocodeAddress(app, edited);
}
