import { pressButton } from '../interactions';
import {
  ALARM_PUSH_DATA,
  BOARD_PUSH_DATA,
  GUIDANCE_URL,
  launchApp,
  NEW_ALARM_URL,
  preparePhone,
  TAP,
  tapNotification,
  waitForRoute,
} from './phoneHarness';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { deactivateKeepAwake } from 'expo-keep-awake';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { BackHandler, DeviceEventEmitter, Platform } from 'react-native';

import { showToast } from '@/components/ui';
import { navigationRef } from '@/navigation/navigationRef';
import { clearSession } from '@/services/local/sessionStore';

import { BRIGADE_ID, createMe, createMembership } from '../accountFixtures';
import { ALARM_ID, createAlarm } from '../alarmFixtures';

let api: ReturnType<typeof preparePhone>;

const findModal = () => screen.container.queryAll(({ type }) => type === 'Modal').at(-1);
const finishAnimations = () => act(() => jest.advanceTimersByTimeAsync(1000));

/** Android sends Back to the topmost modal, and to `BackHandler` only when there is none. */
async function pressBack() {
  const modal = findModal();
  if (modal) await fireEvent(modal, 'requestClose');
  else await act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await finishAnimations();
}

async function openLayersSheet() {
  await launchApp();
  await pressButton('Map layers');
  await screen.findByRole('heading', { name: 'Map layers' });
}

async function openEditedForm() {
  api.setRoutes({ 'GET /me': createMe(['member', 'commander']) });
  await launchApp({ url: NEW_ALARM_URL });
  await fireEvent.changeText(await screen.findByLabelText('Incident type'), 'Barn fire');
}

beforeEach(() => {
  api = preparePhone();
});

afterEach(() => jest.restoreAllMocks());

describe('an incoming alarm', () => {
  test('closes the sheet that would cover it', async () => {
    await openLayersSheet();

    await tapNotification();
    await finishAnimations();

    expect(findModal()).toBeUndefined();
  });

  test('hides the toast that would cover its buttons', async () => {
    await launchApp();
    await waitForRoute({ name: 'Map' });
    await act(() => showToast({ message: 'Not saved.', tone: 'danger' }));

    await tapNotification();

    expect(screen.queryByText('Not saved.')).toBeNull();
  });

  test('keeps the text of the form under it', async () => {
    await openEditedForm();
    await tapNotification();
    await waitForRoute({ name: 'Alarm' });

    await act(() => navigationRef.goBack());

    expect(await screen.findByLabelText('Incident type')).toHaveDisplayValue('Barn fire');
  });

  test('stays open when the form under it finishes saving', async () => {
    let finishSave!: (alarm: object) => void;
    const savedAlarm = new Promise((resolve) => (finishSave = resolve));
    api.setRoutes({ [`POST /brigades/${BRIGADE_ID}/alarms`]: () => savedAlarm });
    await openEditedForm();
    await pressButton('Raise alarm');
    await pressButton('Ring the crew');
    await finishAnimations();
    await tapNotification();

    finishSave(createAlarm({ id: 'alarm-2', createdBy: createMe().id }));
    await finishAnimations();

    expect(navigationRef.getRootState()?.routes).toMatchObject([
      { name: 'Tabs' },
      { name: 'LiveAlarm', params: { alarmId: 'alarm-2' } },
      { name: 'Alarm', params: { alarmId: ALARM_ID } },
    ]);
  });
});

test('a tapped notification closes the sheet that would cover its subject', async () => {
  await openLayersSheet();

  await tapNotification(BOARD_PUSH_DATA);
  await finishAnimations();

  expect(findModal()).toBeUndefined();
});

