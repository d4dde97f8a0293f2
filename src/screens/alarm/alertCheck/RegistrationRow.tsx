import { useTranslation } from 'react-i18next';

import { useDeviceRegistration } from '@/hooks/useDeviceRegistration';

import { CheckRow } from './CheckRow';

export function RegistrationRow() {
  const { t } = useTranslation();
  const { isRegistered, hasFailed, retry } = useDeviceRegistration();
  const title = t('alarm.alertCheck.registration.title');

  if (hasFailed) {
    return (
      <CheckRow
        title={title}
        description={t('alarm.alertCheck.registration.problem')}
        outcome="failed"
        action={{ label: t('ui.retry'), onPress: retry }}
      />
    );
  }
  return (
    <CheckRow
      title={title}
      description={t(`alarm.alertCheck.registration.${isRegistered ? 'passed' : 'pending'}`)}
      outcome={isRegistered ? 'passed' : 'unknown'}
    />
  );
}
