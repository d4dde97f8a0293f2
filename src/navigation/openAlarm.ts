import { StackActions } from '@react-navigation/native';

import { dismissOverlays } from '@/components/ui';
import type { AlarmReference } from '@/models/alarm';

import { navigationRef } from './navigationRef';

const ALARM_ROUTE_NAMES = ['Alarm', 'LiveAlarm', 'Guidance'];

/** The name of the current route, if it is one of this alarm's screens. */
export function getOpenAlarmRouteName(alarmId: string): string | undefined {
  const { name = '', params = {} } = navigationRef.getCurrentRoute() ?? {};
  const isThisAlarm = 'alarmId' in params && params.alarmId === alarmId;
  return isThisAlarm && ALARM_ROUTE_NAMES.includes(name) ? name : undefined;
}

/** Shows a screen of the alarm above whatever is open, which keeps its state underneath. */
export function openAlarm(routeName: 'Alarm' | 'LiveAlarm', alarm: AlarmReference): void {
  const openRouteName = getOpenAlarmRouteName(alarm.id);
  if (openRouteName === routeName) return;

  dismissOverlays();
  const createAction = openRouteName === 'Alarm' ? StackActions.replace : StackActions.push;
  navigationRef.dispatch(
    createAction(routeName, { alarmId: alarm.id, createdAt: alarm.createdAt }),
  );
}
