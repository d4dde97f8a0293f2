import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { REQUIRED_TEXT } from '@/components/forms/rules';
import { ChoiceField, DateTimeField, SelectField, TextField } from '@/components/ui';
import type { ApiSchema } from '@/models/api';

import { listIncidentClassOptions } from '../incidentClassOptions';

type ReportValues = ApiSchema<'ReportValues'>;

const TIME_FIELDS = ['departedAt', 'arrivedAt', 'endedAt'] as const;

interface ReportFieldsProps {
  control: Control<ReportValues>;
  serverForm: ApiSchema<'ReportForm'>;
  isDepartureRequired: boolean;
}

export function ReportFields({ control, serverForm, isDepartureRequired }: ReportFieldsProps) {
  const { t } = useTranslation();
  const { crewOptions, vehicleOptions } = serverForm;
  const crewCount = useWatch({ control, name: 'crewIds' }).length;

  function validateTimeOrder(fieldIndex: number, time: string | null, values: ReportValues) {
    const precedesEarlierField = TIME_FIELDS.slice(0, fieldIndex).some((name) => {
      const earlierTime = values[name];
      return time && earlierTime && Date.parse(time) < Date.parse(earlierTime);
    });
    return !precedesEarlierField || t('incidents.errors.TIMES_OUT_OF_ORDER');
  }

  return (
    <>
      <TextField
        control={control}
        name="type"
        label={t('incidents.report.type')}
        rules={{ ...REQUIRED_TEXT, maxLength: 200 }}
      />
      <SelectField
        control={control}
        name="incidentClass"
        label={t('incidents.incidentClass')}
        options={listIncidentClassOptions(t)}
      />
      <TextField
        control={control}
        name="address"
        label={t('incidents.report.address')}
        rules={{ maxLength: 1000 }}
      />
      <TextField
        control={control}
        name="controlRoomNumber"
        label={t('incidents.report.controlRoomNumber')}
        autoCapitalize="characters"
        autoCorrect={false}
        rules={{ maxLength: 40 }}
      />
      {TIME_FIELDS.map((name, index) => (
        <DateTimeField
          key={name}
          control={control}
          name={name}
          label={t(`incidents.report.${name}`)}
          hint={name === 'endedAt' ? t('incidents.report.timesHint') : undefined}
          rules={{
            required: name === 'departedAt' && isDepartureRequired,
            validate: (time, values) => validateTimeOrder(index, time, values),
          }}
          clearable
        />
      ))}
      <ChoiceField
        control={control}
        name="vehicleIds"
        label={t('incidents.report.vehicles')}
        hint={vehicleOptions.length === 0 ? t('incidents.report.noVehicles') : undefined}
        options={vehicleOptions.map(({ id, name }) => ({ value: id, label: name }))}
        multiple
      />
      <ChoiceField
        control={control}
        name="crewIds"
        label={t('incidents.report.crew')}
        hint={t('incidents.report.crewHint', { crewCount })}
        options={crewOptions.map(({ id, displayName }) => ({ value: id, label: displayName }))}
        multiple
      />
      <TextField
        control={control}
        name="description"
        label={t('incidents.report.description')}
        rules={{ maxLength: 4000 }}
        multiline
      />
    </>
  );
}
