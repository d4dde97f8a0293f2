import type { PushData } from '@/models/alarm';
import { sendPushReceipt } from '@/services/alarmService';
import { getSessionToken } from '@/services/local/sessionStore';
import { revokeSharing } from '@/services/local/sharingStore';
import { retryTokenRevocation } from '@/services/sessionService';

/** What a push causes on arrival, with or without a screen. */
export async function handlePushReceipt(data: PushData): Promise<void> {
  // A push to a signed-out device means that the server has not seen the sign-out.
  if (!getSessionToken()) return retryTokenRevocation();
  if (data.kind === 'alarmClosed') revokeSharing(data.alarmId);
  // A lost receipt only leaves the member listed as "sent".
  if (data.kind === 'alarm') await sendPushReceipt(data.alarmId).catch(() => undefined);
}
