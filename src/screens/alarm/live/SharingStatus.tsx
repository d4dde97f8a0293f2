import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { useTranslation } from 'react-i18next';

import { useSharingStatus } from '@/hooks/alarms/useLocationSharing';

import { StatusLine } from './StatusLine';

export function SharingStatus({ alarmId, isPending }: { alarmId: string; isPending: boolean }) {
  const { t } = useTranslation();
  const status = useSharingStatus(alarmId);

  if (status === 'blocked') {
    return (
      <StatusLine icon={faTriangleExclamation} color="warning" text={t('alarm.sharing.blocked')} />
    );
  }
  // No position is sent before the server has the response.
  if (status === 'off' || isPending) return null;
  return <StatusLine icon={faLocationDot} color="success" text={t('alarm.sharing.on')} />;
}
