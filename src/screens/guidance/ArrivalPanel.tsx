import { useTranslation } from 'react-i18next';

import { getFeatureName } from '@/components/map';
import { AppText, Button, Stack } from '@/components/ui';
import { useAlarmHydrants } from '@/hooks/alarms/useAlarm';
import { useFormatDistance } from '@/hooks/useFormatDistance';
import type { Alarm } from '@/models/alarm';
import { useAppNavigation } from '@/navigation/types';

import { MAX_FONT_SCALE } from './guidanceTheme';

const TEXT_PROPS = {
  align: 'center',
  numberOfLines: 2,
  maxFontSizeMultiplier: MAX_FONT_SCALE,
} as const;

export function ArrivalPanel({ alarm }: { alarm: Alarm }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const formatDistance = useFormatDistance();
  const nearestWater = useAlarmHydrants(alarm).data?.[0];

  return (
    <>
      <Stack gap="xxs">
        <AppText {...TEXT_PROPS} variant="section">
          {alarm.address || alarm.type}
        </AppText>
        {nearestWater && !alarm.isApproximate && (
          <AppText {...TEXT_PROPS} variant="label" color="accent">
            {t('guidance.nearestWater', {
              name: getFeatureName(nearestWater, t),
              distance: formatDistance(nearestWater.distanceMeters),
            })}
          </AppText>
        )}
      </Stack>
      <Button label={t('guidance.finish')} size="large" onPress={() => navigation.goBack()} />
    </>
  );
}
