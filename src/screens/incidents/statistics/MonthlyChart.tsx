import { useTranslation } from 'react-i18next';

import { incidentClassColors } from '@/constants/theme';
import { useDateFormat } from '@/hooks/useDateFormat';
import type { ApiSchema } from '@/models/api';
import { INCIDENT_CLASSES, sumCounts } from '@/models/incidents';

import { ColumnChart } from './ColumnChart';

interface MonthlyChartProps {
  months: ApiSchema<'MonthlyIncidentCount'>[];
  height: number;
  showsTotals?: boolean;
}

export function MonthlyChart({ months, height, showsTotals }: MonthlyChartProps) {
  const { t } = useTranslation();
  const { formatMonth } = useDateFormat();
  const columns = months.map(({ month, counts }) => ({
    label: formatMonth(`${month}-01`).charAt(0),
    showsTotal: showsTotals,
    segments: INCIDENT_CLASSES.map((incidentClass) => ({
      value: counts[incidentClass],
      color: incidentClassColors[incidentClass].background,
    })),
  }));
  const monthTexts = months.map(
    ({ month, counts }) => `${formatMonth(`${month}-01`)}: ${sumCounts(Object.values(counts))}`,
  );
  const description = `${t('incidents.statistics.byMonth')}. ${monthTexts.join(', ')}`;

  return <ColumnChart columns={columns} height={height} description={description} />;
}
