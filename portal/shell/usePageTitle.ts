import { useTranslation } from 'react-i18next';

import { useActiveAlarms } from '@/hooks/alarms/useAlarm';
import { TABS } from '@/navigation/tabs';

/** An active alarm leads the title, so that it is noticed in a background tab. */
export function usePageTitle(tabName: string | undefined): string {
  const { t } = useTranslation();
  const alarm = useActiveAlarms().data?.[0];
  const tab = TABS.find(({ name }) => name === tabName);
  const subject = alarm ? `${t('alarm.title')}: ${alarm.type}` : tab && t(tab.labelKey);
  return [subject, t('common.appName')].filter(Boolean).join(' · ');
}
