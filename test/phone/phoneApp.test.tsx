import { pressButton } from '../interactions';
import {
  BOARD_PUSH_DATA,
  launchApp,
  preparePhone,
  PUSH_TEXT,
  RESPONSE_ROUTE,
  setAppState,
  setKeychainItems,
  setLocationPermission,
  TAP,
  waitForRoute,
} from './phoneHarness';

import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';
import MapView from 'react-native-maps';

import type { ApiSchema } from '@/models/api';
import { SESSION_TOKEN_KEY } from '@/services/local/sessionStore';

import { BRIGADE_ID, createMe, createMembership } from '../accountFixtures';
import { ALARM_ID, createAlarm } from '../alarmFixtures';
import { NETWORK_FAILURE } from '../fakeApi';

const EMPTY_PAGE = { items: [], nextCursor: null };
const UNIT_SUMMARY: ApiSchema<'UnitSummary'> = {
  memberCount: 12,
  availableCount: 9,
  availableDriverCount: 2,
  availableCommanderCount: 2,
  unreachableCount: 0,
  expiringMedicalCheckCount: 0,
  expiredMedicalCheckCount: 0,
  vehicleNames: ['GBA 2,5/16'],
  markLabels: [],
  photoCount: 0,
};

let api: ReturnType<typeof preparePhone>;

const openTab = async (name: string) => userEvent.press(await screen.findByRole('tab', { name }));

beforeEach(() => {
  api = preparePhone();
});

afterEach(() => jest.restoreAllMocks());

