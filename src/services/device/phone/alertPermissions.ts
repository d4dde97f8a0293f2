import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { getBundleId } from 'react-native-device-info';

import type { AlertCheckResult, AlertRequirement, AlertRequirementState } from '../push';
import { ALARM_CHANNEL_ID, setAlarmChannel } from './notificationSetup';

type Permissions = Notifications.NotificationPermissionsStatus;

const hasCriticalAlerts = () => Constants.expoConfig?.extra?.hasCriticalAlerts === true;

function toState(isAllowed: boolean | null | undefined): AlertRequirementState {
  return isAllowed ? 'granted' : 'denied';
}

/** `undetermined` whenever the system prompt can still be shown. */
function getNotificationState({ granted, canAskAgain }: Permissions): AlertRequirementState {
  return !granted && canAskAgain ? 'undetermined' : toState(granted);
}

function checkIosAlerts({ ios }: Permissions): AlertCheckResult[] {
  const criticalState = hasCriticalAlerts() ? toState(ios?.allowsCriticalAlerts) : 'unavailable';
  return [
    { requirement: 'sound', state: toState(ios?.allowsSound) },
    { requirement: 'lockScreen', state: toState(ios?.allowsDisplayOnLockScreen) },
    { requirement: 'doNotDisturb', state: criticalState },
  ];
}

async function checkAndroidAlerts(): Promise<AlertCheckResult[]> {
  // Android 7 has no channels: the result is null, and there is nothing more to check.
  const channel = await setAlarmChannel();
  if (!channel) return [];
  const { importance, sound, lockscreenVisibility, bypassDnd } = channel;
  const isAudible = importance >= Notifications.AndroidImportance.DEFAULT && sound !== null;
  const isHidden = lockscreenVisibility === Notifications.AndroidNotificationVisibility.SECRET;
  return [
    { requirement: 'sound', state: toState(isAudible) },
    { requirement: 'lockScreen', state: toState(!isHidden) },
    { requirement: 'doNotDisturb', state: toState(bypassDnd) },
  ];
}

export async function checkAlerts(): Promise<AlertCheckResult[]> {
  const permissions = await Notifications.getPermissionsAsync();
  const results = Platform.OS === 'ios' ? checkIosAlerts(permissions) : await checkAndroidAlerts();
  return [{ requirement: 'notifications', state: getNotificationState(permissions) }, ...results];
}

export async function requestAlertPermission(): Promise<void> {
  await Notifications.requestPermissionsAsync({
    ios: { allowAlert: true, allowSound: true, allowCriticalAlerts: hasCriticalAlerts() },
  });
}

export async function openAlertSettings(requirement: AlertRequirement): Promise<void> {
  if (Platform.OS === 'ios') return openSettings();

  const extra = {
    'android.provider.extra.APP_PACKAGE': getBundleId(),
    'android.provider.extra.CHANNEL_ID': ALARM_CHANNEL_ID,
  };
  const actions: Record<AlertRequirement, ActivityAction> = {
    notifications: ActivityAction.APP_NOTIFICATION_SETTINGS,
    sound: ActivityAction.CHANNEL_NOTIFICATION_SETTINGS,
    lockScreen: ActivityAction.CHANNEL_NOTIFICATION_SETTINGS,
    doNotDisturb: ActivityAction.NOTIFICATION_POLICY_ACCESS_SETTINGS,
  };
  // Some manufacturers remove a page; the app's own settings page always exists.
  await startActivityAsync(actions[requirement], { extra }).catch(openSettings);
}

export async function openBatterySettings(): Promise<void> {
  await startActivityAsync(ActivityAction.IGNORE_BATTERY_OPTIMIZATION_SETTINGS).catch(openSettings);
}
