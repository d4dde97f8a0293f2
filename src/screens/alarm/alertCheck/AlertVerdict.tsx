import { faBell } from '@fortawesome/free-solid-svg-icons/faBell';
import { faBellSlash } from '@fortawesome/free-solid-svg-icons/faBellSlash';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { isFixable } from '@/hooks/useAlertStatus';
import { useDeviceRegistration } from '@/hooks/useDeviceRegistration';
import type { AlertCheckResult } from '@/services/device/push';

const TONES = {
  ready: 'success',
  unconfirmed: 'info',
  limited: 'warning',
  blocked: 'danger',
} as const;

export function AlertVerdict({ results }: { results: AlertCheckResult[] }) {
  const { t } = useTranslation();
  const { isRegistered, hasFailed } = useDeviceRegistration();

  function getVerdict(): keyof typeof TONES {
    if (hasFailed || results.some(isFixable)) return 'blocked';
    if (!isRegistered) return 'unconfirmed';
    return results.some(({ state }) => state === 'unavailable') ? 'limited' : 'ready';
  }

  const verdict = getVerdict();
  return (
    <Notice
      tone={TONES[verdict]}
      icon={verdict === 'blocked' ? faBellSlash : faBell}
      title={t(`alarm.alertCheck.verdict.${verdict}.title`)}
      message={t(`alarm.alertCheck.verdict.${verdict}.message`)}
    />
  );
}
