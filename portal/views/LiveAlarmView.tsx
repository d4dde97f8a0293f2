import { faExpand } from '@fortawesome/free-solid-svg-icons/faExpand';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ErrorBoundary } from '@/components/ErrorBoundary';
import { AppMap } from '@/components/map';
import { FloatingButton, Stack } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { LAYER_MIN_ZOOMS } from '@/constants/tileLayers';
import { useAlarm } from '@/hooks/alarms/useAlarm';
import type { Alarm } from '@/models/alarm';
import type { MapTarget } from '@/models/mapCamera';
import type { ScreenProps } from '@/navigation/types';
import { LiveAlarmScreen } from '@/screens/alarm/live/LiveAlarmScreen';
import { useResponderMarkers } from '@/screens/alarm/live/useResponderMarkers';

import { Pane } from '../shell/Pane';

const MIN_MAP_WINDOW_WIDTH = 960;
const ROSTER_WIDTH = 480;
const MAX_ZOOM = 17;
const MAP_PADDING = { top: 64, right: 64, bottom: 0, left: 64 };

/** Fits all markers until the user moves the camera. */
function LargeResponderMap({ alarm }: { alarm: Alarm }) {
  const { t } = useTranslation();
  const { markers, waterSources, target } = useResponderMarkers(alarm);
  const [frozenTarget, setFrozenTarget] = useState<MapTarget | null>(null);
  const [resetCount, setResetCount] = useState(0);
  // At a lower zoom the water sources would cover each other and the incident.
  const [showsWaterSources, setShowsWaterSources] = useState(false);
  const fittedTarget = { ...target, maxZoom: MAX_ZOOM };

  function resumeFitting() {
    setFrozenTarget(null);
    setResetCount(resetCount + 1);
  }

  return (
    <AppMap
      key={resetCount}
      label={t('alarm.map.responders')}
      target={frozenTarget ?? fittedTarget}
      padding={MAP_PADDING}
      markers={showsWaterSources ? [...waterSources, ...markers] : markers}
      onRegionChange={({ zoom }) => setShowsWaterSources(zoom >= LAYER_MIN_ZOOMS.hydrants)}
      onUserGesture={() => setFrozenTarget(frozenTarget ?? fittedTarget)}
    >
      {frozenTarget && (
        <View style={styles.button}>
          <FloatingButton
            icon={faExpand}
            label={t('portal.showEveryone')}
            onPress={resumeFitting}
          />
        </View>
      )}
    </AppMap>
  );
}

export function LiveAlarmView({ route }: ScreenProps<'LiveAlarm'>) {
  const alarm = useAlarm(route.params.alarmId).data;
  const fitsLargeMap = useWindowDimensions().width >= MIN_MAP_WINDOW_WIDTH;
  const hasLargeMap = fitsLargeMap && alarm !== undefined;

  return (
    <Stack direction="row" align="stretch" gap="none" fill>
      <Pane width={hasLargeMap ? ROSTER_WIDTH : undefined}>
        <LiveAlarmScreen route={route} showsMap={!hasLargeMap} />
      </Pane>
      <ErrorBoundary fallback={null}>
        {hasLargeMap && <LargeResponderMap alarm={alarm} />}
      </ErrorBoundary>
    </Stack>
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', top: spacing.lg, right: spacing.lg },
});
