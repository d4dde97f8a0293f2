import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { useTranslation } from 'react-i18next';

import { BackHeader, EmptyState, QueryView, Screen } from '@/components/ui';
import { useMembershipSelection } from '@/hooks/useActiveMembership';
import { useMe } from '@/hooks/useMe';
import type { ScreenProps } from '@/navigation/types';

import { CreateAlarmForm } from './CreateAlarmForm';
import { EditAlarmForm } from './EditAlarmForm';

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