test.each([
  ['Map', 'Hydrants'],
  ['Unit', 'Vehicles'],
  ['Incidents', 'No alarms yet'],
  ['Board', 'Nothing posted'],
  ['Menu', /^Version /],
])('renders the %s tab', async (tabName, expectedText) => {
  api.setRoutes({
    [`GET /brigades/${BRIGADE_ID}/summary`]: UNIT_SUMMARY,
    [`GET /brigades/${BRIGADE_ID}/incidents`]: EMPTY_PAGE,
    [`GET /brigades/${BRIGADE_ID}/board-items`]: EMPTY_PAGE,
  });
  await launchApp();

  await openTab(tabName);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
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

describe('a cold start', () => {
  test('from a button records the response and starts sharing', async () => {
    await launchApp({ actionIdentifier: '10' });

    expect(await screen.findByText('Sharing your position with your brigade')).toBeOnTheScreen();
    expect(api.getRequests(RESPONSE_ROUTE)[0]?.body).toMatchObject({ choice: '10' });
    expect(Location.startLocationUpdatesAsync).toHaveBeenCalled();
  });

  test('from a tap allows a response without the server', async () => {
    api.setRoutes({
      [`GET /alarms/${ALARM_ID}`]: NETWORK_FAILURE,
      [RESPONSE_ROUTE]: NETWORK_FAILURE,
    });
    await launchApp(TAP);

    await pressButton('≤5 min');

    expect(await screen.findByText(/≤5 min – pending/)).toBeOnTheScreen();
  });

  test.each([
    ['a tap', TAP],
    ['a button', { actionIdentifier: '5' }],
  ])(
    "from %s shows the push's type and address without the server",
    async (_name, launchOptions) => {
      api.setRoutes({
        [`GET /alarms/${ALARM_ID}`]: NETWORK_FAILURE,
        [RESPONSE_ROUTE]: NETWORK_FAILURE,
      });

      await launchApp(launchOptions);

      expect(await screen.findByRole('heading', { name: PUSH_TEXT.title })).toBeOnTheScreen();
      expect(screen.getByText(PUSH_TEXT.body)).toBeOnTheScreen();
    },
  );

  test("from a tap replaces the push's text with the loaded alarm", async () => {
    await launchApp(TAP);

    expect(await screen.findByRole('heading', { name: createAlarm().type })).toBeOnTheScreen();
    expect(screen.queryByText(PUSH_TEXT.body)).toBeNull();
  });

  test('from a share link opens the brigade', async () => {
    await launchApp({ url: `https://zastep.test/app/brigades/${BRIGADE_ID}` });

    await waitForRoute({ name: 'BrigadeCard', params: { brigadeId: BRIGADE_ID } });
  });

  test("from another brigade's board notification opens its item", async () => {
    const brigade = { ...createMembership().brigade, id: 'brigade-2' };
    const memberships = [createMembership(), createMembership({ id: 'membership-2', brigade })];
    api.setRoutes({ 'GET /me': createMe([], { memberships }) });

    await launchApp({ ...TAP, pushData: { ...BOARD_PUSH_DATA, brigadeId: brigade.id } });

    await waitFor(() =>
      expect(api.getRequests('GET /brigades/brigade-2/board-items/item-1')).not.toHaveLength(0),
    );
  });

  test('from a notification of a kind that this version lacks opens the map', async () => {
    await launchApp({ ...TAP, pushData: { ...BOARD_PUSH_DATA, notificationKind: 'futureKind' } });

    expect(await screen.findByText('Hydrants')).toBeOnTheScreen();
  });

  test('in the background starts sharing only once the app is in front', async () => {
    await launchApp({ actionIdentifier: '5', appState: 'background' });
    await screen.findByText('Sharing your position with your brigade');
    expect(Location.startLocationUpdatesAsync).not.toHaveBeenCalled();

    await setAppState('active');

    expect(Location.startLocationUpdatesAsync).toHaveBeenCalled();
  });

  test('with a locked keychain sends the response after the unlock', async () => {
    jest.mocked(SecureStore.getItemAsync).mockRejectedValue(new Error('The keychain is locked.'));
    await launchApp({ actionIdentifier: '5', appState: 'background' });
    await waitForRoute({ name: 'Map' });
    setKeychainItems({ [SESSION_TOKEN_KEY]: 'stored-token' });

    await setAppState('active');

    await waitFor(() =>
      expect(api.getRequests(RESPONSE_ROUTE)).toMatchObject([
        { headers: { Authorization: 'Bearer stored-token' } },
      ]),
    );
  });

  if (Platform.OS === 'ios') {
    test('from "Not coming" shows that the response was recorded', async () => {
      await launchApp({ actionIdentifier: 'no' });

      await waitForRoute({ name: 'LiveAlarm' });
    });
  }
});

describe('a map that throws', () => {
  beforeEach(() => {
    jest.spyOn(console, 'error').mockImplementation();
    jest.mocked(MapView as unknown as () => null).mockImplementation(() => {
      throw new Error('The map failed to render.');
    });
  });

  test('does not keep the member from responding to a new alarm', async () => {
    api.setRoutes({ 'GET /alarms/active': { items: [createAlarm()] } });
    await launchApp();

    await pressButton('≤10 min');

    await waitFor(() => expect(api.getRequests(RESPONSE_ROUTE)).not.toHaveLength(0));
  });
});

test('logging out works without the server', async () => {
  api.setRoutes({ 'POST /auth/sign-out': NETWORK_FAILURE });
  await launchApp();
  await openTab('Menu');

  await pressButton('Log out');
  await pressButton('Log out of this device');
  await act(() => jest.advanceTimersByTimeAsync(2000));

  expect(await screen.findByText(/may still ring/)).toBeOnTheScreen();
});

describe('a return to the app', () => {
  test('opens an alarm that was raised in the meantime', async () => {
    await launchApp();
    await waitFor(() => expect(api.getRequests('GET /alarms/active')).not.toHaveLength(0));
    await setAppState('background');
    api.setRoutes({ 'GET /alarms/active': { items: [createAlarm()] } });
    await act(() => jest.advanceTimersByTimeAsync(60_000));

    await setAppState('active');

    await waitForRoute({ name: 'Alarm' });
  });

  test('starts sharing when location was allowed in the settings', async () => {
    setLocationPermission({ status: 'denied', canAskAgain: false });
    await launchApp({ actionIdentifier: '5' });
    await screen.findByText(/^Location off/);
    await setAppState('background');
    setLocationPermission({ status: 'granted' });

    await setAppState('active');

    await waitFor(() => expect(Location.startLocationUpdatesAsync).toHaveBeenCalled());
  });
});

test('asks once for location again after a one-time permission has expired', async () => {
  setLocationPermission({ status: 'denied', canAskAgain: true });
  await launchApp({ actionIdentifier: '5' });
  await screen.findByText(/^Location off/);

  await setAppState('background');
  await setAppState('active');
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
});
