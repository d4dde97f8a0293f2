import { useRef } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PositionPicker } from '@/components/map';
import { Notice } from '@/components/ui';
import type { Coordinates } from '@/models/geo';
import { reverseGeocode } from '@/services/searchService';

import { setPin, type AlarmFormValues } from './alarmFormValues';

interface PinFieldProps {
  form: UseFormReturn<AlarmFormValues>;
  station: Coordinates;
}

export function PinField({ form, station }: PinFieldProps) {
  const { t } = useTranslation();
  const { control, getValues, setValue } = form;
  const [position, isApproximate] = useWatch({ control, name: ['position', 'isApproximate'] });
  const suggestedAddress = useRef('');

  /** A pin fills in an empty address, but never replaces one that the user typed or chose. */
  async function placePin(point: Coordinates) {
    setPin(form, { position: point, isApproximate: false, pinAddress: '' });
    const result = await reverseGeocode(point).catch(() => null);
    const isSamePin = getValues('position')?.lat === point.lat;
    if (!isSamePin || !['', suggestedAddress.current].includes(getValues('address'))) return;
    suggestedAddress.current = result?.label ?? '';
    setValue('address', suggestedAddress.current, { shouldDirty: true });
  }

  return (
    <>
      {isApproximate && <Notice tone="warning" message={t('alarm.form.approximate')} />}
      <PositionPicker value={position} initialCenter={station} height={220} onChange={placePin} />
    </>
  );
}
