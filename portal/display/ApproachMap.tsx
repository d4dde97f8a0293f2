import { faDroplet } from '@fortawesome/free-solid-svg-icons/faDroplet';
import { faLocationCrosshairs } from '@fortawesome/free-solid-svg-icons/faLocationCrosshairs';
import { faRoute } from '@fortawesome/free-solid-svg-icons/faRoute';
import { useTranslation } from 'react-i18next';

import { AppMap } from '@/components/map';
import { Icon, type IconDefinition } from '@/components/ui';
import { useTheme } from '@/constants/theme';
import { useFormatDistance } from '@/hooks/useFormatDistance';
import type { Coordinates } from '@/models/geo';
import { createAlarmMarkers } from '@/screens/alarm/useAlarmMarkers';

import styles from './AlarmBoard.module.css';
import type { DisplayAlarm } from './useDisplayFeed';

const MAP_PADDING = { top: 36 };
const MAX_ZOOM = 17;
/** Shows the station's surroundings when the incident has no position. */
const STATION_MAX_ZOOM = 14;
const ROUTE_WIDTH = 6;
const FITTED_HYDRANT_COUNT = 2;

function fitPoints(points: Coordinates[], maxZoom = MAX_ZOOM) {
  return { points: points.map(({ lat, lng }) => ({ lat, lng })), maxZoom };
}

interface FactProps {
  icon: IconDefinition;
  text: string;
  isWarning?: boolean;
}

function Fact({ icon, text, isWarning = false }: FactProps) {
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

/** The whole route, beside a close-up in which the hydrants do not overlap. */
export function ApproachMap({ alarm }: { alarm: DisplayAlarm }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { route, hydrants = [] } = alarm.approach ?? {};
  const { station, incident, waterSources } = createAlarmMarkers(alarm, hydrants, t);
  const endpoints = incident ? [station, incident] : [station];
  const geometry = route?.geometry ?? [];
  const polylines = route
    ? [{ id: 'route', points: geometry, color: colors.route, width: ROUTE_WIDTH }]
    : [];

  return (
    <div className={styles.maps}>
      <AppMap
        label={t('portal.display.map')}
        target={fitPoints([...endpoints, ...geometry], incident ? MAX_ZOOM : STATION_MAX_ZOOM)}
        padding={MAP_PADDING}
        isInteractive={false}
        markers={endpoints}
        polylines={polylines}
      />
      {incident && waterSources.length > 0 && (
        <div className={styles.closeUp}>
          <AppMap
            label={t('portal.display.hydrantMap')}
            target={fitPoints([incident, ...waterSources.slice(0, FITTED_HYDRANT_COUNT)])}
            padding={MAP_PADDING}
            isInteractive={false}
            markers={[...waterSources, incident]}
            polylines={polylines}
          />
        </div>
      )}
      <ApproachFacts alarm={alarm} />
    </div>
  );
}
