import { faBell } from '@fortawesome/free-solid-svg-icons/faBell';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Screen,
  BackHeader,
  SubmitButton,
  SwitchField,
  TextField,
  useUnsavedChangesGuard,
} from '@/components/ui';
import type { Alarm } from '@/models/alarm';

import { AddressField } from './AddressField';
import {
  EMPTY_FORM_VALUES,
  MAX_DESCRIPTION_LENGTH,
  toFormValues,
  type AlarmFormValues,
} from './alarmFormValues';
import { IncidentTypeFields } from './IncidentTypeFields';
import { PinField } from './PinField';

interface AlarmFormProps {
  brigade: Alarm['brigade'];
  /** The alarm to edit; absent for a new one. */
  alarm?: Alarm;
  isSaving: boolean;
  /** `allowLeave` must be called before the screen is left after a save. */
  onSubmit(values: AlarmFormValues, allowLeave: () => void): void;
}

export function AlarmForm({ brigade, alarm, isSaving, onSubmit }: AlarmFormProps) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: alarm ? toFormValues(alarm) : EMPTY_FORM_VALUES });
  const allowLeave = useUnsavedChangesGuard(form.formState.isDirty);

  return (
    <Screen
      header={<BackHeader title={t(alarm ? 'alarm.form.editTitle' : 'alarm.form.newTitle')} />}
      footer={
        <SubmitButton
          label={t(alarm ? 'ui.save' : 'alarm.form.raise')}
          variant={alarm ? 'primary' : 'danger'}
          icon={alarm ? undefined : faBell}
          loading={isSaving}
          onPress={form.handleSubmit((values) => onSubmit(values, allowLeave))}
        />
      }
    >
      {/* First, so that its suggestions have room above the keyboard. */}
      <AddressField form={form} station={brigade} />
      <IncidentTypeFields form={form} />
      <PinField form={form} station={brigade} />
      <TextField
        control={form.control}
        name="description"
        label={t('alarm.form.description')}
        maxLength={MAX_DESCRIPTION_LENGTH}
        multiline
      />
      {!alarm && (
        <SwitchField
          control={form.control}
          name="isTest"
          label={t('alarm.test')}
          hint={t('alarm.form.testHint')}
        />
      )}
    </Screen>
  );
}
