import { faCompress } from '@fortawesome/free-solid-svg-icons/faCompress';
import { faExpand } from '@fortawesome/free-solid-svg-icons/faExpand';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppMap } from '@/components/map';
import { FloatingButton } from '@/components/ui';
import { spacing } from '@/constants/theme';
import type { Alarm } from '@/models/alarm';
import type { MapTarget } from '@/models/mapCamera';

import { useResponderMarkers } from './useResponderMarkers';

const COLLAPSED_HEIGHT_RATIO = 0.2;
const EXPANDED_HEIGHT_RATIO = 0.55;
const MAP_PADDING = { right: 40 };

/** Collapsed, it fits every marker and lets the page scroll. Expanded, it takes gestures. */
export function ResponderMap({ alarm }: { alarm: Alarm }) {
  const { t } = useTranslation();
  const { markers, waterSources, target } = useResponderMarkers(alarm);
  const windowHeight = useWindowDimensions().height;
  const [expandedTarget, setExpandedTarget] = useState<MapTarget | null>(null);
  const isExpanded = expandedTarget !== null;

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
