import { addHours } from 'date-fns/addHours';
import { isFuture } from 'date-fns/isFuture';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText, Button, DateTimeField, Stack, SubmitButton, ToggleChip } from '@/components/ui';

const DURATION_PRESETS = [
  { name: 'twoHours', hours: 2 },
  { name: 'eightHours', hours: 8 },
  { name: 'day', hours: 24 },
  { name: 'week', hours: 168 },
] as const;

interface AvailabilityFormProps {
  unavailableUntil: string | null;
  isSaving: boolean;
  onSave(unavailableUntil: string | null): void;
}

export function AvailabilityForm({ unavailableUntil, isSaving, onSave }: AvailabilityFormProps) {
  const { t } = useTranslation();
  const { control, setValue, handleSubmit } = useForm({ defaultValues: { unavailableUntil } });
  const [selectedHours, setSelectedHours] = useState<number>();

  function selectDuration(hours: number) {
    setSelectedHours(hours);
    setValue('unavailableUntil', addHours(new Date(), hours).toISOString(), {
      shouldValidate: true,
    });
  }

  return (
    <>
      <AppText color="textSecondary">{t('alarm.availability.explanation')}</AppText>
      <Stack direction="row" gap="xs" wrap>
        {DURATION_PRESETS.map(({ name, hours }) => (
          <ToggleChip
            key={name}
            role="radio"
            label={t(`alarm.availability.durations.${name}`)}
            selected={hours === selectedHours}
            onPress={() => selectDuration(hours)}
          />
        ))}
      </Stack>
      <DateTimeField
        control={control}
        name="unavailableUntil"
        label={t('alarm.availability.untilLabel')}
        rules={{
          validate: (value) =>
            (value !== null && isFuture(value)) || t('alarm.availability.mustBeFuture'),
          onChange: () => setSelectedHours(undefined),
        }}
      />
      <Stack gap="sm">
        <SubmitButton
          label={t('alarm.availability.save')}
          loading={isSaving}
          onPress={handleSubmit((values) => onSave(values.unavailableUntil))}
        />
        {unavailableUntil && (
          <Button
            label={t('alarm.availability.resume')}
            variant="tonal"
            disabled={isSaving}
            onPress={() => onSave(null)}
          />
        )}
      </Stack>
    </>
  );
}
