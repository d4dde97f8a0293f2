import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import type { Alarm } from '@/models/alarm';
import { openBrigadeTab } from '@/navigation/openBrigadeTab';

/** Leads to the incident, where the commander writes the report. */
export function ClosedAlarmFooter({ alarm }: { alarm: Alarm }) {
  const { t } = useTranslation();

  function openIncident() {
    openBrigadeTab(alarm.brigadeId, {
      screen: 'IncidentsTab',
      params: { screen: 'Incident', params: { alarmId: alarm.id }, initial: false },
    });
  }

  return <Button label={t('alarm.closed.openIncident')} onPress={openIncident} />;
}
