import { useTranslation } from 'react-i18next';

import { AppText, Button } from '@/components/ui';
import type { Guidance } from '@/hooks/guidance/useGuidance';
import type { MeasuredRoute } from '@/models/guidance/route';
import { useAppNavigation } from '@/navigation/types';

import { MAX_FONT_SCALE } from './BannerCard';
import { ControlRow } from './ControlRow';
import { useTripFigures } from './useTripFigures';

const TEXT_PROPS = {
  align: 'center',
  numberOfLines: 1,
  maxFontSizeMultiplier: MAX_FONT_SCALE,
} as const;

export function DrivingBar({ guidance, route }: { guidance: Guidance; route: MeasuredRoute }) {
  const { alarm, progress } = guidance;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { duration, distance, arrivalTime } = useTripFigures(route, progress.offsetMeters);
  const destination = alarm.address || alarm.type;

  if (progress.status === 'arrived') {
    return (
      <>
        <AppText {...TEXT_PROPS} variant="section" numberOfLines={2}>
          {destination}
        </AppText>
        <Button label={t('guidance.finish')} size="large" onPress={() => navigation.goBack()} />
      </>
    );
  }

  return (
    <ControlRow isDriving>
      <AppText {...TEXT_PROPS} variant="title" tabular adjustsFontSizeToFit>
        {duration}
      </AppText>
      <AppText {...TEXT_PROPS} variant="label" tabular adjustsFontSizeToFit>
        {distance} · {arrivalTime}
      </AppText>
      <AppText {...TEXT_PROPS} variant="meta" color="textSecondary">
        {destination}
      </AppText>
    </ControlRow>
  );
}
