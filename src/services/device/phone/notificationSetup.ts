import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { i18n } from '@/locales/i18n';
import type { ResponseChoice } from '@/models/alarm';

// The server names these identifiers in its pushes. A channel's sound cannot change after its
// creation, so a new sound needs a new channel identifier.
export const ALARM_CHANNEL_ID = 'alarm-v1';
const GENERAL_CHANNEL_ID = 'general';
const ALARM_CATEGORY_ID = 'alarm';
const SIREN_FILE_NAME = 'siren.wav';

/** Android ignores `bypassDnd` until the user grants policy access, so this is called again then. */
export function setAlarmChannel(): Promise<Notifications.NotificationChannel | null> {
  return Notifications.setNotificationChannelAsync(ALARM_CHANNEL_ID, {
    name: i18n.t('alarm.push.alarmChannel'),
    importance: Notifications.AndroidImportance.MAX,
    bypassDnd: true,
    sound: SIREN_FILE_NAME,
    audioAttributes: {
      usage: Notifications.AndroidAudioUsage.ALARM,
      contentType: Notifications.AndroidAudioContentType.SONIFICATION,
    },
    lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
    enableVibrate: true,
    vibrationPattern: [0, 1000, 400, 1000, 400, 1000, 400, 1000],
  });
}

/** Location sharing can start only in the foreground, and iOS runs no task for a button. */
export function opensApp(choice: ResponseChoice): boolean {
  return choice !== 'no' || Platform.OS === 'ios';
}

function createAction(choice: ResponseChoice): Notifications.NotificationAction {
  return {
    identifier: choice,
    buttonTitle: i18n.t(`alarm.choice.${choice}`),
    options: { opensAppToForeground: opensApp(choice), isDestructive: choice === 'no' },
  };
}

export async function configureNotifications(): Promise<void> {
  if (Platform.OS === 'android') {
    await setAlarmChannel();
    await Notifications.setNotificationChannelAsync(GENERAL_CHANNEL_ID, {
      name: i18n.t('alarm.push.generalChannel'),
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  }
  // Android shows at most three buttons.
  const choices: ResponseChoice[] =
    Platform.OS === 'ios' ? ['5', '10', '15', 'no'] : ['5', '10', 'no'];
  await Notifications.setNotificationCategoryAsync(ALARM_CATEGORY_ID, choices.map(createAction));
}
