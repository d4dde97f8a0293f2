import { AppText } from '@/components/ui';
import type { Guidance } from '@/hooks/guidance/useGuidance';
import type { MeasuredRoute } from '@/models/guidance/route';

import { ControlRow } from './ControlRow';
import { MAX_FONT_SCALE } from './guidanceTheme';
import { useTripFigures } from './useTripFigures';

const TEXT_PROPS = {
  align: 'center',
  numberOfLines: 1,
  maxFontSizeMultiplier: MAX_FONT_SCALE,
} as const;

export function DrivingBar({ guidance, route }: { guidance: Guidance; route: MeasuredRoute }) {
  const { alarm, progress } = guidance;
  const { duration, distance, arrivalTime } = useTripFigures(route, progress.offsetMeters);

  return (
    <ControlRow isDriving>
      <AppText {...TEXT_PROPS} variant="title" tabular adjustsFontSizeToFit>
        {duration}
      </AppText>
      <AppText {...TEXT_PROPS} variant="label" tabular adjustsFontSizeToFit>
        {distance} · {arrivalTime}
      </AppText>
      <AppText {...TEXT_PROPS} variant="meta" color="textSecondary">
        {alarm.address || alarm.type}
      </AppText>
    </ControlRow>
  );
}
