import { scheduleNotificationAsync } from 'expo-notifications';

import { phonePush } from '@/services/device/phone/phonePush';
import type { PushService } from '@/services/device/push';

import type { RecordedPush } from './devApi';
import { getFakePushToken, pollPushes } from './pollPushes';

function presentPush({ title, message, data, channelId, categoryId, isSiren }: RecordedPush) {
  void scheduleNotificationAsync({
    content: {
      title,
      body: message,
      data,
      sound: isSiren ? 'siren.wav' : true,
      ...(categoryId && { categoryIdentifier: categoryId }),
    },
    trigger: { channelId },
  });
}

/** The phone's own push service, fed with local notifications because dev has no relay. */
export function createLocalPush(): PushService {
  pollPushes(presentPush);
  return { ...phonePush, getToken: getFakePushToken };
}
