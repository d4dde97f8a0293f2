import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, ChoiceField, DateField, Stack, SwitchField } from '@/components/ui';
import { EMPTY_FILTER, type IncidentFilter } from '@/models/incidents';

import { listIncidentClassOptions } from '../incidentClassOptions';

interface FilterFormProps {
  filter: IncidentFilter;
  onApply(filter: IncidentFilter): void;
}

export function FilterForm({ filter, onApply }: FilterFormProps) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({ values: filter });

  return (
    <Stack gap="lg">
      <DateField control={control} name="from" label={t('incidents.period.from')} clearable />
      <DateField
        control={control}
        name="to"
        label={t('incidents.period.to')}
        rules={{
          validate: (to, { from }) => !to || !from || from <= to || t('incidents.period.reversed'),
        }}
        clearable
      />
      <ChoiceField
        control={control}
        name="incidentClass"
        label={t('incidents.incidentClass')}
        options={listIncidentClassOptions(t)}
      />
      <SwitchField
        control={control}
        name="isReportMissing"
        label={t('incidents.filter.onlyMissingReports')}
      />
      <Stack direction="row" gap="sm">
        <Button
          fill
          variant="tonal"
          label={t('incidents.filter.clear')}
          onPress={() => onApply(EMPTY_FILTER)}
        />
        <Button fill label={t('incidents.filter.apply')} onPress={handleSubmit(onApply)} />
      </Stack>
    </Stack>
  );
}
