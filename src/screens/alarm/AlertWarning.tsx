import { faBellSlash } from '@fortawesome/free-solid-svg-icons/faBellSlash';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { isFixable, useAlertStatus } from '@/hooks/useAlertStatus';
import { useDeviceRegistration } from '@/hooks/useDeviceRegistration';
import { useAppNavigation } from '@/navigation/types';

/** Stays visible while anything would keep an alarm from ringing on this phone. */
export function AlertWarning() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const failedCheck = useAlertStatus().data?.find(isFixable);
  const { hasFailed } = useDeviceRegistration();
  if (!failedCheck && !hasFailed) return null;

  return (
    <Notice
      tone="warning"
      icon={faBellSlash}
      title={t('alarm.alertCheck.warningTitle')}
      message={t(`alarm.alertCheck.${failedCheck?.requirement ?? 'registration'}.problem`)}
      action={{
        label: t('alarm.alertCheck.fix'),
        onPress: () => navigation.navigate('AlertCheck'),
      }}
    />
  );
}