describe('with an unsaved form in the Board tab', () => {
  const otherBrigade = { ...createMembership().brigade, id: 'brigade-2', name: 'OSP Dębowo' };
  const otherBoardPushData = { ...BOARD_PUSH_DATA, brigadeId: otherBrigade.id };

  beforeEach(async () => {
    const memberships = [
      createMembership({ roles: ['member', 'commander'] }),
      createMembership({ id: 'membership-2', brigade: otherBrigade }),
    ];
    api.setRoutes({ 'GET /me': createMe([], { memberships }) });
    await launchApp({ url: 'zastep://app/board/edit' });
    await fireEvent.changeText(await screen.findByLabelText('Title'), 'Annual meeting');
  });

  test("declining another brigade's notification keeps the text", async () => {
    await tapNotification(otherBoardPushData);

    await pressButton('Keep editing');
    await finishAnimations();

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Annual meeting');
  });

  test("another brigade's notification opens after a confirmation", async () => {
    await tapNotification(otherBoardPushData);

    await pressButton('Discard');
    await finishAnimations();

    await waitForRoute({ name: 'BoardItem' });
    expect(api.requests).toContainEqual(
      expect.objectContaining({ route: 'GET /brigades/brigade-2/board-items/item-1' }),
    );
  });

  test("a confirmed switch leaves none of the old brigade's screens", async () => {
    await tapNotification(otherBoardPushData);
    await pressButton('Discard');
    await finishAnimations();

    await act(() => navigationRef.goBack());

    await waitForRoute({ name: 'Board' });
  });

  test("the same brigade's notification opens without a question", async () => {
    await tapNotification(BOARD_PUSH_DATA);

    await waitForRoute({ name: 'BoardItem' });
  });

  test("another brigade's alarm opens without a question", async () => {
    await tapNotification({ ...ALARM_PUSH_DATA, brigadeId: otherBrigade.id });

    await waitForRoute({ name: 'Alarm' });
  });
});

describe('a session that ends on Live Alarm', () => {
  beforeEach(async () => {
    await launchApp({ url: `zastep://app/alarms/${ALARM_ID}/live` });
    await screen.findByText(createAlarm().address);
    await act(clearSession);
  });

  test('replaces the alarm with a sign-in prompt', () => {
    expect(screen.getByText('Sign in to see this alarm')).toBeOnTheScreen();
    expect(screen.queryByText(createAlarm().address)).toBeNull();
  });

  test('is announced', () => {
    expect(screen.getByText(/You are signed out/)).toBeOnTheScreen();
  });
});

describe('a screen that throws', () => {
  beforeEach(async () => {
    jest.spyOn(console, 'error').mockImplementation();
    api.setRoutes({
      'GET /alarms/broken': { ...createAlarm({ id: 'broken' }), brigade: null },
    });
    await launchApp({ url: 'zastep://app/alarms/broken/guidance' });
    await screen.findByText('This screen stopped working');
  });

  test('can be left', async () => {
    await pressButton('Back');

    await waitForRoute({ name: 'Map' });
  });

  test('does not keep an alarm from opening', async () => {
    await tapNotification();

    expect(await screen.findByRole('button', { name: '≤5 min' })).toBeOnTheScreen();
  });
});

describe('leaving Navigation', () => {
  beforeEach(async () => {
    await launchApp({ url: GUIDANCE_URL });
    await waitFor(() => expect(lockAsync).toHaveBeenLastCalledWith(OrientationLock.DEFAULT));
    await tapNotification({ kind: 'alarm', alarmId: 'alarm-2', alarmCreatedAt: '' });
  });

  test('locks portrait again', () => {
    expect(lockAsync).toHaveBeenLastCalledWith(OrientationLock.PORTRAIT_UP);
  });

  test('lets the screen sleep again', () => {
    expect(deactivateKeepAwake).toHaveBeenCalled();
  });
});

if (Platform.OS === 'android') {
  describe('Back', () => {
    test.each([
      ['Alarm', TAP],
      ['LiveAlarm', { actionIdentifier: '5' }],
      ['Guidance', { url: GUIDANCE_URL }],
    ])('leads from %s, which launched the app, to the map', async (name, launchOptions) => {
      await launchApp(launchOptions);
      await waitForRoute({ name });

      await pressBack();

      await waitForRoute({ name: 'Map' });
    });

    test('leaves the app from the map', async () => {
      const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation();
      await launchApp();
      await waitForRoute({ name: 'Map' });

      await pressBack();

      expect(exitApp).toHaveBeenCalled();
    });

    test('closes a sheet', async () => {
      await openLayersSheet();

      await pressBack();

      expect(findModal()).toBeUndefined();
    });

    test('leaves a form with unsaved text after a confirmation', async () => {
      await openEditedForm();

      await pressBack();
      await pressButton('Discard');

      await waitForRoute({ name: 'Map' });
    });

    test('on that confirmation keeps the text', async () => {
      await openEditedForm();
      await pressBack();
      await screen.findByText('Discard changes?');

      await pressBack();

      expect(screen.getByLabelText('Incident type')).toHaveDisplayValue('Barn fire');
    });
  });
}
