import AsyncStorage from '@react-native-async-storage/async-storage';

import { ALARM_ID, createAlarm, createResponse } from '../../test/alarmFixtures';
import { failWith, installFakeApi, NETWORK_FAILURE } from '../../test/fakeApi';
import { findQueuedResponse, useResponseQueue } from './local/responseQueue';
import { clearSession, startSession } from './local/sessionStore';
import { flushResponseQueue, recordResponse } from './responseSender';

const RESPONSE_ROUTE = `PUT /alarms/${ALARM_ID}/response`;
const alarm = createAlarm();

beforeEach(() => startSession('token'));

test('sends only the latest choice made offline', async () => {
  const api = installFakeApi({ [RESPONSE_ROUTE]: createResponse('user') });
  recordResponse(alarm, '5');
  recordResponse(alarm, '15');

  await flushResponseQueue();

  expect(api.requests.map(({ body }) => body)).toMatchObject([{ choice: '15' }]);
});

test('keeps separate responses for two alarms', () => {
  recordResponse(alarm, '5');
  recordResponse(createAlarm({ id: 'alarm-2' }), 'no');

  expect(useResponseQueue.getState().responses).toMatchObject([{ choice: '5' }, { choice: 'no' }]);
});

test.each([
  ['no answer', NETWORK_FAILURE],
  ['a server failure', failWith(503, 'SERVICE_UNAVAILABLE')],
  ["a proxy's error page", failWith(404, 'UNKNOWN')],
])('keeps the response queued after %s', async (_name, failure) => {
  installFakeApi({ [RESPONSE_ROUTE]: failure });
  recordResponse(alarm, '10');

  await flushResponseQueue();

  expect(findQueuedResponse(ALARM_ID)?.choice).toBe('10');
});

test('drops a response that the server refuses', async () => {
  installFakeApi({ [RESPONSE_ROUTE]: failWith(409, 'ALARM_CLOSED') });
  recordResponse(alarm, '10');

  await flushResponseQueue();

  expect(findQueuedResponse(ALARM_ID)).toBeUndefined();
});

test('keeps a choice made while the previous one was being sent', async () => {
  installFakeApi({ [RESPONSE_ROUTE]: () => recordResponse(alarm, 'no') });
  recordResponse(alarm, '5');

  await flushResponseQueue();

  expect(findQueuedResponse(ALARM_ID)?.choice).toBe('no');
});

test('restores a queued response after a restart', async () => {
  recordResponse(alarm, '10');
  const storedItems = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  useResponseQueue.setState({ responses: [] });
  await AsyncStorage.multiSet(storedItems as [string, string][]);

  await useResponseQueue.persist.rehydrate();

  expect(findQueuedResponse(ALARM_ID)?.choice).toBe('10');
});

test('does not leave a response for the next user of the phone', () => {
  recordResponse(alarm, '10');

  clearSession();

  expect(findQueuedResponse(ALARM_ID)).toBeUndefined();
});
