import { useTranslation } from 'react-i18next';

import { useAlertStatus } from '@/hooks/useAlertStatus';
import type { AlertCheckResult, PushService } from '@/services/device/push';

import { CheckRow } from './CheckRow';

export function RequirementRow({ result, push }: { result: AlertCheckResult; push: PushService }) {
  const { t } = useTranslation();
  const { refetch } = useAlertStatus();
  const { requirement, state } = result;
  const title = t(`alarm.alertCheck.${requirement}.title`);

  if (state === 'granted') {
    const description = t(`alarm.alertCheck.${requirement}.passed`);
    return <CheckRow title={title} description={description} outcome="passed" />;
  }
  if (state === 'unavailable') {
    const description = t('alarm.alertCheck.criticalAlertsUnavailable');
    return <CheckRow title={title} description={description} outcome="unknown" />;
  }

  const canPrompt = state === 'undetermined';
  async function fixRequirement() {
    await (canPrompt ? push.requestPermission() : push.openSettings(requirement));
    await refetch();
  }

  return (
    <CheckRow
      title={title}
      description={t(`alarm.alertCheck.${requirement}.problem`)}
      outcome="failed"
      action={{
        label: t(canPrompt ? 'alarm.alertCheck.allow' : 'alarm.openSettings'),
        onPress: () => void fixRequirement(),
      }}
    />
  );
}
