import { act, screen, userEvent } from '@testing-library/react-native';

import { AlarmRuntime } from '@/components/AlarmRuntime';
import { tonesByScheme } from '@/constants/theme/colors';
import type { AlarmDetail } from '@/models/alarm';
import type { ScreenProps } from '@/navigation/types';

import { createMe, USER_ID } from '../../../../test/accountFixtures';
import {
  ALARM_ID,
  createAlarm,
  createAlarmMember,
  createResponse,
  createSummary,
  READY_CREW,
} from '../../../../test/alarmFixtures';
import { createFakeDeviceServices } from '../../../../test/fakeDeviceServices';
import { acceptSocket, installFakeSocket } from '../../../../test/fakeSocket';
import { renderScreen } from '../../../../test/renderScreen';
import { DECLINE_TIMEOUT_MS } from './DroppedRoleNotice';
import { LiveAlarmScreen } from './LiveAlarmScreen';

function ConnectedLiveAlarm(props: ScreenProps<'LiveAlarm'>) {
  return (
    <>
      <AlarmRuntime />
      <LiveAlarmScreen {...props} />
    </>
  );
}

async function openLiveAlarm(
  overrides: Partial<AlarmDetail>,
  services = createFakeDeviceServices(),
) {
  const alarm = createAlarm({ createdBy: USER_ID, ...overrides });
  installFakeSocket();
  await renderScreen(ConnectedLiveAlarm, {
    me: createMe(),
    params: { alarmId: ALARM_ID },
    services,
    routes: {
      'GET /alarms/active': { items: [alarm] },
      [`GET /alarms/${ALARM_ID}`]: alarm,
      [`GET /alarms/${ALARM_ID}/hydrants`]: { items: [] },
      [`PUT /alarms/${ALARM_ID}/response`]: createResponse(USER_ID),
      'PUT /devices': null,
    },
  });
  const server = await acceptSocket([alarm]);
  await screen.findByText('None mapped nearby');
  return server;
}

/** `AppText` builds a new style array in every render, so an array's identity marks one render. */
function listRenderedTexts() {
  return screen
    .getAllByText(/./)
    .map(({ props }) => ({ text: props.children, style: props.style }));
}

test('a response event renders only its own row and the summary', async () => {
  const responses = [createResponse('anna'), createResponse('marek', { choice: '15', etaMin: 15 })];
  const { sendEvent } = await openLiveAlarm({ responses });
  const previousStyles = new Set(listRenderedTexts().map(({ style }) => style));

  await sendEvent({
    type: 'response.updated',
    alarmId: ALARM_ID,
    response: createResponse('marek', { choice: '10', etaMin: 10 }),
    summary: createSummary(READY_CREW),
  });

  const renderedTexts = listRenderedTexts()
    .filter(({ style, text }) => !previousStyles.has(style) && !text.startsWith('Alarm · '))
    .map(({ text }) => text);
  const summaryTexts = ['Crew ready in 5 min', '4 of 4', 'Driver', 'Commander'];
  expect(renderedTexts).toEqual([...summaryTexts, 'Marek Kowalczyk', '≤10 min', 'estimate']);
});

test('orders responders by ETA and keeps the choice beside it', async () => {
  const { sendEvent } = await openLiveAlarm({ responses: [createResponse('anna')] });

  await sendEvent({
    type: 'response.updated',
    alarmId: ALARM_ID,
    response: createResponse('marek', { choice: '10', etaMin: 2, etaSource: 'road' }),
    summary: { ...createSummary(), closestUserId: 'marek' },
  });

  expect(screen.getAllByRole('group').map(({ props }) => props['aria-label'])).toEqual([
    'Marek Kowalczyk, 2 min, closest · ≤10',
    'Anna Wójcik, ≤5 min, estimate',
  ]);
});

test('stops showing readiness in green when the connection is lost', async () => {
  const { socket } = await openLiveAlarm({ summary: createSummary(READY_CREW) });
  const green = { color: tonesByScheme.light.success.text };
  expect(screen.getByText('Crew ready in 5 min')).toHaveStyle(green);

  await act(() => socket.closeFromServer(1006));

  expect(screen.getByText('Crew ready in 5 min')).not.toHaveStyle(green);
});

describe('after the driver role is cleared', () => {
  /** Returns the function that reports the driver's decline. */
  async function clearDriverRole() {
    const { sendEvent } = await openLiveAlarm({
      driverId: 'marek',
      responses: [createResponse('marek')],
    });
    await sendEvent({
      type: 'assignment.changed',
      alarmId: ALARM_ID,
      driverId: null,
      commanderId: null,
    });
    const response = createResponse('marek', { choice: 'no', etaMin: null, etaSource: null });
    return () =>
      sendEvent({
        type: 'response.updated',
        alarmId: ALARM_ID,
        response,
        summary: createSummary(),
      });
  }

  test('warns about a decline that follows at once', async () => {
    const sendDecline = await clearDriverRole();

    await sendDecline();

    expect(screen.getByText(/Marek Kowalczyk is no longer coming/)).toBeVisible();
  });

  test('does not warn about a later decline', async () => {
    const sendDecline = await clearDriverRole();
    await act(() => new Promise((resolve) => setTimeout(resolve, DECLINE_TIMEOUT_MS)));

    await sendDecline();

    expect(screen.queryByText(/is no longer coming/)).toBeNull();
  });
});

test('says that the assigned driver is not qualified', async () => {
  await openLiveAlarm({
    driverId: 'marek',
    members: [createAlarmMember('marek', 'Marek Kowalczyk', { isQualifiedDriver: false })],
    responses: [createResponse('marek')],
  });

  expect(screen.getByText('No valid qualification on record')).toBeVisible();
});

test('tells a responder who denied location what the commander sees', async () => {
  const services = createFakeDeviceServices();
  jest.mocked(services.location.getPermission).mockResolvedValue('denied');
  await openLiveAlarm({}, services);

  await userEvent.press(screen.getByRole('button', { name: 'Answer' }));
  await userEvent.press(await screen.findByRole('button', { name: '≤5 min' }));

  expect(
    await screen.findByText('Location off – commander sees your estimate only'),
  ).toBeOnTheScreen();
});

test('offers a member no command actions', async () => {
  await openLiveAlarm({ responses: [createResponse('marek')] });

  expect(screen.queryByRole('button', { name: /More actions|Marek/ })).toBeNull();
});
