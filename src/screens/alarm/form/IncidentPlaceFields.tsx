import { useRef } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AddressSearch, PositionPicker } from '@/components/map';
import { FormField, Notice } from '@/components/ui';
import type { Coordinates } from '@/models/geo';
import { reverseGeocode, type SearchResult } from '@/services/searchService';

import type { AlarmFormValues } from './alarmFormValues';

const AS_EDIT = { shouldDirty: true };

interface IncidentPlaceFieldsProps {
  form: UseFormReturn<AlarmFormValues>;
  station: Coordinates;
}

export function IncidentPlaceFields({ form, station }: IncidentPlaceFieldsProps) {
  const { t } = useTranslation();
  const { control, getValues, setValue } = form;
  const [address, position, isApproximate] = useWatch({
    control,
    name: ['address', 'position', 'isApproximate'],
  });
  const suggestedAddress = useRef('');

  function selectResult({ label, lat, lng, approximate, kind }: SearchResult) {
    setValue('address', label, AS_EDIT);
    setValue('position', { lat, lng }, AS_EDIT);
    setValue('isApproximate', approximate || kind === 'locality' || kind === 'street', AS_EDIT);
  }

  /** A pin names an empty address, but never replaces one that the user typed or chose. */
  async function placePin(point: Coordinates) {
    setValue('position', point, AS_EDIT);
    setValue('isApproximate', false, AS_EDIT);
    const result = await reverseGeocode(point).catch(() => null);
    const isSamePin = getValues('position')?.lat === point.lat;
    if (!isSamePin || !['', suggestedAddress.current].includes(getValues('address'))) return;
    suggestedAddress.current = result?.label ?? '';
    setValue('address', suggestedAddress.current, AS_EDIT);
  }

  return (
    <>
      <FormField label={t('alarm.form.address')}><AddressSearch
        label={t('alarm.form.address')}
        value={address}
        near={station}
        onChangeText={(text) => setValue('address', text, AS_EDIT)}
        onSelect={selectResult} /></FormField>
      {isApproximate && <Notice tone="warning" message={t('alarm.form.approximate')} />}
      <PositionPicker
        value={position}
        initialCenter={station}
        icon="incident"
        height={220}
        onChange={placePin}
      />
    </>
  );
}
