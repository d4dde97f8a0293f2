import { useTranslation } from 'react-i18next';

import { BackHeader, QueryView, Screen } from '@/components/ui';
import { useAlarm } from '@/hooks/alarms/useAlarm';
import { useUpdateAlarm } from '@/hooks/alarms/useAlarmMutations';
import { useAppNavigation } from '@/navigation/types';

import { AlarmForm } from './AlarmForm';
import { toAlarmChanges, type AlarmFormValues } from './alarmFormValues';

export function EditAlarmForm({ alarmId }: { alarmId: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const alarmQuery = useAlarm(alarmId);
  const updateAlarm = useUpdateAlarm(alarmId);
  const alarm = alarmQuery.data;

  function saveChanges(values: AlarmFormValues, allowLeave: () => void) {
    updateAlarm.mutate(toAlarmChanges(values), {
      onSuccess: () => {
        allowLeave();
        navigation.goBack();
      },
    });
  }

  return alarm ? (
    <AlarmForm
      brigade={alarm.brigade}
      alarm={alarm}
      isSaving={updateAlarm.isPending}
      onSubmit={saveChanges}
    />
  ) : (
    <Screen header={<BackHeader title={t('alarm.form.editTitle')} />}>
      <QueryView query={alarmQuery}>{() => null}</QueryView>
    </Screen>
  );
}
