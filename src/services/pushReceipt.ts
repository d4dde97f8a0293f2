import type { PushData } from '@/models/alarm';
import { sendPushReceipt } from '@/services/alarmService';
import { revokeSharing } from '@/services/local/sharingStore';

/** What a push causes on arrival, with or without a screen. */
export async function handlePushReceipt(data: PushData): Promise<void> {
  if (data.kind === 'alarmClosed') revokeSharing(data.alarmId);
  // A lost receipt only leaves the member listed as "sent".
  if (data.kind === 'alarm') await sendPushReceipt(data.alarmId).catch(() => undefined);
}
