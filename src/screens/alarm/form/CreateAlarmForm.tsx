import { useTranslation } from 'react-i18next';

import { confirmAction } from '@/components/ui';
import { useCreateAlarm } from '@/hooks/alarms/useAlarmMutations';
import type { Alarm } from '@/models/alarm';
import { useAppNavigation } from '@/navigation/types';

import { AlarmForm } from './AlarmForm';
import { isPinOutdated, toAlarmChanges, type AlarmFormValues } from './alarmFormValues';

export function CreateAlarmForm({ brigade }: { brigade: Alarm['brigade'] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const createAlarm = useCreateAlarm(brigade.id);

  async function confirmAndCreate(values: AlarmFormValues, allowLeave: () => void) {
    const { type, incidentClass, address, position, pinAddress, isTest } = values;
    const lines = [
      type,
      address || t('alarm.noAddress'),
      `${t('alarm.form.class')}: ${t(`ui.incidentClass.${incidentClass}`)}`,
      !position && t(address ? 'alarm.form.noPin' : 'alarm.noPosition'),
      isPinOutdated(values) && t('alarm.form.outdatedPin', { address: pinAddress }),
    ].filter(Boolean);
    const isConfirmed = await confirmAction({
      title: t(isTest ? 'alarm.form.confirmTestTitle' : 'alarm.form.confirmTitle'),
      message: `${lines.join('\n')}\n\n${t('alarm.form.confirmMessage', { brigade: brigade.name })}`,
      confirmLabel: t('alarm.form.confirm'),
      destructive: true,
    });
    if (!isConfirmed) return;

    createAlarm.mutate(
      { ...toAlarmChanges(values), isTest },
      {
        onSuccess: ({ id }) => {
          allowLeave();
          navigation.replace('LiveAlarm', { alarmId: id });
        },
      },
    );
  }

  return (
    <AlarmForm brigade={brigade} isSaving={createAlarm.isPending} onSubmit={confirmAndCreate} />
  );
}
