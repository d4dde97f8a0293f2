import { useTranslation } from 'react-i18next';

import { QueryView, Screen, BackHeader } from '@/components/ui';
import { useReportForm } from '@/hooks/useReport';
import type { ScreenProps } from '@/navigation/types';

import { ReportEditor } from './ReportEditor';

export function ReportScreen({ route }: ScreenProps<'Report'>) {
  const { t } = useTranslation();
  const alarmId = route.params?.alarmId;
  const query = useReportForm(alarmId);
  const header = (
    <BackHeader title={t(alarmId ? 'incidents.report.title' : 'incidents.report.manualTitle')} />
  );

  if (query.data) return <ReportEditor alarmId={alarmId} serverForm={query.data} header={header} />;
  return (
    <Screen header={header}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
