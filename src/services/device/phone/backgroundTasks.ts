import type { LocationObject } from 'expo-location';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import { isResponseChoice, parsePushData } from '@/models/alarm';
import { findQueuedResponse } from '@/services/local/responseQueue';
import { restoreLocalState } from '@/services/local/restoreLocalState';
import { getSessionToken } from '@/services/local/sessionStore';
import { useSharingStore } from '@/services/local/sharingStore';
import { POSITION_INTERVAL_MS, reportPosition } from '@/services/positionReporter';
import { handlePushReceipt } from '@/services/pushReceipt';
import { flushResponseQueue, recordResponse } from '@/services/responseSender';

import { toDevicePosition } from '../location';
import { opensApp } from './notificationSetup';
import { LOCATION_TASK_NAME, phoneBackgroundLocation } from './phoneBackgroundLocation';
import { phonePush } from './phonePush';
import { phoneSecureStorage } from './phoneSecureStorage';

const NOTIFICATION_TASK_NAME = 'zastep-notification';
const RESPONSE_RETRY_INTERVAL_MS = 10_000;
/** expo-task-manager keeps a task's timers running for 10 minutes. */
const RESPONSE_RETRY_TIMEOUT_MS = 9 * 60_000;

let lastReportedAt = 0;

async function stopUpdatesWithoutGrants(): Promise<void> {
  if (useSharingStore.getState().grants.length === 0) await phoneBackgroundLocation.stop();
}

async function runLocationTask(locations: LocationObject[] = []): Promise<void> {
  const newestLocation = locations.at(-1);
  // iOS ignores the requested interval and reports about once a second.
  const isDue = Date.now() - lastReportedAt >= POSITION_INTERVAL_MS * 0.8;
  if (!newestLocation || !isDue) return;
  lastReportedAt = Date.now();

  await restoreLocalState(phoneSecureStorage);
  await reportPosition(toDevicePosition(newestLocation));
  await stopUpdatesWithoutGrants();
}

/** The task receives notification content unmapped, with its data still a JSON string. */
function parseRawContent(content: object) {
  const json = 'dataString' in content ? content.dataString : undefined;
  return typeof json === 'string' ? parsePushData(JSON.parse(json)) : undefined;
}

async function retryResponseUntilSent(alarmId: string): Promise<void> {
  const deadline = Date.now() + RESPONSE_RETRY_TIMEOUT_MS;
  while (findQueuedResponse(alarmId) && Date.now() < deadline) {
    await new Promise((resolve) => setTimeout(resolve, RESPONSE_RETRY_INTERVAL_MS));
    await flushResponseQueue();
  }
}

/** Records the choice here, so that it reaches the server even if the app then fails to open. */
async function handleButtonPress({
  actionIdentifier: choice,
  notification,
}: Notifications.NotificationResponse): Promise<void> {
  const data = parseRawContent(notification.request.content);
  if (data?.kind !== 'alarm' || !isResponseChoice(choice) || !getSessionToken()) return;
  recordResponse({ id: data.alarmId, createdAt: data.alarmCreatedAt }, choice);
  // Otherwise the app would apply the button again whenever it is next opened.
  if (!opensApp(choice)) Notifications.clearLastNotificationResponse();
  await Promise.allSettled([
    flushResponseQueue(),
    phonePush.dismissAlarm(data.alarmId),
    stopUpdatesWithoutGrants(),
  ]);
  if (!opensApp(choice)) await retryResponseUntilSent(data.alarmId);
}

async function handlePush(content: object): Promise<void> {
  const data = parseRawContent(content);
  if (data) await handlePushReceipt(data);
  // Android may have ended the task that was retrying a response.
  await flushResponseQueue();
  await stopUpdatesWithoutGrants();
}

/** Android runs it for every push, and for a button pressed while the app is not in front. */
async function runNotificationTask(payload: Notifications.NotificationTaskPayload): Promise<void> {
  await restoreLocalState(phoneSecureStorage);
  await ('actionIdentifier' in payload ? handleButtonPress(payload) : handlePush(payload.data));
}

/** Call at module scope of an entry point: the system may start the app without any screen. */
export function defineBackgroundTasks(): void {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  defineTask<{ locations: LocationObject[] } | null>(LOCATION_TASK_NAME, ({ data }) =>
    runLocationTask(data?.locations),
  );

  if (Platform.OS === 'android') {
    defineTask<Notifications.NotificationTaskPayload>(NOTIFICATION_TASK_NAME, ({ data }) =>
      runNotificationTask(data),
    );
    void Notifications.registerTaskAsync(NOTIFICATION_TASK_NAME);
  }
}
