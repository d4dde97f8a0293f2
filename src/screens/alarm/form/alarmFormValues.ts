import type { UseFormReturn } from 'react-hook-form';

import { getIncidentPoint, type Alarm } from '@/models/alarm';
import type { Coordinates } from '@/models/geo';

export const MAX_TYPE_LENGTH = 120;
export const MAX_DESCRIPTION_LENGTH = 2000;

interface PinValues {
  position: Coordinates | null;
  isApproximate: boolean;
  /** The address that `position` was found for. Empty without a pin, or after a tap on the map. */
  pinAddress: string;
}

export type AlarmFormValues = PinValues &
  Pick<Alarm, 'type' | 'incidentClass' | 'address' | 'description' | 'isTest'>;

export const NO_PIN: PinValues = { position: null, isApproximate: false, pinAddress: '' };

export const EMPTY_FORM_VALUES: AlarmFormValues = {
  ...NO_PIN,
  type: '',
  incidentClass: 'P',
  address: '',
  description: '',
  isTest: false,
};

export function setPin({ setValue }: UseFormReturn<AlarmFormValues>, pin: PinValues): void {
  setValue('position', pin.position, { shouldDirty: true });
  setValue('isApproximate', pin.isApproximate, { shouldDirty: true });
  setValue('pinAddress', pin.pinAddress, { shouldDirty: true });
}

/** Whether the address was replaced after the pin was set. Text added to it does not count. */
export function isPinOutdated(values: Pick<AlarmFormValues, 'address' | 'pinAddress'>): boolean {
  return !values.address.includes(values.pinAddress);
}

export function toFormValues(alarm: Alarm): AlarmFormValues {
  const { type, incidentClass, address, description, isApproximate, isTest } = alarm;
  const position = getIncidentPoint(alarm);
  const pinAddress = position ? address : '';
  return { type, incidentClass, address, description, isApproximate, isTest, position, pinAddress };
}

/** An outdated pin is sent as approximate, so that the crew is warned too. */
export function toAlarmChanges(values: AlarmFormValues) {
  const { type, incidentClass, address, description, position } = values;
  return {
    type,
    incidentClass,
    address,
    description,
    lat: position?.lat ?? null,
    lng: position?.lng ?? null,
    isApproximate: values.isApproximate || isPinOutdated(values),
  };
}
