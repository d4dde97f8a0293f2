import { differenceInSeconds, getUnixTime } from 'date-fns';
import { PRESENTATIONS, SIREN_SOUND } from './presentation.ts';
import type { PushPayload } from './push-gateway.ts';

const GORUSH_PLATFORMS = { ios: 1, android: 2 };

function getIosSoundFields({ data, device }: PushPayload) {
  if (!PRESENTATIONS[data.kind].isSiren) {
    const isUrgent = data.kind === 'alarmClosed';
    return { interruption_level: isUrgent ? 'time-sensitive' : 'active', sound: 'default' };
  }
  if (!device.allowsCriticalAlerts) {
    return { interruption_level: 'time-sensitive', sound: SIREN_SOUND };
  }
  return { interruption_level: 'critical', sound: { critical: 1, name: SIREN_SOUND, volume: 1 } };
}

/** expo-notifications reads the custom data from the `body` object beside `aps`. */
export function buildIosNotification(payload: PushPayload, bundleId: string) {
  return {
    platform: GORUSH_PLATFORMS.ios,
    tokens: [payload.device.token],
    topic: bundleId,
    push_type: 'alert',
    priority: 'high',
    expiration: getUnixTime(payload.expiresAt),
    collapse_id: payload.tag,
    title: payload.title,
    message: payload.message,
    category: PRESENTATIONS[payload.data.kind].categoryId,
    data: { body: payload.data },
    ...getIosSoundFields(payload),
  };
}

/**
 * A data-only message. A top-level `title`, `message` or `sound` makes gorush add a `notification`
 * block, which Android displays itself, without the answer buttons.
 */
export function buildAndroidNotification(payload: PushPayload, now: Date) {
  const { channelId, categoryId } = PRESENTATIONS[payload.data.kind];
  const ttlSeconds = Math.max(0, differenceInSeconds(payload.expiresAt, now));
  return {
    platform: GORUSH_PLATFORMS.android,
    tokens: [payload.device.token],
    priority: 'high',
    android: { priority: 'high', ttl: `${ttlSeconds}s` },
    data: {
      title: payload.title,
      message: payload.message,
      body: JSON.stringify(payload.data),
      tag: payload.tag,
      channelId,
      categoryId,
    },
  };
}
