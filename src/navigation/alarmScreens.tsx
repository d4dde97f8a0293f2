import type { PathConfigMap } from '@react-navigation/native';

import { AlertCheckScreen } from '@/screens/alarm/alertCheck/AlertCheckScreen';
import { NewAlarmScreen } from '@/screens/alarm/form/NewAlarmScreen';
import { LiveAlarmScreen } from '@/screens/alarm/live/LiveAlarmScreen';
import { AlarmScreen } from '@/screens/alarm/respond/AlarmScreen';

import { renderAlarmLayout, Stack } from './stack';

/** `createdAt` comes from a push. With it the member can respond before the alarm has loaded. */
type AlarmParams = { alarmId: string; createdAt?: string };

export type AlarmParamList = {
  /** With `alarmId` it edits that alarm. */
  NewAlarm: { brigadeId: string; alarmId?: string };
  Alarm: AlarmParams;
  LiveAlarm: AlarmParams;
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
    <Stack.Screen name="NewAlarm" component={NewAlarmScreen} />
    <Stack.Screen
      name="Alarm"
      component={AlarmScreen}
      layout={renderAlarmLayout}
      options={{ animation: 'fade' }}
    />
    <Stack.Screen name="LiveAlarm" component={LiveAlarmScreen} layout={renderAlarmLayout} />
    <Stack.Screen name="AlertCheck" component={AlertCheckScreen} />
  </Stack.Group>
);
