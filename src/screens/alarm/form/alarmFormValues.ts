import { getIncidentPoint, type Alarm } from '@/models/alarm';
import type { Coordinates } from '@/models/geo';

export const MAX_TYPE_LENGTH = 120;
export const MAX_TEXT_LENGTH = 2000;

export interface AlarmFormValues extends Pick<
  Alarm,
  'type' | 'incidentClass' | 'address' | 'description' | 'isApproximate' | 'isTest'
> {
  position: Coordinates | null;
}

export const EMPTY_FORM_VALUES: AlarmFormValues = {
  type: '',
  incidentClass: 'P',
  address: '',
  description: '',
  position: null,
  isApproximate: false,
  isTest: false,
};

export function toFormValues(alarm: Alarm): AlarmFormValues {
  const { type, incidentClass, address, description, isApproximate, isTest } = alarm;
  const position = getIncidentPoint(alarm);
  return { type, incidentClass, address, description, isApproximate, isTest, position };
}

export function toAlarmChanges({ position, isTest, ...fields }: AlarmFormValues) {
  return { ...fields, lat: position?.lat ?? null, lng: position?.lng ?? null };
}
