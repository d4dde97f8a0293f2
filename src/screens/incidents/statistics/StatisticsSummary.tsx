import { useTranslation } from 'react-i18next';

import { SummaryStrip } from '@/components/ui';
import { formatElapsedTime } from '@/models/alarm';
import type { ApiSchema } from '@/models/api';

export function StatisticsSummary({ statistics }: { statistics: ApiSchema<'Statistics'> }) {
  const { t } = useTranslation();
  const { incidentCount, medianDepartureSeconds: seconds } = statistics;
  const medianDeparture =
    seconds === null
      ? null
      : t('incidents.details.minutes', { minutes: formatElapsedTime(seconds * 1000) });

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
