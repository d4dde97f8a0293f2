import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { useTranslation } from 'react-i18next';

import { confirmAction, EmptyState, QueryView, Screen, BackHeader } from '@/components/ui';
import { useAlarm } from '@/hooks/alarms/useAlarm';
import { useCreateAlarm, useUpdateAlarm } from '@/hooks/alarms/useAlarmMutations';
import { useMembershipSelection } from '@/hooks/useActiveMembership';
import { useMe } from '@/hooks/useMe';
import type { Alarm } from '@/models/alarm';
import { useAppNavigation, type ScreenProps } from '@/navigation/types';

import { AlarmForm } from './AlarmForm';
import { toAlarmChanges, type AlarmFormValues } from './alarmFormValues';

function CreateAlarmForm({ brigade }: { brigade: Alarm['brigade'] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const createAlarm = useCreateAlarm(brigade.id);

  async function confirmAndCreate(values: AlarmFormValues, allowLeave: () => void) {
    const { type, address, position, isTest } = values;
    const lines = [
      type,
      address || t('alarm.noAddress'),
      ...(position ? [] : [t('alarm.noPosition')]),
    ];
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

function EditAlarmForm({ alarmId }: { alarmId: string }) {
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

export function NewAlarmScreen({ route }: ScreenProps<'NewAlarm'>) {
  const { t } = useTranslation();
  const { brigadeId, alarmId } = route.params;
  const meQuery = useMe();
  const membership = useMembershipSelection().memberships.find(
    ({ brigade, roles }) => brigade.id === brigadeId && roles.includes('commander'),
  );

  if (membership) {
    return alarmId ? (
      <EditAlarmForm alarmId={alarmId} />
    ) : (
      <CreateAlarmForm brigade={membership.brigade} />
    );
  }
  const refusal = <EmptyState icon={faLock} title={t('alarm.form.commandersOnly')} />;
  return (
    <Screen header={<BackHeader title={t('alarm.form.newTitle')} />}>
      {meQuery.isEnabled ? <QueryView query={meQuery}>{() => refusal}</QueryView> : refusal}
    </Screen>
  );
}
