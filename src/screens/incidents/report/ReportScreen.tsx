import { useTranslation } from 'react-i18next';

import { FormLoader } from '@/components/forms/FormLoader';
import { useReportForm } from '@/hooks/useReport';
import type { ScreenProps } from '@/navigation/types';

import { ReportEditor } from './ReportEditor';

export function ReportScreen({ route }: ScreenProps<'Report'>) {
  const { t } = useTranslation();
  const alarmId = route.params?.alarmId;
  const query = useReportForm(alarmId);
  const title = t(alarmId ? 'incidents.report.title' : 'incidents.report.manualTitle');

  return (
    <FormLoader title={title} query={query}>
      {(serverForm) => <ReportEditor title={title} alarmId={alarmId} serverForm={serverForm} />}
    </FormLoader>
  );
}
