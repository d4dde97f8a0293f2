// The production app and its phone services, with only the native modules replaced.
import { render, screen, userEvent, waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import { App } from '@/App';
import { defineBackgroundTasks } from '@/services/device/phone/backgroundTasks';
import { phoneServices } from '@/services/device/phone/phoneServices';
import { startSession } from '@/services/local/sessionStore';
import { updateSettings } from '@/services/local/settingsStore';

import { BRIGADE_ID, createMe, USER_ID } from './accountFixtures';
import { ALARM_ID, createAlarm, createResponse } from './alarmFixtures';
import { installFakeApi, NETWORK_FAILURE } from './fakeApi';
import { installFakeSocket } from './fakeSocket';

jest.mock('react-native-device-info', () =>
  require('react-native-device-info/jest/react-native-device-info-mock'),
);
jest.mock('react-native-maps', () => {
  const { View } = require('react-native');
  return { __esModule: true, default: () => null, Marker: View, Polyline: View, UrlTile: View };
});
jest.mock('@react-native-community/datetimepicker', () => () => null);
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-secure-store', () => ({
  getItemAsync: async () => 'stored-token',
  setItemAsync: async () => undefined,
  deleteItemAsync: async () => undefined,
}));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: async () => ({ status: 'granted' }),
  hasStartedLocationUpdatesAsync: async () => true,
  startLocationUpdatesAsync: jest.fn().mockResolvedValue(undefined),
  stopLocationUpdatesAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  DEFAULT_ACTION_IDENTIFIER: 'default',
  addPushTokenListener: () => ({ remove: jest.fn() }),
  addNotificationReceivedListener: () => ({ remove: jest.fn() }),
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: async () => ({
    granted: true,
    ios: { allowsSound: true, allowsDisplayOnLockScreen: true },
  }),
  getDevicePushTokenAsync: async () => ({ data: 'native-token' }),
  getPresentedNotificationsAsync: async () => [],
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  registerTaskAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(async (_id, channel) => channel),
  setNotificationCategoryAsync: jest.fn(),
}));

const RESPONSE_ROUTE = `PUT /alarms/${ALARM_ID}/response`;
const isAndroid = Platform.OS === 'android';
const pushData = {
  kind: 'alarm',
  alarmId: ALARM_ID,
  brigadeId: BRIGADE_ID,
  alarmCreatedAt: new Date().toISOString(),
};

let api: ReturnType<typeof installFakeApi>;

async function launchApp(actionIdentifier?: string) {
  const response = { actionIdentifier, notification: { request: { content: { data: pushData } } } };
  jest
    .mocked(Notifications.getLastNotificationResponse)
    .mockReturnValue(actionIdentifier ? (response as never) : null);
  await render(<App services={phoneServices} />);
}

function runTask(taskName: string, data: object) {
  defineBackgroundTasks();
  const [, executeTask] = jest.mocked(defineTask).mock.calls.find(([name]) => name === taskName)!;
  return executeTask({ data, error: null, executionInfo: { taskName, eventId: '1' } });
}

beforeEach(async () => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  installFakeSocket();
  updateSettings({ language: 'en' });
  await startSession('stored-token');
  api = installFakeApi({
    'GET /me': createMe(),
    'GET /alarms/active': { items: [] },
    [`GET /alarms/${ALARM_ID}`]: createAlarm(),
    [RESPONSE_ROUTE]: createResponse(USER_ID),
    'PUT /devices': null,
  });
});

test('registers the native push token', async () => {
  await launchApp();

  await waitFor(() =>
    expect(api.getRequests('PUT /devices')[0]?.body).toMatchObject({
      token: 'native-token',
      platform: Platform.OS,
      canRing: true,
    }),
  );
});

test("offers the platform's number of buttons on the notification", async () => {
  await phoneServices.push?.configure();

  const [, actions] = jest.mocked(Notifications.setNotificationCategoryAsync).mock.lastCall!;
  expect(actions.map(({ buttonTitle }) => buttonTitle)).toEqual(
    isAndroid
      ? ['≤5 min', '≤10 min', 'Not coming']
      : ['≤5 min', '≤10 min', '≤15 min', 'Not coming'],
  );
});

test('a button that launches the app records the response and starts sharing', async () => {
  await launchApp('10');

  expect(await screen.findByText('Sharing your position with your brigade')).toBeOnTheScreen();
  expect(api.getRequests(RESPONSE_ROUTE)[0]?.body).toMatchObject({ choice: '10' });
  expect(Location.startLocationUpdatesAsync).toHaveBeenCalled();
});

test('a tap that launches the app allows a response without the server', async () => {
  api.setRoutes({
    [`GET /alarms/${ALARM_ID}`]: NETWORK_FAILURE,
    [RESPONSE_ROUTE]: NETWORK_FAILURE,
  });
  await launchApp(Notifications.DEFAULT_ACTION_IDENTIFIER);

  await userEvent.press(await screen.findByRole('button', { name: '≤5 min' }));

  expect(await screen.findByText(/≤5 min – pending/)).toBeOnTheScreen();
});

test('the location task ends itself when the system starts it without a grant', async () => {
  const coords = { latitude: 51, longitude: 19 };

  await runTask('zastep-location-sharing', { locations: [{ coords, timestamp: Date.now() }] });

  expect(api.requests).toEqual([]);
  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalled();
});

if (isAndroid) {
  test('the alarm channel plays the siren through Do Not Disturb', async () => {
    await phoneServices.push?.configure();

    expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith(
      'alarm-v1',
      expect.objectContaining({
        bypassDnd: true,
        sound: 'siren.wav',
        importance: Notifications.AndroidImportance.MAX,
      }),
    );
  });

  test('"Not coming" is sent without opening the app', async () => {
    const content = { dataString: JSON.stringify(pushData) };

    await runTask('zastep-notification', {
      actionIdentifier: 'no',
      notification: { request: { content } },
    });

    expect(api.requests).toMatchObject([{ route: RESPONSE_ROUTE, body: { choice: 'no' } }]);
  });

  test('a push to the closed app is confirmed as delivered', async () => {
    await runTask('zastep-notification', { data: { dataString: JSON.stringify(pushData) } });

    expect(api.requests).toMatchObject([{ route: `POST /alarms/${ALARM_ID}/receipt` }]);
  });
}
