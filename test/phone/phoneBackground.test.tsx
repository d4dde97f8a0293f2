import {
  ALARM_PUSH_DATA,
  preparePhone,
  RESPONSE_ROUTE,
  runTask,
  setKeychainItems,
} from './phoneHarness';

import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { phoneServices } from '@/services/device/phone/phoneServices';
import { findQueuedResponse } from '@/services/local/responseQueue';

import { ALARM_ID } from '../alarmFixtures';
import { NETWORK_FAILURE } from '../fakeApi';

const isAndroid = Platform.OS === 'android';
const content = { dataString: JSON.stringify(ALARM_PUSH_DATA) };

let api: ReturnType<typeof preparePhone>;

const receivePush = () => runTask('zastep-notification', { data: content });
const pressButton = (actionIdentifier: string) =>
  runTask('zastep-notification', { actionIdentifier, notification: { request: { content } } });

beforeEach(() => {
  api = preparePhone();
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

  test.each(['5', 'no'])('the button %s is sent without a screen', async (choice) => {
    await pressButton(choice);

    expect(api.requests).toMatchObject([{ route: RESPONSE_ROUTE, body: { choice } }]);
  });

  test('"Not coming" is not left for the next launch to apply again', async () => {
    await pressButton('no');

    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });

  describe('"Not coming" pressed without a connection', () => {
    beforeEach(() => api.setRoutes({ [RESPONSE_ROUTE]: NETWORK_FAILURE }));

    test('is sent when the connection returns', async () => {
      const task = pressButton('no');
      await jest.advanceTimersByTimeAsync(60_000);

      api.setRoutes({ [RESPONSE_ROUTE]: {} });
      await jest.advanceTimersByTimeAsync(10_000);

      expect(findQueuedResponse(ALARM_ID)).toBeUndefined();
      await task;
    });

    test('is sent with the next push once the task has timed out', async () => {
      await Promise.all([pressButton('no'), jest.advanceTimersByTimeAsync(10 * 60_000)]);
      expect(findQueuedResponse(ALARM_ID)?.choice).toBe('no');
      api.setRoutes({ [RESPONSE_ROUTE]: {} });

      await receivePush();

      expect(findQueuedResponse(ALARM_ID)).toBeUndefined();
    });
  });

  test('a button on a signed-out phone queues nothing', async () => {
    setKeychainItems({});

    await pressButton('no');

    expect(findQueuedResponse(ALARM_ID)).toBeUndefined();
  });

  test('a push to the closed app is confirmed as delivered', async () => {
    await receivePush();

    expect(api.requests).toMatchObject([{ route: `POST /alarms/${ALARM_ID}/receipt` }]);
  });

  test('a push to a signed-out phone completes the sign-out', async () => {
    setKeychainItems({ 'zastep.unrevokedToken': 'old-token' });

    await receivePush();

    expect(api.requests).toMatchObject([{ route: 'POST /auth/sign-out' }]);
  });
}
