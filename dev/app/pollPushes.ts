import { randomUUID } from 'expo-crypto';

import type { PushToken } from '@/services/device/push';
import { getSessionToken } from '@/services/local/sessionStore';
import { fetchMe } from '@/services/sessionService';

import { fetchPushes, type RecordedPush } from './devApi';

const POLL_INTERVAL_MS = 1000;
/** Short, so that the cursor is set before the first push after a sign-in. */
const SIGNED_OUT_POLL_INTERVAL_MS = 100;

const deviceToken = `dev-${randomUUID()}`;

export async function getFakePushToken(): Promise<PushToken> {
  return { token: deviceToken, platform: 'android' };
}

/** Replaces APNs and FCM: delivers what the dev server records for the signed-in user. */
export function pollPushes(deliver: (push: RecordedPush) => void): void {
  let cursor: { token: string; userId: string; afterId?: number } | undefined;

  async function deliverNewPushes(token: string) {
    if (cursor?.token !== token) {
      const userId = (await fetchMe()).id;
      cursor = { token, userId, afterId: (await fetchPushes(userId)).at(-1)?.id };
    }
    for (const push of await fetchPushes(cursor.userId, cursor.afterId)) {
      cursor.afterId = push.id;
      deliver(push);
    }
  }

  async function poll() {
    const token = getSessionToken();
    // The server may be restarting; the next poll fetches what was missed.
    if (token) await deliverNewPushes(token).catch(() => undefined);
    setTimeout(poll, token ? POLL_INTERVAL_MS : SIGNED_OUT_POLL_INTERVAL_MS);
  }

  void poll();
}
