import { faLocationArrow } from '@fortawesome/free-solid-svg-icons/faLocationArrow';
import { useTranslation } from 'react-i18next';

import { AppText, Button, Stack } from '@/components/ui';
import type { Guidance } from '@/hooks/guidance/useGuidance';
import type { MeasuredRoute } from '@/models/guidance/route';
import { useDeviceServices } from '@/services/device/DeviceServicesContext';

import { ControlRow } from './ControlRow';
import { MAX_FONT_SCALE } from './guidanceTheme';
import { MissingRoutePanel } from './MissingRoutePanel';
import { OriginPicker } from './OriginPicker';
import { useTripFigures } from './useTripFigures';

function RouteSummary({ route }: { route: MeasuredRoute }) {
  const { t } = useTranslation();
  const { duration, distance, arrivalTime } = useTripFigures(route, 0);

  return (
    <Stack direction="row" align="baseline" wrap>
      <AppText variant="title">{duration}</AppText>
      <AppText variant="label" color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {distance} · {t('guidance.arrivalTime', { time: arrivalTime })}
      </AppText>
    </Stack>
  );
}

export function OverviewPanel({ guidance, onStart }: { guidance: Guidance; onStart: () => void }) {
  const { t } = useTranslation();
  const { openSettings } = useDeviceServices().location;
  const { route } = guidance.routing;
  if (!route) return <MissingRoutePanel guidance={guidance} />;
  const isDenied = guidance.gpsStatus === 'denied';

  return (
    <>
      <RouteSummary route={route} />
      <OriginPicker guidance={guidance} />
      <ControlRow>
        {isDenied && openSettings ? (
          <Button label={t('guidance.openSettings')} size="large" onPress={openSettings} />
        ) : (
          <Button
            label={t('guidance.start')}
            icon={faLocationArrow}
            size="large"
            disabled={isDenied}
            onPress={onStart}
          />
        )}
      </ControlRow>
    </>
  );
}
