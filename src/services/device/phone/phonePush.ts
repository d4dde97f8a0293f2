import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { isResponseChoice, parsePushData } from '@/models/alarm';

import type { PushService, PushToken } from '../push';
import {
  checkAlerts,
  openAlertSettings,
  openBatterySettings,
  requestAlertPermission,
} from './alertPermissions';
import { configureNotifications, opensApp } from './notificationSetup';

function toPushToken({ data }: Notifications.DevicePushToken): PushToken {
  return { token: data, platform: Platform.OS === 'ios' ? 'ios' : 'android' };
}

function getPushData(notification: Notifications.Notification) {
  return parsePushData(notification.request.content.data);
}

function getPushText(notification: Notifications.Notification) {
  const { title, body } = notification.request.content;
  return title ? { title, message: body ?? '' } : undefined;
}

export const phonePush: PushService = {
  configure: configureNotifications,
  checkAlerts,
  requestPermission: requestAlertPermission,
  openSettings: openAlertSettings,
  openBatterySettings: Platform.OS === 'android' ? openBatterySettings : undefined,

  getToken: async () => toPushToken(await Notifications.getDevicePushTokenAsync()),

  onTokenChange(listener) {
    const subscription = Notifications.addPushTokenListener((token) =>
      listener(toPushToken(token)),
    );
    return () => subscription.remove();
  },

  onReceive(listener) {
    const subscription = Notifications.addNotificationReceivedListener((notification) => {
      const data = getPushData(notification);
      if (data) listener(data);
    });
    return () => subscription.remove();
  },

  onInteraction(listener) {
    function handleResponse({
      notification,
      actionIdentifier,
    }: Notifications.NotificationResponse) {
      // Otherwise the next subscription would apply the same button again.
      Notifications.clearLastNotificationResponse();
      const data = getPushData(notification);
      const choice = isResponseChoice(actionIdentifier) ? actionIdentifier : undefined;
      const leavesAppClosed = choice !== undefined && !opensApp(choice);
      if (data) listener({ data, text: getPushText(notification), choice, leavesAppClosed });
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    return () => subscription.remove();
  },

  async dismissAlarm(alarmId) {
    for (const notification of await Notifications.getPresentedNotificationsAsync()) {
      const data = getPushData(notification);
      if (data?.kind === 'alarm' && data.alarmId === alarmId) {
        await Notifications.dismissNotificationAsync(notification.request.identifier);
      }
    }
  },
};
