import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView, Screen, BackHeader } from '@/components/ui';
import { ThemeProvider } from '@/constants/theme';
import { useAlarm } from '@/hooks/alarms/useAlarm';
import { useGuidance } from '@/hooks/guidance/useGuidance';
import { useSpokenGuidance } from '@/hooks/guidance/useSpokenGuidance';
import { useVehiclePosition } from '@/hooks/guidance/useVehiclePosition';
import { useNow } from '@/hooks/useNow';
import type { Alarm } from '@/models/alarm';
import { isNight } from '@/models/guidance/nightStyle';
import type { ScreenProps } from '@/navigation/types';
import { useDeviceServices } from '@/services/device/DeviceServicesContext';

import { GuidanceView } from './GuidanceView';

const SUN_CHECK_INTERVAL_MS = 30_000;

function AlarmGuidance({ alarm }: { alarm: Alarm }) {
  const vehicle = useVehiclePosition();
  const guidance = useGuidance(alarm, vehicle);
  useSpokenGuidance(guidance);
  const now = useNow(SUN_CHECK_INTERVAL_MS);
  const isDark = isNight(new Date(now), vehicle.position ?? alarm.brigade);

  return (
    <ThemeProvider scheme={isDark ? 'dark' : 'light'}>
      {useIsFocused() && <StatusBar style={isDark ? 'light' : 'dark'} />}
      <GuidanceView guidance={guidance} />
    </ThemeProvider>
  );
}

export function GuidanceScreen({ route }: ScreenProps<'Guidance'>) {
  const { t } = useTranslation();
  const { screen } = useDeviceServices();
  const alarmQuery = useAlarm(route.params.alarmId);
  useFocusEffect(useCallback(() => screen.keepAwake(), [screen]));
  useFocusEffect(useCallback(() => screen.allowRotation(), [screen]));

  const alarm = alarmQuery.data;
  if (alarm) return <AlarmGuidance key={alarm.id} alarm={alarm} />;
  return (
    <Screen header={<BackHeader title={t('guidance.title')} />}>
      <QueryView query={alarmQuery}>{() => null}</QueryView>
    </Screen>
  );
}
