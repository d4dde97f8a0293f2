import { useTranslation } from 'react-i18next';

import { useDateFormat } from '@/hooks/useDateFormat';
import { useFormatDistance } from '@/hooks/useFormatDistance';
import { useNow } from '@/hooks/useNow';
import { getRemainingSeconds, type MeasuredRoute } from '@/models/guidance/route';

const CLOCK_INTERVAL_MS = 5000;

/** The texts for what is left of `route` from an offset. */
export function useTripFigures(route: MeasuredRoute, offsetMeters: number) {
  const { t } = useTranslation();
  const formatDistance = useFormatDistance();
  const { formatTime } = useDateFormat();
  const now = useNow(CLOCK_INTERVAL_MS);
  const remainingSeconds = getRemainingSeconds(route, offsetMeters);
  const minutes = Math.max(1, Math.round(remainingSeconds / 60));
  const hours = Math.floor(minutes / 60);

  return {
    duration:
      hours > 0
        ? t('guidance.hoursAndMinutes', { hours, minutes: minutes % 60 })
        : t('guidance.minutes', { minutes }),
    distance: formatDistance(route.distanceMeters - offsetMeters),
    arrivalTime: formatTime(now + remainingSeconds * 1000),
  };
}
