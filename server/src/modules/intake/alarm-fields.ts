import { deriveIncidentClass } from '../alarms/incident-class.ts';
import type { AlarmChanges } from '../alarms/schemas.ts';
import type { AlarmRow } from '../alarms/tables.ts';
import type { IntakeMessage } from './schemas.ts';

const DEFAULT_TYPE = 'Alarm';

/** Some senders write 0 for an unknown coordinate. */
function getPositionFields({ lat, lng }: IntakeMessage) {
  return lat && lng ? { lat, lng, isApproximate: false } : {};
}

/** Without a separate address the whole text is the address, which every screen shows. */
export function toNewAlarmFields(message: IntakeMessage) {
  const { type, address, text = '' } = message;
  return {
    type: type ?? DEFAULT_TYPE,
    incidentClass: deriveIncidentClass(type ?? text),
    address: address ?? text,
    description: address ? text : '',
    ...getPositionFields(message),
  };
}

/** A later text without an address is added as the description, so the known address stays. */
export function toAlarmChanges(message: IntakeMessage, alarm: AlarmRow): AlarmChanges {
  const { type, text } = message;
  const address = message.address ?? (alarm.address || text) ?? '';
  const isClassUnknown = !type && alarm.type === DEFAULT_TYPE && alarm.incidentClass === 'MZ';
  return {
    type,
    address,
    description: text === address ? undefined : text,
    ...(isClassUnknown && text && { incidentClass: deriveIncidentClass(text) }),
    ...getPositionFields(message),
  };
}
