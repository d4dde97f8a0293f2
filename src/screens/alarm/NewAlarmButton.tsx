import { faBell } from '@fortawesome/free-solid-svg-icons/faBell';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { useActiveMembership } from '@/hooks/useActiveMembership';
import { useAppNavigation } from '@/navigation/types';

export function NewAlarmButton() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { brigadeId, isCommander } = useActiveMembership();
  if (!isCommander) return null;

  return (
    <Button
      label={t('alarm.form.newTitle')}
      icon={faBell}
      variant="danger"
      onPress={() => navigation.navigate('NewAlarm', { brigadeId })}
    />
  );
}
