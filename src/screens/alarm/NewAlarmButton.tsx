import { faBell } from '@fortawesome/free-solid-svg-icons/faBell';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { useActiveAlarms } from '@/hooks/alarms/useAlarm';
import { useActiveMembership } from '@/hooks/useActiveMembership';
import { useAppNavigation } from '@/navigation/types';

export function NewAlarmButton() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { brigadeId, isCommander } = useActiveMembership();
  const hasActiveAlarm = Boolean(useActiveAlarms().data?.length);
  if (!isCommander) return null;

  return (
    <Button
      label={t('alarm.form.newTitle')}
      icon={faBell}
      // The red bar of an active alarm is right below, and must not be mistaken for this button.
      variant={hasActiveAlarm ? 'dangerTonal' : 'danger'}
      onPress={() => navigation.navigate('NewAlarm', { brigadeId })}
    />
  );
}
