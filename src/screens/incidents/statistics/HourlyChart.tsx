import { useTranslation } from 'react-i18next';

import { useTheme } from '@/constants/theme';

import { ColumnChart } from './ColumnChart';

const CHART_HEIGHT = 128;
const HOURS_PER_LABEL = 3;

export function HourlyChart({ hourlyCounts }: { hourlyCounts: number[] }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const peakHour = hourlyCounts.indexOf(Math.max(...hourlyCounts));
  const columns = hourlyCounts.map((value, hour) => ({
    label: hour % HOURS_PER_LABEL === 0 ? String(hour) : '',
    showsTotal: hour === peakHour,
    segments: [{ value, color: colors.accent }],
  }));
  const hourTexts = hourlyCounts.flatMap((count, hour) => (count ? `${hour}:00 – ${count}` : []));
  const description = `${t('incidents.statistics.byHour')}. ${hourTexts.join(', ')}`;

  return <ColumnChart columns={columns} height={CHART_HEIGHT} description={description} />;
}
