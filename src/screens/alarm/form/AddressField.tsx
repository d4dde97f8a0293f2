import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AddressSearch } from '@/components/map';
import { FormField, Notice } from '@/components/ui';
import type { Coordinates } from '@/models/geo';
import type { SearchResult } from '@/services/searchService';

import { isPinOutdated, NO_PIN, setPin, type AlarmFormValues } from './alarmFormValues';

interface AddressFieldProps {
  form: UseFormReturn<AlarmFormValues>;
  station: Coordinates;
}

export function AddressField({ form, station }: AddressFieldProps) {
  const { t } = useTranslation();
  const [address, pinAddress] = useWatch({
    control: form.control,
    name: ['address', 'pinAddress'],
  });
  const setAddress = (text: string) => form.setValue('address', text, { shouldDirty: true });

  function selectResult({ label, lat, lng, approximate, kind }: SearchResult) {
    const isApproximate = approximate || kind === 'locality' || kind === 'street';
    setAddress(label);
    setPin(form, { position: { lat, lng }, isApproximate, pinAddress: label });
  }

  return (
    <>
      <FormField label={t('alarm.form.address')}>
        <AddressSearch
          label={t('alarm.form.address')}
          value={address}
          near={station}
          onChangeText={setAddress}
          onSelect={selectResult}
        />
      </FormField>
      {isPinOutdated({ address, pinAddress }) && (
        <Notice
          tone="warning"
          message={t('alarm.form.outdatedPin', { address: pinAddress })}
          action={{ label: t('alarm.form.removePin'), onPress: () => setPin(form, NO_PIN) }}
        />
      )}
    </>
  );
}
