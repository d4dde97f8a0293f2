import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { startOfMinute } from 'date-fns/startOfMinute';
import { useTranslation } from 'react-i18next';

import { SummaryStrip } from '@/components/ui';
import type { ApiSchema } from '@/models/api';

export function TripSummary({
  incident: { report, createdAt },
}: {
  incident: ApiSchema<'Incident'>;
}) {
  const { t } = useTranslation();
  if (!report?.departedAt) return null;

  /** Ignores seconds, so that the result agrees with the times in the timeline. */
  function formatInterval(start: string, end: string | null) {
    if (!end) return null;
    const totalMinutes = differenceInMinutes(startOfMinute(end), startOfMinute(start));
    if (totalMinutes < 0) return null;
    const hours = Math.floor(totalMinutes / 60);
    const minutes = totalMinutes % 60;
    return hours > 0
      ? t('incidents.details.hoursAndMinutes', { hours, minutes })
      : t('incidents.details.minutes', { minutes });
  }

  const timeToDeparture = {
    label: t('incidents.details.timeToDeparture'),
    value: formatInterval(createdAt, report.departedAt),
  };
  const duration = {
    label: t('incidents.details.duration'),
    value: formatInterval(report.departedAt, report.endedAt),
  };

  return <SummaryStrip items={report.isManual ? [duration] : [timeToDeparture, duration]} />;
}
