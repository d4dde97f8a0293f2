import type { AlarmReference, AlarmResponse, ResponseChoice } from '@/models/alarm';
import { sendResponse } from '@/services/alarmService';
import { isRefusal } from '@/services/apiError';
import { dequeueResponse, enqueueResponse, useResponseQueue } from '@/services/local/responseQueue';
import { getSessionToken } from '@/services/local/sessionStore';
import { grantSharing, revokeSharing } from '@/services/local/sharingStore';

interface FlushListener {
  /** Runs before the response leaves the queue, so that a screen never shows neither. */
  onSent?(response: AlarmResponse): void;
  onRefused?(error: unknown): void;
}

/** Records the member's own choice. It takes effect on this device at once, online or not. */
export function recordResponse(alarm: AlarmReference, choice: ResponseChoice): void {
  enqueueResponse(alarm.id, choice);
  if (choice === 'no') revokeSharing(alarm.id);
  else grantSharing(alarm.id, alarm.createdAt);
}

/** Sends the queue. A response stays queued until the server accepts or refuses it. */
export async function flushResponseQueue({ onSent, onRefused }: FlushListener = {}): Promise<void> {
  if (!getSessionToken()) return;
  const requests = useResponseQueue.getState().responses.map(async (response) => {
    try {
      const result = await sendResponse(response);
      onSent?.(result);
    } catch (error) {
      if (!isRefusal(error)) return;
      revokeSharing(response.alarmId);
      onRefused?.(error);
    }
    dequeueResponse(response);
  });
  await Promise.all(requests);
}
