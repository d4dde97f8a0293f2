import { faLocationCrosshairs } from '@fortawesome/free-solid-svg-icons/faLocationCrosshairs';
import { useTranslation } from 'react-i18next';

import { Chip, Stack } from '@/components/ui';
import type { Alarm } from '@/models/alarm';

/** Labels an incident position that is missing or approximate. */
export function PositionWarning({ alarm }: { alarm: Pick<Alarm, 'lat' | 'isApproximate'> }) {
  const { t } = useTranslation();
  const hasPosition = alarm.lat !== null;
  if (hasPosition && !alarm.isApproximate) return null;

  return (
    <Stack direction="row">
      <Chip
        label={t(hasPosition ? 'alarm.approximatePosition' : 'alarm.noPosition')}
        icon={faLocationCrosshairs}
        tone="warning"
      />
    </Stack>
  );
}
