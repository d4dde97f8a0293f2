// The production app and its phone services, with only the native modules replaced.
import './mockPhoneModules';

import { act, render, waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import * as SecureStore from 'expo-secure-store';
import { defineTask } from 'expo-task-manager';
import { AppState, Linking, type AppStateStatus } from 'react-native';
import MapView from 'react-native-maps';

import { App } from '@/App';
import { navigationRef } from '@/navigation/navigationRef';
import { defineBackgroundTasks } from '@/services/device/phone/backgroundTasks';
import { phoneServices } from '@/services/device/phone/phoneServices';
import { SESSION_TOKEN_KEY, useSessionStore } from '@/services/local/sessionStore';
import { updateSettings } from '@/services/local/settingsStore';

import { BRIGADE_ID, createMe, USER_ID } from '../accountFixtures';
import { ALARM_ID, createAlarm, createResponse } from '../alarmFixtures';
import { installFakeApi } from '../fakeApi';
import { installFakeSocket } from '../fakeSocket';
import { createPin, createPinsResponse } from '../mapFixtures';

export const RESPONSE_ROUTE = `PUT /alarms/${ALARM_ID}/response`;
export const ALARM_PUSH_DATA = {
  kind: 'alarm',
  alarmId: ALARM_ID,
  brigadeId: BRIGADE_ID,
  alarmCreatedAt: new Date().toISOString(),
};
export const PUSH_TEXT = { title: 'Barn fire', body: 'OSP Lipowo · Lipowa 3' };

export const BOARD_PUSH_DATA = {
  kind: 'notification',
  notificationKind: 'boardItem',
  brigadeId: BRIGADE_ID,
  refId: 'item-1',
};
export const NEW_ALARM_URL = `zastep://app/brigades/${BRIGADE_ID}/new-alarm`;
export const GUIDANCE_URL = `zastep://app/alarms/${ALARM_ID}/guidance`;
export const TAP = { actionIdentifier: Notifications.DEFAULT_ACTION_IDENTIFIER };

export function setLocationPermission(permission: { status: string; canAskAgain?: boolean }) {
  jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue(permission as never);
  jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValue(permission as never);
}

export function setKeychainItems(items: Record<string, string>) {
  jest.mocked(SecureStore.getItemAsync).mockImplementation(async (key) => items[key] ?? null);
}

/** Resets to a member's phone on which the app is not running, and returns the fake API. */
export function preparePhone() {
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest.mocked(MapView as unknown as () => null).mockReturnValue(null);
  installFakeSocket();
  updateSettings({ language: 'en' });
  useSessionStore.setState(useSessionStore.getInitialState());
  setKeychainItems({ [SESSION_TOKEN_KEY]: 'stored-token' });
  setLocationPermission({ status: 'granted' });
  return installFakeApi({
    'GET /me': createMe(),
    'GET /alarms/active': { items: [] },
    'GET /brigade-pins': createPinsResponse([createPin()]),
    [`GET /alarms/${ALARM_ID}`]: createAlarm(),
    [RESPONSE_ROUTE]: createResponse(USER_ID),
    'PUT /devices': null,
  });
}

interface LaunchOptions {
  /** The notification button, or the default action, that launches the app. */
  actionIdentifier?: string;
  pushData?: object;
  url?: string;
  appState?: AppStateStatus;
}

export async function launchApp({
  actionIdentifier,
  pushData = ALARM_PUSH_DATA,
  url,
  appState = 'active',
}: LaunchOptions = {}) {
  const notification = { request: { content: { ...PUSH_TEXT, data: pushData } } };
  jest
    .mocked(Notifications.getLastNotificationResponse)
    .mockReturnValue(actionIdentifier ? ({ actionIdentifier, notification } as never) : null);
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url ?? null);
  AppState.currentState = appState;
  await render(<App services={phoneServices} />);
}

export async function setAppState(appState: AppStateStatus) {
  AppState.currentState = appState;
  const listeners = jest
    .mocked(AppState.addEventListener)
    .mock.calls.filter(([type]) => type === 'change');
  await act(() => listeners.forEach(([, listener]) => listener(appState)));
}

/** Taps a notification while the app is running. */
export async function tapNotification(data: object = ALARM_PUSH_DATA) {
  const [listener] = jest.mocked(Notifications.addNotificationResponseReceivedListener).mock
    .lastCall!;
  await act(() => listener({ ...TAP, notification: { request: { content: { data } } } } as never));
}

export async function waitForRoute(route: object) {
  await waitFor(() => expect(navigationRef.getCurrentRoute()).toMatchObject(route));
}

export function runTask(taskName: string, data: object) {
  defineBackgroundTasks();
  const [, executeTask] = jest.mocked(defineTask).mock.calls.find(([name]) => name === taskName)!;
  return executeTask({ data, error: null, executionInfo: { taskName, eventId: '1' } });
}
