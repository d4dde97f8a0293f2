import { faDroplet } from '@fortawesome/free-solid-svg-icons/faDroplet';
import { faLocationCrosshairs } from '@fortawesome/free-solid-svg-icons/faLocationCrosshairs';
import { faRoute } from '@fortawesome/free-solid-svg-icons/faRoute';
import { useTranslation } from 'react-i18next';

import { AppMap } from '@/components/map';
import { Icon, type IconDefinition } from '@/components/ui';
import { useTheme } from '@/constants/theme';
import { useFormatDistance } from '@/hooks/useFormatDistance';
import { createAlarmMarkers } from '@/screens/alarm/useAlarmMarkers';

import styles from './AlarmBoard.module.css';
import type { DisplayAlarm } from './useDisplayFeed';

const MAP_PADDING = { top: 36 };
const MAX_ZOOM = 17;
const ROUTE_WIDTH = 6;

function Fact({
  icon,
  text,
  isWarning = false,
}: {
  icon: IconDefinition;
  text: string;
  isWarning?: boolean;
}) {
  return (
    <div className={styles.fact} data-warning={isWarning}>
      <Icon icon={icon} size={16} color={isWarning ? 'warning' : 'route'} />
      <strong>{text}</strong>
    </div>
  );
}

function ApproachFacts({ alarm: { approach, lat, isApproximate } }: { alarm: DisplayAlarm }) {
  const { t } = useTranslation();
  const formatDistance = useFormatDistance();
  const route = approach?.route;
  const nearestWater = isApproximate ? undefined : approach?.hydrants[0];
  const minutes = Math.ceil((route?.durationSeconds ?? 0) / 60);

  return (
    <div className={styles.facts}>
      {route && (
        <Fact
          icon={faRoute}
          text={`${formatDistance(route.distanceMeters)} · ${minutes} ${t('alarm.minuteUnit')}`}
        />
      )}
      {route === null && <Fact icon={faRoute} text={t('portal.display.noRoute')} isWarning />}
      {nearestWater && (
        <Fact
          icon={faDroplet}
          text={t('alarm.hydrants.nearest', {
            distance: formatDistance(nearestWater.distanceMeters),
          })}
        />
      )}
      {(lat === null || isApproximate) && (
        <Fact
          icon={faLocationCrosshairs}
          text={t(lat === null ? 'alarm.noPosition' : 'alarm.approximatePosition')}
          isWarning
        />
      )}
    </div>
  );
}

export function ApproachMap({ alarm }: { alarm: DisplayAlarm }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { route, hydrants = [] } = alarm.approach ?? {};
  const { station, incident, waterSources } = createAlarmMarkers(alarm, hydrants, t);
  const endpoints = incident ? [station, incident] : [station];
  const geometry = route?.geometry ?? [];
  const points = [...endpoints, ...geometry].map(({ lat, lng }) => ({ lat, lng }));

  return (
    <AppMap
      label={t('portal.display.map')}
      target={{ points, maxZoom: MAX_ZOOM }}
      padding={MAP_PADDING}
      isInteractive={false}
      markers={[...waterSources, ...endpoints]}
      polylines={
        route ? [{ id: 'route', points: geometry, color: colors.route, width: ROUTE_WIDTH }] : []
      }
    >
      <ApproachFacts alarm={alarm} />
    </AppMap>
  );
}
