import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { getFeatureAppearance, getFeatureName, MARKER_Z_INDEXES } from '@/components/map';
import { useAlarmHydrants } from '@/hooks/alarms/useAlarm';
import { getIncidentPoint, type Alarm } from '@/models/alarm';
import type { MapMarker } from '@/services/device/mapView';
import type { MapFeature } from '@/services/mapService';

export function createAlarmMarkers(
  alarm: Pick<Alarm, 'brigade' | 'lat' | 'lng'>,
  hydrants: MapFeature[],
  t: TFunction,
) {
  const point = getIncidentPoint(alarm);

  const station: MapMarker = {
    id: 'station',
    lat: alarm.brigade.lat,
    lng: alarm.brigade.lng,
    icon: 'station',
    label: alarm.brigade.name,
    zIndex: MARKER_Z_INDEXES.station,
  };
  const incident: MapMarker | null = point && {
    id: 'incident',
    ...point,
    icon: 'incident',
    label: t('alarm.map.incident'),
    zIndex: MARKER_Z_INDEXES.destination,
  };
  const waterSources = hydrants.map((hydrant): MapMarker => ({
    id: hydrant.id,
    lat: hydrant.lat,
    lng: hydrant.lng,
    label: getFeatureName(hydrant, t),
    ...getFeatureAppearance(hydrant),
  }));
  return { station, incident, waterSources };
}

export function useAlarmMarkers(alarm: Alarm) {
  const { t } = useTranslation();
  return createAlarmMarkers(alarm, useAlarmHydrants(alarm).data ?? [], t);
}
