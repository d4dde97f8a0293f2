import { focusManager } from '@tanstack/react-query';
import { act, waitFor } from '@testing-library/react-native';

import type { AlarmDetail } from '@/models/alarm';
import { recordResponse } from '@/services/responseSender';

import { createMe, USER_ID } from '../../test/accountFixtures';
import {
  ALARM_ID,
  createAlarm,
  createAlarmMember,
  createResponse,
  createSummary,
} from '../../test/alarmFixtures';
import { NEVER_ANSWERED } from '../../test/fakeApi';
import { acceptSocket, FakeWebSocket, installFakeSocket } from '../../test/fakeSocket';
import { renderScreen } from '../../test/renderScreen';
import { AlarmRuntime } from './AlarmRuntime';

async function startRuntime(alarms: AlarmDetail[] = []) {
  installFakeSocket();
  const view = await renderScreen(AlarmRuntime, {
    me: createMe(),
    destinations: ['Alarm', 'LiveAlarm'],
    routes: {
      'GET /alarms/active': NEVER_ANSWERED,
      'PUT /devices': null,
      [`PUT /alarms/${ALARM_ID}/response`]: createResponse(USER_ID),
    },
  });
  return { ...view, ...(await acceptSocket(alarms)) };
}

afterEach(() => jest.useRealTimers());

describe('takeover', () => {
  test.each([
    ['a commander raised', createAlarm()],
    ["the user's own intake key raised", createAlarm({ createdBy: USER_ID, source: 'intake' })],
  ])('opens an alarm that %s', async (_name, alarm) => {
    const { sendEvent, getCurrentRoute } = await startRuntime();

    await sendEvent({ type: 'alarm.created', alarmId: ALARM_ID, alarm });

    expect(getCurrentRoute()).toMatchObject({ name: 'Alarm', params: { alarmId: ALARM_ID } });
  });

  test.each([
    ['raised', { createdBy: USER_ID }],
    ['answered', { responses: [createResponse(USER_ID)] }],
    [
      'is unavailable for',
      { members: [createAlarmMember(USER_ID, 'Jan', { delivery: 'unavailable' })] },
    ],
  ])('does not open an alarm that the user %s', async (_name, overrides) => {
    const { getCurrentRoute } = await startRuntime([createAlarm(overrides)]);

    expect(getCurrentRoute()?.name).toBe('Subject');
  });
});

describe('location updates', () => {
  async function startSharing() {
    const runtime = await startRuntime([createAlarm()]);
    const backgroundLocation = jest.mocked(runtime.services.backgroundLocation!);
    await act(() => recordResponse(createAlarm(), '5'));
    await waitFor(() => expect(backgroundLocation.start).toHaveBeenCalled());
    backgroundLocation.stop.mockClear();
    return { ...runtime, backgroundLocation };
  }

  test('stop when the alarm closes', async () => {
    const { sendEvent, backgroundLocation } = await startSharing();

    await sendEvent({
      type: 'alarm.closed',
      alarmId: ALARM_ID,
      alarm: createAlarm({ status: 'closed' }),
    });

    expect(backgroundLocation.stop).toHaveBeenCalled();
  });

  test('continue when another alarm closes', async () => {
    const { sendEvent, backgroundLocation } = await startSharing();
    const alarm = createAlarm({ id: 'alarm-2', status: 'closed' });

    await sendEvent({ type: 'alarm.closed', alarmId: alarm.id, alarm });

    expect(backgroundLocation.stop).not.toHaveBeenCalled();
  });

  test('stop when the alarm leaves the snapshot, as it does with the membership', async () => {
    const { sendEvent, backgroundLocation } = await startSharing();

    await sendEvent({ type: 'ready', alarms: [] });

    expect(backgroundLocation.stop).toHaveBeenCalled();
  });

  test('do not start when a commander responds for the user', async () => {
    const { sendEvent, services } = await startRuntime([createAlarm()]);
    const response = createResponse(USER_ID, { recordedBy: 'anna', sharingEndsAt: null });

    await sendEvent({
      type: 'response.updated',
      alarmId: ALARM_ID,
      response,
      summary: createSummary(),
    });

    expect(services.backgroundLocation?.start).not.toHaveBeenCalled();
  });
});

test('a return to the app reconnects without waiting for the backoff', async () => {
  const { socket } = await startRuntime();
  jest.useFakeTimers();
  await act(() => socket.closeFromServer(1006));

  await act(() => focusManager.setFocused(false));
  await act(() => focusManager.setFocused(true));
  await act(() => jest.advanceTimersByTimeAsync(1));

  expect(FakeWebSocket.instances).toHaveLength(2);
});

test('registers the device again when its push token changes', async () => {
  const { api, services } = await startRuntime();
  const push = jest.mocked(services.push!);
  await waitFor(() => expect(push.onTokenChange).toHaveBeenCalled());
  const newToken = { token: 'new-token', platform: 'ios' } as const;
  push.getToken.mockResolvedValue(newToken);

  await act(() => push.onTokenChange.mock.lastCall![0](newToken));

  await waitFor(() => expect(api.getRequests('PUT /devices').at(-1)?.body).toMatchObject(newToken));
});

test('a response fetches the route from the station', async () => {
  const alarm = createAlarm();
  const { api } = await startRuntime([alarm]);

  await act(() => recordResponse(alarm, '5'));

  await waitFor(() => expect(api.getRequests('GET /route')).toHaveLength(1));
});
