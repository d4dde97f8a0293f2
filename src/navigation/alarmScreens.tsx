import type { PathConfigMap } from '@react-navigation/native';

import { PendingScreen } from './PendingScreen';
import { Stack } from './stack';

export type AlarmParamList = {
  NewAlarm: { brigadeId: string; alarmId?: string };
  Alarm: { alarmId: string };
  LiveAlarm: { alarmId: string };
  AlertCheck: undefined;
};

export const alarmPaths: PathConfigMap<AlarmParamList> = {
  NewAlarm: 'brigades/:brigadeId/new-alarm',
  Alarm: 'alarms/:alarmId',
  LiveAlarm: 'alarms/:alarmId/live',
  AlertCheck: 'alert-check',
};

export const alarmScreens = (
  <Stack.Group>
    <Stack.Screen name="NewAlarm" component={PendingScreen} />
    <Stack.Screen name="Alarm" component={PendingScreen} />
    <Stack.Screen name="LiveAlarm" component={PendingScreen} />
    <Stack.Screen name="AlertCheck" component={PendingScreen} />
  </Stack.Group>
);
