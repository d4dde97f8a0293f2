import { useTranslation } from 'react-i18next';

import { createInitialsAppearance, MARKER_Z_INDEXES } from '@/components/map';
import { useTheme } from '@/constants/theme';
import { useAlarmPart } from '@/hooks/alarms/useAlarm';
import { findMember, type Alarm, type AlarmDetail } from '@/models/alarm';
import { getDistinctInitials } from '@/models/initials';
import type { MapMarker } from '@/services/device/mapView';

import { useAlarmMarkers } from '../useAlarmMarkers';

function selectPositions(alarm: AlarmDetail) {
  return alarm.responses.flatMap(({ userId, lat, lng, isPositionStale }) => {
    const name = findMember(alarm, userId)?.displayName;
    return lat === null || lng === null || !name ? [] : { userId, name, lat, lng, isPositionStale };
  });
}

/** `target` frames `markers`: the station, the incident and everyone who shares a position. */
export function useResponderMarkers(alarm: Alarm) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { station, incident, waterSources } = useAlarmMarkers(alarm);
  const positions = useAlarmPart(alarm.id, selectPositions) ?? [];

  const names = positions.map(({ name }) => name);
  const responders = positions.map(({ userId, name, lat, lng, isPositionStale }): MapMarker => {
    const { badge } = createInitialsAppearance(getDistinctInitials(name, names));
    return {
      id: userId,
      lat,
      lng,
      label: isPositionStale ? `${name}, ${t('alarm.status.stale')}` : name,
      zIndex: MARKER_Z_INDEXES.responder,
      badge: isPositionStale ? { ...badge, color: colors.border } : badge,
    };
  });
  const markers = [station, ...(incident ? [incident] : []), ...responders];
  const target = { points: markers.map(({ lat, lng }) => ({ lat, lng })), maxZoom: 15 };
  return { markers, waterSources, target };
}
