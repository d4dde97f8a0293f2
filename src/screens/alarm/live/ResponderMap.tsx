import { faCompress } from '@fortawesome/free-solid-svg-icons/faCompress';
import { faExpand } from '@fortawesome/free-solid-svg-icons/faExpand';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppMap, createInitialsAppearance, MARKER_Z_INDEXES } from '@/components/map';
import { FloatingButton } from '@/components/ui';
import { spacing, useTheme } from '@/constants/theme';
import { useAlarmPart } from '@/hooks/alarms/useAlarm';
import { findMember, type Alarm, type AlarmDetail } from '@/models/alarm';
import type { MapTarget } from '@/models/mapCamera';
import type { MapMarker } from '@/services/device/mapView';

import { useAlarmMarkers } from '../useAlarmMarkers';

const COLLAPSED_HEIGHT_RATIO = 0.2;
const EXPANDED_HEIGHT_RATIO = 0.55;
const MAP_PADDING = { right: 40 };

function selectPositions(alarm: AlarmDetail) {
  return alarm.responses.flatMap(({ userId, lat, lng, isPositionStale }) => {
    const name = findMember(alarm, userId)?.displayName;
    return lat === null || lng === null || !name ? [] : { userId, name, lat, lng, isPositionStale };
  });
}

/** Collapsed it follows everyone and lets the page scroll. Expanded, the user steers it. */
export function ResponderMap({ alarm }: { alarm: Alarm }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const windowHeight = useWindowDimensions().height;
  const { station, incident, waterSources } = useAlarmMarkers(alarm);
  const positions = useAlarmPart(alarm.id, selectPositions) ?? [];
  const [expandedTarget, setExpandedTarget] = useState<MapTarget | null>(null);
  const isExpanded = expandedTarget !== null;

  const responders = positions.map(({ userId, name, lat, lng, isPositionStale }): MapMarker => {
    const { badge } = createInitialsAppearance(name);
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
  const heightRatio = isExpanded ? EXPANDED_HEIGHT_RATIO : COLLAPSED_HEIGHT_RATIO;

  return (
    <View style={{ height: Math.round(windowHeight * heightRatio) }}>
      <AppMap
        key={heightRatio}
        label={t('alarm.map.responders')}
        target={expandedTarget ?? target}
        padding={MAP_PADDING}
        markers={isExpanded ? [...waterSources, ...markers] : markers}
        isInteractive={isExpanded}
      />
      <View style={styles.toggle}>
        <FloatingButton
          icon={isExpanded ? faCompress : faExpand}
          label={t(isExpanded ? 'alarm.map.collapse' : 'alarm.map.expand')}
          onPress={() => setExpandedTarget(isExpanded ? null : target)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
