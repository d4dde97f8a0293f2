import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { SummaryStrip } from '@/components/ui';
import type { ApiSchema } from '@/models/api';

function formatDuration(totalSeconds: number, t: TFunction): string {
  const minutes = Math.floor(totalSeconds / 60);
  const seconds = totalSeconds % 60;
  return seconds === 0
    ? t('incidents.details.minutes', { minutes })
    : t('incidents.statistics.minutesAndSeconds', { minutes, seconds });
}

export function StatisticsSummary({ statistics }: { statistics: ApiSchema<'Statistics'> }) {
  const { t } = useTranslation();
  const { incidentCount, medianDepartureSeconds: seconds } = statistics;
  const medianDeparture = seconds === null ? null : formatDuration(Math.round(seconds), t);

  return (
    <SummaryStrip
      items={[
        {
          value: incidentCount,
          label: t('incidents.statistics.incidents', { count: incidentCount }),
        },
        { value: medianDeparture, label: t('incidents.statistics.medianDeparture') },
      ]}
    />
  );
}
