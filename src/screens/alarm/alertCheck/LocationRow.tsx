import { useTranslation } from 'react-i18next';

import { useLocationPermission } from '@/hooks/useLocationPermission';
import { useDeviceServices } from '@/services/device/DeviceServicesContext';

import { CheckRow } from './CheckRow';

/** Asks for the permission now, so that the system's prompt does not appear during an alarm. */
export function LocationRow() {
  const { t } = useTranslation();
  const { openSettings } = useDeviceServices().location;
  const { permission, requestPermission } = useLocationPermission();
  const isGranted = permission === 'granted';
  const actions = {
    granted: undefined,
    undetermined: { label: t('alarm.alertCheck.allow'), onPress: requestPermission },
    denied: openSettings && { label: t('alarm.openSettings'), onPress: openSettings },
  };

  return (
    <CheckRow
      title={t('alarm.alertCheck.location.title')}
      description={t(`alarm.alertCheck.location.${isGranted ? 'passed' : 'problem'}`)}
      outcome={isGranted ? 'passed' : 'unknown'}
      action={permission && actions[permission]}
    />
  );
}
