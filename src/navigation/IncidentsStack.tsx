import type { PathConfigMap } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IncidentScreen } from '@/screens/incidents/details/IncidentScreen';
import { IncidentsScreen } from '@/screens/incidents/history/IncidentsScreen';
import { PayStatementScreen } from '@/screens/incidents/pay/PayStatementScreen';
import { ReportScreen } from '@/screens/incidents/report/ReportScreen';
import { StatisticsScreen } from '@/screens/incidents/statistics/StatisticsScreen';

import { BrigadeStack } from './BrigadeStack';
import { Stack } from './stack';

export type IncidentsParamList = {
  /** The filter. Strings, because they are also the link's query. */
  Incidents: { from?: string; to?: string; class?: string; report?: string } | undefined;
  Incident: { alarmId: string };
  /** Without `alarmId`, records a trip that had no alarm in the app. */
  Report: { alarmId?: string } | undefined;
  Statistics: undefined;
  PayStatement: undefined;
};

export const incidentsPaths: PathConfigMap<IncidentsParamList> = {
  Incidents: '',
  Incident: ':alarmId',
  Report: 'report',
  Statistics: 'statistics',
  PayStatement: 'pay',
};

export const incidentsScreens = (
  <Stack.Group>
    <Stack.Screen name="Incidents" component={IncidentsScreen} />
    <Stack.Screen name="Incident" component={IncidentScreen} />
    <Stack.Screen name="Report" component={ReportScreen} />
    <Stack.Screen name="Statistics" component={StatisticsScreen} />
    <Stack.Screen name="PayStatement" component={PayStatementScreen} />
  </Stack.Group>
);

export function IncidentsStack() {
  const { t } = useTranslation();
  return <BrigadeStack title={t('common.tabs.incidents')}>{incidentsScreens}</BrigadeStack>;
}
