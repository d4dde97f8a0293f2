import { focusManager } from '@tanstack/react-query';

import type { Coordinates } from '@/models/geo';
import { sendPosition } from '@/services/alarmService';
import { sendSocketMessage } from '@/services/alarmSocket';
import { isRefusal } from '@/services/apiError';
import type { DevicePosition } from '@/services/device/location';
import { findQueuedResponse, useResponseQueue } from '@/services/local/responseQueue';
import { getSessionToken } from '@/services/local/sessionStore';
import {
  revokeExpiredSharing,
  revokeSharing,
  useSharingStore,
} from '@/services/local/sharingStore';
import { flushResponseQueue } from '@/services/responseSender';

export const POSITION_INTERVAL_MS = 5000;

/** A location task can replay fixes that the system recorded long before. */
const MAX_POSITION_AGE_MS = 60_000;

async function sendAlarmPosition(alarmId: string, position: Coordinates): Promise<void> {
  // In the background no heartbeat runs, so an open socket may be dead.
  if (focusManager.isFocused() && sendSocketMessage({ type: 'position', alarmId, ...position }))
    return;
  try {
    await sendPosition(alarmId, position);
  } catch (error) {
    if (isRefusal(error)) revokeSharing(alarmId);
  }
}

/** The only path by which the position reaches a brigade: one message per live grant. */
export async function reportPosition({ lat, lng, timestamp }: DevicePosition): Promise<void> {
  // In the background nothing else retries a queued response.
  if (useResponseQueue.getState().responses.length > 0) await flushResponseQueue();
  revokeExpiredSharing();
  if (!getSessionToken() || Date.now() - timestamp > MAX_POSITION_AGE_MS) return;

  const grants = useSharingStore
    .getState()
    .grants.filter(({ alarmId }) => !findQueuedResponse(alarmId));
  await Promise.all(grants.map(({ alarmId }) => sendAlarmPosition(alarmId, { lat, lng })));
}
