import { faFlask } from '@fortawesome/free-solid-svg-icons/faFlask';
import { faLocationCrosshairs } from '@fortawesome/free-solid-svg-icons/faLocationCrosshairs';
import { useTranslation } from 'react-i18next';

import { Chip, Stack } from '@/components/ui';
import type { Alarm } from '@/models/alarm';

interface AlarmFlagsProps {
  alarm: Pick<Alarm, 'lat' | 'isApproximate' | 'isTest'>;
  /** False where the screen labels a test alarm itself. */
  showsTestLabel?: boolean;
}

/** Labels a test alarm, and a position that is missing or approximate. */
export function AlarmFlags({ alarm, showsTestLabel = true }: AlarmFlagsProps) {
  const { t } = useTranslation();
  const hasPosition = alarm.lat !== null;
  const isPositionExact = hasPosition && !alarm.isApproximate;
  const hasTestLabel = alarm.isTest && showsTestLabel;
  if (!hasTestLabel && isPositionExact) return null;

  return (
    <Stack direction="row" gap="sm" wrap>
      {hasTestLabel && <Chip label={t('alarm.test')} icon={faFlask} tone="accent" />}
      {!isPositionExact && (
        <Chip
          label={t(hasPosition ? 'alarm.approximatePosition' : 'alarm.noPosition')}
          icon={faLocationCrosshairs}
          tone="warning"
        />
      )}
    </Stack>
  );
}
